// An entry is the stored value of one record: `{ record, item, server, ... }`.
// docs/sync.md describes each property. Entries are immutable.

/** Returns a queue item that is due now. */
export function createQueueItem(collection, entityId, op = 'upsert') {
  return {
    id: entityId,
    entity: collection,
    entityId,
    op,
    attempts: 0,
    nextTryAt: 0,
    status: 'pending',
    failureReason: null,
  };
}

/** Returns whether `entry` exists and holds a tombstone. */
export function isDeleted(entry) {
  return entry !== undefined && entry.record.deletedAt !== null;
}

/** Returns whether `entry` exists and holds a live record. */
export function isLive(entry) {
  return entry !== undefined && entry.record.deletedAt === null;
}

/** Returns whether `scan` is on its way to a result: neither `done` nor `failed`. */
export function isInProgress(scan) {
  return scan.status === 'queued' || scan.status === 'uploading' || scan.status === 'analysing';
}

/** Returns the entry of a record that the user has just created. */
export function createEntry(collection, record) {
  const entry = { record, item: createQueueItem(collection, record.id), server: null };
  return collection === 'scans' ? { ...entry, analysisStep: 'request' } : entry;
}

/** Returns `entry` with `changes` applied to its record. */
export function updateRecord(entry, changes) {
  return { ...entry, record: { ...entry.record, ...changes } };
}

/** Returns `entry` with `changes` applied to its queue item. */
export function updateItem(entry, changes) {
  return { ...entry, item: { ...entry.item, ...changes } };
}

/** Returns `entry` with a new queue item, which is due now and has used no attempts. */
export function enqueueEntry(collection, entry) {
  const op = isDeleted(entry) ? 'delete' : 'upsert';
  return { ...entry, item: createQueueItem(collection, entry.record.id, op) };
}

/** Returns the queued tombstone that replaces `entry`. It keeps none of the record's content. */
export function createTombstone(collection, entry, deletedAt) {
  const { id, updatedAt } = entry.record;
  return enqueueEntry(collection, { record: { id, updatedAt, deletedAt }, server: entry.server });
}

/** Returns `entry` queued again with no attempts used. A failed scan returns to `queued`. */
export function retryEntry(collection, entry) {
  const queuedEntry = enqueueEntry(collection, entry);
  if (collection !== 'scans' || entry.record.status !== 'failed') return queuedEntry;
  return {
    ...updateRecord(queuedEntry, { status: 'queued', failureReason: null }),
    analysisStep: 'request',
  };
}
