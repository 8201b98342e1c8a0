import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FAKEAWAYS,
  getDietaryTags,
  getRecipe,
  getSafetyNotes,
  INGREDIENTS,
  QUICK_MEALS,
  RECIPES,
} from '../../recipes/index.js';

function listIngredientIds(recipe) {
  return Object.keys({ ...recipe.ingredients, ...recipe.optionalIngredients });
}

function findRecipeIds(recipes, predicate) {
  return recipes.filter(predicate).map(({ id }) => id);
}

test('the table holds at least 26 fakeaways and 24 quick meals', () => {
  assert.ok(FAKEAWAYS.length >= 26);
  assert.ok(QUICK_MEALS.length >= 24);
});

test('every recipe id is unique', () => {
  assert.equal(new Set(RECIPES.map(({ id }) => id)).size, RECIPES.length);
});

test('every recipe ingredient is in the ingredient table', () => {
  const unknownIds = RECIPES.flatMap(listIngredientIds).filter((id) => !(id in INGREDIENTS));
  assert.deepEqual(unknownIds, []);
});

test('every row of the ingredient table is used by a recipe', () => {
  const usedIds = RECIPES.flatMap(listIngredientIds);
  const unusedIds = Object.keys(INGREDIENTS).filter((id) => !usedIds.includes(id));
  assert.deepEqual(unusedIds, []);
});

test('every fakeaway has a leftover portion and a tip for it', () => {
  const invalidIds = findRecipeIds(FAKEAWAYS, ({ portions, leftoverTip }) => portions < 2 || !leftoverTip);
  assert.deepEqual(invalidIds, []);
});

test('every quick meal takes at most 30 minutes', () => {
  const invalidIds = findRecipeIds(QUICK_MEALS, ({ minutes }) => minutes > 30);
  assert.deepEqual(invalidIds, []);
});

const SAFE_TEMPERATURES = {
  chicken: '74°C (165°F)',
  sausage: '74°C (165°F)',
  ground_beef: '71°C (160°F)',
  steak: '63°C (145°F)',
  white_fish: '63°C (145°F)',
  salmon: '63°C (145°F)',
  shrimp: '63°C (145°F)',
};

for (const [ingredientId, temperature] of Object.entries(SAFE_TEMPERATURES)) {
  test(`every recipe with ${ingredientId} has a step that states ${temperature}`, () => {
    const invalidIds = findRecipeIds(
      RECIPES,
      ({ ingredients, steps }) => ingredientId in ingredients && !steps.join().includes(temperature),
    );
    assert.deepEqual(invalidIds, []);
  });
}

test('getSafetyNotes returns the cooling rule for a recipe with rice', () => {
  assert.deepEqual(getSafetyNotes(getRecipe('egg_fried_rice')), [
    'Get spare rice into the fridge within an hour. Eat it within a day, or freeze it.',
  ]);
});

const DIETARY_TAG_CASES = [
  ['chana_masala', ['Vegan', 'Gluten-free']],
  ['vegetable_chow_mein', ['Vegetarian', 'Dairy-free']],
  ['shrimp_pad_thai', ['Dairy-free', 'Gluten-free']],
  ['smash_burgers', []],
];

for (const [recipeId, expectedTags] of DIETARY_TAG_CASES) {
  test(`getDietaryTags returns [${expectedTags}] for ${recipeId}`, () => {
    assert.deepEqual(getDietaryTags(getRecipe(recipeId)), expectedTags);
  });
}

test('getDietaryTags omits Vegetarian for a cheese made with animal rennet', () => {
  assert.deepEqual(getDietaryTags(getRecipe('pesto_pea_pasta')), []);
});

test('getDietaryTags omits Gluten-free when an optional ingredient contains gluten', () => {
  assert.deepEqual(getDietaryTags(getRecipe('egg_fried_rice')), ['Vegetarian', 'Dairy-free']);
});
