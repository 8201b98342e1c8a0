import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allowBrowserOrigins } from '../../dev/allowBrowserOrigins.js';
import { seedGroup } from '../../dev/seedGroup.js';
import { createSignedInClient } from '../support/accounts.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const testDatabase = await setUpTestDatabase();

test('allowBrowserOrigins lets a browser read error responses and Retry-After', async (context) => {
  const { server } = await createTestServer(context, testDatabase);
  allowBrowserOrigins(server);

  const response = await server.inject({ url: '/groups', headers: { origin: 'http://localhost:8081' } });

  assert.equal(response.statusCode, 401);
  assert.equal(response.headers['access-control-allow-origin'], '*');
  assert.equal(response.headers['access-control-expose-headers'], 'Retry-After');
});

test('seedGroup can run repeatedly and creates one joinable group', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const client = await createSignedInClient(backend);

  await seedGroup(backend.database);
  await seedGroup(backend.database);

  const group = (await client.post('/groups/join', { code: 'SAVERS' })).json();
  const { members } = (await client.get(`/groups/${group.id}`)).json();
  const names = members.map((member) => member.display_name);
  assert.deepEqual(names, ['Maya', 'Oliver', 'Priya', 'Lena', 'Haruto', 'New member']);
});
