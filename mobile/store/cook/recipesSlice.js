import { countDaysBetween, dateSchema } from '@doughkeep/core/dates';
import { z } from 'zod';
import { toggleItem } from './toggleItem';

/** A recipe that is suggested again starts with an unchecked shopping list. */
const SHOPPING_LIST_LIFETIME_DAYS = 7;

const shoppingListSchema = z.object({
  recipe_id: z.string(),
  checked_ids: z.array(z.string()),
  updated_on: dateSchema,
});

export function selectCheckedIds({ shoppingLists, today }, recipeId) {
  const list = shoppingLists.find(({ recipe_id }) => recipe_id === recipeId);
  return list && countDaysBetween(list.updated_on, today) < SHOPPING_LIST_LIFETIME_DAYS
    ? list.checked_ids
    : [];
}

function updateCheckedIds(state, recipeId, updateIds) {
  const checkedIds = updateIds(selectCheckedIds(state, recipeId));
  const list = { recipe_id: recipeId, checked_ids: checkedIds, updated_on: state.today };
  return { shoppingLists: [...state.shoppingLists.filter(({ recipe_id }) => recipe_id !== recipeId), list] };
}

export const recipesSlice = {
  schemas: { isVegetarian: z.boolean(), shoppingLists: z.array(shoppingListSchema) },

  createInitialState: () => ({ isVegetarian: false, shoppingLists: [] }),

  createActions: ({ set }) => ({
    setVegetarian(isVegetarian) {
      set({ isVegetarian });
    },

    toggleShoppingItem(recipeId, ingredientId) {
      set((state) => updateCheckedIds(state, recipeId, (ids) => toggleItem(ids, ingredientId)));
    },

    checkShoppingItems(recipeId, ingredientIds) {
      set((state) => updateCheckedIds(state, recipeId, (ids) => [...new Set([...ids, ...ingredientIds])]));
    },
  }),
};
