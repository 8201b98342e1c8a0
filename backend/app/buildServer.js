import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './account/routes.js';
import { signInRoutes, signOutRoutes } from './auth/routes.js';
import { createSessionLoader, requireSession } from './auth/sessionHooks.js';
import { backupRoutes } from './backup/routes.js';
import { scheduleCleanup } from './cleanup.js';
import { handleError, handleUnknownRoute } from './errorHandler.js';
import { groupRoutes } from './groups/routes.js';
import { healthRoutes } from './health/routes.js';
import { imageRoutes, readerRoutes } from './images/routes.js';
import { logSerializers } from './logSerializers.js';
import { pageRoutes } from './pages/routes.js';

/** The time in which a client must finish sending its request. */
const REQUEST_TIMEOUT_MS = 120_000;

// The session hooks run at preParsing, so that a 401 is sent before a large body is read.
async function sessionRoutes(server, { database, orderReader, clock, config }) {
  server.decorateRequest('session', null);
  server.addHook('preParsing', createSessionLoader({ database, clock }));
  server.register(imageRoutes, { orderReader, imageRateLimit: config.imageRateLimit });

  server.register(async (signedInScope) => {
    signedInScope.addHook('preParsing', requireSession);
    signedInScope.register(signOutRoutes, { database });
    signedInScope.register(accountRoutes, { database });
    signedInScope.register(groupRoutes, { database, clock });
    signedInScope.register(backupRoutes, { database, clock });
  });
}

/**
 * Builds the Fastify server. The caller creates and closes the dependencies.
 * @param {object} dependencies
 * @param {{ getNow(): Date }} dependencies.clock
 * @param {object} dependencies.config The result of `readConfig`.
 * @param {object} dependencies.logger Pino options, such as `level` and `stream`.
 */
export function buildServer({ database, mailer, orderReader, clock, config, logger }) {
  const server = Fastify({
    logger: { ...logger, serializers: logSerializers },
    trustProxy: config.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.register(rateLimit, { global: false });
  scheduleCleanup(server, { database, clock });

  server.register(healthRoutes, { database, orderReader });
  server.register(readerRoutes, { orderReader });
  server.register(pageRoutes, { database, mailer, clock });
  server.register(signInRoutes, { database, mailer, clock });
  server.register(sessionRoutes, { database, orderReader, clock, config });
  return server;
}
