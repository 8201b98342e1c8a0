import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDaysToDate,
  buildDate,
  countDaysBetween,
  formatDateNear,
  formatTime,
  getWeekStart,
  listMonthWeeks,
  toLocalDate,
} from '../../dates/index.js';

process.env.TZ = 'America/Los_Angeles';

test('toLocalDate uses the local date when the UTC date is already the next one', () => {
  assert.equal(toLocalDate(new Date('2026-07-18T03:00:00Z')), '2026-07-17');
});

test('addDaysToDate advances one date across a 25-hour day', () => {
  assert.equal(addDaysToDate('2026-11-01', 1), '2026-11-02');
});

test('countDaysBetween counts a 23-hour day as one day', () => {
  assert.equal(countDaysBetween('2026-03-08', '2026-03-09'), 1);
});

test('buildDate returns null for February 29 of a common year', () => {
  assert.equal(buildDate(2027, 2, 29), null);
});

test('getWeekStart returns the preceding Monday for a Sunday', () => {
  assert.equal(getWeekStart('2027-01-10'), '2027-01-04');
});

test('listMonthWeeks pads the days before the first of the month with null', () => {
  assert.deepEqual(listMonthWeeks('2027-01')[0], [
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test('formatDateNear adds the year to a date of another year', () => {
  assert.equal(formatDateNear('2026-12-22', '2027-01-08', 'short'), 'Dec 22, 2026');
});

for (const [time, expectedText] of [
  ['00:05', '12:05 am'],
  ['12:00', '12:00 pm'],
  ['23:41', '11:41 pm'],
]) {
  test(`formatTime formats ${time} as ${expectedText}`, () => {
    assert.equal(formatTime(time), expectedText);
  });
}
