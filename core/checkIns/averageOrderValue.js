import { sumAmounts } from '../money/index.js';

/**
 * Returns the default total of a check-in order: the mean of the other orders, or else the estimate's
 * `avg_order`. Check-in orders are excluded because most of them hold this default.
 */
export function calculateAverageOrderValue(orders, estimate) {
  const totals = orders.filter(({ source }) => source !== 'checkin').map(({ total }) => total);
  if (totals.length === 0) return estimate?.avg_order ?? 0;
  return Math.round(sumAmounts(totals) / totals.length);
}
