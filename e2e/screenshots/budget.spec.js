import { captureScreen } from '../support/captureScreen.js';
import { callAction, callFake } from '../support/controlPhone.js';
import { pressControl } from '../support/openApp.js';

const NO_BUDGET = { scenario: 'subscriber', route: 'Budget' };
const BUDGET = { scenario: 'budget', route: 'Budget' };

captureScreen('budget-off', NO_BUDGET);

captureScreen('budget-start', {
  ...NO_BUDGET,
  async prepare(page) {
    await pressControl(page, 'Set my budget');
    await pressControl(page, '$70', 'radio');
  },
});

captureScreen('budget-first-week', {
  ...NO_BUDGET,
  prepare: (page) => callAction(page, 'setWeeklyBudget', 70_00),
});

captureScreen('budget-within', BUDGET);

captureScreen('budget-warning', { ...BUDGET, prepare: (page) => callAction(page, 'setWeeklyBudget', 32_00) });

captureScreen('budget-over', { ...BUDGET, prepare: (page) => callAction(page, 'setWeeklyBudget', 20_00) });

captureScreen('budget-change', { ...BUDGET, prepare: (page) => pressControl(page, 'Change budget') });

captureScreen('budget-lapsed', {
  ...BUDGET,
  prepare: (page) => callFake(page, 'billing', 'lapseSubscription'),
});

captureScreen('budget-large-amounts', {
  ...BUDGET,
  async prepare(page) {
    await callAction(page, 'changeCurrency', 'IDR', { shouldConvert: true });
    await callAction(page, 'setWeeklyBudget', 125_000_000_00);
  },
});

captureScreen('budget-home', { scenario: 'budget' });
