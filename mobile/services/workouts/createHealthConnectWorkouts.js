import { toInstant } from '@doughkeep/core/dates';
import { subHours } from 'date-fns/subHours';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { HealthRationale } from '@/modules/health-rationale';
import { findLatestEnd } from './findLatestEnd';

const TASK_NAME = 'read-workouts';
const TASK_INTERVAL_MINUTES = 15;
const MAX_WORKOUT_HOURS = 24;
const RECORD_TYPE = 'ExerciseSession';
const STORE_PAGE_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const AVAILABILITIES = {
  [HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE]: 'available',
  [HealthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED]: 'update_required',
  [HealthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE]: 'unavailable',
};

async function getAvailability() {
  return AVAILABILITIES[await HealthConnect.getSdkStatus()];
}

/** Resolves whether the client is ready. Every other library call rejects until it is. */
async function initializeClient() {
  return (await getAvailability()) === 'available' && HealthConnect.initialize();
}

// Background access is optional: without it, workouts are read when the app is opened.
async function getPermissionStatus() {
  if (!(await initializeClient())) return 'denied';
  const permissions = await HealthConnect.getGrantedPermissions();
  return permissions.some((permission) => permission.recordType === RECORD_TYPE) ? 'granted' : 'denied';
}

async function requestPermission() {
  if (!(await initializeClient())) return 'denied';
  await HealthConnect.requestPermission([
    { accessType: 'read', recordType: RECORD_TYPE },
    { accessType: 'read', recordType: 'BackgroundAccessPermission' },
  ]);
  return getPermissionStatus();
}

async function openPermissionSettings() {
  if ((await getAvailability()) === 'available') HealthConnect.openHealthConnectSettings();
  else await Linking.openURL(STORE_PAGE_URL);
}

async function getLatestWorkoutEnd({ since, until }) {
  if ((await getPermissionStatus()) !== 'granted') return null;
  // The filter compares start times, so it is widened to match a workout that was in progress at `since`.
  const startTime = toInstant(subHours(since, MAX_WORKOUT_HOURS));
  const { records } = await HealthConnect.readRecords(RECORD_TYPE, {
    timeRangeFilter: { operator: 'after', startTime },
  });
  const workoutEnds = records.map((record) => new Date(record.endTime));
  return findLatestEnd(workoutEnds, { since, until });
}

function registerBackgroundHandler(handler) {
  TaskManager.defineTask(TASK_NAME, async () => {
    await handler();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

function subscribeToPrivacyRequests(listener) {
  if (HealthRationale.consumeLaunchRequest()) listener();
  const subscription = HealthRationale.addListener('onRequest', listener);
  return () => subscription.remove();
}

/** The Android Workouts service. Health Connect sends no change events, so a periodic task reads it. */
export function createHealthConnectWorkouts() {
  return {
    getAvailability,
    getPermissionStatus,
    requestPermission,
    openPermissionSettings,
    getLatestWorkoutEnd,
    enableBackgroundDelivery: () =>
      BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES }),
    disableBackgroundDelivery: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
    registerBackgroundHandler,
    subscribeToPrivacyRequests,
  };
}
