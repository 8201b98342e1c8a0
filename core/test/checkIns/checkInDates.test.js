import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canCheckIn, getDayStatus, getPromptDate } from '../../checkIns/index.js';
import { createCleanCheckIn, createOrderCheckIn } from './fixtures.js';

const TODAY = '2027-01-08';

for (const [date, isAllowed] of [
  ['2027-01-06', false],
  ['2027-01-07', true],
  ['2027-01-08', true],
  ['2027-01-09', false],
]) {
  test(`canCheckIn returns ${isAllowed} for ${date} on ${TODAY}`, () => {
    assert.equal(canCheckIn([], date, TODAY), isAllowed);
  });
}

test('canCheckIn returns false for an answered date', () => {
  assert.equal(canCheckIn([createCleanCheckIn(TODAY)], TODAY, TODAY), false);
});

for (const [time, expectedDate] of [
  ['00:00', '2027-01-07'],
  ['04:59', '2027-01-07'],
  ['05:00', '2027-01-08'],
  ['23:59', '2027-01-08'],
]) {
  test(`getPromptDate returns ${expectedDate} at ${time} on ${TODAY} when yesterday is unanswered`, () => {
    assert.equal(getPromptDate([], new Date(`${TODAY}T${time}`)), expectedDate);
  });
}

test('getPromptDate returns today before 05:00 when yesterday is answered', () => {
  assert.equal(getPromptDate([createCleanCheckIn('2027-01-07')], new Date('2027-01-08T00:01')), TODAY);
});

for (const [date, expectedStatus] of [
  ['2027-01-05', 'unanswered'],
  ['2027-01-06', 'ordered'],
  ['2027-01-07', 'clean'],
  ['2027-01-08', 'unanswered'],
  ['2027-01-10', 'future'],
]) {
  test(`getDayStatus returns ${expectedStatus} for ${date}`, () => {
    const checkIns = [
      createOrderCheckIn('2027-01-06'),
      createCleanCheckIn('2027-01-07'),
      createCleanCheckIn('2027-01-10'),
    ];
    assert.equal(getDayStatus(checkIns, date, TODAY), expectedStatus);
  });
}
