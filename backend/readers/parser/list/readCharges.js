import { sumAmounts } from '@doughkeep/core/money';
import { readBill } from '../receipt/readBill.js';
import { listPhrases } from '../text/buildLines.js';
import { classifyLabel } from '../text/classifyLabel.js';
import { RANKS } from './findTotalCandidates.js';

/** Tests for "Tip $2.00". With the amount first, as in "$0 delivery fee", the phrase is an offer. */
function isLabeledAmount({ text, prices, freeWordCount }) {
  return freeWordCount === 0 && prices.length === 1 && text.endsWith(prices[0].text);
}

function sumLabeledAmounts(lines, kind) {
  const phrases = listPhrases(lines).filter(
    (phrase) => isLabeledAmount(phrase) && classifyLabel(phrase) === kind,
  );
  return phrases.length > 0 ? sumAmounts(phrases.map(({ prices }) => prices[0].amount)) : null;
}

/**
 * Reads a row's charges from a bill that adds up to its total, or else from fields such as "Fees $3.00".
 *
 * @param {import('./readRow.js').Row} row
 */
export function readCharges({ lines, total }) {
  const bill = total?.rank === RANKS.labeled ? readBill(lines) : null;
  if (bill?.warnings.length === 0) return { foodAmount: bill.foodAmount, fees: bill.fees, tips: bill.tips };
  return { foodAmount: null, fees: sumLabeledAmounts(lines, 'fee'), tips: sumLabeledAmounts(lines, 'tip') };
}
