import { buildWordPattern } from './vocabulary.js';

const SUFFIX = `(?: ?(?:(?<meridiem>[ap])\\.? ?m\\.?|${buildWordPattern('timeSuffixes')})(?![a-z]))`;
const HOUR = '(?<!\\d:?)(?<hour>[01]?\\d|2[0-3])';

// "7.42" and "7" are times only before a suffix: alone, they are a price and a quantity.
const TIME_PATTERNS = [
  new RegExp(`${HOUR}: ?(?<minute>[0-5]\\d)(?::[0-5]\\d)?(?!\\d)${SUFFIX}?`, 'i'),
  new RegExp(`(?<!\\d\\.)${HOUR}(?:\\.(?<minute>[0-5]\\d))?${SUFFIX}`, 'i'),
];

function convertTo24Hour(hour, meridiem) {
  if (meridiem === undefined || hour > 12) return hour;
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

/**
 * Finds one time of day in a line of text.
 *
 * @returns {{text: string, time: string}|null} The matched substring and its "HH:mm" value.
 */
export function findTime(text) {
  const match = TIME_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return null;
  const { hour, minute = '00', meridiem } = match.groups;
  const paddedHour = String(convertTo24Hour(Number(hour), meridiem)).padStart(2, '0');
  return { text: match[0], time: `${paddedHour}:${minute}` };
}
