import {
  enableGymMode,
  getWorkoutRange,
  gymModeSchema,
  INITIAL_GYM_MODE,
  recordWorkout,
} from '@doughkeep/core/locks';
import { selectBlockerStatus, selectShouldReadWorkouts } from './selectors';

function createGymActions({ set, get, services: { clock, workouts } }) {
  function updateGymMode(changes) {
    set(({ gymMode }) => ({ gymMode: { ...gymMode, ...changes } }));
  }

  /** Saves `workoutAccess` from the availability and `getPermission`, and resolves whether it is granted. */
  async function updateWorkoutAccess(getPermission) {
    const availability = await workouts.getAvailability();
    const workoutAccess = availability === 'available' ? await getPermission() : availability;
    set({ workoutAccess });
    return workoutAccess === 'granted';
  }

  async function readLatestWorkout() {
    const hasAccess = await updateWorkoutAccess(workouts.getPermissionStatus);
    if (!hasAccess || !selectShouldReadWorkouts(get())) return;

    const workoutEnd = await workouts.getLatestWorkoutEnd(getWorkoutRange(clock.getNow()));
    if (workoutEnd === null || workoutEnd === get().gymMode.last_workout_end) return;

    // A lapse sends no event, so the cached entitlement can be weeks old in a background launch.
    await get().refreshEntitlement();
    if (selectShouldReadWorkouts(get()))
      set({ gymMode: recordWorkout(get().gymMode, workoutEnd, clock.getNow()) });
  }

  return {
    async syncWorkouts() {
      try {
        await readLatestWorkout();
      } catch {
        // The health store is unreadable while an iPhone is locked. The next sync finds the workout.
      }
    },

    /** Asks for the workout permission, and resolves whether gym mode was switched on. */
    async enableGymMode() {
      if (!get().entitlement.active || selectBlockerStatus(get()) !== 'ready') return false;
      const hasAccess = await updateWorkoutAccess(workouts.requestPermission);
      if (hasAccess) set({ gymMode: enableGymMode(get().gymMode, clock.getNow()) });
      return hasAccess;
    },

    // Neither of these touches lock_until, so a lock in progress runs to its end.
    disableGymMode: () => updateGymMode({ enabled: false }),
    setLockHours: (lockHours) => updateGymMode({ lock_hours: lockHours }),
  };
}

export const gymSlice = {
  schemas: { gymMode: gymModeSchema },

  createInitialState: () => ({
    gymMode: INITIAL_GYM_MODE,
    /** @type {'granted'|'denied'|'undetermined'|'update_required'|'unavailable'|null} Null until a sync. */
    workoutAccess: null,
  }),

  createActions: createGymActions,

  registerHandlers({ store, services: { workouts } }) {
    workouts.registerBackgroundHandler(async () => {
      const { hydrateState, syncWorkouts, syncLock, saveState } = store.getState();
      if (!(await hydrateState())) return;
      await syncWorkouts();
      await Promise.all([syncLock(), saveState()]);
    });
  },

  startEffects({ store, services: { lifecycle, workouts } }) {
    const { syncWorkouts } = store.getState();

    function syncBackgroundDelivery(shouldReadWorkouts) {
      const update = shouldReadWorkouts
        ? workouts.enableBackgroundDelivery()
        : workouts.disableBackgroundDelivery();
      // Without background delivery, workouts are still read on each foreground.
      update.catch(console.warn);
      syncWorkouts();
    }

    return [
      store.subscribe(selectShouldReadWorkouts, syncBackgroundDelivery, { fireImmediately: true }),
      lifecycle.subscribeToForeground(syncWorkouts),
    ];
  },
};
