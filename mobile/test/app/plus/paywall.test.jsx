import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../support/createFakeServices';
import { applyChange, getCurrentRouteName, pressControl, renderApp } from '../../support/renderApp';

async function renderPaywall(configureBilling) {
  const services = createFakeServices();
  configureBilling?.(services.billing);
  await renderApp({
    services,
    scenario: 'onboarded',
    route: 'Paywall',
    params: { nextRoute: { name: 'Budget' } },
  });
  return services.billing;
}

test('buying the weekly plan replaces the paywall with nextRoute', async () => {
  const billing = await renderPaywall();

  await pressControl(/Weekly/, 'radio');
  await pressControl('Subscribe');
  expect(await billing.getEntitlement()).toMatchObject({ plan: 'weekly' });
  expect(getCurrentRouteName()).toBe('Budget');

  await pressControl('Back');
  expect(getCurrentRouteName()).toBe('Home');
});

test('no trial is offered to an ineligible account', async () => {
  await renderPaywall((billing) => billing.setTrialEligible(false));

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  expect(screen.queryByText(/free/i)).not.toBeOnTheScreen();
});

test.each([
  ['cancelled', 'Purchase canceled. You weren’t charged.'],
  ['failed', 'That didn’t go through. Please try again.'],
])('a %s purchase stays on the paywall with a message', async (outcome, expectedMessage) => {
  await renderPaywall((billing) => billing.setPurchaseOutcome(outcome));

  await pressControl('Start my free trial');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a pending purchase continues to nextRoute once it is approved', async () => {
  const { approvePendingPurchase } = await renderPaywall((billing) => billing.setPurchaseOutcome('pending'));
  await pressControl('Start my free trial');
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();

  await applyChange(approvePendingPurchase);

  expect(getCurrentRouteName()).toBe('Budget');
});

test('"Try again" loads the prices after the store was unavailable', async () => {
  const { setStoreAvailable } = await renderPaywall((billing) => billing.setStoreAvailable(false));
  setStoreAvailable(true);

  await pressControl('Try again');

  expect(screen.getByText('$39.99 a year')).toBeOnTheScreen();
});

test('"Restore" continues to nextRoute', async () => {
  await renderPaywall((billing) => billing.setRestorablePlan('yearly'));

  await pressControl('Restore');

  expect(getCurrentRouteName()).toBe('Budget');
});
