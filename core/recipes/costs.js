import { CURRENCIES, toMinorUnits } from '../money/index.js';
import { listRecipeIngredients } from './recipes.js';

/** Typical delivery fee, service fee and tip on a one-person order in the US. */
const DELIVERY_EXTRAS_USD = 8;

/** Estimated food prices as a fraction of US prices. Each level is that of its first currency. */
const PRICE_LEVELS = [
  { grocery: 1, takeaway: 1, currencies: ['USD', 'CHF', 'NOK', 'DKK', 'ILS'] },
  { grocery: 1.02, takeaway: 0.91, currencies: ['AUD', 'NZD'] },
  { grocery: 0.99, takeaway: 0.88, currencies: ['CAD', 'SGD', 'HKD', 'KRW'] },
  { grocery: 0.91, takeaway: 0.89, currencies: ['EUR', 'SEK'] },
  {
    grocery: 0.79,
    takeaway: 0.9,
    currencies: ['GBP', 'JPY', 'TWD', 'AED', 'SAR', 'MXN', 'PLN', 'CZK', 'RON'],
  },
  {
    grocery: 0.29,
    takeaway: 0.165,
    currencies: ['INR', 'IDR', 'VND', 'PKR', 'PHP', 'THB', 'MYR', 'TRY', 'ZAR', 'BRL'],
  },
];

/** Rounds to whole major units and two significant digits, so that an estimate does not look exact. */
function roundEstimate(majorUnits) {
  return Number(Math.round(majorUnits).toPrecision(2));
}

/** Perishable food is bought in whole packs. Food that keeps is charged for the quantity used. */
function calculateIngredientUsd({ quantity, packSize, packUsd, isPerishable }) {
  const packCount = quantity / packSize;
  return (isPerishable ? Math.ceil(packCount) : packCount) * packUsd;
}

/**
 * Returns typical amounts in minor units of `currency`. One portion is eaten tonight; each leftover
 * portion saves `takeawayCost` (one delivered portion) minus `portionCost` (its share of `shopCost`).
 */
export function calculateFakeawayCosts(recipe, currency) {
  const { grocery, takeaway } = PRICE_LEVELS.find(({ currencies }) => currencies.includes(currency));
  const { unitsPerUsd } = CURRENCIES[currency];
  const shopUsd = listRecipeIngredients(recipe).reduce((sum, item) => sum + calculateIngredientUsd(item), 0);
  const shopCost = roundEstimate(shopUsd * grocery * unitsPerUsd);
  const takeawayCost = roundEstimate((recipe.menuUsd + DELIVERY_EXTRAS_USD) * takeaway * unitsPerUsd);
  const portionCost = roundEstimate(Math.ceil(shopCost / recipe.portions));
  const leftoverCount = recipe.portions - 1;
  return {
    takeawayCost: toMinorUnits(takeawayCost, currency),
    shopCost: toMinorUnits(shopCost, currency),
    portionCost: toMinorUnits(portionCost, currency),
    leftoverSaving: toMinorUnits(leftoverCount * (takeawayCost - portionCost), currency),
    leftoverCount,
  };
}
