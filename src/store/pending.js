/**
 * Counts what exists only on this phone or still needs it. `scanCount` (scans that await a result),
 * `otherCount` (other changes to send), `failedCount` and `draftCount` are disjoint and add up to
 * `total`.
 */
export function countPending({ queue, scans, drafts }) {
  const counts = { scanCount: 0, otherCount: 0, failedCount: 0 };
  for (const item of queue.values()) {
    const scanStatus = scans.get(item.entityId)?.status;
    if (item.status === 'failed' || scanStatus === 'failed') counts.failedCount += 1;
    else if (scanStatus && scanStatus !== 'done') counts.scanCount += 1;
    else counts.otherCount += 1;
  }
  const draftCount = Object.keys(drafts).length;
  return { ...counts, draftCount, total: queue.size + draftCount };
}
