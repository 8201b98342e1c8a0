import { buildDate } from '../dates/index.js';
import { buildWordPattern, parseMonthName, parseWeekdayName } from './vocabulary.js';

/**
 * A date as it is printed. A part that the text omits is null.
 *
 * @typedef {object} PrintedDate
 * @property {string} text The matched substring.
 * @property {number|null} year
 * @property {number|null} month
 * @property {number|null} day
 * @property {number|null} weekday 0 is Sunday.
 * @property {number|null} daysAgo
 * @property {boolean} isSwappable True for "03/04/26", where `day` and `month` assume that the day is first.
 */

const LEAP_YEAR = 2000;
// Without a date beside it, an abbreviation such as "Sun" or "Min" is more often another word.
const MIN_LONE_WEEKDAY_LENGTH = 4;

const WEEKDAY = `(?:(?<![a-z]|\\d ?)(?<weekday>${buildWordPattern('weekdays')})[., ]{0,3})?`;
const MONTH = `(?<monthName>${buildWordPattern('months')})`;
const DAY = `(?<day>\\d{1,2})${buildWordPattern('daySuffixes')}?`;
const NUMBER_START = '(?<!\\d[.,:/]?)';
const NUMBER_END = '(?!\\d|:\\d|\\.\\d\\d(?!:))';
// Two digits are a year only in "Dec-26", "'26" and a final "Dec 26", since a count may follow a date.
const YEAR = `(?:[-., /']{0,3}(?<year>20\\d\\d|(?<=[a-z]-|')\\d\\d|(?<=[a-z] )\\d\\d(?=,|$| \\d\\d?:))${NUMBER_END})?`;

/** Each form is `[pattern, constant parts]`. The first form that gives a possible date wins. */
const DATE_FORMS = [
  // "2026-06-30"
  [`${NUMBER_START}(?<year>20\\d\\d)[-/.](?<month>\\d\\d?)[-/.](?<day>\\d\\d?)`],
  // "22.12.26"
  [`${WEEKDAY}${NUMBER_START}(?<day>\\d\\d?)\\. ?(?<month>\\d\\d?)\\. ?(?<year>(?:20)?\\d\\d)${NUMBER_END}`],
  // "03/04/2026"
  [
    `${WEEKDAY}${NUMBER_START}(?<day>\\d\\d?)[-/](?<month>\\d\\d?)[-/](?<year>(?:20)?\\d\\d)${NUMBER_END}`,
    { isSwappable: true },
  ],
  // "Mi., 4. März 2026"
  [`${WEEKDAY}${NUMBER_START}${DAY}[-. /]{0,2}${MONTH}(?![a-z])${YEAR}`],
  // "Mon, Oct 21"
  [`(?<![a-z])${WEEKDAY}${MONTH}[. ]{0,2}${DAY}${NUMBER_END}${YEAR}`],
  // "December 2025"
  [`(?<![a-z])${MONTH}[., ]{0,2}(?<year>20\\d\\d)${NUMBER_END}`],
  // "22.12."
  [`${WEEKDAY}${NUMBER_START}(?<day>\\d\\d)\\.(?<month>\\d\\d)\\.(?=[, ]|$)`],
  // "22/12"
  [`${WEEKDAY}${NUMBER_START}(?<day>\\d\\d?)/(?<month>\\d\\d)(?![\\d/])`, { isSwappable: true }],
  // "12/3", but not the rating "4/5"
  [`^${WEEKDAY}(?<day>\\d\\d?)/(?<month>\\d)(?=,| *$)(?<!^[1-5]/5)`, { isSwappable: true }],
  // "3 days ago", "Today", "Yesterday", "Tuesday"
  [`(?<![a-z\\d])(?<elapsed>${buildWordPattern('daysAgo')})(?![a-z])`],
  [`(?<![a-z])${buildWordPattern('today')}(?![a-z'’])`, { daysAgo: 0 }],
  [`(?<![a-z])${buildWordPattern('yesterday')}(?![a-z'’])`, { daysAgo: 1 }],
  [`(?<![a-z])(?<weekday>${buildWordPattern('weekdays', MIN_LONE_WEEKDAY_LENGTH)})(?![a-z'’])`],
  // "Tue 7:42"
  [`^(?<weekday>${buildWordPattern('weekdays')})(?=[., ]{0,3}\\d\\d?:\\d\\d)`],
].map(([source, constantParts]) => ({ pattern: new RegExp(source, 'i'), constantParts }));

function parseDigits(text) {
  return text === undefined ? null : Number(text.replace(/\D/g, ''));
}

function buildPrintedDate(match, constantParts) {
  const { year, month, monthName = '', day, weekday = '', elapsed } = match.groups ?? {};
  return {
    text: match[0],
    year: parseDigits(year?.padStart(4, '20')),
    month: parseDigits(month) ?? parseMonthName(monthName),
    day: parseDigits(day),
    weekday: parseWeekdayName(weekday),
    daysAgo: parseDigits(elapsed),
    isSwappable: false,
    ...constantParts,
  };
}

function isPossibleDate({ year, month, day, isSwappable }) {
  if (day === null || buildDate(year ?? LEAP_YEAR, month, day)) return true;
  return isSwappable && buildDate(year ?? LEAP_YEAR, day, month) !== null;
}

/**
 * Finds one date in a line of text. resolveDates turns the result into a calendar date.
 *
 * @returns {PrintedDate|null}
 */
export function findDate(text) {
  for (const { pattern, constantParts } of DATE_FORMS) {
    const match = pattern.exec(text);
    const printedDate = match && buildPrintedDate(match, constantParts);
    if (printedDate && isPossibleDate(printedDate)) return printedDate;
  }
  return null;
}
