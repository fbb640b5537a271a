import { toDateString } from '../../utils/dates';

export function compareNewestFirst(firstScan, secondScan) {
  return secondScan.capturedAt - firstScan.capturedAt;
}

/** Returns the scans of the `scans` map, newest first. */
export function sortScans(scans) {
  return [...scans.values()].sort(compareNewestFirst);
}

/**
 * Returns one entry for each scan, newest first, with its local `date` and the values that History
 * filters by. A change of filters then needs no date arithmetic and no look-up.
 */
export function indexScans(scans, fields) {
  let dayStart = Infinity;
  let date;
  return sortScans(scans).map((scan) => {
    const { capturedAt, crop, status, outcome } = scan;
    if (capturedAt < dayStart) {
      dayStart = new Date(capturedAt).setHours(0, 0, 0, 0);
      date = toDateString(capturedAt);
    }
    const field = fields.get(scan.fieldId);
    return { scan, date, farmId: field?.farmId, fieldId: field?.id, crop, status, outcome };
  });
}

/** Returns the `entries` that match every filter. A filter that is `null` or absent matches all. */
export function filterEntries(entries, { farmId, fieldId, crop, status, outcome }) {
  return entries.filter(
    (entry) =>
      (!farmId || entry.farmId === farmId) &&
      (!fieldId || entry.fieldId === fieldId) &&
      (!crop || entry.crop === crop) &&
      (!status || entry.status === status) &&
      (!outcome || entry.outcome === outcome),
  );
}

/** Returns the scans of `entries`, with each day's `YYYY-MM-DD` before its first scan. */
export function listScansByDay(entries) {
  const items = [];
  let previousDate;
  for (const { scan, date } of entries) {
    if (date !== previousDate) items.push(date);
    items.push(scan);
    previousDate = date;
  }
  return items;
}
