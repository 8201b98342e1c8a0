import {
  advanceClock,
  answerToday,
  createSecondDevice,
  deferNextResponse,
  failNextRequest,
  findBackendUser,
  launchSignedInStore,
  revokeSessions,
  signIn,
  switchToOtherAccount,
} from '../../support/accountHelpers';
import { flushPromises, restartStore } from '../../support/launchStore';

async function launchWithBackup(scenario = 'streak') {
  const app = await launchSignedInStore({ scenario });
  await app.store.getState().backUpData();
  return app;
}

/** A second device with 4 check-ins, whose account has a backup with 23. */
async function launchSecondDevice() {
  const services = createSecondDevice(await launchWithBackup());
  return launchSignedInStore({ services, scenario: 'four-day-streak' });
}

describe('contents', () => {
  test('a backup holds only the listed fields', async () => {
    const { fields } = findBackendUser(await launchWithBackup('block')).backup.data;

    expect(Object.keys(fields).sort()).toEqual([
      'block',
      'budgetChanges',
      'checkIns',
      'dailySpendBasis',
      'estimate',
      'goals',
      'gymMode',
      'historyStatus',
      'isVegetarian',
      'kitchenIngredientIds',
      'orders',
      'profile',
      'shoppingLists',
    ]);
  });

  test.each(['block', 'gym-lock'])(
    'a backup of the %s scenario holds no device-only value',
    async (scenario) => {
      const { data } = findBackendUser(await launchWithBackup(scenario)).backup;

      expect(JSON.stringify(data.fields)).not.toMatch(
        /token|com\.dd\.doordash|yearly|ai_allowed|user_id|workout|lock_until/,
      );
    },
  );

  test('a missing photo file is omitted', async () => {
    const app = await launchSignedInStore();
    await app.services.photos.deletePhotos(['photo-1.jpg']);

    await app.store.getState().backUpData();

    expect(findBackendUser(app).backup.data.photos).toStrictEqual({});
  });

  test('data over 10 MB is refused without a request', async () => {
    const { store, services } = await launchSignedInStore();
    services.photos.readPhotoAsBase64 = async () => 'A'.repeat(10 * 1024 * 1024);

    expect(await store.getState().backUpData()).toBe('payload_too_large');
    expect(services.accountApi.uploadBackup).not.toHaveBeenCalled();
  });
});

describe('automatic backup', () => {
  test.each([
    { hours: 23, expectedRevision: 1 },
    { hours: 24, expectedRevision: 2 },
  ])('the revision is $expectedRevision after $hours hours', async ({ hours, expectedRevision }) => {
    const app = await launchWithBackup();

    await advanceClock(app, { hours });
    await advanceClock(app, { minutes: 1 });

    expect(findBackendUser(app).backup.revision).toBe(expectedRevision);
  });

  test('nothing is uploaded after setAutomaticBackup(false)', async () => {
    const app = await launchWithBackup();
    app.store.getState().setAutomaticBackup(false);

    await advanceClock(app, { days: 2 });

    expect(findBackendUser(app).backup.revision).toBe(1);
  });

  test('a manual backup does not switch it on again', async () => {
    const { store } = await launchWithBackup();
    store.getState().setAutomaticBackup(false);

    await store.getState().backUpData();

    expect(store.getState().backupStatus.is_automatic).toBe(false);
  });

  test.each([
    { minutes: 59, expectedInstant: '2027-01-09T00:30:00.000Z' },
    { minutes: 60, expectedInstant: '2027-01-10T01:30:00.000Z' },
  ])(
    'updated_at is $expectedInstant at $minutes minutes after a failure',
    async ({ minutes, expectedInstant }) => {
      const app = await launchWithBackup();
      failNextRequest(app.services.accountApi.uploadBackup);
      await advanceClock(app, { days: 1 });

      await advanceClock(app, { minutes });

      expect(findBackendUser(app).backup.updated_at).toBe(expectedInstant);
    },
  );

  test('an upload that got a 401 is repeated at the next sign-in', async () => {
    const app = await launchWithBackup();
    revokeSessions(app);
    await advanceClock(app, { days: 1 });

    await signIn(app);

    expect(findBackendUser(app).backup.revision).toBe(2);
  });

  test('deleteBackup ends it', async () => {
    const app = await launchWithBackup();
    await app.store.getState().deleteBackup();

    await advanceClock(app, { days: 2 });

    expect(findBackendUser(app).backup).toBeNull();
  });

  test('it does not recreate a backup that another device deleted', async () => {
    const app = await launchWithBackup();
    const otherDevice = await launchSignedInStore({ services: createSecondDevice(app) });
    await otherDevice.store.getState().deleteBackup();

    await advanceClock(app, { days: 2 });

    expect(findBackendUser(app).backup).toBeNull();
  });
});

describe('revisions', () => {
  test('base_revision is 0 after deleteBackup, and then the returned revision', async () => {
    const { store, services } = await launchWithBackup();
    await store.getState().deleteBackup();

    await store.getState().backUpData();
    await store.getState().backUpData();

    const baseRevisions = services.accountApi.uploadBackup.mock.calls.map(([upload]) => upload.base_revision);
    expect(baseRevisions).toEqual([0, 0, 2]);
  });

  test('a retry after a lost response and a restart stores the current data', async () => {
    const firstLaunch = await launchSignedInStore();
    const { dropResponse } = deferNextResponse(firstLaunch.services.accountApi.uploadBackup);
    firstLaunch.store.getState().backUpData();
    await flushPromises();
    dropResponse();
    const app = await restartStore(firstLaunch);
    await answerToday(app, { ordered: false });

    await app.store.getState().backUpData();

    expect(findBackendUser(app).backup.data.fields.checkIns).toHaveLength(24);
  });

  test('a retry after a request that the backend did not store uploads once', async () => {
    const app = await launchSignedInStore();
    failNextRequest(app.services.accountApi.uploadBackup);
    await app.store.getState().backUpData();

    await app.store.getState().backUpData();

    expect(findBackendUser(app).backup.revision).toBe(1);
  });

  test('backUpData does not replace the backup of another device', async () => {
    const app = await launchSecondDevice();

    expect(await app.store.getState().backUpData()).toBe('backup_conflict');
    expect(findBackendUser(app).backup.data.fields.checkIns).toHaveLength(23);
  });

  test('overwriteBackup replaces the given revision', async () => {
    const app = await launchSecondDevice();

    await app.store.getState().overwriteBackup(1);

    expect(findBackendUser(app).backup.data.fields.checkIns).toHaveLength(4);
  });

  test('overwriteBackup does not replace a later revision', async () => {
    const app = await launchSecondDevice();
    findBackendUser(app).backup.revision = 2;

    expect(await app.store.getState().overwriteBackup(1)).toBe('backup_conflict');
  });
});

describe('change of account', () => {
  test('a backup that is still reading photos is not uploaded to the next account', async () => {
    const app = await launchSignedInStore();
    app.services.photos.readPhotoAsBase64 = jest.fn(async () => 'AAAA');
    const { deliverResponse } = deferNextResponse(app.services.photos.readPhotoAsBase64);
    const backup = app.store.getState().backUpData();
    await switchToOtherAccount(app);

    deliverResponse();
    await backup;

    expect(app.services.accountApi.uploadBackup).not.toHaveBeenCalled();
  });

  test('a late upload response does not start automatic backup for the next account', async () => {
    const app = await launchSignedInStore();
    const { deliverResponse } = deferNextResponse(app.services.accountApi.uploadBackup);
    const backup = app.store.getState().backUpData();
    await flushPromises();
    await switchToOtherAccount(app);

    deliverResponse();
    await backup;

    expect(app.store.getState().backupStatus).toMatchObject({ revision: 0, is_automatic: false });
  });
});
