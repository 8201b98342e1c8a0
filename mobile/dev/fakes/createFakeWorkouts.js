import { findLatestEnd } from '@/services/workouts/findLatestEnd';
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
    async getLatestWorkoutEnd(range) {
      if (!isReadable) throw new Error('The fake health store is unreadable');
      if (!permission.isPermissionGranted()) return null;
      return findLatestEnd(workoutEnds, range);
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
    async finishWorkout(endedAt = clock.getNow()) {
      workoutEnds.push(new Date(endedAt));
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
