import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient, createSignedInClient, EMAIL, signIn } from '../support/accounts.js';
import { readAllRows } from '../support/readAllRows.js';
import { assertOutcome, countOutcomes, runInParallel } from '../support/responses.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const testDatabase = await setUpTestDatabase();

const GROUP_URL = '/groups/00000000-0000-4000-8000-000000000000';

const SIGNED_IN_ROUTES = [
  ['DELETE', '/auth/sessions/current'],
  ['PUT', '/me'],
  ['DELETE', '/me'],
  ['GET', '/groups'],
  ['POST', '/groups'],
  ['POST', '/groups/join'],
  ['GET', GROUP_URL],
  ['DELETE', `${GROUP_URL}/membership`],
  ['PUT', '/backup'],
  ['GET', '/backup'],
  ['DELETE', '/backup'],
];

const OPTIONAL_SESSION_ROUTES = [
  ['POST', '/extract'],
  ['POST', '/meals'],
];

function requestRoutes({ server }, routes, headers) {
  return Promise.all(routes.map(([method, url]) => server.inject({ method, url, headers })));
}

test('every signed-in route answers 401 without a token', async (context) => {
  const backend = await createTestServer(context, testDatabase);

  const responses = await requestRoutes(backend, SIGNED_IN_ROUTES);

  assert.deepEqual(countOutcomes(responses), { '401 unauthorized': 11 });
});

for (const authorization of ['Bearer unknown-token', 'Bearer', 'Basic dXNlcg==']) {
  test(`every route that takes a session answers 401 for "${authorization}"`, async (context) => {
    const backend = await createTestServer(context, testDatabase);

    const responses = await requestRoutes(backend, [...SIGNED_IN_ROUTES, ...OPTIONAL_SESSION_ROUTES], {
      authorization,
    });

    assert.deepEqual(countOutcomes(responses), { '401 unauthorized': 13 });
  });
}

test('an invalid token does not prevent signing in again', async (context) => {
  const backend = await createTestServer(context, testDatabase);

  const response = await createClient(backend, 'unknown-token').post('/auth/codes', { email: EMAIL });

  assertOutcome(response, '204');
});

test('a token is not stored in plain text', async (context) => {
  const backend = await createTestServer(context, testDatabase);

  const { token } = (await signIn(backend)).json();

  assert.doesNotMatch(JSON.stringify(await readAllRows(backend.database)), new RegExp(token));
});

test('DELETE /auth/sessions/current ends only the calling session', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const [firstClient, secondClient] = await runInParallel(2, () => createSignedInClient(backend, EMAIL));

  assertOutcome(await firstClient.delete('/auth/sessions/current'), '204');

  assertOutcome(await firstClient.get('/groups'), '401 unauthorized');
  assertOutcome(await secondClient.get('/groups'), '200');
});

test('a session expires after 180 days without a request', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const client = await createSignedInClient(backend);

  backend.clock.advance({ days: 180 });

  assertOutcome(await client.get('/groups'), '401 unauthorized');
});

test('a request renews a session for 180 days', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const client = await createSignedInClient(backend);

  backend.clock.advance({ days: 179 });
  await client.get('/groups');
  backend.clock.advance({ days: 179 });

  assertOutcome(await client.get('/groups'), '200');
});
