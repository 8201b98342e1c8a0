import { MAX_ORDER_COUNT } from '../orders/index.js';

function toStoredOrder(draft, id, importId) {
  return {
    id,
    restaurant: draft.restaurant,
    cuisine: draft.cuisine,
    date: draft.date,
    time: draft.time,
    food_amount: draft.food_amount,
    fees: draft.fees,
    tips: draft.tips,
    total: draft.total,
    source: draft.source,
    import_id: importId,
    file_instant: draft.file_instant,
    unedited_fields: draft.unedited_fields,
  };
}

/** An order keeps the id of the order that it replaces or was exported from, so old exports still match. */
function chooseOrderId({ order, replacedOrder }, ordersById) {
  if (replacedOrder !== null) return replacedOrder.id;
  return order.exported_id === null || ordersById.has(order.exported_id) ? order.id : order.exported_id;
}

/**
 * Returns the stored orders after confirming `review`, which buildReview derived from `storedOrders`.
 *
 * @throws {RangeError} When the result would exceed MAX_ORDER_COUNT.
 */
export function applyReview({ rows, updates, summary }, storedOrders, importId) {
  if (summary.excessCount > 0) {
    throw new RangeError(`review exceeds MAX_ORDER_COUNT (${MAX_ORDER_COUNT}) by ${summary.excessCount}`);
  }
  const ordersById = new Map(storedOrders.map((order) => [order.id, order]));
  for (const { next } of updates) ordersById.set(next.id, next);
  for (const row of rows) {
    if (row.exclusion !== null) continue;
    const id = chooseOrderId(row, ordersById);
    ordersById.set(id, toStoredOrder(row.order, id, importId));
  }
  return [...ordersById.values()];
}
