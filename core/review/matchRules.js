/**
 * Two rows are the same order when a rule gives them the same key and its `isMatch` accepts them.
 * A rule compares signatures (see orderSignatures.js). With `spansMidnight`, it also tries the known order's
 * key on the dates before and after its own.
 */
import { memoizeFunction } from '../collections/index.js';
import { toInstant } from '../dates/index.js';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const MAX_DELIVERY_MINUTES = 2 * 60;
// Allows for a time zone error, and stays well below the interval of a daily order.
const MAX_EXPORT_SKEW_MINUTES = 12 * 60;

/** Returns `date`, then the dates before and after it. */
export const listNearbyDates = memoizeFunction((date) => {
  if (date === null) return [null];
  return [0, -DAY_MS, DAY_MS].map((offsetMs) => toInstant(Date.parse(date) + offsetMs).slice(0, 10));
});

/** Returns null when a part is unknown, which exempts the row from the rule. */
function joinKey(...parts) {
  return parts.includes(null) ? null : parts.join('|');
}

function hasConflict(first, second, field) {
  return first[field] !== null && second[field] !== null && first[field] !== second[field];
}

/** An export can omit fees, and can hold the order time where a receipt shows the delivery time. */
function isFileAndOtherSource(first, second) {
  return first.isFromFile !== second.isFromFile;
}

/** Returns the shortest possible interval between two dated signatures. A null time is any time of its day. */
function countMinutesBetween(first, second) {
  const toMinutes = ({ date, time }, defaultTime) =>
    Date.parse(`${date}T${time ?? defaultTime}:00Z`) / MINUTE_MS;
  const countMinutesAfter = (earlier, later) => toMinutes(later, '00:00') - toMinutes(earlier, '23:59');
  return Math.max(0, countMinutesAfter(first, second), countMinutesAfter(second, first));
}

function acceptPair() {
  return true;
}

/** Ordered from the strongest evidence to the weakest. */
export const MATCH_RULES = [
  { getKey: ({ id }) => id, isMatch: acceptPair },
  // Identical rows, unknown fields included.
  { getKey: ({ name, date, time, total }) => `${name}|${date}|${time}|${total}`, isMatch: acceptPair },
  { getKey: ({ instant }) => instant, isMatch: (first, second) => !hasConflict(first, second, 'name') },
  {
    getKey: ({ name, date, total }) => joinKey(name, date, total),
    isMatch: (first, second) => !hasConflict(first, second, 'time') || isFileAndOtherSource(first, second),
  },
  { getKey: ({ name, date, time }) => joinKey(name, date, time), isMatch: acceptPair },
  { getKey: ({ name, date }) => joinKey(name, date), isMatch: isFileAndOtherSource },
  // One Uber Eats format has the local order time, and the other a later time in UTC.
  {
    getKey: ({ date, total }) => joinKey(date, total),
    spansMidnight: true,
    isMatch: (first, second) =>
      first.isFromFile &&
      second.isFromFile &&
      !hasConflict(first, second, 'name') &&
      countMinutesBetween(first, second) <= MAX_EXPORT_SKEW_MINUTES,
  },
  // Ordered before midnight and delivered after it.
  {
    getKey: ({ name, date }) => joinKey(name, date),
    spansMidnight: true,
    isMatch: (first, second) =>
      isFileAndOtherSource(first, second) && countMinutesBetween(first, second) <= MAX_DELIVERY_MINUTES,
  },

  // The remaining rules match incomplete rows, such as those cut off at the edge of a screenshot.
  {
    getKey: ({ name, date }) => joinKey(name, date),
    isMatch: (first, second) =>
      (first.isTotalUncertain || second.isTotalUncertain) &&
      !hasConflict(first, second, 'time') &&
      !hasConflict(first, second, 'foreignTotal'),
  },
  {
    getKey: ({ date, total }) => joinKey(date, total),
    isMatch: (first, second) =>
      (first.isNameUncertain || second.isNameUncertain) && !hasConflict(first, second, 'time'),
  },
  {
    getKey: ({ name, total }) => joinKey(name, total),
    isMatch: (first, second) => !hasConflict(first, second, 'date') && !hasConflict(first, second, 'time'),
  },
  {
    getKey: ({ total }) => total,
    isMatch: (first, second) => !['date', 'name', 'time'].some((field) => hasConflict(first, second, field)),
  },
];
