import { buildGoal } from '../../goals/index.js';
import { sumAmounts } from '../../money/index.js';
import { createCleanCheckIn } from '../checkIns/fixtures.js';

export const TODAY = '2027-01-08';

export const NOW = new Date('2027-01-08T20:00');

export const SUBSCRIBER_CONTEXT = { now: NOW, goalLimit: 3 };

export const FREE_CONTEXT = { now: NOW, goalLimit: 1 };

export function createGoal(id, saved, target) {
  return buildGoal({ id, name: id, saved, target });
}

export function createCompletedGoal(id, target) {
  return {
    ...createGoal(id, target, target),
    completed_at: '2026-12-01T12:00:00.000Z',
    is_completion_seen: true,
  };
}

/** Creates Savings whose single past check-in covers the balances of `goals` plus `unallocatedAmount`. */
export function createSavings(goals, unallocatedAmount = 0) {
  const creditedAmount = sumAmounts(goals.map((goal) => goal.saved)) + unallocatedAmount;
  return { checkIns: [createCleanCheckIn('2026-12-01', creditedAmount)], goals };
}

/** Returns `saved` by goal id. */
export function getBalances({ goals }) {
  return Object.fromEntries(goals.map((goal) => [goal.id, goal.saved]));
}
