import { listPhrases } from '../text/buildLines.js';
import { hasClearDay } from '../text/phraseQueries.js';
import { readEntries } from './readEntries.js';
import { isCertainCharge } from './splitBill.js';

/** Counts how often a date is followed by a new amount: once in a receipt, and once per order in a list. */
function countDatedAmounts(lines) {
  const amounts = new Set();
  let count = 0;
  let hasPendingDate = false;
  for (const { phrases } of lines) {
    hasPendingDate ||= phrases.some(hasClearDay);
    for (const { amount } of phrases.flatMap(({ prices }) => prices)) {
      if (hasPendingDate && !amounts.has(amount)) count += 1;
      hasPendingDate = false;
      amounts.add(amount);
    }
  }
  return count;
}

/** Tests for one order's bill, as opposed to a list whose cards or banners also name totals and fees. */
export function isReceipt(lines) {
  const entries = readEntries(lines).filter(
    (entry) => isCertainCharge(entry) || ['total', 'subtotal'].includes(entry.kind),
  );
  const labels = new Set(entries.map(({ labelPhrase }) => labelPhrase.label));
  const kinds = new Set(entries.map(({ kind }) => kind));
  // A receipt may date a later tip or refund, but then it repeats no label.
  const maxDatedAmountCount = labels.size < entries.length ? 1 : 2;
  if (kinds.size > 1) return countDatedAmounts(lines) <= maxDatedAmountCount;
  const dayCount = listPhrases(lines).filter(hasClearDay).length;
  return entries.length === 1 && dayCount <= 1 && !isCertainCharge(entries[0]);
}
