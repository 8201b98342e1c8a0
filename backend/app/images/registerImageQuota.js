import { HttpError } from '../errors.js';

const RATE_LIMIT_WINDOW = '10 minutes';
const RETRYABLE_STATUS_CODES = [429, 503];

/** Adds `server.consumeImageQuota(request, imageCount)`, which counts images against the client address. */
export function registerImageQuota(server, imageRateLimit) {
  const applyRateLimit = server.createRateLimit({ max: imageRateLimit, timeWindow: RATE_LIMIT_WINDOW });

  function applyToEachImage(request, options) {
    return Promise.all(Array.from({ length: request.imageCount }, () => applyRateLimit(request, options)));
  }

  server.decorateRequest('imageCount', 0);

  server.decorate('consumeImageQuota', async (request, imageCount) => {
    request.imageCount = imageCount;
    const { isExceeded, ttlInSeconds } = (await applyToEachImage(request)).at(-1);
    if (!isExceeded) return;
    const message = `A client address may send ${imageRateLimit} images in ${RATE_LIMIT_WINDOW}`;
    throw new HttpError(429, 'rate_limited', message, { retryAfterSeconds: ttlInSeconds });
  });

  // A request that the client is asked to repeat consumes nothing.
  server.addHook('onError', async (request, reply, error) => {
    if (RETRYABLE_STATUS_CODES.includes(error.statusCode)) await applyToEachImage(request, { refund: true });
  });
}
