import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeFees } from '../../insights/index.js';
import { createOrder } from './fixtures.js';

const RECEIPT = createOrder({ total: 40_00, fees: 6_00, tips: 4_00 });

test('summarizeFees divides the sum of fees and tips by the sum of totals', () => {
  assert.deepEqual(summarizeFees([RECEIPT, createOrder({ total: 10_00, fees: 5_00 })]), {
    fees: 11_00,
    tips: 4_00,
    amount: 15_00,
    percent: 30,
    isLowerBound: false,
    itemizedCount: 2,
    itemizedPercent: 30,
    itemizedFoodAmount: 35_00,
  });
});

test('summarizeFees returns a lower bound and the itemized share when some fees are unknown', () => {
  const { percent, isLowerBound, itemizedPercent } = summarizeFees([RECEIPT, createOrder({ total: 60_00 })]);
  assert.deepEqual(
    { percent, isLowerBound, itemizedPercent },
    { percent: 10, isLowerBound: true, itemizedPercent: 25 },
  );
});

test('summarizeFees does not round the share of one receipt in a long history to 0', () => {
  assert.equal(summarizeFees([RECEIPT, createOrder({ total: 9000_00 })]).percent, 0.1);
});

test('summarizeFees returns a lower bound when only the tip is known', () => {
  assert.equal(summarizeFees([createOrder({ tips: 3_00 })]).isLowerBound, true);
});

test('summarizeFees returns null when no order has known fees or tips', () => {
  assert.equal(summarizeFees([createOrder()]), null);
});

test('summarizeFees treats fees of 0 as known', () => {
  assert.equal(summarizeFees([createOrder({ fees: 0 })]).percent, 0);
});

test('summarizeFees caps the share at 100 when a discount takes the total below the fees', () => {
  assert.equal(summarizeFees([{ ...RECEIPT, total: 5_00 }]).percent, 100);
});

test('summarizeFees returns a share of 0 for a total of 0', () => {
  assert.equal(summarizeFees([{ ...RECEIPT, total: 0 }]).percent, 0);
});
