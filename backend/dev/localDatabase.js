import { escapeIdentifier } from 'pg';
import { runWithConnection } from '../database/connection.js';

/** Development uses this database. Tests create their own on the same server. */
export const LOCAL_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/doughkeep_dev';

export function buildDatabaseUrl(databaseName) {
  const url = new URL(LOCAL_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement such as CREATE DATABASE, which needs a connection to another database. */
export function runMaintenanceQuery(statement, values) {
  return runWithConnection(buildDatabaseUrl('postgres'), (client) => client.query(statement, values));
}

export async function ensureLocalDatabase() {
  const databaseName = decodeURIComponent(new URL(LOCAL_DATABASE_URL).pathname.slice(1));
  if (!databaseName) throw new Error('DATABASE_URL must end with a database name, such as /doughkeep_dev.');
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) await runMaintenanceQuery(`create database ${escapeIdentifier(databaseName)}`);
}
