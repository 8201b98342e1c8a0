import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGoalFormSchema, inferGoalIllustration } from '../../goals/index.js';

test('the goal form schema trims the name and parses the target', () => {
  const fields = createGoalFormSchema('EUR').parse({ name: ' Road bike ', target: '1.355,90 €' });
  assert.deepEqual(fields, { name: 'Road bike', target: 135590 });
});

for (const [description, fields, expectedMessage] of [
  ['a blank name', { name: '  ', target: '10' }, 'Give your goal a name.'],
  ['a name of 61 characters', { name: 'a'.repeat(61), target: '10' }, 'Keep the name to 60 characters.'],
  ['a target of 0', { name: 'Bike', target: '0' }, 'Enter an amount above zero.'],
]) {
  test(`the goal form schema rejects ${description}`, () => {
    assert.equal(createGoalFormSchema('USD').safeParse(fields).error.issues[0].message, expectedMessage);
  });
}

for (const [name, expectedIllustration] of [
  ['Flight to Tokyo', 'airplane'],
  ['New HEADPHONES!', 'headphone'],
  ['Ski trip', 'skis'],
  ['Carpet', 'wrapped-gift'],
  ['東京', 'wrapped-gift'],
]) {
  test(`inferGoalIllustration returns ${expectedIllustration} for "${name}"`, () => {
    assert.equal(inferGoalIllustration(name), expectedIllustration);
  });
}
