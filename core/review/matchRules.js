/**
 * Two rows are the same order when a rule gives them the same key and its `isMatch` accepts them.
 * A rule compares signatures: see createSignature in matchOrders.js.
 */

/** Returns null when a part is unknown, which exempts the row from the rule. */
function joinKey(...parts) {
  return parts.includes(null) ? null : parts.join('|');
}

function hasConflict(first, second, field) {
  return first[field] !== null && second[field] !== null && first[field] !== second[field];
}

/** An export can omit fees, and can hold the order time where a receipt shows the delivery time. */
function isScreenshotAndFile(first, second) {
  const sources = [first.source, second.source];
  return sources.includes('screenshot') && sources.includes('file');
}

function acceptPair() {
  return true;
}

/** Ordered from the strongest evidence to the weakest. */
export const MATCH_RULES = [
  { getKey: ({ id }) => id, isMatch: acceptPair },
  // Identical rows, unknown fields included.
  { getKey: ({ name, date, time, total }) => `${name}|${date}|${time}|${total}`, isMatch: acceptPair },
  {
    getKey: ({ name, date, total }) => joinKey(name, date, total),
    isMatch: (first, second) => !hasConflict(first, second, 'time') || isScreenshotAndFile(first, second),
  },
  { getKey: ({ name, date, time }) => joinKey(name, date, time), isMatch: acceptPair },
  { getKey: ({ name, date }) => joinKey(name, date), isMatch: isScreenshotAndFile },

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
