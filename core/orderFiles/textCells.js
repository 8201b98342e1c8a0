import { MAX_RESTAURANT_LENGTH } from '../orders/index.js';
import { foldText } from '../text/index.js';

// Text that a spreadsheet would run as a formula, or that reading it back would unescape, trim or take for NULL.
const ESCAPE_PATTERN = /^[=+\-@＝＋－＠'\\\s]|\s$/;
const COMPLETED_PATTERN = /^(completed?|delivered|fulfilled|pickedup)$/;
const CANCELLED_PATTERN = /cancel|unfulfilled|fail|refund|reject/;

/** Reduces a header, keyword or name to folded letters and digits: "Order_ID " becomes "orderid". */
export function toComparisonKey(text) {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns a name from a service's export as one line of composed characters, or null when it is blank. */
export function parseName(text) {
  const name = text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return name.slice(0, MAX_RESTAURANT_LENGTH) || null;
}

/** Returns "completed", "cancelled", or null for an unknown status. */
export function parseStatus(text) {
  const keyword = toComparisonKey(text);
  if (COMPLETED_PATTERN.test(keyword)) return 'completed';
  return CANCELLED_PATTERN.test(keyword) ? 'cancelled' : null;
}

/** Prefixes an apostrophe where a spreadsheet needs one to keep `text` as text. */
export function escapeText(text) {
  return ESCAPE_PATTERN.test(text) ? `'${text}` : text;
}

/** Reverses escapeText. */
export function unescapeText(cell) {
  return cell.startsWith("'") && ESCAPE_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell.trim();
}
