import { createTaskQueue } from '@doughkeep/core/tasks';
import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { findLatestEnd } from './findLatestEnd';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const READ_REQUEST = { toRead: [WORKOUT_TYPE] };
const NO_LIMIT = 0;

// HealthKit hides a denied read: it looks like a granted one that finds no workouts.
async function getPermissionStatus() {
  if (!HealthKit.isHealthDataAvailable()) return 'denied';
  const requestStatus = await HealthKit.getRequestStatusForAuthorization(READ_REQUEST);
  return requestStatus === HealthKit.AuthorizationRequestStatus.unnecessary ? 'granted' : 'undetermined';
}

async function requestPermission() {
  if (!HealthKit.isHealthDataAvailable()) return 'denied';
  await HealthKit.requestAuthorization(READ_REQUEST);
  return getPermissionStatus();
}

async function getLatestWorkoutEnd({ since, until }) {
  // A query made before the authorization request can crash the app.
  if ((await getPermissionStatus()) !== 'granted') return null;
  const workouts = await HealthKit.queryWorkoutSamples({
    limit: NO_LIMIT,
    // Without strictStartDate, this also matches a workout that was in progress at `since`.
    filter: { date: { startDate: new Date(since) } },
  });
  const workoutEnds = workouts.map((workout) => workout.endDate);
  return findLatestEnd(workoutEnds, { since, until });
}

/** The iOS Workouts service. HealthKit launches the app in the background when a workout is saved. */
export function createHealthKitWorkouts() {
  const enqueueTask = createTaskQueue();
  let handleWorkoutChange = null;
  let subscription = null;
  let isDeliveryConfigured = false;

  function unsubscribeFromWorkouts() {
    subscription?.remove();
    subscription = null;
  }

  async function subscribeToWorkouts() {
    unsubscribeFromWorkouts();
    if ((await getPermissionStatus()) !== 'granted') return;
    subscription = HealthKit.subscribeToChanges(WORKOUT_TYPE, () => handleWorkoutChange());
  }

  async function enableBackgroundDelivery() {
    // Each new observer fires at once, so configuring again from the handler would loop.
    if (isDeliveryConfigured) return;
    // Configuring discards existing callbacks, so the subscription comes second.
    await HealthKit.configureBackgroundTypes([WORKOUT_TYPE], HealthKit.UpdateFrequency.immediate);
    await subscribeToWorkouts();
    isDeliveryConfigured = subscription !== null;
  }

  async function disableBackgroundDelivery() {
    isDeliveryConfigured = false;
    unsubscribeFromWorkouts();
    await HealthKit.clearBackgroundTypes();
  }

  function registerBackgroundHandler(handler) {
    handleWorkoutChange = handler;
    enqueueTask(subscribeToWorkouts);
  }

  return {
    getAvailability: async () => (HealthKit.isHealthDataAvailable() ? 'available' : 'unavailable'),
    getPermissionStatus,
    requestPermission,
    openPermissionSettings: () => Linking.openURL('x-apple-health://'),
    getLatestWorkoutEnd,
    enableBackgroundDelivery: () => enqueueTask(enableBackgroundDelivery),
    disableBackgroundDelivery: () => enqueueTask(disableBackgroundDelivery),
    registerBackgroundHandler,
    // The Health app links to the privacy policy of the store listing and never opens the app for it.
    subscribeToPrivacyRequests: () => () => {},
  };
}
