import { findBest } from '../geometry.js';
import { listPhrases } from '../text/buildLines.js';
import { findDatePhrase, findTimePhrase } from '../text/phraseQueries.js';
import { hasTerm, isOnlyTerm } from '../vocabulary/index.js';
import { findTotalCandidates } from './findTotalCandidates.js';

/**
 * The phrases that supply one order's fields. A field that the row does not show is undefined.
 *
 * @typedef {object} Row
 * @property {object[]} lines
 * @property {object} [namePhrase]
 * @property {object} [datePhrase]
 * @property {number} [headingYear]
 * @property {object} [timePhrase]
 * @property {object} [statusPhrase]
 * @property {{price: object, phrase: object, rank: number}} [total]
 * @property {object[]} otherAmounts The candidates for the total that have another amount.
 * @property {boolean} isPartlyRefunded
 * @property {boolean} isRide
 * @property {boolean} [isBoundaryCertain] Set by parseList.
 */

function findHeadingPhrase(headings, [firstLine]) {
  return headings.findLast(({ top }) => top < firstLine.top)?.phrases.at(-1);
}

/** Of two equally ranked amounts, the lower is the promotional price that was charged. */
function selectTotal(candidates) {
  const bestRank = Math.max(...candidates.map(({ rank }) => rank));
  return findBest(
    candidates.filter(({ rank }) => rank === bestRank),
    ({ price }) => (price.hasMarker ? -Math.abs(price.amount) : -Number.MAX_VALUE),
  );
}

function isPartialRefund({ label, prices, isPartialReversal }, total) {
  const hasOtherAmount = prices.some(({ amount }) => Math.abs(amount) !== Math.abs(total?.price.amount));
  return isPartialReversal || (hasOtherAmount && hasTerm(label, 'refund'));
}

/** @returns {Row} */
export function readRow(lines, headings) {
  const phrases = listPhrases(lines);
  const candidates = lines.flatMap(findTotalCandidates);
  const total = selectTotal(candidates);
  const statusPhrases = phrases.filter((phrase) => phrase.status && !isPartialRefund(phrase, total));
  const datePhrase = findDatePhrase([...phrases, findHeadingPhrase(headings.days, lines)].filter(Boolean));
  return {
    lines,
    namePhrase: phrases.find(({ name }) => name),
    datePhrase,
    headingYear: findHeadingPhrase(headings.months, lines)?.printedDate.year,
    timePhrase: findTimePhrase(datePhrase, phrases),
    statusPhrase:
      findBest(statusPhrases, ({ status }) => Number(status === 'cancelled')) ??
      findHeadingPhrase(headings.statuses, lines),
    total,
    otherAmounts: candidates.filter(({ price }) => price.amount !== total.price.amount),
    isPartlyRefunded: phrases.some((phrase) => isPartialRefund(phrase, total)),
    isRide: phrases.some(({ label }) => hasTerm(label, 'ride') || isOnlyTerm(label, 'vehicle')),
  };
}
