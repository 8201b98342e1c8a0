import {
  calculateUnallocatedAmount,
  canAddGoal,
  listCompletedGoals,
  listEditableGoals,
  listUnfinishedGoals,
  projectCompletion,
  SUBSCRIBER_GOAL_LIMIT,
} from '@doughkeep/core/goals';
import { useAppStore } from '@/context/StoreContext';
import { selectGoalLimit } from '@/store/habit/selectors';

export function useGoals() {
  const goals = useAppStore((state) => state.goals);
  const goalLimit = useAppStore(selectGoalLimit);
  const unallocatedAmount = useAppStore(calculateUnallocatedAmount);

  return {
    unfinishedGoals: listUnfinishedGoals(goals),
    editableGoals: listEditableGoals(goals, goalLimit),
    completedGoals: listCompletedGoals(goals),
    unallocatedAmount,
    canAddGoal: canAddGoal(goals, goalLimit),
    canAddGoalWithPlus: canAddGoal(goals, SUBSCRIBER_GOAL_LIMIT),
  };
}

/** @returns {{cleanDayCount: number, date: string}|null} */
export function useGoalProjection(goal) {
  const checkIns = useAppStore((state) => state.checkIns);
  const goals = useAppStore((state) => state.goals);
  const dailySpend = useAppStore((state) => state.profile.usual_daily_spend);
  const today = useAppStore((state) => state.today);
  return projectCompletion({ checkIns, goals }, goal, { dailySpend, today });
}
