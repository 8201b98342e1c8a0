/** Transitions of Savings by a goal edit. A refused transition returns its `savings` argument. */
import { rebalanceSavings } from './allocation.js';
import { canAddGoal, listEditableGoals, listUnfinishedGoals } from './goalList.js';
import { buildGoal } from './goalSchema.js';

/** Adds a goal in the last position, unless `goalLimit` is reached. It receives any unallocated money. */
export function addGoal(savings, fields, context) {
  if (!canAddGoal(savings.goals, context.goalLimit)) return savings;
  return rebalanceSavings({ ...savings, goals: [...savings.goals, buildGoal(fields)] }, context);
}

/** Changes an editable goal. A `target` at or below `saved` completes it and releases the excess. */
export function updateGoal(savings, { id, ...fields }, context) {
  const goal = listEditableGoals(savings.goals, context.goalLimit).find((goal) => goal.id === id);
  if (!goal) return savings;
  const updatedGoal = { ...goal, ...fields, saved: Math.min(goal.saved, fields.target) };
  const goals = savings.goals.map((otherGoal) => (otherGoal === goal ? updatedGoal : otherGoal));
  return rebalanceSavings({ ...savings, goals }, context);
}

/** Deletes an unfinished goal and releases its money. A completed goal is kept: its money is spent. */
export function deleteGoal(savings, { id }, context) {
  if (!listUnfinishedGoals(savings.goals).some((goal) => goal.id === id)) return savings;
  return rebalanceSavings({ ...savings, goals: savings.goals.filter((goal) => goal.id !== id) }, context);
}

/** Moves an editable goal to `position`, counted from 1. Every goal keeps its balance. */
export function moveGoal(savings, { id, position }, context) {
  const editableGoals = listEditableGoals(savings.goals, context.goalLimit);
  const movedGoal = editableGoals.find((goal) => goal.id === id);
  const displacedGoal = editableGoals[position - 1];
  if (!movedGoal || !displacedGoal) return savings;
  const goals = savings.goals.filter((goal) => goal !== movedGoal);
  goals.splice(savings.goals.indexOf(displacedGoal), 0, movedGoal);
  return { ...savings, goals };
}
