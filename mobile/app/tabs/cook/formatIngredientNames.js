import { formatList } from '@doughkeep/core/text';

/** Formats ingredients for the middle of a sentence: "eggs, rice and onions". */
export function formatIngredientNames(ingredients) {
  return formatList(ingredients.map(({ name }) => name.toLowerCase()));
}
