import { sumAmounts } from '../money/index.js';
import { calculatePercent, sumOrderTotals } from './orderStatistics.js';

/**
 * An order is itemized when its fees or its tips are known.
 *
 * @typedef {Object} FeeSummary
 * @property {number} fees
 * @property {number} tips
 * @property {number} amount `fees` plus `tips`.
 * @property {number} percent The share of `amount` in the total of all orders.
 * @property {boolean} isLowerBound True when some order's fees are unknown.
 * @property {number} itemizedCount
 * @property {number} itemizedPercent The share of `amount` in the total of the itemized orders.
 * @property {number} itemizedFoodAmount The remainder of the itemized orders' total.
 */

/** One receipt in a long history is far below 1%, so such a share keeps one significant digit. */
function calculateFeePercent(amount, total) {
  const percent = Math.min(100, calculatePercent(amount, total));
  return percent === 0 && total > 0 ? Number(((amount * 100) / total).toPrecision(1)) : percent;
}

/** @returns {FeeSummary|null} Null when no order is itemized. */
export function summarizeFees(orders) {
  const itemizedOrders = orders.filter((order) => order.fees !== null || order.tips !== null);
  if (itemizedOrders.length === 0) return null;

  const fees = sumAmounts(itemizedOrders.map((order) => order.fees));
  const tips = sumAmounts(itemizedOrders.map((order) => order.tips));
  const amount = fees + tips;
  const itemizedTotal = sumOrderTotals(itemizedOrders);
  // A discount can make an order's total smaller than its fees, so the shares and the remainder are clamped.
  return {
    fees,
    tips,
    amount,
    percent: calculateFeePercent(amount, sumOrderTotals(orders)),
    isLowerBound: orders.some((order) => order.fees === null),
    itemizedCount: itemizedOrders.length,
    itemizedPercent: calculateFeePercent(amount, itemizedTotal),
    itemizedFoodAmount: Math.max(0, itemizedTotal - amount),
  };
}
