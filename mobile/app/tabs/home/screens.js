import { MilestoneScreen } from './MilestoneScreen';

export const HOME_SCREENS = [
  { name: 'Milestone', component: MilestoneScreen, options: { animation: 'fade' } },
];
