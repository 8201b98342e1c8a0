import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Returns a response handler that sends `content` as the message of a chat completion. */
export function respondWithContent(content) {
  return (response) =>
    response.end(JSON.stringify({ choices: [{ message: { role: 'assistant', content } }] }));
}

export function respondWithOutput(output) {
  return respondWithContent(JSON.stringify(output));
}

export function respondWithStatus(statusCode, headers) {
  return (response) => response.writeHead(statusCode, headers).end();
}

/** Starts a loopback stand-in for an OpenAI-compatible endpoint. `requests` collects what it receives. */
export async function startVisionServer(testContext, handleResponse) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    handleResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close().closeAllConnections());
  return { origin: `http://127.0.0.1:${server.address().port}`, requests };
}
