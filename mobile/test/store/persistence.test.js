import { buildOrder, MAX_RESTAURANT_LENGTH } from '@doughkeep/core/orders';
import { selectPersistedFields } from '@/store/persistence/createPersistence';
import { createFakeServices } from '../support/createFakeServices';
import { flushPromises, launchStore, restartStore } from '../support/launchStore';

const MANIFEST_KEY = 'doughkeep/manifest';
const NEW_ORDER = buildOrder({ id: 'new-order', total: 1500, source: 'manual' });

function findEntryKey(entries, field) {
  return [...entries.keys()].find((key) => key.startsWith(`doughkeep/entry/${field}/`));
}

function changeOrdersAndProfile(store) {
  store.setState(({ orders, profile }) => ({
    orders: [...orders, NEW_ORDER],
    profile: { ...profile, guess_amount: 1 },
  }));
}

test('a restart restores every persisted field', async () => {
  const launch = await launchStore({ scenario: 'history' });
  const expectedFields = selectPersistedFields(launch.store.getState());

  const { store } = await restartStore(launch);

  expect(selectPersistedFields(store.getState())).toEqual(expectedFields);
});

test.each([0, 1, 2])(
  'a save interrupted after %i writes leaves the previous state whole',
  async (writeCount) => {
    const launch = await launchStore({ scenario: 'history' });
    const expectedFields = selectPersistedFields(launch.store.getState());
    launch.services.storage.failAfterWrites(writeCount);

    changeOrdersAndProfile(launch.store);
    const { store } = await restartStore(launch);

    expect(selectPersistedFields(store.getState())).toEqual(expectedFields);
  },
);

test('the save after a failed save includes the earlier change', async () => {
  const launch = await launchStore({ scenario: 'onboarded' });
  launch.services.storage.failAfterWrites(1);
  changeOrdersAndProfile(launch.store);
  await flushPromises();
  launch.services.storage.failAfterWrites(Infinity);

  launch.store.getState().updateProfile({ ai_allowed: false });
  const { store } = await restartStore(launch);

  expect(store.getState().orders).toEqual([NEW_ORDER]);
});

test('appending to 10,000 hydrated orders writes one order entry', async () => {
  const { store, services } = await restartStore(await launchStore({ scenario: 'ten-thousand-orders' }));
  services.storage.writtenKeys.length = 0;

  changeOrdersAndProfile(store);
  await flushPromises();

  expect(services.storage.writtenKeys.filter((key) => key.includes('/orders/'))).toHaveLength(1);
});

test('no entry exceeds 1 MB with 10,000 orders of the longest restaurant name', async () => {
  const { store, services } = await launchStore({ scenario: 'ten-thousand-orders' });
  const restaurant = '麺'.repeat(MAX_RESTAURANT_LENGTH);

  store.setState(({ orders }) => ({ orders: orders.map((order) => ({ ...order, restaurant })) }));
  await flushPromises();

  const byteCounts = [...services.storage.entries.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

test('a save removes the entries that it replaces', async () => {
  const { store, services } = await launchStore({ scenario: 'history' });
  const expectedEntryCount = services.storage.entries.size;

  changeOrdersAndProfile(store);
  await flushPromises();

  expect(services.storage.entries.size).toBe(expectedEntryCount);
});

test('a value that fails its schema is not saved', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const launch = await launchStore({ scenario: 'onboarded' });

  launch.store.getState().updateProfile({ guess_amount: NaN });
  const { store } = await restartStore(launch);
  consoleError.mockRestore();

  expect(store.getState().profile.guess_amount).toBe(250000);
});

test('hydration deletes a photo that no field refers to', async () => {
  const launch = await launchStore({ scenario: 'onboarded' });
  await launch.services.photos.savePhoto('file:///abandoned.jpg');

  const { services } = await restartStore(launch);

  expect(await services.photos.listPhotoNames()).toEqual([]);
});

describe.each([
  ['a truncated manifest', 'unreadable', (entries) => entries.set(MANIFEST_KEY, '{"version":')],
  ['a missing manifest', 'unreadable', (entries) => entries.delete(MANIFEST_KEY)],
  ['a truncated entry', 'unreadable', (entries) => entries.set(findEntryKey(entries, 'orders'), '[{"id"')],
  ['a missing entry', 'unreadable', (entries) => entries.delete(findEntryKey(entries, 'orders'))],
  [
    'an entry of the wrong shape',
    'unreadable',
    (entries) => entries.set(findEntryKey(entries, 'profile'), '{}'),
  ],
  ['a newer version', 'newer_version', (entries) => entries.set(MANIFEST_KEY, '{"version":99}')],
])('storage with %s', (_, expectedStatus, corruptEntries) => {
  async function launchWithCorruptStorage() {
    const launch = await launchStore({ scenario: 'history' });
    corruptEntries(launch.services.storage.entries);
    const expectedEntries = new Map(launch.services.storage.entries);
    return { ...(await restartStore(launch)), expectedEntries };
  }

  test(`sets storageStatus to ${expectedStatus}`, async () => {
    const { store } = await launchWithCorruptStorage();

    expect(store.getState().storageStatus).toBe(expectedStatus);
  });

  test('is never overwritten', async () => {
    const { store, services, expectedEntries } = await launchWithCorruptStorage();

    changeOrdersAndProfile(store);
    await store.getState().saveState();

    expect(services.storage.entries).toEqual(expectedEntries);
  });
});

test.each([1, 2])('a first save interrupted after %i writes leads to a first launch', async (writeCount) => {
  const services = createFakeServices();
  services.storage.failAfterWrites(writeCount);
  const launch = await launchStore({ services });

  changeOrdersAndProfile(launch.store);
  const { store } = await restartStore(launch);

  expect(store.getState()).toMatchObject({ storageStatus: 'ready', orders: [] });
});
