import cors from '@fastify/cors';

/** The browser preview runs on another origin. Phones need no CORS, so production has none. */
export function allowBrowserOrigins(server) {
  server.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], exposedHeaders: ['Retry-After'] });
}
