import { Failure } from '../utils/failures';

// `CommonStatusCodes.NETWORK_ERROR`, with which Google sign-in rejects on Android.
const GOOGLE_NETWORK_ERROR = '7';

const FAILURE_KIND_BY_CODE = {
  [GOOGLE_NETWORK_ERROR]: 'no_connection',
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

/** Converts an error of Google sign-in, Firebase Auth or a callable function to a Failure. */
export function toAuthFailure(operation, error) {
  const kind = FAILURE_KIND_BY_CODE[error.code] ?? 'server_error';
  return new Failure(kind, `${operation} failed: code=${error.code}`, { cause: error });
}
