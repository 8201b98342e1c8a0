import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  enableGymMode,
  hasRecentWorkout,
  INITIAL_GYM_MODE,
  measureGymLock,
  recordWorkout,
  releaseGymLock,
} from '../../locks/index.js';

const NOW = new Date('2027-01-08T18:30:00Z');
const WORKOUT_END = '2027-01-08T18:00:00.000Z';
const ENABLED = enableGymMode(INITIAL_GYM_MODE, new Date('2027-01-01T00:00:00Z'));
const LOCKED = recordWorkout(ENABLED, WORKOUT_END, NOW);

test('recordWorkout locks until lock_hours after the workout ended, not after it synced', () => {
  assert.equal(LOCKED.lock_until, '2027-01-08T20:00:00.000Z');
});

test('a second workout extends the lock', () => {
  assert.equal(recordWorkout(LOCKED, '2027-01-08T18:25:00.000Z', NOW).lock_until, '2027-01-08T20:25:00.000Z');
});

test('a second workout at fewer lock_hours does not shorten the lock', () => {
  const gymMode = recordWorkout({ ...LOCKED, lock_hours: 1 }, '2027-01-08T18:25:00.000Z', NOW);

  assert.equal(gymMode.lock_until, '2027-01-08T20:00:00.000Z');
});

test('the same workout is not applied again at more lock_hours', () => {
  assert.equal(
    recordWorkout({ ...LOCKED, lock_hours: 6 }, WORKOUT_END, NOW).lock_until,
    '2027-01-08T20:00:00.000Z',
  );
});

test('a workout that ended before gym mode was enabled starts no lock', () => {
  assert.equal(recordWorkout(enableGymMode(INITIAL_GYM_MODE, NOW), WORKOUT_END, NOW).lock_until, null);
});

test('another app’s copy of a released workout starts no lock', () => {
  assert.equal(recordWorkout(releaseGymLock(LOCKED, NOW), '2027-01-08T18:00:40.000Z', NOW).lock_until, null);
});

test('a workout_cutoff in the future does not suppress a lock', () => {
  const gymMode = enableGymMode(INITIAL_GYM_MODE, new Date('2028-01-01T00:00:00Z'));

  assert.equal(recordWorkout(gymMode, WORKOUT_END, NOW).lock_until, '2027-01-08T20:00:00.000Z');
});

test('measureGymLock returns 90 minutes and a progress of 0.25 after 30 of 120 minutes', () => {
  assert.deepEqual(measureGymLock(LOCKED, NOW), { remainingMinuteCount: 90, progress: 0.25 });
});

test('hasRecentWorkout is false 15 days after the last workout', () => {
  assert.equal(hasRecentWorkout(LOCKED, new Date('2027-01-23T18:00:00Z')), false);
});
