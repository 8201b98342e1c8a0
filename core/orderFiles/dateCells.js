import { buildDate } from '../dates/index.js';
import { isMonthFirstLocale, parseMonthName } from '../dateText/index.js';

const YEAR_FIRST_DATE_PATTERN = /^((?:19|20)\d\d)[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[.日]?$/;
// Without a leading four-digit year, only the column or the locale can tell the order of the parts.
const NUMERIC_DATE_PATTERN = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?((?:19|20)?\d\d)\.?$/;
const NAMED_MONTH_DATE_PATTERN = /^\D*(\d\d?)\D+((?:19|20)?\d\d)$/;
const WORD_SEPARATOR_PATTERN = /[\d\s.,/-]+/;
// No supported service is older, so "05" is the day in both "05-03-26" and "26-03-05".
const MIN_SERVICE_YEAR = 2013;

function parseYear(text) {
  return Number(text.length === 2 ? `20${text}` : text);
}

/** Returns the date that `text` means under each order of its parts, or null for other spellings. */
function listNumericReadings(text) {
  const match = NUMERIC_DATE_PATTERN.exec(text);
  if (!match) return null;
  const [, first, separator, second, third] = match;
  // Month-first dates are not written with periods, and a leading two-digit year only with hyphens.
  const canStartWithYear = separator === '-' && parseYear(first) >= MIN_SERVICE_YEAR;
  const canEndWithYear = !canStartWithYear || third.length === 4 || parseYear(third) >= MIN_SERVICE_YEAR;
  const canStartWithMonth = canEndWithYear && separator !== '.';
  return {
    dayFirst: canEndWithYear ? buildDate(parseYear(third), Number(second), Number(first)) : null,
    monthFirst: canStartWithMonth ? buildDate(parseYear(third), Number(first), Number(second)) : null,
    yearFirst: canStartWithYear ? buildDate(parseYear(first), Number(second), Number(third)) : null,
  };
}

/** Returns the part orders that fit all `columnTexts`, with that of `locale` first; every order if none fits. */
function findPartOrders(columnTexts, locale) {
  const localeOrders = isMonthFirstLocale(locale) ? ['monthFirst', 'dayFirst'] : ['dayFirst', 'monthFirst'];
  const partOrders = [...localeOrders, 'yearFirst'];
  const columnReadings = columnTexts
    .map(listNumericReadings)
    .filter((readings) => partOrders.some((partOrder) => readings?.[partOrder]));
  const fittingOrders = partOrders.filter((partOrder) =>
    columnReadings.every((readings) => readings[partOrder]),
  );
  return fittingOrders.length > 0 ? fittingOrders : partOrders;
}

function parseUnambiguousDate(text) {
  const yearFirstMatch = YEAR_FIRST_DATE_PATTERN.exec(text);
  if (yearFirstMatch) return buildDate(...yearFirstMatch.slice(1).map(Number));

  const namedMonthMatch = NAMED_MONTH_DATE_PATTERN.exec(text);
  const month = namedMonthMatch && text.split(WORD_SEPARATOR_PATTERN).map(parseMonthName).find(Boolean);
  return month ? buildDate(parseYear(namedMonthMatch[2]), month, Number(namedMonthMatch[1])) : null;
}

/**
 * Creates a parser for the dates of one column. `columnTexts` are all its dates: one "31/01/2025" among
 * them settles that "02/03/2025" is in March.
 *
 * @returns {(text: string) => {date: string, isAmbiguous: boolean}|null}
 */
export function createDateParser(columnTexts, locale) {
  const partOrders = findPartOrders(columnTexts, locale);
  return (text) => {
    const readings = listNumericReadings(text);
    const candidates = readings
      ? partOrders.map((partOrder) => readings[partOrder])
      : [parseUnambiguousDate(text)];
    const [date, ...otherDates] = candidates.filter(Boolean);
    return date ? { date, isAmbiguous: otherDates.some((otherDate) => otherDate !== date) } : null;
  };
}
