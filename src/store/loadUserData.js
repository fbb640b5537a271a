import { COLLECTIONS, isValidRecord } from './records';
import { getVersionKeyPrefix } from './storageKeys';

const INITIAL_CHECKPOINT = { cursors: {}, pulledAt: null, lastSyncedAt: null };
// AsyncStorage's `multiGet` compares each key with every earlier one on the JavaScript thread.
const READ_BATCH_SIZE = 200;

/** Resolves to `[key, text]` for each of `keys`. */
async function readInBatches(storage, keys) {
  const pairs = [];
  // Concurrent `multiGet` calls are merged into one, so the batches run in sequence.
  for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
    pairs.push(...(await storage.multiGet(keys.slice(start, start + READ_BATCH_SIZE))));
  }
  return pairs;
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function isValidEntry(collection, id, entry) {
  return (
    isValidRecord(collection, entry?.record) &&
    entry.record.id === id &&
    (entry.item === null || (entry.item?.entityId === id && entry.item.entity === collection)) &&
    (entry.server === null || Number.isFinite(entry.server?.updatedAt))
  );
}

/**
 * Reads everything that `storage` holds for `userId`. An unreadable value is skipped and left in
 * storage; `unreadableRecords` lists the records concerned, so that sync can fetch them again.
 */
export async function loadUserData({ userId, storage }) {
  const prefix = getVersionKeyPrefix(userId);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const data = {
    entries: Object.fromEntries(COLLECTIONS.map((collection) => [collection, new Map()])),
    drafts: {},
    checkpoint: INITIAL_CHECKPOINT,
    unreadableRecords: [],
  };

  for (const [key, text] of await readInBatches(storage, keys)) {
    const [group, name] = key.slice(prefix.length).split('/');
    const value = parseJson(text);
    if (group in data.entries) {
      if (isValidEntry(group, name, value)) data.entries[group].set(name, value);
      else data.unreadableRecords.push({ collection: group, id: name });
    } else if (group === 'drafts' && value !== null) {
      data.drafts[name] = value;
    } else if (group === 'sync' && value?.cursors) {
      data.checkpoint = value;
    }
  }

  // The process can die between creating a scan and clearing the draft that it came from.
  if (data.entries.scans.has(data.drafts.capture?.scanId)) delete data.drafts.capture;
  return data;
}
