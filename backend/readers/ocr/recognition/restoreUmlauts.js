import { cropBitmap } from './bitmap.js';
import { expandBox, getHeight, translateBox } from './boxes.js';
import { findReadings } from './characters.js';
import { INK_THRESHOLD } from './extractInk.js';
import { findComponents } from './findComponents.js';

const UMLAUTS_BY_READING = { a: 'ä', o: 'ö', u: 'ü', A: 'Ä', O: 'Ö', U: 'Ü', i: 'ü', ui: 'ü', iu: 'ü' };

function countDots(ink, glyph) {
  // The margin reveals parts that belong to an overhanging neighbor, such as the arms of W and Y around A.
  const area = expandBox(glyph, 1, 0, ink);
  const maxBottom = glyph.top + getHeight(glyph) / 3;
  return findComponents(cropBitmap(ink, area), INK_THRESHOLD)
    .map((component) => translateBox(component, area.left, area.top))
    .filter(({ left, right, bottom }) => left >= glyph.left && right <= glyph.right && bottom <= maxBottom)
    .length;
}

/** The model reads "Döner" as "Doner", and "Glück" as "Gluck", "Glick" or "Gluick". */
export function restoreUmlauts(characters, { ink, glyphs }) {
  const restored = glyphs.flatMap((glyph) => {
    const readings = findReadings(characters, glyph);
    const umlaut = UMLAUTS_BY_READING[readings.map(({ text }) => text).join('')];
    return umlaut && countDots(ink, glyph) === 2 ? [{ ...readings[0], text: umlaut }] : readings;
  });
  return restored.filter(({ text, glyph }, index) => {
    const isMisreadDot = text === 'i' && restored[index - 1]?.text === 'ü' && countDots(ink, glyph) !== 1;
    return !isMisreadDot;
  });
}
