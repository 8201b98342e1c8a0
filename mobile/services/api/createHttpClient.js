import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 30_000;

/** Resolves the response and its JSON body. A body that is not JSON comes from a proxy, not the backend. */
async function fetchJson(url, { signal, ...request }) {
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);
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
  const unauthorizedListeners = new Set();

  return {
    /** Sends a request with the session token, and resolves the JSON body or rejects with an ApiError. */
    async sendRequest(method, path, { json, formData, signal } = {}) {
      const token = await session.getToken();
      const headers = {};
      if (token) headers.Authorization = `Bearer ${token}`;
      if (json) headers['Content-Type'] = 'application/json';

      const request = { method, headers, body: json ? JSON.stringify(json) : formData, signal };
      const { response, body } = await fetchJson(`${backendUrl.replace(/\/$/, '')}${path}`, request);
      if (response.ok) return body;

      // A 401 for a token that has since been replaced says nothing about the current session.
      if (response.status === 401 && token && token === (await session.getToken())) {
        for (const listener of unauthorizedListeners) await listener();
      }
      throw new ApiError({
        code: body?.error?.code ?? 'unreachable',
        message: body?.error?.message,
        status: response.status,
        retryAfterSeconds: Number(response.headers.get('Retry-After')) || null,
      });
    },

    /** Awaits `listener` when the backend rejects the session token, before that request rejects. */
    subscribeToUnauthorized(listener) {
      unauthorizedListeners.add(listener);
      return () => unauthorizedListeners.delete(listener);
    },
  };
}
