/** The usual daily spend is the amount that each "No" check-in credits. */
import { addDaysToDate } from '../dates/index.js';
import { calculateEstimateTotal, DAYS_PER_YEAR } from '../estimate/index.js';
import { findDateRange, sumOrderTotals } from '../insights/index.js';

const WINDOW_DAY_COUNT = 90;

/** Check-in orders date from after the user began cutting back, so they alone are not a history. */
export function listHistoryOrders(orders) {
  return orders.filter(({ source }) => source !== 'checkin');
}

/** Sums the orders of the WINDOW_DAY_COUNT dates that end on `today`. */
function sumRecentOrders(orders, today) {
  const firstDate = addDaysToDate(today, 1 - WINDOW_DAY_COUNT);
  return sumOrderTotals(orders.filter(({ date }) => date !== null && date >= firstDate && date <= today));
}

function hasRecentHistory(orders, today) {
  return sumRecentOrders(listHistoryOrders(orders), today) > 0;
}

/** Returns the history status after an import. A span under WINDOW_DAY_COUNT days needs confirmation. */
export function assessHistory(orders, today) {
  if (!hasRecentHistory(orders, today)) return 'incomplete';
  return findDateRange(listHistoryOrders(orders)).dayCount < WINDOW_DAY_COUNT ? 'unconfirmed' : 'complete';
}

function createEstimateBasis(estimate) {
  return {
    source: 'estimate',
    total: calculateEstimateTotal(estimate),
    day_count: estimate.years * DAYS_PER_YEAR,
  };
}

/** Returns the basis from the last 90 days of orders, or else from `estimate`, or else null. */
export function findDailySpendBasis({ orders, historyStatus, estimate, today }) {
  if (historyStatus === 'complete' && hasRecentHistory(orders, today)) {
    const total = sumRecentOrders(orders, today);
    return { source: 'orders', total, day_count: WINDOW_DAY_COUNT, calculated_on: today };
  }
  return estimate && { ...createEstimateBasis(estimate), calculated_on: today };
}

export function calculateDailySpend(basis) {
  return basis === null ? null : Math.round(basis.total / basis.day_count);
}

export function calculateEstimatedDailySpend(estimate) {
  return calculateDailySpend(createEstimateBasis(estimate));
}
