/** A signature holds the values of an order that the match rules compare. */
import { getRestaurantKey } from './restaurantKey.js';

const UNCERTAIN_NAME_WARNINGS = ['cut_off', 'low_confidence'];
const UNCERTAIN_TOTAL_WARNINGS = ['ambiguous_total', 'sum_mismatch'];
const TRUNCATED_NAME_PATTERN = /(…|\.\.\.)$/;

export function createSignature(order) {
  const name = order.restaurant && getRestaurantKey(order.restaurant);
  const { warnings = [], foreign_amount: foreignAmount = null } = order;
  return {
    order,
    name,
    id: order.exported_id ?? order.id,
    date: order.date,
    time: order.time,
    instant: order.file_instant,
    total: order.total,
    foreignTotal: foreignAmount?.total ?? null,
    isFromFile: order.source === 'file',
    isNameUncertain:
      name === null ||
      TRUNCATED_NAME_PATTERN.test(order.restaurant) ||
      warnings.some((warning) => UNCERTAIN_NAME_WARNINGS.includes(warning)),
    isTotalUncertain:
      order.total === null ||
      foreignAmount !== null ||
      warnings.some((warning) => UNCERTAIN_TOTAL_WARNINGS.includes(warning)),
  };
}

/** An edited order has a second signature, with the values that were read. */
export function listSignatures(order) {
  if (order.unedited_fields === null) return [createSignature(order)];
  return [createSignature(order), { ...createSignature({ ...order, ...order.unedited_fields }), order }];
}
