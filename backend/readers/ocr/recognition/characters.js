/**
 * @typedef {object} Character
 * @property {string} text
 * @property {number} confidence 0-1.
 * @property {boolean} hasSpaceBefore
 * @property {import('./boxes.js').Box} glyph The element of `line.glyphs` that it was read from.
 */

const DOUBTFUL_CONFIDENCE = 0.5;

export function isDigit({ text }) {
  return /\d/.test(text);
}

export function isCurrencySymbol({ text }) {
  return /\p{Sc}/u.test(text);
}

/** Returns the characters read from `glyph`: none if the model skipped it, several if letters touch. */
export function findReadings(characters, glyph) {
  return characters.filter((character) => character.glyph === glyph);
}

/** Lowers the confidence of a character that the pixels contradict, so that the parser warns about it. */
export function markDoubtful(character) {
  return { ...character, confidence: Math.min(character.confidence, DOUBTFUL_CONFIDENCE) };
}

export function isDoubtful({ confidence }) {
  return confidence <= DOUBTFUL_CONFIDENCE;
}

export function joinCharacters(characters) {
  return characters.map(({ text, hasSpaceBefore }) => (hasSpaceBefore ? ` ${text}` : text)).join('');
}

/** Matches a global `pattern` against the joined text, and returns the characters of each match. */
export function matchCharacters(characters, pattern) {
  const characterByOffset = characters.flatMap((character) =>
    Array(joinCharacters([character]).length).fill(character),
  );
  return [...joinCharacters(characters).matchAll(pattern)].map((match) =>
    characterByOffset.slice(match.index, match.index + match[0].length),
  );
}
