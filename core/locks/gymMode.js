import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';
import { instantSchema, toInstant } from '../dates/index.js';

export const MIN_LOCK_HOURS = 1;
export const MAX_LOCK_HOURS = 6;

const WORKOUT_LOOKBACK_DAYS = 14;
// A watch's clock can run ahead of the phone's. A workout that ends later than this has not happened yet.
const CLOCK_SKEW_MINUTES = 5;

export const gymModeSchema = z.object({
  enabled: z.boolean(),
  lock_hours: z.int().min(MIN_LOCK_HOURS).max(MAX_LOCK_HOURS),
  last_workout_end: instantSchema.nullable(),
  lock_until: instantSchema.nullable(),
  // When gym mode was last switched on or released. A workout that ended earlier starts no lock.
  workout_cutoff: instantSchema.nullable(),
});

export const INITIAL_GYM_MODE = {
  enabled: false,
  lock_hours: 2,
  last_workout_end: null,
  lock_until: null,
  workout_cutoff: null,
};

export function isGymLockActive(gymMode, now) {
  return gymMode.lock_until !== null && toInstant(now) < gymMode.lock_until;
}

/** Returns the minutes left of an active gym lock, rounded up, and its `progress` from 0 to 1. */
export function measureGymLock({ last_workout_end: workoutEnd, lock_until: lockUntil }, now) {
  const remainingMinuteCount = differenceInMinutes(lockUntil, now, { roundingMethod: 'ceil' });
  const totalMinuteCount = Math.max(remainingMinuteCount, differenceInMinutes(lockUntil, workoutEnd));
  return { remainingMinuteCount, progress: 1 - remainingMinuteCount / totalMinuteCount };
}

export function enableGymMode(gymMode, now) {
  return { ...gymMode, enabled: true, workout_cutoff: toInstant(now) };
}

export function releaseGymLock(gymMode, now) {
  return { ...gymMode, lock_until: null, workout_cutoff: toInstant(now) };
}

/** Returns the instants between which a workout's end is looked for. */
export function getWorkoutRange(now) {
  return {
    since: toInstant(subDays(now, WORKOUT_LOOKBACK_DAYS)),
    until: toInstant(addMinutes(now, CLOCK_SKEW_MINUTES)),
  };
}

export function hasRecentWorkout(gymMode, now) {
  return gymMode.last_workout_end !== null && gymMode.last_workout_end >= getWorkoutRange(now).since;
}

// A cutoff in the future was set under a wrong clock, and would suppress every lock until then.
function isBeforeCutoff({ workout_cutoff: cutoff }, workoutEnd, now) {
  return cutoff !== null && workoutEnd < cutoff && cutoff <= toInstant(now);
}

/** Locks until `lock_hours` after the instant `workoutEnd`. It never shortens a lock or repeats a workout. */
export function recordWorkout(gymMode, workoutEnd, now) {
  if (workoutEnd === gymMode.last_workout_end) return gymMode;

  const lockUntil = toInstant(addHours(workoutEnd, gymMode.lock_hours));
  const isLonger = gymMode.lock_until === null || lockUntil > gymMode.lock_until;
  const shouldLock = isLonger && !isBeforeCutoff(gymMode, workoutEnd, now);
  return {
    ...gymMode,
    last_workout_end: workoutEnd,
    lock_until: shouldLock ? lockUntil : gymMode.lock_until,
  };
}
