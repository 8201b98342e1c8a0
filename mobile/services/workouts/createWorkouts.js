import { Platform } from 'react-native';

/**
 * @typedef {object} Workouts
 * @property {() => Promise<'available' | 'update_required' | 'unavailable'>} getAvailability
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermissionStatus
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} requestPermission
 * @property {() => Promise<void>} openPermissionSettings
 * @property {(range: { since: string, until: string }) => Promise<string | null>} getLatestWorkoutEnd Resolves
 *   the latest end between the two instants, and rejects while the health store is unreadable.
 * @property {() => Promise<void>} enableBackgroundDelivery
 * @property {() => Promise<void>} disableBackgroundDelivery
 * @property {(handler: () => Promise<void>) => void} registerBackgroundHandler A background launch mounts no
 *   component, so the entry file calls this at module scope.
 * @property {(listener: () => void) => () => void} subscribeToPrivacyRequests Reports that the health store
 *   opened the app to show its privacy policy.
 */

/** @type {() => Workouts} */
export const createWorkouts = Platform.select({
  ios: () => require('./createHealthKitWorkouts').createHealthKitWorkouts(),
  android: () => require('./createHealthConnectWorkouts').createHealthConnectWorkouts(),
});
