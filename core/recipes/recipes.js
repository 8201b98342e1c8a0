import { BURGER_AND_CHIP_FAKEAWAYS } from './fakeaways/burgersAndChips.js';
import { CHINESE_FAKEAWAYS } from './fakeaways/chinese.js';
import { INDIAN_FAKEAWAYS } from './fakeaways/indian.js';
import { ITALIAN_FAKEAWAYS } from './fakeaways/italian.js';
import { JAPANESE_AND_KOREAN_FAKEAWAYS } from './fakeaways/japaneseAndKorean.js';
import { MEDITERRANEAN_FAKEAWAYS } from './fakeaways/mediterranean.js';
import { MEXICAN_FAKEAWAYS } from './fakeaways/mexican.js';
import { THAI_FAKEAWAYS } from './fakeaways/thai.js';
import { INGREDIENTS } from './ingredients.js';
import { BREAD_MEALS } from './quickMeals/breads.js';
import { EGG_MEALS } from './quickMeals/eggs.js';
import { MEAT_AND_FISH_MEALS } from './quickMeals/meatAndFish.js';
import { PASTA_AND_NOODLE_MEALS } from './quickMeals/pastaAndNoodles.js';
import { VEGETABLE_MEALS } from './quickMeals/vegetables.js';

/**
 * @typedef {object} Recipe
 * @property {string} id
 * @property {string} title
 * @property {string} illustration
 * @property {number} minutes Preparation and cooking time.
 * @property {number} portions
 * @property {Record<string, number>} ingredients Quantity by ingredient id, in that ingredient's unit.
 * @property {Record<string, number>} [optionalIngredients] The same, for those that can be left out.
 * @property {string[]} steps
 * @property {number} [menuUsd] Fakeaways only: the typical US menu price of one portion.
 * @property {string} [leftoverTip] Fakeaways only.
 */

/** Takes one item from each group in turn, so that neighboring recipes differ in kind. */
function interleaveGroups(groups) {
  const roundCount = Math.max(...groups.map((group) => group.length));
  const rounds = Array.from({ length: roundCount }, (_, index) => groups.map((group) => group[index]));
  return rounds.flat().filter(Boolean);
}

/** @type {Recipe[]} */
export const FAKEAWAYS = interleaveGroups([
  JAPANESE_AND_KOREAN_FAKEAWAYS,
  ITALIAN_FAKEAWAYS,
  CHINESE_FAKEAWAYS,
  BURGER_AND_CHIP_FAKEAWAYS,
  INDIAN_FAKEAWAYS,
  MEXICAN_FAKEAWAYS,
  THAI_FAKEAWAYS,
  MEDITERRANEAN_FAKEAWAYS,
]);

/** @type {Recipe[]} */
export const QUICK_MEALS = interleaveGroups([
  EGG_MEALS,
  PASTA_AND_NOODLE_MEALS,
  BREAD_MEALS,
  VEGETABLE_MEALS,
  MEAT_AND_FISH_MEALS,
]);

export const RECIPES = [...QUICK_MEALS, ...FAKEAWAYS];

export function getRecipe(recipeId) {
  return RECIPES.find(({ id }) => id === recipeId);
}

export function isFakeaway(recipe) {
  return FAKEAWAYS.includes(recipe);
}

/** Returns the table row of each ingredient of `recipe`, with its `quantity` and `isOptional`. */
export function listRecipeIngredients(recipe) {
  return Object.entries({ ...recipe.ingredients, ...recipe.optionalIngredients }).map(([id, quantity]) => ({
    ...INGREDIENTS[id],
    quantity,
    isOptional: !(id in recipe.ingredients),
  }));
}
