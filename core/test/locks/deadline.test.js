import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildBlock, buildLockMessage, findLockDeadline, INITIAL_GYM_MODE } from '../../locks/index.js';
import { NOW } from './fixtures.js';

const BLOCK = buildBlock(30, NOW);

for (const [title, block, lockUntil, expectedDeadline] of [
  ['null without a lock', null, null, null],
  ['null after a gym lock', null, '2027-01-09T00:30:00.000Z', null],
  ['ends_at when the block ends later', BLOCK, '2027-01-09T02:00:00.000Z', '2027-02-08T00:30:00.000Z'],
  ['lock_until when the gym lock ends later', BLOCK, '2027-02-08T02:00:00.000Z', '2027-02-08T02:00:00.000Z'],
]) {
  test(`findLockDeadline returns ${title}`, () => {
    const gymMode = { ...INITIAL_GYM_MODE, lock_until: lockUntil };

    assert.equal(findLockDeadline({ block, gymMode }, NOW), expectedDeadline);
  });
}

test('buildLockMessage states an absolute date for a deadline today', () => {
  assert.match(buildLockMessage('2027-01-09T02:00:00.000Z', NOW).body, /until January 8, 2027 at 9:00 pm\./);
});
