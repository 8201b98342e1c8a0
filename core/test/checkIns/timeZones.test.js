import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateStreak, listReminders } from '../../checkIns/index.js';
import { toLocalDate } from '../../dates/index.js';
import { recordCleanDay } from '../../goals/index.js';

const EMPTY_SAVINGS = { checkIns: [], goals: [] };

// node:test runs each file in its own process, so the zone does not leak into other files.
function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

function recordCleanDayAt(savings, instant) {
  const now = new Date(instant);
  return recordCleanDay(savings, { date: toLocalDate(now), creditedAmount: 2000 }, { now, goalLimit: 1 });
}

test('three check-ins across the start of DST in Europe/Amsterdam count 3 days', () => {
  setTimeZone('Europe/Amsterdam');
  const instants = ['2026-03-28T23:30+01:00', '2026-03-29T23:30+02:00', '2026-03-30T00:30+02:00'];
  const { checkIns } = instants.reduce(recordCleanDayAt, EMPTY_SAVINGS);
  assert.equal(calculateStreak(checkIns, '2026-03-30').clean_days, 3);
});

test('two check-ins 24 hours apart on the 25-hour date in Europe/Amsterdam count 1 day', () => {
  setTimeZone('Europe/Amsterdam');
  const instants = ['2026-10-25T00:30+02:00', '2026-10-25T23:30+01:00'];
  const { checkIns } = instants.reduce(recordCleanDayAt, EMPTY_SAVINGS);
  assert.equal(calculateStreak(checkIns, '2026-10-25').clean_days, 1);
});

test('two local dates within one UTC date in America/Los_Angeles count 2 days', () => {
  setTimeZone('America/Los_Angeles');
  const instants = ['2026-07-17T20:00-07:00', '2026-07-18T09:00-07:00'];
  const { checkIns } = instants.reduce(recordCleanDayAt, EMPTY_SAVINGS);
  assert.equal(calculateStreak(checkIns, '2026-07-18').clean_days, 2);
});

test('a date that repeats after a change from New York to Los Angeles takes no second check-in', () => {
  setTimeZone('America/New_York');
  const savings = recordCleanDayAt(EMPTY_SAVINGS, '2026-05-07T21:00-04:00');
  setTimeZone('America/Los_Angeles');
  assert.equal(recordCleanDayAt(savings, '2026-05-08T00:30-04:00'), savings);
});

test('the streak is unchanged when a zone change moves today before the latest check-in', () => {
  setTimeZone('America/New_York');
  const instants = ['2026-05-07T21:00-04:00', '2026-05-08T00:15-04:00'];
  const { checkIns } = instants.reduce(recordCleanDayAt, EMPTY_SAVINGS);
  setTimeZone('America/Los_Angeles');
  assert.equal(calculateStreak(checkIns, toLocalDate(new Date('2026-05-08T00:30-04:00'))).clean_days, 2);
});

test('listReminders keeps the local time across the start of DST', () => {
  setTimeZone('Europe/Amsterdam');
  assert.deepEqual(listReminders([], '20:00', new Date('2026-03-28T12:00+01:00')).slice(0, 2), [
    { date: '2026-03-28', triggerAt: '2026-03-28T19:00:00.000Z' },
    { date: '2026-03-29', triggerAt: '2026-03-29T18:00:00.000Z' },
  ]);
});
