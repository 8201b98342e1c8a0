import { seedOnboardedUser } from './baseScenarios';

function seedEmptyKitchen(context) {
  seedOnboardedUser(context);
  context.services.billing.startSubscription('yearly');
}

export const COOK_SCENARIOS = {
  'kitchen-empty': seedEmptyKitchen,

  'kitchen-stocked'(context) {
    seedEmptyKitchen(context);
    context.store.setState({
      kitchenIngredientIds: ['egg', 'rice', 'onion', 'cheese', 'bell_pepper', 'chicken', 'milk'],
    });
  },

  'kitchen-ai-off'(context) {
    seedEmptyKitchen(context);
    context.store.getState().updateProfile({ ai_allowed: false });
  },
};
