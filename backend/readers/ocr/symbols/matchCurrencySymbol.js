import { cropBitmap } from '../recognition/bitmap.js';
import { findMaxIndex } from '../recognition/statistics.js';
import { compareShapes, describeShape } from './describeShape.js';

// A blurred symbol is less similar to its templates, and makes up for that with its margin.
const MIN_SIMILARITY_PLUS_MARGIN = 0.92;
const MIN_CLEAR_MARGIN = 0.02;

// A wider glyph may be a symbol that touches its digits, so its leading part is tried at these aspect ratios.
const MAX_SINGLE_ASPECT_RATIO = 1.05;
const LEADING_ASPECT_RATIOS = [0.55, 0.7, 0.85];
// The widest symbol is the won sign.
const MAX_SYMBOL_ASPECT_RATIO = 1.5;

function listSymbolWidths({ width, height }) {
  if (width <= MAX_SINGLE_ASPECT_RATIO * height) return [width];
  const leadingWidths = LEADING_ASPECT_RATIOS.map((ratio) => Math.ceil(ratio * height));
  return width <= MAX_SYMBOL_ASPECT_RATIO * height ? [...leadingWidths, width] : leadingWidths;
}

function findNearestSymbol(glyphInk, width, symbols) {
  const shape = describeShape(
    cropBitmap(glyphInk, { left: 0, top: 0, right: width, bottom: glyphInk.height }),
  );
  const similarities = symbols.map((symbol) => compareShapes(shape, symbol.shape));
  const index = findMaxIndex(similarities);
  return { text: symbols[index].text, similarity: similarities[index], shape, width };
}

/**
 * Finds the currency symbol that a glyph is, or starts with.
 *
 * @returns {{ text: string, width: number, isClear: boolean } | null} `width` is the symbol's, in pixels.
 */
export function matchCurrencySymbol(glyphInk, { symbols, others }) {
  const [{ text, similarity, shape, width }] = listSymbolWidths(glyphInk)
    .map((symbolWidth) => findNearestSymbol(glyphInk, symbolWidth, symbols))
    .sort((first, second) => second.similarity - first.similarity);

  // The margin is the symbol's lead over another character. Most glyphs are digits, which fail early.
  const measureMargin = (other) => similarity - compareShapes(shape, other.shape);
  const minMargin = Math.max(0, MIN_SIMILARITY_PLUS_MARGIN - similarity);
  if (others.some((other) => measureMargin(other) <= minMargin)) return null;
  return { text, width, isClear: others.every((other) => measureMargin(other) >= MIN_CLEAR_MARGIN) };
}
