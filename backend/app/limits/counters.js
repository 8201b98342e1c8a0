// Fixed-window counters in PostgreSQL, so that a limit holds across restarts and backend instances.
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { and, eq, gt, inArray, lt, lte, or, sql } from 'drizzle-orm';
import { limitCounters } from '../../database/schema.js';
import { HttpError } from '../errors.js';
import { hashText } from '../hashText.js';

/**
 * @typedef {object} Limit
 * @property {string} name Identifies a subject's counter, and is the error code of `enforceLimit`.
 * @property {number} maxCount
 * @property {number} windowSeconds A window starts with the first use after the previous one expired.
 *
 * @typedef {{ limit: Limit, subject: string, now: Date }} LimitUse `subject` is who or what is counted.
 */

function matchCounter({ limit, subject }) {
  return and(eq(limitCounters.subjectHash, hashText(subject)), eq(limitCounters.name, limit.name));
}

/**
 * Atomically counts one use, unless the window already holds `limit.maxCount`.
 * @param {LimitUse} limitUse
 * @returns {Promise<{ isAllowed: boolean, retryAfterSeconds?: number }>}
 */
export async function consumeLimit(database, { limit, subject, now }) {
  const expiresAt = addSeconds(now, limit.windowSeconds);
  const isExpired = lte(limitCounters.expiresAt, now);
  const { rowCount } = await database
    .insert(limitCounters)
    .values({ subjectHash: hashText(subject), name: limit.name, count: 1, expiresAt })
    .onConflictDoUpdate({
      target: [limitCounters.subjectHash, limitCounters.name],
      set: {
        count: sql`case when ${isExpired} then 1 else ${limitCounters.count} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${limitCounters.expiresAt} end`,
      },
      setWhere: or(isExpired, lt(limitCounters.count, limit.maxCount)),
    });
  if (rowCount === 1) return { isAllowed: true };

  const [counter] = await database.select().from(limitCounters).where(matchCounter({ limit, subject }));
  const remainingSeconds = differenceInSeconds(counter?.expiresAt ?? now, now, { roundingMethod: 'ceil' });
  return { isAllowed: false, retryAfterSeconds: Math.max(remainingSeconds, 1) };
}

/**
 * Counts one use, or throws a 429.
 * @param {LimitUse} limitUse
 */
export async function enforceLimit(database, limitUse) {
  const { isAllowed, retryAfterSeconds } = await consumeLimit(database, limitUse);
  if (isAllowed) return;
  const { name, maxCount, windowSeconds } = limitUse.limit;
  const message = `The limit of ${maxCount} in ${windowSeconds} s is reached. Retry in ${retryAfterSeconds} s.`;
  throw new HttpError(429, name, message, { retryAfterSeconds });
}

/**
 * Reverts one counted use.
 * @param {LimitUse} limitUse
 */
export async function refundLimit(database, limitUse) {
  await database
    .update(limitCounters)
    .set({ count: sql`${limitCounters.count} - 1` })
    .where(and(matchCounter(limitUse), gt(limitCounters.count, 0)));
}

/**
 * Runs `runAttempt` under a limit on how often it may throw. The attempt is counted first and refunded
 * on success, so that parallel attempts cannot all pass the check before one of them is counted.
 * @param {LimitUse} limitUse
 */
export async function limitFailures(database, limitUse, runAttempt) {
  await enforceLimit(database, limitUse);
  const result = await runAttempt();
  await refundLimit(database, limitUse);
  return result;
}

export async function deleteCounters(database, subjects) {
  await database.delete(limitCounters).where(inArray(limitCounters.subjectHash, subjects.map(hashText)));
}
