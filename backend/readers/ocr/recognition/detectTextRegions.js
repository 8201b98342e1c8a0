// The detection model marks the core of each text line: a band through its middle, about half its height.
import { createBitmap, cropBitmap, getRow, resizeBitmap } from './bitmap.js';
import { getHeight, getWidth } from './boxes.js';
import { findComponents } from './findComponents.js';
import { calculateQuantile } from './statistics.js';

// All lengths are in pixels of the model's input, whose sides must be multiples of MODEL_STRIDE.
const MODEL_STRIDE = 32;
const PHONE_WIDTH = 480;
const SMALL_TEXT_WIDTH = 1280;
const SMALL_TEXT_CORE_HEIGHT = 6;
const MIN_CORE_SIZE = 3;
const MIN_TEXT_PROBABILITY = 0.3;

const TILE_HEIGHT = 512;
const TILE_MARGIN = 32;

const MAX_REPEATED_ROWS = 6;
const ROW_NOISE_LEVEL = 12;

function roundUpToStride(length) {
  return Math.ceil(length / MODEL_STRIDE) * MODEL_STRIDE;
}

function isRepeatedRow(bitmap, y) {
  const previousRow = getRow(bitmap, y - 1);
  return getRow(bitmap, y).every((value, x) => Math.abs(value - previousRow[x]) <= ROW_NOISE_LEVEL);
}

/** Shortens the empty space between lines, which the model would spend as much time on as on text. */
function removeRepeatedRows(bitmap) {
  const sourceRows = [0];
  let repeatCount = 0;
  for (let y = 1; y < bitmap.height; y += 1) {
    repeatCount = isRepeatedRow(bitmap, y) ? repeatCount + 1 : 0;
    if (repeatCount <= MAX_REPEATED_ROWS) sourceRows.push(y);
  }
  while (sourceRows.length % MODEL_STRIDE !== 0) sourceRows.push(bitmap.height - 1);

  const compacted = createBitmap(bitmap.width, sourceRows.length);
  sourceRows.forEach((sourceRow, y) => getRow(compacted, y).set(getRow(bitmap, sourceRow)));
  return { compacted, sourceRows };
}

/**
 * Runs the model tile by tile, so that memory does not grow with the image's height. The tiles fill one mask
 * before any region is formed, so a line across a tile boundary is neither lost nor doubled.
 */
async function createTextMask(bitmap, runDetection) {
  const { width, height } = bitmap;
  const mask = createBitmap(width, height);
  for (let tileTop = 0; tileTop < height; tileTop += TILE_HEIGHT) {
    const tileBottom = Math.min(height, tileTop + TILE_HEIGHT);
    const top = Math.max(0, tileTop - TILE_MARGIN);
    const bottom = Math.min(height, tileBottom + TILE_MARGIN);
    const { data } = await runDetection(cropBitmap(bitmap, { left: 0, top, right: width, bottom }));
    for (let index = tileTop * width; index < tileBottom * width; index += 1) {
      mask.pixels[index] = data[index - top * width] >= MIN_TEXT_PROBABILITY ? 1 : 0;
    }
  }
  return mask;
}

async function detectAtWidth(bitmap, width, runDetection) {
  const scale = bitmap.width / width;
  const resized = await resizeBitmap(bitmap, width, Math.ceil(bitmap.height / scale));
  const { compacted, sourceRows } = removeRepeatedRows(resized);
  const rowScale = bitmap.height / resized.height;

  return findComponents(await createTextMask(compacted, runDetection), 1)
    .filter((core) => Math.min(getWidth(core), getHeight(core)) >= MIN_CORE_SIZE)
    .map((core) => ({
      left: core.left * scale,
      top: sourceRows[core.top] * rowScale,
      right: core.right * scale,
      bottom: (sourceRows[core.bottom - 1] + 1) * rowScale,
    }));
}

/**
 * Finds the cores of the text lines, top to bottom. A portrait image is tried at PHONE_WIDTH first, and
 * again at a higher resolution only when its text is small, as on a desktop page.
 *
 * @returns {Promise<import('./boxes.js').Box[]>}
 */
export async function detectTextRegions(bitmap, runDetection) {
  const fullWidth = Math.min(SMALL_TEXT_WIDTH, roundUpToStride(bitmap.width));
  if (bitmap.height > bitmap.width && fullWidth > PHONE_WIDTH) {
    const regions = await detectAtWidth(bitmap, PHONE_WIDTH, runDetection);
    const medianHeight = calculateQuantile(regions.map(getHeight), 0.5) ?? 0;
    if ((medianHeight * PHONE_WIDTH) / bitmap.width >= SMALL_TEXT_CORE_HEIGHT) return regions;
  }
  return detectAtWidth(bitmap, fullWidth, runDetection);
}
