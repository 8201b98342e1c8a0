import { runTransaction } from '../../database/connection.js';
import { findOrCreateUser } from '../account/queries.js';
import { redeemEmailCode } from './redeemEmailCode.js';
import { codeRedemptionSchema, codeRequestSchema } from './schemas.js';
import { sendEmailCode } from './sendEmailCode.js';
import { createSession, deleteSession } from './sessions.js';

export async function signInRoutes(server, dependencies) {
  const { database, clock } = dependencies;

  // 204 whether or not the address has an account; 400 email_rejected; 429 too_many_codes; 503 mail_unavailable.
  server.post('/auth/codes', { schema: { body: codeRequestSchema } }, async (request, reply) => {
    const { email } = request.body;
    await sendEmailCode(dependencies, { email, purpose: 'sign_in', clientAddress: request.ip });
    return reply.code(204).send();
  });

  // 201 { token, user_id, display_name }; 400 code_wrong, code_expired; 429 code_locked, too_many_attempts.
  server.post('/auth/sessions', { schema: { body: codeRedemptionSchema } }, async (request, reply) => {
    const { email, code } = request.body;
    await redeemEmailCode(dependencies, { email, code, purpose: 'sign_in', clientAddress: request.ip });
    const responseBody = await runTransaction(database, async (transaction) => {
      const user = await findOrCreateUser(transaction, email);
      const token = await createSession(transaction, user.id, clock.getNow());
      return { token, user_id: user.id, display_name: user.displayName };
    });
    return reply.code(201).send(responseBody);
  });
}

export async function signOutRoutes(server, { database }) {
  // 204. The user's other sessions continue.
  server.delete('/auth/sessions/current', async (request, reply) => {
    await deleteSession(database, request.session);
    return reply.code(204).send();
  });
}
