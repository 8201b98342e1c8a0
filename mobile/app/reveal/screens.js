import { EstimateScreen } from './estimate/EstimateScreen';
import { RevealScreen } from './RevealScreen';
import { WholeHistoryScreen } from './WholeHistoryScreen';

export const REVEAL_SCREENS = [
  { name: 'Estimate', component: EstimateScreen },
  // A horizontal swipe turns the page, so it must not also dismiss the screen.
  {
    name: 'Reveal',
    component: RevealScreen,
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
  { name: 'WholeHistory', component: WholeHistoryScreen },
];
