import multipart from '@fastify/multipart';
import { extractRoutes } from '../extract/routes.js';
import { mealsRoutes } from '../meals/routes.js';
import { registerImageQuota } from './registerImageQuota.js';

export async function readerRoutes(server, { orderReader }) {
  // 200 { provider_name }: who receives images besides this backend, or null.
  server.get('/reader', async () => ({ provider_name: orderReader.providerName }));
}

/** The routes that receive images. They share one rate limit, counted in images rather than requests. */
export async function imageRoutes(server, { orderReader, imageRateLimit }) {
  await server.register(multipart);
  registerImageQuota(server, imageRateLimit);

  await server.register(extractRoutes, { orderReader });
  await server.register(mealsRoutes, { orderReader });
}
