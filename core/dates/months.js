/** A month is a "YYYY-MM" string. */
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate, getWeekStart, toLocalDate } from './calendar.js';

export function getMonth(date) {
  return date.slice(0, 7);
}

export function addMonthsToMonth(month, monthCount) {
  return getMonth(toLocalDate(addMonths(parseISO(month), monthCount)));
}

/** Returns the seven dates, Monday first, of the ISO week that contains `date`. */
export function listWeekDates(date) {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_, dayIndex) => addDaysToDate(weekStart, dayIndex));
}

/** Returns the ISO weeks that overlap `month` as rows of seven dates, with null outside the month. */
export function listMonthWeeks(month) {
  const weeks = [];
  let weekStart = getWeekStart(`${month}-01`);
  while (getMonth(weekStart) <= month) {
    weeks.push(listWeekDates(weekStart).map((date) => (getMonth(date) === month ? date : null)));
    weekStart = addDaysToDate(weekStart, 7);
  }
  return weeks;
}
