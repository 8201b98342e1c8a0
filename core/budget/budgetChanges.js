/**
 * The budget is stored as a list of changes in week order, so that each past week keeps the budget that
 * applied to it. A change holds until the next one, and a null `weekly_budget` switches budget mode off.
 */
import { z } from 'zod';
import { addDaysToDate, dateSchema, getWeekStart } from '../dates/index.js';
import { amountSchema } from '../money/index.js';

export const budgetChangesSchema = z.array(
  z.object({ week_start: dateSchema, weekly_budget: amountSchema.nullable() }),
);

/** Returns the budget of the week that contains `date`, or null when budget mode is off in that week. */
export function findWeeklyBudget(changes, date) {
  return changes.findLast((change) => change.week_start <= date)?.weekly_budget ?? null;
}

/** Sets the budget from the week that contains `date` onward. */
export function changeWeeklyBudget(changes, weeklyBudget, date) {
  const weekStart = getWeekStart(date);
  const earlierChanges = changes.filter((change) => change.week_start < weekStart);
  if (findWeeklyBudget(earlierChanges, date) === weeklyBudget) return earlierChanges;
  return [...earlierChanges, { week_start: weekStart, weekly_budget: weeklyBudget }];
}

/** Ends budget mode after the week of `today`. It returns `changes` when they already end. */
export function scheduleBudgetEnd(changes, today) {
  if (changes.length === 0 || changes.at(-1).weekly_budget === null) return changes;
  return changeWeeklyBudget(changes, null, addDaysToDate(today, 7));
}

/** Removes an end that has not been reached. It returns `changes` when there is none. */
export function cancelBudgetEnd(changes, today) {
  const lastChange = changes.at(-1);
  const hasScheduledEnd = lastChange?.weekly_budget === null && lastChange.week_start > today;
  return hasScheduledEnd ? changes.slice(0, -1) : changes;
}

/** Passes each budget through `convert`. A budget stays positive, or a week without orders would be over it. */
export function convertBudgetChanges(changes, convert) {
  return changes.map((change) => ({
    ...change,
    weekly_budget: change.weekly_budget === null ? null : Math.max(1, convert(change.weekly_budget)),
  }));
}
