import { foldText } from '../text/index.js';
import { AISLES } from './ingredients.js';
import { getIngredientTerms } from './ingredientTerms.js';

/** Returns the aisles with their selectable ingredients whose name or alias contains `query`. */
export function searchIngredients(query) {
  // Aliases are singular, so a typed plural ending is dropped.
  const phrase = foldText(query)
    .trim()
    .replace(/(\w{3})e?s$/, '$1');
  const isMatch = (ingredient) => getIngredientTerms(ingredient).some((term) => term.includes(phrase));
  return AISLES.map(({ name, ingredients }) => ({
    name,
    ingredients: ingredients.filter((ingredient) => !ingredient.isStaple && isMatch(ingredient)),
  })).filter(({ ingredients }) => ingredients.length > 0);
}
