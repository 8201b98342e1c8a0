// Each pair of email address and purpose has at most one stored code.
import { EMAIL_CODE_LIFETIME_MINUTES, MAX_EMAIL_CODE_ATTEMPTS } from '@doughkeep/core/accounts';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { emailCodes } from '../../database/schema.js';
import { hashText } from '../hashText.js';

function matchUnexpiredCode({ email, purpose, now }) {
  return and(
    eq(emailCodes.emailHash, hashText(email)),
    eq(emailCodes.purpose, purpose),
    gt(emailCodes.expiresAt, now),
  );
}

export async function replaceCode(database, { email, purpose, salt, codeHash, now }) {
  const columns = {
    salt,
    codeHash,
    attemptCount: 0,
    expiresAt: addMinutes(now, EMAIL_CODE_LIFETIME_MINUTES),
  };
  await database
    .insert(emailCodes)
    .values({ emailHash: hashText(email), purpose, ...columns })
    .onConflictDoUpdate({ target: [emailCodes.emailHash, emailCodes.purpose], set: columns });
}

/** Atomically counts one attempt and returns the stored code, or undefined when no attempt remains. */
export async function reserveAttempt(database, codeLookup) {
  const [storedCode] = await database
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(and(matchUnexpiredCode(codeLookup), lt(emailCodes.attemptCount, MAX_EMAIL_CODE_ATTEMPTS)))
    .returning();
  return storedCode;
}

export async function hasUnexpiredCode(database, codeLookup) {
  return (await database.$count(emailCodes, matchUnexpiredCode(codeLookup))) > 0;
}

/** Returns false when a concurrent request has already used or replaced the code. */
export async function deleteCode(database, { emailHash, codeHash }) {
  const { rowCount } = await database
    .delete(emailCodes)
    .where(and(eq(emailCodes.emailHash, emailHash), eq(emailCodes.codeHash, codeHash)));
  return rowCount === 1;
}

export async function deleteCodesForEmail(database, email) {
  await database.delete(emailCodes).where(eq(emailCodes.emailHash, hashText(email)));
}
