// Uploads are untrusted, so every decoder except JPEG, PNG and WebP is disabled for the whole process.
import sharp from 'sharp';
import { MAX_IMAGE_PIXELS } from './limits.js';

sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });

// The operation cache would keep uploaded images in memory after their request ends.
sharp.cache(false);

/** Returns a sharp pipeline of the upright image. Its output rejects when `image` cannot be decoded. */
export function openImage(image) {
  return sharp(image, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_IMAGE_PIXELS });
}

/** Reads the pixel count from the header alone. Resolves to null when `image` has no valid header. */
export async function readPixelCount(image) {
  try {
    const { width, height } = await sharp(image, { limitInputPixels: false }).metadata();
    return width * height;
  } catch {
    return null;
  }
}
