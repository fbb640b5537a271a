/** Returns whether the queue `item` has failed. `scan` is its record when that is a scan. */
export function hasItemFailed(item, scan) {
  return item.status === 'failed' || scan?.status === 'failed';
}

/**
 * Counts what exists only on this phone or still needs it. `scanCount` (scans that await a result),
 * `otherCount` (other changes to send), `failedCount` and `draftCount` are disjoint and add up to
 * `total`.
 */
export function countPending({ queue, scans, drafts }) {
  const counts = { scanCount: 0, otherCount: 0, failedCount: 0 };
  for (const item of queue.values()) {
    const scan = scans.get(item.entityId);
    if (hasItemFailed(item, scan)) counts.failedCount += 1;
    else if (scan && scan.status !== 'done') counts.scanCount += 1;
    else counts.otherCount += 1;
  }
  const draftCount = Object.keys(drafts).length;
  return { ...counts, draftCount, total: queue.size + draftCount };
}
