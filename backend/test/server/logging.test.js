import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createClient,
  createSignedInClient,
  EMAIL,
  receiveCode,
  requestCode,
  submitCode,
} from '../support/accounts.js';
import { REJECTED_EMAIL } from '../support/smtpServer.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const testDatabase = await setUpTestDatabase();

function findLoggedError({ logLines }) {
  return logLines.map((line) => JSON.parse(line)).find((entry) => entry.err).err;
}

function assertNotLogged({ logLines }, values) {
  for (const value of values)
    assert.doesNotMatch(logLines.join(''), new RegExp(`(?<![\\d.])${value}(?!\\d)`));
}

/** Makes PostgreSQL reject each insert into `tableName` with an error that quotes the row. */
async function rejectInserts(context, tableName) {
  const { database } = testDatabase;
  await database.execute(`alter table ${tableName} add constraint reject_inserts check (false)`);
  context.after(() => database.execute(`alter table ${tableName} drop constraint reject_inserts`));
}

test('request logs hold the route but no address, code, token or order', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const code = await receiveCode(backend);
  const { token } = (await submitCode(backend, code)).json();
  const client = createClient(backend, token);

  await client.put('/backup', { base_revision: 0, data: { restaurant: 'Golden Wok' } });
  await client.get(`/unknown/${token}?email=${EMAIL}`);

  assert.match(backend.logLines.join(''), /"route":"\/backup"/);
  assertNotLogged(backend, [EMAIL, '127.0.0.1', code, token, 'Golden Wok']);
});

test('a failed query is logged with its SQLSTATE and without its parameters', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const client = await createSignedInClient(backend);
  await rejectInserts(context, 'backups');

  const response = await client.put('/backup', { base_revision: 0, data: { restaurant: 'Golden Wok' } });

  assert.deepEqual(response.json().error, {
    code: 'internal_error',
    message: 'The request failed unexpectedly.',
  });
  assert.equal(findLoggedError(backend).cause.cause.code, '23514');
  assertNotLogged(backend, ['Golden Wok', client.userId]);
});

test('an SMTP rejection is logged with its response code and without the recipient', async (context) => {
  const backend = await createTestServer(context, testDatabase);

  await requestCode(backend, REJECTED_EMAIL);

  assert.equal(findLoggedError(backend).cause.smtpResponseCode, 550);
  assertNotLogged(backend, [REJECTED_EMAIL]);
});
