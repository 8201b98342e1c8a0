import { z } from 'zod';
import { amountSchema, convertAmount, isSupportedCurrency, MAX_AMOUNT } from '../money/index.js';
import { convertOrderAmounts, orderSchema } from '../orders/index.js';

/** An order that waits in Review. Its amounts are in the profile currency. */
export const draftOrderSchema = orderSchema.omit({ import_id: true }).extend({
  total: amountSchema.nullable(),
  // The image or export that holds the row; null for manual entries.
  document_id: z.string().nullable(),
  // The id of the stored order that a row of Doughkeep's own CSV export was written from.
  exported_id: z.string().nullable(),
  // The amount as printed, until the user accepts its conversion.
  foreign_amount: z.object({ currency: z.string().nullable(), total: z.int().nullable() }).nullable(),
  is_year_inferred: z.boolean(),
  is_cancelled: z.boolean(),
  warnings: z.array(z.string()),
  decisions: z.array(z.enum(['count_duplicate', 'keep_check_in', 'delete'])),
});

/** Warnings of an extracted order that the fields of its draft already express. */
const DERIVED_WARNINGS = ['missing_date', 'missing_restaurant', 'missing_total', 'foreign_currency'];

/** Lists the doubts about an order that counts, missing fields first. */
function listWarnings({ date, restaurant, warnings }) {
  return [
    ...(date === null ? ['missing_date'] : []),
    ...(restaurant === null ? ['missing_restaurant'] : []),
    ...warnings.filter((warning) => !DERIVED_WARNINGS.includes(warning)),
  ];
}

/** Returns the currency that `order` was paid in, or null when it is foreign and unidentified. */
function getPaidCurrency(order, profileCurrency) {
  if (order.currency && order.currency !== profileCurrency) return order.currency;
  return order.warnings.includes('foreign_currency') ? null : profileCurrency;
}

/** An amount becomes unknown when it has no bundled rate or is outside 0 to MAX_AMOUNT. */
function toProfileAmount(amount, paidCurrency, profileCurrency) {
  if (amount === null || amount < 0 || !isSupportedCurrency(paidCurrency)) return null;
  const convertedAmount = convertAmount(amount, paidCurrency, profileCurrency);
  return convertedAmount <= MAX_AMOUNT ? convertedAmount : null;
}

/** Converts the extracted orders of one image, or of one export, to draft orders. */
export function createDraftOrders(extractedOrders, { documentId, currency, createId }) {
  return extractedOrders.map((order) => {
    const paidCurrency = getPaidCurrency(order, currency);
    return {
      id: createId(),
      restaurant: order.restaurant,
      cuisine: order.cuisine,
      date: order.date,
      time: order.time,
      food_amount: toProfileAmount(order.food_amount, paidCurrency, currency),
      fees: toProfileAmount(order.fees, paidCurrency, currency),
      tips: toProfileAmount(order.tips, paidCurrency, currency),
      total: toProfileAmount(order.total, paidCurrency, currency),
      source: order.source ?? 'screenshot',
      file_instant: order.file_instant ?? null,
      unedited_fields: null,
      document_id: documentId,
      exported_id: order.id ?? null,
      foreign_amount: paidCurrency === currency ? null : { currency: paidCurrency, total: order.total },
      is_year_inferred: order.date !== null && order.is_year_inferred,
      is_cancelled: order.status === 'cancelled',
      warnings: listWarnings(order),
      decisions: [],
    };
  });
}

/** Builds a draft order from the values of the order form. */
export function createManualDraftOrder(id, fields) {
  return {
    id,
    ...fields,
    source: 'manual',
    file_instant: null,
    unedited_fields: null,
    document_id: null,
    exported_id: null,
    foreign_amount: null,
    is_year_inferred: false,
    is_cancelled: false,
    warnings: [],
    decisions: [],
  };
}

/**
 * Restates a draft in a new profile `currency`. A foreign total comes from its printed amount, because
 * `convertToCurrency` may keep the numbers. Its other amounts keep their share of the total.
 */
export function convertDraftAmounts(draft, convertToCurrency, currency) {
  if (draft.foreign_amount === null) return convertOrderAmounts(draft, convertToCurrency);
  const { currency: paidCurrency, total: paidTotal } = draft.foreign_amount;
  const total = toProfileAmount(paidTotal, paidCurrency, currency);
  const scaleAmount = (amount) =>
    amount !== null && draft.total ? Math.round((amount / draft.total) * total) : null;
  return {
    ...convertOrderAmounts(draft, scaleAmount),
    total,
    foreign_amount: paidCurrency === currency ? null : draft.foreign_amount,
  };
}
