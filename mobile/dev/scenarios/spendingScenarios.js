import { buildOrder } from '@doughkeep/core/orders';
import { seedOnboardedUser, seedOrderHistory } from './baseScenarios';

/** Three $30 orders a week for two years, and no stored order. */
function seedEstimate(context) {
  seedOnboardedUser(context);
  context.store.getState().saveEstimate({ orders_per_week: 3, avg_order: 30_00, years: 2 });
}

function seedEstimateWithCheckInOrder(context) {
  seedEstimate(context);
  const { answerCheckIn, confirmLoggedOrder, today } = context.store.getState();
  answerCheckIn({ date: today, ordered: true });
  confirmLoggedOrder();
}

/** A confirmed import. `getChanges(order)` returns the fields that differ from the default history. */
function seedImport(context, { getChanges = () => ({}), ...historyOptions } = {}) {
  const { store } = context;
  seedOrderHistory(context, historyOptions);
  store.setState(({ orders }) => ({ orders: orders.map((order) => ({ ...order, ...getChanges(order) })) }));
  store.getState().refreshDailySpend();
}

/** Long restaurant names and amounts in rupiah, for layout checks. */
function seedLargeSpending(context) {
  seedImport(context, {
    getChanges: ({ restaurant, cuisine }) => ({
      restaurant: `${restaurant} Rumah Makan Sederhana Bintaro Jaya Sektor Sembilan`,
      cuisine: cuisine === 'Chinese' ? 'Middle Eastern' : cuisine,
    }),
  });
  context.store.getState().changeCurrency('IDR', { shouldConvert: true });
}

export const SPENDING_SCENARIOS = {
  estimate: seedEstimate,
  'estimate-and-order': seedEstimateWithCheckInOrder,
  'short-history': (context) => seedImport(context, { orderCount: 12, dayCount: 30 }),
  'itemized-history': (context) =>
    seedImport(context, {
      getChanges: ({ total }) => ({ fees: 4_49, tips: 3_00, food_amount: total - 7_49 }),
    }),
  'totals-only': (context) =>
    seedImport(context, {
      orderCount: 2,
      getChanges: ({ id, total, source }) => buildOrder({ id, total, source }),
    }),
  'large-spending': seedLargeSpending,
};
