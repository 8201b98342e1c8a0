import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 30_000;

/** Resolves the response and its JSON body. A body that is not JSON comes from a proxy, not the backend. */
async function fetchJson(url, { signal, timeoutMs = DEFAULT_TIMEOUT_MS, ...request }) {
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
  try {
    const signals = [timeoutController.signal, signal].filter(Boolean);
    const response = await fetch(url, { ...request, signal: AbortSignal.any(signals) });
    return { response, body: response.status === 204 ? null : await response.json() };
  } catch (error) {
    const code = timeoutController.signal.aborted ? 'timeout' : 'unreachable';
    throw new ApiError({ code, message: `${request.method} ${url} failed: ${error.message}` });
  } finally {
    clearTimeout(timer);
  }
}

export function createHttpClient({ backendUrl, session }) {
  let sessionHandlers = { isSignedIn: () => false };

  const buildUrl = (path) => `${backendUrl.replace(/\/$/, '')}${path}`;

  /** Sends a request with `token`, which may be null. Resolves the JSON body or rejects with an ApiError. */
  async function sendWithToken(token, method, path, { json, formData, ...fetchOptions } = {}) {
    const headers = {};
    if (token) headers.Authorization = `Bearer ${token}`;
    if (json) headers['Content-Type'] = 'application/json';

    const request = { method, headers, body: json ? JSON.stringify(json) : formData, ...fetchOptions };
    const { response, body } = await fetchJson(buildUrl(path), request);
    if (response.ok) return body;

    throw new ApiError({
      code: body?.error?.code ?? 'unreachable',
      message: body?.error?.message,
      status: response.status,
      retryAfterSeconds: Number(response.headers.get('Retry-After')) || null,
    });
  }

  /** Sends the stored token only while a user is signed in: otherwise it belongs to a pending deletion. */
  async function sendRequest(method, path, options) {
    if (!sessionHandlers.isSignedIn()) return sendWithToken(null, method, path, options);

    const token = await session.getToken();
    try {
      return await sendWithToken(token, method, path, options);
    } catch (error) {
      // A 401 for a token that has since been replaced says nothing about the current session.
      if (error.status === 401 && token === (await session.getToken())) sessionHandlers.onUnauthorized();
      throw error;
    }
  }

  return {
    buildUrl,
    sendRequest,
    sendWithToken,

    /** @param {{isSignedIn: () => boolean, onUnauthorized: () => void}} handlers */
    registerSessionHandlers(handlers) {
      sessionHandlers = handlers;
    },
  };
}
