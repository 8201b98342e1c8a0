import assert from 'node:assert/strict';
import { test } from 'node:test';
import { consumeLimit, refundLimit } from '../../app/limits/counters.js';
import { runInParallel } from '../support/responses.js';
import { setUpTestDatabase } from '../support/testServer.js';

const { database } = await setUpTestDatabase();

const LIMIT = { name: 'requests', maxCount: 2, windowSeconds: 60 };

function createUse(time, subject = 'first') {
  return { limit: LIMIT, subject, now: new Date(`2027-01-08T${time}Z`) };
}

async function countAllowedUses(limitUse) {
  const results = await runInParallel(10, () => consumeLimit(database, limitUse));
  return results.filter((result) => result.isAllowed).length;
}

test('consumeLimit allows maxCount parallel uses for each subject', async () => {
  assert.equal(await countAllowedUses(createUse('12:00:00', 'first')), 2);
  assert.equal(await countAllowedUses(createUse('12:00:00', 'second')), 2);
});

test('consumeLimit measures retryAfterSeconds from the first use, rounded up', async () => {
  await consumeLimit(database, createUse('12:00:00'));
  await consumeLimit(database, createUse('12:00:30'));

  const result = await consumeLimit(database, createUse('12:00:45.500'));

  assert.deepEqual(result, { isAllowed: false, retryAfterSeconds: 15 });
});

test('consumeLimit starts a new window after windowSeconds', async () => {
  await countAllowedUses(createUse('12:00:00'));

  assert.equal(await countAllowedUses(createUse('12:00:59')), 0);
  assert.equal(await countAllowedUses(createUse('12:01:00')), 2);
});

test('refundLimit frees one use regardless of how many were refused', async () => {
  await countAllowedUses(createUse('12:00:00'));

  await refundLimit(database, createUse('12:00:00'));

  assert.equal(await countAllowedUses(createUse('12:00:01')), 1);
});
