import { countDaysBetween } from '../dates/index.js';
import { sumAmounts } from '../money/index.js';

/** Returns `part` as a rounded percentage of `whole`, and 0 when `whole` is 0. */
export function calculatePercent(part, whole) {
  return whole === 0 ? 0 : Math.round((part * 100) / whole);
}

export function sumOrderTotals(orders) {
  return sumAmounts(orders.map((order) => order.total));
}

/**
 * @returns {{firstDate: string, lastDate: string, dayCount: number}|null} `dayCount` includes both
 *   dates. Null when no order has a date.
 */
export function findDateRange(orders) {
  const dates = orders.map((order) => order.date).filter((date) => date !== null);
  if (dates.length === 0) return null;
  const firstDate = dates.reduce((first, date) => (date < first ? date : first));
  const lastDate = dates.reduce((last, date) => (date > last ? date : last));
  return { firstDate, lastDate, dayCount: countDaysBetween(firstDate, lastDate) + 1 };
}
