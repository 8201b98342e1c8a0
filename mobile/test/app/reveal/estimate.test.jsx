import { screen } from '@testing-library/react-native';
import { getCurrentRouteName, pressControl, renderApp } from '../../support/renderApp';
import { enterEstimate } from '../../support/revealSteps';

test('the total follows the typed text, with decimal commas, before it is submitted', async () => {
  await renderApp({ route: 'Estimate' });

  await enterEstimate({ ordersPerWeek: '2,5', averageOrder: '19,50', years: '2' });

  expect(screen.getByText('$5,070')).toBeOnTheScreen();
});

test('a suggestion replaces one field of the saved estimate', async () => {
  await renderApp({ scenario: 'estimate', route: 'Estimate' });

  await pressControl('$50', 'radio');

  expect(screen.getByText('$15,600')).toBeOnTheScreen();
});

test('a value past its limit shows an error and saves nothing', async () => {
  const { store } = await renderApp({ route: 'Estimate' });

  await enterEstimate({ years: '2019' });
  await pressControl('Reveal my total');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter up to 30 years.');
  expect(store.getState().estimate).toBeNull();
});

test('going back with unsaved answers leaves only after the discard is confirmed', async () => {
  await renderApp({ route: 'Estimate' });
  await enterEstimate();

  await pressControl('Back');
  expect(getCurrentRouteName()).toBe('Estimate');

  await pressControl('Discard');
  expect(getCurrentRouteName()).toBe('Welcome');
});

test('beside imported orders, saving sets the daily spend without opening the Reveal', async () => {
  const { store } = await renderApp({ scenario: 'totals-only', route: 'Estimate' });

  await enterEstimate();
  await pressControl('Save estimate');

  expect(getCurrentRouteName()).toBe('Home');
  expect(store.getState().profile.usual_daily_spend).toBe(12_82);
});
