import { enqueueEntry, isInProgress, retryEntry, updateItem, updateRecord } from '../store/entries';
import { isConnectionFailure } from '../utils/failures';
import { MAX_ATTEMPTS, settleScanEntry } from './scanState';

const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;

/** Returns the back-off after the failed `attempt`, which starts at 0. */
export function getRetryDelayMs(attempt) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** attempt, MAX_RETRY_DELAY_MS);
}

/** Returns the time until `item` is due. A longer wait than the cap means that the clock moved. */
export function getWaitMs(item, now) {
  const waitMs = item.nextTryAt - now;
  return waitMs > 0 && waitMs <= MAX_RETRY_DELAY_MS ? waitMs : 0;
}

function failScan(entry, failureReason) {
  const failedEntry = updateRecord(entry, { status: 'failed', failureReason });
  const analysisStep = entry.server === null ? null : 'report';
  return settleScanEntry({ ...enqueueEntry('scans', failedEntry), analysisStep });
}

/** Returns `entry` after an attempt that ended at `now` with the failure `kind`. */
export function recordFailedAttempt(entry, kind, now) {
  if (kind === 'daily_limit') {
    return updateItem(entry, { nextTryAt: now + MAX_RETRY_DELAY_MS, failureReason: kind });
  }
  const attempts = entry.item.attempts + 1;
  if (attempts < MAX_ATTEMPTS && kind !== 'permission_denied') {
    const nextTryAt = now + getRetryDelayMs(entry.item.attempts);
    return updateItem(entry, { attempts, nextTryAt, failureReason: kind });
  }
  return isInProgress(entry.record)
    ? failScan(entry, kind)
    : updateItem(entry, { status: 'failed', attempts, failureReason: kind });
}

// An expired sign-in, like a lost connection, says nothing about the item itself.
const isTransient = (kind) => isConnectionFailure(kind) || kind === 'unauthenticated';

/** Returns the queued `entry`, due now if it last failed for lack of a connection. */
export function resumeAfterReconnection(collection, entry) {
  const { record, item } = entry;
  if (record.status === 'failed' && isTransient(record.failureReason)) {
    return retryEntry(collection, entry);
  }
  if (!isTransient(item.failureReason)) return entry;
  return item.status === 'failed' ? enqueueEntry(collection, entry) : skipBackOff(entry);
}

/** Returns the queued `entry`, due now if it is waiting for a retry. */
export function skipBackOff(entry) {
  const isWaiting = entry.item.status === 'pending' && entry.item.nextTryAt !== 0;
  return isWaiting ? updateItem(entry, { nextTryAt: 0 }) : entry;
}
