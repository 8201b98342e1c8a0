import { formatOrdersCsv, MAX_ORDER_FILE_BYTES } from '@doughkeep/core/orderFiles';
import { selectImportStatus } from '@/store/import/selectors';
import { createImageUris, createPickedFile, mockExtractResults } from '../../support/importHelpers';
import { flushPromises, launchStore, restartStore } from '../../support/launchStore';

const UBER_HEADER = 'Restaurant_Name,Request_Time_Local,Order_Status,Order_Price,Currency';

function createUberFile(orderCount) {
  const lines = Array.from(
    { length: orderCount },
    (_, index) => `Diner ${index},2026-03-14T23:41:05.000Z,completed,20,USD`,
  );
  return createPickedFile([UBER_HEADER, ...lines].join('\n'));
}

async function readScreenshots({ store, services }, results) {
  mockExtractResults(services, results);
  await store.getState().enqueueImages('screenshot', createImageUris(results.length));
  await flushPromises();
}

async function launchWithScreenshots(results) {
  const app = await launchStore({ scenario: 'onboarded' });
  await readScreenshots(app, results);
  return app;
}

test('a failed screenshot marks the import as failed and keeps the orders of the others', async () => {
  const { store } = await launchWithScreenshots([[{}], new Error('Unexpected failure')]);

  expect(selectImportStatus(store.getState())).toBe('failed');
  expect(store.getState().draftOrders).toMatchObject([{ restaurant: 'Golden Wok' }]);
});

test('draft orders survive a restart without another request', async () => {
  const { store, services } = await restartStore(await launchWithScreenshots([[{}]]));

  expect(selectImportStatus(store.getState())).toBe('review');
  expect(services.readerApi.extractOrders).toHaveBeenCalledTimes(1);
});

test('a later response carries its year to an overlapping screenshot', async () => {
  const { store } = await launchWithScreenshots([[{ is_year_inferred: true }], [{ date: '2024-12-22' }]]);

  expect(store.getState().draftOrders[0].date).toBe('2024-12-22');
});

test.each(['confirmImport', 'closeImport', 'discardImport'])(
  '%s deletes the screenshots',
  async (actionName) => {
    const { store, services } = await launchWithScreenshots([[{}], new Error('Unexpected failure')]);

    store.getState()[actionName]();
    await flushPromises();

    expect(await services.photos.listPhotoNames()).toEqual([]);
  },
);

test('confirmImport stores each order once when it is called twice', async () => {
  const { store } = await launchWithScreenshots([[{}]]);

  store.getState().confirmImport();
  store.getState().confirmImport();

  expect(store.getState().orders).toMatchObject([{ total: 33_45, source: 'screenshot' }]);
});

test('confirmImport keeps a screenshot that waits for the connection', async () => {
  const app = await launchWithScreenshots([[{}]]);
  app.services.network.setOnline(false);
  await readScreenshots(app, [[{}]]);

  app.store.getState().confirmImport();

  expect(selectImportStatus(app.store.getState())).toBe('pending');
});

test('confirmImport recomputes usual_daily_spend', async () => {
  const { store } = await launchWithScreenshots([[{ total: 450_00 }, { date: '2026-01-01' }]]);

  store.getState().confirmImport();

  expect(store.getState().profile.usual_daily_spend).toBe(5_00);
});

test('changeCurrency converts the draft orders', async () => {
  const { store } = await launchWithScreenshots([[{ total: 20_00 }]]);

  store.getState().changeCurrency('JPY', { shouldConvert: true });

  expect(store.getState().draftOrders[0].total).toBe(3150);
});

test('an exported file imports on another device as the same orders', async () => {
  const { orders } = (await launchStore({ scenario: 'history' })).store.getState();
  const { store } = await launchStore();

  await store.getState().importFiles([createPickedFile(formatOrdersCsv(orders, 'USD'))]);
  store.getState().confirmImport();

  expect(store.getState().orders.map((order) => ({ ...order, import_id: null }))).toEqual(orders);
});

test('importing a file twice adds its orders once', async () => {
  const { store } = await launchStore();

  await store.getState().importFiles([createUberFile(3)]);
  await store.getState().importFiles([createUberFile(3)]);
  store.getState().confirmImport();

  expect(store.getState().orders).toHaveLength(3);
});

test('an order in both Uber Eats formats of one selection is stored once', async () => {
  const { store } = await launchStore();
  const legacyFile = createPickedFile(
    'Order ID,Order Time,Order Status,Order Price,Currency\no-1,2026-03-15 04:10:40 +0000 UTC,completed,20,USD',
  );

  await store.getState().importFiles([createUberFile(1), legacyFile]);
  store.getState().confirmImport();

  expect(store.getState().orders).toMatchObject([
    { time: '23:41', file_instant: '2026-03-15T04:10:00.000Z' },
  ]);
});

test('a file that finishes loading after deleteEverything adds no drafts', async () => {
  const { store } = await launchStore();

  await Promise.all([store.getState().importFiles([createUberFile(1)]), store.getState().deleteEverything()]);

  expect(store.getState().draftOrders).toEqual([]);
});

test('importFiles refuses a file of more than 10,000 orders', async () => {
  const { store } = await launchStore();

  const { isOverLimit } = await store.getState().importFiles([createUberFile(10_001)]);

  expect(isOverLimit).toBe(true);
  expect(store.getState().draftOrders).toEqual([]);
});

test('importFiles reports an oversized file without loading it', async () => {
  const { store } = await launchStore();
  const file = { ...createUberFile(1), size: MAX_ORDER_FILE_BYTES + 1 };

  const { failures } = await store.getState().importFiles([file]);

  expect(failures).toMatchObject([{ code: 'file_too_large' }]);
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('importFiles keeps the orders of the other files when one cannot be loaded', async () => {
  const { store } = await launchStore();
  const brokenFile = createUberFile(1);
  brokenFile.readBytes.mockRejectedValue(new Error('Permission denied'));

  const outcome = await store.getState().importFiles([brokenFile, createUberFile(2)]);

  expect(outcome).toMatchObject({ orderCount: 2, failures: [{ code: 'not_loaded' }] });
});
