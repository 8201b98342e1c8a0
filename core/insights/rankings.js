import { groupByKey, memoizeFunction } from '../collections/index.js';
import { getRestaurantKey } from '../review/index.js';
import { calculatePercent, sumOrderTotals } from './orderStatistics.js';

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/**
 * Entries sorted by order count, then by total, then by name. `percent` is the entry's share of the
 * orders in the ranking, which omits orders that lack the ranked field.
 *
 * @typedef {{name: string, orderCount: number, total: number, percent: number}[]} Ranking
 */

export function countRankedOrders(ranking) {
  return ranking.reduce((sum, { orderCount }) => sum + orderCount, 0);
}

function compareEntries(first, second) {
  return (
    second.orderCount - first.orderCount || second.total - first.total || (first.name < second.name ? -1 : 1)
  );
}

function rankOrders(orders, getKey, getName = (key) => key) {
  const entries = [...groupByKey(orders, getKey)].map(([key, group]) => ({
    name: getName(key, group),
    orderCount: group.length,
    total: sumOrderTotals(group),
  }));
  const rankedCount = countRankedOrders(entries);
  return entries
    .map((entry) => ({ ...entry, percent: calculatePercent(entry.orderCount, rankedCount) }))
    .sort(compareEntries);
}

/** The shortest spelling is the one least likely to have a branch suffix. */
function findShortestRestaurantName(orders) {
  return orders
    .map((order) => order.restaurant)
    .reduce((shortestName, name) => (name.length < shortestName.length ? name : shortestName));
}

/** @returns {Ranking} */
export function rankRestaurants(orders) {
  const getCachedKey = memoizeFunction(getRestaurantKey);
  return rankOrders(
    orders,
    ({ restaurant }) => (restaurant === null ? null : getCachedKey(restaurant)),
    (_, group) => findShortestRestaurantName(group),
  );
}

/** @returns {Ranking} */
export function rankCuisines(orders) {
  return rankOrders(orders, (order) => order.cuisine);
}

/** @returns {Ranking} */
export function rankWeekdays(orders) {
  // Date parses "YYYY-MM-DD" as UTC midnight, so getUTCDay is independent of the device's time zone.
  return rankOrders(orders, ({ date }) => (date === null ? null : WEEKDAY_NAMES[new Date(date).getUTCDay()]));
}

/** Shortens `ranking` to `maxLength` entries by merging its tail into one entry named "Other". */
export function collapseRanking(ranking, maxLength) {
  if (ranking.length <= maxLength) return ranking;
  const head = ranking.slice(0, maxLength - 1);
  const tail = ranking.slice(maxLength - 1);
  const orderCount = countRankedOrders(tail);
  // The remainder absorbs rounding, so that the shares add up to 100.
  const percent = Math.max(
    0,
    head.reduce((remainder, entry) => remainder - entry.percent, 100),
  );
  return [...head, { name: 'Other', orderCount, total: sumOrderTotals(tail), percent }];
}
