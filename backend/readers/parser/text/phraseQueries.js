import { findBest } from '../geometry.js';
import { hasTerm, isOnlyTerm } from '../vocabulary/index.js';

const QUANTITY_PATTERN = /^\d+ ?[x×] |[ \d][x×] ?\d+(?!\p{L})|×/iu;
// No label starts like "The Food Store", although the vocabulary explains each of its words.
const PROPER_NAME_PATTERN = /^The \p{Lu}/u;

const MIN_SENTENCE_WORD_COUNT = 5;

// In "Tuesday · Dec 1" the phrase with a month says more, and "Cafe 4 July" only ends like a date.
const DATE_CRITERIA = [
  hasClearDay,
  ({ printedDate }) => printedDate.month !== null,
  ({ followsFreeText }) => !followsFreeText,
];

export function isSentence({ text }) {
  return text.split(' ').filter((word) => /^\p{Ll}/u.test(word)).length >= MIN_SENTENCE_WORD_COUNT;
}

export function isInteger({ text }) {
  return /^\d+$/.test(text);
}

export function isYear({ text }) {
  return /^20[1-4]\d$/.test(text);
}

export function hasPrice(phrase) {
  return phrase.prices.length > 0;
}

/** Tests for a printed day, as opposed to a month heading. */
export function hasDay({ printedDate }) {
  return printedDate !== null && (printedDate.day !== null || printedDate.month === null);
}

/** Tests for a day that is not part of other text, such as the address "12 March Lane". */
export function hasClearDay(phrase) {
  return hasDay(phrase) && (phrase.freeWordCount === 0 || phrase.time !== null);
}

export function isFreeText({ text, freeWordCount }) {
  return freeWordCount > 0 || PROPER_NAME_PATTERN.test(text);
}

/** Tests for free text that is neither a sentence, an ordered item, an offer nor an order's progress. */
export function isPossibleName(phrase) {
  const isOffer = (hasPrice(phrase) || phrase.text.includes('%')) && hasTerm(phrase.label, 'promotion');
  return (
    isFreeText(phrase) &&
    !isOffer &&
    !isSentence(phrase) &&
    !QUANTITY_PATTERN.test(phrase.text) &&
    !isOnlyTerm(phrase.label, 'inProgress')
  );
}

/** Returns the first of the phrases that most clearly give an order's date, or undefined. */
export function findDatePhrase(phrases) {
  const datePhrases = phrases.filter((phrase) => hasDay(phrase) && !hasTerm(phrase.label, 'promotion'));
  return findBest(
    datePhrases,
    (phrase) => DATE_CRITERIA.filter((meetsCriterion) => meetsCriterion(phrase)).length,
  );
}

/** Returns `datePhrase` when it has a time, or else the first of `phrases` with a time and no free text. */
export function findTimePhrase(datePhrase, phrases) {
  return datePhrase?.time
    ? datePhrase
    : phrases.find(({ time, freeWordCount }) => time && freeWordCount === 0);
}
