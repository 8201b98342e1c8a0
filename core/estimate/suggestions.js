import { getTypicalOrderPrice } from '../equivalents/index.js';

const TYPICAL_ORDER_MULTIPLES = [0.6, 1, 1.4, 2];

/** Lists one-tap answers for `avg_order`, in minor units rounded to two significant digits. */
export function listAverageOrderSuggestions(currency) {
  const typicalPrice = getTypicalOrderPrice(currency);
  return TYPICAL_ORDER_MULTIPLES.map((multiple) => Number((typicalPrice * multiple).toPrecision(2)));
}
