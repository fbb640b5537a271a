import { CROPS } from '../../../functions/shared/crops';
import { isOverdue } from '../../utils/dates';
import { compareByName } from '../../utils/text';
import { compareNewestFirst } from './history';

/** Returns the fields of `farmId`, sorted by name. */
export function listFarmFields(fields, farmId) {
  return [...fields.values()].filter((field) => field.farmId === farmId).sort(compareByName);
}

export function sumAreaM2(fields) {
  return fields.reduce((sum, field) => sum + field.areaM2, 0);
}

/** Returns a map from each field id to that field's newest scan. */
export function findLatestScans(scans) {
  const latestScans = new Map();
  for (const scan of scans.values()) {
    const latestScan = latestScans.get(scan.fieldId);
    if (!latestScan || scan.capturedAt > latestScan.capturedAt) latestScans.set(scan.fieldId, scan);
  }
  return latestScans;
}

function listRecordsOfFields(records, fields) {
  const fieldIds = new Set(fields.map((field) => field.id));
  return [...records.values()].filter((record) => fieldIds.has(record.fieldId));
}

/** Returns the newest `maxCount` scans of `fields` that have a result and a location. */
export function listLocatedScans(scans, fields, maxCount) {
  return listRecordsOfFields(scans, fields)
    .filter((scan) => scan.status === 'done' && scan.lat !== null)
    .sort(compareNewestFirst)
    .slice(0, maxCount);
}

/** Counts the scans and notes that deleting `fields` also deletes. */
export function countFieldContents({ scans, notes }, fields) {
  return {
    scanCount: listRecordsOfFields(scans, fields).length,
    noteCount: listRecordsOfFields(notes, fields).length,
  };
}

/**
 * Returns a summary of each farm, sorted by name. `headlineScan` is the farm's newest scan, unless
 * another field's newest scan found a problem, which a healthy field must not hide.
 */
export function summariseFarms({ farms, fields, scans, notes }, today) {
  const latestScans = findLatestScans(scans);
  const overdueNotes = [...notes.values()].filter((note) => isOverdue(note, today));

  return [...farms.values()].sort(compareByName).map((farm) => {
    const farmFields = listFarmFields(fields, farm.id);
    const fieldScans = farmFields
      .flatMap((field) => latestScans.get(field.id) ?? [])
      .sort(compareNewestFirst);
    return {
      farm,
      fields: farmFields,
      crops: CROPS.filter((crop) => farmFields.some((field) => field.crop === crop)),
      lastScanAt: fieldScans[0]?.capturedAt ?? null,
      headlineScan: fieldScans.find((scan) => scan.outcome === 'diseased') ?? fieldScans[0] ?? null,
      overdueCount: listRecordsOfFields(overdueNotes, farmFields).length,
    };
  });
}
