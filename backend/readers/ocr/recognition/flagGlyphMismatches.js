// The model can skip or repeat a narrow glyph without losing confidence: "11.50" as "1.50", "1150" or "111.50".
import { getHeight, getWidth, measureHorizontalOverlap } from './boxes.js';
import { findReadings, isDigit, markDoubtful } from './characters.js';

// Multiples of the line's height. A skipped glyph that is further from any character is a bullet or an icon.
const MAX_LETTER_GAP = 0.2;
const MAX_GAP_AROUND_ONE = 0.4;
const MIN_DIGIT_HEIGHT = 0.3;

const MIN_ASPECT_RATIO_OF_ONE = 0.23;
const MAX_ASPECT_RATIO_OF_ONE = 0.45;
const MIN_DIGIT_ASPECT_RATIO = 0.54;
const MAX_DIGIT_ASPECT_RATIO = 1.1;

// These are drawn as several glyphs side by side.
const MULTI_GLYPH_PATTERN = /["“”%…]/;

function isInSameWord(skippedGlyph, glyph, lineHeight) {
  const mayBeOne = getWidth(skippedGlyph) <= MAX_ASPECT_RATIO_OF_ONE * getHeight(skippedGlyph);
  const maxGap = mayBeOne ? MAX_GAP_AROUND_ONE : MAX_LETTER_GAP;
  return -measureHorizontalOverlap(skippedGlyph, glyph) <= maxGap * lineHeight;
}

export function findSkippedGlyphs(characters, glyphs) {
  return glyphs.filter((glyph, index) => {
    if (findReadings(characters, glyph).length > 0) return false;
    // Positions are approximate, so the glyph's character may have been assigned to a neighbor.
    const nearbyGlyphs = glyphs.slice(Math.max(0, index - 1), index + 2);
    const readings = nearbyGlyphs.flatMap((nearbyGlyph) => findReadings(characters, nearbyGlyph));
    return (
      readings.length < nearbyGlyphs.length && !readings.some(({ text }) => MULTI_GLYPH_PATTERN.test(text))
    );
  });
}

function isSizedForDigits(glyph, readings, lineHeight) {
  const aspectRatio = getWidth(glyph) / getHeight(glyph);
  const digits = readings.filter(isDigit);
  const minAspectRatio = digits.reduce(
    (sum, { text }) => sum + (text === '1' ? MIN_ASPECT_RATIO_OF_ONE : MIN_DIGIT_ASPECT_RATIO),
    0,
  );
  return (
    getHeight(glyph) >= MIN_DIGIT_HEIGHT * lineHeight &&
    aspectRatio <= MAX_DIGIT_ASPECT_RATIO * readings.length &&
    (digits.length === 1 || aspectRatio >= minAspectRatio)
  );
}

/** Marks as doubtful the characters beside a glyph with no reading, and digits that do not fit their glyph. */
export function flagGlyphMismatches(characters, { ink, glyphs }) {
  const skippedGlyphs = findSkippedGlyphs(characters, glyphs);
  return characters.map((character) => {
    const { glyph } = character;
    const isBesideSkippedGlyph = skippedGlyphs.some((skipped) => isInSameWord(skipped, glyph, ink.height));
    const isMisfit =
      isDigit(character) && !isSizedForDigits(glyph, findReadings(characters, glyph), ink.height);
    return isBesideSkippedGlyph || isMisfit ? markDoubtful(character) : character;
  });
}
