// A histogram of oriented gradients: which way a glyph's outline faces in each cell of a coarse grid.
// It changes little with size, weight or typeface.
import { cropBitmap, measureGradient } from '../recognition/bitmap.js';
import { mergeBoxes } from '../recognition/boxes.js';
import { INK_THRESHOLD } from '../recognition/extractInk.js';
import { findComponents } from '../recognition/findComponents.js';

const COLUMN_COUNT = 4;
const ROW_COUNT = 7;
const DIRECTION_COUNT = 8;

/** Shares a fractional `position` between the two nearest bins. Returns `[binIndex, weight]` pairs. */
function splitBetweenBins(position, binCount) {
  const binIndex = Math.floor(position);
  const weight = position - binIndex;
  return [
    [binIndex % binCount, 1 - weight],
    [(binIndex + 1) % binCount, weight],
  ];
}

function addGradient(histogram, rows, columns, { deltaX, deltaY, magnitude }) {
  const turns = (Math.atan2(deltaY, deltaX) + Math.PI) / (2 * Math.PI);
  for (const [direction, directionWeight] of splitBetweenBins(turns * DIRECTION_COUNT, DIRECTION_COUNT)) {
    for (const [row, rowWeight] of rows) {
      for (const [column, columnWeight] of columns) {
        const index = (row * COLUMN_COUNT + column) * DIRECTION_COUNT + direction;
        histogram[index] += magnitude * directionWeight * rowWeight * columnWeight;
      }
    }
  }
}

/** Describes the glyph in `glyphInk` as a unit vector. Empty margins are ignored. */
export function describeShape(glyphInk) {
  const ink = cropBitmap(glyphInk, mergeBoxes(findComponents(glyphInk, INK_THRESHOLD)));
  const histogram = new Float32Array(ROW_COUNT * COLUMN_COUNT * DIRECTION_COUNT);
  // The outline lies partly outside the crop, so the loops include a border of one pixel.
  for (let y = -1; y <= ink.height; y += 1) {
    const rows = splitBetweenBins(((y + 1) / (ink.height + 1)) * (ROW_COUNT - 1), ROW_COUNT);
    for (let x = -1; x <= ink.width; x += 1) {
      const gradient = measureGradient(ink, x, y);
      if (gradient.magnitude === 0) continue;
      const columns = splitBetweenBins(((x + 1) / (ink.width + 1)) * (COLUMN_COUNT - 1), COLUMN_COUNT);
      addGradient(histogram, rows, columns, gradient);
    }
  }
  const total = histogram.reduce((sum, value) => sum + value, 0);
  return histogram.map((value) => Math.sqrt(value / total));
}

/** Returns the cosine similarity of two shapes: 1 when they are identical. */
export function compareShapes(first, second) {
  let similarity = 0;
  for (let index = 0; index < first.length; index += 1) similarity += first[index] * second[index];
  return similarity;
}
