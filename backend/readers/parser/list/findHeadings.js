/** A heading gives its day, its month or its status to every order below it. */
import { calculateMedian, getGap, getProminence, isAligned, isSameStyle } from '../geometry.js';
import { listPhrases } from '../text/buildLines.js';
import { hasClearDay, hasDay, hasPrice } from '../text/readPhrases.js';
import { hasName } from './markNames.js';

// A heading is about as far from the order above as from the one below; an order's last line is much nearer.
const MIN_GAP_RATIO = 0.75;

function isNearerToNextOrder(line, lines) {
  const index = lines.indexOf(line);
  const nameIndex = lines.findIndex((other, otherIndex) => otherIndex > index && hasName(other));
  if (nameIndex === -1) return false;
  const gapsBelow = lines
    .slice(index, nameIndex)
    .map((upper, offset) => getGap(upper, lines[index + offset + 1]));
  return index === 0 || getGap(lines[index - 1], line) >= MIN_GAP_RATIO * Math.max(...gapsBelow);
}

function isLoneDate({ phrases }) {
  return phrases.every(
    (phrase) => phrase.printedDate && !phrase.time && !hasPrice(phrase) && !/\p{L}{2}/u.test(phrase.label),
  );
}

/** Includes unread lines of the same style, so that the orders below them inherit no earlier day. */
function findDayHeadings(lines) {
  const dayLines = lines.filter(({ phrases }) => phrases.some(hasClearDay));
  const headings = dayLines.filter((line) => isLoneDate(line) && isNearerToNextOrder(line, lines));
  if (headings.length === 0 || headings.length < dayLines.length / 2) return [];
  const [sample] = headings[0].phrases;
  return lines
    .filter(({ phrases }) =>
      phrases.every(
        (phrase) =>
          !phrase.isNamePart && !hasPrice(phrase) && isSameStyle(sample, phrase) && isAligned(sample, phrase),
      ),
    )
    .filter((line) => isLoneDate(line) || isNearerToNextOrder(line, lines));
}

function findMonthHeadings(lines) {
  return lines.filter((line) => isLoneDate(line) && !line.phrases.some(hasDay));
}

/** A status is a heading, not one order's badge, when it is heavier than the names. */
function findStatusHeadings(lines) {
  const nameProminence = calculateMedian(
    listPhrases(lines)
      .filter(({ name }) => name)
      .map(getProminence),
  );
  return lines.filter(
    (line) =>
      line.phrases.every(
        (phrase) => phrase.status && !/\d/.test(phrase.text) && getProminence(phrase) > nameProminence,
      ) && isNearerToNextOrder(line, lines),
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
