import { screen } from '@testing-library/react-native';
import { mockScreenshots } from '../support/importHelpers';
import { enterText, getCurrentRouteName, pressControl, renderApp } from '../support/renderApp';

async function openReview(screenshots) {
  const app = await renderApp({ scenario: 'onboarded', route: 'Import' });
  mockScreenshots(app.services, screenshots);
  await pressControl('Choose up to 30 screenshots');
  return app;
}

test('counting a duplicate adds it to the running total', async () => {
  await openReview([[{}], [{}]]);

  await pressControl('Count it');

  expect(screen.getByText('$66.90')).toBeOnTheScreen();
});

test('editing a total changes the running total', async () => {
  await openReview([[{}, { restaurant: 'Maki House', total: 10_00 }]]);

  await pressControl(/Golden Wok/);
  await enterText('Total paid', '20,25');
  await pressControl('Save order');

  expect(screen.getByText('$30.25')).toBeOnTheScreen();
});

test('deleting an order removes it from the count', async () => {
  await openReview([[{}, { restaurant: 'Maki House' }]]);

  await pressControl(/Golden Wok/);
  await pressControl('Delete order');
  await pressControl('Delete');

  expect(screen.getByRole('button', { name: 'Confirm 1 order' })).toBeOnTheScreen();
});

test('"Add the date" moves an undated order under its month', async () => {
  await openReview([[{ date: null }]]);

  await pressControl('Add the date');
  await pressControl('A year earlier');
  await pressControl('January 15, 2026', 'radio');

  expect(screen.getByRole('heading', { name: 'January 2026' })).toBeOnTheScreen();
});

test('the assumed year changes for every order of a screenshot', async () => {
  const rows = ['2026-12-22', '2026-11-03'].map((date) => ({ date, is_year_inferred: true }));
  const { store } = await openReview([rows]);

  await pressControl(/We assumed 2026/);
  await pressControl('Decrease the year of Nov 3 to Dec 22');

  expect(store.getState().draftOrders.map((draft) => draft.date)).toEqual(['2025-12-22', '2025-11-03']);
});

test('confirming asks before it drops a foreign order', async () => {
  const { store } = await openReview([[{}, { currency: 'AED', total: 45_00 }]]);

  await pressControl('Confirm 1 order');
  expect(store.getState().orders).toEqual([]);
  await pressControl('Leave out and continue');

  expect(store.getState().orders).toMatchObject([{ total: 33_45 }]);
});

test('discarding the import stores nothing and leaves Review', async () => {
  const { store } = await openReview([[{}]]);

  await pressControl('Discard this import');
  await pressControl('Discard import');

  expect(store.getState()).toMatchObject({ orders: [], draftOrders: [] });
  expect(getCurrentRouteName()).toBe('Import');
});

test('a review of 2,000 orders mounts only its first rows', async () => {
  await renderApp({ scenario: 'import-two-thousand-orders', route: 'Review' });

  expect(screen.getAllByText('Golden Wok').length).toBeLessThan(10);
});
