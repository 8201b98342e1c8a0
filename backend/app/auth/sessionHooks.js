import { HttpError } from '../errors.js';
import { findActiveSession, renewSession } from './sessions.js';

export function createUnauthorizedError() {
  return new HttpError(401, 'unauthorized', 'The bearer token is missing, invalid or expired.');
}

/** Returns a hook that sets `request.session`. It accepts a missing token and rejects an invalid one. */
export function createSessionLoader({ database, clock }) {
  return async function loadSession(request) {
    const { authorization } = request.headers;
    if (authorization === undefined) return;

    const token = authorization.match(/^Bearer +(\S+)$/i)?.[1];
    const session = token && (await findActiveSession(database, token, clock.getNow()));
    if (!session) throw createUnauthorizedError();
    await renewSession(database, session, clock.getNow());
    request.session = session;
  };
}

export async function requireSession(request, reply) {
  if (!request.session) throw createUnauthorizedError();
  reply.header('cache-control', 'no-store');
}
