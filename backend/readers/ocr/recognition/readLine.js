import { restoreCurrencySymbols } from '../symbols/restoreCurrencySymbols.js';
import { findReadings, isDigit, isDoubtful, joinCharacters } from './characters.js';
import { findStruckGlyphs } from './findStruckGlyphs.js';
import { flagSkippedGlyphs } from './flagSkippedGlyphs.js';
import { readCharacters } from './readCharacters.js';
import { resolveHomoglyphs } from './resolveHomoglyphs.js';
import { restoreSpaces } from './restoreSpaces.js';
import { restoreUmlauts } from './restoreUmlauts.js';

// The model's time is proportional to its input's width, and it reads most lines correctly when narrowed.
const NARROW_SCALE = 0.7;
const NORMAL_SCALE = 1.1;
const WIDE_SCALE = 1.6;

const MIN_NARROW_CONFIDENCE = 0.8;
const MIN_NARROW_HEIGHT_PIXELS = 15;

// A single decimal suggests that two touching digits were read as one.
const SINGLE_DECIMAL_PATTERN = /\d[.,]\d(?!\d)/;

function isNarrowReadingReliable(characters, { glyphs }) {
  const alphanumerics = characters.filter(({ text }) => /[\p{L}\d]/u.test(text));
  if (alphanumerics.some(({ confidence }) => confidence < MIN_NARROW_CONFIDENCE)) return false;
  if (!characters.some(isDigit)) return characters.length > 0;
  return (
    glyphs.every((glyph) => findReadings(characters, glyph).length > 0) &&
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
  return flagSkippedGlyphs(characters, line);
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
 * Reads a line narrowed, and again at greater widths while the result is in doubt. Struck-through prices are left out.
 *
 * @returns {Promise<import('./characters.js').Character[]>}
 */
export async function readLine(line, resources) {
  if (line.ink.height >= MIN_NARROW_HEIGHT_PIXELS) {
    const characters = await readAtScale(line, NARROW_SCALE, resources);
    if (isNarrowReadingReliable(characters, line)) return characters;
  }
  const characters = await readAtScale(line, NORMAL_SCALE, resources);
  const hasDoubtfulDigit = characters.filter(isDigit).some(isDoubtful);
  return hasDoubtfulDigit ? readAtScale(line, WIDE_SCALE, resources) : characters;
}
