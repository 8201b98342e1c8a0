import { screen } from '@testing-library/react-native';
import { enterText, getCurrentRouteName, pressControl, renderApp } from '../../support/renderApp';

function renderSpending(scenario, tab) {
  return renderApp({ scenario, route: 'Spending', params: { tab } });
}

test('selecting a period limits the figures to its orders', async () => {
  await renderSpending('relapse');

  await pressControl('This month', 'radio');

  expect(screen.getByText('1 order Jan 7, 2027')).toBeOnTheScreen();
  expect(screen.queryByText('Top cuisines')).toBeNull();
});

test('the monthly chart pages back by six months', async () => {
  await renderSpending('history');

  await pressControl('Earlier months');

  expect(screen.getByLabelText(/^February 2026: \$\d+\. .* July 2026: \$\d+$/)).toBeOnTheScreen();
});

test.each([
  ['estimate', 'That’s your $9,360 estimate, spread over its 730 days.'],
  ['history', 'That’s $1,800 of orders, spread over the 90 days up to Dec 15, 2026.'],
])('the daily spend card states its basis in the %s scenario', async (scenario, expectedText) => {
  await renderSpending(scenario);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('closing a replayed Reveal returns to Your spending', async () => {
  await renderSpending('estimate');

  await pressControl('Replay your Reveal');
  await pressControl('Close');

  expect(getCurrentRouteName()).toBe('Spending');
});

test('a search hides the orders that do not match', async () => {
  await renderSpending('short-history', 'orders');

  await enterText('Search orders', 'maki');

  expect(screen.getByText('Maki House')).toBeOnTheScreen();
  expect(screen.queryByText('Golden Wok')).toBeNull();
});

test('the list shows an edited total after the order is saved', async () => {
  await renderSpending('estimate-and-order', 'orders');

  await pressControl('Check-in order');
  await enterText('Total paid', '42,50');
  await pressControl('Save order');

  expect(screen.getByRole('button', { name: 'Check-in order' })).toHaveTextContent(/\$42\.50/);
});

test('the date of a check-in order cannot be changed', async () => {
  await renderSpending('estimate-and-order', 'orders');

  await pressControl('Check-in order');

  expect(screen.getByRole('button', { name: /^Date/ })).toBeDisabled();
});

test('deleting a check-in order keeps the check-in', async () => {
  const { store } = await renderSpending('estimate-and-order', 'orders');

  await pressControl('Check-in order');
  await pressControl('Delete order');
  await pressControl('Delete');

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
  expect(store.getState().checkIns).toEqual([{ date: '2027-01-08', ordered: true, credited_amount: 0 }]);
});

test('the calendar tab keeps the best streak and the lifetime money kept after a relapse', async () => {
  await renderSpending('relapse', 'calendar');

  expect(screen.getByLabelText('January 7: ordered')).toBeOnTheScreen();
  expect(screen.getByText('22 days')).toBeOnTheScreen();
  expect(screen.getByText('$440')).toBeOnTheScreen();
});
