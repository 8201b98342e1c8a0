import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findIngredientsInText, SELECTABLE_INGREDIENTS } from '../../recipes/index.js';

const MATCHING_CASES = [
  [['12 Large Free Range EGGS'], ['egg']],
  [['Semi-skimmed milk 2.27L'], ['milk']],
  [['Mature Cheddar Cheese 350g'], ['cheese']],
  [['Chicken breast fillets'], ['chicken']],
  [['Courgettes'], ['zucchini']],
  [['Jalapeños'], ['chili']],
  [['Crunchy peanut butter'], ['peanut_butter']],
  [['Coconut milk'], ['coconut_milk']],
  [['Cream cheese'], ['cream_cheese']],
  [['Egg noodles'], ['noodles']],
  [['TOMATO', 'KETCHUP'], ['ketchup']],
  [['PEANUT', 'BUTTER'], ['peanut_butter']],
  [['Milk', 'MILK'], ['milk']],
];

for (const [lines, expectedIds] of MATCHING_CASES) {
  test(`findIngredientsInText returns ${expectedIds} for ${JSON.stringify(lines)}`, () => {
    assert.deepEqual(findIngredientsInText(lines), expectedIds);
  });
}

const NON_MATCHING_CASES = [
  [],
  ['Orange juice'],
  ['Tomato juice'],
  ['LEMON', 'JUICE'],
  ['Ginger beer'],
  ['Milk chocolate'],
  ['Almond milk'],
  ['ALMOND', 'MILK'],
  ['Ice cream'],
  ['Strawberry yogurt'],
  ['Garlic bread'],
  ['Butter chicken'],
  ['Chicken noodle soup'],
  ['CHICKEN', 'NOODLE', 'SOUP'],
  ['Cheese & onion'],
  ['Egg free'],
  ['Contains: milk'],
  ['water, sugar, garlic'],
  ['Buttermilk'],
  ['Birmingham'],
  ['Best price'],
];

for (const lines of NON_MATCHING_CASES) {
  test(`findIngredientsInText returns no id for ${JSON.stringify(lines)}`, () => {
    assert.deepEqual(findIngredientsInText(lines), []);
  });
}

test('findIngredientsInText returns one id for each of several labels', () => {
  assert.deepEqual(findIngredientsInText(['Eggs', 'Tomatoes', 'Ketchup']), ['egg', 'tomato', 'ketchup']);
});

test('findIngredientsInText maps the name of every selectable ingredient to its id', () => {
  for (const { id, name } of SELECTABLE_INGREDIENTS) assert.deepEqual(findIngredientsInText([name]), [id]);
});
