import { toInstant } from '@doughkeep/core/dates';

import { createEmitter } from './createEmitter';
import { createFakePermission } from './createFakePermission';

/** A Workouts service on an in-memory health store. */
export function createFakeWorkouts({ clock }) {
  const permission = createFakePermission();
  const privacyRequests = createEmitter();
  const workoutEnds = [];
  let availability = 'available';
  let isReadable = true;
  let isBackgroundDeliveryEnabled = false;
  let handleWorkoutChange = null;

  return {
    ...permission,
    getAvailability: async () => availability,
    async getLatestWorkoutEnd(since) {
      if (!isReadable) throw new Error('The fake health store is unreadable');
      if (!permission.isPermissionGranted()) return null;
      return workoutEnds.findLast((workoutEnd) => workoutEnd >= since) ?? null;
    },
    async enableBackgroundDelivery() {
      isBackgroundDeliveryEnabled = true;
    },
    async disableBackgroundDelivery() {
      isBackgroundDeliveryEnabled = false;
    },
    registerBackgroundHandler(handler) {
      handleWorkoutChange = handler;
    },
    subscribeToPrivacyRequests: privacyRequests.subscribe,

    // Simulation controls
    /** Records a workout and, while background delivery is enabled, awaits the background handler. */
    async finishWorkout(endedAt = toInstant(clock.getNow())) {
      workoutEnds.push(endedAt);
      workoutEnds.sort();
      if (isBackgroundDeliveryEnabled) await handleWorkoutChange?.();
    },
    isBackgroundDeliveryEnabled: () => isBackgroundDeliveryEnabled,
    requestPrivacyPolicy: privacyRequests.emit,
    setAvailability(nextAvailability) {
      availability = nextAvailability;
    },
    setReadable(nextIsReadable) {
      isReadable = nextIsReadable;
    },
  };
}
