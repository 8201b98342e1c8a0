import { getTypicalOrderPrice } from '../equivalents/index.js';
import { DAYS_PER_YEAR } from '../estimate/index.js';
import { calculatePercent, countRankedOrders } from '../insights/index.js';

/** A trait is measured only when this many orders have the field that it reads. */
const MIN_SAMPLE_SIZE = 5;
const DAYS_PER_WEEK = 7;
const WEEKEND_DAYS = ['Friday', 'Saturday', 'Sunday'];

/**
 * The figures that choose a character. A trait without enough data is absent.
 *
 * @typedef {Object} Traits
 * @property {number} [lateNightPercent] Orders from 22:00 to 04:59.
 * @property {number} [topRestaurantPercent]
 * @property {number} [topCuisinePercent]
 * @property {number} [cuisineCount]
 * @property {number} [feePercent] Fees and tips, among itemized orders.
 * @property {number} [weekendPercent] Orders on WEEKEND_DAYS.
 * @property {number} [ordersPerWeek]
 * @property {number} [years]
 * @property {number} [orderSizeRatio] The average order ÷ the typical order in the currency.
 */

function measureDateTraits(weekdays, dateRange) {
  const datedCount = countRankedOrders(weekdays);
  if (datedCount < MIN_SAMPLE_SIZE) return {};
  const weekendCount = countRankedOrders(weekdays.filter(({ name }) => WEEKEND_DAYS.includes(name)));
  return {
    weekendPercent: calculatePercent(weekendCount, datedCount),
    ordersPerWeek: datedCount / Math.max(1, dateRange.dayCount / DAYS_PER_WEEK),
    years: dateRange.dayCount / DAYS_PER_YEAR,
  };
}

function measureOrderTraits(summary, { cuisines, restaurants, weekdays, fees, times }, typicalOrderPrice) {
  const traits = measureDateTraits(weekdays, summary.dateRange);
  if (summary.orderCount > 0) traits.orderSizeRatio = summary.total / summary.orderCount / typicalOrderPrice;
  if (times?.timedCount >= MIN_SAMPLE_SIZE) traits.lateNightPercent = times.lateNightPercent;
  if (fees?.itemizedCount >= MIN_SAMPLE_SIZE) traits.feePercent = fees.itemizedPercent;
  if (countRankedOrders(restaurants) >= MIN_SAMPLE_SIZE) traits.topRestaurantPercent = restaurants[0].percent;
  if (countRankedOrders(cuisines) >= MIN_SAMPLE_SIZE) {
    traits.topCuisinePercent = cuisines[0].percent;
    traits.cuisineCount = cuisines.length;
  }
  return traits;
}

/** @returns {Traits} From `estimate` while it counts in `summary`, and otherwise from the orders. */
export function measureTraits({ summary, insights, estimate, currency }) {
  const typicalOrderPrice = getTypicalOrderPrice(currency);
  if (summary.estimated === null) return measureOrderTraits(summary, insights, typicalOrderPrice);
  return {
    ordersPerWeek: estimate.orders_per_week,
    years: estimate.years,
    orderSizeRatio: estimate.avg_order / typicalOrderPrice,
  };
}
