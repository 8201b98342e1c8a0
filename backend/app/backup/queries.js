import { eq } from 'drizzle-orm';
import { runTransaction } from '../../database/connection.js';
import { backups } from '../../database/schema.js';
import { lockUser, updateUser } from '../account/queries.js';
import { HttpError } from '../errors.js';

export async function findBackup(database, userId) {
  const [backup] = await database.select().from(backups).where(eq(backups.userId, userId));
  return backup;
}

export async function deleteBackup(database, userId) {
  await database.delete(backups).where(eq(backups.userId, userId));
}

/**
 * Replaces the backup when `baseRevision` is its revision (0 for none), and returns the new revision.
 * A duplicate of the request that stored the current backup stores nothing and returns that revision.
 * @returns {Promise<{ revision: number, isDuplicate: boolean }>}
 */
export function saveBackup(database, { userId, baseRevision, requestId = null, dataJson, now }) {
  return runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const [currentBackup] = await transaction
      .select({ revision: backups.revision, requestId: backups.requestId })
      .from(backups)
      .where(eq(backups.userId, userId));
    const currentRevision = currentBackup?.revision ?? 0;

    if (requestId && requestId === currentBackup?.requestId) {
      return { revision: currentRevision, isDuplicate: true };
    }
    if (baseRevision !== currentRevision) {
      throw new HttpError(
        409,
        'backup_conflict',
        `base_revision must be ${currentRevision}, received ${baseRevision}.`,
      );
    }

    const revision = user.lastBackupRevision + 1;
    await updateUser(transaction, userId, { lastBackupRevision: revision });
    const columns = { revision, requestId, dataJson, updatedAt: now };
    if (currentBackup) await transaction.update(backups).set(columns).where(eq(backups.userId, userId));
    else await transaction.insert(backups).values({ userId, ...columns });
    return { revision, isDuplicate: false };
  });
}
