import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Linking, NativeModules } from 'react-native';
import { HealthRationale } from '@/modules/health-rationale';
import { createWorkouts } from '@/services/workouts/createWorkouts';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@/modules/health-rationale', () => ({
  HealthRationale: { consumeLaunchRequest: jest.fn(), addListener: jest.fn() },
}));

const RANGE = { since: '2027-01-08T12:00:00.000Z', until: '2027-01-08T19:00:00.000Z' };
const EXERCISE_PERMISSION = { accessType: 'read', recordType: 'ExerciseSession' };
const BACKGROUND_PERMISSION = { accessType: 'read', recordType: 'BackgroundAccessPermission' };

// The library's own JavaScript runs on this native module.
const healthConnect = {};
NativeModules.HealthConnect = healthConnect;

function createClientFunction(result) {
  return jest.fn(async () => {
    if (healthConnect.initialize.mock.calls.length === 0) throw new Error('The client is not initialized');
    return result;
  });
}

function setWorkoutEnds(endTimes) {
  healthConnect.readRecords = createClientFunction({ records: endTimes.map((endTime) => ({ endTime })) });
}

beforeEach(() => {
  jest.clearAllMocks();
  healthConnect.getSdkStatus = jest.fn().mockResolvedValue(3);
  healthConnect.initialize = jest.fn().mockResolvedValue(true);
  healthConnect.requestPermission = createClientFunction([]);
  healthConnect.getGrantedPermissions = createClientFunction([EXERCISE_PERMISSION]);
  setWorkoutEnds([]);
});

test.each([
  [1, 'unavailable'],
  [2, 'update_required'],
  [3, 'available'],
])('getAvailability maps SDK status %i to %s', async (sdkStatus, expectedAvailability) => {
  healthConnect.getSdkStatus.mockResolvedValue(sdkStatus);

  expect(await createWorkouts().getAvailability()).toBe(expectedAvailability);
});

describe('permission', () => {
  test('requestPermission asks for exercise sessions and background access', async () => {
    await createWorkouts().requestPermission();

    expect(healthConnect.requestPermission).toHaveBeenCalledWith([
      EXERCISE_PERMISSION,
      BACKGROUND_PERMISSION,
    ]);
  });

  test.each([
    ['granted', [EXERCISE_PERMISSION]],
    ['denied', [BACKGROUND_PERMISSION]],
    ['denied', []],
  ])('requestPermission returns %s for the grants %j', async (expectedStatus, grants) => {
    healthConnect.getGrantedPermissions = createClientFunction(grants);

    expect(await createWorkouts().requestPermission()).toBe(expectedStatus);
  });

  test('requestPermission does not initialize an unavailable client', async () => {
    healthConnect.getSdkStatus.mockResolvedValue(1);

    expect(await createWorkouts().requestPermission()).toBe('denied');
    expect(healthConnect.initialize).not.toHaveBeenCalled();
  });

  test('openPermissionSettings opens the store page when Health Connect needs an update', async () => {
    healthConnect.getSdkStatus.mockResolvedValue(2);

    await createWorkouts().openPermissionSettings();

    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('id=com.google.android.apps.healthdata'),
    );
  });
});

describe('getLatestWorkoutEnd', () => {
  test('returns the greatest endTime as an instant', async () => {
    setWorkoutEnds(['2027-01-08T18:00:00Z', '2027-01-08T13:00:00.250Z']);

    expect(await createWorkouts().getLatestWorkoutEnd(RANGE)).toBe('2027-01-08T18:00:00.000Z');
  });

  test('reads sessions that started up to 24 hours before since', async () => {
    await createWorkouts().getLatestWorkoutEnd(RANGE);

    expect(healthConnect.readRecords).toHaveBeenCalledWith('ExerciseSession', {
      timeRangeFilter: { operator: 'after', startTime: '2027-01-07T12:00:00.000Z' },
    });
  });

  test('returns null when every session ended before since', async () => {
    setWorkoutEnds(['2027-01-08T11:59:59Z']);

    expect(await createWorkouts().getLatestWorkoutEnd(RANGE)).toBeNull();
  });
});

describe('background delivery', () => {
  test('the read-workouts task runs the handler', async () => {
    const handler = jest.fn();
    createWorkouts().registerBackgroundHandler(handler);
    const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;

    await runTask();

    expect(taskName).toBe('read-workouts');
    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('enableBackgroundDelivery registers the task with an interval of 15 minutes', async () => {
    await createWorkouts().enableBackgroundDelivery();

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('read-workouts', { minimumInterval: 15 });
  });

  test('disableBackgroundDelivery unregisters the task', async () => {
    await createWorkouts().disableBackgroundDelivery();

    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('read-workouts');
  });
});

describe('subscribeToPrivacyRequests', () => {
  test('reports the request that launched the app', () => {
    const listener = jest.fn();
    HealthRationale.consumeLaunchRequest.mockReturnValueOnce(true);

    createWorkouts().subscribeToPrivacyRequests(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a request that reaches the running app', () => {
    const listener = jest.fn();
    createWorkouts().subscribeToPrivacyRequests(listener);
    const [, emitRequest] = HealthRationale.addListener.mock.lastCall;

    emitRequest();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
