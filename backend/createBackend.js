// Composition shared by the entry points, which differ in their settings and their mailer.
import { buildServer } from './app/buildServer.js';
import { closeDatabase, openDatabase } from './database/connection.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createOrderReader } from './readers/createOrderReader.js';

const clock = { getNow: () => new Date() };

/** Migrates the database and builds the server on it. Closing the server closes the reader and the pool. */
export async function createBackend({ config, mailer, logger }) {
  await migrateDatabase(config.databaseUrl);
  const database = openDatabase(config.databaseUrl);
  const orderReader = await createOrderReader({ config, database, clock });
  const server = buildServer({ database, mailer, orderReader, clock, config, logger });
  server.addHook('onClose', async () => {
    await orderReader.close();
    await closeDatabase(database);
  });
  return { server, database };
}
