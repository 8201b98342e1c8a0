import { toMajorUnits } from './conversion.js';
import { CURRENCIES } from './currencies.js';

const SUFFIX_SYMBOLS = new Set(['kr', 'zł', 'Kč', 'lei', '₫']);
const NO_BREAK_SPACE = '\u00a0';
const COMPACT_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
];

// Constructing Intl.NumberFormat calls into the platform on Hermes, which is too slow per list row.
const numberFormats = new Map();

/** Formats a number with the separators of `locale` and exactly `fractionDigits` decimals. */
export function formatNumber(value, locale, fractionDigits = 0) {
  const key = `${locale}:${fractionDigits}`;
  if (!numberFormats.has(key)) {
    const options = {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
      numberingSystem: 'latn',
    };
    numberFormats.set(key, new Intl.NumberFormat(locale, options));
  }
  return numberFormats.get(key).format(value);
}

function attachSymbol(numberText, currency) {
  const { symbol } = CURRENCIES[currency];
  if (SUFFIX_SYMBOLS.has(symbol)) return `${numberText}${NO_BREAK_SPACE}${symbol}`;
  return symbol === currency ? `${symbol}${NO_BREAK_SPACE}${numberText}` : `${symbol}${numberText}`;
}

function getFractionDigits(amount, currency) {
  const { exponent, isMinorUnitUnused } = CURRENCIES[currency];
  return isMinorUnitUnused || Number.isInteger(toMajorUnits(amount, currency)) ? 0 : exponent;
}

function formatWithDigits(amount, currency, locale, fractionDigits) {
  const numberText = formatNumber(toMajorUnits(Math.abs(amount), currency), locale, fractionDigits);
  return `${amount < 0 ? '-' : ''}${attachSymbol(numberText, currency)}`;
}

/** Formats minor units exactly: "$27.80", or "$30" for a whole amount. */
export function formatAmount(amount, currency, locale) {
  return formatWithDigits(amount, currency, locale, getFractionDigits(amount, currency));
}

/** Formats minor units rounded to whole major units: "$6,482". */
export function formatRoundedAmount(amount, currency, locale) {
  return formatWithDigits(amount, currency, locale, 0);
}

/** Formats non-negative minor units for a narrow label: "$640", "$1.2k", "Rp125M". */
export function formatCompactAmount(amount, currency, locale) {
  const majorUnits = Number(toMajorUnits(amount, currency).toPrecision(3));
  const unit = COMPACT_UNITS.find(({ size }) => majorUnits >= size);
  if (!unit) return formatRoundedAmount(amount, currency, locale);
  const value = majorUnits / unit.size;
  return attachSymbol(`${formatNumber(value, locale, value < 10 ? 1 : 0)}${unit.suffix}`, currency);
}

/** Formats minor units as editable text that parseAmount reads back; null becomes an empty string. */
export function formatAmountInput(amount, currency) {
  if (amount === null) return '';
  return toMajorUnits(amount, currency).toFixed(getFractionDigits(amount, currency));
}
