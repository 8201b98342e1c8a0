import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateAverageOrderValue } from '../../checkIns/index.js';

const ESTIMATE = { avg_order: 3000 };

test('calculateAverageOrderValue prefers the rounded mean of the orders to the estimate', () => {
  const orders = [
    { source: 'screenshot', total: 2000 },
    { source: 'manual', total: 2501 },
  ];
  assert.equal(calculateAverageOrderValue(orders, ESTIMATE), 2251);
});

test('calculateAverageOrderValue returns avg_order when every order has source checkin', () => {
  assert.equal(calculateAverageOrderValue([{ source: 'checkin', total: 9900 }], ESTIMATE), 3000);
});

test('calculateAverageOrderValue returns 0 without orders or an estimate', () => {
  assert.equal(calculateAverageOrderValue([], null), 0);
});
