import { AiConsentScreen } from './AiConsentScreen';
import { ChoosePathScreen } from './ChoosePathScreen';
import { GuessScreen } from './GuessScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const ONBOARDING_SCREENS = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'Guess', component: GuessScreen },
  { name: 'ChoosePath', component: ChoosePathScreen },
  { name: 'AiConsent', component: AiConsentScreen },
];
