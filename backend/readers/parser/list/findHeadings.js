/** A heading gives its day, its month or its status to every order below it. */
import { getGap, getProminence, isAligned, isSameStyle } from '../geometry.js';
import { listPhrases } from '../text/buildLines.js';
import { hasClearDay, hasDay, hasPrice } from '../text/phraseQueries.js';
import { hasName } from './markNames.js';

// A heading is about as far from the order above as from the one below; an order's last line is much nearer.
const MIN_GAP_RATIO = 0.75;

/** Tests whether the gap above `line` is about the widest between the names on either side of it. */
function startsSection(line, lines) {
  const startIndex = Math.max(
    0,
    lines.findLastIndex((other) => other.top < line.top && hasName(other)),
  );
  const endIndex = lines.findIndex((other) => other.top > line.top && hasName(other));
  if (endIndex === -1) return false;
  if (line === lines[0]) return true;
  const getGapAbove = (other) => getGap(lines[lines.indexOf(other) - 1], other);
  return (
    getGapAbove(line) >=
    MIN_GAP_RATIO * Math.max(...lines.slice(startIndex + 1, endIndex + 1).map(getGapAbove))
  );
}

function isLoneDate({ phrases }) {
  return phrases.every(
    (phrase) => phrase.printedDate && !phrase.time && !hasPrice(phrase) && !/\p{L}{2}/u.test(phrase.label),
  );
}

function resemblesHeading({ phrases }, heading) {
  const [sample] = heading.phrases;
  return phrases.every(
    (phrase) =>
      !phrase.isNamePart && !hasPrice(phrase) && isSameStyle(sample, phrase) && isAligned(sample, phrase),
  );
}

/** Includes headings whose date is unreadable, so that the orders below them inherit no earlier day. */
function findDayHeadings(lines) {
  const dayLines = lines.filter(({ phrases }) => phrases.some(hasClearDay));
  const headings = dayLines.filter((line) => isLoneDate(line) && startsSection(line, lines));
  if (headings.length === 0 || headings.length < dayLines.length / 2) return [];
  return lines.filter(
    (line) => isLoneDate(line) || (resemblesHeading(line, headings[0]) && startsSection(line, lines)),
  );
}

function findMonthHeadings(lines) {
  return lines.filter((line) => isLoneDate(line) && !line.phrases.some(hasDay));
}

/**
 * A status is a heading, not one order's badge, when it is heavier than the names. In the names' own style
 * it is one only beside a "Completed" heading, since a list may badge only its cancelled orders.
 */
function findStatusHeadings(lines) {
  const name = listPhrases(lines).find((phrase) => phrase.name);
  const statusLines = lines.filter(
    (line) =>
      line.phrases.every(({ status, text }) => status && !/\d/.test(text)) && startsSection(line, lines),
  );
  const hasCompletedHeading = statusLines.some(({ phrases }) => phrases[0].status === 'completed');
  return statusLines.filter(({ phrases: [phrase] }) =>
    isSameStyle(phrase, name) ? hasCompletedHeading : getProminence(phrase) > getProminence(name),
  );
}

/** Returns the heading lines of each kind, from top to bottom. */
export function findHeadings(lines) {
  return {
    days: findDayHeadings(lines),
    months: findMonthHeadings(lines),
    statuses: findStatusHeadings(lines),
  };
}
