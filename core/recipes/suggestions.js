import { countDaysBetween } from '../dates/index.js';
import { filterByDiet } from './diet.js';
import { FAKEAWAYS, listRecipeIngredients, QUICK_MEALS, RECIPES } from './recipes.js';

/** The Monday of ISO week 2027-W01, from which both rotations count. */
const ROTATION_START_DATE = '2027-01-04';
const MAX_MISSING_COUNT = 3;
const MAX_MEAL_IDEA_COUNT = 8;
const FAST_MEAL_COUNT = 3;

export const FAST_MEAL_MAX_MINUTES = 15;

/** Returns the same fakeaway for every date of an ISO week. None repeats before all have appeared. */
export function selectWeeklyFakeaway(date, { isVegetarian }) {
  const fakeaways = filterByDiet(FAKEAWAYS, isVegetarian);
  const weekIndex = Math.floor(countDaysBetween(ROTATION_START_DATE, date) / 7);
  return fakeaways.at(weekIndex % fakeaways.length);
}

/** Returns three meals of at most FAST_MEAL_MAX_MINUTES. Each day, and each `pageIndex`, moves on by three. */
export function selectFastMeals(date, { isVegetarian, pageIndex = 0 }) {
  const meals = filterByDiet(QUICK_MEALS, isVegetarian).filter(
    ({ minutes }) => minutes <= FAST_MEAL_MAX_MINUTES,
  );
  const startIndex = (countDaysBetween(ROTATION_START_DATE, date) + pageIndex) * FAST_MEAL_COUNT;
  return Array.from({ length: FAST_MEAL_COUNT }, (_, offset) =>
    meals.at((startIndex + offset) % meals.length),
  );
}

function matchRecipe(recipe, availableIds) {
  const ingredients = listRecipeIngredients(recipe).filter(({ isStaple }) => !isStaple);
  return {
    recipe,
    used: ingredients.filter(({ id }) => availableIds.includes(id)),
    missing: ingredients.filter(({ id, isOptional }) => !isOptional && !availableIds.includes(id)),
  };
}

function isFeasibleMatch({ used, missing }) {
  return missing.length <= MAX_MISSING_COUNT && used.some(({ isOptional }) => !isOptional);
}

function compareMatches(first, second) {
  return (
    first.missing.length - second.missing.length ||
    second.used.length - first.used.length ||
    first.recipe.minutes - second.recipe.minutes
  );
}

/**
 * Ranks recipes by fewest missing ingredients, then most of `availableIds` used, then shortest time.
 * Staples and optional ingredients are never missing.
 * @returns {{ recipe: object, used: object[], missing: object[] }[]}
 */
export function rankMeals(availableIds, { isVegetarian = false } = {}) {
  return filterByDiet(RECIPES, isVegetarian)
    .map((recipe) => matchRecipe(recipe, availableIds))
    .filter(isFeasibleMatch)
    .sort(compareMatches)
    .slice(0, MAX_MEAL_IDEA_COUNT);
}
