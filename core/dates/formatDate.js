import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const DATE_PATTERNS = {
  short: 'MMM d',
  shortWithYear: 'MMM d, yyyy',
  long: 'MMMM d',
  longWithYear: 'MMMM d, yyyy',
  longWithWeekday: 'EEEE, MMMM d',
  weekday: 'EEEE',
  month: 'MMMM yyyy',
  shortMonth: 'MMM',
};

/** Formats a date or a month in English. `style` is a key of DATE_PATTERNS. */
export function formatDate(date, style) {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

/** Formats `date` in the "short" or "long" style, adding the year when it differs from that of `today`. */
export function formatDateNear(date, today, style) {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : `${style}WithYear`);
}

/** Formats "02:47" as "2:47 am". */
export function formatTime(time) {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'am' : 'pm'}`;
}
