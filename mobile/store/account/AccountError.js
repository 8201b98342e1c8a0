/** A failure that the device detects. Like an ApiError, it has a `code` that the screens explain. */
export class AccountError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'AccountError';
    this.code = code;
  }
}

/** Returns the `code` of an AccountError or ApiError, and "unknown" for an error without one. */
export function getFailureCode(error) {
  return String(error.code ?? 'unknown');
}
