import { randomUUID } from 'node:crypto';
import { buildOrder } from '../../orders/index.js';
import { applyReview, buildReview, carryYears, createDraftOrders } from '../../review/index.js';

const DEFAULT_ORDER = { restaurant: 'Golden Wok', date: '2026-12-22', total: 3345 };

export const FORM_FIELDS = {
  ...DEFAULT_ORDER,
  cuisine: null,
  time: null,
  food_amount: null,
  fees: null,
  tips: null,
};

/** Creates the drafts of one screenshot. Each row overrides the fields of DEFAULT_ORDER. */
export function createImageDrafts(rows, currency = 'USD') {
  const extractedOrders = rows.map((row) => ({
    ...FORM_FIELDS,
    currency,
    is_year_inferred: false,
    status: 'completed',
    warnings: [],
    ...row,
  }));
  return createDraftOrders(extractedOrders, { documentId: randomUUID(), currency, createId: randomUUID });
}

/** Creates the drafts of one screenshot per argument. */
export function createDrafts(...images) {
  return images.flatMap((rows) => createImageDrafts(rows));
}

export function createStoredOrder(fields) {
  return buildOrder({ id: randomUUID(), source: 'screenshot', ...DEFAULT_ORDER, ...fields });
}

export function createCheckInOrder(fields) {
  return createStoredOrder({ source: 'checkin', restaurant: null, total: 3000, ...fields });
}

export function listExclusions(drafts, storedOrders = []) {
  return buildReview(drafts, storedOrders).rows.map((row) => row.exclusion);
}

/** Confirms `drafts` without edits and returns the new stored orders. */
export function confirmDrafts(drafts, storedOrders = []) {
  return applyReview(buildReview(carryYears(drafts, storedOrders), storedOrders), storedOrders, randomUUID());
}
