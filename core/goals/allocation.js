/**
 * The money invariant: Σ saved + unallocated amount = Σ credited_amount. The unallocated amount is derived
 * from that equation, so a transition edits check-ins or goals and then calls rebalanceSavings.
 */
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { sumCreditedAmounts } from '../checkIns/index.js';
import { toInstant } from '../dates/index.js';
import { sumAmounts } from '../money/index.js';
import { isGoalCompleted, listCompletedGoals, listEditableGoals, listUnfinishedGoals } from './goalList.js';

/** @typedef {{checkIns: object[], goals: object[]}} Savings */
/** @typedef {{now: Date, goalLimit: number}} SavingsContext */

export function calculateUnallocatedAmount({ checkIns, goals }) {
  return sumCreditedAmounts(checkIns) - sumAmounts(goals.map((goal) => goal.saved));
}

// Money reaches a goal only once every goal before it is completed, so a read-only goal receives nothing.
function allocateAmount(goals, amount, now) {
  let remainingAmount = amount;
  return goals.map((goal) => {
    if (isGoalCompleted(goal)) return goal;
    const saved = Math.min(goal.target, goal.saved + remainingAmount);
    remainingAmount -= saved - goal.saved;
    return { ...goal, saved, completed_at: saved === goal.target ? toInstant(now) : null };
  });
}

// Only the credit of today or yesterday can be withdrawn, so a goal completed earlier holds none of it
// unless the clock was wrong.
function listGoalsInWithdrawalOrder(goals, { now, goalLimit }) {
  const yesterdayStart = toInstant(startOfDay(addDays(now, -1)));
  const isRecent = (goal) => goal.completed_at >= yesterdayStart;
  const completedGoals = listCompletedGoals(goals);
  return [
    ...listEditableGoals(goals, goalLimit),
    ...completedGoals.filter(isRecent),
    ...listUnfinishedGoals(goals).slice(goalLimit),
    ...completedGoals.filter((goal) => !isRecent(goal)),
  ];
}

function withdrawAmount(goals, amount, context) {
  const withdrawnAmounts = new Map();
  let remainingAmount = amount;
  for (const goal of listGoalsInWithdrawalOrder(goals, context)) {
    withdrawnAmounts.set(goal, Math.min(goal.saved, remainingAmount));
    remainingAmount -= withdrawnAmounts.get(goal);
  }
  return goals.map((goal) => {
    const saved = goal.saved - withdrawnAmounts.get(goal);
    return saved === goal.saved ? goal : { ...goal, saved, completed_at: null, is_completion_seen: false };
  });
}

/**
 * Allocates unallocated money in position order, or withdraws what the goals hold beyond the credits.
 *
 * @param {Savings} savings
 * @param {SavingsContext} context
 * @returns {Savings}
 */
export function rebalanceSavings({ checkIns, goals }, context) {
  const unallocatedAmount = calculateUnallocatedAmount({ checkIns, goals });
  if (unallocatedAmount < 0) return { checkIns, goals: withdrawAmount(goals, -unallocatedAmount, context) };
  return { checkIns, goals: allocateAmount(goals, unallocatedAmount, context.now) };
}
