import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runMaintenanceQuery } from '../../dev/localDatabase.js';
import { createSignedInClient, receiveCode, requestCode, signIn, submitCode } from '../support/accounts.js';
import { createFakeOrderReader } from '../support/createFakeOrderReader.js';
import { assertOutcome, countOutcomes, runInParallel } from '../support/responses.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const testDatabase = await setUpTestDatabase();

function restoreDatabase() {
  return runMaintenanceQuery(`alter database ${testDatabase.name} allow_connections true`);
}

/** Closes this file's database to new connections and terminates the open ones, until the test ends. */
async function interruptDatabase(context) {
  context.after(restoreDatabase);
  await runMaintenanceQuery(`alter database ${testDatabase.name} allow_connections false`);
  await runMaintenanceQuery(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
    [testDatabase.name],
  );
}

test('GET /health/ready answers 503 while the reader is not ready', async (context) => {
  const orderReader = createFakeOrderReader({ isReady: () => false });
  const { server } = await createTestServer(context, testDatabase, { orderReader });

  assertOutcome(await server.inject('/health/ready'), '503 reader_unavailable');
});

test('GET /health answers 200 during a PostgreSQL outage', async (context) => {
  const { server } = await createTestServer(context, testDatabase);

  await interruptDatabase(context);

  assertOutcome(await server.inject('/health'), '200');
});

test('requests get 503 during a PostgreSQL outage and succeed after it', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const client = await createSignedInClient(backend);
  const sendRequests = () =>
    Promise.all([
      client.get('/health/ready'),
      client.post('/groups', { name: 'Flat 4B' }),
      requestCode(backend),
    ]);

  await interruptDatabase(context);
  assert.deepEqual(countOutcomes(await sendRequests()), { '503 database_unavailable': 3 });

  await restoreDatabase();
  assert.deepEqual(countOutcomes(await sendRequests()), { 200: 1, 201: 1, 204: 1 });
});

test('code requests get 503 during an SMTP outage and do not count toward the limit', async (context) => {
  const backend = await createTestServer(context, testDatabase);

  await backend.smtpServer.stop();
  const responses = await runInParallel(5, () => requestCode(backend));
  assert.deepEqual(countOutcomes(responses), { '503 mail_unavailable': 5 });

  const restartedServer = await startSmtpServer((mail) => backend.mails.push(mail), backend.smtpServer.port);
  context.after(restartedServer.stop);
  assertOutcome(await signIn(backend), '201');
});

test('a failed resend keeps the delivered code valid', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const code = await receiveCode(backend);

  await backend.smtpServer.stop();
  await requestCode(backend);

  assertOutcome(await submitCode(backend, code), '201');
});
