import { isDatabaseOutage } from '../database/connection.js';
import { HttpError } from './errors.js';

const DATABASE_RETRY_SECONDS = 5;

/** Codes for the client errors that Fastify and its plugins raise. Any other is `invalid_request`. */
const CODES_BY_STATUS = { 413: 'payload_too_large', 415: 'unsupported_media_type' };

function convertToHttpError(error) {
  if (error instanceof HttpError) return error;
  if (isDatabaseOutage(error)) {
    return new HttpError(503, 'database_unavailable', 'The database is unavailable.', {
      retryAfterSeconds: DATABASE_RETRY_SECONDS,
      cause: error,
    });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(
      error.statusCode,
      CODES_BY_STATUS[error.statusCode] ?? 'invalid_request',
      error.message,
    );
  }
  return new HttpError(500, 'internal_error', 'The request failed unexpectedly.', { cause: error });
}

/** Sets the status and headers for `error`, logs a server-side failure, and returns it as an HttpError. */
export function prepareErrorReply(error, reply) {
  const httpError = convertToHttpError(error);
  if (httpError.statusCode >= 500 || httpError.cause) reply.log.error({ err: httpError }, 'request failed');
  if (httpError.retryAfterSeconds) reply.header('retry-after', httpError.retryAfterSeconds);
  if (httpError.statusCode === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(httpError.statusCode);
  return httpError;
}

export function handleError(error, request, reply) {
  const { code, message } = prepareErrorReply(error, reply);
  return reply.send({ error: { code, message } });
}

export async function handleUnknownRoute(request) {
  throw new HttpError(404, 'route_not_found', `No ${request.method} route matches this path.`);
}
