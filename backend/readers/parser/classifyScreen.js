import { inferCuisine } from '@doughkeep/core/cuisines';
import { readEntries } from './receipt/readEntries.js';
import { isCertainCharge } from './receipt/splitBill.js';
import { listPhrases } from './text/buildLines.js';
import { hasClearDay, hasPrice } from './text/readPhrases.js';
import { countOtherWords, hasTerm } from './vocabulary/index.js';

// Headings, buttons and labels are short. A term inside a sentence says little about the screen.
const MAX_OTHER_WORD_COUNT = 2;

function countLabels(phrases, kind) {
  return phrases.filter(
    ({ label }) => hasTerm(label, kind) && countOtherWords(label, [kind]) <= MAX_OTHER_WORD_COUNT,
  ).length;
}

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
  const hasRepeatedLabel = labels.size < entries.length;
  if (kinds.size > 1) return !hasRepeatedLabel || countDatedAmounts(lines) <= 1;
  const dayCount = listPhrases(lines).filter(hasClearDay).length;
  return entries.length === 1 && dayCount <= 1 && !isCertainCharge(entries[0]);
}

function isCheckout(phrases, drafts) {
  const isPastOrder =
    drafts.filter(({ printedDate }) => printedDate).length > 1 ||
    phrases.some(({ status, freeWordCount }) => status && freeWordCount === 0);
  return countLabels(phrases, 'checkoutScreen') > 0 && !isPastOrder;
}

/** Tests whether `drafts` are past food orders, not a cart, a menu, a statement, a chat or another bill. */
export function isOrderScreen(lines, drafts) {
  const phrases = listPhrases(lines);
  const orderTermCount = phrases.filter(
    ({ label, freeWordCount }) => freeWordCount === 0 && hasTerm(label, 'orderScreen'),
  ).length;
  const unrelatedTermCount = countLabels(phrases, 'unrelatedScreen');
  if (isCheckout(phrases, drafts) || (unrelatedTermCount > 0 && unrelatedTermCount >= orderTermCount))
    return false;
  if (isReceipt(lines)) return true;

  const hasStatus = phrases.some(({ status, freeWordCount }) => status && freeWordCount === 0);
  const hasDatedTotal = drafts.some(({ printedDate, total }) => printedDate && total !== null);
  const isAboutFood = orderTermCount > 0 || drafts.some(({ restaurant }) => inferCuisine(restaurant));
  return isAboutFood && (hasStatus || (hasDatedTotal && phrases.some(hasPrice)));
}
