import { createHttpClient } from '@/services/api/createHttpClient';

function createClient({ token = null } = {}) {
  const session = { getToken: jest.fn(async () => token) };
  const onUnauthorized = jest.fn();
  const client = createHttpClient({ backendUrl: 'https://backend.example/', session });
  client.registerSessionHandlers({ isSignedIn: () => true, onUnauthorized });
  return { ...client, session, onUnauthorized };
}

function mockResponse(status, text, headers = {}) {
  globalThis.fetch = jest.fn(async () => ({
    status,
    ok: status < 300,
    headers: new Map(Object.entries(headers)),
    json: async () => JSON.parse(text),
  }));
}

test('sendRequest sends the session token as a bearer header', async () => {
  mockResponse(204);

  await createClient({ token: 'token-1' }).sendRequest('GET', '/groups');

  expect(fetch.mock.lastCall).toMatchObject([
    'https://backend.example/groups',
    { headers: { Authorization: 'Bearer token-1' } },
  ]);
});

test('sendRequest rejects with the error code and Retry-After of the response', async () => {
  mockResponse(503, '{"error":{"code":"reader_busy","message":"The queue is full"}}', { 'Retry-After': '7' });

  await expect(createClient().sendRequest('POST', '/extract')).rejects.toMatchObject({
    code: 'reader_busy',
    status: 503,
    retryAfterSeconds: 7,
  });
});

test('sendRequest rejects an HTML page from a captive portal as unreachable', async () => {
  mockResponse(200, '<html>');

  await expect(createClient().sendRequest('GET', '/reader')).rejects.toMatchObject({ code: 'unreachable' });
});

test('sendRequest rejects with code timeout after 30 seconds', async () => {
  globalThis.fetch = (_, { signal }) =>
    new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
  const outcome = createClient()
    .sendRequest('GET', '/reader')
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await outcome).toMatchObject({ code: 'timeout' });
});

test.each(['token-1', null])('a 401 for the stored token %p calls onUnauthorized', async (token) => {
  mockResponse(401, '{"error":{"code":"unauthorized"}}');
  const client = createClient({ token });

  await client.sendRequest('GET', '/groups').catch(() => {});

  expect(client.onUnauthorized).toHaveBeenCalledTimes(1);
});

test('a 401 for a replaced token does not call onUnauthorized', async () => {
  mockResponse(401, '{"error":{"code":"unauthorized"}}');
  const client = createClient({ token: 'token-2' });
  client.session.getToken.mockResolvedValueOnce('token-1');

  await client.sendRequest('GET', '/groups').catch(() => {});

  expect(client.onUnauthorized).not.toHaveBeenCalled();
});
