import { foldText } from '../text/index.js';
import { AISLES, INGREDIENTS } from './ingredients.js';
import { getIngredientTerms } from './ingredientTerms.js';

const COMMON_IDS = [
  'egg',
  'rice',
  'pasta',
  'bread',
  'cheese',
  'milk',
  'butter',
  'onion',
  'garlic',
  'tomato',
  'potato',
  'chicken',
];

const INGREDIENT_GROUPS = [
  { name: 'The usual suspects', ingredients: COMMON_IDS.map((id) => INGREDIENTS[id]) },
  ...AISLES.map(({ name, ingredients }) => ({
    name,
    ingredients: ingredients.filter(({ id, isStaple }) => !isStaple && !COMMON_IDS.includes(id)),
  })),
];

/** Returns the groups of selectable ingredients whose name or alias contains `query`, common ones first. */
export function searchIngredients(query) {
  // Aliases are singular, so a typed plural ending is dropped.
  const phrase = foldText(query)
    .trim()
    .replace(/(\w{3})e?s$/, '$1');
  const isMatch = (ingredient) => getIngredientTerms(ingredient).some((term) => term.includes(phrase));
  const groups = INGREDIENT_GROUPS.map(({ name, ingredients }) => ({
    name,
    ingredients: ingredients.filter(isMatch),
  }));
  return groups.filter(({ ingredients }) => ingredients.length > 0);
}
