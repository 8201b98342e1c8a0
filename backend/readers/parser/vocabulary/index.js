/**
 * Matches text against the vocabulary tables. Each table maps a kind to comma-separated terms. All languages
 * apply at once, because an app's language need not be that of the phone.
 */
import { foldText } from '@doughkeep/core/text';
import { ENGLISH } from './english.js';
import { GERMAN } from './german.js';
import { INDONESIAN } from './indonesian.js';

const LANGUAGES = [ENGLISH, GERMAN, INDONESIAN];

/** Recognition adds and drops spaces and confuses "i" with "l", so a term's pattern allows all three. */
function buildTermPattern(term) {
  return [...term].map((letter) => ('il'.includes(letter) ? '[il]' : letter)).join('[ -]?');
}

function compileKind(kind) {
  const terms = LANGUAGES.flatMap((language) => language[kind].split(','))
    .map((term) => foldText(term).replace(/\s/g, ''))
    .sort((first, second) => second.length - first.length);
  return new RegExp(`(?<!\\p{L})(?:${terms.map(buildTermPattern).join('|')})(?!'?\\p{L})`, 'gu');
}

const PATTERNS = Object.fromEntries(Object.keys(ENGLISH).map((kind) => [kind, compileKind(kind)]));

/** Returns the `{start, end}` offsets of the first term of `kind` in `text`, or null. */
export function findTerm(text, kind) {
  const [match] = foldText(text).matchAll(PATTERNS[kind]);
  return match ? { start: match.index, end: match.index + match[0].length } : null;
}

export function hasTerm(text, kind) {
  return foldText(text).search(PATTERNS[kind]) !== -1;
}

/** Counts the words of two or more letters that belong to no term of `kinds`. */
export function countOtherWords(text, kinds) {
  const remainder = kinds.reduce((rest, kind) => rest.replace(PATTERNS[kind], ' '), foldText(text));
  return remainder.match(/\p{L}[\p{L}'&.]*\p{L}/gu)?.length ?? 0;
}

export function isOnlyTerm(text, kind) {
  return hasTerm(text, kind) && countOtherWords(text, [kind]) === 0;
}
