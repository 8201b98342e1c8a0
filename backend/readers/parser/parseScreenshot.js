// Positioned text to orders. docs/screenshot-parser.md describes the stages.
import { buildOrders } from './buildOrders.js';
import { isOrderScreen, isReceipt } from './classifyScreen.js';
import { parseList } from './list/parseList.js';
import { parseReceipt } from './receipt/parseReceipt.js';
import { buildLines } from './text/buildLines.js';
import { removeDecoration } from './text/removeDecoration.js';

/**
 * @param {{width: number, height: number, textBoxes: object[]}} screenshot Each text box has `text`, `left`,
 *   `top`, `right`, `bottom` and `strokeWidth` in pixels, `confidence` and `contrast` from 0 to 1, and `isCutOff`.
 * @param {{currency: string, locale: string, referenceDate: string}} context
 * @returns {{orders: object[], failureCode: 'unreadable'|'not_orders'|null}}
 */
export function parseScreenshot({ width, height, textBoxes }, context) {
  const allLines = buildLines(textBoxes, context.currency);
  if (allLines.length === 0) return { orders: [], failureCode: 'unreadable' };

  const lines = removeDecoration(allLines, { width, height });
  const drafts = isReceipt(lines) ? [parseReceipt(lines, width)] : parseList(lines, width);
  if (drafts.length === 0 || !isOrderScreen(lines, drafts)) return { orders: [], failureCode: 'not_orders' };
  return { orders: buildOrders(drafts, context), failureCode: null };
}
