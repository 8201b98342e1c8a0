import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, restartApp } from '../support/renderApp';

test('"No" on a 4-day streak with a usual spend of 20 shows 5 days and 20 more kept', async () => {
  await renderApp({ scenario: 'four-day-streak' });
  expect(screen.getByText('$80')).toBeOnTheScreen();

  await pressControl('No');

  expect(screen.getByText('5 clean days')).toBeOnTheScreen();
  expect(screen.getByText('$100')).toBeOnTheScreen();
});

test('"Yes" on an active streak resets it to 0 and records a check-in order', async () => {
  const { store } = await renderApp({ scenario: 'four-day-streak' });

  await pressControl('Yes');
  await pressControl('Done');

  expect(screen.getByText('0 clean days')).toBeOnTheScreen();
  expect(screen.getByText('$0')).toBeOnTheScreen();
  expect(store.getState().orders.at(-1)).toMatchObject({
    source: 'checkin',
    date: '2027-01-08',
    total: 31_11,
  });
});

test('the buttons are disabled on the date of a check-in, also after a restart', async () => {
  const app = await renderApp({ scenario: 'four-day-streak' });

  await pressControl('No');
  await restartApp(app);

  expect(screen.getByRole('button', { name: 'Yes' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'No' })).toBeDisabled();
});
