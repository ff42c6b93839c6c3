/** Rejection handler for a best-effort call whose failure changes no result. */
export function ignoreError() {}
