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

function findNearestTemplate(shape, templates) {
  const similarities = templates.map((template) => compareShapes(shape, template.shape));
  const index = findMaxIndex(similarities);
  return { text: templates[index].text, similarity: similarities[index] };
}

/** `margin` is the lead of the most similar symbol over the most similar other character. */
function findNearestSymbol(glyphInk, width, templates) {
  const shape = describeShape(
    cropBitmap(glyphInk, { left: 0, top: 0, right: width, bottom: glyphInk.height }),
  );
  const symbol = findNearestTemplate(shape, templates.symbols);
  const other = findNearestTemplate(shape, templates.others);
  return { ...symbol, width, margin: symbol.similarity - other.similarity };
}

/**
 * Finds the currency symbol that a glyph is, or starts with.
 *
 * @returns {{ text: string, width: number, isClear: boolean } | null} `width` is the symbol's, in pixels.
 */
export function matchCurrencySymbol(glyphInk, templates) {
  const [{ text, width, similarity, margin }] = listSymbolWidths(glyphInk)
    .map((symbolWidth) => findNearestSymbol(glyphInk, symbolWidth, templates))
    .sort((first, second) => second.similarity - first.similarity);
  if (margin <= 0 || similarity + margin < MIN_SIMILARITY_PLUS_MARGIN) return null;
  return { text, width, isClear: margin >= MIN_CLEAR_MARGIN };
}
