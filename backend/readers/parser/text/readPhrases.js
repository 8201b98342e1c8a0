import { findDate, findTime } from '@doughkeep/core/dateText';
import { countOtherWords, findTerm, hasTerm, separateJoinedWords } from '../vocabulary/index.js';
import { findPrice, findPrices, isPricedInWholeUnits } from './findPrices.js';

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
 * @property {boolean} isPartialReversal
 * @property {boolean} isItemCount
 * @property {boolean} [followsFreeText] Set on a field that was split from the end of other text.
 */

const BULLET_PATTERN = /[·•・|丨]/;
const TRAILING_INTEGER_PATTERN = /^(?<prefix>\D*?)(?<integer>\d{2,4})$/;
const REFERENCE_PATTERN = /# ?[\w-]+/g;
const LABELED_REFERENCE_PATTERN = /\S+ ?#/;

/** In order of precedence, since "Not delivered" holds a term of each. */
const STATUSES = ['cancelled', 'completed'];

/** The kinds whose terms are not free words. Those with terms of several words come first. */
const KNOWN_KINDS = [
  'serviceName',
  'action',
  'historyHeading',
  'receiptHeading',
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

/** A condition, as in "cannot be canceled", is no status. */
function findStatus(label) {
  return STATUSES.find((status) => hasTerm(label, status) && !hasTerm(label, 'condition')) ?? null;
}

/** Tests for "Partially refunded" and "1 item refunded", but not the two fields "3 items Refunded". */
function isPartialReversal(label) {
  const reversal = findTerm(label, 'refund') ?? findTerm(label, 'cancelled');
  if (!reversal) return false;
  const itemUnit = findTerm(label, 'itemUnit');
  const followsItemUnit = itemUnit !== null && /^[\p{Ll} ]+$/u.test(label.slice(itemUnit.end, reversal.end));
  return followsItemUnit || hasTerm(label, 'partial');
}

function removeMatches(text, matches) {
  return matches.reduce((rest, match) => (match ? rest.replace(match.text, ' ') : rest), text).trim();
}

/** Reads "Total 150", and a lone "450" in a currency of whole units. */
function findIntegerPrices(text, currency) {
  const { prefix, integer } = TRAILING_INTEGER_PATTERN.exec(text)?.groups ?? {};
  if (integer === undefined) return [];
  const isPrice = prefix === '' ? isPricedInWholeUnits(currency) : hasTerm(prefix, 'total');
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
  const remainder = separateJoinedWords(removeMatches(searchText, [...markedPrices, date, time]));
  const freeWordCount = countOtherWords(remainder.replace(REFERENCE_PATTERN, ''), KNOWN_KINDS);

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
    printedDate: hasFreeWords && date?.month === null ? null : date,
    time: time?.time ?? null,
    status: isPartialReversal(label) ? null : findStatus(label),
    isPartialReversal: isPartialReversal(label),
    isItemCount: !hasFreeWords && /\d/.test(label) && hasTerm(label, 'itemUnit'),
  };
}

/** Splits a long name from a date, status or order number that it ran into: "The Pizza Place Cancelled". */
function splitTrailingField(phrase, currency) {
  const { text, label, freeWordCount, printedDate, status } = phrase;
  if (freeWordCount === 0 || hasTerm(label, 'promotion')) return [phrase];
  const fieldIndexes = [
    printedDate?.day && text.indexOf(printedDate.text),
    status && findTerm(text, status)?.start,
    text.search(LABELED_REFERENCE_PATTERN),
  ];
  const index = Math.min(...fieldIndexes.filter((fieldIndex) => fieldIndex > 0));
  if (!/^[\p{Lu}\d#]/u.test(text.slice(index))) return [phrase];
  const field = readPhrase(text.slice(index), currency);
  return field.freeWordCount === 0
    ? [readPhrase(text.slice(0, index).trim(), currency), { ...field, followsFreeText: true }]
    : [phrase];
}

/** A dash separates fields after a date. Elsewhere it may join a name and its branch. */
function splitLeadingDate(text) {
  const [field, ...otherParts] = text.split(' - ');
  return otherParts.length > 0 && findDate(field)?.day ? [field, otherParts.join(' - ')] : [text];
}

/** @returns {Phrase[]} From left to right. */
export function readPhrases(textBox, currency) {
  return textBox.text
    .split(BULLET_PATTERN)
    .flatMap(splitLeadingDate)
    .map((text) => text.trim())
    .filter((text) => text !== '')
    .flatMap((text) => splitTrailingField(readPhrase(text, currency), currency))
    .map((phrase) => ({ ...textBox, ...phrase }));
}
