/** `code` is "store_unavailable" or "purchase_failed". */
export class BillingError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'BillingError';
    this.code = code;
  }
}
