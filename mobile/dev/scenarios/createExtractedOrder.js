import { inferCuisine } from '@doughkeep/core/cuisines';

/** Creates an order in the shape of a POST /extract response. */
export function createExtractedOrder({ restaurant = 'Golden Wok', ...fields } = {}) {
  return {
    image_index: 0,
    restaurant,
    cuisine: inferCuisine(restaurant),
    date: '2026-12-22',
    time: null,
    is_year_inferred: false,
    currency: null,
    total: 33_45,
    food_amount: null,
    fees: null,
    tips: null,
    status: 'completed',
    warnings: [],
    ...fields,
  };
}
