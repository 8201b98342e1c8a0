import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildBlock,
  calculateBlockResults,
  countBlockDays,
  endBlockEarly,
  extendBlock,
  getBlockStatus,
  mergeRestoredBlock,
} from '../../locks/index.js';
import { createCleanCheckIn, createOrderCheckIn } from '../checkIns/fixtures.js';
import { createNewYorkDate, NOW } from './fixtures.js';

const BLOCK = buildBlock(30, NOW);
const LONGER_BLOCK = buildBlock(90, NOW);
const AFTER_BLOCK = createNewYorkDate('2027-03-01T12:00:00-05:00');

test('a block ends at its local start time across a daylight saving change', () => {
  assert.equal(LONGER_BLOCK.ends_at, '2027-04-08T23:30:00.000Z');
});

for (const [time, expectedStatus] of [
  ['2026-06-01T12:00:00-04:00', 'active'],
  ['2027-02-07T19:29:59-05:00', 'active'],
  ['2027-02-07T19:30:00-05:00', 'completed'],
]) {
  test(`getBlockStatus returns ${expectedStatus} at ${time}`, () => {
    assert.equal(getBlockStatus(BLOCK, createNewYorkDate(time)), expectedStatus);
  });
}

test('endBlockEarly marks an active block as ended_early', () => {
  assert.equal(getBlockStatus(endBlockEarly(BLOCK, NOW), NOW), 'ended_early');
});

test('endBlockEarly leaves a completed block completed', () => {
  assert.equal(endBlockEarly(BLOCK, AFTER_BLOCK), BLOCK);
});

test('extendBlock counts the new length from the original start', () => {
  assert.deepEqual(extendBlock(BLOCK, 90, createNewYorkDate('2027-01-20T08:00:00-05:00')), LONGER_BLOCK);
});

test('extendBlock refuses a shorter length', () => {
  assert.equal(extendBlock(LONGER_BLOCK, 30, NOW), LONGER_BLOCK);
});

test('extendBlock refuses a completed block', () => {
  assert.equal(extendBlock(BLOCK, 90, AFTER_BLOCK), BLOCK);
});

for (const [time, elapsedDayCount, remainingDayCount] of [
  ['2027-01-01T12:00:00-05:00', 0, 30],
  ['2027-01-31T19:30:00-05:00', 23, 7],
  ['2027-02-07T19:29:00-05:00', 29, 1],
]) {
  test(`countBlockDays returns ${remainingDayCount} remaining days at ${time}`, () => {
    assert.deepEqual(countBlockDays(BLOCK, createNewYorkDate(time)), { elapsedDayCount, remainingDayCount });
  });
}

test('calculateBlockResults counts only the clean days within the block', () => {
  const checkIns = [
    createCleanCheckIn('2027-01-07', 2000),
    createCleanCheckIn('2027-01-08', 2000),
    createOrderCheckIn('2027-01-09'),
    createCleanCheckIn('2027-02-06', 1500),
    createCleanCheckIn('2027-02-07', 2000),
  ];

  assert.deepEqual(calculateBlockResults(BLOCK, checkIns, NOW), { cleanDayCount: 2, moneyKept: 3500 });
});

for (const [title, deviceBlock, restoredBlock, expectedBlock] of [
  ['takes the restored block on a device without one', null, BLOCK, BLOCK],
  ['takes a restored block that ends later', BLOCK, LONGER_BLOCK, LONGER_BLOCK],
  ['keeps a device block that ends later', LONGER_BLOCK, BLOCK, LONGER_BLOCK],
  ['keeps the device block when the backup has none', BLOCK, null, BLOCK],
  [
    'keeps the device block over a longer one that ended early',
    BLOCK,
    endBlockEarly(LONGER_BLOCK, NOW),
    BLOCK,
  ],
]) {
  test(`mergeRestoredBlock ${title}`, () => {
    assert.equal(mergeRestoredBlock(deviceBlock, restoredBlock), expectedBlock);
  });
}
