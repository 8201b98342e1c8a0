import { convertAmount, toMinorUnits } from '../money/index.js';

/** One delivered order with its fees, in major units. Every price table has these currencies. */
const TYPICAL_ORDER_PRICES = { USD: 25, GBP: 20, EUR: 25, CAD: 30, AUD: 35, INR: 400 };

/** False when the prices in `currency` are US prices at the bundled exchange rate. */
export function hasLocalPrices(currency) {
  return currency in TYPICAL_ORDER_PRICES;
}

/** Returns the entry of `prices` for `currency` in minor units, or else the converted USD entry. */
export function getLocalPrice(prices, currency) {
  if (hasLocalPrices(currency)) return toMinorUnits(prices[currency], currency);
  return convertAmount(toMinorUnits(prices.USD, 'USD'), 'USD', currency);
}

export function getTypicalOrderPrice(currency) {
  return getLocalPrice(TYPICAL_ORDER_PRICES, currency);
}
