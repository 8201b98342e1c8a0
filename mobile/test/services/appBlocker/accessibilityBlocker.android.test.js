import { AppState, Linking } from 'react-native';
import { AppBlocker } from '@/modules/app-blocker';
import { createAppBlocker } from '@/services/appBlocker/createAppBlocker';

jest.mock('@/modules/app-blocker', () => ({ AppBlocker: {} }));

const SELECTION = { picked_apps: null, package_names: ['com.dd.doordash'], domains: ['doordash.com'] };
const LOCK = {
  selection: SELECTION,
  deadline: '2027-01-15T08:00:00.000Z',
  message: { title: 'Blocked by Doughkeep', body: 'Opens again on January 15.' },
};

beforeEach(() => {
  jest.clearAllMocks();
  AppBlocker.isServiceRunning = jest.fn().mockResolvedValue(true);
  AppBlocker.saveLock = jest.fn().mockResolvedValue(true);
  AppBlocker.clearLock = jest.fn();
});

test('applyLock stores the packages, domains, deadline and message', async () => {
  expect(await createAppBlocker().applyLock(LOCK)).toBe(true);
  expect(AppBlocker.saveLock).toHaveBeenCalledWith({
    packageNames: ['com.dd.doordash'],
    domains: ['doordash.com'],
    deadlineMs: 1_800_000_000_000,
    title: 'Blocked by Doughkeep',
    body: 'Opens again on January 15.',
  });
});

test('applyLock stores the lock and returns false while the service is off', async () => {
  AppBlocker.isServiceRunning.mockResolvedValue(false);

  expect(await createAppBlocker().applyLock(LOCK)).toBe(false);
  expect(AppBlocker.saveLock).toHaveBeenCalledTimes(1);
});

test('applyLock returns false when the write fails', async () => {
  AppBlocker.saveLock.mockResolvedValue(false);

  expect(await createAppBlocker().applyLock(LOCK)).toBe(false);
});

test('applyLock returns false for an empty selection', async () => {
  const selection = { picked_apps: null, package_names: [], domains: [] };

  expect(await createAppBlocker().applyLock({ ...LOCK, selection })).toBe(false);
});

test.each(['releaseLock', 'clearData'])('%s clears the stored lock', async (methodName) => {
  await createAppBlocker()[methodName]();

  expect(AppBlocker.clearLock).toHaveBeenCalledTimes(1);
});

test('requestPermission reads the status after the user returns from the accessibility settings', async () => {
  AppBlocker.isServiceRunning.mockResolvedValue(false);

  const status = createAppBlocker().requestPermission();
  await jest.runAllTimersAsync();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('background');
  await jest.runAllTimersAsync();
  AppBlocker.isServiceRunning.mockResolvedValue(true);
  emitAppState('active');

  expect(await status).toBe('granted');
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.ACCESSIBILITY_SETTINGS');
});

test('requestPermission opens no settings while the service is running', async () => {
  expect(await createAppBlocker().requestPermission()).toBe('granted');
  expect(Linking.sendIntent).not.toHaveBeenCalled();
});

test('listInstalledApps sorts by name regardless of case', async () => {
  AppBlocker.listInstalledApps = async () => [{ name: 'Wolt' }, { name: 'foodpanda' }, { name: 'DoorDash' }];

  const apps = await createAppBlocker().listInstalledApps();

  expect(apps.map((app) => app.name)).toEqual(['DoorDash', 'foodpanda', 'Wolt']);
});

test.each([
  [['com.dd.doordash', 'com.glovo'], true],
  [['com.glovo'], false],
])('includesSelection for a draft with package_names %j returns %s', (packageNames, expectedResult) => {
  const draft = { ...SELECTION, package_names: packageNames };

  expect(createAppBlocker().includesSelection(draft, SELECTION)).toBe(expectedResult);
});
