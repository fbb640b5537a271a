import { ALL_STEPS, DELETION_STEPS } from './cascade';
import {
  createEntry,
  createTombstone,
  enqueueEntry,
  isDeleted,
  isInProgress,
  isLive,
  retryEntry,
  updateItem,
  updateRecord,
} from './entries';
import { EMPTY_SCAN_RESULT, getNextUpdatedAt, isValidRecord } from './records';

function assertValidRecord(collection, record) {
  if (!isValidRecord(collection, record)) {
    throw new TypeError(`Invalid record: collection=${collection}, id=${record.id}`);
  }
}

/** Returns whether the server may hold `entry` in a field that `changes` take it out of. */
function isMoveOutOfField({ record, server }, changes) {
  if (!('fieldId' in changes) || changes.fieldId === record.fieldId) return false;
  // A scan is first written once all of its photos are stored.
  return server !== null || (record.photos ?? []).every((photo) => photo.remoteId !== null);
}

/**
 * Creates the actions that screens call. Each resolves once its change is persisted. It rejects,
 * with the state unchanged, when the write fails (`Failure('storage_full')`), when the values are
 * malformed, or when the record or its parent has been deleted.
 */
export function createActions({ replica, userId, clock, createId }) {
  const { entries } = replica;

  function assertNotDeleted(collection, id) {
    if (isDeleted(entries[collection].get(id))) {
      throw new Error(`Record is deleted: collection=${collection}, id=${id}`);
    }
  }

  function getIdUnlessDeleted(collection, id) {
    return isDeleted(entries[collection].get(id)) ? null : id;
  }

  function buildNewEntry(collection, values) {
    const record = { ...values, updatedAt: clock.now(), deletedAt: null };
    assertValidRecord(collection, record);
    return createEntry(collection, record);
  }

  function buildEditedEntry(collection, id, changes) {
    const entry = entries[collection].get(id);
    if (!isLive(entry)) throw new Error(`Record not found: collection=${collection}, id=${id}`);
    const updatedAt = getNextUpdatedAt(entry.record, clock.now());
    const editedEntry = updateRecord(entry, { ...changes, updatedAt });
    assertValidRecord(collection, editedEntry.record);
    if (isMoveOutOfField(entry, changes)) editedEntry.isMoved = true;
    // An edit does not give a scan in progress five more attempts.
    return collection === 'scans' && isInProgress(entry.record)
      ? updateItem(editedEntry, { nextTryAt: 0 })
      : enqueueEntry(collection, editedEntry);
  }

  /** Applies `values` to the record `id`, or creates it from `initialValues` and `values`. */
  function buildSavedEntry(collection, id, values, initialValues) {
    return entries[collection].has(id)
      ? buildEditedEntry(collection, id, values)
      : buildNewEntry(collection, { id, ...initialValues, ...values, createdAt: clock.now() });
  }

  async function writeRecord(collection, id, buildEntry, cascadeSteps) {
    return (await replica.updateEntry(collection, id, buildEntry, cascadeSteps)).record;
  }

  async function deleteRecord(collection, id, cascadeSteps) {
    const buildEntry = (entry) =>
      isLive(entry) ? createTombstone(collection, entry, clock.now()) : undefined;
    await replica.updateEntry(collection, id, buildEntry, cascadeSteps);
  }

  function saveFarm({ id, name, region = null, unit }) {
    const farmId = id ?? createId();
    const initialValues = { userId, centroidLat: null, centroidLng: null };
    return writeRecord('farms', farmId, () =>
      buildSavedEntry('farms', farmId, { name, region, unit }, initialValues),
    );
  }

  function saveField({ id, farmId, name, crop, boundary, areaM2, plantedOn = null }) {
    const fieldId = id ?? createId();
    const values = { name, crop, boundary, areaM2, plantedOn };
    const buildEntry = () => {
      assertNotDeleted('farms', farmId);
      return buildSavedEntry('fields', fieldId, values, { farmId });
    };
    return writeRecord('fields', fieldId, buildEntry, ALL_STEPS);
  }

  function createScan({ id, fieldId = null, crop, part, lat = null, lng = null, photos }) {
    return writeRecord('scans', id, (entry) => {
      assertNotDeleted('scans', id);
      if (entry) return entry;
      return buildNewEntry('scans', {
        id,
        userId,
        fieldId: getIdUnlessDeleted('fields', fieldId),
        crop,
        part,
        capturedAt: clock.now(),
        lat,
        lng,
        status: 'queued',
        failureReason: null,
        photos: photos.map((photo) => ({
          id: photo.id,
          localUri: photo.localUri,
          remoteId: null,
          width: photo.width,
          height: photo.height,
        })),
        analysisRequestId: null,
        ...EMPTY_SCAN_RESULT,
      });
    });
  }

  function assignScanField(id, fieldId) {
    return writeRecord('scans', id, () => {
      assertNotDeleted('fields', fieldId);
      return buildEditedEntry('scans', id, { fieldId });
    });
  }

  async function retryScan(id) {
    await replica.updateEntry('scans', id, (entry) => entry?.item && retryEntry('scans', entry));
  }

  function saveNote({ id, fieldId, scanId = null, text, dueOn = null, lat = null, lng = null }) {
    const noteId = id ?? createId();
    return writeRecord('notes', noteId, () => {
      assertNotDeleted('fields', fieldId);
      const values = {
        fieldId,
        scanId: getIdUnlessDeleted('scans', scanId),
        text,
        dueOn,
        lat,
        lng,
      };
      return buildSavedEntry('notes', noteId, values, { status: 'open' });
    });
  }

  function retryFailedItems() {
    return replica.updateQueuedEntries((collection, entry) =>
      entry.item.status === 'failed' ? retryEntry(collection, entry) : entry,
    );
  }

  return {
    saveFarm,
    deleteFarm: (id) => deleteRecord('farms', id, DELETION_STEPS),
    saveField,
    deleteField: (id) => deleteRecord('fields', id, ALL_STEPS),
    createScan,
    assignScanField,
    retryScan,
    deleteScan: (id) => deleteRecord('scans', id, DELETION_STEPS),
    saveNote,
    setNoteStatus: (id, status) =>
      writeRecord('notes', id, () => buildEditedEntry('notes', id, { status })),
    deleteNote: (id) => deleteRecord('notes', id),
    saveDraft: (name, value) => replica.writeDraft(name, value),
    clearDraft: (name) => replica.writeDraft(name, undefined),
    retryFailedItems,
  };
}
