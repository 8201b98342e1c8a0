import { z } from 'zod';
import { dateSchema, timeSchema } from '../dates/index.js';
import { amountSchema } from '../money/index.js';

/** An import is refused when it would take the stored orders past this count. */
export const MAX_ORDER_COUNT = 10_000;

export const MAX_RESTAURANT_LENGTH = 120;

/** The fields by which an import recognizes an order that is already known. */
const identifyingFieldsSchema = z.object({
  restaurant: z.string().nullable(),
  date: dateSchema.nullable(),
  time: timeSchema.nullable(),
  total: amountSchema,
});

/** A stored order, in the profile currency. A value that the source does not show is null. */
export const orderSchema = identifyingFieldsSchema.extend({
  id: z.string(),
  cuisine: z.string().nullable(),
  food_amount: amountSchema.nullable(),
  fees: amountSchema.nullable(),
  tips: amountSchema.nullable(),
  source: z.enum(['screenshot', 'file', 'manual', 'checkin']),
  import_id: z.string().nullable(),
  // The timestamp in a UTC export. Unlike `date` and `time`, it is the same in every time zone.
  file_instant: z.string().nullable(),
  // The values of an imported order before its first edit or currency change.
  unedited_fields: identifyingFieldsSchema.nullable(),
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
    file_instant: null,
    unedited_fields: null,
    ...fields,
  };
}

function convertUneditedFields(order, convert) {
  const { restaurant, date, time, total, unedited_fields: uneditedFields } = order;
  if (uneditedFields !== null) return { ...uneditedFields, total: convert(uneditedFields.total) };
  // Several currencies share "$", so the same screenshot can later yield the unconverted total.
  return order.source === 'screenshot' && total !== null ? { restaurant, date, time, total } : null;
}

/** Returns `order` with each amount passed through `convert`, which must return null for null. */
export function convertOrderAmounts(order, convert) {
  return {
    ...order,
    food_amount: convert(order.food_amount),
    fees: convert(order.fees),
    tips: convert(order.tips),
    total: convert(order.total),
    unedited_fields: convertUneditedFields(order, convert),
  };
}
