/** Tells past food orders from carts, menus, statements, chats and other bills, which also have prices. */
import { inferCuisine } from '@doughkeep/core/cuisines';
import { listPhrases } from './text/buildLines.js';
import { hasPrice } from './text/phraseQueries.js';
import { countOtherWords, hasTerm, isOnlyTerm } from './vocabulary/index.js';

// Headings, buttons and labels are short. A term inside a sentence says little about the screen.
const MAX_OTHER_WORD_COUNT = 2;
// Without any word about orders, this share of the names must be those of restaurants.
const MIN_CUISINE_SHARE = 0.4;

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

/** Any screen may float a "View cart" button, so checkout terms count only without a sign of a past order. */
function isCheckout(phrases) {
  const hasCheckoutTerm =
    countLabels(phrases, 'checkoutScreen') > 0 ||
    phrases.some(({ label }) => isOnlyTerm(label, 'checkoutButton'));
  return hasCheckoutTerm && !phrases.some(isStatus) && countLabels(phrases, 'pastOrder') === 0;
}

function hasHistoryHeading(phrases) {
  return phrases.slice(0, phrases.findIndex(hasPrice)).some(({ text }) => isOnlyTerm(text, 'historyHeading'));
}

function isCharge(phrase) {
  return (
    hasPrice(phrase) &&
    phrase.freeWordCount === 0 &&
    ['fee', 'tip'].some((kind) => hasTerm(phrase.label, kind))
  );
}

function isAboutFood(phrases, drafts) {
  const orderTerms = phrases.filter(isOrderTerm);
  // A chat message is "Delivered" too, but its amounts stand among free words.
  if (!phrases.some((phrase) => hasPrice(phrase) && phrase.freeWordCount <= 1))
    return orderTerms.some(({ label }) => !isOnlyTerm(label, 'completed'));
  if (orderTerms.length > 0) return true;

  const hasDebits = phrases.some(({ prices }) => prices.some(({ amount }) => amount < 0));
  const cuisineCount = drafts.filter(({ restaurant, itemNames }) =>
    inferCuisine(restaurant, itemNames),
  ).length;
  return (
    !hasDebits &&
    (phrases.some(isStatus) || phrases.some(isCharge) || cuisineCount >= drafts.length * MIN_CUISINE_SHARE)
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
  // Under "Past orders", one unrelated term is a tab or part of a name: "Dine in", "Road Trip Diner".
  if (hasHistoryHeading(phrases)) return !isUnrelated(phrases, 2);
  if (isUnrelated(phrases)) return false;

  // A menu has names and prices too, but neither dates nor statuses.
  const pastOrderCount = Math.max(datedTotalCount, phrases.filter(isStatus).length);
  return pastOrderCount >= drafts.length / 2 && isAboutFood(phrases, drafts);
}
