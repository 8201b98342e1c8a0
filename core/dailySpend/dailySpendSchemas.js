import { z } from 'zod';
import { dateSchema } from '../dates/index.js';
import { amountSchema } from '../money/index.js';

/** How the usual daily spend was calculated: `total` ÷ `day_count`, as of `calculated_on`. */
export const dailySpendBasisSchema = z.object({
  source: z.enum(['orders', 'estimate']),
  total: amountSchema,
  day_count: z.number().positive(),
  calculated_on: dateSchema,
});

/** Whether the orders can supply the 90-day figure. "unconfirmed" awaits the whole-history answer. */
export const historyStatusSchema = z.enum(['complete', 'incomplete', 'unconfirmed']);
