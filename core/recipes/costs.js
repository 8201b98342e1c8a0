import { CURRENCIES, toMinorUnits } from '../money/index.js';
import { listRecipeIngredients } from './recipes.js';

/** Typical delivery fee, service fee and tip on a one-person order in the US. */
const DELIVERY_EXTRAS_USD = 8;

/** Estimated local price, in major units, of what costs one US dollar in a US shop or delivery app. */
const PRICE_LEVELS = {
  USD: { grocery: 1, takeaway: 1 },
  GBP: { grocery: 0.6, takeaway: 0.68 },
  EUR: { grocery: 0.8, takeaway: 0.78 },
  CAD: { grocery: 1.4, takeaway: 1.25 },
  AUD: { grocery: 1.45, takeaway: 1.3 },
  INR: { grocery: 28, takeaway: 16 },
};

/** False when the costs in `currency` are US prices at the bundled exchange rate. */
export function hasLocalFoodPrices(currency) {
  return currency in PRICE_LEVELS;
}

function getPriceLevel(currency) {
  const { unitsPerUsd } = CURRENCIES[currency];
  return PRICE_LEVELS[currency] ?? { grocery: unitsPerUsd, takeaway: unitsPerUsd };
}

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
  const priceLevel = getPriceLevel(currency);
  const shopUsd = listRecipeIngredients(recipe).reduce((sum, item) => sum + calculateIngredientUsd(item), 0);
  const shopCost = roundEstimate(shopUsd * priceLevel.grocery);
  const takeawayCost = roundEstimate((recipe.menuUsd + DELIVERY_EXTRAS_USD) * priceLevel.takeaway);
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
