import { after, beforeEach } from 'node:test';
import { buildServer } from '../../app/buildServer.js';
import { readConfig } from '../../app/config.js';
import { closeDatabase, openDatabase } from '../../database/connection.js';
import { migrateDatabase } from '../../database/migrateDatabase.js';
import * as tables from '../../database/schema.js';
import { createSmtpMailer } from '../../mail/createSmtpMailer.js';
import { createFakeClock } from './createFakeClock.js';
import { createFakeOrderReader } from './createFakeOrderReader.js';
import { createTemporaryDatabase } from './createTemporaryDatabase.js';
import { startSmtpServer } from './smtpServer.js';

/**
 * Await this once at the top of a test file. The migrated database is emptied before each test
 * and dropped after the last.
 */
export async function setUpTestDatabase() {
  const { name, url, drop } = await createTemporaryDatabase();
  await migrateDatabase(url);
  const database = openDatabase(url);
  beforeEach(async () => {
    for (const table of Object.values(tables)) await database.delete(table);
  });
  after(async () => {
    await closeDatabase(database);
    await drop();
  });
  return { name, url, database };
}

/**
 * Builds a server on `testDatabase`, a real local SMTP server and a fake clock, and closes it after the test.
 * `mails` and `logLines` collect its output.
 */
export async function createTestServer(
  testContext,
  testDatabase,
  { orderReader = createFakeOrderReader(), environment } = {},
) {
  const { url, database } = testDatabase;
  const mails = [];
  const logLines = [];
  const clock = createFakeClock();
  const smtpServer = await startSmtpServer((mail) => mails.push(mail));
  testContext.after(smtpServer.stop);

  const config = readConfig({ DATABASE_URL: url, ...smtpServer.environment, ...environment });
  const logger = { stream: { write: (line) => logLines.push(line) } };
  const server = buildServer({
    database,
    mailer: createSmtpMailer(config),
    orderReader,
    clock,
    config,
    logger,
  });
  testContext.after(() => server.close());
  return { server, database, clock, smtpServer, mails, logLines };
}
