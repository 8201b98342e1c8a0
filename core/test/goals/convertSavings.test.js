import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateUnallocatedAmount, convertSavings } from '../../goals/index.js';
import { createCleanCheckIns } from '../checkIns/fixtures.js';
import { createCompletedGoal, createGoal, createSavings } from './fixtures.js';

function createConverter(rate) {
  return (amount) => Math.round(amount * rate);
}

test('convertSavings converts credits, balances and targets', () => {
  const savings = convertSavings(createSavings([createGoal('flight', 46000, 80000)]), createConverter(2));
  assert.deepEqual(savings, createSavings([createGoal('flight', 92000, 160000)]));
});

for (const [direction, rate, expectedSaved] of [
  ['down', 0.8802, 40480],
  ['up', 0.7554, 34753],
]) {
  test(`convertSavings keeps saved equal to the credits when each credit rounds ${direction}`, () => {
    const savings = {
      checkIns: createCleanCheckIns(23, '2027-01-07'),
      goals: [createGoal('flight', 46000, 80000)],
    };
    assert.equal(convertSavings(savings, createConverter(rate)).goals[0].saved, expectedSaved);
  });
}

test('convertSavings keeps the target of an unfinished goal above saved', () => {
  const savings = convertSavings(createSavings([createGoal('flight', 79999, 80000)]), createConverter(0.01));
  assert.deepEqual(savings.goals, [createGoal('flight', 800, 801)]);
});

test('convertSavings keeps the target of a completed goal equal to saved', () => {
  const savings = {
    checkIns: createCleanCheckIns(23, '2026-12-01'),
    goals: [createCompletedGoal('flight', 46000)],
  };
  assert.deepEqual(convertSavings(savings, createConverter(0.8802)).goals, [
    createCompletedGoal('flight', 40480),
  ]);
});

test('convertSavings converts the unallocated amount', () => {
  const savings = createSavings([createCompletedGoal('flight', 80000)], 1500);
  assert.equal(calculateUnallocatedAmount(convertSavings(savings, createConverter(2))), 3000);
});
