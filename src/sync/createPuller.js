import { TOMBSTONE_RETENTION_MS } from '../../functions/shared/limits';
import { ALL_STEPS, DELETION_STEPS } from '../store/cascade';
import { isLive } from '../store/entries';
import { COLLECTIONS, isValidRecord } from '../store/records';
import { mergeDocument, parseDocument } from './mergeDocument';

// A write can become visible after one with a later `syncedAt`.
const CURSOR_OVERLAP_MS = 60_000;
// The margin covers the overlap and the duration of the pull itself.
const MAX_PULL_AGE_MS = TOMBSTONE_RETENTION_MS - 60 * 60_000;
const PAGE_SIZE = 200;
const SLOW_LINK_PAGE_SIZE = 20;
const PAGE_TIMEOUT_MS = 60_000;

/** Creates the functions that bring the server's documents into `replica`. */
export function createPuller({ replica, database, onError }) {
  const { entries } = replica;
  let pageSize = PAGE_SIZE;
  // The full pull in progress, `{ startedAt, unseenIds }`. It continues across reconnections.
  let fullPull = null;

  function applyDocuments(collection, documents, cascadeSteps) {
    const getChanges = (document) => {
      const remote = parseDocument(collection, document);
      if (!isValidRecord(collection, remote.record)) {
        onError(new Error(`Invalid document: collection=${collection}, id=${document.id}`));
        return [];
      }
      const entry = mergeDocument(collection, entries[collection].get(document.id), remote);
      return [{ collection, entry }];
    };
    return replica.commit(() => documents.flatMap(getChanges), cascadeSteps);
  }

  function applyAndCascade(collection, documents) {
    const affectsCentroid = collection === 'farms' || collection === 'fields';
    return applyDocuments(collection, documents, affectsCentroid ? ALL_STEPS : DELETION_STEPS);
  }

  /** Merges the server's current copy of one record, if it has one. */
  async function pullRecord(session, collection, id) {
    const document = await session.call(() => database.fetchDocument(collection, id));
    if (document !== null) await applyAndCascade(collection, [document]);
  }

  function saveCursor(collection, cursor) {
    const cursors = { ...replica.getCheckpoint().cursors, [collection]: cursor };
    return replica.updateCheckpoint({ cursors });
  }

  async function fetchPage(session, collection, { since, pageToken }) {
    try {
      const fetchDocuments = () => database.fetchPage(collection, { since, pageToken, pageSize });
      return await session.call(fetchDocuments, PAGE_TIMEOUT_MS);
    } catch (error) {
      if (error.kind === 'timeout') pageSize = SLOW_LINK_PAGE_SIZE;
      throw error;
    }
  }

  async function pullCollection(session, collection, serverTime) {
    const cursor = replica.getCheckpoint().cursors[collection] ?? 0;
    const since = Math.max(0, cursor - CURSOR_OVERLAP_MS);
    let pageToken = null;
    do {
      const page = await fetchPage(session, collection, { since, pageToken });
      await applyDocuments(collection, page.documents);
      page.documents.forEach(({ id }) => fullPull?.unseenIds[collection].delete(id));
      pageToken = page.nextPageToken;
      const pageCursor = pageToken
        ? page.documents[page.documents.length - 1].syncedAt
        : serverTime;
      await saveCursor(collection, Math.max(cursor, pageCursor));
    } while (pageToken !== null);
  }

  async function startFullPull(serverTime) {
    await replica.updateCheckpoint({ cursors: {} });
    const unseenIds = {};
    for (const collection of COLLECTIONS) {
      const syncedEntries = [...entries[collection].values()].filter(
        (entry) => isLive(entry) && entry.server !== null,
      );
      unseenIds[collection] = new Set(syncedEntries.map((entry) => entry.record.id));
    }
    fullPull = { startedAt: serverTime, unseenIds };
  }

  /** Deletes the synced records that the full pull did not return: their tombstones were purged. */
  async function finishFullPull(serverTime) {
    for (const collection of COLLECTIONS) {
      const tombstones = [...fullPull.unseenIds[collection]].map((id) => ({
        id,
        updatedAt: serverTime,
        deletedAt: serverTime,
        syncedAt: serverTime,
      }));
      await applyDocuments(collection, tombstones);
    }
  }

  /** Brings the replica up to `serverTime`. No write may be in flight. */
  async function pullAll(session, serverTime) {
    const { pulledAt } = replica.getCheckpoint();
    if (pulledAt === null) await replica.updateCheckpoint({ pulledAt: serverTime });
    else if (serverTime - (fullPull?.startedAt ?? pulledAt) > MAX_PULL_AGE_MS) {
      await startFullPull(serverTime);
    }

    try {
      for (const collection of COLLECTIONS) await pullCollection(session, collection, serverTime);
      if (fullPull) await finishFullPull(serverTime);
      for (const { collection, id } of replica.unreadableRecords) {
        if (!entries[collection].has(id)) await pullRecord(session, collection, id);
      }
    } finally {
      // Last, so that a scan's move to another field arrives before its old field's deletion acts.
      await replica.runCascade(ALL_STEPS);
    }

    await replica.updateCheckpoint({ pulledAt: serverTime });
    fullPull = null;
    pageSize = PAGE_SIZE;
    await replica.removeTombstones(
      (entry) => serverTime - entry.server?.syncedAt > TOMBSTONE_RETENTION_MS,
    );
  }

  /** Applies each change made since `serverTime`, then calls `onApplied`, until `session` closes. */
  function subscribeAll(session, serverTime, { onApplied, onFailure }) {
    const since = serverTime - CURSOR_OVERLAP_MS;
    for (const collection of COLLECTIONS) {
      const handleDocuments = (documents) => {
        if (session.isClosed()) return;
        session.trackTask(applyAndCascade(collection, documents).then(onApplied, onFailure));
      };
      session.addCleanup(database.subscribe(collection, since, handleDocuments, onFailure));
    }
  }

  return { pullAll, pullRecord, subscribeAll };
}
