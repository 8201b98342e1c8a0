/** An expected failure. The error handler answers it with `{ error: { code, message } }`. */
export class HttpError extends Error {
  /**
   * @param {number} statusCode
   * @param {string} code The stable identifier that the app maps to its own text.
   * @param {string} message
   * @param {{ retryAfterSeconds?: number, cause?: unknown }} [options]
   */
  constructor(statusCode, code, message, { retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.name = this.constructor.name;
    this.statusCode = statusCode;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
