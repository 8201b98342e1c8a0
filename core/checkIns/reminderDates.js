import { addDaysToDate, toLocalDate, toLocalTime } from '../dates/index.js';
import { findCheckIn } from './checkInList.js';

// A repeating notification cannot skip an answered date, so each date has its own. iOS retains 64.
const REMINDER_DAY_COUNT = 30;

/** Lists the unanswered dates among the next REMINDER_DAY_COUNT occurrences of `reminderTime`. */
export function listReminderDates(checkIns, reminderTime, now) {
  const firstDate = addDaysToDate(toLocalDate(now), toLocalTime(now) < reminderTime ? 0 : 1);
  const dates = Array.from({ length: REMINDER_DAY_COUNT }, (_, index) => addDaysToDate(firstDate, index));
  return dates.filter((date) => findCheckIn(checkIns, date) === null);
}
