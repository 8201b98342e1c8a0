/** Tells past food orders from carts, menus, statements, chats and other bills, which also have prices. */
import { inferCuisine } from '@doughkeep/core/cuisines';
import { readEntries } from './receipt/readEntries.js';
import { listPhrases } from './text/buildLines.js';
import { hasClearDay, hasPrice } from './text/phraseQueries.js';
import { countOtherWords, hasTerm, isOnlyTerm } from './vocabulary/index.js';

// Headings, buttons and labels are short. A term inside a sentence says little about the screen.
const MAX_OTHER_WORD_COUNT = 2;
// One sign of an order outweighs this many signs of a checkout or a statement.
const ORDER_SIGN_WEIGHT = 2;

function countLabels(phrases, kind) {
  return phrases.filter(
    ({ label }) => hasTerm(label, kind) && countOtherWords(label, [kind]) <= MAX_OTHER_WORD_COUNT,
  ).length;
}

function isOrderTerm({ label, freeWordCount, isItemCount }) {
  return isItemCount || (freeWordCount === 0 && hasTerm(label, 'orderScreen'));
}

function isStatus({ status, freeWordCount, label }) {
  // "Complete order" is a button.
  return status !== null && freeWordCount === 0 && !hasTerm(label, 'checkoutScreen');
}

/** Order screens print `unrelatedScreen` terms too, so those are weighed against the order terms. */
function isUnrelated(phrases, minLabelCount = 1) {
  const orderTermCount = phrases.filter(isOrderTerm).length;
  return (
    countLabels(phrases, 'excludedScreen') > 0 ||
    countLabels(phrases, 'unrelatedScreen') >= Math.max(minLabelCount, orderTermCount)
  );
}

/** A checkout may print "Delivered by Grubhub" and "Email me a receipt". */
function countPastOrderSigns(phrases) {
  const labels = phrases.filter(
    ({ label, freeWordCount }) => freeWordCount === 0 && !hasTerm(label, 'personLabel'),
  );
  return labels.filter(isStatus).length + countLabels(labels, 'pastOrder');
}

/** A receipt may float a "View cart" button, and a checkout may name its next step, "Order placed". */
function isCheckout(phrases) {
  const buttonCount = phrases.filter(({ label }) => isOnlyTerm(label, 'checkoutButton')).length;
  return (
    countLabels(phrases, 'checkoutScreen') + buttonCount > ORDER_SIGN_WEIGHT * countPastOrderSigns(phrases)
  );
}

/** Tests for a debit or a credit. */
function hasSignedAmount({ text, prices }) {
  return prices.some(({ amount }) => amount < 0 || text.startsWith('+'));
}

function hasCuisine({ restaurant, itemNames }) {
  return inferCuisine(restaurant, itemNames) !== null;
}

function hasHistoryHeading(phrases) {
  return phrases.slice(0, phrases.findIndex(hasPrice)).some(({ text }) => isOnlyTerm(text, 'historyHeading'));
}

/** The user picked the image as a history, so repeated rows need no order term. */
function canBeHistory(phrases, drafts) {
  const orderTerms = phrases.filter(isOrderTerm);
  // A chat message is "Delivered" too, but its amounts stand among free words.
  if (!phrases.some((phrase) => hasPrice(phrase) && phrase.freeWordCount <= 1))
    return orderTerms.some(({ label }) => !isOnlyTerm(label, 'completed'));
  if (phrases.filter(hasSignedAmount).length > ORDER_SIGN_WEIGHT * orderTerms.length) return false;
  return (
    orderTerms.length > 0 ||
    drafts.length > 1 ||
    drafts.some(hasCuisine) ||
    phrases.some(isStatus) ||
    countLabels(phrases, 'fee') > 0
  );
}

/** A cart whose button is hidden shows a subtotal, but no total, charge, date or status. */
function isUnfinishedBill(lines) {
  const phrases = listPhrases(lines);
  const hasOnlySubtotal = readEntries(lines).every(({ kind }) => kind === null || kind === 'subtotal');
  return hasOnlySubtotal && !phrases.some(hasClearDay) && countPastOrderSigns(phrases) === 0;
}

export function isOrderReceipt(lines) {
  const phrases = listPhrases(lines);
  return !isUnrelated(phrases) && !isCheckout(phrases) && !isUnfinishedBill(lines);
}

/** @param {import('./buildOrders.js').Draft[]} drafts The result of parseList for `lines`. */
export function isOrderList(lines, drafts) {
  const phrases = listPhrases(lines);
  const datedTotalCount = drafts.filter(({ printedDate, total }) => printedDate && total !== null).length;
  if (datedTotalCount <= 1 && isCheckout(phrases)) return false;
  // A term in a name, as in "Road Trip Diner", counts only when most names have one.
  const names = new Set(drafts.map(({ restaurant }) => restaurant));
  const otherPhrases = phrases.filter(({ text }) => !names.has(text));
  // Under "Past orders", one unrelated term is a tab such as "Dine in".
  if (hasHistoryHeading(phrases)) return !isUnrelated(otherPhrases, 2);
  if (isUnrelated(otherPhrases) || isUnrelated(phrases, Math.floor(drafts.length / 2) + 1)) return false;

  // A menu has names and prices too, but neither dates nor statuses.
  const pastOrderCount = Math.max(datedTotalCount, phrases.filter(isStatus).length);
  return pastOrderCount >= drafts.length / 2 && canBeHistory(phrases, drafts);
}

/**
 * A screen with no order term and a purchase such as "Parking" may be a statement with unsigned amounts, so its
 * drafts without a cuisine get the warning `possibly_not_food`.
 */
export function flagNonFoodDrafts(lines, drafts) {
  const phrases = listPhrases(lines);
  if (phrases.some(isOrderTerm) || !phrases.some(({ label }) => hasTerm(label, 'otherPurchase')))
    return drafts;
  return drafts.map((draft) =>
    hasCuisine(draft) ? draft : { ...draft, warnings: [...draft.warnings, 'possibly_not_food'] },
  );
}
