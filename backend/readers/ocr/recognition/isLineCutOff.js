// A line that slides under a header or tab bar loses its top or bottom, and with it perhaps a decimal point,
// while the model stays confident. The shapes of the glyphs that remain reveal the cut.
import { cropBitmap } from './bitmap.js';
import { getHeight, getWidth } from './boxes.js';
import { calculateQuantile } from './statistics.js';
import { findReadings, joinCharacters } from './characters.js';
import { INK_THRESHOLD } from './extractInk.js';

const CLOSED_TOP_PATTERN = /[0235789BCDEFGOPRS]/;
const CLOSED_BOTTOM_PATTERN = /[023568BCDEGLOSUceos]/;
// J, Q and f descend below the baseline in some fonts.
const TALL_PATTERN = /[\dA-IK-PR-Zbdhkl]/;
const SHORT_PATTERN = /[aemnru]/;

// Without their tops, 0 reads as U and 7 as a slash. "500/-" is a whole amount in Indian notation.
const CLIPPED_DIGIT_PATTERN = /\d[U/](?![\p{L}\d-])/u;

const EDGE_FRACTION = 0.12;
const MAX_X_HEIGHT_RATIO = 0.88;
const MAX_DIGIT_ASPECT_RATIO = 1;

/** Returns the glyphs that hold exactly one character, which matches `pattern`. */
function selectGlyphs(characters, pattern) {
  return characters
    .filter(({ text, glyph }) => pattern.test(text) && findReadings(characters, glyph).length === 1)
    .map(({ glyph }) => glyph);
}

/** @param {'top' | 'bottom'} edge */
function isGlyphOpen(ink, glyph, edge) {
  const depth = Math.ceil(EDGE_FRACTION * getHeight(glyph));
  const top = edge === 'top' ? glyph.top : glyph.bottom - depth;
  const left = glyph.left + Math.floor(getWidth(glyph) / 2);
  const { pixels } = cropBitmap(ink, { left, top, right: left + 1, bottom: top + depth });
  return pixels.every((coverage) => coverage < INK_THRESHOLD / 2);
}

function hasOpenEdge(ink, glyphs, edge) {
  const openCount = glyphs.filter((glyph) => isGlyphOpen(ink, glyph, edge)).length;
  return openCount > glyphs.length / 3;
}

function hasClippedAscenders(characters) {
  const maxTallHeight = calculateQuantile(selectGlyphs(characters, TALL_PATTERN).map(getHeight), 1);
  const minShortHeight = calculateQuantile(selectGlyphs(characters, SHORT_PATTERN).map(getHeight), 0);
  return minShortHeight > MAX_X_HEIGHT_RATIO * maxTallHeight;
}

function hasFlattenedDigits(characters) {
  const aspectRatios = selectGlyphs(characters, /[02-9]/).map((glyph) => getWidth(glyph) / getHeight(glyph));
  return calculateQuantile(aspectRatios, 0.5) > MAX_DIGIT_ASPECT_RATIO;
}

function isAtImageEdge(box, { width, height }) {
  return box.left === 0 || box.top === 0 || box.right === width || box.bottom === height;
}

export function isLineCutOff(characters, { box, ink }, bitmap) {
  return (
    isAtImageEdge(box, bitmap) ||
    hasOpenEdge(ink, selectGlyphs(characters, CLOSED_TOP_PATTERN), 'top') ||
    hasOpenEdge(ink, selectGlyphs(characters, CLOSED_BOTTOM_PATTERN), 'bottom') ||
    hasClippedAscenders(characters) ||
    hasFlattenedDigits(characters) ||
    CLIPPED_DIGIT_PATTERN.test(joinCharacters(characters))
  );
}
