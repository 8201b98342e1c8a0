import { groupByKey, memoizeFunction } from '../collections/index.js';
import { addDaysToDate, getWeekStart } from '../dates/index.js';
import { sumOrderTotals } from '../insights/index.js';
import { sortNewestFirst } from '../orders/index.js';
import { findWeeklyBudget } from './budgetChanges.js';

/**
 * @typedef {Object} BudgetWeek
 * @property {string} startDate Monday.
 * @property {string} endDate Sunday.
 * @property {number} budget
 * @property {number} spent
 * @property {number} remaining Negative when `spent` exceeds `budget`.
 * @property {'within'|'warning'|'over'} status
 * @property {Object[]} orders Newest first.
 */

export const BUDGET_WARNING_PERCENT = 80;

function getBudgetStatus(spent, budget) {
  if (spent >= budget) return 'over';
  return spent * 100 >= budget * BUDGET_WARNING_PERCENT ? 'warning' : 'within';
}

function buildBudgetWeek(startDate, budget, orders) {
  const spent = sumOrderTotals(orders);
  return {
    startDate,
    endDate: addDaysToDate(startDate, 6),
    budget,
    spent,
    remaining: budget - spent,
    status: getBudgetStatus(spent, budget),
    orders: sortNewestFirst(orders),
  };
}

/** Lists the weeks that had a budget, from the week of `today` backward. */
function listBudgetWeeks(changes, orders, today) {
  if (changes.length === 0) return [];
  const firstDate = changes[0].week_start;
  const getCachedWeekStart = memoizeFunction(getWeekStart);
  const budgetedOrders = orders.filter(({ date }) => date !== null && date >= firstDate);
  const ordersByWeek = groupByKey(budgetedOrders, ({ date }) => getCachedWeekStart(date));

  const weeks = [];
  for (
    let startDate = getWeekStart(today);
    startDate >= firstDate;
    startDate = addDaysToDate(startDate, -7)
  ) {
    const budget = findWeeklyBudget(changes, startDate);
    if (budget !== null) weeks.push(buildBudgetWeek(startDate, budget, ordersByWeek.get(startDate) ?? []));
  }
  return weeks;
}

/**
 * @returns {{currentWeek: BudgetWeek|null, pastWeeks: BudgetWeek[], withinWeekCount: number}} `pastWeeks`
 *   runs newest first, and `withinWeekCount` counts those of them that did not go over.
 */
export function summarizeBudget(changes, orders, today) {
  const weeks = listBudgetWeeks(changes, orders, today);
  const pastWeeks = weeks.filter((week) => week.endDate < today);
  return {
    currentWeek: weeks.find((week) => week.endDate >= today) ?? null,
    pastWeeks,
    withinWeekCount: pastWeeks.filter((week) => week.status !== 'over').length,
  };
}
