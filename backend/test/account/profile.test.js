import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGroupWithMembers, createSignedInClient } from '../support/accounts.js';
import { assertOutcome } from '../support/responses.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const testDatabase = await setUpTestDatabase();

const PROFILE = { display_name: 'Maya', money_kept: 2000, currency: 'USD' };

async function readOwnMember(client) {
  const group = await createGroupWithMembers([client]);
  return (await client.get(`/groups/${group.id}`)).json().members[0];
}

for (const [description, fields, expectedMember] of [
  [
    'a name with emoji and NUL',
    { display_name: ' Zoë\u0000  🍕 ' },
    { display_name: 'Zoë 🍕', money_kept: 2000 },
  ],
  [
    'a name with SQL syntax',
    { display_name: "O'Brien'); --" },
    { display_name: "O'Brien'); --", money_kept: 2000 },
  ],
  [
    'an IDR amount above 32 bits',
    { money_kept: 75_000_000_001, currency: 'IDR' },
    { display_name: 'Maya', money_kept: 75_000_000_001 },
  ],
]) {
  test(`PUT /me stores ${description}`, async (context) => {
    const client = await createSignedInClient(await createTestServer(context, testDatabase));

    assertOutcome(await client.put('/me', { ...PROFILE, ...fields }), '204');

    assert.deepEqual(await readOwnMember(client), expectedMember);
  });
}

for (const fields of [
  { display_name: ' ' },
  { money_kept: -1 },
  { money_kept: 20.5 },
  { money_kept: '2000' },
  { money_kept: 100_000_000_001 },
  { currency: 'XXX' },
]) {
  test(`PUT /me rejects ${JSON.stringify(fields)}`, async (context) => {
    const client = await createSignedInClient(await createTestServer(context, testDatabase));

    assertOutcome(await client.put('/me', { ...PROFILE, ...fields }), '400 invalid_request');
  });
}
