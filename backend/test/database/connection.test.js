import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import {
  closeDatabase,
  isDatabaseOutage,
  openDatabase,
  runTransaction,
  runWithConnection,
} from '../../database/connection.js';
import { setUpTestDatabase } from '../support/testServer.js';

const { database } = await setUpTestDatabase();

/** Starts a TCP server that closes each connection after its first message, and returns its port. */
async function startDisconnectingServer(context) {
  const server = createServer((socket) => socket.once('data', () => socket.end())).listen(0, '127.0.0.1');
  context.after(() => server.close());
  await once(server, 'listening');
  return server.address().port;
}

test('runWithConnection names the address and DATABASE_URL but not the password', async (context) => {
  const port = await startDisconnectingServer(context);

  await assert.rejects(runWithConnection(`postgres://maya:secret@127.0.0.1:${port}/doughkeep`, assert.fail), {
    message:
      `Cannot connect to PostgreSQL at 127.0.0.1:${port} as user maya (Connection terminated unexpectedly). ` +
      'Check that it is running, and set DATABASE_URL to postgres://user:password@host:port/database ' +
      'with its address and credentials.',
  });
});

test('runTransaction reports an outage when it cannot connect', async (context) => {
  const port = await startDisconnectingServer(context);
  const unreachableDatabase = openDatabase(`postgres://maya:secret@127.0.0.1:${port}/doughkeep`);
  context.after(() => closeDatabase(unreachableDatabase));

  await assert.rejects(runTransaction(unreachableDatabase, assert.fail), isDatabaseOutage);
});

test('runTransaction reports an outage when its connection is terminated', async () => {
  const result = runTransaction(database, (transaction) =>
    transaction.execute('select pg_terminate_backend(pg_backend_pid())'),
  );

  await assert.rejects(result, isDatabaseOutage);
});

test('runTransaction releases a connection on which BEGIN fails', async () => {
  const pool = database.$client;
  pool.once('acquire', (client) => client.end());

  await assert.rejects(runTransaction(database, assert.fail), isDatabaseOutage);

  assert.equal(pool.totalCount - pool.idleCount, 0);
});

test('isDatabaseOutage is false for a rejected statement', async () => {
  await assert.rejects(database.execute('select 1 / 0'), (error) => !isDatabaseOutage(error));
});
