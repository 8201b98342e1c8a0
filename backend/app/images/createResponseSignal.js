import { setMaxListeners } from 'node:events';
import { MAX_IMAGES_PER_REQUEST } from './limits.js';

/** Returns a signal that aborts once nobody waits for a result: the client disconnected or `reply` was sent. */
export function createResponseSignal(reply) {
  if (reply.raw.destroyed) return AbortSignal.abort();
  const controller = new AbortController();
  setMaxListeners(MAX_IMAGES_PER_REQUEST, controller.signal);
  reply.raw.once('close', () => controller.abort());
  return controller.signal;
}
