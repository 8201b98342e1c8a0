import { INGREDIENTS, rankMeals } from '@doughkeep/core/recipes';
import { useMemo } from 'react';
import { useAppStore } from '@/context/StoreContext';

const MIN_USEFUL_PHOTO_INGREDIENT_COUNT = 3;

/** Skips ids outside this version's table, which a newer backend or backup can contain. */
function getIngredients(ingredientIds) {
  return ingredientIds.flatMap((id) => INGREDIENTS[id] ?? []);
}

/** Returns the user's ingredients, the meals ranked from them, and what the latest photo showed. */
export function useKitchen() {
  const [ingredientIds, photoIngredientIds, isVegetarian] = useAppStore((state) => [
    state.kitchenIngredientIds,
    state.photoIngredientIds,
    state.isVegetarian,
  ]);
  const meals = useMemo(() => rankMeals(ingredientIds, { isVegetarian }), [ingredientIds, isVegetarian]);

  return {
    meals,
    ingredients: getIngredients(ingredientIds),
    photoIngredients: getIngredients(photoIngredientIds ?? []),
    isPhotoSparse:
      photoIngredientIds !== null && photoIngredientIds.length < MIN_USEFUL_PHOTO_INGREDIENT_COUNT,
  };
}
