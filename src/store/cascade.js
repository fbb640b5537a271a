import { getBoundariesCentre } from '../utils/geometry/centre';
import { createTombstone, isDeleted, isLive, updateRecord } from './entries';

// Each function returns changes, `{ collection, entry }`, that follow from `entries` alone, so
// running it again after a crash is harmless.

function deleteFieldsOfDeletedFarms(entries, now) {
  return [...entries.fields.values()]
    .filter((entry) => isLive(entry) && isDeleted(entries.farms.get(entry.record.farmId)))
    .map((entry) => ({ collection: 'fields', entry: createTombstone('fields', entry, now) }));
}

// Another phone may have moved the record out of the field. `deletedWithFieldId` keeps the
// tombstone provisional until sync has compared it with the server's copy.
function deleteContentsOfDeletedFields(entries, now) {
  return ['scans', 'notes'].flatMap((collection) =>
    [...entries[collection].values()]
      .filter((entry) => isLive(entry) && isDeleted(entries.fields.get(entry.record.fieldId)))
      .map((entry) => ({
        collection,
        entry: {
          ...createTombstone(collection, entry, now),
          deletedWithFieldId: entry.record.fieldId,
        },
      })),
  );
}

// Every phone derives this change and the next for itself. Neither is queued or changes
// `updatedAt`, so neither can overwrite an edit that the user made on another phone.
function unlinkNotesOfDeletedScans(entries) {
  const isFinalTombstone = (entry) => isDeleted(entry) && !entry.deletedWithFieldId;
  return [...entries.notes.values()]
    .filter((entry) => isLive(entry) && isFinalTombstone(entries.scans.get(entry.record.scanId)))
    .map((entry) => ({ collection: 'notes', entry: updateRecord(entry, { scanId: null }) }));
}

function updateFarmCentroids(entries) {
  const fields = [...entries.fields.values()].filter(isLive).map((entry) => entry.record);
  return [...entries.farms.values()].filter(isLive).flatMap((entry) => {
    const farm = entry.record;
    const centre = getBoundariesCentre(
      fields.filter((field) => field.farmId === farm.id).map((field) => field.boundary),
    );
    const centroid = { centroidLat: centre?.lat ?? null, centroidLng: centre?.lng ?? null };
    const isCurrent =
      farm.centroidLat === centroid.centroidLat && farm.centroidLng === centroid.centroidLng;
    return isCurrent ? [] : [{ collection: 'farms', entry: updateRecord(entry, centroid) }];
  });
}

/** The steps that propagate deletions. Each step reads the result of the one before it. */
export const DELETION_STEPS = [
  deleteFieldsOfDeletedFarms,
  deleteContentsOfDeletedFields,
  unlinkNotesOfDeletedScans,
];

/** The steps to run after a farm or a field has changed. */
export const ALL_STEPS = [...DELETION_STEPS, updateFarmCentroids];
