/** A failed backend request. `code` is the backend's error code, "timeout" or "unreachable". */
export class ApiError extends Error {
  constructor({
    code,
    message = `Request failed with code ${code}`,
    status = null,
    retryAfterSeconds = null,
  }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
