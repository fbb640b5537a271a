import { COLLECTIONS, EMPTY_SCAN_RESULT } from '../../src/store/records';

// The properties that the user edits.
const getContent = ({ name, text, fieldId, updatedAt }) => ({ name, text, fieldId, updatedAt });

const getLiveDocuments = (server, collection) =>
  server.listDocuments(collection).filter((document) => document.deletedAt === null);

/** Returns `record` without what is not synced: local file names, and a farm's derived centroid. */
function getSyncedValues({ syncedAt, analysisError, centroidLat, centroidLng, ...record }) {
  if (!record.photos) return record;
  // A phone that failed to upload a missing photo again holds no `remoteId` for it.
  const photos = record.photos.map(({ id, remoteId }) =>
    record.status === 'done' ? { id, remoteId } : { id },
  );
  return { ...EMPTY_SCAN_RESULT, ...record, photos };
}

const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** A scan that failed before its photos were stored exists only on the phone that took it. */
const isUnsentScan = (server, record) =>
  record.status === 'failed' && !server.collections.scans.has(record.id);

export function expectDeviceToEqualServer(state, server) {
  for (const collection of COLLECTIONS) {
    const expectedRecords = getLiveDocuments(server, collection).map((document) =>
      server.collections.scans.get(document.scanId)?.deletedAt
        ? { ...document, scanId: null }
        : document,
    );
    const records = [...state[collection].values()].filter((item) => !isUnsentScan(server, item));
    expect(indexById(records.map(getSyncedValues))).toEqual(
      indexById(expectedRecords.map(getSyncedValues)),
    );
  }
}

export function expectOnlyFailedScansInQueue(state) {
  const scans = [...state.scans.values()];
  const unfinishedScans = scans.filter((scan) => scan.status !== 'done');
  expect(unfinishedScans.filter((scan) => scan.status !== 'failed')).toEqual([]);
  expect([...state.queue.values()].map((item) => [item.entityId, item.status]).sort()).toEqual(
    unfinishedScans.map((scan) => [scan.id, 'failed']).sort(),
  );
}

export function expectNothingDeletedToReturn(history, server) {
  const deletedIds = new Set(history.filter(({ type }) => type === 'delete').map(({ id }) => id));
  const liveDocuments = COLLECTIONS.flatMap((collection) => getLiveDocuments(server, collection));
  const liveIds = new Set(liveDocuments.map(({ id }) => id));
  expect([...liveIds].filter((id) => deletedIds.has(id))).toEqual([]);

  const orphans = liveDocuments.filter(({ farmId, fieldId }) => {
    const parentId = farmId ?? fieldId;
    return parentId && !liveIds.has(parentId);
  });
  expect(orphans).toEqual([]);
}

/** Returns whether the user deleted the record of `saves`, or a field or farm that held it. */
function wasDeletedByUser(history, saves) {
  const getFarmId = (fieldId) => history.find(({ id }) => id === fieldId)?.record.farmId;

  // A phone that first moved the record to another field did not mean to delete it.
  const wasMovedOutFirst = (save, deletion) =>
    saves.some(
      (move) =>
        move.isMove &&
        move.deviceIndex === deletion.deviceIndex &&
        move.record.updatedAt > save.record.updatedAt &&
        history.indexOf(move) < history.indexOf(deletion),
    );

  const deletesVersion = (deletion, save) => {
    const { id, farmId, fieldId } = save.record;
    if (deletion.id === id || deletion.id === farmId) return true;
    const deletesField = deletion.id === fieldId || deletion.id === getFarmId(fieldId);
    return deletesField && !wasMovedOutFirst(save, deletion);
  };

  const deletions = history.filter(({ type }) => type === 'delete');
  return deletions.some((deletion) => saves.some((save) => deletesVersion(deletion, save)));
}

export function expectNoSavedRecordToBeLost(history, server, states) {
  const allSaves = history.filter(({ type }) => type === 'save');
  for (const id of new Set(allSaves.map((save) => save.id))) {
    const saves = allSaves.filter((save) => save.id === id);
    const { collection, deviceIndex } = saves[0];
    const record =
      server.collections[collection].get(id) ?? states[deviceIndex][collection].get(id);

    if (record?.deletedAt === null) {
      const newestUpdatedAt = Math.max(...saves.map((save) => save.record.updatedAt));
      const newestSaves = saves.filter((save) => save.record.updatedAt === newestUpdatedAt);
      expect(newestSaves.map((save) => getContent(save.record))).toContainEqual(getContent(record));
    } else {
      expect({ id, wasDeleted: wasDeletedByUser(history, saves) }).toEqual({
        id,
        wasDeleted: true,
      });
    }
  }
}
