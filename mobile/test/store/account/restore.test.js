import { buildOrder } from '@doughkeep/core/orders';
import {
  advanceClock,
  createSecondDevice,
  findBackendUser,
  launchSignedInStore,
} from '../../support/accountHelpers';
import { flushPromises, restartStore } from '../../support/launchStore';

async function restoreBackup({ store }, { isAutomatic = true } = {}) {
  await store.getState().restoreBackup(await store.getState().fetchBackup(), { isAutomatic });
  await flushPromises();
}

/** Backs up a device with `sourceScenario`, and signs in on a second one with `targetScenario`. */
async function launchDevices(sourceScenario, targetScenario) {
  const source = await launchSignedInStore({ scenario: sourceScenario });
  await source.store.getState().backUpData();
  const target = await launchSignedInStore({
    services: createSecondDevice(source),
    scenario: targetScenario,
  });
  return { source, target };
}

test('restored orders, check-ins and goals equal the originals after a restart', async () => {
  const { source, target } = await launchDevices('subscriber');

  await restoreBackup(target);

  const { orders, checkIns, goals } = source.store.getState();
  expect((await restartStore(target)).store.getState()).toMatchObject({ orders, checkIns, goals });
});

test('a restore replaces the kitchen together with its photo result', async () => {
  const { source, target } = await launchDevices('streak', 'subscriber');
  source.store.getState().toggleKitchenIngredient('rice');
  await source.store.getState().backUpData();
  target.store.setState({ kitchenIngredientIds: ['milk'], photoIngredientIds: ['milk'] });

  await restoreBackup(target);

  expect(target.store.getState()).toMatchObject({ kitchenIngredientIds: ['rice'], photoIngredientIds: null });
});

test('a restore replaces the goal photos of the device', async () => {
  const { target } = await launchDevices('streak', 'subscriber');

  await restoreBackup(target);

  expect(target.store.getState().goals).toMatchObject([{ photo_file_name: 'photo-3.jpg' }]);
  expect(await target.services.photos.listPhotoNames()).toEqual(['photo-3.jpg']);
});

test('a restore ignores an entitlement and AI consent in the data', async () => {
  const { target } = await launchDevices('subscriber');
  const { fields } = findBackendUser(target).backup.data;
  fields.entitlement = { active: true, plan: 'yearly', expires_at: null };
  fields.profile.ai_allowed = true;

  await restoreBackup(target);

  expect(target.store.getState()).toMatchObject({
    entitlement: { active: false },
    profile: { ai_allowed: false },
  });
});

test.each(['block', 'gym-lock'])(
  'a restore leaves the lock of the %s scenario in force',
  async (scenario) => {
    const { target } = await launchDevices('streak', scenario);

    await restoreBackup(target);

    expect(target.services.appBlocker.isAppBlocked('com.dd.doordash')).toBe(true);
  },
);

test('a restored block keeps ends_at and has no selection', async () => {
  const { source, target } = await launchDevices('block');

  await restoreBackup(target);

  const { ends_at: endsAt } = source.store.getState().block;
  expect(target.store.getState()).toMatchObject({
    block: { ends_at: endsAt },
    lockSelection: { domains: [], package_names: [], picked_apps: null },
  });
});

test('an unconfirmed import is converted to the currency of the backup', async () => {
  const { target } = await launchDevices('streak');
  target.store.getState().changeCurrency('JPY', { shouldConvert: true });
  target.store.getState().addDraftOrder(buildOrder({ id: 'order-1', source: 'manual', total: 4379 }));

  await restoreBackup(target);

  expect(target.store.getState().draftOrders).toMatchObject([{ total: 27_80 }]);
});

test.each([
  { isAutomatic: true, expectedRevision: 2 },
  { isAutomatic: false, expectedRevision: 1 },
])(
  'a day after a restore with isAutomatic=$isAutomatic, the revision is $expectedRevision',
  async ({ isAutomatic, expectedRevision }) => {
    const { target } = await launchDevices('streak');
    await restoreBackup(target, { isAutomatic });

    await advanceClock(target, { days: 1 });

    expect(findBackendUser(target).backup.revision).toBe(expectedRevision);
  },
);

test('a photo that cannot be stored leaves the data of the device unchanged', async () => {
  const { target } = await launchDevices('streak', 'four-day-streak');
  target.services.photos.savePhotoFromBase64 = () => Promise.reject(new Error('No space left on device'));

  await expect(restoreBackup(target)).rejects.toThrow('No space left on device');
  expect(target.store.getState().checkIns).toHaveLength(4);
});

test('fetchBackup resolves null for an account without a backup', async () => {
  const { store } = await launchSignedInStore();

  expect(await store.getState().fetchBackup()).toBeNull();
});

test.each([
  ['a newer version', 'backup_too_new', (data) => ({ ...data, version: data.version + 1 })],
  ['no version', 'backup_corrupt', (data) => ({ ...data, version: undefined })],
  ['an invalid order', 'backup_corrupt', (data) => ({ ...data, fields: { ...data.fields, orders: [{}] } })],
  ['a photo that is not base64', 'backup_corrupt', (data) => ({ ...data, photos: { 'photo-1.jpg': '%' } })],
])('fetchBackup rejects data with %s as %s', async (_, expectedCode, changeData) => {
  const { target } = await launchDevices('streak');
  const { backup } = findBackendUser(target);
  backup.data = changeData(backup.data);

  await expect(target.store.getState().fetchBackup()).rejects.toMatchObject({ code: expectedCode });
});
