/** A list prints every restaurant in one style and column: the most prominent that recurs once per order. */
import { calculateMedian, findBest, getProminence, isAligned, isSameStyle } from '../geometry.js';
import { groupIntoLines, listPhrases } from '../text/buildLines.js';
import { findNameParts, joinNameParts } from '../text/readName.js';
import { hasClearDay, hasPrice, isPossibleName } from '../text/readPhrases.js';

// Relative to the screen's median. Beyond it, heavier text is a title and no likelier to be a name.
const MAX_RELATIVE_PROMINENCE = 1.9;
// Text that is equal in every row is more often a button than a favorite restaurant.
const REPEATED_TEXT_FACTOR = 0.7;
const RIGHT_HALF_FACTOR = 0.75;

function estimateOrderCount(phrases) {
  const [dayCount, statusCount, priceCount] = [hasClearDay, ({ status }) => status, hasPrice].map(
    (predicate) => phrases.filter(predicate).length,
  );
  return Math.max(1, calculateMedian([dayCount, statusCount, priceCount]));
}

function findPeers(phrase, candidates) {
  return candidates.filter((other) => isSameStyle(phrase, other) && isAligned(phrase, other));
}

function findNameStyleGroup(phrases, imageWidth) {
  const candidates = phrases.filter((phrase) => isPossibleName(phrase) && !hasClearDay(phrase));
  const orderCount = estimateOrderCount(phrases);
  const maxProminence = MAX_RELATIVE_PROMINENCE * calculateMedian(phrases.map(getProminence));

  function calculateScore(group) {
    const prominence = Math.min(maxProminence, calculateMedian(group.map(getProminence)));
    const coverage = Math.min(1, new Set(group.map(({ top }) => top)).size / orderCount);
    const isRepeatedText = group.length > 1 && group.every(({ text }) => text === group[0].text);
    const isInRightHalf = group.every(({ left }) => left > imageWidth / 2);
    return (
      prominence *
      Math.sqrt(coverage) *
      (isRepeatedText ? REPEATED_TEXT_FACTOR : 1) *
      (isInRightHalf ? RIGHT_HALF_FACTOR : 1)
    );
  }

  const bestGroup = findBest(
    candidates.map((phrase) => findPeers(phrase, candidates)),
    calculateScore,
  );
  if (!bestGroup) return [];
  // Regrouping around the typical member recovers names that an atypical first member left out.
  const strokeWidth = calculateMedian(bestGroup.map((phrase) => phrase.strokeWidth));
  const peers = findPeers(
    bestGroup.find((phrase) => phrase.strokeWidth === strokeWidth),
    candidates,
  );
  return candidates.filter((phrase) => bestGroup.includes(phrase) || peers.includes(phrase));
}

/** Returns each name as its parts. Of the phrases in one text box, only the first can start a name. */
function findNames(phrases, imageWidth) {
  const group = findNameStyleGroup(phrases, imageWidth);
  const widestName = Math.max(
    0,
    ...group.filter((phrase) => !hasPrice(phrase)).map(({ left, right }) => right - left),
  );
  const names = [];
  for (const phrase of group) {
    const isTaken = names.at(-1)?.some(({ top }) => top === phrase.top);
    if (!isTaken) names.push(findNameParts(phrase, phrases, { imageWidth, widestName }));
  }
  return names;
}

/**
 * Sets `isNamePart` on every phrase of a restaurant's name, and `name` on its first phrase. A date or a
 * status inside a name is cleared.
 */
export function markNames(lines, imageWidth) {
  const phrases = listPhrases(lines);
  const names = findNames(phrases, imageWidth);
  return groupIntoLines(
    phrases.map((phrase) => {
      const parts = names.find((name) => name.includes(phrase));
      if (!parts) return phrase;
      const name = parts[0] === phrase ? joinNameParts(parts) : undefined;
      const prices = phrase.prices.filter(({ text }) => phrase.text.endsWith(text));
      return { ...phrase, name, isNamePart: true, prices, printedDate: null, time: null, status: null };
    }),
  );
}

export function hasName(line) {
  return line.phrases.some(({ name }) => name);
}
