import { hasItemFailed } from '../pending';

/** Returns the one word that sums up `sync` and `pending`, the result of `countPending`. */
export function getSyncState(sync, { scanCount, otherCount, failedCount }) {
  if (!sync.isOnline) return 'offline';
  if (sync.isSyncing) return 'syncing';
  if (failedCount > 0) return 'failed';
  if (scanCount + otherCount > 0) return 'waiting';
  return sync.hasPulled ? 'synced' : 'unchecked';
}

/** Returns `{ entity, entityId, failureReason }` for each queue item that `failedCount` counts. */
export function listFailedItems({ queue, scans }) {
  return [...queue.values()].flatMap((item) => {
    const { entity, entityId, failureReason } = item;
    const scan = scans.get(entityId);
    if (!hasItemFailed(item, scan)) return [];
    return [{ entity, entityId, failureReason: scan?.failureReason ?? failureReason }];
  });
}
