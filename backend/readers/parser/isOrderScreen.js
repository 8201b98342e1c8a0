/** Tells past food orders from carts, menus, statements, chats and other bills, which also have prices. */
import { inferCuisine } from '@doughkeep/core/cuisines';
import { listPhrases } from './text/buildLines.js';
import { hasPrice } from './text/phraseQueries.js';
import { countOtherWords, hasTerm, isOnlyTerm } from './vocabulary/index.js';

// Headings, buttons and labels are short. A term inside a sentence says little about the screen.
const MAX_OTHER_WORD_COUNT = 2;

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
function hasPastOrderSign(phrases) {
  const labels = phrases.filter(
    ({ label, freeWordCount }) => freeWordCount === 0 && !hasTerm(label, 'personLabel'),
  );
  return labels.some(isStatus) || countLabels(labels, 'pastOrder') > 0;
}

/** Any screen may float a "View cart" button, so checkout terms count only without a sign of a past order. */
function isCheckout(phrases) {
  const hasCheckoutTerm =
    countLabels(phrases, 'checkoutScreen') > 0 ||
    phrases.some(({ label }) => isOnlyTerm(label, 'checkoutButton'));
  return hasCheckoutTerm && !hasPastOrderSign(phrases);
}

function hasHistoryHeading(phrases) {
  return phrases.slice(0, phrases.findIndex(hasPrice)).some(({ text }) => isOnlyTerm(text, 'historyHeading'));
}

/** The user picked the image as a history, so repeated rows need no order term. A statement has debits. */
function canBeHistory(phrases, drafts) {
  const orderTerms = phrases.filter(isOrderTerm);
  // A chat message is "Delivered" too, but its amounts stand among free words.
  if (!phrases.some((phrase) => hasPrice(phrase) && phrase.freeWordCount <= 1))
    return orderTerms.some(({ label }) => !isOnlyTerm(label, 'completed'));
  if (orderTerms.length > 0) return true;

  const hasDebits = phrases.some(({ prices }) => prices.some(({ amount }) => amount < 0));
  const hasCuisine = drafts.some(({ restaurant, itemNames }) => inferCuisine(restaurant, itemNames));
  return (
    !hasDebits &&
    (drafts.length > 1 || hasCuisine || phrases.some(isStatus) || countLabels(phrases, 'fee') > 0)
  );
}

export function isOrderReceipt(lines) {
  const phrases = listPhrases(lines);
  return !isUnrelated(phrases) && !isCheckout(phrases);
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
