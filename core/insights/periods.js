/** A period is "all", "year" or "month". The last two are the calendar year and month of today. */
import { groupByKey } from '../collections/index.js';
import { addMonthsToMonth, getMonth } from '../dates/index.js';
import { sumOrderTotals } from './orderStatistics.js';

const MONTHS_PER_PAGE = 6;
const PERIOD_PREFIX_LENGTHS = { all: 0, year: 'YYYY'.length, month: 'YYYY-MM'.length };

function getPeriodPrefix(period, today) {
  return today.slice(0, PERIOD_PREFIX_LENGTHS[period]);
}

/** An order without a date belongs to the "all" period only. */
export function filterOrdersByPeriod(orders, period, today) {
  const prefix = getPeriodPrefix(period, today);
  return orders.filter(({ date }) => (date ?? '').startsWith(prefix));
}

/**
 * Lists the total of every month, in pages of MONTHS_PER_PAGE that go back from the current month
 * until one includes the earliest order.
 *
 * @returns {{month: string, total: number, isInPeriod: boolean}[][]} The newest page first, and the
 *   oldest month first within a page. Empty when no order has a date.
 */
export function listMonthlyTotalPages(orders, period, today) {
  const prefix = getPeriodPrefix(period, today);
  const ordersByMonth = groupByKey(orders, ({ date }) => (date === null ? null : getMonth(date)));
  if (ordersByMonth.size === 0) return [];
  const [earliestMonth] = [...ordersByMonth.keys(), getMonth(today)].sort();

  function createPage(lastMonth) {
    return Array.from({ length: MONTHS_PER_PAGE }, (_, index) => {
      const month = addMonthsToMonth(lastMonth, index + 1 - MONTHS_PER_PAGE);
      return {
        month,
        total: sumOrderTotals(ordersByMonth.get(month) ?? []),
        isInPeriod: month.startsWith(prefix),
      };
    });
  }

  const pages = [];
  let lastMonth = getMonth(today);
  while (lastMonth >= earliestMonth) {
    pages.push(createPage(lastMonth));
    lastMonth = addMonthsToMonth(lastMonth, -MONTHS_PER_PAGE);
  }
  return pages;
}
