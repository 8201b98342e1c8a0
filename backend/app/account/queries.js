import { eq } from 'drizzle-orm';
import { users } from '../../database/schema.js';
import { createUnauthorizedError } from '../auth/sessionHooks.js';

export async function findOrCreateUser(database, email) {
  // An update on conflict, unlike DO NOTHING, returns the existing row.
  const [user] = await database
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return user;
}

export async function findUserByEmail(database, email) {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user;
}

export async function updateUser(database, userId, columns) {
  await database.update(users).set(columns).where(eq(users.id, userId));
}

/**
 * Serializes one user's transactions, and throws a 401 when an earlier one deleted the account.
 * To avoid deadlocks, a transaction locks the user before any group.
 */
export async function lockUser(transaction, userId) {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
  if (!user) throw createUnauthorizedError();
  return user;
}
