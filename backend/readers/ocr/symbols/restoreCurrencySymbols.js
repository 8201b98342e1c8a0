// The model knows "$" but not £, € or ₹: it skips them or reads a similar letter or digit. The glyphs at both
// ends of each number are therefore compared with templates, which gives every amount its own symbol.
import { cropBitmap } from '../recognition/bitmap.js';
import { getHeight, getWidth } from '../recognition/boxes.js';
import { findReadings, isDigit, markDoubtful, matchCharacters } from '../recognition/characters.js';
import { matchCurrencySymbol } from './matchCurrencySymbol.js';

const NUMBER_PATTERN = /\d(?:[\d.,]*\d)?/g;
const MIN_HEIGHT_TO_DIGIT_RATIO = 0.8;
const DIGIT_ASPECT_RATIO = 0.75;

/** Returns the first and last glyph of each number, and the glyphs of similar height just outside them. */
function findCandidateGlyphs(characters, glyphs) {
  return matchCharacters(characters, NUMBER_PATTERN).flatMap((number) => {
    const first = number[0].glyph;
    const last = number.at(-1).glyph;
    const minHeight = MIN_HEIGHT_TO_DIGIT_RATIO * Math.min(getHeight(first), getHeight(last));
    const neighbors = [glyphs[glyphs.indexOf(first) - 1], glyphs[glyphs.indexOf(last) + 1]];
    return [first, last, ...neighbors.filter((glyph) => glyph && getHeight(glyph) >= minHeight)];
  });
}

function countTouchingDigits(glyph, symbolWidth) {
  return Math.round((getWidth(glyph) - symbolWidth) / (DIGIT_ASPECT_RATIO * getHeight(glyph)));
}

function correctReadings(readings, glyph, { text, width, isClear }) {
  const [first, ...others] = readings;
  const symbol = { text, glyph, confidence: 1, hasSpaceBefore: first?.hasSpaceBefore ?? false };
  if (!first || !isDigit(first)) return [symbol, ...others];

  const wasSymbolSkipped = readings.length <= countTouchingDigits(glyph, width);
  if (isClear && wasSymbolSkipped) return [symbol, ...readings];

  // A real 1 is narrow enough to share a glyph with the symbol unnoticed, so it is never dropped.
  const wasSymbolReadAsDigit = others.length === 0 && first.text !== '1';
  return isClear && wasSymbolReadAsDigit ? [symbol] : readings.map(markDoubtful);
}

export function restoreCurrencySymbols(characters, { ink, glyphs }, templates) {
  const candidates = findCandidateGlyphs(characters, glyphs);
  return glyphs.flatMap((glyph) => {
    const readings = findReadings(characters, glyph);
    const match = candidates.includes(glyph) && matchCurrencySymbol(cropBitmap(ink, glyph), templates);
    return match ? correctReadings(readings, glyph, match) : readings;
  });
}
