import { inferCuisine } from '@doughkeep/core/cuisines';
import { getGap, getHeight, getMiddle, isDirectlyBelow, listNeighbors } from '../geometry.js';
import { listPhrases } from '../text/buildLines.js';
import { classifyLabel } from '../text/classifyLabel.js';
import { estimateColumnWidth, findNameParts, joinNameParts } from '../text/readName.js';
import { hasClearDay, hasPrice, isFreeText, isPossibleName } from '../text/phraseQueries.js';
import { findTerm, hasTerm, isOnlyTerm } from '../vocabulary/index.js';

// In text heights, between a label and the name below it.
const MAX_LABEL_GAP = 1.8;
// A label further into the text than this is part of a sentence about something else.
const MAX_LABEL_OFFSET = 36;
const MAX_NAME_WORD_COUNT = 8;
const NON_NAME_KINDS = [
  'personLabel',
  'greeting',
  'receiptHeading',
  'serviceName',
  'action',
  'paymentMethod',
];
// "How was it?" and "Description:", but not "Taco Time!"
const MESSAGE_PATTERN = / \p{Ll}.*[?!]$|:$/u;

// Factors of an unlabeled candidate's stroke width. Contrast is left out, since names are often colored.
const CUISINE_FACTOR = 1.3;
const ITEM_COUNT_FACTOR = 1.5;
// Scores this close to the best are a tie. The first wins, as a restaurant precedes the delivery address.
const MIN_TIE_RATIO = 0.88;

function isCandidate(phrase) {
  return (
    isPossibleName(phrase) &&
    phrase.freeWordCount <= MAX_NAME_WORD_COUNT &&
    !hasClearDay(phrase) &&
    phrase.status === null &&
    !NON_NAME_KINDS.some((kind) => hasTerm(phrase.text, kind)) &&
    !MESSAGE_PATTERN.test(phrase.text)
  );
}

/** When a price follows on the label's line, the text beside the label belongs to another column. */
function findValueOfLabel(label, phrases) {
  const neighbors = listNeighbors(phrases, label);
  const laterPhrases = neighbors.slice(neighbors.indexOf(label) + 1);
  const besidePhrases = laterPhrases.filter(({ top }) => top < getMiddle(label));
  if (besidePhrases.length > 0 && !besidePhrases.some(hasPrice)) return besidePhrases[0];
  return laterPhrases.find((phrase) => {
    const overlapsHorizontally = phrase.left < label.right && phrase.right > label.left;
    return overlapsHorizontally && getGap(label, phrase) <= MAX_LABEL_GAP * getHeight(phrase);
  });
}

/** Cuts "Blue Door has been delivered" before its verb. A capitalized verb is part of the name. */
function removePredicate(text) {
  const verb = findTerm(text, 'verb');
  return verb && /\p{Ll}/u.test(text[verb.start]) ? text.slice(0, verb.start) : text;
}

/** Reads "Restaurant: X" and "Your order from X", with X in the same phrase, beside it or below it. */
function findLabeledName(phrase, phrases) {
  const term = findTerm(phrase.text, 'restaurantLabel');
  if (!term || term.start > MAX_LABEL_OFFSET || hasPrice(phrase)) return undefined;
  const remainder = phrase.text.slice(term.end).trim();
  // One word, such as "Restaurant", is often part of a name or of another label.
  const isCertainLabel = phrase.text.slice(term.start, term.end).includes(' ') || remainder.startsWith(':');

  if (/[\p{L}\d]/u.test(remainder)) {
    const text = removePredicate(remainder);
    return isCertainLabel && !hasTerm(text, 'greeting') ? { ...phrase, text } : undefined;
  }
  const isLabel = isCertainLabel || term.start === 0 || !isFreeText(phrase);
  const value = isLabel ? findValueOfLabel(phrase, phrases) : undefined;
  return value && isCandidate(value) ? value : undefined;
}

/** Includes a greeting that wraps before the customer's name. */
function isPersonLabel({ text, freeWordCount }) {
  return (
    (freeWordCount <= 1 && hasTerm(text, 'personLabel')) || (text.endsWith(',') && hasTerm(text, 'greeting'))
  );
}

/** Returns the set of phrases beside or below a label such as "Your courier". */
function findPersonNames(lines, phrases) {
  const besideLabels = listPhrases(lines.filter((line) => line.phrases.some(isPersonLabel)));
  const belowLabels = phrases
    .filter(isPersonLabel)
    .flatMap((label) => [
      findValueOfLabel(label, phrases),
      listNeighbors(phrases, label).find((phrase) => isDirectlyBelow(label, phrase)),
    ]);
  return new Set([...besideLabels, ...belowLabels]);
}

function isItemLine({ phrases }) {
  return (
    phrases.some(hasPrice) &&
    phrases.some((phrase) => phrase.freeWordCount > 0 && classifyLabel(phrase) === null)
  );
}

/** The name stands above the items, or anywhere above an item count. */
function findProminentName(lines, phrases) {
  const itemsTop = lines.find(isItemLine)?.top ?? Infinity;
  const hasItemCount = (phrase) =>
    listNeighbors(phrases, phrase).some((other) => other.isItemCount && isDirectlyBelow(phrase, other));
  const personNames = findPersonNames(lines, phrases);
  const candidates = phrases
    .filter((phrase) => isCandidate(phrase) && !personNames.has(phrase))
    .filter((phrase) => phrase.top < itemsTop || hasItemCount(phrase));
  const scores = candidates.map(
    (phrase) =>
      phrase.strokeWidth *
      (inferCuisine(phrase.text) ? CUISINE_FACTOR : 1) *
      (hasItemCount(phrase) ? ITEM_COUNT_FACTOR : 1),
  );
  const minScore = MIN_TIE_RATIO * Math.max(...scores);
  return candidates.find((_, index) => scores[index] >= minScore);
}

/** A line with a price, or with a label and its value, continues no name. */
function isFieldLine({ phrases }) {
  return phrases.some(hasPrice) || (phrases.length > 1 && isOnlyTerm(phrases[0].label, 'interface'));
}

/** Returns the restaurant of a receipt: the labeled name, or else the most prominent free text. */
export function findRestaurant(lines, imageWidth) {
  const phrases = listPhrases(lines);
  const plainPhrases = listPhrases(lines.filter((line) => !isFieldLine(line)));
  const findParts = (phrase) =>
    findNameParts(phrase, plainPhrases, estimateColumnWidth([phrase], imageWidth));
  const names = phrases.filter(isCandidate).map(findParts);
  const findWholeName = (phrase) => names.find((parts) => parts.includes(phrase));

  // A wrapped name may end in a line that reads "Restaurant".
  const continuations = new Set(names.flatMap((parts) => parts.slice(1)));
  const labeledName = phrases
    .filter((phrase) => !continuations.has(phrase) || phrase.text.includes(' '))
    .map((phrase) => findLabeledName(phrase, phrases))
    .find(Boolean);
  const parts = labeledName ? findParts(labeledName) : findWholeName(findProminentName(lines, phrases));
  return parts ? joinNameParts(parts) : null;
}
