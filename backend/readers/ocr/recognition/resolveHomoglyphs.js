import { matchCharacters } from './characters.js';

/** Many fonts draw the characters of a group alike. */
export const HOMOGLYPH_GROUPS = [
  ['1', 'l', 'I'],
  ['0', 'O', 'o'],
];

const RULES = [
  // Before a digit. One preceding letter can be a misread currency symbol, whereas two are a word.
  { text: '1', pattern: /(?<!\p{L}{2})[lI]+(?=[.,:]?\d|[.,][lI]{2}\b)/gu },
  { text: '0', pattern: /(?<!\p{L})[Oo]+(?=[.,:]?\d)/gu },
  // After a digit, except for the liters of "0.5l". A following E can be a misread euro sign.
  { text: '1', pattern: /(?<=\d[.,:]?|[lI][.,])(?<!\b[01][.,]\d\d?)[lI]+(?=E?(?!\p{L}))/gu },
  { text: '0', pattern: /(?<=\d[.,:]?)[Oo]+(?!\p{L})/gu },
  // A closing bracket that nothing opened.
  { text: '1', pattern: /(?<=^[^[]*\d)\]/g },
];

/** Turns look-alike letters inside a number into digits ("l9.5O"), so that the number's ends are known. */
export function resolveHomoglyphs(characters) {
  const replacements = new Map(
    RULES.flatMap(({ text, pattern }) =>
      matchCharacters(characters, pattern)
        .flat()
        .map((character) => [character, { ...character, text }]),
    ),
  );
  return characters.map((character) => replacements.get(character) ?? character);
}
