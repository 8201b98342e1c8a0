// A struck-through price was not charged, but the model reads it like any other.
import { cropBitmap, getRow } from './bitmap.js';
import { findReadings, isDigit } from './characters.js';
import { INK_THRESHOLD } from './extractInk.js';

// Fractions of the glyph's height between which a strike can lie. Underlines and serifs lie outside.
const STRIKE_BAND = { top: 0.3, bottom: 0.72 };
// In small print, the crossbars of "44" join into a solid row just below this band.
const STRIKE_BAND_OF_FOURS = { top: 0.3, bottom: 0.56 };

const MIN_STRIKE_COVERAGE = 0.97;
const MIN_ASPECT_RATIO = 1.25;
const MIN_RELATIVE_HEIGHT = 0.45;

/** The strike joins the characters of a price into one wide glyph, with a solid row through its middle. */
function isStruckThrough(glyph, ink, band) {
  const crop = cropBitmap(ink, glyph);
  const { width, height } = crop;
  if (width < MIN_ASPECT_RATIO * height || height < MIN_RELATIVE_HEIGHT * ink.height) return false;

  for (let y = Math.floor(band.top * height); y < band.bottom * height; y += 1) {
    const inkCount = getRow(crop, y).filter((coverage) => coverage >= INK_THRESHOLD).length;
    if (inkCount >= MIN_STRIKE_COVERAGE * width) return true;
  }
  return false;
}

export function findStruckGlyphs(characters, { ink, glyphs }) {
  return glyphs.filter((glyph) => {
    const readings = findReadings(characters, glyph);
    const band = readings.every(({ text }) => /[4.,]/.test(text)) ? STRIKE_BAND_OF_FOURS : STRIKE_BAND;
    return readings.some(isDigit) && isStruckThrough(glyph, ink, band);
  });
}
