// glyphTemplates.png is a grid of white glyphs on black: a column for each character, a row for each font.
// backend/dev/renderGlyphTemplates.js draws it.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { cropBitmap } from '../recognition/bitmap.js';
import { isCurrencySymbol } from '../recognition/characters.js';
import { describeShape } from './describeShape.js';

export const TEMPLATES_PATH = fileURLToPath(new URL('glyphTemplates.png', import.meta.url));
export const CELL_SIZE = 44;

/** The currency symbols, then the characters that stand beside numbers and must not be taken for them. */
export const TEMPLATE_CHARACTERS = [...'$£€₹¥₩₱₺₪฿₫', ...'0123456789ABCDEFGHJKLMNPRSTWYZbdfghkptł#%&?'];

/** Resolves `{ symbols, others }`, each an array of `{ text, shape }`. */
export async function loadGlyphTemplates() {
  const { data, info } = await sharp(TEMPLATES_PATH).grayscale().raw().toBuffer({ resolveWithObject: true });
  const grid = { pixels: data, width: info.width, height: info.height };
  const rowTops = Array.from({ length: grid.height / CELL_SIZE }, (_, row) => row * CELL_SIZE);

  const templates = rowTops.flatMap((top) =>
    TEMPLATE_CHARACTERS.map((text, column) => {
      const left = column * CELL_SIZE;
      const cell = cropBitmap(grid, { left, top, right: left + CELL_SIZE, bottom: top + CELL_SIZE });
      return { text, shape: describeShape(cell) };
    }),
  );
  return {
    symbols: templates.filter(isCurrencySymbol),
    others: templates.filter((template) => !isCurrencySymbol(template)),
  };
}
