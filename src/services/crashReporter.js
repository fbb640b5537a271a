import * as Sentry from '@sentry/react-native';
import { Failure, isConnectionFailure } from '../utils/failures';

// Error messages can quote what a user typed or a photo's address, and a `cause` is sent as a
// further exception. A report therefore keeps each exception's type and stack, and no message.
function removeUserContent(event, { originalException }) {
  const { breadcrumbs, extra, logentry, message, request, user, ...safeEvent } = event;
  const values = event.exception?.values?.map((exception) => ({ ...exception, value: '' }));
  return {
    ...safeEvent,
    exception: values && { values },
    tags: { ...event.tags, errorCode: originalException?.kind ?? originalException?.code },
  };
}

function prepareEvent(event, hint) {
  const error = hint.originalException;
  if (error instanceof Failure && isConnectionFailure(error.kind)) return null;
  return removeUserContent(event, hint);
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
