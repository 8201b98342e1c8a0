import { z } from 'zod';
import { amountSchema, convertAmount, createAmountField, formatAmount } from '../money/index.js';

const MIN_QUANTITY = 0.1;
const MAX_ORDERS_PER_WEEK = 50;
const MAX_YEARS = 30;
const MAX_AVERAGE_ORDER_USD = 1000_00;
// At most two decimals, so that "1,000" is refused instead of being read as 1.
const DECIMAL_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;

/** A stored estimate. Its total is derived by calculateEstimateTotal. */
export const estimateSchema = z.object({
  orders_per_week: z.number().positive(),
  avg_order: amountSchema,
  years: z.number().positive(),
});

/** A form field whose text, with a decimal point or comma, becomes a number up to `max`. */
function createQuantityField(max, unit) {
  const maxMessage = `Enter up to ${max} ${unit}.`;
  return z
    .string()
    .trim()
    .regex(DECIMAL_PATTERN, 'Enter a number, like 2 or 1.5.')
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number(maxMessage).min(MIN_QUANTITY, `Enter at least ${MIN_QUANTITY}.`).max(max, maxMessage));
}

function createAverageOrderField(currency, locale) {
  const maxAmount = Number(convertAmount(MAX_AVERAGE_ORDER_USD, 'USD', currency).toPrecision(1));
  const message = `Enter up to ${formatAmount(maxAmount, currency, locale)} for one order.`;
  return createAmountField(currency).pipe(z.number().max(maxAmount, message));
}

/** Parses the three texts of the quick estimate form into a stored estimate. */
export function createEstimateFormSchema(currency, locale) {
  return z.object({
    orders_per_week: createQuantityField(MAX_ORDERS_PER_WEEK, 'orders a week'),
    avg_order: createAverageOrderField(currency, locale),
    years: createQuantityField(MAX_YEARS, 'years'),
  });
}
