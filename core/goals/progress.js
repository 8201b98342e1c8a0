import { findCheckIn } from '../checkIns/index.js';
import { addDaysToDate } from '../dates/index.js';
import { sumAmounts } from '../money/index.js';
import { isGoalCompleted, listUnfinishedGoals } from './goalList.js';

export const MAX_BLUR_RADIUS = 30;

const MAX_PROJECTED_DAY_COUNT = 3650;

/** Returns the saved share of the target, from 0 to 1. */
export function calculateProgress(goal) {
  return isGoalCompleted(goal) ? 1 : Math.min(goal.saved / goal.target, 1);
}

/** Returns the progress as a whole percentage, which is 100 only for a completed goal. */
export function calculateProgressPercentage(goal) {
  return isGoalCompleted(goal) ? 100 : Math.min(Math.round((100 * goal.saved) / goal.target), 99);
}

export function calculateBlurRadius(goal) {
  return MAX_BLUR_RADIUS * (1 - calculateProgress(goal));
}

/**
 * Projects the completion of an unfinished `goal` if every day is clean, counting the goals before it.
 *
 * @returns {{cleanDayCount: number, date: string}|null} Null without a positive `dailySpend`, or beyond
 *   MAX_PROJECTED_DAY_COUNT.
 */
export function projectCompletion({ checkIns, goals }, goal, { dailySpend, today }) {
  if (!dailySpend) return null;
  const fundedGoals = listUnfinishedGoals(goals.slice(0, goals.indexOf(goal) + 1));
  const missingAmount = sumAmounts(fundedGoals.map(({ target, saved }) => target - saved));
  const cleanDayCount = Math.ceil(missingAmount / dailySpend);
  if (cleanDayCount > MAX_PROJECTED_DAY_COUNT) return null;
  const firstDate = findCheckIn(checkIns, today) === null ? today : addDaysToDate(today, 1);
  return { cleanDayCount, date: addDaysToDate(firstDate, cleanDayCount - 1) };
}
