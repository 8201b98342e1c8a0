// The entry of each pool thread. It loads the models once; Piscina calls the exports by name.
import { findIngredientsInText } from '@doughkeep/core/recipes';
import { parseScreenshot } from '../parser/index.js';
import { throwIfCancelled } from './cancellationFlag.js';
import { createTextRecognizer } from './createTextRecognizer.js';

// Photos yield much garbled text, which could spell an ingredient by chance.
const MIN_LABEL_CONFIDENCE = 0.75;

const { recognizeText } = await createTextRecognizer();

/** Returns only once this module, and so the models, have loaded. */
export function confirmStartup() {}

export async function readOrders({ image, options, cancellationFlag }) {
  const screenshot = await recognizeText(image, () => throwIfCancelled(cancellationFlag));
  return screenshot ? parseScreenshot(screenshot, options) : { orders: [], failureCode: 'unreadable' };
}

/** Finds only what labels spell out. Unlabeled food needs a vision model. */
export async function readIngredients({ image, cancellationFlag }) {
  const photo = await recognizeText(image, () => throwIfCancelled(cancellationFlag));
  if (!photo) return { ingredients: [], failureCode: 'unreadable' };
  const labels = photo.textBoxes.filter(({ confidence }) => confidence >= MIN_LABEL_CONFIDENCE);
  return { ingredients: findIngredientsInText(labels.map(({ text }) => text)), failureCode: null };
}
