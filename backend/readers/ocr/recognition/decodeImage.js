import { openImage } from '../../../app/images/openImage.js';

// Larger images are scaled down to fit, which bounds the work for one image.
const MAX_WIDTH = 2560;
const MAX_HEIGHT = 32_000;

const MIN_SIDE_LENGTH = 32;

/** Decodes an uploaded file to a gray bitmap. Resolves to null when it is damaged, unsupported or tiny. */
export async function decodeImage(image) {
  try {
    const { data, info } = await openImage(image)
      .resize(MAX_WIDTH, MAX_HEIGHT, { fit: 'inside', withoutEnlargement: true })
      // Both dark and light text on a transparent background stay visible against this gray.
      .flatten({ background: '#bbbbbb' })
      .grayscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    if (Math.min(info.width, info.height) < MIN_SIDE_LENGTH) return null;
    return { pixels: data, width: info.width, height: info.height };
  } catch {
    return null;
  }
}
