// The model locates a character only to within about one output step, which is wider than an "i" or a period.
// Narrow characters are therefore matched by order, and all others by position.
import { getWidth } from './boxes.js';
import { findMaxIndex } from './statistics.js';

const NARROW_CHARACTER_PATTERN = /[1Iijlft.,:;'·|!]/;

// A multiple of the line's height.
const MAX_NARROW_WIDTH = 0.4;
const MAX_STEP_ERROR = 2;

function measureDistance(glyph, x) {
  return Math.max(glyph.left - x, x - glyph.right);
}

/**
 * Replaces the position `x` of each character with the glyph that it was read from.
 *
 * @param {number} stepWidth The width of one output step, in pixels of `ink`.
 */
export function assignGlyphs(characters, { ink, glyphs }, stepWidth) {
  const isNarrow = (glyph) => getWidth(glyph) <= MAX_NARROW_WIDTH * ink.height;

  function findGlyphIndex(text, x, previousIndex) {
    const nearestIndex = findMaxIndex(glyphs.map((glyph) => -measureDistance(glyph, x)));
    const nextGlyph = glyphs[previousIndex + 1];
    if (nextGlyph && measureDistance(nextGlyph, x) <= MAX_STEP_ERROR * stepWidth) {
      const fitsNextGlyph = isNarrow(nextGlyph) && NARROW_CHARACTER_PATTERN.test(text);
      const isNearestFull = nearestIndex <= previousIndex && isNarrow(glyphs[previousIndex]);
      if (fitsNextGlyph || isNearestFull) return previousIndex + 1;
    }
    return Math.max(previousIndex, nearestIndex);
  }

  let glyphIndex = -1;
  return characters.map(({ x, ...character }) => {
    glyphIndex = findGlyphIndex(character.text, x, glyphIndex);
    return { ...character, glyph: glyphs[glyphIndex] };
  });
}
