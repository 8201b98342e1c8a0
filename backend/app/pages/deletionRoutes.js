// Account deletion without the app, as two plain HTML forms.
import formBody from '@fastify/formbody';
import { deleteAccount } from '../account/deleteAccount.js';
import { findUserByEmail } from '../account/queries.js';
import { redeemEmailCode } from '../auth/redeemEmailCode.js';
import { codeRedemptionSchema, codeRequestSchema } from '../auth/schemas.js';
import { sendEmailCode } from '../auth/sendEmailCode.js';
import { prepareErrorReply } from '../errorHandler.js';
import { ACCOUNT_DELETED_PAGE, NO_ACCOUNT_PAGE, renderCodeForm, renderEmailForm } from './deletionPages.js';
import { sendPage } from './sendPage.js';

const MESSAGES_BY_ERROR_CODE = {
  email_rejected: 'We couldn’t deliver to that address. Check the spelling.',
  mail_unavailable: 'We can’t send email right now. Try again in a few minutes.',
  too_many_codes: 'That’s a lot of codes. Try again in an hour.',
  code_wrong: 'That code doesn’t match. Check the latest email and try again.',
  code_expired: 'That code has expired. Send yourself a new one.',
  code_locked: 'Too many tries for that code. Send yourself a new one.',
  too_many_attempts: 'Too many wrong codes for now. Try again tomorrow.',
};

const DEFAULT_ERROR_MESSAGE = 'That didn’t go through. Try again in a few minutes.';

/** Route options that validate a form, and show it again with the reason when the request fails. */
function createFormOptions(bodySchema, renderForm) {
  return {
    schema: { body: bodySchema },
    errorHandler(error, request, reply) {
      const { code } = prepareErrorReply(error, reply);
      const errorMessage =
        error.validation?.[0].message ?? MESSAGES_BY_ERROR_CODE[code] ?? DEFAULT_ERROR_MESSAGE;
      return sendPage(reply, renderForm({ email: request.body?.email ?? '', errorMessage }));
    },
  };
}

export async function deletionRoutes(server, dependencies) {
  server.removeAllContentTypeParsers();
  await server.register(formBody);

  server.get('/delete-account', (request, reply) => sendPage(reply, renderEmailForm()));

  server.post(
    '/delete-account',
    createFormOptions(codeRequestSchema, renderEmailForm),
    async (request, reply) => {
      const { email } = request.body;
      await sendEmailCode(dependencies, { email, purpose: 'deletion', clientAddress: request.ip });
      return sendPage(reply, renderCodeForm({ email }));
    },
  );

  server.post(
    '/confirm-deletion',
    createFormOptions(codeRedemptionSchema, renderCodeForm),
    async (request, reply) => {
      const { email, code } = request.body;
      await redeemEmailCode(dependencies, { email, code, purpose: 'deletion', clientAddress: request.ip });
      const user = await findUserByEmail(dependencies.database, email);
      if (!user) return sendPage(reply, NO_ACCOUNT_PAGE);
      await deleteAccount(dependencies.database, user.id);
      return sendPage(reply, ACCOUNT_DELETED_PAGE);
    },
  );
}
