export const FREE_GOAL_LIMIT = 1;

export const SUBSCRIBER_GOAL_LIMIT = 3;

export function isGoalCompleted(goal) {
  return goal.completed_at !== null;
}

/** Lists the unfinished goals in position order. */
export function listUnfinishedGoals(goals) {
  return goals.filter((goal) => !isGoalCompleted(goal));
}

/** Lists the unfinished goals within `goalLimit`. The other unfinished goals are read-only. */
export function listEditableGoals(goals, goalLimit) {
  return listUnfinishedGoals(goals).slice(0, goalLimit);
}

/** Lists the completed goals, latest completion first. */
export function listCompletedGoals(goals) {
  return goals
    .filter(isGoalCompleted)
    .sort((first, second) => Date.parse(first.completed_at) - Date.parse(second.completed_at))
    .reverse();
}

export function canAddGoal(goals, goalLimit) {
  return listUnfinishedGoals(goals).length < goalLimit;
}
