import { randomBytes } from 'node:crypto';
import { buildDatabaseUrl, runMaintenanceQuery } from '../../dev/localDatabase.js';

/** Creates an empty database with a random name on the server of DATABASE_URL. */
export async function createTemporaryDatabase() {
  const name = `doughkeep_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(`create database ${name}`);
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () => runMaintenanceQuery(`drop database ${name} with (force)`),
  };
}
