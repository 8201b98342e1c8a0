import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateBestStreak,
  calculateLifetimeMoneyKept,
  calculateStreak,
  findNextMilestone,
  findReachedMilestone,
} from '../../checkIns/index.js';
import { createCleanCheckIn, createCleanCheckIns, createOrderCheckIn } from './fixtures.js';

const TODAY = '2027-01-08';
const RELAPSE_CHECK_INS = [
  ...createCleanCheckIns(4, '2027-01-05'),
  createOrderCheckIn('2027-01-06'),
  ...createCleanCheckIns(2, TODAY),
];

test('calculateStreak returns an empty streak without check-ins', () => {
  assert.deepEqual(calculateStreak([], TODAY), { started_on: null, clean_days: 0, money_kept: 0 });
});

test('calculateStreak sums the credited_amount stored with each check-in', () => {
  const checkIns = [createCleanCheckIn('2027-01-07', 2000), createCleanCheckIn(TODAY, 1250)];
  assert.equal(calculateStreak(checkIns, TODAY).money_kept, 3250);
});

test('calculateStreak returns an empty streak when the latest check-in has ordered=true', () => {
  const checkIns = [...createCleanCheckIns(4, '2027-01-07'), createOrderCheckIn(TODAY)];
  assert.deepEqual(calculateStreak(checkIns, TODAY), { started_on: null, clean_days: 0, money_kept: 0 });
});

test('calculateStreak restarts after a check-in with ordered=true', () => {
  assert.deepEqual(calculateStreak(RELAPSE_CHECK_INS, TODAY), {
    started_on: '2027-01-07',
    clean_days: 2,
    money_kept: 4000,
  });
});

test('calculateStreak neither counts nor resets on unanswered dates', () => {
  const checkIns = [createCleanCheckIn('2026-12-01'), createCleanCheckIn('2027-01-02')];
  assert.equal(calculateStreak(checkIns, TODAY).clean_days, 2);
});

test('calculateStreak counts a check-in dated tomorrow', () => {
  assert.equal(calculateStreak([createCleanCheckIn('2027-01-09')], TODAY).clean_days, 1);
});

test('calculateStreak ignores a clean check-in dated after tomorrow', () => {
  assert.equal(calculateStreak([createCleanCheckIn('2027-01-10')], TODAY).clean_days, 0);
});

test('calculateStreak is not reset by an order dated after tomorrow', () => {
  const checkIns = [createCleanCheckIn(TODAY), createOrderCheckIn('2027-01-10')];
  assert.equal(calculateStreak(checkIns, TODAY).clean_days, 1);
});

test('calculateBestStreak returns an earlier streak that is longer than the current one', () => {
  assert.deepEqual(calculateBestStreak(RELAPSE_CHECK_INS, TODAY), {
    started_on: '2027-01-02',
    clean_days: 4,
    money_kept: 8000,
  });
});

test('calculateBestStreak ignores check-ins dated after tomorrow', () => {
  assert.equal(calculateBestStreak(createCleanCheckIns(5, '2027-01-12'), TODAY).clean_days, 2);
});

test('calculateLifetimeMoneyKept includes the credits before a reset', () => {
  assert.equal(calculateLifetimeMoneyKept(RELAPSE_CHECK_INS, TODAY), 12000);
});

test('calculateLifetimeMoneyKept ignores check-ins dated after tomorrow', () => {
  assert.equal(calculateLifetimeMoneyKept(createCleanCheckIns(5, '2027-01-12'), TODAY), 4000);
});

test('findReachedMilestone reports each milestone once as a streak grows', () => {
  const results = Array.from({ length: 400 }, (_, cleanDays) =>
    findReachedMilestone(cleanDays, cleanDays + 1),
  );
  assert.deepEqual(results.filter(Boolean), [3, 7, 14, 30, 90, 365]);
});

test('findReachedMilestone returns null when clean_days stays at a milestone', () => {
  assert.equal(findReachedMilestone(7, 7), null);
});

for (const [cleanDays, expectedMilestone] of [
  [0, 3],
  [7, 14],
  [365, null],
]) {
  test(`findNextMilestone returns ${expectedMilestone} at ${cleanDays} clean days`, () => {
    assert.equal(findNextMilestone(cleanDays), expectedMilestone);
  });
}
