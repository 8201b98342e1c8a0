import { fireEvent, screen } from '@testing-library/react-native';
import { CONFETTI_DURATION_MS } from '@/components/Confetti';
import { launchStore } from '../support/launchStore';
import { applyChange, enterText, getCurrentRouteName, pressControl, renderApp } from '../support/renderApp';

test('"No" plays the success haptic once', async () => {
  const { services } = await renderApp({ scenario: 'streak' });

  await pressControl('No');

  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('the seventh clean day opens the milestone screen once', async () => {
  await renderApp({ scenario: 'six-day-streak' });

  await pressControl('No');
  expect(screen.getByRole('heading', { name: '7 clean days' })).toBeOnTheScreen();
  await pressControl('Keep going');

  expect(getCurrentRouteName()).toBe('Home');
});

test('a milestone passed by reminder answers opens its screen on the next launch', async () => {
  const { services, stopStore } = await launchStore({ scenario: 'six-day-streak' });
  await services.reminders.answerReminder({ date: '2027-01-08', ordered: false });
  services.clock.advanceClock({ days: 1 });
  await services.reminders.answerReminder({ date: '2027-01-09', ordered: false });
  stopStore();

  await renderApp({ services });

  expect(screen.getByRole('heading', { name: '7 clean days' })).toBeOnTheScreen();
});

test('the buttons are enabled for the new date when the app stays open past midnight', async () => {
  const { services } = await renderApp({ scenario: 'streak' });
  await pressControl('No');

  await applyChange(() => jest.advanceTimersByTime(CONFETTI_DURATION_MS));
  await applyChange(() => services.clock.setNow('2027-01-09T00:00:00-05:00'));

  expect(screen.getByRole('button', { name: 'No' })).toBeEnabled();
});

test('back-filling yesterday with "Yes" after a "No" today shows 1 day and 20 kept', async () => {
  await renderApp({ scenario: 'missed-yesterday' });

  await applyChange(() => fireEvent.press(screen.getByLabelText('No')));
  await pressControl('Yes, for yesterday');
  await pressControl('Done');

  expect(screen.getByText('1 clean day')).toBeOnTheScreen();
  expect(screen.getByText('$20')).toBeOnTheScreen();
});

test('"Log an order" amends the "No" of today', async () => {
  const { store } = await renderApp({ scenario: 'streak' });

  await pressControl('No');
  await pressControl('Log an order');

  expect(store.getState().checkIns.at(-1)).toEqual({ date: '2027-01-08', ordered: true, credited_amount: 0 });
});

test('"Log an order for yesterday" amends the "No" of yesterday', async () => {
  const { store } = await renderApp({ scenario: 'streak' });

  await pressControl('Log an order for yesterday');

  expect(store.getState().checkIns.at(-1)).toEqual({ date: '2027-01-07', ordered: true, credited_amount: 0 });
});

test('the "No" of yesterday can still be amended after today is answered', async () => {
  await renderApp({ scenario: 'streak' });
  await pressControl('No');

  await pressControl('Log one for yesterday');
  await pressControl('Done');

  expect(screen.getByText('1 clean day')).toBeOnTheScreen();
});

test('"Log an order for yesterday" is disabled during the feedback on a back-filled "No"', async () => {
  await renderApp({ scenario: 'missed-yesterday' });

  await pressControl('No, for yesterday');

  expect(screen.getByRole('button', { name: 'Log an order for yesterday' })).toBeDisabled();
});

test('the order sheet saves a corrected total', async () => {
  const { store } = await renderApp({ scenario: 'streak' });

  await pressControl('Yes');
  await enterText('Order total', '42,50');
  await pressControl('Done');

  expect(store.getState().orders.at(-1).total).toBe(42_50);
});

test('the order sheet shows an error for a total that is not an amount', async () => {
  await renderApp({ scenario: 'streak' });

  await pressControl('Yes');
  await enterText('Order total', 'lots');
  await pressControl('Done');

  expect(screen.getByRole('alert')).toHaveTextContent('That doesn’t look like an amount.');
});

test('undo in the order sheet restores the streak', async () => {
  await renderApp({ scenario: 'streak' });

  await pressControl('Yes');
  await pressControl('Undo, I didn’t order');

  expect(screen.getByText('23 clean days')).toBeOnTheScreen();
});

test('the quick estimate replaces the buttons while usual_daily_spend is null', async () => {
  const { store } = await renderApp({ scenario: 'onboarded' });

  await applyChange(() => store.getState().updateProfile({ usual_daily_spend: null }));

  expect(screen.queryByRole('button', { name: /^No/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'Quick estimate' })).toBeOnTheScreen();
});
