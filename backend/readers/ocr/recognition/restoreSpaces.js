import { calculateQuantile } from './calculateQuantile.js';
import { isCurrencySymbol, matchCharacters } from './characters.js';

// How far a gap must exceed the line's usual letter spacing, as a multiple of the line's height.
const MIN_WORD_GAP = 0.2;
// Tabular figures leave wide gaps around "1" and separators, and a false space would split an amount.
const MIN_NUMBER_GAP = 0.6;

// Any 1 may still be misread as l or I.
// The comma of "May 8,2026" or "2026,13:46" ends a number; that of "1,250" or "12,50" does not.
const NUMBER_PATTERN = /(?:\p{Sc}|\b)[\dlI]+(?:[.:/-][\dlI]+|,[\dlI]{1,3}(?![\d:]))*/gu;

/** Adds the spaces that the model omitted, from the gaps between glyphs. */
export function restoreSpaces(characters, { ink, glyphs }) {
  const gaps = glyphs.slice(1).map((glyph, index) => glyph.left - glyphs[index].right);
  const letterSpacing = calculateQuantile(gaps, 0.4);
  const numberContinuations = matchCharacters(characters, NUMBER_PATTERN).flatMap((number) =>
    number.slice(1),
  );

  return characters.map((character, index) => {
    const previous = characters[index - 1];
    // A space that the model put after a restored symbol may belong before it.
    if (!previous || (character.hasSpaceBefore && !isCurrencySymbol(previous))) return character;
    const gap = Math.max(...gaps.slice(glyphs.indexOf(previous.glyph), glyphs.indexOf(character.glyph)));
    const minGap = numberContinuations.includes(character) ? MIN_NUMBER_GAP : MIN_WORD_GAP;
    return { ...character, hasSpaceBefore: gap - letterSpacing >= minGap * ink.height };
  });
}
