import { isGymLockActive } from '@doughkeep/core/locks';
import { useAppStore } from '@/context/StoreContext';
import { selectShouldReadWorkouts } from '@/store/plus/selectors';

/** `isOn` is false after a lapse, and `hasLostAccess` means that it is on but cannot read workouts. */
export function useGymMode() {
  return useAppStore((state) => {
    const { gymMode, now, workoutAccess } = state;
    const isOn = selectShouldReadWorkouts(state);
    const hasLostAccess = isOn && workoutAccess !== null && workoutAccess !== 'granted';
    return { gymMode, now, workoutAccess, isOn, hasLostAccess, isGymLocked: isGymLockActive(gymMode, now) };
  });
}
