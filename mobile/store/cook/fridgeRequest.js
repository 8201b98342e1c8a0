export const FRIDGE_REQUEST_KIND = 'fridge';

/** @type {import('../imageQueue/requestKinds').RequestKind} */
export const fridgeRequest = {
  maxWidth: 1600,

  async readImage({ photoName, signal, services }) {
    const response = await services.readerApi.suggestMeals({ photoName, signal });
    return { ingredientIds: response.ingredients, failureCode: response.failure_code };
  },

  // A photo only adds: it cannot show that an ingredient picked earlier, such as rice, has run out.
  applyResult: ({ state, result }) => ({
    kitchenIngredientIds: [...new Set([...state.kitchenIngredientIds, ...result.ingredientIds])],
    photoIngredientIds: result.ingredientIds,
  }),
};
