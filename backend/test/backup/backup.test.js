import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSignedInClient, EMAIL } from '../support/accounts.js';
import { assertOutcome, countOutcomes, runInParallel } from '../support/responses.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const testDatabase = await setUpTestDatabase();

const DATA = { orders: [{ restaurant: 'Golden Wok', total: 3345, fees: null }] };

function uploadBackup(client, baseRevision, fields) {
  return client.put('/backup', { base_revision: baseRevision, data: DATA, ...fields });
}

async function downloadData(client) {
  return (await client.get('/backup')).json().data;
}

test('GET /backup returns the latest upload with its revision and time', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const client = await createSignedInClient(backend);
  await uploadBackup(client, 0, { data: {} });
  backend.clock.advance({ days: 1 });

  assert.deepEqual((await uploadBackup(client, 1)).json(), { revision: 2, is_duplicate: false });

  const expectedBackup = { revision: 2, updated_at: '2027-01-09T12:00:00.000Z', data: DATA };
  assert.deepEqual((await client.get('/backup')).json(), expectedBackup);
});

test('a backup preserves NUL, unpaired surrogates, emoji and escapes', async (context) => {
  const client = await createSignedInClient(await createTestServer(context, testDatabase));
  const data = { 'key\u0000': ['a\u0000b', '\ud83c', '🍕 寿司', '\\u0000', '"\n'] };

  await uploadBackup(client, 0, { data });

  assert.deepEqual(await downloadData(client), data);
});

test("a user can neither read, replace nor delete another user's backup", async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const [owner, otherClient] = await runInParallel(2, () => createSignedInClient(backend));
  await uploadBackup(owner, 0);

  assertOutcome(await otherClient.get('/backup'), '404 backup_not_found');
  await uploadBackup(otherClient, 0, { data: {} });
  await uploadBackup(otherClient, 1, { data: {} });
  await otherClient.delete('/backup');

  assert.deepEqual(await downloadData(owner), DATA);
});

test('a stale base_revision gets 409 and changes nothing', async (context) => {
  const client = await createSignedInClient(await createTestServer(context, testDatabase));
  await uploadBackup(client, 0);

  assertOutcome(await uploadBackup(client, 0, { data: {} }), '409 backup_conflict');

  assert.deepEqual(await downloadData(client), DATA);
});

test('of two concurrent uploads with one base_revision, exactly one wins', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const clients = await runInParallel(2, () => createSignedInClient(backend, EMAIL));

  for (const baseRevision of [0, 1, 2]) {
    const responses = await Promise.all(
      clients.map((client, clientIndex) =>
        uploadBackup(client, baseRevision, { data: { client_index: clientIndex } }),
      ),
    );

    assert.deepEqual(countOutcomes(responses), { 200: 1, '409 backup_conflict': 1 });
    const acceptedIndex = responses.findIndex((response) => response.statusCode === 200);
    assert.deepEqual(await downloadData(clients[0]), { client_index: acceptedIndex });
  }
});

test('a retry with the same request_id returns the same revision', async (context) => {
  const client = await createSignedInClient(await createTestServer(context, testDatabase));
  await uploadBackup(client, 0, { request_id: 'request-1' });

  const response = await uploadBackup(client, 0, { request_id: 'request-1' });

  assert.deepEqual(response.json(), { revision: 1, is_duplicate: true });
});

test('a retry gets 409 once another upload has replaced its backup', async (context) => {
  const client = await createSignedInClient(await createTestServer(context, testDatabase));
  await uploadBackup(client, 0, { request_id: 'request-1' });
  await uploadBackup(client, 1);

  assertOutcome(await uploadBackup(client, 0, { request_id: 'request-1' }), '409 backup_conflict');
});

test('DELETE /backup is idempotent', async (context) => {
  const client = await createSignedInClient(await createTestServer(context, testDatabase));
  await uploadBackup(client, 0);

  assertOutcome(await client.delete('/backup'), '204');
  assertOutcome(await client.delete('/backup'), '204');

  assertOutcome(await client.get('/backup'), '404 backup_not_found');
});

test('the revision of a deleted backup cannot overwrite a later backup', async (context) => {
  const client = await createSignedInClient(await createTestServer(context, testDatabase));
  await uploadBackup(client, 0);
  await client.delete('/backup');

  assert.equal((await uploadBackup(client, 0)).json().revision, 2);

  assertOutcome(await uploadBackup(client, 1), '409 backup_conflict');
});

for (const [byteCount, expectedOutcome] of [
  [10_485_760, '200'],
  [10_485_761, '413 payload_too_large'],
  [12_000_000, '413 payload_too_large'],
]) {
  test(`PUT /backup answers ${expectedOutcome} for ${byteCount} bytes of data`, async (context) => {
    const client = await createSignedInClient(await createTestServer(context, testDatabase));
    const data = { photo: 'A'.repeat(byteCount - '{"photo":""}'.length) };

    assertOutcome(await uploadBackup(client, 0, { data }), expectedOutcome);
  });
}

for (const fields of [{ data: [] }, { data: null }, { base_revision: -1 }, { request_id: '\u0000' }]) {
  test(`PUT /backup rejects ${JSON.stringify(fields)}`, async (context) => {
    const client = await createSignedInClient(await createTestServer(context, testDatabase));

    assertOutcome(await uploadBackup(client, 0, fields), '400 invalid_request');
  });
}

test('PUT /backup rejects data that is nested too deeply to serialize', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const client = await createSignedInClient(backend);
  const nestedArrays = '['.repeat(100_000) + ']'.repeat(100_000);

  const response = await backend.server.inject({
    method: 'PUT',
    url: '/backup',
    headers: { ...client.headers, 'content-type': 'application/json' },
    body: `{"base_revision":0,"data":{"orders":${nestedArrays}}}`,
  });

  assertOutcome(response, '400 invalid_request');
});
