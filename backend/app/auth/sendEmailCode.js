import { randomUUID } from 'node:crypto';
import { EMAIL_CODE_LENGTH } from '@doughkeep/core/accounts';
import { normalizeIP } from '@fastify/rate-limit';
import { HttpError } from '../errors.js';
import { generateCode } from '../generateCode.js';
import { enforceLimit, refundLimit } from '../limits/counters.js';
import { buildCodeMail } from './buildCodeMail.js';
import { replaceCode } from './codeQueries.js';
import { hashCode } from './hashCode.js';
import { CODES_PER_CLIENT, CODES_PER_EMAIL } from './limits.js';

const DIGITS = '0123456789';
const MAIL_RETRY_SECONDS = 30;

function isRecipientRejected(smtpError) {
  return smtpError.command === 'RCPT TO' && smtpError.responseCode >= 500;
}

/**
 * Mails a new code, which replaces the previous one once the SMTP server has accepted the message.
 * @param {{ email: string, purpose: 'sign_in' | 'deletion', clientAddress: string }} codeRequest
 */
export async function sendEmailCode({ database, mailer, clock }, { email, purpose, clientAddress }) {
  const now = clock.getNow();
  const limitUses = [
    { limit: CODES_PER_CLIENT, subject: normalizeIP(clientAddress), now },
    { limit: CODES_PER_EMAIL, subject: email, now },
  ];
  for (const limitUse of limitUses) await enforceLimit(database, limitUse);

  const code = generateCode(DIGITS, EMAIL_CODE_LENGTH);
  const salt = randomUUID();
  const codeHash = await hashCode(code, salt);
  const mail = { to: email, ...buildCodeMail(code, purpose) };
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    if (isRecipientRejected(error)) {
      throw new HttpError(400, 'email_rejected', 'The mail server rejected the address.', { cause: error });
    }
    for (const limitUse of limitUses) await refundLimit(database, limitUse);
    throw new HttpError(503, 'mail_unavailable', 'The mail server is unavailable.', {
      retryAfterSeconds: MAIL_RETRY_SECONDS,
      cause: error,
    });
  }
  await replaceCode(database, { email, purpose, salt, codeHash, now });
}
