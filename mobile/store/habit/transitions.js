/** Pure transitions of the app state. Each returns the changed fields, or null when core refuses it. */
import { calculateAverageOrderValue } from '@doughkeep/core/checkIns';
import { recordOrderDay } from '@doughkeep/core/goals';
import { buildOrder } from '@doughkeep/core/orders';
import { selectGoalLimit, selectSavings } from './selectors';

/** Runs one of core's Savings transitions, which receives the `input` fields other than `now`. */
export function applySavingsTransition(state, transition, { now, ...input }) {
  const savings = selectSavings(state);
  const nextSavings = transition(savings, input, { now, goalLimit: selectGoalLimit(state) });
  return nextSavings === savings ? null : nextSavings;
}

/** Records a "Yes" for `date`, amending any "No", and appends an order at the average order value. */
export function applyLoggedOrder(state, { date, orderId, now }) {
  const savings = applySavingsTransition(state, recordOrderDay, { date, now });
  if (savings === null) return null;
  const total = calculateAverageOrderValue(state.orders, state.estimate);
  return {
    ...savings,
    orders: [...state.orders, buildOrder({ id: orderId, date, total, source: 'checkin' })],
  };
}
