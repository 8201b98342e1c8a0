import { inferCuisine } from '@doughkeep/core/cuisines';
import { findBest, getGap, getHeight, getMiddle, getProminence, isDirectlyBelow } from '../geometry.js';
import { listPhrases } from '../text/buildLines.js';
import { findNameParts, joinNameParts } from '../text/readName.js';
import { hasClearDay, hasPrice, isPossibleName } from '../text/readPhrases.js';
import { findTerm, hasTerm } from '../vocabulary/index.js';

// In text heights, between a label and the name below it.
const MAX_LABEL_GAP = 1.8;
// A label further into the text than this is part of a sentence about something else.
const MAX_LABEL_OFFSET = 36;
const MAX_NAME_WORD_COUNT = 8;

// Factors of an unlabelled candidate's prominence.
const CUISINE_FACTOR = 1.3;
const ITEM_COUNT_FACTOR = 1.5;
const ABOVE_ITEMS_FACTOR = 1.5;

function isCandidate(phrase) {
  return (
    isPossibleName(phrase) &&
    phrase.freeWordCount <= MAX_NAME_WORD_COUNT &&
    !hasClearDay(phrase) &&
    phrase.status === null &&
    !hasTerm(phrase.text, 'personLabel') &&
    !phrase.text.endsWith('?')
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

function findProminentName(lines, phrases) {
  const firstItemLine = lines.find(
    (line) => line.phrases.some(hasPrice) && line.phrases.some(({ freeWordCount }) => freeWordCount > 0),
  );
  const candidates = lines
    .filter((line) => !line.phrases.some(hasPrice))
    .flatMap((line) =>
      line.phrases.filter((phrase) => isCandidate(phrase) && !isPersonName(phrase, line, phrases)),
    );

  const scoredCandidates = candidates.map((phrase) => {
    const hasItemCount = phrases.some((other) => other.isItemCount && isDirectlyBelow(phrase, other));
    const isAboveItems = !firstItemLine || phrase.top < firstItemLine.top;
    const factor =
      (inferCuisine(phrase.text) ? CUISINE_FACTOR : 1) *
      (hasItemCount ? ITEM_COUNT_FACTOR : 1) *
      (isAboveItems ? ABOVE_ITEMS_FACTOR : 1);
    return { phrase, isAboveItems, hasItemCount, score: getProminence(phrase) * factor };
  });
  return findBest(
    scoredCandidates.filter((c) => c.isAboveItems || c.hasItemCount),
    ({ score }) => score,
  )?.phrase;
}

/** Returns the restaurant of a receipt: the labelled name, or else the most prominent free text. */
export function findRestaurant(lines, imageWidth) {
  const phrases = listPhrases(lines);
  const labelledName = phrases.map((phrase) => findLabelledName(phrase, phrases)).find(Boolean);
  if (labelledName) return joinNameParts(findNameParts(labelledName, phrases, { imageWidth }));

  const prominentName = findProminentName(lines, phrases);
  const names = phrases.filter(isCandidate).map((phrase) => findNameParts(phrase, phrases, { imageWidth }));
  const parts = names.find((name) => name.includes(prominentName));
  return parts ? joinNameParts(parts) : null;
}
