import sharp from 'sharp';
import { openImage } from '../../app/images/openImage.js';

const MAX_WIDTH = 1600;
const MAX_HEIGHT = 24_000;

// A provider shrinks each image to a few megapixels, which makes a whole scrolling capture illegible.
const TILE_HEIGHT = 3200;
const TILE_OVERLAP = 200;

async function decodeImage(image) {
  try {
    return await openImage(image)
      .resize({ width: MAX_WIDTH, height: MAX_HEIGHT, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .raw()
      .toBuffer({ resolveWithObject: true });
  } catch {
    return null;
  }
}

function listTileRegions({ width, height }) {
  const stride = TILE_HEIGHT - TILE_OVERLAP;
  const tileCount = Math.max(Math.ceil((height - TILE_OVERLAP) / stride), 1);
  return Array.from({ length: tileCount }, (_, tileIndex) => {
    const top = tileIndex * stride;
    return { left: 0, top, width, height: Math.min(TILE_HEIGHT, height - top) };
  });
}

async function encodeTile({ data, info }, region) {
  const jpeg = await sharp(data, { raw: info }).extract(region).jpeg({ quality: 85 }).toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/**
 * Re-encodes the pixels of `image`, so that no metadata such as a location reaches the provider.
 * @returns {Promise<string[] | null>} JPEG data URLs from top to bottom, or null when `image` is undecodable.
 */
export async function encodeImageTiles(image) {
  const bitmap = await decodeImage(image);
  if (!bitmap) return null;
  return Promise.all(listTileRegions(bitmap.info).map((region) => encodeTile(bitmap, region)));
}
