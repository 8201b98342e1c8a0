import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** The one recipient that the server refuses permanently. */
export const REJECTED_EMAIL = 'no-such-mailbox@example.com';

async function checkRecipient({ address }) {
  if (address !== REJECTED_EMAIL) return;
  throw Object.assign(new Error(`Mailbox ${address} does not exist`), { responseCode: 550 });
}

/** Starts a real SMTP server on loopback, which awaits `handleMail(parsedMail)` before it accepts a message. */
export async function startSmtpServer(handleMail, port = 0) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: callbackify(checkRecipient),
    onData: callbackify(async (stream) => {
      await handleMail(await PostalMime.parse(await buffer(stream)));
    }),
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    port: listener.address().port,
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      MAIL_FROM: 'Doughkeep <codes@example.com>',
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

export function extractCode(mailText) {
  return mailText.match(/\b\d{6}\b/)[0];
}
