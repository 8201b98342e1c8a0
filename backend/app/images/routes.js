import multipart from '@fastify/multipart';
import { HttpError } from '../errors.js';
import { extractRoutes } from '../extract/routes.js';
import { mealsRoutes } from '../meals/routes.js';

const RATE_LIMIT_WINDOW = '10 minutes';

/** Returns a function that counts images against the client address. A refused request consumes nothing. */
function createImageQuota(server, imageRateLimit) {
  const applyRateLimit = server.createRateLimit({ max: imageRateLimit, timeWindow: RATE_LIMIT_WINDOW });

  return async function consumeImageQuota(request, imageCount) {
    const results = await Promise.all(Array.from({ length: imageCount }, () => applyRateLimit(request)));
    const { isExceeded, ttlInSeconds } = results.at(-1);
    if (!isExceeded) return;

    await Promise.all(results.map(() => applyRateLimit(request, { refund: true })));
    const message = `A client address may send ${imageRateLimit} images in ${RATE_LIMIT_WINDOW}`;
    throw new HttpError(429, 'rate_limited', message, { retryAfterSeconds: ttlInSeconds });
  };
}

export async function readerRoutes(server, { orderReader }) {
  // 200 { provider_name }: who receives images besides this backend, or null.
  server.get('/reader', async () => ({ provider_name: orderReader.providerName }));
}

/** The routes that receive images. They share one rate limit, counted in images rather than requests. */
export async function imageRoutes(server, { orderReader, imageRateLimit }) {
  await server.register(multipart);
  server.decorate('consumeImageQuota', createImageQuota(server, imageRateLimit));

  await server.register(extractRoutes, { orderReader });
  await server.register(mealsRoutes, { orderReader });
}
