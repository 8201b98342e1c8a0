import { classifyLabel } from '../text/classifyLabel.js';
import { hasDay, isSentence } from '../text/phraseQueries.js';
import { isOnlyTerm } from '../vocabulary/index.js';

/** How likely an amount in a list is to be the order's total, by the text beside it. */
export const RANKS = { refund: 1, besideItem: 2, plain: 3, labeled: 4 };

/** After other fields, "Delivery" is the order's type and labels no amount. */
function findPreviousLabel(phrases, index) {
  const previousPhrase = phrases[index - 1];
  return index > 1 && isOnlyTerm(previousPhrase.label, 'feeSubject') ? undefined : previousPhrase;
}

/** Returns a value of RANKS, or null for an amount that is never the total. */
function rankAmount(phrase, previousPhrase) {
  if (isSentence(phrase) && phrase.freeWordCount > 0) return null;
  const hasOwnLabel = /\p{L}{2}/u.test(phrase.label);
  const labelPhrase = hasOwnLabel ? phrase : previousPhrase;
  if (!labelPhrase || labelPhrase.isNamePart) return RANKS.plain;

  const kind = classifyLabel(labelPhrase);
  if (kind === 'total') return RANKS.labeled;
  if (kind === 'refund') return hasOwnLabel ? RANKS.refund : RANKS.plain;
  // A phrase before a bullet is another field, not a label: "Delivery · $23.10".
  if (kind === 'paymentMethod' || (!hasOwnLabel && labelPhrase.left === phrase.left)) return RANKS.plain;
  const isFreeText = labelPhrase.freeWordCount > 0;
  if (kind !== null && (hasOwnLabel || !isFreeText)) return null;
  // Free text with a day is a name that ran into its date, not an item.
  return isFreeText && !hasDay(labelPhrase) ? RANKS.besideItem : RANKS.plain;
}

/** Returns `{price, phrase, rank}` for each amount in `line` that could be an order's total. */
export function findTotalCandidates({ phrases }) {
  return phrases.flatMap((phrase, index) =>
    phrase.prices
      .map((price) => ({ price, phrase, rank: rankAmount(phrase, findPreviousLabel(phrases, index)) }))
      .filter(({ rank }) => rank !== null),
  );
}
