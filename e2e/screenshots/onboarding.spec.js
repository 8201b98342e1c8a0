import { captureScreen } from '../support/captureScreen.js';
import { enterText, pressControl } from '../support/openApp.js';

captureScreen('onboarding-welcome-1', {});

captureScreen('onboarding-welcome-2', { prepare: (page) => pressControl(page, 'Next') });

captureScreen('onboarding-welcome-3', {
  async prepare(page) {
    await pressControl(page, 'Next');
    await pressControl(page, 'Next');
  },
});

captureScreen('onboarding-guess', {
  route: 'Guess',
  prepare: (page) => enterText(page, 'Your guess', '2500'),
});

captureScreen('onboarding-guess-error', {
  route: 'Guess',
  prepare: (page) => pressControl(page, 'Continue'),
});

captureScreen('onboarding-currency', {
  route: 'Guess',
  prepare: (page) => pressControl(page, 'Currency: USD'),
});

captureScreen('onboarding-choose-path', { route: 'ChoosePath' });

captureScreen('onboarding-ai-consent', { route: 'AiConsent', params: { nextRouteName: 'Import' } });

captureScreen('onboarding-unconfirmed-deletion', { scenario: 'unconfirmed-deletion' });
