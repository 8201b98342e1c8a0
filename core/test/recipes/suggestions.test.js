import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDaysToDate } from '../../dates/index.js';
import {
  FAKEAWAYS,
  getDietaryTags,
  rankMeals,
  selectFastMeals,
  selectWeeklyFakeaway,
} from '../../recipes/index.js';

const ANY_DIET = { isVegetarian: false };
const VEGETARIAN_DIET = { isVegetarian: true };

function listDates({ startDate = '2026-11-02', count, stepDays }) {
  return Array.from({ length: count }, (_, index) => addDaysToDate(startDate, index * stepDays));
}

function listIds(items) {
  return items.map(({ id }) => id);
}

function findNonVegetarianIds(recipes) {
  return listIds(recipes.filter((recipe) => !getDietaryTags(recipe).some((tag) => tag.startsWith('Veg'))));
}

test('selectWeeklyFakeaway returns one recipe for an ISO week that spans two years', () => {
  const dates = listDates({ startDate: '2026-12-28', count: 7, stepDays: 1 });
  assert.equal(new Set(dates.map((date) => selectWeeklyFakeaway(date, ANY_DIET))).size, 1);
});

test('selectWeeklyFakeaway changes the recipe on Monday', () => {
  assert.equal(selectWeeklyFakeaway('2027-01-10', ANY_DIET).id, 'chicken_katsu_curry');
  assert.equal(selectWeeklyFakeaway('2027-01-11', ANY_DIET).id, 'margherita_pizza');
});

test('selectWeeklyFakeaway returns every fakeaway before it repeats one', () => {
  const dates = listDates({ count: FAKEAWAYS.length, stepDays: 7 });
  assert.equal(new Set(dates.map((date) => selectWeeklyFakeaway(date, ANY_DIET))).size, FAKEAWAYS.length);
});

test('selectWeeklyFakeaway returns only vegetarian recipes when isVegetarian is true', () => {
  const recipes = listDates({ count: 53, stepDays: 7 }).map((date) =>
    selectWeeklyFakeaway(date, VEGETARIAN_DIET),
  );
  assert.deepEqual(findNonVegetarianIds(recipes), []);
});

test('selectFastMeals returns 3 distinct meals of at most 15 minutes on every date', () => {
  for (const date of listDates({ count: 120, stepDays: 1 })) {
    const fastMeals = selectFastMeals(date, ANY_DIET).filter(({ minutes }) => minutes <= 15);
    assert.equal(new Set(fastMeals).size, 3);
  }
});

test('selectFastMeals repeats no meal on the next pageIndex', () => {
  const meals = [0, 1].flatMap((pageIndex) => selectFastMeals('2027-01-08', { ...ANY_DIET, pageIndex }));
  assert.equal(new Set(meals).size, 6);
});

test('selectFastMeals returns only vegetarian meals when isVegetarian is true', () => {
  const meals = listDates({ count: 30, stepDays: 1 }).flatMap((date) =>
    selectFastMeals(date, VEGETARIAN_DIET),
  );
  assert.deepEqual(findNonVegetarianIds(meals), []);
});

test('rankMeals returns a meal with no missing ingredient first for egg, rice and onion', () => {
  const [{ recipe, missing }] = rankMeals(['egg', 'rice', 'onion']);
  assert.equal(recipe.id, 'egg_fried_rice');
  assert.deepEqual(missing, []);
});

test('rankMeals lists the required ingredients that are unavailable as missing', () => {
  const [{ missing }] = rankMeals(['chicken', 'bell_pepper', 'onion']);
  assert.deepEqual(listIds(missing), ['tortilla']);
});

test('rankMeals orders complete meals by the count of ingredients used', () => {
  const [first, second] = rankMeals(['egg', 'cheese', 'rice', 'onion']);
  assert.deepEqual([first.recipe.id, second.recipe.id], ['egg_fried_rice', 'cheese_omelette']);
});

test('rankMeals returns no meal for an ingredient that is only a garnish', () => {
  assert.deepEqual(rankMeals(['mustard']), []);
});

test('rankMeals returns no meal for an empty ingredient list', () => {
  assert.deepEqual(rankMeals([]), []);
});

test('rankMeals returns a meal for each main protein alone', () => {
  const proteinIds = ['chicken', 'ground_beef', 'steak', 'sausage', 'white_fish', 'salmon', 'shrimp', 'tofu'];
  const unmatchedIds = proteinIds.filter((id) => rankMeals([id]).length === 0);
  assert.deepEqual(unmatchedIds, []);
});

test('rankMeals excludes recipes with meat when isVegetarian is true', () => {
  assert.deepEqual(rankMeals(['chicken'], VEGETARIAN_DIET), []);
});
