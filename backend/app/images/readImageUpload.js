// Uploads are held in memory only. Nothing here writes or logs an image or its file name.
import { HttpError } from '../errors.js';
import {
  BYTES_PER_MEGABYTE,
  MAX_IMAGE_MEGABYTES,
  MAX_IMAGE_PIXELS,
  MAX_REQUEST_MEGABYTES,
} from './limits.js';
import { readPixelCount } from './openImage.js';

const PART_LIMITS = { fileSize: MAX_IMAGE_MEGABYTES * BYTES_PER_MEGABYTE, fields: 10, fieldSize: 200 };

async function readParts(request, { fieldName, maxImageCount }) {
  const images = [];
  const fields = {};
  let totalBytes = 0;

  for await (const part of request.parts({ limits: PART_LIMITS })) {
    if (part.type === 'field') {
      fields[part.fieldname] = part.value;
      continue;
    }
    if (part.fieldname !== fieldName) {
      throw new HttpError(400, 'invalid_request', `Files must be sent in the field ${fieldName}`);
    }
    if (images.length === maxImageCount) {
      throw new HttpError(413, 'too_many_images', `The file count of ${fieldName} exceeds ${maxImageCount}`);
    }
    const image = await part.toBuffer();
    totalBytes += image.length;
    if (totalBytes > MAX_REQUEST_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new HttpError(413, 'request_too_large', `The images exceed ${MAX_REQUEST_MEGABYTES} MB in total`);
    }
    images.push(image);
  }
  return { images, fields };
}

function convertToHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    return new HttpError(413, 'image_too_large', `An image exceeds ${MAX_IMAGE_MEGABYTES} MB`);
  }
  return new HttpError(400, 'invalid_request', `The multipart body is invalid: ${error.message}`);
}

async function assertPixelLimit(image) {
  const pixelCount = await readPixelCount(image);
  if (pixelCount !== null && pixelCount > MAX_IMAGE_PIXELS) {
    const message = `An image must have at most ${MAX_IMAGE_PIXELS} pixels, received ${pixelCount}`;
    throw new HttpError(413, 'image_too_large', message);
  }
}

/**
 * Reads the multipart body of a route inside `imageRoutes`, and applies the size and rate limits.
 * A file that is not an image passes: the reader reports it as unreadable, and the other images still count.
 *
 * @param {import('fastify').FastifyRequest} request
 * @param {{ fieldName: string, maxImageCount: number }} options
 * @returns {Promise<{ images: Buffer[], fields: Record<string, unknown> }>}
 */
export async function readImageUpload(request, options) {
  if (!request.isMultipart()) {
    throw new HttpError(415, 'unsupported_media_type', 'Content-Type must be multipart/form-data');
  }
  const upload = await readParts(request, options).catch((error) => {
    // Discard the rest of the body: some clients read no response until they have sent all of it.
    request.raw.unpipe().resume();
    throw convertToHttpError(error);
  });
  if (upload.images.length === 0) {
    throw new HttpError(400, 'invalid_request', `${options.fieldName} must hold at least 1 file`);
  }
  await Promise.all(upload.images.map(assertPixelLimit));
  await request.server.consumeImageQuota(request, upload.images.length);
  return upload;
}
