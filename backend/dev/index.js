import { readConfig } from '../app/config.js';
import { createBackend } from '../createBackend.js';
import { exitWithStartupError, startServer } from '../lifecycle.js';
import { allowBrowserOrigins } from './allowBrowserOrigins.js';
import { consoleMailer } from './consoleMailer.js';
import { ensureLocalDatabase, LOCAL_DATABASE_URL } from './localDatabase.js';
import { SEED_GROUP, SEED_USERS, seedGroup } from './seedGroup.js';

try {
  const config = readConfig({ ...process.env, DATABASE_URL: LOCAL_DATABASE_URL });
  await ensureLocalDatabase();
  const { server, database } = await createBackend({
    config,
    mailer: consoleMailer,
    logger: { level: 'warn' },
  });
  allowBrowserOrigins(server);
  await seedGroup(database);
  await startServer(server, config);

  console.log(`Backend listening on ${server.listeningOrigin}`);
  console.log(`Sign in with any address, such as ${SEED_USERS[0].email}. The emailed code is printed here.`);
  console.log(`Join the group "${SEED_GROUP.name}" with the invite code ${SEED_GROUP.code}.`);
} catch (error) {
  exitWithStartupError(error);
}
