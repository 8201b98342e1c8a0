import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  cancelBudgetEnd,
  changeWeeklyBudget,
  convertBudgetChanges,
  listBudgetSuggestions,
  scheduleBudgetEnd,
} from '../../budget/index.js';

const TODAY = '2027-01-08';
const START = { week_start: '2026-12-21', weekly_budget: 10000 };
const NEXT_WEEK_END = { week_start: '2027-01-11', weekly_budget: null };

test('changeWeeklyBudget replaces an earlier change in the same week', () => {
  const changes = changeWeeklyBudget([START], 5000, '2027-01-05');

  assert.deepEqual(changeWeeklyBudget(changes, 8000, TODAY), [
    START,
    { week_start: '2027-01-04', weekly_budget: 8000 },
  ]);
});

test('a budget that is stopped in its first week leaves no changes', () => {
  assert.deepEqual(changeWeeklyBudget([START], null, '2026-12-23'), []);
});

test('scheduleBudgetEnd ends the budget on the next Monday', () => {
  assert.deepEqual(scheduleBudgetEnd([START], TODAY), [START, NEXT_WEEK_END]);
});

test('scheduleBudgetEnd does not postpone an existing end', () => {
  assert.deepEqual(scheduleBudgetEnd([START, NEXT_WEEK_END], '2027-01-20'), [START, NEXT_WEEK_END]);
});

test('cancelBudgetEnd removes an end on the Sunday before it', () => {
  assert.deepEqual(cancelBudgetEnd([START, NEXT_WEEK_END], '2027-01-10'), [START]);
});

test('cancelBudgetEnd keeps an end that has been reached', () => {
  assert.deepEqual(cancelBudgetEnd([START, NEXT_WEEK_END], '2027-01-11'), [START, NEXT_WEEK_END]);
});

test('convertBudgetChanges keeps a budget positive and an end null', () => {
  assert.deepEqual(
    convertBudgetChanges([START, NEXT_WEEK_END], () => 0),
    [{ ...START, weekly_budget: 1 }, NEXT_WEEK_END],
  );
});

for (const [usualWeeklySpend, currency, expectedAmounts] of [
  [140_00, 'USD', [35_00, 70_00, 110_00]],
  [12_345, 'JPY', [3100, 6200, 9300]],
  [0, 'USD', []],
]) {
  test(`listBudgetSuggestions rounds fractions of ${usualWeeklySpend} ${currency} minor units`, () => {
    assert.deepEqual(listBudgetSuggestions(usualWeeklySpend, currency), expectedAmounts);
  });
}
