import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createGroupWithMembers, createSignedInClient } from '../support/accounts.js';
import { assertOutcome, runInParallel } from '../support/responses.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const testDatabase = await setUpTestDatabase();

async function createMember(backend, displayName, moneyKept, currency) {
  const client = await createSignedInClient(backend);
  await client.put('/me', { display_name: displayName, money_kept: moneyKept, currency });
  return client;
}

test('GET /groups/:id ranks £500 above ¥2,000 and carries no email or user id', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const haruto = await createMember(backend, 'Haruto', 2000, 'JPY');
  const oliver = await createMember(backend, 'Oliver', 50_000, 'GBP');
  const { id, code } = await createGroupWithMembers([haruto, oliver]);

  assert.deepEqual((await haruto.get(`/groups/${id}`)).json(), {
    id,
    name: 'Flat 4B',
    code,
    currency: 'JPY',
    current_member_index: 1,
    members: [
      { display_name: 'Oliver', money_kept: 104_249 },
      { display_name: 'Haruto', money_kept: 2000 },
    ],
  });
});

test('GET /groups/:id reflects a reset of money_kept', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const maya = await createMember(backend, 'Maya', 8000, 'USD');
  const oliver = await createMember(backend, 'Oliver', 2000, 'USD');
  const group = await createGroupWithMembers([maya, oliver]);

  await maya.put('/me', { display_name: 'Maya', money_kept: 0, currency: 'USD' });

  assert.deepEqual((await oliver.get(`/groups/${group.id}`)).json().members, [
    { display_name: 'Oliver', money_kept: 2000 },
    { display_name: 'Maya', money_kept: 0 },
  ]);
});

test('members with equal names and amounts are ranked in joining order', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const [firstMember, secondMember] = await runInParallel(2, () => createMember(backend, 'Sam', 2000, 'USD'));
  const group = await createGroupWithMembers([firstMember, secondMember]);

  assert.equal((await firstMember.get(`/groups/${group.id}`)).json().current_member_index, 0);
  assert.equal((await secondMember.get(`/groups/${group.id}`)).json().current_member_index, 1);
});

test('a member without a profile is listed as "New member"', async (context) => {
  const client = await createSignedInClient(await createTestServer(context, testDatabase));
  const group = await createGroupWithMembers([client]);

  const { members } = (await client.get(`/groups/${group.id}`)).json();

  assert.deepEqual(members, [{ display_name: 'New member', money_kept: 0 }]);
});

test('GET /groups/:id gives a non-member the same 404 as an unknown or malformed id', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const [creator, nonMember] = await runInParallel(2, () => createSignedInClient(backend));
  const group = await createGroupWithMembers([creator]);

  const response = await nonMember.get(`/groups/${group.id}`);

  assertOutcome(response, '404 group_not_found');
  assert.equal((await nonMember.get(`/groups/${randomUUID()}`)).body, response.body);
  assertOutcome(await nonMember.get('/groups/not-a-uuid'), '404 group_not_found');
});
