// A histogram of oriented gradients: which way a glyph's outline faces in each cell of a coarse grid.
// It changes little with size, weight or typeface.
import { cropBitmap, measureGradient } from '../recognition/bitmap.js';
import { mergeBoxes } from '../recognition/boxes.js';
import { INK_THRESHOLD } from '../recognition/extractInk.js';
import { findComponents } from '../recognition/findComponents.js';

const COLUMN_COUNT = 4;
const ROW_COUNT = 7;
const DIRECTION_COUNT = 8;

/** Returns the share of a fractional `position` that belongs to `binIndex`, one of its two nearest bins. */
function getBinWeight(position, binIndex) {
  return 1 - Math.abs(position - binIndex);
}

function addGradient(histogram, gridX, gridY, { deltaX, deltaY, magnitude }) {
  const angle = ((Math.atan2(deltaY, deltaX) + Math.PI) / (2 * Math.PI)) * DIRECTION_COUNT;
  for (let row = Math.floor(gridY); row <= Math.ceil(gridY); row += 1) {
    for (let column = Math.floor(gridX); column <= Math.ceil(gridX); column += 1) {
      const cellOffset = (row * COLUMN_COUNT + column) * DIRECTION_COUNT;
      const weight = magnitude * getBinWeight(gridY, row) * getBinWeight(gridX, column);
      for (let direction = Math.floor(angle); direction <= Math.ceil(angle); direction += 1) {
        histogram[cellOffset + (direction % DIRECTION_COUNT)] += weight * getBinWeight(angle, direction);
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
    const gridY = ((y + 1) / (ink.height + 1)) * (ROW_COUNT - 1);
    for (let x = -1; x <= ink.width; x += 1) {
      const gradient = measureGradient(ink, x, y);
      if (gradient.magnitude === 0) continue;
      const gridX = ((x + 1) / (ink.width + 1)) * (COLUMN_COUNT - 1);
      addGradient(histogram, gridX, gridY, gradient);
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
