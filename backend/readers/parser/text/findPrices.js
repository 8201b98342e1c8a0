import { CURRENCIES, CURRENCY_CODES, isSupportedCurrency, parseAmount } from '@doughkeep/core/money';

/**
 * @typedef {object} Price
 * @property {string} text The matched substring.
 * @property {number} amount Signed minor units.
 * @property {string} currency An ISO 4217 code, which may be one that the app does not support.
 * @property {boolean} hasMarker Whether a symbol or code is printed.
 */

/** Markers besides each currency's code and symbol. The profile's currency wins, or else the first. */
const EXTRA_MARKERS = {
  $: ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD', 'MXN'],
  US$: ['USD'],
  CA$: ['CAD'],
  C$: ['CAD'],
  AU$: ['AUD'],
  A$: ['AUD'],
  NZ$: ['NZD'],
  S$: ['SGD'],
  MX$: ['MXN'],
  Rs: ['INR', 'PKR'],
  RP: ['IDR'],
  Rm: ['MYR'],
  kr: ['SEK', 'NOK', 'DKK'],
  TL: ['TRY'],
  円: ['JPY'],
  đ: ['VND'],
};
const CURRENCIES_BY_MARKER = new Map([
  ...CURRENCY_CODES.flatMap((code) => [code, CURRENCIES[code].symbol].map((marker) => [marker, [code]])),
  ...Object.entries(EXTRA_MARKERS),
]);

// In other currencies, "38.100" is an invoice's three decimals.
const PERIOD_GROUPING_CURRENCIES = ['EUR', 'IDR', 'VND', 'BRL', 'TRY', 'DKK', 'NOK', 'SEK', 'RON', 'CZK'];

const MIN_WHOLE_UNITS_PER_USD = 6;

const MARKER = [...CURRENCIES_BY_MARKER.keys()]
  .sort((first, second) => second.length - first.length)
  .map((marker) => marker.replace('$', '\\$'))
  .join('|');
const ANY_MARKER = `${Intl.supportedValuesOf('currency').join('|')}|${MARKER}`;

const GROUPED = "\\d{1,3}(?:[.,']\\d{2,3}){0,3}[.,']\\d{3}";
const END = '(?![.,:/]?\\d)';
const NUMBER = `(?<number>(?:${GROUPED}|\\d+)(?:[.,]\\d{1,3})?)${END}`;
const SEPARATED_NUMBER = `(?<number>${GROUPED}(?:[.,]\\d\\d)?|\\d+[.,]\\d\\d)${END}`;
const SPACED_NUMBER = `(?<number>\\d{1,3} \\d{3}(?:,\\d\\d)?)${END}`;
// A dash between spaces separates fields.
const SIGN = '(?:(?<![^ (])-|^- )?';
const START = '(?<![\\d#]|\\d[.,:/-])';
const MARKER_START = '(?<!#)(?:(?<!\\p{L})|(?!\\p{L}))';

/** In order of precedence. A number without separators needs a supported marker that is clearly its own. */
const PRICE_PATTERNS = [
  // "Total 1 355,90 kr"
  `(?<=^\\D*)${SIGN}${SPACED_NUMBER} ?(?<marker>${MARKER})$`,
  // "kr 1 355", "1 355,90"
  `^${SIGN}(?<marker>${MARKER})? ?${SPACED_NUMBER}$`,
  // "23,50 €", unless the marker starts another price
  `${SIGN}${START}${SEPARATED_NUMBER} ?(?<marker>${ANY_MARKER})(?![\\p{L}\\d]|\\.? ?\\d+[.,]\\d)`,
  // "$12.50", "QAR 45.00", "CAD $12.50", "€-4.99"
  `${SIGN}${MARKER_START}(?<marker>${ANY_MARKER})\\.? ?\\$?-?${SEPARATED_NUMBER}`,
  // "₹224", "Rs. 250"
  `${SIGN}${MARKER_START}(?<marker>${MARKER})\\.? ?${NUMBER}(?!\\p{Lu}{2})`,
  // "250 kr"
  `${SIGN}${START}${NUMBER} ?(?<marker>${MARKER})\\.?$`,
  // "68.000", "12.50", but not a percentage, a rating or a measure
  `${SIGN}${START}(?<!\\p{L})${SEPARATED_NUMBER}(?!\\p{L}| ?[%★"]| (?:kms?|mi|kg|lbs?|oz|[lL])\\b)`,
].map((source) => new RegExp(source, 'gu'));

function resolveCurrency(marker, profileCurrency) {
  if (marker === undefined) return profileCurrency;
  const currencies = CURRENCIES_BY_MARKER.get(marker) ?? [marker];
  return currencies.includes(profileCurrency) ? profileCurrency : currencies[0];
}

function buildPrice(text, { marker, number }, profileCurrency) {
  const currency = resolveCurrency(marker, profileCurrency);
  const hasThreeDecimals = /^\d+\.\d{3}$/.test(number) && !PERIOD_GROUPING_CURRENCIES.includes(currency);
  const numberText = `${text.includes('-') ? '-' : ''}${number}${hasThreeDecimals ? '0' : ''}`;
  const amount = parseAmount(numberText, isSupportedCurrency(currency) ? currency : profileCurrency);
  return amount === null ? null : { text, amount, currency, hasMarker: marker !== undefined };
}

/**
 * Finds the numbers in `text` that have a currency marker, decimals or digit groups.
 *
 * @returns {Price[]} From left to right.
 */
export function findPrices(text, profileCurrency) {
  const matches = [];
  let remainder = text;
  for (const pattern of PRICE_PATTERNS) {
    matches.push(...remainder.matchAll(pattern));
    remainder = remainder.replace(pattern, (match) => ' '.repeat(match.length));
  }
  return matches
    .sort((first, second) => first.index - second.index)
    .map((match) => buildPrice(match[0], match.groups, profileCurrency))
    .filter(Boolean);
}

/**
 * Reads text that is known to be one amount, so a plain number counts too.
 *
 * @returns {Price|null}
 */
export function findPrice(text, profileCurrency) {
  return findPrices(text, profileCurrency).at(-1) ?? buildPrice(text, { number: text }, profileCurrency);
}

/** Tests for a unit so small that prices often omit its decimals, and totals are rounded to it. */
export function isPricedInWholeUnits(currency) {
  return CURRENCIES[currency]?.unitsPerUsd > MIN_WHOLE_UNITS_PER_USD;
}
