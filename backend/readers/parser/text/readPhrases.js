import { findDate, findTime } from '@doughkeep/core/dateText';
import { CURRENCIES } from '@doughkeep/core/money';
import { findBest } from '../geometry.js';
import { countOtherWords, hasTerm } from '../vocabulary/index.js';
import { findPrice, findPrices } from './findPrices.js';

/**
 * The part of a text box between bullets. It keeps the edges, style and confidence of its box.
 *
 * @typedef {object} Phrase
 * @property {string} text
 * @property {string} label `text` without its prices, date and time.
 * @property {number} freeWordCount The words of `label` that the vocabulary does not explain.
 * @property {import('./findPrices.js').Price[]} prices
 * @property {object|null} printedDate A result of findDate.
 * @property {string|null} time
 * @property {'completed'|'cancelled'|null} status
 * @property {boolean} isItemCount
 */

const BULLET_PATTERN = /[·•・|]/;
const TRAILING_INTEGER_PATTERN = /^(?<prefix>\D*?)(?<integer>\d{2,4})$/;
const QUANTITY_PATTERN = /^\d+ ?[x×] |[ \d][x×] ?\d+(?!\p{L})|×/iu;
// Where a dollar buys more units than this, prices are often printed without decimals.
const MIN_WHOLE_UNITS_PER_USD = 9;

const KNOWN_KINDS = [
  'action',
  'historyHeading',
  'cancelled',
  'completed',
  'refund',
  'partial',
  'paymentMethod',
  'subtotal',
  'total',
  'feeSubject',
  'fee',
  'tax',
  'tip',
  'discount',
  'included',
  'itemUnit',
  'interface',
];

function findStatus(label) {
  return ['cancelled', 'completed'].find((status) => hasTerm(label, status)) ?? null;
}

function removeMatches(text, matches) {
  return matches.reduce((rest, match) => (match ? rest.replace(match.text, ' ') : rest), text).trim();
}

/** Reads "Total 150", and a lone "450" in a currency of whole units. */
function findIntegerPrices(text, currency) {
  const { prefix, integer } = TRAILING_INTEGER_PATTERN.exec(text)?.groups ?? {};
  if (integer === undefined) return [];
  const isPrice =
    prefix === '' ? CURRENCIES[currency].unitsPerUsd > MIN_WHOLE_UNITS_PER_USD : hasTerm(prefix, 'total');
  return isPrice ? [findPrice(integer, currency)] : [];
}

/** Rupiah have no decimals, so beside them "19.42" is the Indonesian spelling of a time. */
function normalizeTimes(text, currency) {
  return currency === 'IDR' ? text.replace(/(?<![^ ,])([0-2]\d)\.([0-5]\d)(?![\d.])/, '$1:$2') : text;
}

function readPhrase(text, currency) {
  const searchText = normalizeTimes(text, currency);
  const markedPrices = findPrices(searchText, currency).filter(({ hasMarker }) => hasMarker);
  const date = findDate(removeMatches(searchText, markedPrices));
  const time = findTime(removeMatches(searchText, [...markedPrices, date]));
  const remainder = removeMatches(searchText, [...markedPrices, date, time]);
  const freeWordCount = countOtherWords(remainder, KNOWN_KINDS);

  // Among free words, a number is a size and a weekday is part of a name: "Cola 0,33", "Ruby Tuesday".
  const hasFreeWords = freeWordCount > 0;
  const barePrices =
    hasFreeWords || markedPrices.length > 0
      ? []
      : [...findPrices(remainder, currency), ...findIntegerPrices(text, currency)];
  const label = removeMatches(remainder, barePrices);
  return {
    text,
    label,
    freeWordCount,
    prices: [...markedPrices, ...barePrices],
    printedDate: hasFreeWords && date?.month === null && !time ? null : date,
    time: time?.time ?? null,
    status: findStatus(label),
    isItemCount: !hasFreeWords && /\d/.test(label) && hasTerm(label, 'itemUnit'),
  };
}

/** @returns {Phrase[]} From left to right. */
export function readPhrases(textBox, currency) {
  return textBox.text
    .split(BULLET_PATTERN)
    .map((text) => text.trim())
    .filter((text) => text !== '')
    .map((text) => ({ ...textBox, ...readPhrase(text, currency) }));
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

/** Tests for free text that is neither an ordered item, an order number nor an offer. */
export function isPossibleName(phrase) {
  const isOffer = (hasPrice(phrase) || phrase.text.includes('%')) && hasTerm(phrase.label, 'promotion');
  return (
    phrase.freeWordCount > 0 &&
    !isOffer &&
    !QUANTITY_PATTERN.test(phrase.text) &&
    !/#\s?[\w-]{5}/.test(phrase.text)
  );
}

/** Returns the first of the phrases that most clearly give an order's date, or undefined. */
export function findDatePhrase(phrases) {
  const datePhrases = phrases.filter((phrase) => hasDay(phrase) && !hasTerm(phrase.label, 'promotion'));
  // "Tuesday · Dec 1" is two phrases, of which the one with a month says more.
  return findBest(datePhrases, (phrase) => 2 * hasClearDay(phrase) + (phrase.printedDate.month !== null));
}
