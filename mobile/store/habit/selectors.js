import { calculateStreak, canCheckIn, getPromptDate } from '@doughkeep/core/checkIns';
import { addDaysToDate } from '@doughkeep/core/dates';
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

/** Returns the check-ins without an answer whose feedback is still on screen. */
function selectCheckInsBeforeFeedback(state) {
  if (selectUndoableOrder(state) !== null) return state.orderUndo.savingsBefore.checkIns;
  return state.checkIns.filter(({ date }) => date !== state.celebratedDate);
}

/**
 * Returns the dates that Home asks about. An answered date keeps its card until its feedback ends, so
 * that the second press of a double tap cannot answer the next date.
 *
 * @returns {{promptDate: string, backfillDate: string|null}}
 */
export function selectPromptDates(state) {
  const checkIns = selectCheckInsBeforeFeedback(state);
  const promptDate = getPromptDate(checkIns, state.now);
  const previousDate = addDaysToDate(promptDate, -1);
  return { promptDate, backfillDate: canCheckIn(checkIns, previousDate, state.today) ? previousDate : null };
}
