import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listReminders } from '../../checkIns/index.js';
import { createOrderCheckIn } from './fixtures.js';

test('listReminders covers 30 dates from today before reminderTime', () => {
  const dates = listReminders([], '20:00', new Date('2027-01-08T19:59')).map(({ date }) => date);
  assert.deepEqual([dates.length, dates[0], dates.at(-1)], [30, '2027-01-08', '2027-02-06']);
});

test('listReminders starts tomorrow once reminderTime is reached', () => {
  assert.equal(listReminders([], '20:00', new Date('2027-01-08T20:00'))[0].date, '2027-01-09');
});

test('listReminders skips an answered date', () => {
  const reminders = listReminders([createOrderCheckIn('2027-01-08')], '20:00', new Date('2027-01-08T12:00'));
  assert.equal(reminders[0].date, '2027-01-09');
});
