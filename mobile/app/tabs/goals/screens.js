import { GoalCompletedScreen } from './GoalCompletedScreen';

export const GOAL_SCREENS = [
  { name: 'GoalCompleted', component: GoalCompletedScreen, options: { animation: 'fade' } },
];
