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
  return [...queue.values()].flatMap(({ entity, entityId, status, failureReason }) => {
    const scan = scans.get(entityId);
    if (status !== 'failed' && scan?.status !== 'failed') return [];
    return [{ entity, entityId, failureReason: scan?.failureReason ?? failureReason }];
  });
}
