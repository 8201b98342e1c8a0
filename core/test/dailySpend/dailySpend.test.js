import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assessHistory, calculateDailySpend, findDailySpendBasis } from '../../dailySpend/index.js';
import { createOrder, createOrders, ESTIMATE, TODAY } from '../insights/fixtures.js';

// The 90 dates that end on TODAY start on 2026-10-11.
const CHECK_IN_ORDER = createOrder({ date: TODAY, source: 'checkin' });

function findBasis(fields) {
  return findDailySpendBasis({
    orders: [],
    historyStatus: 'complete',
    estimate: null,
    today: TODAY,
    ...fields,
  });
}

for (const [description, dates, expectedStatus] of [
  ['span 90 days', ['2026-10-11', TODAY], 'complete'],
  ['span 89 days', ['2026-10-12', TODAY], 'unconfirmed'],
  ['all precede the last 90 days', ['2025-01-01', '2026-10-10'], 'incomplete'],
  ['have no date', [null], 'incomplete'],
]) {
  test(`assessHistory returns "${expectedStatus}" when the orders ${description}`, () => {
    assert.equal(assessHistory(createOrders('date', dates), TODAY), expectedStatus);
  });
}

test('a check-in order does not lengthen the span of the history', () => {
  assert.equal(assessHistory([createOrder({ date: '2026-10-11' }), CHECK_IN_ORDER], TODAY), 'unconfirmed');
});

test('the basis sums only the orders of the 90 dates that end today', () => {
  const orders = createOrders('date', ['2026-10-10', '2026-10-11', TODAY, '2027-01-09', null]);
  assert.deepEqual(findBasis({ orders }), {
    source: 'orders',
    total: 60_00,
    day_count: 90,
    calculated_on: TODAY,
  });
});

test('the basis includes check-in orders beside a recent history', () => {
  assert.equal(findBasis({ orders: [createOrder({ date: TODAY }), CHECK_IN_ORDER] }).total, 60_00);
});

test('the daily spend is the 90-day total ÷ 90, even when an estimate exists', () => {
  const orders = [createOrder({ date: TODAY, total: 1800_00 })];
  assert.equal(calculateDailySpend(findBasis({ orders, estimate: ESTIMATE })), 20_00);
});

test('the daily spend without orders is the estimate ÷ (years × 365)', () => {
  assert.equal(calculateDailySpend(findBasis({ estimate: ESTIMATE })), 12_82);
});

for (const historyStatus of ['incomplete', 'unconfirmed']) {
  test(`the basis is the estimate when historyStatus=${historyStatus}`, () => {
    const orders = [createOrder({ date: TODAY })];
    assert.equal(findBasis({ orders, historyStatus, estimate: ESTIMATE }).source, 'estimate');
  });
}

test('the basis is the estimate when the only recent orders are check-in orders', () => {
  const orders = [createOrder({ date: '2026-01-01' }), CHECK_IN_ORDER];
  assert.equal(findBasis({ orders, estimate: ESTIMATE }).source, 'estimate');
});

test('the daily spend is null without a recent order or an estimate', () => {
  assert.equal(calculateDailySpend(findBasis({ orders: [createOrder({ date: '2026-10-10' })] })), null);
});
