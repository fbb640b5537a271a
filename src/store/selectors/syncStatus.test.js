import { buildScan } from '../../../tests/support/factories';
import { createQueueItem } from '../entries';
import { getSyncState, listFailedItems } from './syncStatus';

const IDLE = { isOnline: true, isSyncing: false, hasPulled: true };
const NOTHING_PENDING = { scanCount: 0, otherCount: 0, failedCount: 0 };

test.each([
  ['synced', {}, {}],
  ['unchecked', { hasPulled: false }, {}],
  ['waiting', {}, { scanCount: 1 }],
  ['waiting', {}, { otherCount: 1 }],
  ['failed', {}, { failedCount: 1, otherCount: 1 }],
  ['syncing', { isSyncing: true }, { failedCount: 1 }],
  ['offline', { isOnline: false }, { failedCount: 1 }],
])('is %s with the sync status %j and the counts %j', (expected, sync, counts) => {
  expect(getSyncState({ ...IDLE, ...sync }, { ...NOTHING_PENDING, ...counts })).toBe(expected);
});

function buildState(item, scans = []) {
  return {
    queue: new Map([[item.entityId, item]]),
    scans: new Map(scans.map((scan) => [scan.id, scan])),
  };
}

test('lists a failed item with its reason', () => {
  const item = {
    ...createQueueItem('notes', 'note-1'),
    status: 'failed',
    failureReason: 'timeout',
  };
  expect(listFailedItems(buildState(item))).toEqual([
    { entity: 'notes', entityId: 'note-1', failureReason: 'timeout' },
  ]);
});

test('lists a failed scan whose failure is still being reported to the server', () => {
  const scan = buildScan({ status: 'failed', failureReason: 'invalid_image' });
  expect(listFailedItems(buildState(createQueueItem('scans', scan.id), [scan]))).toEqual([
    { entity: 'scans', entityId: scan.id, failureReason: 'invalid_image' },
  ]);
});

test('does not list an item that waits for its next attempt', () => {
  const item = { ...createQueueItem('notes', 'note-1'), attempts: 2, failureReason: 'timeout' };
  expect(listFailedItems(buildState(item))).toEqual([]);
});
