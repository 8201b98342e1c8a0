/** A heading gives its day, its year or its status to every order below it. */
import { getGap, getProminence, isAligned, isSameStyle } from '../geometry.js';
import { listPhrases } from '../text/buildLines.js';
import { hasClearDay, hasDay, hasPrice, isYear } from '../text/phraseQueries.js';
import { hasName } from './markNames.js';

// A heading is about as far from the order above as from the one below; an order's last line is much nearer.
const MIN_GAP_RATIO = 0.75;

/** Returns the lines whose gap above is about the widest between the names on either side of them. */
function findSectionStarts(lines) {
  const nameIndexes = [...lines.keys()].filter((index) => hasName(lines[index]));
  const laterStarts = nameIndexes.flatMap((endIndex, position) => {
    const section = lines.slice(nameIndexes[position - 1] ?? 0, endIndex + 1);
    const gaps = section.slice(1).map((line, index) => getGap(section[index], line));
    const minGap = MIN_GAP_RATIO * Math.max(...gaps);
    return section.slice(1, -1).filter((_, index) => gaps[index] >= minGap);
  });
  return nameIndexes[0] > 0 ? [lines[0], ...laterStarts] : laterStarts;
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
      !phrase.isNamePart &&
      !phrase.status &&
      !hasPrice(phrase) &&
      isSameStyle(sample, phrase) &&
      isAligned(sample, phrase),
  );
}

/** Includes headings whose date is unreadable, so that the orders below them inherit no earlier day. */
function findDayHeadings(lines, sectionStarts) {
  const dayLines = lines.filter(({ phrases }) => phrases.some(hasClearDay));
  const headings = dayLines.filter((line) => isLoneDate(line) && sectionStarts.includes(line));
  if (headings.length === 0 || headings.length < dayLines.length / 2) return [];
  // A date between a row's status badge and its name is a field of that row.
  const isBadge = (line) => sectionStarts.includes(line) && line.phrases.some(({ status }) => status);
  return lines.filter((line, index) =>
    sectionStarts.includes(line)
      ? isLoneDate(line) || resemblesHeading(line, headings[0])
      : isLoneDate(line) && !isBadge(lines[index - 1]),
  );
}

/** The month may be followed by its order count and its sum. */
function isMonthHeading({ phrases }) {
  return (
    isLoneDate({ phrases: phrases.slice(0, 1) }) &&
    !phrases.some((phrase) => hasDay(phrase) || phrase.isNamePart)
  );
}

function isYearHeading({ phrases }) {
  return phrases.every((phrase) => isYear(phrase) && !hasPrice(phrase));
}

/**
 * A status is a heading, not one order's badge, when it is heavier than the names. In the names' own style
 * it is one only beside a "Completed" heading, since a list may badge only its canceled orders.
 */
function findStatusHeadings(lines, sectionStarts) {
  const name = listPhrases(lines).find((phrase) => phrase.name);
  const statusLines = sectionStarts.filter(({ phrases }) =>
    phrases.every(({ status, text }) => status && !/\d/.test(text)),
  );
  const hasCompletedHeading = statusLines.some(({ phrases }) => phrases[0].status === 'completed');
  return statusLines.filter(({ phrases: [phrase] }) =>
    isSameStyle(phrase, name) ? hasCompletedHeading : getProminence(phrase) > getProminence(name),
  );
}

/** Returns the heading lines of each kind, from top to bottom. */
export function findHeadings(lines) {
  const sectionStarts = findSectionStarts(lines);
  return {
    days: findDayHeadings(lines, sectionStarts),
    years: lines.filter((line) => isMonthHeading(line) || isYearHeading(line)),
    statuses: findStatusHeadings(lines, sectionStarts),
  };
}
