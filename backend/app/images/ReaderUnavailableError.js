import { HttpError } from '../errors.js';

/** An OrderReader is overloaded or unreachable. The same image may succeed later. */
export class ReaderUnavailableError extends HttpError {
  /**
   * @param {'reader_busy' | 'reader_unavailable'} code
   * @param {string} message
   * @param {{ retryAfterSeconds?: number, cause?: unknown }} [options]
   */
  constructor(code, message, options) {
    super(503, code, message, options);
  }
}
