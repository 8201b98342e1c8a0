import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateStreak } from '../../checkIns/index.js';
import {
  addGoal,
  calculateUnallocatedAmount,
  listEditableGoals,
  moveGoal,
  recordCleanDay,
  recordOrderDay,
} from '../../goals/index.js';
import {
  createCompletedGoal,
  createGoal,
  createSavings,
  FREE_CONTEXT,
  getBalances,
  NOW,
  SUBSCRIBER_CONTEXT,
  TODAY,
} from './fixtures.js';

const YESTERDAY = '2027-01-07';

function answerNo(savings, { date = TODAY, context = SUBSCRIBER_CONTEXT } = {}) {
  return recordCleanDay(savings, { date, creditedAmount: 2000 }, context);
}

function answerYes(savings, { date = TODAY, context = SUBSCRIBER_CONTEXT } = {}) {
  return recordOrderDay(savings, { date }, context);
}

test('recordCleanDay allocates the credit to the goal in position 1', () => {
  const savings = createSavings([createGoal('flight', 1000, 80000), createGoal('bike', 0, 30000)]);
  assert.deepEqual(getBalances(answerNo(savings)), { flight: 3000, bike: 0 });
});

test('recordCleanDay allocates the credit beyond a target to the next goal', () => {
  const savings = createSavings([createGoal('flight', 79500, 80000), createGoal('bike', 0, 30000)]);
  assert.deepEqual(getBalances(answerNo(savings)), { flight: 80000, bike: 1500 });
});

test('recordCleanDay sets completed_at when saved reaches the target', () => {
  const savings = answerNo(createSavings([createGoal('flight', 78000, 80000)]));
  assert.equal(savings.goals[0].completed_at, NOW.toISOString());
});

test('recordCleanDay leaves the credit unallocated when no goal has room', () => {
  const savings = answerNo(createSavings([createCompletedGoal('flight', 80000)]));
  assert.equal(calculateUnallocatedAmount(savings), 2000);
});

test('recordCleanDay allocates nothing to a read-only goal', () => {
  const savings = createSavings([createGoal('flight', 0, 80000), createGoal('bike', 500, 30000)]);
  assert.deepEqual(getBalances(answerNo(savings, { context: FREE_CONTEXT })), { flight: 2000, bike: 500 });
});

test('a read-only goal becomes editable when the goal before it is completed', () => {
  const savings = createSavings([createGoal('flight', 79500, 80000), createGoal('bike', 500, 30000)]);
  const { goals } = answerNo(savings, { context: FREE_CONTEXT });
  assert.deepEqual(listEditableGoals(goals, 1), [createGoal('bike', 2000, 30000)]);
});

test('recordCleanDay refuses a date that has a clean check-in', () => {
  const savings = answerNo(createSavings([]));
  assert.equal(answerNo(savings), savings);
});

test('recordCleanDay refuses a date that has an order check-in', () => {
  const savings = answerYes(createSavings([]));
  assert.equal(answerNo(savings), savings);
});

test('recordOrderDay refuses a date before yesterday', () => {
  const savings = createSavings([]);
  assert.equal(answerYes(savings, { date: '2027-01-06' }), savings);
});

test('recordOrderDay for yesterday after a clean today leaves a streak of 1 day', () => {
  const { checkIns } = answerYes(answerNo(createSavings([], 8000)), { date: YESTERDAY });
  assert.deepEqual(calculateStreak(checkIns, TODAY), { started_on: TODAY, clean_days: 1, money_kept: 2000 });
});

test('recordOrderDay leaves saved unchanged on an unanswered date', () => {
  const savings = createSavings([createGoal('flight', 46000, 80000)]);
  assert.deepEqual(getBalances(answerYes(savings)), { flight: 46000 });
});

test('an amendment withdraws only the credit of its date', () => {
  const savings = createSavings([createGoal('flight', 46000, 80000), createGoal('bike', 5000, 30000)]);
  assert.deepEqual(getBalances(answerYes(answerNo(savings))), { flight: 46000, bike: 5000 });
});

test('a second order on an amended date withdraws nothing', () => {
  const savings = answerYes(answerNo(createSavings([createGoal('flight', 46000, 80000)])));
  assert.deepEqual(answerYes(savings), savings);
});

test('an amendment withdraws unallocated money before that of a completed goal', () => {
  const savings = createSavings([createCompletedGoal('flight', 80000)]);
  assert.deepEqual(answerYes(answerNo(savings)).goals, savings.goals);
});

test('an amendment reopens the goal that its credit completed', () => {
  const savings = createSavings([createGoal('flight', 79500, 80000), createGoal('bike', 0, 30000)]);
  assert.deepEqual(answerYes(answerNo(savings)).goals, savings.goals);
});

test('an amendment keeps a goal completed when the editable goals cover the credit', () => {
  const savings = createSavings([createGoal('flight', 79500, 80000), createGoal('bike', 5000, 30000)]);
  assert.deepEqual(getBalances(answerYes(answerNo(savings))), { flight: 80000, bike: 4500 });
});

test('a reopened goal takes its position back from a goal added after its completion', () => {
  const completedSavings = answerNo(createSavings([createGoal('flight', 79500, 80000)]));
  const savings = addGoal(completedSavings, { id: 'bike', name: 'bike', target: 30000 }, FREE_CONTEXT);
  const { goals } = answerYes(savings, { context: FREE_CONTEXT });
  assert.deepEqual(goals, [createGoal('flight', 79500, 80000), createGoal('bike', 0, 30000)]);
});

test('an amendment reopens a goal completed today before withdrawing from a read-only goal', () => {
  const savings = createSavings([
    createGoal('flight', 79500, 80000),
    createGoal('bike', 0, 30000),
    createGoal('sofa', 9000, 50000),
  ]);
  assert.deepEqual(answerYes(answerNo(savings), { context: FREE_CONTEXT }).goals, savings.goals);
});

test('an amendment withdraws from the read-only goal that holds its credit, not from an older goal', () => {
  const goals = [
    createCompletedGoal('flight', 80000),
    createGoal('bike', 0, 30000),
    createGoal('sofa', 0, 50000),
  ];
  const savings = moveGoal(answerNo(createSavings(goals)), { id: 'sofa', position: 1 }, SUBSCRIBER_CONTEXT);
  assert.deepEqual(getBalances(answerYes(savings, { context: FREE_CONTEXT })), {
    flight: 80000,
    sofa: 0,
    bike: 0,
  });
});
