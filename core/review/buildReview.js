/**
 * A review is derived from the draft orders and the stored orders, and is never stored.
 *
 * @typedef {object} ReviewRow
 * @property {object} order The draft order, with the details of its duplicates.
 * @property {'duplicate'|'already_saved'|'cancelled'|'foreign_currency'|'missing_total'|null} exclusion
 *   Why the order is left out of the total; null when it counts.
 * @property {string|null} originalId The draft or stored order that this row repeats.
 * @property {boolean} addsDetails Whether this row fills in fields of the order that it repeats.
 * @property {object|null} replacedOrder The stored check-in order that this row replaces.
 */
import { groupByKey } from '../collections/index.js';
import { sumAmounts } from '../money/index.js';
import { MAX_ORDER_COUNT } from '../orders/index.js';
import { resolveDuplicates } from './resolveDuplicates.js';

function getExclusion(order) {
  if (order.is_cancelled) return 'cancelled';
  if (order.foreign_amount !== null) return 'foreign_currency';
  return order.total === null ? 'missing_total' : null;
}

function createRow(draft, { mergedOrders, duplicates }, draftIds) {
  const duplicate = duplicates.get(draft.id);
  if (duplicate) {
    const exclusion = draftIds.has(duplicate.originalId) ? 'duplicate' : 'already_saved';
    return { order: draft, exclusion, replacedOrder: null, ...duplicate };
  }
  const order = mergedOrders.get(draft.id);
  return { order, exclusion: getExclusion(order), replacedOrder: null, originalId: null, addsDetails: false };
}

/** Gives each counted row at most one check-in order of its date, and each check-in order one row. */
function assignCheckInOrders(rows, checkInOrders) {
  const checkInOrdersByDate = groupByKey(checkInOrders, (order) => order.date);
  return rows.map((row) => {
    const replacedOrder = row.exclusion === null && checkInOrdersByDate.get(row.order.date)?.shift();
    return replacedOrder && !row.order.decisions.includes('keep_check_in') ? { ...row, replacedOrder } : row;
  });
}

/** Returns 0 unless every row was read from a screenshot. */
function countScreenshots(rows) {
  const isFromScreenshots = rows.every(
    ({ order }) => order.source === 'screenshot' && order.exported_id === null,
  );
  return isFromScreenshots ? new Set(rows.map(({ order }) => order.document_id)).size : 0;
}

function summarizeReview(rows, updates, storedOrderCount) {
  const countedRows = rows.filter((row) => row.exclusion === null);
  const countExclusions = (...exclusions) => rows.filter((row) => exclusions.includes(row.exclusion)).length;
  const addedCount = countedRows.filter((row) => row.replacedOrder === null).length;
  const capacity = Math.max(0, MAX_ORDER_COUNT - storedOrderCount);
  return {
    orderCount: countedRows.length,
    screenshotCount: countScreenshots(rows),
    total: sumAmounts(countedRows.map((row) => row.order.total)),
    duplicateCount: countExclusions('duplicate', 'already_saved'),
    cancelledCount: countExclusions('cancelled'),
    unresolvedCount: countExclusions('foreign_currency', 'missing_total'),
    replacedCount: countedRows.length - addedCount,
    updatedCount: updates.length,
    updatedAmount: sumAmounts(updates.map(({ previous, next }) => next.total - previous.total)),
    excessCount: Math.max(0, addedCount - capacity),
  };
}

/**
 * @returns {{rows: ReviewRow[], updates: {previous: object, next: object}[], summary: object}} `updates`
 *   holds the stored orders that gain details. `summary.excessCount` orders are past MAX_ORDER_COUNT.
 */
export function buildReview(drafts, storedOrders) {
  const draftIds = new Set(drafts.map((draft) => draft.id));
  const exportedIds = new Set(drafts.map((draft) => draft.exported_id));
  // A check-in order holds a guessed total, so only its own exported row is a duplicate of it.
  const isReplaceable = (order) => order.source === 'checkin' && !exportedIds.has(order.id);

  // A failed payment and its successful retry look alike, so the two statuses are matched separately.
  const cancelled = resolveDuplicates(
    drafts.filter((draft) => draft.is_cancelled),
    [],
  );
  const completed = resolveDuplicates(
    drafts.filter((draft) => !draft.is_cancelled),
    storedOrders.filter((order) => !isReplaceable(order)),
  );

  const rows = assignCheckInOrders(
    drafts
      .filter((draft) => !draft.decisions.includes('delete'))
      .map((draft) => createRow(draft, draft.is_cancelled ? cancelled : completed, draftIds)),
    storedOrders.filter(isReplaceable),
  );
  const updates = storedOrders
    .filter((order) => (completed.mergedOrders.get(order.id) ?? order) !== order)
    .map((order) => ({ previous: order, next: completed.mergedOrders.get(order.id) }));
  return { rows, updates, summary: summarizeReview(rows, updates, storedOrders.length) };
}
