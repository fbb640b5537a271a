import { toDateString } from '../../utils/dates';

/** Returns the scans of the `scans` map, newest first. */
export function sortScans(scans) {
  return [...scans.values()].sort((first, second) => second.capturedAt - first.capturedAt);
}

/** Returns the scans that match every given filter. A filter that is `null` or absent matches all. */
export function filterScans(scans, fields, { farmId, fieldId, crop, status, outcome }) {
  return scans.filter(
    (scan) =>
      (!fieldId || scan.fieldId === fieldId) &&
      (!crop || scan.crop === crop) &&
      (!status || scan.status === status) &&
      (!outcome || scan.outcome === outcome) &&
      (!farmId || fields.get(scan.fieldId)?.farmId === farmId),
  );
}

/** Returns `sortedScans` (newest first) with each local day's `YYYY-MM-DD` before its first scan. */
export function insertDayHeadings(sortedScans) {
  const items = [];
  let dayStart = Infinity;
  for (const scan of sortedScans) {
    if (scan.capturedAt < dayStart) {
      dayStart = new Date(scan.capturedAt).setHours(0, 0, 0, 0);
      items.push(toDateString(scan.capturedAt));
    }
    items.push(scan);
  }
  return items;
}
