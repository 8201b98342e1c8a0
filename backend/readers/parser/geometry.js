/** Measurements of text boxes, and of phrases and lines, which have the same edges. */

const MAX_STROKE_RATIO = 1.17;
const MAX_CONTRAST_DIFFERENCE = 0.15;
// Color lowers the contrast of an emphasized name, so contrast counts for less than stroke width.
const CONTRAST_EXPONENT = 0.25;

// In text heights.
const MAX_ALIGNMENT_OFFSET = 0.5;
const MAX_PARAGRAPH_GAP = 1.1;

// Several lines of a wide table.
const MAX_NEIGHBOR_OFFSET = 30;

/** Returns the upper median, or undefined for no values. */
export function calculateMedian(values) {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)];
}

/** Returns the first value with the highest score, or undefined for no values. */
export function findBest(values, calculateScore) {
  const scores = values.map(calculateScore);
  return values[scores.indexOf(Math.max(...scores))];
}

export function getHeight({ top, bottom }) {
  return bottom - top;
}

export function getMiddle({ top, bottom }) {
  return (top + bottom) / 2;
}

export function getGap(upper, lower) {
  return lower.top - upper.bottom;
}

/** Grows with the text's weight, size and contrast. */
export function getProminence({ strokeWidth, contrast }) {
  return strokeWidth * contrast ** CONTRAST_EXPONENT;
}

export function isSameStyle(first, second) {
  const strokeWidths = [first.strokeWidth, second.strokeWidth];
  return (
    Math.max(...strokeWidths) <= Math.min(...strokeWidths) * MAX_STROKE_RATIO &&
    Math.abs(first.contrast - second.contrast) <= MAX_CONTRAST_DIFFERENCE
  );
}

const ALIGNMENT_POSITIONS = {
  left: ({ left }) => left,
  center: ({ left, right }) => (left + right) / 2,
  right: ({ right }) => right,
};

export const ALIGNMENTS = Object.keys(ALIGNMENT_POSITIONS);

export function isAligned(first, second, alignments = ALIGNMENTS) {
  const tolerance = MAX_ALIGNMENT_OFFSET * Math.max(getHeight(first), getHeight(second));
  return alignments.some((alignment) => {
    const getPosition = ALIGNMENT_POSITIONS[alignment];
    return Math.abs(getPosition(first) - getPosition(second)) <= tolerance;
  });
}

/** Tests whether `lower` stands where the next line of the paragraph of `upper` would. */
export function isDirectlyBelow(upper, lower) {
  const maxGap = MAX_PARAGRAPH_GAP * Math.max(getHeight(upper), getHeight(lower));
  return lower.top > getMiddle(upper) && getGap(upper, lower) <= maxGap && isAligned(upper, lower);
}

export function isBeside(first, second) {
  return first.top < second.bottom && second.top < first.bottom;
}

/**
 * Returns the part of `boxes`, which run from top to bottom, around the middle of `box`. Searching only this
 * part keeps the work for each box constant on a tall capture.
 */
export function listNeighbors(boxes, box) {
  let lowIndex = 0;
  let highIndex = boxes.length;
  while (lowIndex < highIndex) {
    const index = Math.floor((lowIndex + highIndex) / 2);
    if (getMiddle(boxes[index]) < getMiddle(box)) lowIndex = index + 1;
    else highIndex = index;
  }
  return boxes.slice(Math.max(0, lowIndex - MAX_NEIGHBOR_OFFSET), lowIndex + MAX_NEIGHBOR_OFFSET);
}
