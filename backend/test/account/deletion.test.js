import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hashText } from '../../app/hashText.js';
import {
  createClient,
  createGroupWithMembers,
  createSignedInClient,
  EMAIL,
  requestCode,
  signIn,
} from '../support/accounts.js';
import { readAllRows } from '../support/readAllRows.js';
import { assertOutcome, countOutcomes, runInParallel } from '../support/responses.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const testDatabase = await setUpTestDatabase();

test('DELETE /me leaves no row that refers to the user', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const { token } = (await signIn(backend)).json();
  const client = createClient(backend, token);
  await client.put('/me', { display_name: 'Maya', money_kept: 2000, currency: 'USD' });
  await client.put('/backup', { base_revision: 0, data: { orders: [] } });
  await client.post('/groups/join', { code: '000000' });
  await createGroupWithMembers([client]);
  await requestCode(backend);

  assertOutcome(await client.delete('/me'), '204');

  const rows = await readAllRows(backend.database);
  const isClientAddressCounter = (row) => row.subject_hash === hashText('127.0.0.1');
  assert.deepEqual(
    rows.filter((row) => !isClientAddressCounter(row)),
    [],
  );
});

test('DELETE /me ends the sessions on other devices', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const [firstClient, secondClient] = await runInParallel(2, () => createSignedInClient(backend, EMAIL));

  await firstClient.delete('/me');

  assertOutcome(await secondClient.get('/backup'), '401 unauthorized');
});

test('DELETE /me by the creator keeps the group for its other members', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const [creator, member] = await runInParallel(2, () => createSignedInClient(backend));
  await member.put('/me', { display_name: 'Oliver', money_kept: 500, currency: 'GBP' });
  const group = await createGroupWithMembers([creator, member]);

  await creator.delete('/me');

  const { members } = (await member.get(`/groups/${group.id}`)).json();
  assert.deepEqual(members, [{ display_name: 'Oliver', money_kept: 500 }]);
});

test('concurrent deletions of all members delete their shared groups', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const clients = await runInParallel(6, () => createSignedInClient(backend));
  await Promise.all(clients.map((creator) => createGroupWithMembers([creator, ...clients])));

  const responses = await Promise.all(clients.map((client) => client.delete('/me')));

  assert.deepEqual(countOutcomes(responses), { 204: 6 });
  assert.deepEqual(await readAllRows(backend.database), []);
});

test('writes concurrent with DELETE /me leave no row and cause no server error', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const client = await createSignedInClient(backend);

  const responses = await Promise.all([
    client.delete('/me'),
    client.put('/backup', { base_revision: 0, data: {} }),
    runInParallel(5, () => client.post('/groups', { name: 'Flat 4B' })),
  ]);

  assert.deepEqual(
    responses.flat().filter((response) => response.statusCode >= 500),
    [],
  );
  assert.deepEqual(await readAllRows(backend.database), []);
});
