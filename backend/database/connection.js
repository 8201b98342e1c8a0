import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { Client, DatabaseError, Pool } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;

// SQLSTATE classes: connection, authorization, unknown database, resources, object state, shutdown.
const OUTAGE_SQLSTATE_PATTERN = /^(08|28|3D|53|55|57)/;

// An 'error' event without a listener ends the process. The failed query reports the same error,
// and the pool replaces the connection.
function ignoreConnectionError() {}

function wrapClient(client) {
  return drizzle({ client, casing: 'snake_case' });
}

/** Returns a Drizzle database on a pool that connects on first use. */
export function openDatabase(databaseUrl) {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return wrapClient(pool);
}

export function closeDatabase(database) {
  return database.$client.end();
}

/** Whether `error` means that PostgreSQL is unavailable, as opposed to having rejected a statement. */
export function isDatabaseOutage(error) {
  if (!(error instanceof DrizzleQueryError)) return false;
  return !(error.cause instanceof DatabaseError) || OUTAGE_SQLSTATE_PATTERN.test(error.cause.code);
}

/**
 * Runs `runQueries(transaction)` in a transaction. Use this instead of `database.transaction`,
 * which never releases its connection when BEGIN fails, so that outages exhaust the pool.
 */
export async function runTransaction(database, runQueries) {
  const client = await database.$client.connect().catch((error) => {
    throw new DrizzleQueryError('begin', [], error);
  });
  let isConnectionBroken = false;
  try {
    return await wrapClient(client).transaction(runQueries);
  } catch (error) {
    isConnectionBroken = isDatabaseOutage(error);
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** Runs `runQueries(client)` on a dedicated connection without a query timeout, for startup work. */
export async function runWithConnection(databaseUrl, runQueries) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  client.on('error', ignoreConnectionError);
  await client.connect().catch((error) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as user ${client.user} ` +
        `(${error.message || error.code}). Check that it is running, and set DATABASE_URL to ` +
        'postgres://user:password@host:port/database with its address and credentials.',
    );
  });
  try {
    return await runQueries(client);
  } finally {
    await client.end();
  }
}
