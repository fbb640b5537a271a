import { enqueueEntry, isInProgress, updateItem, updateRecord } from '../store/entries';

// `entry.analysisStep` is what this phone does next for a scan that is not done:
//   'request'  upload the photos that have no `remoteId`, then write a new `analysisRequestId`
//   'await'    wait for the server's answer to `record.analysisRequestId`
//   'report'   write the `failed` status
//   null       nothing, until the scan is retried

export const MAX_ATTEMPTS = 5;

/** Returns whether the server holds an older `fieldId` of this scan. */
export function hasUnsentEdit({ record, server }) {
  return server !== null && record.updatedAt > server.updatedAt;
}

/** Returns the reason code that the server recorded for the awaited request, or `null`. */
export function getAnalysisErrorReason({ record, server }) {
  const error = server?.analysisError;
  return error && error.requestId === record.analysisRequestId ? error.reason : null;
}

/** Returns `entry` knowing that the server has reached at least `updatedAt`. */
export function advanceServerVersion(entry, updatedAt) {
  const serverUpdatedAt = Math.max(updatedAt, entry.server?.updatedAt ?? updatedAt);
  return { ...entry, server: { ...entry.server, updatedAt: serverUpdatedAt } };
}

/** Returns the scan `entry` with the queue item that its remaining work calls for. */
export function settleScanEntry(entry) {
  const { record, server } = entry;
  if (hasUnsentEdit(entry)) return entry;
  if (record.status === 'done') {
    return { record, item: null, server: { updatedAt: server.updatedAt } };
  }
  const settledEntry = server === null ? entry : { ...entry, isMoved: undefined };
  if (entry.analysisStep !== null) return settledEntry;
  return updateItem(settledEntry, {
    status: 'failed',
    attempts: MAX_ATTEMPTS,
    failureReason: record.failureReason,
  });
}

/** Returns `entry` waiting for the answer to `analysisRequestId`, which the server has received. */
export function awaitAnalysis(entry, analysisRequestId) {
  const queuedEntry = isInProgress(entry.record)
    ? updateItem(entry, { nextTryAt: 0, failureReason: null })
    : enqueueEntry('scans', entry);
  return {
    ...updateRecord(queuedEntry, { status: 'analysing', failureReason: null, analysisRequestId }),
    analysisStep: 'await',
  };
}

/** Returns `entry` ready for a new request, after the last one ended with the failure `kind`. */
export function abandonAnalysis(entry, kind) {
  const nextEntry = { ...entry, analysisStep: 'request' };
  if (kind !== 'missing_photo') return nextEntry;
  const photos = entry.record.photos.map((photo) =>
    photo.localUri === null ? photo : { ...photo, remoteId: null },
  );
  return updateRecord(nextEntry, { photos });
}
