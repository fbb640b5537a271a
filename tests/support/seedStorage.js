import { createEntry, updateItem } from '../../src/store/entries';
import { COLLECTIONS } from '../../src/store/records';
import { getStorageKey } from '../../src/store/storageKeys';

function buildEntry(collection, record) {
  if (collection !== 'scans' || record.status === 'done') {
    return { record, item: null, server: { updatedAt: record.updatedAt } };
  }
  const entry = createEntry(collection, record);
  if (record.status !== 'failed') return entry;
  const failure = { status: 'failed', attempts: 5, failureReason: record.failureReason };
  return { ...updateItem(entry, failure), analysisStep: null };
}

/**
 * Writes `records`, `{ farms, fields, scans, notes }` arrays, to `storage` for `openUserStore` to
 * load. They count as synced, except scans that are not `done`, which get a queue item.
 */
export async function seedStorage(storage, userId, records) {
  for (const collection of COLLECTIONS) {
    for (const record of records[collection] ?? []) {
      const key = getStorageKey(userId, collection, record.id);
      await storage.setItem(key, JSON.stringify(buildEntry(collection, record)));
    }
  }
}
