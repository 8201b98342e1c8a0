import { captureScreen } from '../support/captureScreen.js';
import { callFake } from '../support/controlPhone.js';
import { navigateTo, pressControl } from '../support/openApp.js';

function capturePaywall(name, configureStore) {
  captureScreen(name, {
    scenario: 'streak',
    async prepare(page) {
      await configureStore?.(page);
      await navigateTo(page, 'Paywall');
    },
  });
}

capturePaywall('paywall-trial');

capturePaywall('paywall-no-trial', (page) => callFake(page, 'billing', 'setTrialEligible', false));

capturePaywall('paywall-unavailable', (page) => callFake(page, 'billing', 'setStoreAvailable', false));

capturePaywall('paywall-loading', (page) =>
  page.evaluate(() => {
    globalThis.doughkeep.services.billing.getPlans = () => new Promise(() => {});
  }),
);

for (const outcome of ['pending', 'failed', 'cancelled']) {
  captureScreen(`paywall-${outcome}`, {
    scenario: 'streak',
    route: 'Paywall',
    async prepare(page) {
      await callFake(page, 'billing', 'setPurchaseOutcome', outcome);
      await pressControl(page, 'Start my free trial');
    },
  });
}

captureScreen('paywall-settings-subscriber', { scenario: 'block', route: 'Settings' });
