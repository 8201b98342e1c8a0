// Positioned text to orders. docs/screenshot-parser.md describes the stages.
import { buildOrders } from './buildOrders.js';
import { flagNonFoodDrafts, isOrderList, isOrderReceipt } from './isOrderScreen.js';
import { parseList } from './list/parseList.js';
import { isReceipt } from './receipt/isReceipt.js';
import { parseReceipt } from './receipt/parseReceipt.js';
import { buildLines, listPhrases } from './text/buildLines.js';
import { findViewport, removeDecoration } from './text/removeDecoration.js';

// This bounds the work for one image. A capture of 200 orders has about half as many.
const MAX_PHRASE_COUNT = 2500;

function readDrafts(lines, viewport) {
  if (isReceipt(lines)) return isOrderReceipt(lines) ? [parseReceipt(lines, viewport.width)] : [];
  const drafts = parseList(lines, viewport);
  return isOrderList(lines, drafts) ? drafts : [];
}

/**
 * @param {{width: number, height: number, textBoxes: object[]}} screenshot Each text box has `text`, `left`,
 *   `top`, `right`, `bottom` and `strokeWidth` in pixels, `confidence` and `contrast` from 0 to 1, and `isCutOff`.
 * @param {{currency: string, locale: string, referenceDate: string}} context
 * @returns {{orders: object[], failureCode: 'unreadable'|'not_orders'|null}}
 */
export function parseScreenshot({ width, height, textBoxes }, context) {
  const lines = buildLines(textBoxes, context.currency);
  const phraseCount = listPhrases(lines).length;
  if (phraseCount === 0 || phraseCount > MAX_PHRASE_COUNT) return { orders: [], failureCode: 'unreadable' };

  const imageSize = { width, height };
  const drafts = readDrafts(removeDecoration(lines, imageSize), findViewport(lines, imageSize));
  const orders = buildOrders(flagNonFoodDrafts(lines, drafts), context);
  return { orders, failureCode: orders.length === 0 ? 'not_orders' : null };
}
