// Queries ignore expired rows, so this only frees storage and is safe to run on every instance.
import { millisecondsInHour } from 'date-fns/constants';
import { lte } from 'drizzle-orm';
import { emailCodes, limitCounters, sessions } from '../database/schema.js';

/** Deletes expired codes, counters and sessions when the server starts, and hourly until it closes. */
export function scheduleCleanup(server, { database, clock }) {
  async function deleteExpiredRows() {
    try {
      for (const table of [emailCodes, limitCounters, sessions]) {
        await database.delete(table).where(lte(table.expiresAt, clock.getNow()));
      }
    } catch (error) {
      server.log.error({ err: error }, 'cleanup failed');
    }
  }

  let timer;
  server.addHook('onReady', async () => {
    await deleteExpiredRows();
    timer = setInterval(deleteExpiredRows, millisecondsInHour);
  });
  server.addHook('preClose', async () => clearInterval(timer));
}
