import { getGap, getHeight, getMiddle, isAligned, listNeighbors } from '../geometry.js';
import { isOnlyTerm } from '../vocabulary/index.js';
import { groupIntoLines, listPhrases } from './buildLines.js';
import { hasDay, hasPrice, isPossibleName, isSentence } from './phraseQueries.js';

// As fractions of the image's shorter side, which a scrolling capture leaves unchanged.
const STATUS_BAR_HEIGHT = 0.09;
const TAB_BAR_HEIGHT = 0.25;
const TASKBAR_HEIGHT = 0.06;

// As fractions of the image width.
const TAB_ICON_HEIGHT = 0.08;
const MAX_THUMBNAIL_RIGHT = 0.28;
const MAX_TEXT_COLUMN_LEFT = 0.38;
const MIN_TASKBAR_CLOCK_LEFT = 0.9;

const MIN_TAB_COUNT = 3;
const MIN_MENU_LINK_COUNT = 4;
// In text heights.
const MAX_THUMBNAIL_REACH = 3.5;

function isStatusBar({ top, phrases }, { width, height }) {
  const hasOrderField = phrases.some(({ printedDate, prices }) => printedDate || prices[0]?.hasMarker);
  const isAtTop = top < Math.min(width, height) * STATUS_BAR_HEIGHT;
  return isAtTop && phrases.some(({ time }) => time !== null) && !hasOrderField;
}

/** A desktop's taskbar ends with the current time and date, which are not an order's. */
function isTaskbar({ top, phrases }, { width, height }) {
  const { left, time, printedDate } = phrases.at(-1);
  const endsWithClock = (time || printedDate) && left > width * MIN_TASKBAR_CLOCK_LEFT;
  return width > height && top > height * (1 - TASKBAR_HEIGHT) && endsWithClock;
}

/** A website links to "My orders" and "Cart" from every page. */
function isSiteMenu({ phrases }) {
  return (
    phrases.length >= MIN_MENU_LINK_COUNT &&
    phrases.some(({ text }) => isOnlyTerm(text, 'historyHeading')) &&
    !phrases.some((phrase) => hasPrice(phrase) || hasDay(phrase))
  );
}

function isTabBar({ top, phrases }, { width, height }) {
  const isPlainText = phrases.every(
    (phrase) => !phrase.status && !/\d/.test(phrase.text) && !isSentence(phrase),
  );
  const isAtBottom = top > height - Math.min(width, height) * TAB_BAR_HEIGHT;
  return isAtBottom && phrases.length >= MIN_TAB_COUNT && isPlainText;
}

/** Tests for filter tabs such as "Completed" beside "Cancelled", which describe no order. */
function isFilterBar({ phrases }) {
  const [completed, cancelled] = ['completed', 'cancelled'].map((status) =>
    phrases.find((phrase) => phrase.status === status && phrase.freeWordCount === 0),
  );
  return completed && cancelled && completed.left !== cancelled.left && !phrases.some(hasPrice);
}

/** Tests for text in a thumbnail: it stands to the left of two lines of one left-aligned column. */
function isLogoText(phrase, phrases, { width }) {
  if (phrase.freeWordCount === 0 || phrase.right > width * MAX_THUMBNAIL_RIGHT) return false;
  const neighbors = listNeighbors(phrases, phrase).filter(
    (other) =>
      other.left > phrase.right &&
      other.left < width * MAX_TEXT_COLUMN_LEFT &&
      Math.abs(getMiddle(other) - getMiddle(phrase)) < MAX_THUMBNAIL_REACH * getHeight(other),
  );
  // A short name above indented items has nothing beside it.
  const isNear = (other) => Math.max(getGap(phrase, other), getGap(other, phrase)) <= getHeight(other);
  if (!neighbors.some(isNear)) return false;
  return neighbors.some((upper) =>
    neighbors.some(
      (lower) =>
        lower.top > upper.top && isAligned(upper, lower, ['left']) && [upper, lower].some(isPossibleName),
    ),
  );
}

/** Returns the `width` and the `bottom` of the part of the image that no tab bar covers. */
export function findViewport(lines, imageSize) {
  const { width, height } = imageSize;
  const tabBar = lines.find((line) => isTabBar(line, imageSize));
  return { width, bottom: tabBar ? tabBar.top - width * TAB_ICON_HEIGHT : height };
}

/** Removes the system's bars, navigation bars and the text inside logos. */
export function removeDecoration(lines, imageSize) {
  const barTests = [isStatusBar, isTaskbar, isSiteMenu, isTabBar, isFilterBar];
  const phrases = listPhrases(lines.filter((line) => !barTests.some((isBar) => isBar(line, imageSize))));
  return groupIntoLines(phrases.filter((phrase) => !isLogoText(phrase, phrases, imageSize)));
}
