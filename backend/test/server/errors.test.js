import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requestCode } from '../support/accounts.js';
import { assertOutcome } from '../support/responses.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const testDatabase = await setUpTestDatabase();

function createPostRequest(contentType, body) {
  return { method: 'POST', url: '/auth/codes', headers: { 'content-type': contentType }, body };
}

for (const [description, request, expectedOutcome] of [
  ['an unknown path', '/unknown', '404 route_not_found'],
  ['a malformed URL', '/groups/%zz', '400 invalid_request'],
  ['a missing body', { method: 'POST', url: '/auth/codes' }, '400 invalid_request'],
  ['truncated JSON', createPostRequest('application/json', '{"email":'), '400 invalid_request'],
  ['an XML body', createPostRequest('application/xml', '<email/>'), '415 unsupported_media_type'],
  ['a 2 MB body', createPostRequest('application/json', ' '.repeat(2_000_000)), '413 payload_too_large'],
]) {
  test(`${description} gets ${expectedOutcome}`, async (context) => {
    const { server } = await createTestServer(context, testDatabase);

    assertOutcome(await server.inject(request), expectedOutcome);
  });
}

test('a validation error names the field', async (context) => {
  const backend = await createTestServer(context, testDatabase);

  const response = await requestCode(backend, 'maya');

  assert.deepEqual(response.json(), {
    error: { code: 'invalid_request', message: 'body/email That doesn’t look like an email address.' },
  });
});
