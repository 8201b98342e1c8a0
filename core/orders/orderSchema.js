import { z } from 'zod';
import { dateSchema, timeSchema } from '../dates/index.js';
import { amountSchema } from '../money/index.js';

/** An import is refused when it would take the stored orders past this count. */
export const MAX_ORDER_COUNT = 10_000;

export const MAX_RESTAURANT_LENGTH = 120;

/** A stored order, in the profile currency. A value that the source does not show is null. */
export const orderSchema = z.object({
  id: z.string(),
  restaurant: z.string().nullable(),
  cuisine: z.string().nullable(),
  date: dateSchema.nullable(),
  time: timeSchema.nullable(),
  food_amount: amountSchema.nullable(),
  fees: amountSchema.nullable(),
  tips: amountSchema.nullable(),
  total: amountSchema,
  source: z.enum(['screenshot', 'file', 'manual', 'checkin']),
  import_id: z.string().nullable(),
});

/** Builds a stored order from `id`, `total`, `source` and any known details. */
export function buildOrder(fields) {
  return {
    restaurant: null,
    cuisine: null,
    date: null,
    time: null,
    food_amount: null,
    fees: null,
    tips: null,
    import_id: null,
    ...fields,
  };
}

/** Returns `order` with each amount passed through `convert`, which must return null for null. */
export function convertOrderAmounts(order, convert) {
  return {
    ...order,
    food_amount: convert(order.food_amount),
    fees: convert(order.fees),
    tips: convert(order.tips),
    total: convert(order.total),
  };
}
