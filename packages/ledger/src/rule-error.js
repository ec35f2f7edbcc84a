/** A ledger rule refused its input. `code` is a translation key, and `details` fills it in. */
export class RuleError extends Error {
  constructor(code, details = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }
}
