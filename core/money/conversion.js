import { CURRENCIES } from './currencies.js';

export function toMinorUnits(majorUnits, currency) {
  return Math.round(majorUnits * 10 ** CURRENCIES[currency].exponent);
}

export function toMajorUnits(amount, currency) {
  return amount / 10 ** CURRENCIES[currency].exponent;
}

/** Converts minor units of `sourceCurrency` to minor units of `targetCurrency` at the bundled rates. */
export function convertAmount(amount, sourceCurrency, targetCurrency) {
  const rate = CURRENCIES[targetCurrency].unitsPerUsd / CURRENCIES[sourceCurrency].unitsPerUsd;
  return toMinorUnits(toMajorUnits(amount, sourceCurrency) * rate, targetCurrency);
}

/** Sums amounts in minor units. An unknown amount (null) adds nothing. */
export function sumAmounts(amounts) {
  return amounts.reduce((sum, amount) => sum + (amount ?? 0), 0);
}
