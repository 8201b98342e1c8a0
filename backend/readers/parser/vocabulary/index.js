/**
 * Matches text against the vocabulary tables. Each table maps a kind to comma-separated terms. All languages
 * apply at once, because an app's language need not be that of the phone.
 */
import { DELIVERY_SERVICES } from '@doughkeep/core/deliveryServices';
import { foldText } from '@doughkeep/core/text';
import { ENGLISH } from './english.js';
import { GERMAN } from './german.js';
import { INDONESIAN } from './indonesian.js';

const LANGUAGES = [ENGLISH, GERMAN, INDONESIAN];
// Parts of larger apps, which DELIVERY_SERVICES does not offer for blocking.
const OTHER_SERVICE_NAMES = ['GoFood', 'GrabFood', 'ShopeeFood'];

const MIN_JOINED_WORD_LENGTH = 2;
const WORDS = new Set(foldText(LANGUAGES.flatMap(Object.values).join()).match(/\p{L}+/gu));

const CONFUSED_LETTERS = { i: '[il]', l: '[il]', e: '[ec]' };

/** Recognition adds and drops spaces and confuses some letters, so a term's pattern allows all three. */
function buildTermPattern(term) {
  return [...term].map((letter) => CONFUSED_LETTERS[letter] ?? letter).join("[ '-]?");
}

function compileTerms(terms) {
  const patterns = terms
    .map((term) => foldText(term).replace(/\P{L}/gu, ''))
    .sort((first, second) => second.length - first.length)
    .map(buildTermPattern);
  return new RegExp(`(?<!\\p{L})(?:${patterns.join('|')})(?!'?\\p{L})`, 'gu');
}

function listTerms(kind) {
  return LANGUAGES.flatMap((language) => language[kind].split(','));
}

const PATTERNS = {
  ...Object.fromEntries(Object.keys(ENGLISH).map((kind) => [kind, compileTerms(listTerms(kind))])),
  // A service's logo is prominent, but it is not the restaurant.
  serviceName: compileTerms([...DELIVERY_SERVICES.map(({ name }) => name), ...OTHER_SERVICE_NAMES]),
};

function separateWord(word) {
  if (WORDS.has(foldText(word))) return word;
  for (let index = word.length - MIN_JOINED_WORD_LENGTH; index > MIN_JOINED_WORD_LENGTH; index -= 1) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (parts.every((part) => WORDS.has(foldText(part)))) return parts.join(' ');
  }
  return word;
}

/** Restores a lost space between two vocabulary words: "Couriertip", "Deliveredon". */
export function separateJoinedWords(text) {
  return text.replace(/\p{L}+/gu, separateWord);
}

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
