import { calculateDailySpend, findDailySpendBasis } from '@doughkeep/core/dailySpend';
import { addDaysToDate } from '@doughkeep/core/dates';
import { createOrderHistory } from './createOrderHistory';

/** A user past onboarding, with no orders and a usual daily spend of $20. */
export function seedOnboardedUser({ store }) {
  store.getState().updateProfile({
    currency: 'USD',
    guess_amount: 2500_00,
    usual_daily_spend: 20_00,
    ai_allowed: true,
    has_finished_onboarding: true,
  });
}

/** An onboarded user who imported a history 24 days ago. The default one yields a daily spend of $20. */
export function seedOrderHistory({ store }, { orderCount = 214, dayCount = 333 } = {}) {
  seedOnboardedUser({ store });
  const endDate = addDaysToDate(store.getState().today, -24);
  const orders = createOrderHistory({ orderCount, dayCount, endDate });
  const historyStatus = 'complete';
  const dailySpendBasis = findDailySpendBasis({ orders, historyStatus, estimate: null, today: endDate });
  store.setState({ orders, historyStatus, dailySpendBasis });
  store.getState().updateProfile({ usual_daily_spend: calculateDailySpend(dailySpendBasis) });
}

export const BASE_SCENARIOS = {
  'first-launch': () => {},
  onboarded: seedOnboardedUser,
  history: seedOrderHistory,
  'ten-thousand-orders': (context) => seedOrderHistory(context, { orderCount: 10_000, dayCount: 3650 }),
};
