import { cropBitmap } from './bitmap.js';
import { findReadings } from './characters.js';
import { INK_THRESHOLD } from './extractInk.js';
import { findComponents } from './findComponents.js';

const UMLAUTS_BY_READING = { a: 'ä', o: 'ö', u: 'ü', A: 'Ä', O: 'Ö', U: 'Ü', i: 'ü', ui: 'ü', iu: 'ü' };

function hasTwoDots(glyphInk) {
  const dots = findComponents(glyphInk, INK_THRESHOLD).filter(({ bottom }) => bottom <= glyphInk.height / 3);
  return dots.length === 2;
}

/** The model reads "Döner" as "Doner", and "Glück" as "Gluck", "Glick" or "Gluick". */
export function restoreUmlauts(characters, { ink, glyphs }) {
  return glyphs.flatMap((glyph) => {
    const readings = findReadings(characters, glyph);
    const umlaut = UMLAUTS_BY_READING[readings.map(({ text }) => text).join('')];
    return umlaut && hasTwoDots(cropBitmap(ink, glyph)) ? [{ ...readings[0], text: umlaut }] : readings;
  });
}
