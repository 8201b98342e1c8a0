import sharp from 'sharp';
import { getHeight, getWidth } from './boxes.js';

/** @typedef {{ pixels: Uint8Array, width: number, height: number }} Bitmap One byte a pixel, row by row. */

export function createBitmap(width, height) {
  return { pixels: new Uint8Array(width * height), width, height };
}

/** Returns a view of row `y`, not a copy. */
export function getRow({ pixels, width }, y) {
  return pixels.subarray(y * width, (y + 1) * width);
}

/** Returns 0 outside the bitmap. */
export function getPixel({ pixels, width, height }, x, y) {
  return x < 0 || y < 0 || x >= width || y >= height ? 0 : pixels[y * width + x];
}

/** Copies the pixels of `box`, which must lie inside `bitmap`. */
export function cropBitmap(bitmap, box) {
  const crop = createBitmap(getWidth(box), getHeight(box));
  for (let y = 0; y < crop.height; y += 1) {
    getRow(crop, y).set(getRow(bitmap, box.top + y).subarray(box.left, box.right));
  }
  return crop;
}

/** Stretches `bitmap` to exactly `width` by `height`. */
export async function resizeBitmap(bitmap, width, height) {
  const pixels = await sharp(bitmap.pixels, {
    raw: { width: bitmap.width, height: bitmap.height, channels: 1 },
  })
    .resize(width, height, { fit: 'fill' })
    .toColourspace('b-w')
    .raw()
    .toBuffer();
  return { pixels, width, height };
}

/** Returns the change of value per pixel at (`x`, `y`), by central differences. */
export function measureGradient(bitmap, x, y) {
  const deltaX = (getPixel(bitmap, x + 1, y) - getPixel(bitmap, x - 1, y)) / 2;
  const deltaY = (getPixel(bitmap, x, y + 1) - getPixel(bitmap, x, y - 1)) / 2;
  return { deltaX, deltaY, magnitude: Math.sqrt(deltaX * deltaX + deltaY * deltaY) };
}
