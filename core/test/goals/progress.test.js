import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateBlurRadius, calculateProgressPercentage, projectCompletion } from '../../goals/index.js';
import { createOrderCheckIn } from '../checkIns/fixtures.js';
import { createGoal, createSavings, TODAY } from './fixtures.js';

const FLIGHT = createGoal('flight', 46000, 80000);
const PROJECTION_OPTIONS = { dailySpend: 2000, today: TODAY };

for (const [saved, expectedRadius] of [
  [0, 30],
  [400, 15],
  [600, 7.5],
  [800, 0],
  [900, 0],
]) {
  test(`calculateBlurRadius returns ${expectedRadius} at ${saved} saved of 800`, () => {
    assert.equal(calculateBlurRadius(createGoal('flight', saved, 800)), expectedRadius);
  });
}

test('calculateProgressPercentage rounds 57.5 to 58', () => {
  assert.equal(calculateProgressPercentage(FLIGHT), 58);
});

test('calculateProgressPercentage stays below 100 for an unfinished goal', () => {
  assert.equal(calculateProgressPercentage(createGoal('flight', 79999, 80000)), 99);
});

test('projectCompletion counts an unanswered today as the first clean day', () => {
  const projection = projectCompletion(createSavings([FLIGHT]), FLIGHT, PROJECTION_OPTIONS);
  assert.deepEqual(projection, { cleanDayCount: 17, date: '2027-01-24' });
});

test('projectCompletion starts tomorrow when today is answered', () => {
  const savings = { checkIns: [createOrderCheckIn(TODAY)], goals: [FLIGHT] };
  assert.equal(projectCompletion(savings, FLIGHT, PROJECTION_OPTIONS).date, '2027-01-25');
});

test('projectCompletion includes the goals in earlier positions and rounds up', () => {
  const bike = createGoal('bike', 0, 2001);
  assert.equal(projectCompletion(createSavings([FLIGHT, bike]), bike, PROJECTION_OPTIONS).cleanDayCount, 19);
});

for (const dailySpend of [null, 0]) {
  test(`projectCompletion returns null for dailySpend ${dailySpend}`, () => {
    assert.equal(projectCompletion(createSavings([FLIGHT]), FLIGHT, { dailySpend, today: TODAY }), null);
  });
}

test('projectCompletion returns null beyond ten years', () => {
  const house = createGoal('house', 0, 10 ** 13);
  assert.equal(projectCompletion(createSavings([house]), house, PROJECTION_OPTIONS), null);
});
