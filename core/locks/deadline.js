/** A block and a gym lock are enforced as one lock with one deadline. */
import { constructFrom } from 'date-fns/constructFrom';
import {
  countDaysBetween,
  formatDate,
  formatDateNear,
  formatTime,
  toLocalDate,
  toLocalTime,
} from '../dates/index.js';
import { isBlockActive } from './block.js';
import { isGymLockActive } from './gymMode.js';

const DAY_NAMES_BY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Returns the later end of an active block and an active gym lock, or null when neither is active. */
export function findLockDeadline({ block, gymMode }, now) {
  const deadlines = [];
  if (isBlockActive(block, now)) deadlines.push(block.ends_at);
  if (isGymLockActive(gymMode, now)) deadlines.push(gymMode.lock_until);
  return deadlines.sort().at(-1) ?? null;
}

/** Returns the local date and time of `instant` in the time zone of `now`. */
function splitInstant(instant, now) {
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

/** Builds the message that covers a blocked app. The phone shows it for months, so its date is absolute. */
export function buildLockMessage(deadline, now) {
  const { date, time } = splitInstant(deadline, now);
  return {
    title: 'Keep your dough',
    body: `Doughkeep is blocking delivery until ${formatDate(date, 'longWithYear')} at ${formatTime(time)}. You’ve got this.`,
  };
}
