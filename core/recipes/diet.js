import { listRecipeIngredients } from './recipes.js';

const NON_VEGETARIAN_CONTENTS = ['meat', 'fish', 'rennet'];
const NON_VEGAN_CONTENTS = [...NON_VEGETARIAN_CONTENTS, 'dairy', 'egg', 'honey'];

function isFreeOf(recipe, excludedContents) {
  const recipeContents = listRecipeIngredients(recipe).flatMap(({ contents }) => contents);
  return !excludedContents.some((content) => recipeContents.includes(content));
}

/** Derives the labels from the ingredients, optional ones included. "Vegan" replaces the two it implies. */
export function getDietaryTags(recipe) {
  const isVegan = isFreeOf(recipe, NON_VEGAN_CONTENTS);
  return [
    isVegan && 'Vegan',
    !isVegan && isFreeOf(recipe, NON_VEGETARIAN_CONTENTS) && 'Vegetarian',
    !isVegan && isFreeOf(recipe, ['dairy']) && 'Dairy-free',
    isFreeOf(recipe, ['gluten']) && 'Gluten-free',
  ].filter(Boolean);
}

export function filterByDiet(recipes, isVegetarian) {
  return isVegetarian ? recipes.filter((recipe) => isFreeOf(recipe, NON_VEGETARIAN_CONTENTS)) : recipes;
}
