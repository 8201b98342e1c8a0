import { CURRENCIES, parseAmount } from '../money/index.js';

const AMOUNT_FIELDS = ['total', 'lineAmount', 'foodAmount', 'fees', 'tips'];
const LAST_SEPARATOR_PATTERN = /([.,])(\d+)[^\d.,]*$/;
// "1.234" is a thousand in a German spreadsheet and an unrounded price in a service's export.
const AMBIGUOUS_NUMBER_PATTERN = /^(\D*[1-9]\d{0,2}([.,])\d{3})(\D*)$/;
const SCIENTIFIC_NUMBER_PATTERN = /^-?\d([.,]\d+)?e[+-]?\d{1,2}$/i;

/** Returns the decimal separator of the first amount in `rows` that shows one, or null. */
export function findDecimalSeparator(rows) {
  for (const row of rows) {
    for (const field of AMOUNT_FIELDS) {
      const match = row[field] && LAST_SEPARATOR_PATTERN.exec(row[field]);
      if (match && match[2].length !== 3) return match[1];
    }
  }
  return null;
}

/** Rewrites `text` with a fourth decimal where parseAmount would reject it or read it as thousands. */
function normalizeNumber(text, decimalSeparator) {
  if (SCIENTIFIC_NUMBER_PATTERN.test(text)) return Number(text.replace(',', '.')).toFixed(4);
  return text.replace(AMBIGUOUS_NUMBER_PATTERN, (_, number, separator, suffix) =>
    separator === decimalSeparator ? `${number}0${suffix}` : text,
  );
}

/**
 * Parses an amount cell of a file whose other amounts use `decimalSeparator`.
 *
 * @returns {{amount: number, isAmbiguous: boolean}|null} `amount` is in minor units of `currency`.
 */
export function parseAmountCell(text, currency, decimalSeparator) {
  const amount = parseAmount(normalizeNumber(text, decimalSeparator), currency);
  if (amount === null) return null;
  const hasDecimals = CURRENCIES[currency].exponent > 0;
  return { amount, isAmbiguous: hasDecimals && !decimalSeparator && AMBIGUOUS_NUMBER_PATTERN.test(text) };
}
