import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groups } from '../../database/schema.js';
import { createGroupWithMembers, createSignedInClient } from '../support/accounts.js';
import { assertOutcome, countOutcomes, runInParallel } from '../support/responses.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const testDatabase = await setUpTestDatabase();

async function createClients(context, count) {
  const backend = await createTestServer(context, testDatabase);
  return runInParallel(count, () => createSignedInClient(backend));
}

test('POST /groups returns only the id, the normalized name and an unambiguous code', async (context) => {
  const [client] = await createClients(context, 1);

  const response = await client.post('/groups', { name: '  Flat  4B 🍕 ' });

  assertOutcome(response, '201');
  assert.deepEqual(Object.keys(response.json()), ['id', 'name', 'code']);
  assert.equal(response.json().name, 'Flat 4B 🍕');
  assert.match(response.json().code, /^[A-HJKMNP-Z2-9]{6}$/);
});

test("GET /groups lists only the caller's groups, in joining order", async (context) => {
  const [client, otherClient] = await createClients(context, 2);
  const createdGroup = await createGroupWithMembers([client], 'Work');
  const joinedGroup = await createGroupWithMembers([otherClient, client], 'Family');
  await createGroupWithMembers([otherClient], 'Gym');

  assert.deepEqual((await client.get('/groups')).json(), { groups: [createdGroup, joinedGroup] });
});

test('POST /groups/join accepts a code in lowercase with spaces', async (context) => {
  const [creator, client] = await createClients(context, 2);
  const group = await createGroupWithMembers([creator]);

  const response = await client.post('/groups/join', { code: [...group.code.toLowerCase()].join(' ') });

  assert.deepEqual(response.json(), group);
});

test('parallel joins by one user create one membership', async (context) => {
  const [creator, client] = await createClients(context, 2);
  const group = await createGroupWithMembers([creator]);

  const responses = await runInParallel(5, () => client.post('/groups/join', { code: group.code }));

  assert.deepEqual(countOutcomes(responses), { 200: 5 });
  assert.equal((await client.get(`/groups/${group.id}`)).json().members.length, 2);
});

test('parallel joins stop at 100 members', async (context) => {
  const [creator, ...clients] = await createClients(context, 110);
  const { code } = await createGroupWithMembers([creator]);

  const responses = await Promise.all(clients.map((client) => client.post('/groups/join', { code })));

  assert.deepEqual(countOutcomes(responses), { 200: 99, '409 group_full': 10 });
});

test('parallel creations stop at 20 groups per user and leave no empty group', async (context) => {
  const [client] = await createClients(context, 1);

  const responses = await runInParallel(25, () => client.post('/groups', { name: 'Flat 4B' }));

  assert.deepEqual(countOutcomes(responses), { 201: 20, '409 too_many_groups': 5 });
  assert.equal(await testDatabase.database.$count(groups), 20);
});

test('parallel joins stop at 20 groups per user', async (context) => {
  const [creator, client] = await createClients(context, 2);
  await runInParallel(18, () => createGroupWithMembers([client]));
  const otherGroups = await runInParallel(6, () => createGroupWithMembers([creator]));

  const responses = await Promise.all(otherGroups.map(({ code }) => client.post('/groups/join', { code })));

  assert.deepEqual(countOutcomes(responses), { 200: 2, '409 too_many_groups': 4 });
});

test('a repeated join succeeds for a user who has 20 groups', async (context) => {
  const [client] = await createClients(context, 1);
  const [{ code }] = await runInParallel(20, () => createGroupWithMembers([client]));

  assertOutcome(await client.post('/groups/join', { code }), '200');
});

test('a user gets 20 failed joins, and a successful join is not counted', async (context) => {
  const [creator, client] = await createClients(context, 2);
  await createGroupWithMembers([creator, client]);

  const responses = await runInParallel(30, () => client.post('/groups/join', { code: '000000' }));

  assert.deepEqual(countOutcomes(responses), { '404 group_not_found': 20, '429 too_many_joins': 10 });
});

test('20 failed joins block a valid code for an hour', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const [creator, client] = await runInParallel(2, () => createSignedInClient(backend));
  const { code } = await createGroupWithMembers([creator]);
  await runInParallel(20, () => client.post('/groups/join', { code: '000000' }));

  assertOutcome(await client.post('/groups/join', { code }), '429 too_many_joins');
  backend.clock.advance({ hours: 1 });
  assertOutcome(await client.post('/groups/join', { code }), '200');
});

test('DELETE /groups/:id/membership removes only the caller', async (context) => {
  const [creator, member] = await createClients(context, 2);
  const group = await createGroupWithMembers([creator, member]);

  assertOutcome(await creator.delete(`/groups/${group.id}/membership`), '204');

  assertOutcome(await creator.get(`/groups/${group.id}`), '404 group_not_found');
  assert.equal((await member.get(`/groups/${group.id}`)).json().members.length, 1);
});

test('DELETE /groups/:id/membership answers 404 to a non-member', async (context) => {
  const [creator, nonMember] = await createClients(context, 2);
  const group = await createGroupWithMembers([creator]);

  assertOutcome(await nonMember.delete(`/groups/${group.id}/membership`), '404 group_not_found');
});

test('a group is deleted when all members leave concurrently', async (context) => {
  const clients = await createClients(context, 5);
  const group = await createGroupWithMembers(clients);

  await Promise.all(clients.map((client) => client.delete(`/groups/${group.id}/membership`)));

  assert.equal(await testDatabase.database.$count(groups), 0);
});
