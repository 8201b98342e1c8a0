import { INGREDIENTS, listRecipeIngredients, RECIPES } from '@doughkeep/core/recipes';
import { FOOD_ILLUSTRATIONS } from '@/constants/foodIllustrations';

function collectIllustrationNames(items) {
  return new Set(items.map(({ illustration }) => illustration));
}

test('FOOD_ILLUSTRATIONS holds exactly the names in the recipe and ingredient tables', () => {
  const expectedNames = collectIllustrationNames([...RECIPES, ...Object.values(INGREDIENTS)]);

  expect(new Set(Object.keys(FOOD_ILLUSTRATIONS))).toEqual(expectedNames);
});

test('every recipe provides the 3 distinct illustrations that RecipeSummary draws', () => {
  const invalidRecipes = RECIPES.filter(
    (recipe) => collectIllustrationNames([recipe, ...listRecipeIngredients(recipe)]).size < 3,
  );

  expect(invalidRecipes).toEqual([]);
});
