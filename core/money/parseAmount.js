import { CURRENCIES, CURRENCY_CODES } from './currencies.js';

/** The largest amount that parseAmount accepts. Sums of stored amounts stay safe integers. */
export const MAX_AMOUNT = 10 ** 13;

const CURRENCY_MARKERS = new Set(
  [...CURRENCY_CODES, ...Object.values(CURRENCIES).map(({ symbol }) => symbol), 'TL', '円', '원', 'đ'].map(
    (marker) => marker.toLowerCase(),
  ),
);
// Prefix, number and suffix. A period after a letter, as in "Rs.50", belongs to the prefix.
const AMOUNT_PATTERN = /^((?:[a-z]\.|[^\d.,])*)([.,]?\d[\d.,'’\s]*)(\D*)$/i;
const MINUS_PATTERN = /[-−–]/;
// Groups of three, or Indian groups of two before the last three, with one separator throughout.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\1)*\d{3}$/;
const MAX_TEXT_LENGTH = 40;

/** Accepts an empty affix, a currency code or symbol, and country-prefixed dollars such as "CA$". */
function isCurrencyAffix(affix) {
  const marker = affix.replace(/[\s.]/g, '').toLowerCase();
  return marker === '' || CURRENCY_MARKERS.has(marker) || /^[a-z]{1,3}\$$/.test(marker);
}

function parseInteger(text) {
  if (!/^\d*$/.test(text) && !GROUPED_INTEGER_PATTERN.test(text)) return null;
  return Number(text.replace(/\D/g, ''));
}

/** Returns `{integer, fraction}`, with `fraction` as a digit string, or null for malformed separators. */
function splitNumber(text) {
  const wholeNumber = parseInteger(text);
  if (wholeNumber !== null) return { integer: wholeNumber, fraction: '' };

  const match = /^(.*)([.,])(\d*)$/.exec(text);
  if (!match) return null;
  const [, integerText, decimalSeparator, fraction] = match;
  const integer = integerText.includes(decimalSeparator) ? null : parseInteger(integerText);
  return integer === null ? null : { integer, fraction };
}

/**
 * Parses one amount, with or without a currency marker, into minor units of `currency`.
 * A lone separator before exactly three digits groups thousands: no supported currency has three decimals.
 *
 * @returns {number|null} A signed integer, or null when `text` is not one amount within MAX_AMOUNT.
 */
export function parseAmount(text, currency) {
  const trimmedText = text.trim();
  const match = trimmedText.length <= MAX_TEXT_LENGTH && AMOUNT_PATTERN.exec(trimmedText);
  if (!match) return null;
  const [, prefix, numberText, suffix] = match;
  if (!isCurrencyAffix(prefix.replace(MINUS_PATTERN, '')) || !isCurrencyAffix(suffix)) return null;

  const number = splitNumber(numberText.trim());
  if (!number) return null;
  // Scaling in decimal notation rounds 1.005 to 101, which binary multiplication rounds to 100.
  const amount = Math.round(Number(`${number.integer}.${number.fraction}0e${CURRENCIES[currency].exponent}`));
  if (Number.isNaN(amount) || amount > MAX_AMOUNT) return null;
  return amount > 0 && MINUS_PATTERN.test(prefix) ? -amount : amount;
}
