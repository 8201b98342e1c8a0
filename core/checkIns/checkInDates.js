import { addDaysToDate, NIGHT_END_HOUR, toLocalDate } from '../dates/index.js';
import { findCheckIn } from './checkInList.js';

/** Only today and yesterday can be answered or amended. */
export function listEditableDates(today) {
  return [today, addDaysToDate(today, -1)];
}

export function canCheckIn(checkIns, date, today) {
  return listEditableDates(today).includes(date) && findCheckIn(checkIns, date) === null;
}

/** Returns the date to ask about first: an unanswered yesterday before NIGHT_END_HOUR, otherwise today. */
export function getPromptDate(checkIns, now) {
  const today = toLocalDate(now);
  const yesterday = addDaysToDate(today, -1);
  return now.getHours() < NIGHT_END_HOUR && canCheckIn(checkIns, yesterday, today) ? yesterday : today;
}

/** @returns {'clean'|'ordered'|'unanswered'|'future'} */
export function getDayStatus(checkIns, date, today) {
  if (date > today) return 'future';
  const checkIn = findCheckIn(checkIns, date);
  if (checkIn === null) return 'unanswered';
  return checkIn.ordered ? 'ordered' : 'clean';
}
