import { memoizeFunction } from '../collections/index.js';
import { toInstant } from '../dates/index.js';
import { createDateParser } from './dateCells.js';

const MINUTE_MS = 60_000;
const DAY_SECONDS = 86_400;
const MAX_TIMESTAMP_LENGTH = 60;
// The time starts at the first "T" or space that follows a digit and precedes hours and minutes.
const DATE_AND_TIME_PATTERN = /^(.*?\d[.日]?)(?:T|,?\s+(?:at\s)?)(\d\d?[:.]\d\d.*)$/i;
const TIME_PATTERN = /^(\d\d?)[:.]([0-5]\d)(?:[:.]\d\d(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(.*)$/i;
// Matches "", "Z", "UTC", "-04:00" and "+0000 UTC".
const ZONE_PATTERN = /^(?:z|utc|gmt)?(?:([+-])([01]\d):?([0-5]\d)?(?: [a-z]+)?)?$/i;
// A cell that has lost its date format shows the days since 1899-12-30. This range is 2009 to 2064.
const SERIAL_NUMBER_PATTERN = /^[45]\d{4}([.,]\d+)?$/;
const UNIX_EPOCH_SERIAL_NUMBER = 25_569;

function padNumber(value) {
  return String(value).padStart(2, '0');
}

/**
 * Parses a 12-hour or 24-hour time with optional seconds and UTC offset.
 *
 * @returns {{time: string, offsetMinutes: number}|null}
 */
export function parseTime(text) {
  const match = text.length <= MAX_TIMESTAMP_LENGTH && TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, hourText, minuteText, meridiem, zoneText] = match;
  const zoneMatch = ZONE_PATTERN.exec(zoneText);
  if (!zoneMatch || Number(hourText) > (meridiem ? 12 : 23)) return null;

  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + afternoonHours : hourText;
  const [, sign, zoneHours = 0, zoneMinutes = 0] = zoneMatch;
  return {
    time: `${padNumber(hour)}:${minuteText}`,
    offsetMinutes: (Number(zoneHours) * 60 + Number(zoneMinutes)) * (sign === '-' ? -1 : 1),
  };
}

/** Returns `[dateText, timeText]`, with a null `timeText` for a date alone. */
function splitTimestamp(text) {
  const match = text.length <= MAX_TIMESTAMP_LENGTH && DATE_AND_TIME_PATTERN.exec(text);
  return match ? [match[1], match[2]] : [text, null];
}

function convertToUtcTime(epochMs) {
  const instant = toInstant(epochMs);
  return { date: instant.slice(0, 10), time: instant.slice(11, 16) };
}

function expandSerialNumber(text) {
  if (!SERIAL_NUMBER_PATTERN.test(text)) return text;
  const dayCount = Number(text.replace(',', '.')) - UNIX_EPOCH_SERIAL_NUMBER;
  const { date, time } = convertToUtcTime(Math.round(dayCount * DAY_SECONDS) * 1000);
  return Number.isInteger(dayCount) ? date : `${date} ${time}`;
}

/** Creates a function from epoch milliseconds to `{date, time}` in `timeZone`. */
export function createLocalTimeConverter(timeZone) {
  // Constructing a formatter calls into the platform on Hermes, so one serves all orders.
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return (epochMs) => {
    const [dateText, timeText] = splitTimestamp(formatter.format(epochMs));
    const [month, day, year] = dateText.split('/');
    return { date: `${year}-${padNumber(month)}-${padNumber(day)}`, time: parseTime(timeText).time };
  };
}

function listDateTexts(rows) {
  const timestampTexts = new Set(rows.map((row) => row.orderedAt));
  return [...new Set([...timestampTexts].map((text) => splitTimestamp(text)[0]))];
}

/**
 * Creates a parser from the timestamps of a table to local calendar values. Only a UTC timestamp with a time
 * has an `instant`.
 *
 * @returns {(text: string) => {date: string, time: string|null, instant?: string, isAmbiguous: boolean}|null}
 */
export function createTimestampParser({ format, rows }, { locale, convertToLocalTime }) {
  const parseDate = memoizeFunction(createDateParser(listDateTexts(rows), locale));

  return (text) => {
    const [dateText, timeText] = splitTimestamp(expandSerialNumber(text));
    const parsedDate = parseDate(dateText);
    if (!parsedDate) return null;
    if (timeText === null) return { ...parsedDate, time: null };
    const parsedTime = parseTime(timeText);
    if (!parsedTime) return null;
    const epochMs =
      Date.parse(`${parsedDate.date}T${parsedTime.time}:00Z`) - parsedTime.offsetMinutes * MINUTE_MS;
    if (format.isUtc) return { ...parsedDate, ...convertToLocalTime(epochMs), instant: toInstant(epochMs) };
    // An offset in a local column comes from a tool that took its "Z" for UTC; removing it restores the time.
    return { ...parsedDate, ...convertToUtcTime(epochMs) };
  };
}
