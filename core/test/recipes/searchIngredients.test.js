import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchIngredients, SELECTABLE_INGREDIENTS } from '../../recipes/index.js';

function searchIngredientIds(query) {
  return searchIngredients(query).flatMap(({ ingredients }) => ingredients.map(({ id }) => id));
}

const SEARCH_CASES = [
  ['brocc', ['broccoli']],
  [' Courgettes ', ['zucchini']],
  ['prawns', ['shrimp']],
  ['jalapeño', ['chili']],
  ['sugar', []],
  ['dragon fruit', []],
  ['卵', []],
];

for (const [query, expectedIds] of SEARCH_CASES) {
  test(`searchIngredients returns [${expectedIds}] for "${query}"`, () => {
    assert.deepEqual(searchIngredientIds(query), expectedIds);
  });
}

test('searchIngredients returns every selectable ingredient for an empty query', () => {
  assert.equal(searchIngredientIds('').length, SELECTABLE_INGREDIENTS.length);
});
