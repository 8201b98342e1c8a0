import { sumAmounts } from '@doughkeep/core/money';
import { findBest, isAligned, isBeside } from '../geometry.js';
import { listPhrases } from '../text/buildLines.js';
import { findDatePhrase, findTimePhrase } from '../text/phraseQueries.js';
import { hasTerm, isOnlyTerm } from '../vocabulary/index.js';
import { findTotalCandidates, RANKS } from './findTotalCandidates.js';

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
 * @property {string[]} freeTexts The labels with free words outside the name, such as items.
 * @property {boolean} isPartlyRefunded
 * @property {boolean} isRide Whether a label or a button says so.
 * @property {boolean} hasRideTerm Also true for "Ride to Airport" and "Top Up Boba".
 * @property {boolean} [isBoundaryCertain] Set by parseList.
 */

function findHeadingPhrases(headings, [firstLine]) {
  return headings.findLast(({ top }) => top < firstLine.top)?.phrases ?? [];
}

function findHeadingYear(headings, lines) {
  const [phrase] = findHeadingPhrases(headings, lines);
  return phrase && (phrase.printedDate?.year ?? Number(phrase.text));
}

/** Tests for a column of item prices, each on its own line. */
function isItemized(candidates) {
  const phrases = candidates.map(({ phrase }) => phrase);
  return (
    candidates.length > 1 &&
    candidates[0].rank === RANKS.besideItem &&
    phrases
      .slice(1)
      .every((phrase, index) => isAligned(phrase, phrases[0]) && !isBeside(phrase, phrases[index]))
  );
}

/** Item prices add up. Of other equally ranked amounts, the lower is the promotional price that was charged. */
function selectTotal(candidates) {
  const bestRank = Math.max(...candidates.map(({ rank }) => rank));
  const bestCandidates = candidates.filter(({ rank }) => rank === bestRank);
  if (isItemized(bestCandidates)) {
    const [first] = bestCandidates;
    const amount = sumAmounts(bestCandidates.map(({ price }) => price.amount));
    return { ...first, price: { ...first.price, amount } };
  }
  return findBest(bestCandidates, ({ price }) =>
    price.hasMarker ? -Math.abs(price.amount) : -Number.MAX_VALUE,
  );
}

function isPartialRefund({ label, prices, isPartialReversal }, total) {
  const hasOtherAmount = prices.some(({ amount }) => Math.abs(amount) !== Math.abs(total?.price.amount));
  return isPartialReversal || (hasOtherAmount && hasTerm(label, 'refund'));
}

function isRideLabel({ label }) {
  return isOnlyTerm(label, 'ride') || isOnlyTerm(label, 'vehicle');
}

/** @returns {Row} */
export function readRow(lines, headings) {
  const phrases = listPhrases(lines);
  const candidates = lines.flatMap(findTotalCandidates);
  const total = selectTotal(candidates);
  const statusPhrases = phrases.filter((phrase) => phrase.status && !isPartialRefund(phrase, total));
  const datePhrase = findDatePhrase([...phrases, ...findHeadingPhrases(headings.days, lines)]);
  return {
    lines,
    namePhrase: phrases.find(({ name }) => name),
    datePhrase,
    headingYear: findHeadingYear(headings.years, lines),
    timePhrase: findTimePhrase(datePhrase, phrases),
    statusPhrase:
      findBest(statusPhrases, ({ status }) => Number(status === 'cancelled')) ??
      findHeadingPhrases(headings.statuses, lines)[0],
    total,
    otherAmounts: candidates.filter(({ price }) => price.amount !== total.price.amount),
    freeTexts: phrases
      .filter((phrase) => phrase.freeWordCount > 0 && !phrase.isNamePart)
      .map(({ label }) => label),
    isPartlyRefunded: phrases.some((phrase) => isPartialRefund(phrase, total)),
    isRide: phrases.some((phrase) => !phrase.isNamePart && isRideLabel(phrase)),
    hasRideTerm: phrases.some((phrase) => isRideLabel(phrase) || hasTerm(phrase.label, 'ride')),
  };
}
