import { eq } from 'drizzle-orm';
import { runTransaction } from '../../database/connection.js';
import { users } from '../../database/schema.js';
import { deleteCodesForEmail } from '../auth/codeQueries.js';
import { leaveAllGroups } from '../groups/membership.js';
import { deleteCounters } from '../limits/counters.js';
import { lockUser } from './queries.js';

/** Deletes every row that refers to the user. Sessions and the backup are deleted by cascade. */
export function deleteAccount(database, userId) {
  return runTransaction(database, async (transaction) => {
    const { email } = await lockUser(transaction, userId);
    await leaveAllGroups(transaction, userId);
    await deleteCodesForEmail(transaction, email);
    await deleteCounters(transaction, [email, userId]);
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
