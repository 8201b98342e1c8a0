import { MAX_RESTAURANT_LENGTH } from '@doughkeep/core/orders';
import { isDirectlyBelow, isSameStyle } from '../geometry.js';
import { hasClearDay, hasPrice, isPossibleName } from './readPhrases.js';

const MAX_NAME_LINE_COUNT = 4;
// As a fraction of the image width. No layout gives a name a narrower column.
const MIN_COLUMN_WIDTH = 0.36;

/** Text wraps only when the next word does not fit, so a short line has no continuation. */
function isContinuation(upper, lower, columnWidth) {
  if (!isDirectlyBelow(upper, lower) || !isSameStyle(upper, lower)) return false;
  if (hasPrice(lower) || hasClearDay(lower) || lower.status !== null) return false;
  if (!isPossibleName(lower) && /\d\W*\p{L}|[x×#] ?\d/u.test(lower.text)) return false;
  const characterWidth = (lower.right - lower.left) / lower.text.length;
  const wordWidth = (lower.text.split(' ')[0].length + 2) * characterWidth;
  return upper.right - upper.left + wordWidth >= columnWidth;
}

/**
 * Returns `firstPhrase` and the phrases that its text wraps onto.
 *
 * @param {{imageWidth: number, widestName?: number}} widths `widestName` is a lower bound of the column.
 */
export function findNameParts(firstPhrase, phrases, { imageWidth, widestName = 0 }) {
  const columnWidth = Math.max(widestName, imageWidth * MIN_COLUMN_WIDTH);
  const parts = [firstPhrase];
  while (parts.length < MAX_NAME_LINE_COUNT) {
    const nextPart = phrases.find((phrase) => isContinuation(parts.at(-1), phrase, columnWidth));
    if (!nextPart) break;
    parts.push(nextPart);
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
