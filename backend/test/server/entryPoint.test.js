import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { ENTRY_PATH, startBackendProcess } from '../support/backendProcess.js';
import { createTemporaryDatabase } from '../support/createTemporaryDatabase.js';
import { startSmtpServer } from '../support/smtpServer.js';

test('the production entry exits with the names of missing variables', () => {
  const { status, stderr } = spawnSync(process.execPath, [ENTRY_PATH], { env: {}, encoding: 'utf8' });

  assert.equal(status, 1);
  assert.equal(
    stderr,
    'The backend did not start. Missing environment variables: DATABASE_URL, SMTP_URL, MAIL_FROM\n',
  );
});

test('the production entry exits with the name of PORT when the port is in use', async (context) => {
  const { url, drop } = await createTemporaryDatabase();
  context.after(drop);
  const { port, environment, stop } = await startSmtpServer(assert.fail);
  context.after(stop);
  const env = { DATABASE_URL: url, ...environment, HOST: '127.0.0.1', PORT: port };

  const { status, stderr } = spawnSync(process.execPath, [ENTRY_PATH], { env, encoding: 'utf8' });

  assert.equal(status, 1);
  assert.match(stderr, new RegExp(`Port ${port} is in use.+set PORT`));
});

test('on SIGTERM the production entry finishes the request in progress and exits with 0', async (context) => {
  const { url, drop } = await createTemporaryDatabase();
  context.after(drop);
  // The SMTP server accepts the message only after the shutdown has begun.
  const smtpServer = await startSmtpServer(() => backendProcess.beginShutdown());
  context.after(smtpServer.stop);
  const backendProcess = await startBackendProcess({ DATABASE_URL: url, ...smtpServer.environment });
  context.after(backendProcess.kill);

  const response = await fetch(`${backendProcess.origin}/auth/codes`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'maya@example.com' }),
  });

  assert.equal(response.status, 204);
  assert.equal(await backendProcess.waitForExitCode(), 0);
});
