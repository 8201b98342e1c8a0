import { calculateStreak } from '@doughkeep/core/checkIns';
import { FREE_GOAL_LIMIT, SUBSCRIBER_GOAL_LIMIT } from '@doughkeep/core/goals';
import { shallow } from 'zustand/vanilla/shallow';

/** @returns {{started_on: string|null, clean_days: number, money_kept: number}} */
export function selectStreak({ checkIns, today }) {
  return calculateStreak(checkIns, today);
}

export function selectSavings({ checkIns, goals }) {
  return { checkIns, goals };
}

export function selectGoalLimit({ entitlement }) {
  return entitlement.active ? SUBSCRIBER_GOAL_LIMIT : FREE_GOAL_LIMIT;
}

/**
 * Returns the check-in order that can still be undone, or null. An undo restores a snapshot, so it
 * expires with any later change to the check-ins or goals, and when an import replaces the order.
 */
export function selectUndoableOrder(state) {
  const { orderUndo, orders } = state;
  if (orderUndo === null || !shallow(selectSavings(state), orderUndo.savingsAfter)) return null;
  return orders.findLast(({ id, source }) => id === orderUndo.orderId && source === 'checkin') ?? null;
}
