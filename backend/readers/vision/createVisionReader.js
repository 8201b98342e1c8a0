import { findIngredientsInText } from '@doughkeep/core/recipes';
import { secondsInDay } from 'date-fns/constants';
import { ReaderUnavailableError } from '../../app/images/ReaderUnavailableError.js';
import { consumeLimit } from '../../app/limits/counters.js';
import { buildOrders } from '../parser/index.js';
import { buildOrderDraft } from './buildOrderDraft.js';
import { encodeImageTiles } from './encodeImageTiles.js';
import { INGREDIENTS_PROMPT, ORDERS_PROMPT } from './prompts.js';
import { requestCompletion } from './requestCompletion.js';

/** Leaves 5 s of the app's 30 s request timeout for the upload and the response. */
const DEFAULT_TIMEOUT_MS = 25_000;

/** An OrderReader that sends each image to the OpenAI-compatible endpoint in `vision` (`config.vision`). */
export function createVisionReader({ vision, database, clock, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  async function enforceDailyLimit() {
    const limit = { name: 'vision_requests', maxCount: vision.dailyLimit, windowSeconds: secondsInDay };
    const { isAllowed, retryAfterSeconds } = await consumeLimit(database, {
      limit,
      subject: 'all',
      now: clock.getNow(),
    });
    if (isAllowed) return;
    const message = `VISION_DAILY_LIMIT of ${vision.dailyLimit} requests is reached`;
    throw new ReaderUnavailableError('reader_unavailable', message, { retryAfterSeconds });
  }

  /** Resolves to the output for `prompt`, or to null without a request when `image` is undecodable. */
  async function readImage(image, prompt, signal) {
    const imageUrls = await encodeImageTiles(image);
    if (!imageUrls) return null;
    await enforceDailyLimit();
    return requestCompletion({ ...vision, timeoutMs }, { prompt, imageUrls, signal });
  }

  async function readOrders(image, { signal, ...context }) {
    const output = await readImage(image, ORDERS_PROMPT, signal);
    if (!output) return { orders: [], failureCode: 'unreadable' };
    const drafts = output.orders
      .map((printedOrder) => buildOrderDraft(printedOrder, context.currency))
      .filter(({ restaurant, total }) => restaurant !== null || total !== null);
    const orders = buildOrders(drafts, context);
    return { orders, failureCode: orders.length > 0 ? null : 'not_orders' };
  }

  async function readIngredients(image, { signal }) {
    const output = await readImage(image, INGREDIENTS_PROMPT, signal);
    if (!output) return { ingredients: [], failureCode: 'unreadable' };
    const ingredientIds = output.ingredients.flatMap((name) => findIngredientsInText([name]));
    return { ingredients: [...new Set(ingredientIds)], failureCode: null };
  }

  return {
    providerName: vision.providerName,
    isReady: () => true,
    readOrders,
    readIngredients,
    close: async () => {},
  };
}
