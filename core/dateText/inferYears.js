import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate, buildDate, countDaysBetween } from '../dates/index.js';

// Any day of a common year falls on every weekday within this many years.
const SEARCHED_YEAR_COUNT = 12;
// A longer step between neighbors is as likely to be a misread or misplaced date as a year's pause.
const MAX_PLAUSIBLE_STEP_DAYS = 320;
// A weekday that matches only an older year is as likely to stand beside a misread day.
const MAX_PLAUSIBLE_AGE_DAYS = 5 * 365;

const UNKNOWN_DATE = { date: null, isYearInferred: false, isAmbiguous: false };

function getWeekday(date) {
  return getDay(parseISO(date));
}

function matchesWeekday(date, weekday) {
  return weekday === null || getWeekday(date) === weekday;
}

/** Returns the date that `printedDate` names, taking the latest up to `latestDate` when it has no year. */
function completeDate({ year, month, day, weekday, daysAgo }, latestDate, referenceDate) {
  if (daysAgo !== null) return addDaysToDate(referenceDate, -daysAgo);
  // A lone weekday is 1 to 7 days ago, because the reference date itself is printed as "Today".
  if (month === null)
    return addDaysToDate(referenceDate, -((getWeekday(referenceDate) - weekday + 7) % 7 || 7));
  if (day === null) return null;
  if (year !== null) return buildDate(year, month, day);

  const latestYear = Number(latestDate.slice(0, 4));
  const dates = Array.from({ length: SEARCHED_YEAR_COUNT }, (_, age) =>
    buildDate(latestYear - age, month, day),
  );
  return dates.find((date) => date !== null && date <= latestDate && matchesWeekday(date, weekday)) ?? null;
}

function isImplausibleStep(date, previousDate, referenceDate) {
  const maxDayCount = previousDate === null ? MAX_PLAUSIBLE_AGE_DAYS : MAX_PLAUSIBLE_STEP_DAYS;
  return countDaysBetween(date, previousDate ?? referenceDate) > maxDayCount;
}

function inferNewestFirst(printedDates, referenceDate) {
  let previousDate = null;
  let isYearDoubtful = false;
  return printedDates.map((printedDate) => {
    const date = printedDate && completeDate(printedDate, previousDate ?? referenceDate, referenceDate);
    if (!date) return UNKNOWN_DATE;

    const { year, month, weekday } = printedDate;
    const isYearless = year === null && month !== null;
    const isFuture = date > referenceDate;
    // Every yearless date below an implausible step inherits its doubt.
    isYearDoubtful = isYearless && (isYearDoubtful || isImplausibleStep(date, previousDate, referenceDate));
    if (!isFuture) previousDate = date;
    return {
      date,
      isYearInferred: isYearless && weekday === null,
      isAmbiguous: isYearDoubtful || isFuture || !matchesWeekday(date, weekday),
    };
  });
}

/** Of two dates in the wrong order, either may be the misread one. */
function flagMisplacedDates(results) {
  const datedResults = results.filter(({ date }) => date !== null);
  return results.map((result) => {
    const index = datedResults.indexOf(result);
    const isMisplaced =
      index !== -1 &&
      (result.date > datedResults[index - 1]?.date || result.date < datedResults[index + 1]?.date);
    return isMisplaced ? { ...result, isAmbiguous: true } : result;
  });
}

/** Counts the results that are unknown or ambiguous. */
export function countDoubts(results) {
  return results.filter(({ date, isAmbiguous }) => date === null || isAmbiguous).length;
}

/** Completes a list's dates as newest first, or as oldest first when only that removes several doubts. */
export function inferYears(printedDates, referenceDate) {
  const newestFirst = flagMisplacedDates(inferNewestFirst(printedDates, referenceDate));
  const oldestFirst = flagMisplacedDates(
    inferNewestFirst([...printedDates].reverse(), referenceDate),
  ).reverse();
  const isOldestFirst =
    oldestFirst.every(({ isAmbiguous }) => !isAmbiguous) &&
    countDoubts(newestFirst) > countDoubts(oldestFirst) + 1;
  return isOldestFirst ? oldestFirst : newestFirst;
}
