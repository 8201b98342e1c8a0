import { findWeeklyBudget } from '@doughkeep/core/budget';
import { launchStore } from '../../support/launchStore';
import { enterForeground, expectUnlocked } from '../../support/lockHelpers';

const SUNDAY = '2027-01-10';
const NEXT_MONDAY = '2027-01-11';

function getBudget(store, date) {
  return findWeeklyBudget(store.getState().budgetChanges, date);
}

test('after a lapse, the budget ends with the current week', async () => {
  const { store, services } = await launchStore({ scenario: 'budget' });

  services.billing.lapseSubscription();

  expect([getBudget(store, SUNDAY), getBudget(store, NEXT_MONDAY)]).toEqual([80_00, null]);
});

test('resubscribing within the week keeps the budget going', async () => {
  const { store, services } = await launchStore({ scenario: 'budget' });
  services.billing.lapseSubscription();

  services.billing.startSubscription('weekly');

  expect(getBudget(store, NEXT_MONDAY)).toBe(80_00);
});

test('setWeeklyBudget is refused without a subscription', async () => {
  const { store } = await launchStore({ scenario: 'onboarded' });

  store.getState().setWeeklyBudget(50_00);

  expect(getBudget(store, SUNDAY)).toBeNull();
});

test('changeCurrency rescales the budget', async () => {
  const { store } = await launchStore({ scenario: 'budget' });

  store.getState().changeCurrency('JPY', { shouldConvert: false });

  expect(getBudget(store, SUNDAY)).toBe(80);
});

test('going over budget blocks nothing', async () => {
  const { store, services } = await launchStore({ scenario: 'lock-selection' });
  store.getState().setWeeklyBudget(1_00);

  store.getState().answerCheckIn({ date: '2027-01-08', ordered: true });
  await enterForeground(services);

  expectUnlocked(services);
});
