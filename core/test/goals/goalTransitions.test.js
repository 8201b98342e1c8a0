import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addGoal, calculateUnallocatedAmount, deleteGoal, moveGoal, updateGoal } from '../../goals/index.js';
import {
  createCompletedGoal,
  createGoal,
  createSavings,
  FREE_CONTEXT,
  getBalances,
  NOW,
  SUBSCRIBER_CONTEXT,
} from './fixtures.js';

const NEW_GOAL = { id: 'camera', name: 'camera', target: 40000 };
const FLIGHT = createGoal('flight', 46000, 80000);
const BIKE = createGoal('bike', 1000, 90000);
const SOFA = createGoal('sofa', 0, 50000);

test('addGoal allocates the unallocated money to the new goal', () => {
  assert.deepEqual(getBalances(addGoal(createSavings([], 6000), NEW_GOAL, FREE_CONTEXT)), { camera: 6000 });
});

test('addGoal refuses a second goal at goalLimit 1', () => {
  const savings = createSavings([FLIGHT]);
  assert.equal(addGoal(savings, NEW_GOAL, FREE_CONTEXT), savings);
});

test('addGoal refuses a fourth goal at goalLimit 3', () => {
  const savings = createSavings([FLIGHT, BIKE, SOFA]);
  assert.equal(addGoal(savings, NEW_GOAL, SUBSCRIBER_CONTEXT), savings);
});

test('addGoal does not count a completed goal toward goalLimit', () => {
  const savings = addGoal(createSavings([createCompletedGoal('flight', 80000)]), NEW_GOAL, FREE_CONTEXT);
  assert.deepEqual(getBalances(savings), { flight: 80000, camera: 0 });
});

test('updateGoal releases the excess of a lowered target to the next goal', () => {
  const savings = updateGoal(
    createSavings([FLIGHT, BIKE]),
    { id: 'flight', target: 40000 },
    SUBSCRIBER_CONTEXT,
  );
  assert.deepEqual(getBalances(savings), { flight: 40000, bike: 7000 });
});

test('updateGoal releases the excess of a later goal to position 1', () => {
  const savings = updateGoal(createSavings([FLIGHT, BIKE]), { id: 'bike', target: 400 }, SUBSCRIBER_CONTEXT);
  assert.deepEqual(getBalances(savings), { flight: 46600, bike: 400 });
});

test('updateGoal completes a goal whose target is lowered to saved', () => {
  const { goals } = updateGoal(createSavings([FLIGHT]), { id: 'flight', target: 46000 }, FREE_CONTEXT);
  assert.equal(goals[0].completed_at, NOW.toISOString());
});

test('updateGoal refuses a read-only goal', () => {
  const savings = createSavings([FLIGHT, BIKE]);
  assert.equal(updateGoal(savings, { id: 'bike', target: 500 }, FREE_CONTEXT), savings);
});

test('updateGoal refuses a completed goal', () => {
  const savings = createSavings([createCompletedGoal('flight', 80000)]);
  assert.equal(updateGoal(savings, { id: 'flight', target: 500 }, FREE_CONTEXT), savings);
});

test('deleteGoal releases the balance to the next goal', () => {
  const savings = deleteGoal(createSavings([FLIGHT, BIKE]), { id: 'flight' }, SUBSCRIBER_CONTEXT);
  assert.deepEqual(getBalances(savings), { bike: 47000 });
});

test('deleteGoal leaves the balance of the only goal unallocated', () => {
  const savings = deleteGoal(createSavings([FLIGHT]), { id: 'flight' }, FREE_CONTEXT);
  assert.equal(calculateUnallocatedAmount(savings), 46000);
});

test('deleteGoal accepts a read-only goal', () => {
  const savings = deleteGoal(createSavings([FLIGHT, BIKE]), { id: 'bike' }, FREE_CONTEXT);
  assert.deepEqual(getBalances(savings), { flight: 47000 });
});

test('deleteGoal refuses a completed goal', () => {
  const savings = createSavings([createCompletedGoal('flight', 80000)]);
  assert.equal(deleteGoal(savings, { id: 'flight' }, FREE_CONTEXT), savings);
});

test('moveGoal moves a goal to an earlier position with every balance unchanged', () => {
  const { goals } = moveGoal(
    createSavings([FLIGHT, BIKE, SOFA]),
    { id: 'sofa', position: 1 },
    SUBSCRIBER_CONTEXT,
  );
  assert.deepEqual(goals, [SOFA, FLIGHT, BIKE]);
});

test('moveGoal skips completed goals when counting to a later position', () => {
  const watch = createCompletedGoal('watch', 9000);
  const savings = createSavings([FLIGHT, watch, BIKE, SOFA]);
  const { goals } = moveGoal(savings, { id: 'flight', position: 2 }, SUBSCRIBER_CONTEXT);
  assert.deepEqual(goals, [watch, BIKE, FLIGHT, SOFA]);
});

test('moveGoal refuses a read-only goal', () => {
  const savings = createSavings([FLIGHT, BIKE]);
  assert.equal(moveGoal(savings, { id: 'bike', position: 1 }, FREE_CONTEXT), savings);
});
