import { TOMBSTONE_RETENTION_MS } from '../../functions/shared/limits';
import { Failure } from '../../src/utils/failures';

const copy = (value) => JSON.parse(JSON.stringify(value));
const isEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

const EDIT_KEYS = ['fieldId', 'updatedAt'];
const STATUS_KEYS = ['status', 'failureReason', 'analysisRequestId', 'photos'];

function changesOnly(stored, next, allowedKeys) {
  return Object.keys({ ...stored, ...next }).every(
    (key) => key === 'syncedAt' || allowedKeys.includes(key) || isEqual(stored[key], next[key]),
  );
}

function isStatusChange(stored, next) {
  const isRepeatedRequest =
    stored.status === 'failed' &&
    next.status === 'analysing' &&
    next.analysisRequestId === stored.analysisRequestId;
  return changesOnly(stored, next, STATUS_KEYS) && stored.status !== 'done' && !isRepeatedRequest;
}

/** The ordering rules of firestore.rules. Types and limits are not checked here. */
function isWriteAllowed(collection, stored, next) {
  if (stored === undefined || next.deletedAt !== null) return true;
  if (stored.deletedAt !== null) return false;
  const isNewer = next.updatedAt > stored.updatedAt;
  if (collection !== 'scans') return isNewer;
  return (isNewer && changesOnly(stored, next, EDIT_KEYS)) || isStatusChange(stored, next);
}

function compareBySyncOrder(first, second) {
  if (first.syncedAt !== second.syncedAt) return first.syncedAt - second.syncedAt;
  return first.id < second.id ? -1 : Number(first.id > second.id);
}

/**
 * An in-memory server for one user, with the interface of src/services/database.js. Several phones
 * can share it. `clock` is the server's. `analyseScan(scan)` stands in for the Cloud Function: it
 * resolves to the result properties, or rejects with a `Failure`. Without it, no scan is answered.
 */
export function createFakeDatabase({ clock = Date, analyseScan } = {}) {
  const collections = { farms: new Map(), fields: new Map(), scans: new Map(), notes: new Map() };
  const listeners = new Set();
  let lastSyncedAt = 0;

  const getServerTime = () => Math.max(clock.now(), lastSyncedAt);

  function listDocuments(collection, since = 0) {
    const documents = [...collections[collection].values()];
    return copy(documents.filter(({ syncedAt }) => syncedAt >= since).sort(compareBySyncOrder));
  }

  /** Writes `values` as the server does, without the rules. */
  function storeDocument(collection, values) {
    // Fake timers can hold the clock still, and each version needs its own `syncedAt`.
    lastSyncedAt = Math.max(clock.now(), lastSyncedAt + 1);
    const document = copy({ ...values, syncedAt: lastSyncedAt });
    collections[collection].set(document.id, document);
    for (const listener of listeners) {
      if (listener.collection === collection) notifyListener(listener, [copy(document)]);
    }
  }

  async function notifyListener(listener, documents) {
    await Promise.resolve();
    if (listeners.has(listener) && documents.length > 0) listener.onDocuments(documents);
  }

  async function runAnalysis(scan) {
    const changes = await analyseScan(copy(scan)).then(
      (result) => ({ ...result, status: 'done', failureReason: null }),
      (error) => ({ analysisError: { requestId: scan.analysisRequestId, reason: error.kind } }),
    );
    const current = collections.scans.get(scan.id);
    if (current?.deletedAt === null && current.status !== 'done') {
      storeDocument('scans', { ...current, ...changes });
    }
  }

  function writeDocument(collection, next) {
    const stored = collections[collection].get(next.id);
    if (!isWriteAllowed(collection, stored, next)) {
      throw new Failure('permission_denied', `Write refused: id=${next.id}`);
    }
    storeDocument(collection, next);
    const isNewRequest =
      next.status === 'analysing' && next.analysisRequestId !== stored?.analysisRequestId;
    if (isNewRequest && analyseScan) runAnalysis(next);
  }

  const database = {
    reconnect: async () => {},
    ensureUser: async () => getServerTime(),
    ping: async () => {},
    fetchDocument: async (collection, id) => copy(collections[collection].get(id) ?? null),
    async fetchPage(collection, { since, pageToken, pageSize }) {
      const documents = listDocuments(collection, since)
        .filter((document) => !pageToken || compareBySyncOrder(document, pageToken) > 0)
        .slice(0, pageSize);
      return { documents, nextPageToken: documents[pageSize - 1] ?? null };
    },
    setDocument: async (collection, record) => writeDocument(collection, record),
    async updateScan(id, changes) {
      const stored = collections.scans.get(id);
      if (stored?.deletedAt !== null) throw new Failure('permission_denied', `No scan: id=${id}`);
      writeDocument('scans', { ...stored, ...changes });
    },
    subscribe(collection, since, onDocuments) {
      const listener = { collection, onDocuments };
      listeners.add(listener);
      notifyListener(listener, listDocuments(collection, since));
      return () => void listeners.delete(listener);
    },
  };

  /** Removes expired tombstones, as the daily purge does. */
  function purgeTombstones() {
    for (const documents of Object.values(collections)) {
      documents.forEach(({ id, deletedAt, syncedAt }) => {
        const isExpired = getServerTime() - syncedAt > TOMBSTONE_RETENTION_MS;
        if (deletedAt !== null && isExpired) documents.delete(id);
      });
    }
  }

  return { ...database, server: { collections, listDocuments, storeDocument, purgeTombstones } };
}
