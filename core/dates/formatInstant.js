import { constructFrom } from 'date-fns/constructFrom';
import { countDaysBetween, toLocalDate, toLocalTime } from './calendar.js';
import { formatDateNear, formatTime } from './formatDate.js';

const DAY_NAMES_BY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Returns the local date and time of `instant` in the time zone of `now`. */
export function splitInstant(instant, now) {
  const dateObject = constructFrom(now, instant);
  return { date: toLocalDate(dateObject), time: toLocalTime(dateObject) };
}

/** Formats the day of `instant` as "tomorrow", "February 7" or, in another year, "January 8, 2028". */
export function formatInstantDay(instant, now) {
  const { date } = splitInstant(instant, now);
  const today = toLocalDate(now);
  return DAY_NAMES_BY_OFFSET[countDaysBetween(today, date)] ?? formatDateNear(date, today, 'long');
}

export function formatInstantTime(instant, now) {
  return formatTime(splitInstant(instant, now).time);
}

/** Formats `instant` as "tomorrow at 7:30 pm". */
export function formatInstant(instant, now) {
  return `${formatInstantDay(instant, now)} at ${formatInstantTime(instant, now)}`;
}
