// Turns the surroundings of a detected region into ink coverage: 0 is background and 255 is solid text,
// whatever the colors. Later steps therefore see no dark mode, no colored button and little JPEG noise.
import { cropBitmap, getRow } from './bitmap.js';
import { expandBox, getHeight, translateBox } from './boxes.js';

/** The coverage from which a pixel counts as part of a glyph. */
export const INK_THRESHOLD = 100;

// Margins around the region, as multiples of its height.
const BACKGROUND_MARGIN = 0.75;
const SEARCH_MARGIN_X = 3;
const SEARCH_MARGIN_Y = 1.4;

const OUTLIER_FRACTION = 0.02;

// Fractions of the region's contrast.
const NOISE_FRACTION = 0.1;
const MIN_FAINT_FRACTION = 0.15;
const MAX_FAINT_FRACTION = 0.8;

// Clips the noise at both ends of the range.
const COVERAGE_GAIN = 255 / (1 - 2 * NOISE_FRACTION);

// Multiples of the region's height.
const MIN_WORD_GAP = 0.35;
const MIN_RULE_LENGTH = 5;

/** Returns the gray level at each of `fractions` (0-1) of the sorted pixels of `box`. */
function measureLevels(bitmap, box, fractions) {
  const { pixels } = cropBitmap(bitmap, box);
  const cumulativeCounts = new Uint32Array(256);
  for (const level of pixels) cumulativeCounts[level] += 1;
  for (let level = 1; level < 256; level += 1) cumulativeCounts[level] += cumulativeCounts[level - 1];
  return fractions.map((fraction) =>
    cumulativeCounts.findIndex((count) => count >= fraction * pixels.length),
  );
}

/** Returns how far each pixel lies from `background` in the direction of the text. */
function subtractBackground(bitmap, background, isDarkText) {
  const direction = isDarkText ? -1 : 1;
  const pixels = new Uint8ClampedArray(bitmap.pixels.length);
  for (let index = 0; index < pixels.length; index += 1) {
    pixels[index] = direction * (bitmap.pixels[index] - background);
  }
  return { ...bitmap, pixels };
}

/** Returns the column ranges of the words in the `core` rows, each with the `peak` of its pixels. */
function findWords(difference, core, minPeak) {
  const words = [];
  for (let x = 0; x < difference.width; x += 1) {
    let peak = 0;
    for (let y = core.top; y < core.bottom; y += 1) {
      peak = Math.max(peak, difference.pixels[y * difference.width + x]);
    }
    if (peak < minPeak) continue;
    const word = words.at(-1);
    if (word && x - word.right < MIN_WORD_GAP * getHeight(core)) {
      word.right = x + 1;
      word.peak = Math.max(word.peak, peak);
    } else {
      words.push({ left: x, right: x + 1, peak });
    }
  }
  return words;
}

/** Joins neighboring faint words, since a wide letter such as "D" can split into pieces too narrow to count. */
function findFaintRuns(words, contrast, height) {
  const runs = [];
  words.forEach((word, index) => {
    if (word.peak >= MAX_FAINT_FRACTION * contrast) return;
    const run = runs.at(-1);
    const previousWord = words[index - 1];
    if (run?.includes(previousWord) && word.left - previousWord.right < height) run.push(word);
    else runs.push([word]);
  });
  return runs.filter((run) => run.at(-1).right - run[0].left >= height);
}

/** A faint word, such as the gray old price beside a black new one, is scaled by its own contrast. */
function convertToCoverage(difference, core, contrast) {
  const columnContrasts = new Uint8Array(difference.width).fill(contrast);
  const words = findWords(difference, core, MIN_FAINT_FRACTION * contrast);
  for (const run of findFaintRuns(words, contrast, getHeight(core))) {
    columnContrasts.fill(Math.max(...run.map(({ peak }) => peak)), run[0].left, run.at(-1).right);
  }
  const pixels = new Uint8ClampedArray(difference.pixels.length);
  for (let rowStart = 0; rowStart < pixels.length; rowStart += difference.width) {
    for (let x = 0; x < difference.width; x += 1) {
      const fraction = difference.pixels[rowStart + x] / columnContrasts[x];
      pixels[rowStart + x] = (fraction - NOISE_FRACTION) * COVERAGE_GAIN;
    }
  }
  return { ...difference, pixels };
}

/**
 * Erases underlines and table borders, which would join the glyphs that they touch. A strike lies in `core`
 * and stays. So does the page around a button, which reaches the border of `ink`.
 */
function eraseRules(ink, core) {
  for (let y = 0; y < ink.height; y += 1) {
    if (y >= core.top && y < core.bottom) continue;
    const row = getRow(ink, y);
    const borderRow = getRow(ink, y < core.top ? 0 : ink.height - 1);
    let runStart = 0;
    for (let x = 0; x <= ink.width; x += 1) {
      if (x < ink.width && row[x] >= INK_THRESHOLD / 2) continue;
      const isLong = x - runStart >= MIN_RULE_LENGTH * getHeight(core);
      if (isLong && borderRow.subarray(runStart, x).includes(0)) row.fill(0, runStart, x);
      runStart = x + 1;
    }
  }
}

/**
 * @returns {{ ink: import('./bitmap.js').Bitmap, area: import('./boxes.js').Box, contrast: number }}
 *   `area` locates `ink` in `bitmap`. `contrast` is the distance between the text and background levels, 0-1.
 */
export function extractInk(bitmap, region) {
  const height = getHeight(region);
  const surroundings = expandBox(region, BACKGROUND_MARGIN * height, BACKGROUND_MARGIN * height, bitmap);
  const [background] = measureLevels(bitmap, surroundings, [0.5]);
  const core = expandBox(region, 0, 0, bitmap);
  const [darkest, lightest] = measureLevels(bitmap, core, [OUTLIER_FRACTION, 1 - OUTLIER_FRACTION]);
  const isDarkText = background - darkest > lightest - background;
  const contrast = isDarkText ? background - darkest : lightest - background;

  const area = expandBox(region, SEARCH_MARGIN_X * height, SEARCH_MARGIN_Y * height, bitmap);
  const difference = subtractBackground(cropBitmap(bitmap, area), background, isDarkText);
  const coreInArea = translateBox(core, -area.left, -area.top);
  const ink = convertToCoverage(difference, coreInArea, contrast);
  eraseRules(ink, coreInArea);
  return { ink, area, contrast: contrast / 255 };
}
