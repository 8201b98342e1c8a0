import { displayNameSchema } from '@doughkeep/core/accounts';
import { amountSchema, convertAmount, currencySchema } from '@doughkeep/core/money';
import { z } from 'zod';
import { deleteAccount } from './deleteAccount.js';
import { updateUser } from './queries.js';

// One billion dollars converts to a safe integer in every supported currency.
const MAX_MONEY_KEPT_US_CENTS = 100_000_000_000;

const profileBodySchema = z
  .object({ display_name: displayNameSchema, money_kept: amountSchema, currency: currencySchema })
  .refine((body) => convertAmount(body.money_kept, body.currency, 'USD') <= MAX_MONEY_KEPT_US_CENTS, {
    path: ['money_kept'],
    error: `must not exceed the equivalent of ${MAX_MONEY_KEPT_US_CENTS} US cents`,
  });

export async function accountRoutes(server, { database }) {
  // 204. Stores what the user's groups show.
  server.put('/me', { schema: { body: profileBodySchema } }, async (request, reply) => {
    const { display_name: displayName, money_kept: moneyKept, currency } = request.body;
    await updateUser(database, request.session.userId, { displayName, moneyKept, currency });
    return reply.code(204).send();
  });

  // 204. Removes the account with its sessions, memberships and backup.
  server.delete('/me', async (request, reply) => {
    await deleteAccount(database, request.session.userId);
    return reply.code(204).send();
  });
}
