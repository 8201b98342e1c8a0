import { buildOrder } from '@doughkeep/core/orders';
import { launchStore, restartStore } from '../../support/launchStore';

const ESTIMATE = { orders_per_week: 3, avg_order: 30_00, years: 2 };
const LONG_HISTORY_DATES = ['2026-01-01', '2026-11-01', '2027-01-01'];
const SHORT_HISTORY_DATES = ['2026-12-01', '2027-01-01'];

/** Appends a $900 order for each of `dates`, as a confirmed import does. */
function importOrders(store, dates) {
  const newOrders = dates.map((date) => buildOrder({ id: date, date, total: 900_00, source: 'screenshot' }));
  store.setState(({ orders }) => ({ orders: [...orders, ...newOrders] }));
  store.getState().refreshDailySpend();
}

async function launchWithImport(dates) {
  const app = await launchStore();
  importOrders(app.store, dates);
  return app;
}

function getDailySpend(store) {
  return store.getState().profile.usual_daily_spend;
}

test('an import that spans 90 days sets the daily spend and its basis', async () => {
  const { store } = await launchWithImport(LONG_HISTORY_DATES);

  expect(getDailySpend(store)).toBe(20_00);
  expect(store.getState().dailySpendBasis).toEqual({
    source: 'orders',
    total: 1800_00,
    day_count: 90,
    calculated_on: '2027-01-08',
  });
});

test('the daily spend ignores elapsed time, order edits and check-ins', async () => {
  const app = await launchWithImport(LONG_HISTORY_DATES);

  app.services.clock.advanceClock({ days: 60 });
  app.store.getState().deleteOrder('2027-01-01');
  app.store.getState().answerCheckIn({ date: '2027-03-09', ordered: true });
  const { store } = await restartStore(app);

  expect(getDailySpend(store)).toBe(20_00);
});

test('an import that spans under 90 days sets no daily spend before the whole-history answer', async () => {
  const { store } = await launchWithImport(SHORT_HISTORY_DATES);

  expect(getDailySpend(store)).toBeNull();
});

test.each([
  [true, 20_00],
  [false, null],
])('answerWholeHistory(%s) sets the daily spend to %s', async (isWholeHistory, expectedAmount) => {
  const { store } = await launchWithImport(SHORT_HISTORY_DATES);

  store.getState().answerWholeHistory(isWholeHistory);

  expect(getDailySpend(store)).toBe(expectedAmount);
});

test.each([
  [true, 20_00],
  [false, 12_82],
])(
  'saveEstimate after answerWholeHistory(%s) sets the daily spend to %s',
  async (isWholeHistory, expectedAmount) => {
    const { store } = await launchWithImport(SHORT_HISTORY_DATES);
    store.getState().answerWholeHistory(isWholeHistory);

    store.getState().saveEstimate(ESTIMATE);

    expect(getDailySpend(store)).toBe(expectedAmount);
  },
);

test.each([
  [60, 20_00],
  [120, 12_82],
])('saveEstimate %i days after an import leaves a daily spend of %i', async (days, expectedAmount) => {
  const { store, services } = await launchWithImport(LONG_HISTORY_DATES);
  services.clock.advanceClock({ days });

  store.getState().saveEstimate(ESTIMATE);

  expect(getDailySpend(store)).toBe(expectedAmount);
});

test('another import invalidates the whole-history answer', async () => {
  const { store } = await launchWithImport(SHORT_HISTORY_DATES);
  store.getState().answerWholeHistory(false);

  importOrders(store, ['2026-11-15']);

  expect(store.getState().historyStatus).toBe('unconfirmed');
});

test('an import without a recent order keeps the daily spend once check-ins have begun', async () => {
  const { store, services } = await launchWithImport(LONG_HISTORY_DATES);
  store.getState().answerCheckIn({ date: '2027-01-08', ordered: false });
  services.clock.advanceClock({ days: 120 });

  importOrders(store, ['2025-06-01']);

  expect(getDailySpend(store)).toBe(20_00);
});

test('the estimate, the basis and a pending question survive a restart', async () => {
  const app = await launchWithImport(SHORT_HISTORY_DATES);
  app.store.getState().saveEstimate(ESTIMATE);

  const { store } = await restartStore(app);

  expect(store.getState()).toMatchObject({
    estimate: ESTIMATE,
    dailySpendBasis: { source: 'estimate', total: 9360_00, day_count: 730 },
    historyStatus: 'unconfirmed',
  });
});

test('changeCurrency converts the estimate and the basis', async () => {
  const { store } = await launchStore({ scenario: 'estimate' });

  store.getState().changeCurrency('JPY', { shouldConvert: true });

  expect(store.getState()).toMatchObject({
    estimate: { orders_per_week: 3, avg_order: 4725, years: 2 },
    dailySpendBasis: { total: 1_474_200, day_count: 730 },
  });
});
