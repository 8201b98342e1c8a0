import { cropBitmap } from './bitmap.js';
import { findReadings } from './characters.js';
import { INK_THRESHOLD } from './extractInk.js';
import { findComponents } from './findComponents.js';

const UMLAUTS = { a: 'ä', o: 'ö', u: 'ü', A: 'Ä', O: 'Ö', U: 'Ü' };

function hasTwoDots(glyphInk) {
  const dots = findComponents(glyphInk, INK_THRESHOLD).filter(({ bottom }) => bottom <= glyphInk.height / 3);
  return dots.length === 2;
}

/** The model reads "Döner" as "Doner". */
export function restoreUmlauts(characters, { ink }) {
  return characters.map((character) => {
    const { text, glyph } = character;
    const isUmlaut =
      text in UMLAUTS && findReadings(characters, glyph).length === 1 && hasTwoDots(cropBitmap(ink, glyph));
    return isUmlaut ? { ...character, text: UMLAUTS[text] } : character;
  });
}
