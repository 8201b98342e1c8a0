import { z } from 'zod';
import { dateSchema } from '../dates/index.js';
import { amountSchema } from '../money/index.js';

/**
 * The answer for one local date. `credited_amount` is the usual daily spend at the time of a "No", and 0
 * for a "Yes", whose amount is the total of its order. Check-ins are stored in date order.
 */
export const checkInSchema = z.object({
  date: dateSchema,
  ordered: z.boolean(),
  credited_amount: amountSchema,
});
