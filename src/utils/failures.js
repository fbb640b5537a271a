export const FAILURE_KINDS = [
  'no_connection',
  'timeout',
  'permission_denied',
  'unauthenticated',
  'server_error',
  'daily_limit',
  'invalid_image',
  'missing_photo',
  'analysis_error',
  'storage_full',
];

/** An expected failure. `kind` is one of `FAILURE_KINDS` and selects the text that the user sees. */
export class Failure extends Error {
  constructor(kind, message, options) {
    super(message, options);
    this.name = 'Failure';
    this.kind = kind;
  }
}

/** Returns whether the failure `kind` results from a missing or slow connection. */
export function isConnectionFailure(kind) {
  return kind === 'no_connection' || kind === 'timeout';
}
