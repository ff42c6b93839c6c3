/** A failure that the user can act on. `code` names its text under `errors` in the translations. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export class LockedFieldError extends Error {
  constructor(fieldName) {
    super(`Field "${fieldName}" is locked and cannot be written by this call`);
    this.name = 'LockedFieldError';
    this.fieldName = fieldName;
  }
}

export class FreeLimitError extends Error {
  constructor(limit) {
    super(`Free limit "${limit}" refuses this call while isPro is false`);
    this.name = 'FreeLimitError';
    this.limit = limit;
  }
}

export function getErrorMessageKey(error) {
  return `errors.${error instanceof AppError ? error.code : 'unexpected'}`;
}

/** Rejection handler for best-effort calls, whose failure changes no outcome. */
export function ignoreError() {}
