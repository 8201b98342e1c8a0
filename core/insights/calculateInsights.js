import { NIGHT_END_HOUR } from '../dates/index.js';
import { summarizeFees } from './fees.js';
import { calculatePercent } from './orderStatistics.js';
import { rankCuisines, rankRestaurants, rankWeekdays } from './rankings.js';

const LATE_NIGHT_START_TIME = '22:00';

/**
 * @typedef {Object} Insights A figure without data is null, and a ranking without data is empty.
 * @property {Ranking} cuisines
 * @property {Ranking} restaurants
 * @property {Ranking} weekdays
 * @property {Object|null} busiestWeekday The first of `weekdays`; null in a tie or with one order.
 * @property {FeeSummary|null} fees
 * @property {Object|null} largestOrder Null with fewer than two orders to compare.
 * @property {{latestOrder: Object, timedCount: number, lateNightPercent: number}|null} times
 */

/** Returns the minutes since midnight. Hours before NIGHT_END_HOUR sort after 23:59 of the previous date. */
function toShiftedMinutes(time) {
  const hour = Number(time.slice(0, 2));
  return (hour < NIGHT_END_HOUR ? hour + 24 : hour) * 60 + Number(time.slice(3));
}

function summarizeTimes(orders) {
  const timedOrders = orders.filter((order) => order.time !== null);
  if (timedOrders.length === 0) return null;
  const orderMinutes = timedOrders.map((order) => toShiftedMinutes(order.time));
  const latestMinutes = orderMinutes.reduce((latest, minutes) => Math.max(latest, minutes));
  const lateNightStartMinutes = toShiftedMinutes(LATE_NIGHT_START_TIME);
  const lateNightCount = orderMinutes.filter((minutes) => minutes >= lateNightStartMinutes).length;
  return {
    latestOrder: timedOrders[orderMinutes.indexOf(latestMinutes)],
    timedCount: timedOrders.length,
    lateNightPercent: calculatePercent(lateNightCount, timedOrders.length),
  };
}

function findLargestOrder(orders) {
  if (orders.length < 2) return null;
  return orders.reduce((largest, order) => (order.total > largest.total ? order : largest));
}

function findBusiestWeekday([first, second]) {
  return first?.orderCount > (second?.orderCount ?? 1) ? first : null;
}

/** @returns {Insights} */
export function calculateInsights(orders) {
  const weekdays = rankWeekdays(orders);
  return {
    cuisines: rankCuisines(orders),
    restaurants: rankRestaurants(orders),
    weekdays,
    busiestWeekday: findBusiestWeekday(weekdays),
    fees: summarizeFees(orders),
    largestOrder: findLargestOrder(orders),
    times: summarizeTimes(orders),
  };
}

/** True when some order has a cuisine, a restaurant or a time. */
export function hasHabitInsights({ cuisines, restaurants, times }) {
  return cuisines.length > 0 || restaurants.length > 0 || times !== null;
}
