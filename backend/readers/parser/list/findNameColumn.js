/** A list prints every restaurant in one style and column: the most prominent that recurs once per order. */
import { inferCuisine } from '@doughkeep/core/cuisines';
import {
  ALIGNMENTS,
  calculateMedian,
  findBest,
  getGap,
  getProminence,
  isAligned,
  isSameStyle,
} from '../geometry.js';
import { listPhrases } from '../text/buildLines.js';
import { hasClearDay, hasPrice, isPossibleName } from '../text/phraseQueries.js';
import { isOnlyTerm } from '../vocabulary/index.js';

// Relative to the screen's median. Beyond it, heavier text is a title and no likelier to be a name.
const MAX_RELATIVE_PROMINENCE = 1.9;

// A style that recurs in every row occurs among the first candidates.
const MAX_SAMPLE_COUNT = 80;

// Factors of a column's score. Each marks something that is more typical of buttons than of names.
const REPEATED_TEXT_FACTOR = 0.72;
const RIGHT_HALF_FACTOR = 0.85;
const ALIGNMENT_FACTORS = { left: 1, center: 0.85, right: 0.85 };

// Most rows start with the name, so text below the widest gaps outweighs slightly heavier text.
const ROW_START_FACTOR = 1.35;
// As a fraction of the gap between rows.
const MIN_ROW_START_GAP = 0.9;

function estimateOrderCount(phrases) {
  const counts = [hasClearDay, hasPrice, ({ status }) => status].map(
    (predicate) => phrases.filter(predicate).length,
  );
  return Math.max(1, calculateMedian(counts));
}

/** Returns the set of phrases on the lines below the `orderCount` widest gaps. */
function findRowStarts(lines, orderCount) {
  const gaps = lines.map((line, index) => (index === 0 ? Infinity : getGap(lines[index - 1], line)));
  const rowGap = gaps.toSorted((first, second) => second - first)[orderCount - 1];
  return new Set(listPhrases(lines.filter((_, index) => gaps[index] >= rowGap * MIN_ROW_START_GAP)));
}

function calculateRowStartFactor({ members }, rowStarts) {
  const startCount = members.filter((member) => rowStarts.has(member)).length;
  return startCount > 1 && startCount >= members.length / 2 ? ROW_START_FACTOR : 1;
}

function buildColumn(sample, candidates, alignment) {
  const members = candidates.filter(
    (other) => isSameStyle(sample, other) && isAligned(sample, other, [alignment]),
  );
  return { members, alignment };
}

function calculatePenaltyFactor({ members, alignment }, imageWidth) {
  const [{ text }] = members;
  const isRepeatedText =
    members.length > 1 && members.every((member) => member.text === text) && !inferCuisine(text);
  const isInRightHalf = members.every(({ left }) => left > imageWidth / 2);
  return (
    ALIGNMENT_FACTORS[alignment] *
    (isRepeatedText ? REPEATED_TEXT_FACTOR : 1) *
    (isInRightHalf ? RIGHT_HALF_FACTOR : 1)
  );
}

/** Returns the phrases, from top to bottom, that have the style and the position of a restaurant's name. */
export function findNameColumn(lines, imageWidth) {
  const phrases = listPhrases(lines);
  const candidates = phrases.filter((phrase) => isPossibleName(phrase) && !hasClearDay(phrase));
  if (candidates.length === 0) return [];
  const orderCount = estimateOrderCount(phrases);
  const labeledNames = candidates.filter(
    ({ text }) => text.includes(':') && isOnlyTerm(text.split(':')[0], 'restaurantLabel'),
  );
  if (labeledNames.length > orderCount / 2) return labeledNames;

  const rowStarts = findRowStarts(lines, orderCount);
  const maxProminence = MAX_RELATIVE_PROMINENCE * calculateMedian(phrases.map(getProminence));

  const columns = ALIGNMENTS.flatMap((alignment) =>
    candidates.slice(0, MAX_SAMPLE_COUNT).map((sample) => buildColumn(sample, candidates, alignment)),
  );
  const { members, alignment } = findBest(columns, (column) => {
    const prominence = Math.min(maxProminence, calculateMedian(column.members.map(getProminence)));
    const coverage = Math.min(1, new Set(column.members.map(({ top }) => top)).size / orderCount);
    const factor = calculatePenaltyFactor(column, imageWidth) * calculateRowStartFactor(column, rowStarts);
    return prominence * Math.sqrt(coverage) * factor;
  });

  // Regrouping around the typical member recovers names that an atypical sample left out.
  const strokeWidth = calculateMedian(members.map((member) => member.strokeWidth));
  const typicalMember = members.find((member) => member.strokeWidth === strokeWidth);
  const typicalColumn = buildColumn(typicalMember, candidates, alignment);
  return phrases.filter((phrase) => members.includes(phrase) || typicalColumn.members.includes(phrase));
}
