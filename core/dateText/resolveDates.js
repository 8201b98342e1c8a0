import { countDoubts, inferYears } from './inferYears.js';

const MONTH_FIRST_LOCALE_PATTERN = /^en$|[-_](US|PH)\b/i;
// Canada uses both orders, so its currency disagrees with its day-first locales and raises a doubt.
const MONTH_FIRST_CURRENCIES = ['USD', 'PHP', 'CAD'];

export function isMonthFirstLocale(locale) {
  return MONTH_FIRST_LOCALE_PATTERN.test(locale);
}

function swapDayAndMonth(printedDate) {
  return printedDate?.isSwappable
    ? { ...printedDate, day: printedDate.month, month: printedDate.day }
    : printedDate;
}

/**
 * Resolves the dates of one list, top to bottom, into calendar dates.
 *
 * Numeric dates take the day and month order that leaves fewer impossible, future or misplaced dates. On a
 * tie `locale` decides, and the date is ambiguous when the country of `currency` uses the other order.
 *
 * @param {(import('./findDate.js').PrintedDate|null)[]} printedDates
 * @param {{referenceDate: string, locale: string, currency: string}} context
 * @returns {{date: string|null, isYearInferred: boolean, isAmbiguous: boolean}[]} One result per input.
 */
export function resolveDates(printedDates, { referenceDate, locale, currency }) {
  const dayFirst = inferYears(printedDates, referenceDate);
  const monthFirst = inferYears(printedDates.map(swapDayAndMonth), referenceDate);
  if (countDoubts(dayFirst) < countDoubts(monthFirst)) return dayFirst;
  if (countDoubts(monthFirst) < countDoubts(dayFirst)) return monthFirst;

  const isMonthFirst = isMonthFirstLocale(locale);
  const isOrderDisputed = isMonthFirst !== MONTH_FIRST_CURRENCIES.includes(currency);
  return (isMonthFirst ? monthFirst : dayFirst).map((result, index) => ({
    ...result,
    isAmbiguous: result.isAmbiguous || (isOrderDisputed && dayFirst[index].date !== monthFirst[index].date),
  }));
}
