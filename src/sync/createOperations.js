import { isDeleted, isLive, updateRecord } from '../store/entries';
import { recordFailedAttempt } from './retryPolicy';
import {
  abandonAnalysis,
  advanceServerVersion,
  awaitAnalysis,
  getAnalysisErrorReason,
  hasUnsentEdit,
  settleScanEntry,
} from './scanState';

const OPERATION_BY_ANALYSIS_STEP = { request: 'requestAnalysis', await: 'endAnalysis' };

/** Returns the name of the operation that the queued `entry` needs next. */
export function getOperationName(entry) {
  if (isDeleted(entry)) return 'pushTombstone';
  if (entry.item.entity !== 'scans') return 'pushRecord';
  if (hasUnsentEdit(entry)) return 'pushScanEdit';
  return OPERATION_BY_ANALYSIS_STEP[entry.analysisStep] ?? 'reportFailure';
}

/**
 * Returns whether `entry` still needs the operation that started from `startEntry`. It does not
 * when a pull, an edit or a deletion has overtaken the operation, whose failure is then void.
 */
export function needsSameOperation(entry, startEntry) {
  return (
    entry?.item?.status === 'pending' &&
    getOperationName(entry) === getOperationName(startEntry) &&
    entry.record.updatedAt === startEntry.record.updatedAt &&
    entry.record.analysisRequestId === startEntry.record.analysisRequestId &&
    (isDeleted(entry) || (entry.server === null) === (startEntry.server === null))
  );
}

const toRemotePhotos = (photos) =>
  photos.map(({ id, remoteId, width, height }) => ({ id, remoteId, width, height }));

/**
 * Creates the operations that send one queued entry. Each takes the entry as it was at the start,
 * and applies its outcome to the entry as it is at the end.
 */
export function createOperations(context) {
  const { session, replica, puller, database, mediaStore, clock, createId, isLinkSlow } = context;
  const { entries } = replica;

  function updateLiveScan(id, update) {
    return replica.updateEntry('scans', id, (entry) => (isLive(entry) ? update(entry) : entry));
  }

  async function pushRecord({ record, item }) {
    await session.call(() => database.setDocument(item.entity, record));
    await replica.updateEntry(item.entity, record.id, (entry) => {
      if (!isLive(entry)) return entry;
      const wasEditedMeanwhile = entry.record.updatedAt !== record.updatedAt;
      return wasEditedMeanwhile
        ? advanceServerVersion(entry, record.updatedAt)
        : { record: entry.record, item: null, server: { updatedAt: record.updatedAt } };
    });
  }

  async function pushTombstone({ record, item, deletedWithFieldId }) {
    const { entity: collection } = item;
    if (deletedWithFieldId) {
      await puller.pullRecord(session, collection, record.id);
      // From here on, no pull can cancel the deletion.
      const finalEntry = await replica.updateEntry(collection, record.id, (entry) =>
        entry.deletedWithFieldId ? { ...entry, deletedWithFieldId: undefined } : entry,
      );
      if (isLive(finalEntry) || finalEntry.item === null) return;
    }
    await session.call(() => database.setDocument(collection, record));
    await replica.updateEntry(collection, record.id, (entry) =>
      entry.item ? { record, item: null, server: { updatedAt: record.updatedAt } } : entry,
    );
  }

  async function pushScanEdit({ record: { id, fieldId, updatedAt } }) {
    await session.call(() => database.updateScan(id, { fieldId, updatedAt }));
    await updateLiveScan(id, (entry) => settleScanEntry(advanceServerVersion(entry, updatedAt)));
  }

  async function uploadPhoto(scanId, { id, localUri }) {
    const remoteId = await session.call(() => mediaStore.put(scanId, localUri), null);
    await updateLiveScan(scanId, (entry) =>
      updateRecord(entry, {
        photos: entry.record.photos.map((photo) =>
          photo.id === id ? { ...photo, remoteId } : photo,
        ),
      }),
    );
  }

  async function uploadPhotos({ id, photos, status }) {
    const unsentPhotos = photos.filter((photo) => photo.remoteId === null);
    if (unsentPhotos.length > 0 && status !== 'uploading') {
      await updateLiveScan(id, (entry) =>
        entry.analysisStep === 'request' ? updateRecord(entry, { status: 'uploading' }) : entry,
      );
    }
    if (isLinkSlow()) {
      for (const photo of unsentPhotos) await uploadPhoto(id, photo);
      return;
    }
    // Every upload settles first, so that the photos that did arrive are not sent again.
    const results = await Promise.allSettled(unsentPhotos.map((photo) => uploadPhoto(id, photo)));
    const failedResult = results.find((result) => result.status === 'rejected');
    if (failedResult) throw failedResult.reason;
  }

  async function requestAnalysis(startEntry) {
    const { id } = startEntry.record;
    await uploadPhotos(startEntry.record);
    const { record: scan, server, analysisStep } = entries.scans.get(id);
    if (analysisStep !== 'request') return;

    const request = {
      status: 'analysing',
      failureReason: null,
      analysisRequestId: createId(),
      photos: toRemotePhotos(scan.photos),
    };
    const { userId, fieldId, crop, part, capturedAt, lat, lng, updatedAt, deletedAt } = scan;
    const values = { id, userId, fieldId, crop, part, capturedAt, lat, lng, updatedAt, deletedAt };
    await session.call(() =>
      server === null
        ? database.setDocument('scans', { ...values, ...request })
        : database.updateScan(id, request),
    );
    await updateLiveScan(id, (entry) => {
      const sentEntry = server === null ? advanceServerVersion(entry, updatedAt) : entry;
      // The listener may already have delivered this request, or its result.
      const isStillRequesting = entry.analysisStep === 'request';
      return settleScanEntry(
        isStillRequesting ? awaitAnalysis(sentEntry, request.analysisRequestId) : sentEntry,
      );
    });
  }

  /** Counts an analysis that the server answered with an error, or did not answer in time. */
  async function endAnalysis(startEntry) {
    const { id } = startEntry.record;
    // The silence may be the listener's, for example after the app was suspended.
    if (!getAnalysisErrorReason(startEntry)) await puller.pullRecord(session, 'scans', id);
    await updateLiveScan(id, (entry) => {
      if (!needsSameOperation(entry, startEntry)) return entry;
      const kind = getAnalysisErrorReason(entry) ?? 'server_error';
      return recordFailedAttempt(abandonAnalysis(entry, kind), kind, clock.now());
    });
  }

  async function reportFailure({ record: { id, failureReason }, analysisStep }) {
    if (analysisStep === 'report') {
      await session.call(() => database.updateScan(id, { status: 'failed', failureReason }));
    }
    await updateLiveScan(id, (entry) =>
      settleScanEntry(entry.record.status === 'failed' ? { ...entry, analysisStep: null } : entry),
    );
  }

  return { pushRecord, pushTombstone, pushScanEdit, requestAnalysis, endAnalysis, reportFailure };
}
