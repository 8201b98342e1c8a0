import { isBeside, isDirectlyBelow } from '../geometry.js';
import { listPhrases } from '../text/buildLines.js';
import { findReadingWarnings } from '../text/findReadingWarnings.js';
import { findDatePhrase, findTimePhrase, hasPrice } from '../text/phraseQueries.js';
import { hasTerm } from '../vocabulary/index.js';
import { findRestaurant } from './findRestaurant.js';
import { readBill } from './readBill.js';

// A longer sentence about cancellation is a policy, not this order's status.
const MAX_STATUS_FREE_WORD_COUNT = 2;

function isCancellation({ status, freeWordCount }) {
  return status === 'cancelled' && freeWordCount <= MAX_STATUS_FREE_WORD_COUNT;
}

/** A refund beside an amount is a line of the bill, which readBill reports. */
function hasCancellation(lines) {
  const isRefundLine = ({ phrases }) =>
    phrases.some(hasPrice) && phrases.some(({ label }) => hasTerm(label, 'refund'));
  return lines.some((line) => line.phrases.some(isCancellation) && !isRefundLine(line));
}

/** Tests for a phrase beside or below `datePhrase`, or one that repeats its day. */
function belongsToDate(phrase, datePhrase) {
  return (
    isBeside(datePhrase, phrase) ||
    isDirectlyBelow(datePhrase, phrase) ||
    phrase.printedDate?.day === datePhrase.printedDate.day
  );
}

/** @returns {import('../buildOrders.js').Draft} */
export function parseReceipt(lines, imageWidth) {
  const phrases = listPhrases(lines);
  const datePhrase = findDatePhrase(phrases);
  const timePhrase =
    datePhrase &&
    findTimePhrase(
      datePhrase,
      phrases.filter((phrase) => belongsToDate(phrase, datePhrase)),
    );
  const bill = readBill(lines);
  return {
    ...bill,
    restaurant: findRestaurant(lines, imageWidth),
    printedDate: datePhrase?.printedDate ?? null,
    time: timePhrase?.time ?? null,
    isCancelled: hasCancellation(lines),
    warnings: [...bill.warnings, ...findReadingWarnings([datePhrase, timePhrase])],
  };
}
