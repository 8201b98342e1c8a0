// The model can skip a narrow glyph without losing confidence, and so read "11.50" as "1.50" or "1150".
import { getHeight, getWidth, measureHorizontalOverlap } from './boxes.js';
import { findReadings, isDigit, markDoubtful } from './characters.js';

// Multiples of the line's height. A skipped glyph that is further from any character is a bullet or an icon.
const MAX_LETTER_GAP = 0.2;
const MAX_GAP_AROUND_ONE = 0.4;

const MAX_ASPECT_RATIO_OF_ONE = 0.45;
const MAX_DIGIT_ASPECT_RATIO = 1.1;

// These are drawn as several glyphs side by side.
const MULTI_GLYPH_PATTERN = /["“”%…]/;

function isInSameWord(skippedGlyph, glyph, lineHeight) {
  const mayBeOne = getWidth(skippedGlyph) <= MAX_ASPECT_RATIO_OF_ONE * getHeight(skippedGlyph);
  const maxGap = mayBeOne ? MAX_GAP_AROUND_ONE : MAX_LETTER_GAP;
  return -measureHorizontalOverlap(skippedGlyph, glyph) <= maxGap * lineHeight;
}

function hasRoomForMoreDigits(glyph, characters) {
  return getWidth(glyph) > MAX_DIGIT_ASPECT_RATIO * getHeight(glyph) * findReadings(characters, glyph).length;
}

/** Marks as doubtful the characters beside a glyph with no reading, and digits in a glyph with too few. */
export function flagSkippedGlyphs(characters, { ink, glyphs }) {
  const skippedGlyphs = glyphs.filter((glyph, index) => {
    if (findReadings(characters, glyph).length > 0) return false;
    // Positions are approximate, so the glyph's character may have been assigned to a neighbour.
    const nearbyGlyphs = glyphs.slice(Math.max(0, index - 1), index + 2);
    const readings = nearbyGlyphs.flatMap((nearbyGlyph) => findReadings(characters, nearbyGlyph));
    return (
      readings.length < nearbyGlyphs.length && !readings.some(({ text }) => MULTI_GLYPH_PATTERN.test(text))
    );
  });

  return characters.map((character) => {
    const isBesideSkippedGlyph = skippedGlyphs.some((glyph) =>
      isInSameWord(glyph, character.glyph, ink.height),
    );
    const isIncomplete = isDigit(character) && hasRoomForMoreDigits(character.glyph, characters);
    return isBesideSkippedGlyph || isIncomplete ? markDoubtful(character) : character;
  });
}
