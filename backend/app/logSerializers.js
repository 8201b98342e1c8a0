// Logs hold only the fields listed here. URLs, client addresses and the messages of library errors are
// omitted: a driver error quotes its query parameters, and an SMTP error quotes the recipient.
import { HttpError } from './errors.js';

function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions.url };
}

function serializeError(error) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: error.code,
    message: error instanceof HttpError ? error.message : undefined,
    smtpResponseCode: error.responseCode,
    stack: error.stack.replace(error.message, '').match(/(?<=^ +at ).+/gm),
    cause: error.cause && serializeError(error.cause),
  };
}

export const logSerializers = { req: serializeRequest, err: serializeError };
