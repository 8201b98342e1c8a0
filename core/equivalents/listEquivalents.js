import { pluralizeNoun } from '../text/index.js';
import { getLocalPrice } from './localPrices.js';
import { REFERENCE_ITEMS } from './referenceItems.js';

const MAX_EQUIVALENT_COUNT = 4;

/**
 * Restates `total` as whole multiples of the most expensive reference items that it covers.
 *
 * @returns {{count: number, label: string, illustration: string}[]} The most expensive item first.
 */
export function listEquivalents(total, currency) {
  return REFERENCE_ITEMS.map((item) => ({ ...item, price: getLocalPrice(item.prices, currency) }))
    .filter(({ price }) => price <= total)
    .sort((first, second) => second.price - first.price)
    .slice(0, MAX_EQUIVALENT_COUNT)
    .map(({ singular, plural, illustration, price }) => {
      const count = Math.floor(total / price);
      return { count, label: pluralizeNoun(count, singular, plural), illustration };
    });
}
