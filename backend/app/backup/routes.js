import { MAX_BACKUP_BYTES } from '@doughkeep/core/accounts';
import { z } from 'zod';
import { HttpError } from '../errors.js';
import { deleteBackup, findBackup, saveBackup } from './queries.js';

/** The allowance for the request's fields other than `data`. */
const ENVELOPE_BYTES = 1024;

const uploadOptions = {
  bodyLimit: MAX_BACKUP_BYTES + ENVELOPE_BYTES,
  schema: {
    body: z.object({
      base_revision: z.int().nonnegative(),
      request_id: z
        .string()
        .regex(/^[ -~]{1,128}$/, 'must be 1 to 128 printable ASCII characters')
        .nullish(),
      data: z.looseObject({}),
    }),
  },
};

function serializeData(data) {
  try {
    return JSON.stringify(data);
  } catch {
    throw new HttpError(400, 'invalid_request', 'body/data is nested too deeply');
  }
}

export async function backupRoutes(server, { database, clock }) {
  // 200 { revision, is_duplicate }; 409 backup_conflict; 413 payload_too_large.
  server.put('/backup', uploadOptions, async ({ body, session }) => {
    const dataJson = serializeData(body.data);
    if (Buffer.byteLength(dataJson) > MAX_BACKUP_BYTES) {
      throw new HttpError(
        413,
        'payload_too_large',
        `data must be at most ${MAX_BACKUP_BYTES} bytes of JSON.`,
      );
    }
    const { revision, isDuplicate } = await saveBackup(database, {
      userId: session.userId,
      baseRevision: body.base_revision,
      requestId: body.request_id,
      dataJson,
      now: clock.getNow(),
    });
    return { revision, is_duplicate: isDuplicate };
  });

  // 200 { revision, updated_at, data }; 404 backup_not_found.
  server.get('/backup', async ({ session }, reply) => {
    const backup = await findBackup(database, session.userId);
    if (!backup) throw new HttpError(404, 'backup_not_found', 'This user has no backup.');

    // Embedding the stored JSON avoids parsing and serializing megabytes on the event loop.
    const { revision, updatedAt, dataJson } = backup;
    reply.type('application/json');
    return `{"revision":${revision},"updated_at":"${updatedAt.toISOString()}","data":${dataJson}}`;
  });

  // 204, also when there is no backup.
  server.delete('/backup', async ({ session }, reply) => {
    await deleteBackup(database, session.userId);
    return reply.code(204).send();
  });
}
