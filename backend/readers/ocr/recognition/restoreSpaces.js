import { calculateQuantile } from './statistics.js';
import { isCurrencySymbol, matchCharacters } from './characters.js';

// How far a gap must exceed the line's letter spacing to be a space, as a multiple of the line's height.
// Tabular figures leave wide gaps around "1" and separators, and a false space would split an amount.
const MIN_GAPS_IN_TEXT = { readByModel: 0.06, omittedByModel: 0.2 };
const MIN_GAPS_IN_NUMBER = { readByModel: 0.32, omittedByModel: 0.6 };

const LETTER_SPACING_QUANTILE = 0.4;

// Any 1 may still be misread as l or I.
// The comma of "May 8,2026" or "2026,13:46" ends a number; that of "1,250" or "12,50" does not.
const NUMBER_PATTERN = /(?:\p{Sc}|\b|(?=\d))[\dlI]+(?: ?[.:][\dlI]+|[/-][\dlI]+|,[\dlI]{1,3}(?![\d:]))*/gu;

/** Checks the model's spaces against the gaps between glyphs: adds omitted ones and drops false ones. */
export function restoreSpaces(characters, { ink, glyphs }) {
  const gaps = glyphs.slice(1).map((glyph, index) => glyph.left - glyphs[index].right);
  // The 0 stands in for letter spacing on a line as short as "1 x", whose only gap is a space.
  const letterSpacing = calculateQuantile([0, ...gaps], LETTER_SPACING_QUANTILE);
  const numberContinuations = matchCharacters(characters, NUMBER_PATTERN).flatMap((number) =>
    number.slice(1),
  );

  return characters.map((character, index) => {
    const previous = characters[index - 1];
    if (!previous) return character;
    const gap = Math.max(...gaps.slice(glyphs.indexOf(previous.glyph), glyphs.indexOf(character.glyph)));
    const minGaps = numberContinuations.includes(character) ? MIN_GAPS_IN_NUMBER : MIN_GAPS_IN_TEXT;
    // The model reads a space in place of a skipped symbol, so the one after a symbol proves nothing.
    const isReadByModel = character.hasSpaceBefore && !isCurrencySymbol(previous);
    const minGap = isReadByModel ? minGaps.readByModel : minGaps.omittedByModel;
    return { ...character, hasSpaceBefore: gap - letterSpacing >= minGap * ink.height };
  });
}
