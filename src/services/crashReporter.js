import * as Sentry from '@sentry/react-native';
import { Failure, isConnectionFailure } from '../utils/failures';

// The messages of these types name code and ids. Any other can quote stored or typed text.
const TYPES_WITH_SAFE_MESSAGES = ['Failure', 'ReferenceError', 'TypeError'];

function redactException(exception) {
  if (TYPES_WITH_SAFE_MESSAGES.includes(exception.type)) return exception;
  return { ...exception, value: '[redacted]' };
}

// `extra` holds the properties of a thrown plain object, and `message` a thrown string.
function removeUserContent(event) {
  const { breadcrumbs, exception, extra, logentry, message, request, user, ...safeEvent } = event;
  return { ...safeEvent, exception: { values: exception?.values?.map(redactException) } };
}

function prepareEvent(event, hint) {
  const error = hint.originalException;
  if (error instanceof Failure && isConnectionFailure(error.kind)) return null;
  return removeUserContent(event);
}

/** Initialises Sentry, which from then on also reports uncaught errors and native crashes. */
export function createCrashReporter({ dsn }) {
  // No `replays*SampleRate` option is set: any value, even 0, installs session replay.
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    maxBreadcrumbs: 0,
    beforeSend: prepareEvent,
  });

  return {
    captureError(error) {
      Sentry.captureException(error);
    },
  };
}
