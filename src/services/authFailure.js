import { Failure } from '../utils/failures';

const FAILURE_KIND_BY_CODE = {
  'auth/network-request-failed': 'no_connection',
  'auth/timeout': 'timeout',
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
  'auth/user-disabled': 'permission_denied',
  // The Functions SDK reports a request that received no response as `internal`.
  'functions/internal': 'no_connection',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
};

/** Converts an error of the Firebase Auth or Functions SDK, raised by `operation`, to a Failure. */
export function toAuthFailure(operation, error) {
  if (error instanceof Failure) return error;
  const kind = FAILURE_KIND_BY_CODE[error.code] ?? 'server_error';
  return new Failure(kind, `${operation} failed: code=${error.code}`, { cause: error });
}
