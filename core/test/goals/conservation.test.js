/** Properties of every sequence of check-ins, amendments, goal edits, lapses and clock changes. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from 'date-fns/addDays';
import * as fc from 'fast-check';
import { addDaysToDate, toLocalDate } from '../../dates/index.js';
import {
  addGoal,
  calculateUnallocatedAmount,
  convertSavings,
  deleteGoal,
  isGoalCompleted,
  listUnfinishedGoals,
  moveGoal,
  recordCleanDay,
  recordOrderDay,
  updateGoal,
} from '../../goals/index.js';
import { convertAmount, CURRENCY_CODES, sumAmounts } from '../../money/index.js';
import { getBalances, NOW } from './fixtures.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };

const TRANSITIONS = {
  recordCleanDay: (savings, { date, amount }, context) =>
    recordCleanDay(savings, { date, creditedAmount: amount }, context),
  recordOrderDay,
  addGoal: (savings, { newId, amount }, context) =>
    addGoal(savings, { id: newId, name: newId, target: amount }, context),
  updateGoal: (savings, { id, amount }, context) => updateGoal(savings, { id, target: amount }, context),
  deleteGoal,
  moveGoal,
  convertSavings: (savings, { currency }) =>
    convertSavings(savings, (amount) => convertAmount(amount, currency, 'USD')),
};

const commandArbitrary = fc.record({
  type: fc.constantFrom('recordCleanDay', 'addGoal', ...Object.keys(TRANSITIONS)),
  elapsedDayCount: fc.constantFrom(0, 0, 0, 1, 1, 3, -2),
  dateOffset: fc.constantFrom(0, 0, -1, -2),
  amount: fc.integer({ min: 1, max: 5000 }),
  goalIndex: fc.nat(5),
  position: fc.integer({ min: 1, max: 3 }),
  goalLimit: fc.constantFrom(1, 3, 3),
  currency: fc.constantFrom(...CURRENCY_CODES),
});

/** Runs random command sequences and calls `assertStep({type, date, before, after, context})` per step. */
function assertEveryStep(assertStep) {
  const property = fc.property(fc.array(commandArbitrary, { maxLength: 40, size: 'max' }), (commands) => {
    let before = { checkIns: [], goals: [] };
    let now = NOW;
    commands.forEach((command, commandIndex) => {
      now = addDays(now, command.elapsedDayCount);
      const context = { now, goalLimit: command.goalLimit };
      const date = addDaysToDate(toLocalDate(now), command.dateOffset);
      const id = before.goals[command.goalIndex % before.goals.length]?.id;
      const after = TRANSITIONS[command.type](
        before,
        { ...command, date, id, newId: `goal-${commandIndex}` },
        context,
      );
      assertStep({ type: command.type, date, before, after, context });
      before = after;
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

test('the goals never hold more than the sum of the credits', () => {
  assertEveryStep(({ after }) => assert.ok(calculateUnallocatedAmount(after) >= 0));
});

test('the goals hold the whole sum of the credits while one has room', () => {
  assertEveryStep(({ after }) => {
    if (listUnfinishedGoals(after.goals).length === 0) return;
    assert.equal(
      sumAmounts(after.goals.map((goal) => goal.saved)),
      sumAmounts(after.checkIns.map((checkIn) => checkIn.credited_amount)),
    );
  });
});

test('saved is an integer from 0 to below the target for every unfinished goal', () => {
  assertEveryStep(({ after }) => {
    for (const { saved, target } of listUnfinishedGoals(after.goals)) {
      assert.ok(Number.isInteger(saved) && saved >= 0 && saved < target);
    }
  });
});

test('recordOrderDay takes at most the credit of its date from the goals', () => {
  assertEveryStep(({ type, date, before, after }) => {
    if (type !== 'recordOrderDay') return;
    const creditedAmount = before.checkIns.find((checkIn) => checkIn.date === date)?.credited_amount ?? 0;
    const balances = getBalances(after);
    const changedAmount = sumAmounts(before.goals.map((goal) => Math.abs(goal.saved - balances[goal.id])));
    assert.ok(changedAmount <= creditedAmount);
  });
});

test('convertSavings neither completes nor reopens a goal', () => {
  assertEveryStep(({ type, before, after }) => {
    if (type !== 'convertSavings') return;
    assert.deepEqual(after.goals.map(isGoalCompleted), before.goals.map(isGoalCompleted));
  });
});

test('check-in dates stay unique and ascending', () => {
  assertEveryStep(({ after }) => {
    const dates = after.checkIns.map((checkIn) => checkIn.date);
    assert.deepEqual(dates, [...new Set(dates)].sort());
  });
});
