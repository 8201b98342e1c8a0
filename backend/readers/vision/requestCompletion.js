// Error messages name no part of the provider's response, which may quote the image or the API key.
import { z } from 'zod';
import { ReaderUnavailableError } from '../../app/images/ReaderUnavailableError.js';

const DEFAULT_RETRY_AFTER_SECONDS = 10;

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })).min(1),
});

function buildRequestBody(model, { prompt, imageUrls }) {
  const imageParts = imageUrls.map((url) => ({ type: 'image_url', image_url: { url } }));
  return {
    model,
    messages: [{ role: 'user', content: [{ type: 'text', text: prompt.instructions }, ...imageParts] }],
    response_format: {
      type: 'json_schema',
      json_schema: { name: prompt.name, strict: true, schema: z.toJSONSchema(prompt.outputSchema) },
    },
  };
}

async function postRequest({ apiUrl, model, apiKey, timeoutMs }, request) {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const baseUrl = apiUrl.replace(/(\/chat\/completions)?\/*$/, '');
  try {
    const response = await fetch(`${baseUrl}/chat/completions`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(apiKey && { authorization: `Bearer ${apiKey}` }) },
      body: JSON.stringify(buildRequestBody(model, request)),
      // The user consented to the configured provider only.
      redirect: 'error',
      signal: AbortSignal.any([request.signal, timeoutSignal]),
    });
    return { response, bodyText: await response.text() };
  } catch (cause) {
    request.signal.throwIfAborted();
    const reason = timeoutSignal.aborted ? `exceeded the timeout of ${timeoutMs} ms` : 'is unreachable';
    throw new ReaderUnavailableError('reader_unavailable', `The vision endpoint ${reason}`, { cause });
  }
}

function assertSuccessStatus({ ok, status, headers }) {
  if (ok) return;
  const message = `The vision endpoint responded with status ${status}`;
  if (status !== 429) throw new ReaderUnavailableError('reader_unavailable', message);
  const retryAfterSeconds = Math.ceil(Number(headers.get('retry-after'))) || DEFAULT_RETRY_AFTER_SECONDS;
  throw new ReaderUnavailableError('reader_busy', message, { retryAfterSeconds });
}

function parseOutput(bodyText, { name, outputSchema }) {
  try {
    const { choices } = completionSchema.parse(JSON.parse(bodyText));
    return outputSchema.parse(JSON.parse(choices[0].message.content));
  } catch (cause) {
    const message = `The output of the vision endpoint does not match the schema ${name}`;
    throw new ReaderUnavailableError('reader_unavailable', message, { cause });
  }
}

/**
 * Sends one OpenAI-compatible chat completion request and resolves to the validated output.
 * @param {{ apiUrl: string, model: string, apiKey: string | null, timeoutMs: number }} endpoint
 * @param {{ prompt: import('./prompts.js').Prompt, imageUrls: string[], signal: AbortSignal }} request
 */
export async function requestCompletion(endpoint, request) {
  const { response, bodyText } = await postRequest(endpoint, request);
  assertSuccessStatus(response);
  return parseOutput(bodyText, request.prompt);
}
