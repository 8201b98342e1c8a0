import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeBudget } from '../../budget/index.js';
import { buildOrder } from '../../orders/index.js';

const TODAY = '2027-01-08';
const CHANGES = [
  { week_start: '2026-12-14', weekly_budget: 5000 },
  { week_start: '2026-12-21', weekly_budget: null },
  { week_start: '2026-12-28', weekly_budget: 10000 },
];

function createOrder(date, total, source = 'manual') {
  return buildOrder({ id: `${date}-${source}`, date, total, source });
}

function summarizeCurrentWeek(orders) {
  return summarizeBudget(CHANGES, orders, TODAY).currentWeek;
}

for (const [spent, expectedStatus] of [
  [7999, 'within'],
  [8000, 'warning'],
  [9999, 'warning'],
  [10000, 'over'],
]) {
  test(`the status is ${expectedStatus} at ${spent} spent of 10000`, () => {
    assert.equal(summarizeCurrentWeek([createOrder(TODAY, spent)]).status, expectedStatus);
  });
}

test('remaining is negative past the budget', () => {
  assert.equal(summarizeCurrentWeek([createOrder(TODAY, 12500)]).remaining, -2500);
});

test('a week counts the dated orders from Monday to Sunday', () => {
  const dates = ['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-11', null];

  const { orders } = summarizeCurrentWeek(dates.map((date) => createOrder(date, 1000)));

  assert.deepEqual(
    orders.map((order) => order.date),
    ['2027-01-10', '2027-01-04'],
  );
});

test('a week counts orders of every source', () => {
  const orders = ['screenshot', 'file', 'manual', 'checkin'].map((source) =>
    createOrder(TODAY, 1000, source),
  );

  assert.equal(summarizeCurrentWeek(orders).spent, 4000);
});

test('a week spans the turn of the year', () => {
  const orders = [createOrder('2026-12-31', 1000), createOrder('2027-01-01', 2000)];

  assert.equal(summarizeBudget(CHANGES, orders, TODAY).pastWeeks[0].spent, 3000);
});

test('pastWeeks lists each budgeted week with the budget that applied then', () => {
  const { pastWeeks } = summarizeBudget(CHANGES, [], TODAY);

  assert.deepEqual(
    pastWeeks.map((week) => [week.startDate, week.budget]),
    [
      ['2026-12-28', 10000],
      ['2026-12-14', 5000],
    ],
  );
});

test('withinWeekCount excludes the current week and a week over its own budget', () => {
  const orders = [createOrder('2026-12-15', 9000), createOrder('2026-12-29', 9000)];

  assert.equal(summarizeBudget(CHANGES, orders, TODAY).withinWeekCount, 1);
});

test('currentWeek is null while budget mode is off', () => {
  assert.equal(summarizeBudget(CHANGES, [], '2026-12-23').currentWeek, null);
});
