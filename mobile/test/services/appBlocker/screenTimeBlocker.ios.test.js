import { createAppBlocker } from '@/services/appBlocker/createAppBlocker';
import { createFakeScreenTime } from './createFakeScreenTime';

const mockNativeModule = {};
jest
  .spyOn(jest.requireMock('expo-modules-core'), 'requireOptionalNativeModule')
  .mockReturnValue(mockNativeModule);

const DEADLINE = new Date(2027, 0, 29, 20, 14, 30);
const AFTER_DEADLINE = new Date(2027, 0, 29, 20, 15);
const EXTENDED_DEADLINE = new Date(2027, 3, 8);

function createSelection({ token = 'app:doordash', domains = ['doordash.com'] } = {}) {
  return { picked_apps: token && { token }, package_names: [], domains };
}

function createLock({ selection = createSelection(), deadline = DEADLINE } = {}) {
  const message = { title: 'Blocked by Doughkeep', body: 'Opens again on January 29.' };
  return { selection, deadline: deadline.toISOString(), message };
}

function setUpBlocker() {
  const { system, nativeModule, fireCallback } = createFakeScreenTime();
  Object.assign(mockNativeModule, nativeModule);
  return { appBlocker: createAppBlocker(), system, fireCallback };
}

describe('permission', () => {
  test('requestPermission polls until the status leaves notDetermined', async () => {
    const { appBlocker, system } = setUpBlocker();
    system.authorizationStatus = 0;

    const status = appBlocker.requestPermission();
    await jest.advanceTimersByTimeAsync(250);
    system.authorizationStatus = 2;
    await jest.runAllTimersAsync();

    expect(await status).toBe('granted');
  });

  test('requestPermission returns denied when the request throws and the status is stale', async () => {
    const { appBlocker } = setUpBlocker();
    mockNativeModule.requestAuthorization = jest.fn().mockRejectedValue(new Error('authorizationCanceled'));

    expect(await appBlocker.requestPermission()).toBe('denied');
  });
});

describe('applyLock', () => {
  test('shields the picked apps and filters the domains', async () => {
    const { appBlocker, system } = setUpBlocker();

    expect(await appBlocker.applyLock(createLock())).toBe(true);
    expect(system).toMatchObject({ shielded: ['app:doordash'], filteredDomains: ['doordash.com'] });
  });

  test.each([
    ['only apps', true, { domains: [] }],
    ['only domains', true, { token: null }],
    ['no entries', false, { token: null, domains: [] }],
  ])('with %s returns %s', async (_description, expectedResult, entries) => {
    const { appBlocker } = setUpBlocker();

    expect(await appBlocker.applyLock(createLock({ selection: createSelection(entries) }))).toBe(
      expectedResult,
    );
  });

  test('shows the message on a yellow shield whose button only closes the app', async () => {
    const { appBlocker, system } = setUpBlocker();

    await appBlocker.applyLock(createLock());

    expect(system.userDefaults.shieldConfiguration).toMatchObject({
      title: 'Blocked by Doughkeep',
      subtitle: 'Opens again on January 29.',
      backgroundColor: { red: 255, green: 222, blue: 26 },
    });
    expect(system.userDefaults.shieldActions.primary).toEqual({ behavior: 'close' });
  });

  test('schedules a six-day interval from the first full minute after the deadline', async () => {
    const { appBlocker, system } = setUpBlocker();

    await appBlocker.applyLock(createLock());

    expect(system.schedules.deadlineRelease).toEqual({
      intervalStart: { year: 2027, month: 1, day: 29, hour: 20, minute: 15, second: 0 },
      intervalEnd: { year: 2027, month: 2, day: 4, hour: 20, minute: 15, second: 0 },
      repeats: false,
    });
  });

  test('schedules a repeating daily fallback', async () => {
    const { appBlocker, system } = setUpBlocker();

    await appBlocker.applyLock(createLock());

    expect(system.schedules.dailyRelease).toEqual({
      intervalStart: { hour: 0, minute: 0 },
      intervalEnd: { hour: 23, minute: 59 },
      repeats: true,
    });
  });

  test('replaces a passed deadline before restarting an activity fires its callback', async () => {
    const { appBlocker, fireCallback } = setUpBlocker();
    await appBlocker.applyLock(createLock());
    const shieldStates = [];
    mockNativeModule.startMonitoring = async (activityName) => {
      fireCallback(activityName, 'intervalDidEnd', AFTER_DEADLINE);
      shieldStates.push(mockNativeModule.isShieldActive());
    };

    await appBlocker.applyLock(createLock({ deadline: EXTENDED_DEADLINE }));

    expect(shieldStates).toEqual([true, true]);
  });

  test('returns false when authorization is denied', async () => {
    const { appBlocker, system } = setUpBlocker();
    system.authorizationStatus = 1;

    expect(await appBlocker.applyLock(createLock())).toBe(false);
  });

  test('shields nothing when the release cannot be scheduled', async () => {
    const { appBlocker, system } = setUpBlocker();
    mockNativeModule.startMonitoring = jest.fn().mockRejectedValue(new Error('unauthorized'));

    expect(await appBlocker.applyLock(createLock())).toBe(false);
    expect(system.shielded).toEqual([]);
  });

  test.each(['blockSelection', 'setWebContentFilterPolicy'])(
    'returns false when %s has no effect',
    async (functionName) => {
      const { appBlocker } = setUpBlocker();
      mockNativeModule[functionName] = jest.fn();

      expect(await appBlocker.applyLock(createLock())).toBe(false);
    },
  );
});

describe.each([
  ['deadlineRelease', 'intervalDidStart'],
  ['deadlineRelease', 'intervalDidEnd'],
  ['dailyRelease', 'intervalDidStart'],
  ['dailyRelease', 'intervalDidEnd'],
])('%s %s', (activityName, callbackName) => {
  test('releases the apps and the domains after the deadline', async () => {
    const { appBlocker, system, fireCallback } = setUpBlocker();
    await appBlocker.applyLock(createLock());

    fireCallback(activityName, callbackName, AFTER_DEADLINE);

    expect(system).toMatchObject({ shielded: [], filteredDomains: [] });
  });

  test('keeps a lock whose deadline was extended', async () => {
    const { appBlocker, system, fireCallback } = setUpBlocker();
    await appBlocker.applyLock(createLock());
    await appBlocker.applyLock(createLock({ deadline: EXTENDED_DEADLINE }));

    fireCallback(activityName, callbackName, AFTER_DEADLINE);

    expect(system).toMatchObject({ shielded: ['app:doordash'], filteredDomains: ['doordash.com'] });
  });
});

describe('release', () => {
  test('releaseLock clears the shield, the filter and the activities of an applyLock in progress', async () => {
    const { appBlocker, system } = setUpBlocker();

    await Promise.all([appBlocker.applyLock(createLock()), appBlocker.releaseLock()]);

    expect(system).toMatchObject({ shielded: [], filteredDomains: [] });
    expect(system.schedules).toEqual({});
  });

  test("clearData erases the lock's keys and keeps the widget's keys", async () => {
    const { appBlocker, system } = setUpBlocker();
    system.userDefaults.__expo_widgets_StreakWidget_layout = 'layout';
    await appBlocker.applyLock(createLock());

    await appBlocker.clearData();

    expect(system.userDefaults).toEqual({ __expo_widgets_StreakWidget_layout: 'layout' });
  });
});

test.each([
  ['adds an app', true, { token: 'app:a,app:b,category:c,website:w' }],
  ['replaces an app', false, { token: 'app:b,category:c,website:w' }],
  ['removes a category', false, { token: 'app:a,website:w' }],
  ['removes a picked website', false, { token: 'app:a,category:c' }],
  ['removes every picked entry', false, { token: null }],
  ['removes a domain', false, { token: 'app:a,category:c,website:w', domains: [] }],
])('includesSelection for a draft that %s returns %s', (_description, expectedResult, draft) => {
  const { appBlocker } = setUpBlocker();
  const requiredSelection = createSelection({ token: 'app:a,category:c,website:w' });

  expect(appBlocker.includesSelection(createSelection(draft), requiredSelection)).toBe(expectedResult);
});

test('mergePickedApps returns the token and the counts of the union', () => {
  const { appBlocker } = setUpBlocker();

  expect(appBlocker.mergePickedApps({ token: 'app:a,website:w' }, { token: 'app:a,app:b' })).toEqual({
    token: 'app:a,website:w,app:b',
    app_count: 2,
    category_count: 0,
    website_count: 1,
  });
});
