import { readProductionConfig } from './app/config.js';
import { createBackend } from './createBackend.js';
import { exitWithStartupError, startServer } from './lifecycle.js';
import { createSmtpMailer } from './mail/createSmtpMailer.js';

try {
  const config = readProductionConfig(process.env);
  const { server } = await createBackend({
    config,
    mailer: createSmtpMailer(config),
    logger: { level: 'info' },
  });
  await startServer(server, config);
} catch (error) {
  exitWithStartupError(error);
}
