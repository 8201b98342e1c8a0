import { randomBytes } from 'node:crypto';
import { SESSION_IDLE_DAYS } from '@doughkeep/core/accounts';
import { addSeconds } from 'date-fns/addSeconds';
import { millisecondsInHour, secondsInDay } from 'date-fns/constants';
import { and, eq, gt } from 'drizzle-orm';
import { sessions } from '../../database/schema.js';
import { hashText } from '../hashText.js';

const TOKEN_BYTE_COUNT = 32;

// Renewing on every request would turn each read into a write.
const RENEWAL_INTERVAL_MS = millisecondsInHour;

function calculateExpiry(now) {
  return addSeconds(now, SESSION_IDLE_DAYS * secondsInDay);
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(database, userId, now) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insert(sessions)
    .values({ tokenHash: hashText(token), userId, expiresAt: calculateExpiry(now) });
  return token;
}

export async function findActiveSession(database, token, now) {
  const [session] = await database
    .select()
    .from(sessions)
    .where(and(eq(sessions.tokenHash, hashText(token)), gt(sessions.expiresAt, now)));
  return session;
}

export async function renewSession(database, session, now) {
  const expiresAt = calculateExpiry(now);
  if (expiresAt - session.expiresAt < RENEWAL_INTERVAL_MS) return;
  await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, session.tokenHash));
}

export async function deleteSession(database, session) {
  await database.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}
