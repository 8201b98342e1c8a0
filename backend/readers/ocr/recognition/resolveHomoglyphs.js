import { matchCharacters } from './characters.js';

/** Many fonts draw the characters of a group alike. */
export const HOMOGLYPH_GROUPS = [
  ['1', 'l', 'I'],
  ['0', 'O', 'o'],
];

// One letter before a number can be a misread currency symbol, whereas two letters are a word.
const RULES = [
  { text: '1', pattern: /(?<!\p{L}{2})[lI](?=[lI]?[.,:]?\d)|(?<=\d[.,:]?)[lI]+(?!\p{L})/gu },
  { text: '0', pattern: /(?<!\p{L})[Oo](?=[Oo]?[.,:]?\d)|(?<=\d[.,:]?)[Oo]+(?!\p{L})/gu },
  { text: 'O', pattern: /(?<!\S)0(?=\p{Ll}{2})/gu },
  { text: 'l', pattern: /(?<=\b[AE]|^I)I(?= \p{Lu}\p{Ll})|(?<=\b\p{Lu})I(?=\p{Ll})/gu },
];

/** Chooses between look-alike letters and digits by their neighbours: "£l9.5O" is "£19.50", "0ct" is "Oct". */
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
