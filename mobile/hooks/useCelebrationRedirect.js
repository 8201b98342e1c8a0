import { isGoalCompleted } from '@doughkeep/core/goals';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppStore } from '@/context/StoreContext';

function selectUnseenGoalId({ goals }) {
  return goals.find((goal) => isGoalCompleted(goal) && !goal.is_completion_seen)?.id;
}

/** Opens the screen of a reached milestone or a newly completed goal while the caller is focused. */
export function useCelebrationRedirect() {
  const navigation = useNavigation();
  const milestone = useAppStore((state) => state.reachedMilestone);
  const goalId = useAppStore(selectUnseenGoalId);
  const markMilestoneSeen = useAppStore((state) => state.markMilestoneSeen);
  const markGoalCompletionSeen = useAppStore((state) => state.markGoalCompletionSeen);

  useFocusEffect(
    useCallback(() => {
      if (goalId) {
        navigation.navigate('GoalCompleted', { goalId });
        markGoalCompletionSeen(goalId);
      } else if (milestone) {
        navigation.navigate('Milestone', { milestone });
        markMilestoneSeen();
      }
    }, [goalId, markGoalCompletionSeen, markMilestoneSeen, milestone, navigation]),
  );
}
