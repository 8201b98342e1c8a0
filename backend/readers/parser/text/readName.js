import { MAX_RESTAURANT_LENGTH } from '@doughkeep/core/orders';
import { isBeside, isDirectlyBelow, isSameStyle, listNeighbors } from '../geometry.js';
import { classifyLabel } from './classifyLabel.js';
import { hasClearDay, hasPrice, isPossibleName } from './phraseQueries.js';

const MAX_NAME_LINE_COUNT = 5;
// In characters: the space before a word and the padding after it.
const WORD_MARGIN = 3;
// As a fraction of the image width. No layout gives a name a narrower column.
const MIN_COLUMN_WIDTH = 0.36;

function canContinueName(upper, lower) {
  if (!isDirectlyBelow(upper, lower) || !isSameStyle(upper, lower)) return false;
  if (hasClearDay(lower) || lower.status !== null || lower.text.includes(':')) return false;
  // The last line of a name may hold no free word: "Restaurant", "88".
  return isPossibleName(lower) || (/^(?:\D+|[\d/]+\)?)$/.test(lower.text) && classifyLabel(lower) === null);
}

/** Tests for two lines of a table, each with its own price. */
function haveSeparatePrices(upper, lower, phrases) {
  const [upperPrice, lowerPrice] = [upper, lower].map((part) =>
    phrases.find((phrase) => hasPrice(phrase) && isBeside(part, phrase)),
  );
  return upperPrice && lowerPrice && upperPrice !== lowerPrice;
}

/** Text wraps only when the next word does not fit in the column, or before the text to its right. */
function isLineFull(upper, lower, phrases, columnWidth) {
  const characterWidth = (lower.right - lower.left) / lower.text.length;
  const wordWidth = (lower.text.split(' ')[0].length + WORD_MARGIN) * characterWidth;
  const neighbors = phrases.filter(
    ({ left, top, bottom }) => left > upper.right && top < lower.bottom && bottom > upper.top,
  );
  return upper.right + wordWidth >= Math.min(upper.left + columnWidth, ...neighbors.map(({ left }) => left));
}

/** Returns a lower bound of the width that `phrases` wrap at. */
export function estimateColumnWidth(phrases, imageWidth) {
  return Math.max(imageWidth * MIN_COLUMN_WIDTH, ...phrases.map(({ left, right }) => right - left));
}

/** Returns `firstPhrase` and the phrases that its text wraps onto. */
export function findNameParts(firstPhrase, phrases, columnWidth) {
  const parts = [firstPhrase];
  while (parts.length < MAX_NAME_LINE_COUNT) {
    const upper = parts.at(-1);
    const neighbors = listNeighbors(phrases, upper);
    const lower = neighbors.find((phrase) => canContinueName(upper, phrase));
    if (!lower || haveSeparatePrices(upper, lower, neighbors)) break;
    if (!isLineFull(upper, lower, neighbors, columnWidth)) break;
    parts.push(lower);
  }
  return parts;
}

/** Joins the parts of a name, without a price that shares their text box or punctuation at either end. */
export function joinNameParts(parts) {
  const texts = parts.map(({ text, prices }) => {
    const priceText = prices.at(-1)?.text;
    return priceText && text.endsWith(priceText) ? text.slice(0, -priceText.length).trim() : text;
  });
  return texts
    .join(' ')
    .replace(/(?<=\p{L}-) /gu, '')
    .replace(/^[^\p{L}\d$&]+|[^\p{L}\d)!']+$/gu, '')
    .slice(0, MAX_RESTAURANT_LENGTH);
}
