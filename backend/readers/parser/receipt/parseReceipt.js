import { listPhrases } from '../text/buildLines.js';
import { findReadingWarnings } from '../text/findReadingWarnings.js';
import { findDatePhrase, hasPrice } from '../text/readPhrases.js';
import { hasTerm } from '../vocabulary/index.js';
import { findRestaurant } from './findRestaurant.js';
import { readBill } from './readBill.js';

// A longer sentence about cancellation is a policy, not this order's status.
const MAX_STATUS_FREE_WORD_COUNT = 2;

function isCancellation(phrase) {
  return (
    phrase.status === 'cancelled' &&
    phrase.freeWordCount <= MAX_STATUS_FREE_WORD_COUNT &&
    !hasTerm(phrase.label, 'partial') &&
    !hasTerm(phrase.label, 'itemUnit')
  );
}

/** A refund beside an amount is a line of the bill, which readBill reports. */
function isCancelled(lines) {
  const isRefundLine = ({ phrases }) =>
    phrases.some(hasPrice) && phrases.some(({ label }) => hasTerm(label, 'refund'));
  return lines.some((line) => line.phrases.some(isCancellation) && !isRefundLine(line));
}

/** @returns {import('../buildOrders.js').Draft} */
export function parseReceipt(lines, imageWidth) {
  const phrases = listPhrases(lines);
  const datePhrase = findDatePhrase(phrases);
  const timePhrase = datePhrase?.time
    ? datePhrase
    : phrases.find(({ time, freeWordCount }) => time && freeWordCount === 0);
  const bill = readBill(lines);
  return {
    ...bill,
    restaurant: findRestaurant(lines, imageWidth),
    printedDate: datePhrase?.printedDate ?? null,
    time: timePhrase?.time ?? null,
    isCancelled: isCancelled(lines),
    warnings: [...bill.warnings, ...findReadingWarnings([datePhrase, timePhrase])],
  };
}
