import { calculateEstimateOrderCount, calculateEstimateTotal } from '../estimate/index.js';
import { toMajorUnits, toMinorUnits } from '../money/index.js';
import { calculatePercent, findDateRange, sumOrderTotals } from './orderStatistics.js';

const IMPORTED_SOURCES = ['screenshot', 'file'];
const MIN_ROUNDED_MAJOR_UNITS = 1000;

/**
 * @typedef {Object} TotalSummary
 * @property {number} total `orderTotal` plus any estimated total.
 * @property {number} orderTotal
 * @property {number} orderCount
 * @property {Object|null} dateRange See findDateRange.
 * @property {{total: number, orderCount: number}|null} estimated Null when the estimate does not count.
 */

export function hasImportedOrder(orders) {
  return orders.some(({ source }) => IMPORTED_SOURCES.includes(source));
}

/**
 * Imported orders replace `estimate`. Orders that were only logged, by hand or by a check-in, add to it.
 *
 * @returns {TotalSummary}
 */
export function summarizeTotal(orders, estimate) {
  const isEstimated = estimate !== null && !hasImportedOrder(orders);
  const estimated = isEstimated
    ? { total: calculateEstimateTotal(estimate), orderCount: calculateEstimateOrderCount(estimate) }
    : null;
  const orderTotal = sumOrderTotals(orders);
  return {
    total: orderTotal + (estimated?.total ?? 0),
    orderTotal,
    orderCount: orders.length,
    dateRange: findDateRange(orders),
    estimated,
  };
}

/**
 * Returns the absolute guess error, |total − guess| ÷ total.
 *
 * @returns {{percent: number, direction: 'low'|'high'|'exact'}|null} Null without a guess or a total.
 */
export function calculateGuessError(total, guessAmount) {
  if (guessAmount === null || total === 0) return null;
  const percent = calculatePercent(Math.abs(total - guessAmount), total);
  if (percent === 0) return { percent, direction: 'exact' };
  return { percent, direction: guessAmount < total ? 'low' : 'high' };
}

/** Rounds an amount of MIN_ROUNDED_MAJOR_UNITS or more to whole major units, for a headline. */
export function roundLargeAmount(amount, currency) {
  const majorUnits = toMajorUnits(amount, currency);
  return majorUnits < MIN_ROUNDED_MAJOR_UNITS ? amount : toMinorUnits(Math.round(majorUnits), currency);
}
