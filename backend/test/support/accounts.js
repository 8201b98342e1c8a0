import { randomUUID } from 'node:crypto';
import { findOrCreateUser } from '../../app/account/queries.js';
import { createSession } from '../../app/auth/sessions.js';
import { assertOutcome } from './responses.js';
import { extractCode } from './smtpServer.js';

export const EMAIL = 'maya@example.com';

/** Returns `get`, `post`, `put` and `delete` functions that take `(url, body)` and send `token`. */
export function createClient({ server }, token) {
  const headers = { authorization: `Bearer ${token}` };
  const bindMethod = (method) => (url, body) => server.inject({ method, url, body, headers });
  return {
    headers,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    delete: bindMethod('DELETE'),
  };
}

/** Creates a session without the emailed code, and returns a client with its `userId`. */
export async function createSignedInClient(backend, email = `${randomUUID()}@example.com`) {
  const user = await findOrCreateUser(backend.database, email);
  const token = await createSession(backend.database, user.id, backend.clock.getNow());
  return { ...createClient(backend, token), userId: user.id };
}

export function requestCode({ server }, email = EMAIL, requestOptions = {}) {
  return server.inject({ method: 'POST', url: '/auth/codes', body: { email }, ...requestOptions });
}

export function submitCode({ server }, code, email = EMAIL) {
  return server.inject({ method: 'POST', url: '/auth/sessions', body: { email, code } });
}

/** Requests a sign-in code and reads it from the delivered mail. */
export async function receiveCode(backend, email = EMAIL) {
  assertOutcome(await requestCode(backend, email), '204');
  return extractCode(backend.mails.at(-1).text);
}

export async function signIn(backend, email = EMAIL) {
  return submitCode(backend, await receiveCode(backend, email), email);
}

export function createWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

/** The first client creates a group and the others join it, in order. */
export async function createGroupWithMembers([creator, ...otherMembers], name = 'Flat 4B') {
  const group = (await creator.post('/groups', { name })).json();
  for (const member of otherMembers) await member.post('/groups/join', { code: group.code });
  return group;
}
