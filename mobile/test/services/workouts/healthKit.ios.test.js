import * as HealthKit from '@kingstinct/react-native-healthkit';
import { createWorkouts } from '@/services/workouts/createWorkouts';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  UpdateFrequency: { immediate: 1 },
  isHealthDataAvailable: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  requestAuthorization: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  configureBackgroundTypes: jest.fn(),
  clearBackgroundTypes: jest.fn(),
  subscribeToChanges: jest.fn(),
}));

const RANGE = { since: '2027-01-08T12:00:00.000Z', until: '2027-01-08T19:00:00.000Z' };
const changeCallbacks = new Set();

async function launchWorkouts() {
  const workouts = createWorkouts();
  const handler = jest.fn();
  workouts.registerBackgroundHandler(handler);
  await jest.runAllTimersAsync();
  return { workouts, handler };
}

function emitWorkoutChange() {
  changeCallbacks.forEach((callback) => callback({ typeIdentifier: 'HKWorkoutTypeIdentifier' }));
}

function setAuthorizationUnrequested() {
  HealthKit.getRequestStatusForAuthorization.mockResolvedValue(
    HealthKit.AuthorizationRequestStatus.shouldRequest,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  changeCallbacks.clear();
  HealthKit.isHealthDataAvailable.mockReturnValue(true);
  HealthKit.getRequestStatusForAuthorization.mockResolvedValue(
    HealthKit.AuthorizationRequestStatus.unnecessary,
  );
  HealthKit.queryWorkoutSamples.mockResolvedValue([]);
  HealthKit.configureBackgroundTypes.mockImplementation(async () => changeCallbacks.clear());
  HealthKit.subscribeToChanges.mockImplementation((_type, callback) => {
    changeCallbacks.add(callback);
    return { remove: () => changeCallbacks.delete(callback) };
  });
});

test('requestPermission asks only to read workouts', async () => {
  expect(await createWorkouts().requestPermission()).toBe('granted');
  expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({ toRead: ['HKWorkoutTypeIdentifier'] });
});

test('requestPermission returns denied on a device without HealthKit', async () => {
  HealthKit.isHealthDataAvailable.mockReturnValue(false);

  expect(await createWorkouts().requestPermission()).toBe('denied');
});

describe('getLatestWorkoutEnd', () => {
  test('returns the greatest endDate of an unlimited query', async () => {
    HealthKit.queryWorkoutSamples.mockResolvedValue([
      { endDate: new Date('2027-01-08T17:30:00Z') },
      { endDate: new Date('2027-01-08T18:00:00Z') },
      { endDate: new Date('2027-01-08T13:00:00Z') },
    ]);

    expect(await createWorkouts().getLatestWorkoutEnd(RANGE)).toBe('2027-01-08T18:00:00.000Z');
    expect(HealthKit.queryWorkoutSamples).toHaveBeenCalledWith({
      limit: 0,
      filter: { date: { startDate: new Date(RANGE.since) } },
    });
  });

  test('ignores a workout that ends after until', async () => {
    HealthKit.queryWorkoutSamples.mockResolvedValue([
      { endDate: new Date('2027-01-09T18:00:00Z') },
      { endDate: new Date('2027-01-08T13:00:00Z') },
    ]);

    expect(await createWorkouts().getLatestWorkoutEnd(RANGE)).toBe('2027-01-08T13:00:00.000Z');
  });

  test('returns null without workouts', async () => {
    expect(await createWorkouts().getLatestWorkoutEnd(RANGE)).toBeNull();
  });

  test('makes no query before authorization is requested', async () => {
    setAuthorizationUnrequested();

    expect(await createWorkouts().getLatestWorkoutEnd(RANGE)).toBeNull();
    expect(HealthKit.queryWorkoutSamples).not.toHaveBeenCalled();
  });

  test('rejects while the health data is locked', async () => {
    HealthKit.queryWorkoutSamples.mockRejectedValue(new Error('Protected health data is inaccessible'));

    await expect(createWorkouts().getLatestWorkoutEnd(RANGE)).rejects.toThrow('inaccessible');
  });
});

describe('background delivery', () => {
  test('a launch subscribes the handler without enableBackgroundDelivery', async () => {
    const { handler } = await launchWorkouts();

    emitWorkoutChange();

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('a launch does not subscribe before authorization is requested', async () => {
    setAuthorizationUnrequested();

    await launchWorkouts();

    expect(HealthKit.subscribeToChanges).not.toHaveBeenCalled();
  });

  test('the handler stays subscribed after configureBackgroundTypes discards the callbacks', async () => {
    const { workouts, handler } = await launchWorkouts();

    await workouts.enableBackgroundDelivery();
    emitWorkoutChange();

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('repeated enableBackgroundDelivery calls configure immediate delivery once', async () => {
    const { workouts } = await launchWorkouts();

    await Promise.all([workouts.enableBackgroundDelivery(), workouts.enableBackgroundDelivery()]);

    expect(HealthKit.configureBackgroundTypes.mock.calls).toEqual([[['HKWorkoutTypeIdentifier'], 1]]);
  });

  test('disableBackgroundDelivery clears the configuration and unsubscribes', async () => {
    const { workouts, handler } = await launchWorkouts();
    await workouts.enableBackgroundDelivery();

    await workouts.disableBackgroundDelivery();
    emitWorkoutChange();

    expect(HealthKit.clearBackgroundTypes).toHaveBeenCalledTimes(1);
    expect(handler).not.toHaveBeenCalled();
  });
});
