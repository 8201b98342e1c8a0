import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateGuessError, roundLargeAmount, summarizeTotal } from '../../insights/index.js';
import { createOrder, createOrders, ESTIMATE } from './fixtures.js';

test('summarizeTotal counts an undated order in the total but not in the date range', () => {
  assert.deepEqual(summarizeTotal(createOrders('date', ['2027-01-02', null, '2026-12-30']), null), {
    total: 90_00,
    orderTotal: 90_00,
    orderCount: 3,
    dateRange: { firstDate: '2026-12-30', lastDate: '2027-01-02', dayCount: 4 },
    estimated: null,
  });
});

test('summarizeTotal uses the estimate when there are no orders', () => {
  assert.deepEqual(summarizeTotal([], ESTIMATE), {
    total: 9360_00,
    orderTotal: 0,
    orderCount: 0,
    dateRange: null,
    estimated: { total: 9360_00, orderCount: 312 },
  });
});

for (const source of ['checkin', 'manual']) {
  test(`summarizeTotal adds an order with source=${source} to the estimate`, () => {
    assert.equal(summarizeTotal([createOrder({ source })], ESTIMATE).total, 9390_00);
  });
}

for (const source of ['screenshot', 'file']) {
  test(`summarizeTotal drops the estimate once an order has source=${source}`, () => {
    assert.equal(summarizeTotal(createOrders('source', [source, 'checkin']), ESTIMATE).total, 60_00);
  });
}

for (const [total, guessAmount, expected] of [
  [6482_00, 2500_00, { percent: 61, direction: 'low' }],
  [100_00, 350_00, { percent: 250, direction: 'high' }],
  [1000_00, 1004_00, { percent: 0, direction: 'exact' }],
  [100_00, null, null],
  [0, 100_00, null],
]) {
  test(`calculateGuessError returns ${JSON.stringify(expected)} for total ${total} and guess ${guessAmount}`, () => {
    assert.deepEqual(calculateGuessError(total, guessAmount), expected);
  });
}

for (const [amount, currency, expectedAmount] of [
  [999_99, 'USD', 999_99],
  [1184_62, 'USD', 1185_00],
  [118_462, 'JPY', 118_462],
]) {
  test(`roundLargeAmount returns ${expectedAmount} for ${amount} in ${currency}`, () => {
    assert.equal(roundLargeAmount(amount, currency), expectedAmount);
  });
}
