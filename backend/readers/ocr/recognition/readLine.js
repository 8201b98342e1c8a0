import { restoreCurrencySymbols } from '../symbols/restoreCurrencySymbols.js';
import { isDigit, isDoubtful, joinCharacters } from './characters.js';
import { findStruckGlyphs } from './findStruckGlyphs.js';
import { findSkippedGlyphs, flagGlyphMismatches } from './flagGlyphMismatches.js';
import { readCharacters } from './readCharacters.js';
import { resolveHomoglyphs } from './resolveHomoglyphs.js';
import { restoreSpaces } from './restoreSpaces.js';
import { restoreUmlauts } from './restoreUmlauts.js';
import { calculateQuantile } from './statistics.js';

// The model's time is proportional to its input's width, and it reads most lines correctly when narrowed.
// NARROW_PITCH is the distance from glyph to glyph after narrowing, as a multiple of the line's height.
const NARROW_PITCH = 0.43;
const MIN_PITCH_GLYPH_COUNT = 4;
const MIN_NARROW_SCALE = 0.45;
const MAX_NARROW_SCALE = 0.8;
const NORMAL_SCALE = 1.1;
const WIDE_SCALE = 1.6;

const MIN_LETTER_CONFIDENCE = 0.65;
const MIN_DIGIT_CONFIDENCE = 0.8;
const MIN_QUESTION_MARK_CONFIDENCE = 0.9;
const MIN_NARROW_HEIGHT_PIXELS = 15;

// A single decimal suggests that two touching digits were read as one.
const SINGLE_DECIMAL_PATTERN = /\d[.,]\d(?!\d)/;

function calculateNarrowScale({ ink, glyphs }) {
  if (glyphs.length < MIN_PITCH_GLYPH_COUNT) return MAX_NARROW_SCALE;
  const centers = glyphs.map(({ left, right }) => (left + right) / 2);
  const pitches = centers.slice(1).map((center, index) => (center - centers[index]) / ink.height);
  const scale = NARROW_PITCH / calculateQuantile(pitches, 0.5);
  return Math.min(MAX_NARROW_SCALE, Math.max(MIN_NARROW_SCALE, scale));
}

/** The model reads some accented letters as "?", with less confidence than a real question mark. */
function isUnknownLetter({ text, confidence }) {
  return text === '?' && confidence < MIN_QUESTION_MARK_CONFIDENCE;
}

function isNarrowReadingReliable(characters, { glyphs }) {
  if (characters.some(isUnknownLetter)) return false;
  const letters = characters.filter(({ text }) => /\p{L}/u.test(text));
  if (letters.some(({ confidence }) => confidence < MIN_LETTER_CONFIDENCE)) return false;
  const digits = characters.filter(isDigit);
  if (digits.length === 0) return characters.length > 0;
  return (
    digits.every(({ confidence }) => confidence >= MIN_DIGIT_CONFIDENCE) &&
    findSkippedGlyphs(characters, glyphs).length === 0 &&
    !SINGLE_DECIMAL_PATTERN.test(joinCharacters(characters))
  );
}

function correctCharacters(modelCharacters, line, glyphTemplates) {
  // Word boundaries and digits come first, because symbols are sought at the ends of numbers.
  let characters = restoreSpaces(modelCharacters, line);
  characters = resolveHomoglyphs(characters);
  characters = restoreCurrencySymbols(characters, line, glyphTemplates);
  characters = restoreSpaces(characters, line);
  characters = restoreUmlauts(characters, line);
  return flagGlyphMismatches(characters, line);
}

async function readAtScale(line, horizontalScale, resources) {
  const characters = await readCharacters(line, horizontalScale, resources);
  const struckGlyphs = findStruckGlyphs(characters, line);
  return correctCharacters(
    characters.filter(({ glyph }) => !struckGlyphs.includes(glyph)),
    { ...line, glyphs: line.glyphs.filter((glyph) => !struckGlyphs.includes(glyph)) },
    resources.glyphTemplates,
  );
}

/**
 * Reads a line narrowed, and again at greater widths while the result is in doubt.
 * Struck-through prices are left out.
 *
 * @returns {Promise<import('./characters.js').Character[]>}
 */
export async function readLine(line, resources) {
  if (line.ink.height >= MIN_NARROW_HEIGHT_PIXELS) {
    const characters = await readAtScale(line, calculateNarrowScale(line), resources);
    if (isNarrowReadingReliable(characters, line)) return characters;
  }
  const characters = await readAtScale(line, NORMAL_SCALE, resources);
  const isInDoubt = characters.filter(isDigit).some(isDoubtful) || characters.some(isUnknownLetter);
  return isInDoubt ? readAtScale(line, WIDE_SCALE, resources) : characters;
}
