import { screen } from '@testing-library/react-native';
import { enterText, pressControl, renderApp } from '../support/renderApp';

async function openImportWithoutConsent() {
  const app = await renderApp({ route: 'ChoosePath' });
  await pressControl(/Import screenshots/);
  await pressControl('Not now');
  return app;
}

test('Import with AI not allowed makes no network call and offers manual entry', async () => {
  const { services } = await openImportWithoutConsent();

  expect(screen.getByRole('button', { name: 'Enter orders by hand' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose up to 30 screenshots' })).toBeNull();
  expect(services.readerApi.fetchReader).not.toHaveBeenCalled();
  expect(services.readerApi.extractOrders).not.toHaveBeenCalled();
});

test('an order entered by hand is stored with AI not allowed', async () => {
  const { store } = await openImportWithoutConsent();

  await pressControl('Enter orders by hand');
  await enterText('Total paid', '24.50');
  await enterText('Restaurant', 'Pizza Hut');
  await pressControl('Save order');
  await pressControl('Confirm 1 order');

  expect(store.getState().orders).toMatchObject([
    { restaurant: 'Pizza Hut', cuisine: 'Pizza', date: '2027-01-08', total: 24_50, source: 'manual' },
  ]);
});

test('allowing AI from Import offers the screenshot picker', async () => {
  await openImportWithoutConsent();

  await pressControl('Turn on AI reading');
  await pressControl('Allow AI');

  expect(screen.getByRole('button', { name: 'Choose up to 30 screenshots' })).toBeOnTheScreen();
});
