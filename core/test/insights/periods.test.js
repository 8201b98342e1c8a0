import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filterOrdersByPeriod, listMonthlyTotalPages } from '../../insights/index.js';
import { createOrders } from './fixtures.js';

const TODAY = '2027-02-08';
const ORDERS = createOrders('date', [
  '2026-02-10',
  '2026-12-31',
  '2027-01-01',
  '2027-01-31',
  '2027-02-01',
  null,
]);

for (const [period, expectedCount] of [
  ['all', 6],
  ['year', 3],
  ['month', 1],
]) {
  test(`filterOrdersByPeriod keeps ${expectedCount} of 6 orders for period=${period}`, () => {
    assert.equal(filterOrdersByPeriod(ORDERS, period, TODAY).length, expectedCount);
  });
}

test('the first page of monthly totals ends in the current month and includes empty months', () => {
  assert.deepEqual(listMonthlyTotalPages(ORDERS, 'year', TODAY)[0], [
    { month: '2026-09', total: 0, isInPeriod: false },
    { month: '2026-10', total: 0, isInPeriod: false },
    { month: '2026-11', total: 0, isInPeriod: false },
    { month: '2026-12', total: 30_00, isInPeriod: false },
    { month: '2027-01', total: 60_00, isInPeriod: true },
    { month: '2027-02', total: 30_00, isInPeriod: true },
  ]);
});

test('the pages of monthly totals reach back to the earliest order', () => {
  const firstMonths = listMonthlyTotalPages(ORDERS, 'all', TODAY).map(([{ month }]) => month);
  assert.deepEqual(firstMonths, ['2026-09', '2026-03', '2025-09']);
});

test('listMonthlyTotalPages returns no page when no order has a date', () => {
  assert.deepEqual(listMonthlyTotalPages(createOrders('date', [null]), 'all', TODAY), []);
});
