import { MAX_EMAIL_CODE_ATTEMPTS } from '@doughkeep/core/accounts';
import { normalizeIP } from '@fastify/rate-limit';
import { HttpError } from '../errors.js';
import { limitFailures } from '../limits/counters.js';
import { deleteCode, hasUnexpiredCode, reserveAttempt } from './codeQueries.js';
import { hashCode } from './hashCode.js';
import { FAILURES_PER_CLIENT, FAILURES_PER_EMAIL } from './limits.js';

function createExpiredError() {
  return new HttpError(400, 'code_expired', 'The code has expired, was already used or was never requested.');
}

function createLockedError() {
  return new HttpError(429, 'code_locked', `The code is locked after ${MAX_EMAIL_CODE_ATTEMPTS} attempts.`);
}

async function assertCodeMatches(code, storedCode) {
  if ((await hashCode(code, storedCode.salt)) === storedCode.codeHash) return;
  if (storedCode.attemptCount === MAX_EMAIL_CODE_ATTEMPTS) throw createLockedError();
  throw new HttpError(400, 'code_wrong', 'The code does not match the latest one sent to this address.');
}

/** Resolves at most once for each mailed code. Every other call throws an HttpError. */
export async function redeemEmailCode({ database, clock }, { email, code, purpose, clientAddress }) {
  const now = clock.getNow();
  const codeLookup = { email, purpose, now };
  const clientUse = { limit: FAILURES_PER_CLIENT, subject: normalizeIP(clientAddress), now };
  const emailUse = { limit: FAILURES_PER_EMAIL, subject: email, now };

  await limitFailures(database, clientUse, async () => {
    const storedCode = await reserveAttempt(database, codeLookup);
    if (!storedCode) {
      throw (await hasUnexpiredCode(database, codeLookup)) ? createLockedError() : createExpiredError();
    }
    await limitFailures(database, emailUse, () => assertCodeMatches(code, storedCode));
    if (!(await deleteCode(database, storedCode))) throw createExpiredError();
  });
}
