/**
 * Local calendar values are strings: a date is "YYYY-MM-DD" and a time is "HH:mm". They compare with
 * `<`, and keep their meaning when the device changes time zone. An instant is an ISO 8601 UTC string.
 */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** Hours before NIGHT_END_HOUR (05:00) belong to the night of the previous date. */
export const NIGHT_END_HOUR = 5;

export function toLocalDate(dateObject) {
  return lightFormat(dateObject, 'yyyy-MM-dd');
}

export function toLocalTime(dateObject) {
  return lightFormat(dateObject, 'HH:mm');
}

/** Converts a Date or epoch milliseconds to an instant. */
export function toInstant(dateObject) {
  return new Date(Number(dateObject)).toISOString();
}

/** Builds a date from a four-digit year, a month from 1 to 12 and a day; null when no such date exists. */
export function buildDate(year, month, day) {
  if (year < 1000 || year > 9999 || !isExists(year, month - 1, day)) return null;
  return toLocalDate(new Date(year, month - 1, day));
}

export function addDaysToDate(date, dayCount) {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Returns `endDate` minus `startDate` in calendar days. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the Monday of the ISO week that contains `date`. */
export function getWeekStart(date) {
  return toLocalDate(startOfISOWeek(parseISO(date)));
}
