import { sumAmounts } from '@doughkeep/core/money';
import { findBest, getHeight, getMiddle, isAligned } from '../geometry.js';
import { classifyLabel } from '../text/classifyLabel.js';
import { hasPrice } from '../text/phraseQueries.js';
import { findTerm, hasTerm, isOnlyTerm } from '../vocabulary/index.js';

/**
 * One line of a bill.
 *
 * @typedef {object} Entry
 * @property {string|null} kind A result of classifyLabel.
 * @property {object} [labelPhrase]
 * @property {object} valuePhrase
 * @property {object[]} prices Every price on the line.
 * @property {number} amount The last of `prices`, since an old price stands to its left; 0 when waived.
 */

// In text heights, between the middles of an amount and a label on the line above or below.
const MAX_LABEL_DISTANCE = 2.4;

function isLabel({ label }) {
  return /\p{L}{2}/u.test(label) && !isOnlyTerm(label, 'free');
}

function isWaived({ phrases }) {
  const { label } = phrases.at(-1);
  return (
    findTerm(label, 'free')?.end === label.length && phrases.some((phrase) => classifyLabel(phrase) === 'fee')
  );
}

function hasValue(line) {
  return line.phrases.some(hasPrice) || isWaived(line);
}

/** Finds the label of an amount that has none beside it: a wrapped label, or one printed above. */
function findNearbyLabel(valuePhrase, neighborLines) {
  const measureDistance = (phrase) => Math.abs(getMiddle(phrase) - getMiddle(valuePhrase));
  const labels = neighborLines
    .filter((line) => line && !hasValue(line))
    .flatMap(({ phrases }) => phrases)
    .filter((phrase) => phrase.top < valuePhrase.bottom && classifyLabel(phrase) !== null)
    .filter((phrase) => measureDistance(phrase) <= MAX_LABEL_DISTANCE * getHeight(valuePhrase));
  return findBest(labels, (phrase) => -measureDistance(phrase));
}

/** "You saved $2.00" only informs, but "Savings -$2.00" is deducted and "Minimum order fee" is charged. */
function classifyEntry(labelPhrase, amount) {
  const kind = classifyLabel(labelPhrase);
  if (kind !== 'promotion') return kind;
  if (amount < 0) return 'discount';
  return !hasPrice(labelPhrase) && hasTerm(labelPhrase.label, 'fee') ? 'fee' : kind;
}

function readEntry(line, neighborLines) {
  const prices = isWaived(line) ? [] : line.phrases.flatMap((phrase) => phrase.prices);
  const valuePhrase = prices.length > 0 ? line.phrases.findLast(hasPrice) : line.phrases.at(-1);
  const labels = line.phrases.slice(0, line.phrases.indexOf(valuePhrase) + 1).filter(isLabel);
  const labelPhrase =
    labels.findLast(classifyLabel) ?? labels[0] ?? findNearbyLabel(valuePhrase, neighborLines);
  const amount = prices.at(-1)?.amount ?? 0;
  const kind = labelPhrase ? classifyEntry(labelPhrase, amount) : null;
  return { kind, labelPhrase, valuePhrase, prices, amount };
}

/** Tests for a line such as "Fees" whose amount is the sum of the indented lines below it. */
function isFeeGroup({ kind, labelPhrase, amount }, index, entries) {
  if (kind !== 'fee') return false;
  const isIndented = (entry) =>
    entry?.labelPhrase?.left > labelPhrase.left && !isAligned(entry.labelPhrase, labelPhrase, ['left']);
  let endIndex = index + 1;
  while (isIndented(entries[endIndex])) endIndex += 1;
  const amounts = entries.slice(index + 1, endIndex).map((entry) => entry.amount);
  return amounts.length > 1 && sumAmounts(amounts) === amount;
}

/** "Total price" is a subtotal above the charges, but the total when it ends the bill directly below one. */
function isClosingSubtotal(entry, entries) {
  return (
    entry.kind === 'subtotal' && entry === entries.at(-1) && ['fee', 'tax'].includes(entries.at(-2)?.kind)
  );
}

/** @returns {Entry[]} One entry for each line that has an amount of its own. */
export function readEntries(lines) {
  const entries = lines.flatMap((line, index) =>
    hasValue(line) ? [readEntry(line, [lines[index - 1], lines[index + 1]])] : [],
  );
  return entries
    .filter((entry, index) => !isFeeGroup(entry, index, entries))
    .map((entry) => (isClosingSubtotal(entry, entries) ? { ...entry, kind: 'total' } : entry));
}
