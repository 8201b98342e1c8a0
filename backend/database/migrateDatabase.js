import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runWithConnection } from './connection.js';

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, 'migrations');

/** Applies pending migrations. The advisory lock, held until disconnection, serializes concurrent instances. */
export function migrateDatabase(databaseUrl) {
  return runWithConnection(databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('doughkeep_migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
