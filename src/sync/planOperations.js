import { getOperationName } from './createOperations';
import { getWaitMs } from './retryPolicy';
import { getAnalysisErrorReason } from './scanState';

const MAX_WRITES = 8;
const MAX_UPLOADS = 2;
// Uploading or awaiting a result. The limit keeps a backlog on the phone, where waiting is free,
// and off the server, where it would run into the analysis timeout.
const MAX_SCANS_IN_FLIGHT = 4;

// A phone that received a field's tombstone before the move would delete the moved record.
const holdsUnsentMove = (entry) =>
  entry.isMoved === true && entry.item.failureReason !== 'permission_denied';

const isParentTombstone = ({ item }) =>
  item.op === 'delete' && (item.entity === 'farms' || item.entity === 'fields');

/**
 * Decides what the runner does next with `queuedEntries`. `runningOperations` maps the id of each
 * busy record to its operation name, and `isOverdue(scan)` says whether an analysis has timed out.
 * Returns the entries to start now, the scans that await a result, and the time until the next
 * retry is due (`Infinity` for none).
 */
export function planOperations(runner) {
  const { queuedEntries, runningOperations, pausedIds, isOverdue, isLinkSlow, now } = runner;
  const hasUnsentMove = queuedEntries.some(holdsUnsentMove);
  const writes = [];
  const uploads = [];
  const awaitedScans = [];
  let nextWaitMs = Infinity;

  for (const entry of queuedEntries) {
    if (entry.item.status === 'failed') continue;
    if (entry.analysisStep === 'await') awaitedScans.push(entry.record);
    if (runningOperations.has(entry.record.id) || pausedIds.has(entry.record.id)) continue;
    if (hasUnsentMove && isParentTombstone(entry)) continue;

    const waitMs = getWaitMs(entry.item, now);
    const name = getOperationName(entry);
    if (waitMs > 0) nextWaitMs = Math.min(nextWaitMs, waitMs);
    else if (name === 'requestAnalysis') uploads.push(entry);
    else if (name !== 'endAnalysis') writes.push(entry);
    else if (getAnalysisErrorReason(entry) || isOverdue(entry.record)) writes.push(entry);
  }

  const uploadCount = [...runningOperations.values()].filter(
    (name) => name === 'requestAnalysis',
  ).length;
  const freeWriteCount = MAX_WRITES - (runningOperations.size - uploadCount);
  const freeUploadCount = Math.min(
    (isLinkSlow ? 1 : MAX_UPLOADS) - uploadCount,
    MAX_SCANS_IN_FLIGHT - uploadCount - awaitedScans.length,
  );
  uploads.sort((first, second) => second.record.capturedAt - first.record.capturedAt);
  const entriesToStart = [
    ...writes.slice(0, Math.max(0, freeWriteCount)),
    ...uploads.slice(0, Math.max(0, freeUploadCount)),
  ];
  return { entriesToStart, awaitedScans, nextWaitMs };
}
