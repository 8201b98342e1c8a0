import { z } from 'zod';
import { inferCuisine } from '../cuisines/index.js';
import { dateSchema, formatTime } from '../dates/index.js';
import { findTime } from '../dateText/index.js';
import { createOptionalAmountField, formatAmountInput, sumAmounts } from '../money/index.js';
import { MAX_RESTAURANT_LENGTH } from '../orders/index.js';

const restaurantField = z
  .string()
  .trim()
  .max(MAX_RESTAURANT_LENGTH, `Keep it to ${MAX_RESTAURANT_LENGTH} characters.`)
  .transform((text) => text || null);

const timeField = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === '') return null;
    const match = findTime(text);
    if (match?.text === text) return match.time;
    context.addIssue({ code: 'custom', message: 'Try a time like 7:30 pm.' });
    return z.NEVER;
  });

/** A receipt's subtotal is kept until an amount changes. After that it is what fees and tips leave. */
function getFoodAmount(order, { total, fees, tips }) {
  if (total === order.total && fees === order.fees && tips === order.tips) return order.food_amount;
  return fees === null || tips === null ? null : total - fees - tips;
}

/**
 * Keeps what was read, so that the same screenshot or file still matches after the edit. A field that was
 * unknown takes its entered value, because null would match other orders too.
 */
function getUneditedFields(order, fields) {
  if (order.source !== 'screenshot' && order.source !== 'file') return null;
  return {
    restaurant: order.restaurant ?? fields.restaurant,
    date: order.date ?? fields.date,
    time: order.time ?? fields.time,
    total: order.total ?? fields.total,
  };
}

/** Returns the initial values of the order form for a stored or draft `order`. */
export function toOrderFormValues(order, currency) {
  return {
    restaurant: order.restaurant ?? '',
    cuisine: order.cuisine,
    date: order.date,
    time: order.time === null ? '' : formatTime(order.time),
    total: formatAmountInput(order.total, currency),
    fees: formatAmountInput(order.fees, currency),
    tips: formatAmountInput(order.tips, currency),
  };
}

/** Validates the values of the order form and converts them to the editable fields of `order`. */
export function createOrderFormSchema(order, currency) {
  const optionalAmountField = createOptionalAmountField(currency);
  return z
    .object({
      restaurant: restaurantField,
      cuisine: z.string().nullable(),
      date: dateSchema.nullable(),
      time: timeField,
      // Credit or a voucher can cover a whole order, so 0 is valid.
      total: optionalAmountField.pipe(z.number('Enter what you paid.')),
      fees: optionalAmountField,
      tips: optionalAmountField,
    })
    .refine(({ total, fees, tips }) => sumAmounts([fees, tips]) <= total, {
      path: ['total'],
      message: 'The total should include the fees and tip.',
    })
    .transform((fields) => ({
      ...fields,
      cuisine: fields.cuisine ?? inferCuisine(fields.restaurant),
      food_amount: getFoodAmount(order, fields),
      unedited_fields: order.unedited_fields ?? getUneditedFields(order, fields),
    }));
}
