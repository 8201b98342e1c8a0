import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { NIGHT_END_HOUR, toInstant, toLocalDate, toLocalTime } from '../dates/index.js';
import { findCheckIn } from './checkInList.js';

// A repeating notification cannot skip an answered date, so each date has its own. iOS retains 64.
const REMINDER_DAY_COUNT = 30;

export const DEFAULT_REMINDER_TIME = '21:00';

/** Every quarter hour from NIGHT_END_HOUR. An earlier reminder would ask about a date that has just begun. */
export const REMINDER_TIMES = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'))
  .slice(NIGHT_END_HOUR)
  .flatMap((hour) => ['00', '15', '30', '45'].map((minute) => `${hour}:${minute}`));

/**
 * Lists the next REMINDER_DAY_COUNT occurrences of `reminderTime`, except those on answered dates.
 *
 * @returns {{date: string, triggerAt: string}[]}
 */
export function listReminders(checkIns, reminderTime, now) {
  const [hours, minutes] = reminderTime.split(':').map(Number);
  const firstDayOffset = toLocalTime(now) < reminderTime ? 0 : 1;
  const reminders = Array.from({ length: REMINDER_DAY_COUNT }, (_, dayIndex) => {
    const trigger = set(addDays(now, firstDayOffset + dayIndex), {
      hours,
      minutes,
      seconds: 0,
      milliseconds: 0,
    });
    return { date: toLocalDate(trigger), triggerAt: toInstant(trigger) };
  });
  return reminders.filter(({ date }) => findCheckIn(checkIns, date) === null);
}
