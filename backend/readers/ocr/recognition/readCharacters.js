// Runs the recognition model on one line and decodes its CTC output.
import { assignGlyphs } from './assignGlyphs.js';
import { createBitmap, getRow, resizeBitmap } from './bitmap.js';
import { HOMOGLYPH_GROUPS } from './resolveHomoglyphs.js';
import { findMaxIndex } from './statistics.js';

const INPUT_HEIGHT = 48;
const STEP_WIDTH = 8;
const MARGIN_X = 4;
const MARGIN_Y = 7;

const BLANK = '';

/** Parses the model's dictionary file into the text of each output class. */
export function parseAlphabet(dictionary) {
  return [BLANK, ...dictionary.split('\n').filter(Boolean), ' '];
}

/** Draws `ink` black on white, with a margin. */
async function createModelInput(ink, horizontalScale) {
  const height = INPUT_HEIGHT - 2 * MARGIN_Y;
  const stepCount = Math.ceil((horizontalScale * ink.width * height) / ink.height / STEP_WIDTH);
  const resized = await resizeBitmap(ink, stepCount * STEP_WIDTH, height);
  const input = createBitmap(resized.width + 2 * MARGIN_X, INPUT_HEIGHT);
  for (let y = 0; y < height; y += 1) getRow(input, MARGIN_Y + y).set(getRow(resized, y), MARGIN_X);
  return { ...input, pixels: input.pixels.map((coverage) => 255 - coverage) };
}

/** Hesitating between look-alikes is no sign of a misread glyph, so their probabilities are added. */
function calculateConfidence(classIndex, probabilities, alphabet) {
  const group = HOMOGLYPH_GROUPS.find((homoglyphs) => homoglyphs.includes(alphabet[classIndex]));
  if (!group) return probabilities[classIndex];
  return group.reduce((sum, homoglyph) => sum + probabilities[alphabet.indexOf(homoglyph)], 0);
}

/** Greedy CTC decoding: takes the best class of each step, merges repeats and drops blanks. */
function decodeOutput({ data, dims: [, stepCount, classCount] }, alphabet) {
  const runs = [];
  for (let step = 0; step < stepCount; step += 1) {
    const probabilities = data.subarray(step * classCount, (step + 1) * classCount);
    const classIndex = findMaxIndex(probabilities);
    const text = alphabet[classIndex];
    if (runs.at(-1)?.text !== text) runs.push({ text, startStep: step, confidence: 0 });
    const run = runs.at(-1);
    run.endStep = step + 1;
    run.confidence = Math.max(run.confidence, calculateConfidence(classIndex, probabilities, alphabet));
  }
  return runs.filter((run) => run.text !== BLANK);
}

/** @returns {Promise<import('./characters.js').Character[]>} Left to right, without the spaces. */
export async function readCharacters(line, horizontalScale, { runRecognition, alphabet }) {
  const input = await createModelInput(line.ink, horizontalScale);
  const runs = decodeOutput(await runRecognition(input), alphabet);
  const scale = line.ink.width / (input.width - 2 * MARGIN_X);

  const characters = runs
    .map(({ text, startStep, endStep, confidence }, index) => ({
      text,
      confidence,
      hasSpaceBefore: runs[index - 1]?.text === ' ',
      x: (((startStep + endStep) / 2) * STEP_WIDTH - MARGIN_X) * scale,
    }))
    .filter(({ text }) => text.trim() !== '');
  return assignGlyphs(characters, line, STEP_WIDTH * scale);
}
