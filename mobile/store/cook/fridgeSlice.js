/** Holds what the user has at home. Meal ideas are derived from it, on the device. */
import { z } from 'zod';
import { FRIDGE_REQUEST_KIND } from './fridgeRequest';
import { toggleItem } from './toggleItem';

function createInitialState() {
  return {
    kitchenIngredientIds: [],
    // What the latest photo showed; null when there is no result to report.
    photoIngredientIds: null,
  };
}

function isFridgeRequest(request) {
  return request.kind === FRIDGE_REQUEST_KIND;
}

export const fridgeSlice = {
  schemas: { kitchenIngredientIds: z.array(z.string()), photoIngredientIds: z.array(z.string()).nullable() },

  createInitialState,

  createActions: ({ set, get }) => ({
    toggleKitchenIngredient(ingredientId) {
      set((state) => ({ kitchenIngredientIds: toggleItem(state.kitchenIngredientIds, ingredientId) }));
    },

    clearKitchen() {
      set(createInitialState());
    },

    dismissPhotoResult() {
      set({ photoIngredientIds: null });
    },

    discardFridgePhoto() {
      get().removeImageRequests(isFridgeRequest);
    },

    retryFridgePhoto() {
      get().retryImageRequests(FRIDGE_REQUEST_KIND);
    },

    /** Queues the image at `uri` in place of any earlier fridge photo. */
    submitFridgePhoto(uri) {
      get().discardFridgePhoto();
      get().dismissPhotoResult();
      return get().enqueueImages(FRIDGE_REQUEST_KIND, [uri]);
    },
  }),

  startEffects({ store }) {
    function deleteReadPhoto() {
      store
        .getState()
        .removeImageRequests((request) => isFridgeRequest(request) && request.status === 'done');
    }

    return [store.subscribe((state) => state.imageRequests, deleteReadPhoto, { fireImmediately: true })];
  },
};
