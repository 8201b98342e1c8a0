import { sql } from 'drizzle-orm';
import { HttpError } from '../errors.js';

export async function healthRoutes(server, { database, orderReader }) {
  // Liveness: 200 without touching the database.
  server.get('/health', async () => ({ status: 'ok' }));

  // Readiness: 200; 503 database_unavailable, reader_unavailable.
  server.get('/health/ready', async () => {
    if (!orderReader.isReady()) {
      throw new HttpError(503, 'reader_unavailable', 'The image reader is not ready.');
    }
    await database.execute(sql`select 1`);
    return { status: 'ready' };
  });
}
