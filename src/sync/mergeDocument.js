import { createQueueItem, enqueueEntry, isDeleted, updateRecord } from '../store/entries';
import { EMPTY_SCAN_RESULT } from '../store/records';
import { advanceServerVersion, awaitAnalysis, settleScanEntry } from './scanState';

const isEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** Splits a server `document` into the phone's record and what only sync reads. */
export function parseDocument(collection, { syncedAt, analysisError = null, ...record }) {
  if (collection !== 'scans' || record.deletedAt !== null) return { record, syncedAt };
  const photos = record.photos?.map((photo) => ({ ...photo, localUri: null }));
  return { record: { ...EMPTY_SCAN_RESULT, ...record, photos }, syncedAt, analysisError };
}

/** Returns whether `record` shows that the provisional tombstone `entry` is mistaken. */
function wasMovedOutOfField(entry, record) {
  return (
    entry.deletedWithFieldId !== undefined &&
    record.fieldId !== entry.deletedWithFieldId &&
    record.updatedAt >= entry.record.updatedAt
  );
}

function mergeWholeRecord(entry, { record }) {
  const server = { updatedAt: record.updatedAt };
  if (entry === undefined || record.updatedAt > entry.record.updatedAt) {
    return { record, item: null, server };
  }
  // A tie with a queued item is either this phone's own write or a conflict that the server wins.
  const isTie = record.updatedAt === entry.record.updatedAt;
  if (isTie && entry.item !== null) return { record, item: null, server };
  return advanceServerVersion(entry, record.updatedAt);
}

function mergeResult(entry, scan) {
  const { fieldId, updatedAt, photos: localPhotos } = entry.record;
  const photos = scan.photos.map((photo) => ({
    ...photo,
    localUri: localPhotos.find(({ id }) => id === photo.id)?.localUri ?? null,
  }));
  const record = { ...scan, fieldId, updatedAt, photos };
  return enqueueEntry('scans', { ...entry, record, analysisStep: null });
}

function mergeFailedStatus(entry, { failureReason, analysisRequestId }) {
  const isRetryStarting = entry.analysisStep === 'request' && entry.item.attempts === 0;
  if (isRetryStarting) return entry;
  const failedEntry = updateRecord(entry, { status: 'failed', failureReason, analysisRequestId });
  return { ...failedEntry, analysisStep: null };
}

function mergeAnalysingStatus(entry, { analysisRequestId }) {
  const isKnownRequest = analysisRequestId === entry.record.analysisRequestId;
  // Another phone's request cannot succeed while this phone holds a photo that the server lacks.
  const mustUpload =
    entry.analysisStep === 'request' && entry.record.photos.some((photo) => !photo.remoteId);
  return isKnownRequest || mustUpload ? entry : awaitAnalysis(entry, analysisRequestId);
}

function mergeStatus(entry, { record: scan, syncedAt, analysisError }) {
  if (entry.record.status === 'done') return entry;
  if (scan.status === 'done') return mergeResult(entry, scan);
  const isAlreadySeen = syncedAt <= entry.server.syncedAt;
  if (isAlreadySeen) return entry;

  const nextEntry = { ...entry, server: { ...entry.server, syncedAt, analysisError } };
  return scan.status === 'failed'
    ? mergeFailedStatus(nextEntry, scan)
    : mergeAnalysingStatus(nextEntry, scan);
}

// `updatedAt` orders only `fieldId`, so the edit and the status merge independently.
function mergeScan(entry, remote) {
  const { record: scan, syncedAt, analysisError } = remote;
  const { fieldId, updatedAt } = scan;
  if (entry === undefined) {
    return settleScanEntry({
      record: scan,
      item: createQueueItem('scans', scan.id),
      server: { updatedAt, syncedAt, analysisError },
      analysisStep: scan.status === 'analysing' ? 'await' : null,
    });
  }
  const editedEntry =
    updatedAt >= entry.record.updatedAt ? updateRecord(entry, { fieldId, updatedAt }) : entry;
  return settleScanEntry(mergeStatus(advanceServerVersion(editedEntry, updatedAt), remote));
}

function getMergedEntry(collection, entry, remote) {
  const { record, syncedAt } = remote;
  if (record.deletedAt !== null) {
    return { record, item: null, server: { updatedAt: record.updatedAt, syncedAt } };
  }
  if (isDeleted(entry) && !wasMovedOutOfField(entry, record)) return entry;
  const liveEntry = isDeleted(entry) ? undefined : entry;
  return collection === 'scans'
    ? mergeScan(liveEntry, remote)
    : mergeWholeRecord(liveEntry, remote);
}

/**
 * Returns the local `entry` (undefined when there is none) merged with `remote`, the result of
 * `parseDocument`. An unchanged entry or record keeps its identity, so it is not written or drawn again.
 */
export function mergeDocument(collection, entry, remote) {
  const mergedEntry = getMergedEntry(collection, entry, remote);
  if (entry === undefined || !isEqual(mergedEntry.record, entry.record)) return mergedEntry;
  return isEqual(mergedEntry, entry) ? entry : { ...mergedEntry, record: entry.record };
}
