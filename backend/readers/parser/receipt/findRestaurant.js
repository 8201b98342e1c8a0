import { inferCuisine } from '@doughkeep/core/cuisines';
import { findBest, getGap, getHeight, getMiddle, getProminence, isDirectlyBelow } from '../geometry.js';
import { listPhrases } from '../text/buildLines.js';
import { classifyLabel } from '../text/classifyLabel.js';
import { estimateColumnWidth, findNameParts, joinNameParts } from '../text/readName.js';
import { hasClearDay, hasPrice, isPossibleName } from '../text/phraseQueries.js';
import { findTerm, hasTerm } from '../vocabulary/index.js';

// In text heights, between a label and the name below it.
const MAX_LABEL_GAP = 1.8;
// A label further into the text than this is part of a sentence about something else.
const MAX_LABEL_OFFSET = 36;
const MAX_NAME_WORD_COUNT = 8;

// Factors of an unlabelled candidate's prominence.
const CUISINE_FACTOR = 1.3;
const ITEM_COUNT_FACTOR = 1.5;

function isCandidate(phrase) {
  return (
    isPossibleName(phrase) &&
    phrase.freeWordCount <= MAX_NAME_WORD_COUNT &&
    !hasClearDay(phrase) &&
    phrase.status === null &&
    !hasTerm(phrase.text, 'personLabel') &&
    !hasTerm(phrase.text, 'greeting') &&
    !/[?!]$/.test(phrase.text)
  );
}

function findValueOfLabel(label, phrases) {
  return phrases.slice(phrases.indexOf(label) + 1).find((phrase) => {
    const isBeside = phrase.top < getMiddle(label);
    const overlapsHorizontally = phrase.left < label.right && phrase.right > label.left;
    return isBeside || (overlapsHorizontally && getGap(label, phrase) <= MAX_LABEL_GAP * getHeight(phrase));
  });
}

/** Reads "Restaurant: X" and "Your order from X", with X in the same phrase, beside it or below it. */
function findLabelledName(phrase, phrases) {
  const term = findTerm(phrase.text, 'restaurantLabel');
  if (!term || term.start > MAX_LABEL_OFFSET || hasPrice(phrase)) return undefined;
  const remainder = phrase.text.slice(term.end);
  const isSingleWord = !phrase.text.slice(term.start, term.end).includes(' ');
  // One word, such as "Restaurant", is often part of a name or of another label.
  if (/[\p{L}\d]/u.test(remainder)) {
    return !isSingleWord || remainder.trim().startsWith(':') ? { ...phrase, text: remainder } : undefined;
  }
  const value = isSingleWord && phrase.freeWordCount > 0 ? undefined : findValueOfLabel(phrase, phrases);
  return value && isCandidate(value) ? value : undefined;
}

function isPersonName(phrase, line, phrases) {
  return phrases.some(
    (label) =>
      label.freeWordCount <= 1 &&
      hasTerm(label.text, 'personLabel') &&
      (line.phrases.includes(label) ||
        findValueOfLabel(label, phrases) === phrase ||
        isDirectlyBelow(label, phrase)),
  );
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
    phrases.some((other) => other.isItemCount && isDirectlyBelow(phrase, other));
  const candidates = lines
    .flatMap((line) =>
      line.phrases.filter((phrase) => isCandidate(phrase) && !isPersonName(phrase, line, phrases)),
    )
    .filter((phrase) => phrase.top < itemsTop || hasItemCount(phrase));
  return findBest(
    candidates,
    (phrase) =>
      getProminence(phrase) *
      (inferCuisine(phrase.text) ? CUISINE_FACTOR : 1) *
      (hasItemCount(phrase) ? ITEM_COUNT_FACTOR : 1),
  );
}

/** Returns the restaurant of a receipt: the labelled name, or else the most prominent free text. */
export function findRestaurant(lines, imageWidth) {
  const phrases = listPhrases(lines);
  const unpricedPhrases = listPhrases(lines.filter((line) => !line.phrases.some(hasPrice)));
  const findParts = (phrase) =>
    findNameParts(phrase, unpricedPhrases, estimateColumnWidth([phrase], imageWidth));
  const labelledName = phrases.map((phrase) => findLabelledName(phrase, phrases)).find(Boolean);
  if (labelledName) return joinNameParts(findParts(labelledName));

  // The most prominent phrase may be any line of a wrapped name.
  const prominentName = findProminentName(lines, phrases);
  const parts = phrases
    .filter(isCandidate)
    .map(findParts)
    .find((name) => name.includes(prominentName));
  return parts ? joinNameParts(parts) : null;
}
