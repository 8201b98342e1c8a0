import { inferCuisine } from '@doughkeep/core/cuisines';
import { addDaysToDate } from '@doughkeep/core/dates';
import { buildOrder } from '@doughkeep/core/orders';

// The list lengths are coprime, so that restaurants, times and totals combine without a visible pattern.
const RESTAURANTS = [
  'Golden Wok',
  'Slice Society Pizza',
  'Saffron Lane Tandoori',
  'Golden Wok',
  'Maki House',
  'Slice Society Pizza',
  'Dumpling Den',
  'Patty Shack Burgers',
  'Golden Wok',
  'Slice Society Pizza',
  'Saffron Lane Tandoori',
  'Golden Wok',
  'Taco Verde',
];
const TIMES = [
  '19:12',
  '22:41',
  '20:05',
  '23:18',
  '12:47',
  '18:56',
  '00:34',
  '21:09',
  '22:15',
  '19:38',
  '02:47',
];
const TOTALS = [2780, 2991, 4174, 2415, 4110, 2290, 2965];

/** Creates `orderCount` orders, spread evenly over the `dayCount` days that end on `endDate`. */
export function createOrderHistory({ orderCount, dayCount, endDate }) {
  return Array.from({ length: orderCount }, (_, orderIndex) => {
    const restaurant = RESTAURANTS[orderIndex % RESTAURANTS.length];
    const total = TOTALS[orderIndex % TOTALS.length] + (orderIndex % 17);
    const hasReceipt = orderIndex % 3 === 0;
    return buildOrder({
      id: `seed-order-${orderIndex}`,
      restaurant,
      cuisine: inferCuisine(restaurant),
      date: addDaysToDate(endDate, -Math.floor((orderIndex * dayCount) / orderCount)),
      time: TIMES[orderIndex % TIMES.length],
      total,
      source: 'screenshot',
      ...(hasReceipt && { fees: 549, tips: 400, food_amount: total - 949 }),
    });
  });
}
