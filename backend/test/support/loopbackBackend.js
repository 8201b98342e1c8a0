// A complete backend for browser tests, which run in other processes and read its mail from files.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readConfig } from '../../app/config.js';
import { createBackend } from '../../createBackend.js';
import { allowBrowserOrigins } from '../../dev/allowBrowserOrigins.js';
import { seedGroup } from '../../dev/seedGroup.js';
import { createSmtpMailer } from '../../mail/createSmtpMailer.js';
import { createTemporaryDatabase } from './createTemporaryDatabase.js';
import { extractCode, startSmtpServer } from './smtpServer.js';

function buildMailPath(mailDirectory, email) {
  return join(mailDirectory, `${encodeURIComponent(email)}.txt`);
}

/**
 * Starts the backend with the real reader, a temporary database that holds the seed group, and an
 * SMTP server that saves each address's latest message in `mailDirectory`.
 * @returns {Promise<{ url: string, stop(): Promise<void> }>}
 */
export async function startLoopbackBackend({ port, mailDirectory }) {
  await mkdir(mailDirectory, { recursive: true });
  const temporaryDatabase = await createTemporaryDatabase();
  const smtpServer = await startSmtpServer((mail) =>
    writeFile(buildMailPath(mailDirectory, mail.to[0].address), mail.text),
  );
  const config = readConfig({ DATABASE_URL: temporaryDatabase.url, ...smtpServer.environment });
  const mailer = createSmtpMailer(config);
  const { server, database } = await createBackend({ config, mailer, logger: { level: 'error' } });
  allowBrowserOrigins(server);
  await seedGroup(database);

  return {
    url: await server.listen({ host: '127.0.0.1', port }),
    async stop() {
      await server.close();
      await smtpServer.stop();
      await temporaryDatabase.drop();
    },
  };
}

/** The message is saved before POST /auth/codes responds. */
export async function readLatestCode(mailDirectory, email) {
  return extractCode(await readFile(buildMailPath(mailDirectory, email), 'utf8'));
}
