import { CROPS, PARTS } from '../../functions/shared/crops';

/** The synced collections, parents first. */
export const COLLECTIONS = ['farms', 'fields', 'scans', 'notes'];

const SCAN_STATUSES = ['queued', 'uploading', 'analysing', 'done', 'failed'];

const isString = (value) => typeof value === 'string';
const isOptionalString = (value) => value === null || typeof value === 'string';
const isOptionalNumber = (value) => value === null || Number.isFinite(value);

const isValidPhoto = (photo) =>
  isString(photo?.id) && isOptionalString(photo.localUri) && isOptionalString(photo.remoteId);

const isValidFinding = (finding) => isString(finding?.conditionKey) && isString(finding.band);

// These checks run on every record at start-up, where a Yup schema would be too slow. They cover
// the shape that screens rely on; forms and the security rules enforce the limits.
const VALIDATORS = {
  farms: (farm) =>
    isString(farm.name) &&
    isOptionalString(farm.region) &&
    (farm.unit === 'ha' || farm.unit === 'acre'),
  fields: (field) =>
    isString(field.farmId) &&
    isString(field.name) &&
    CROPS.includes(field.crop) &&
    Array.isArray(field.boundary?.coordinates?.[0]) &&
    field.boundary.coordinates[0].length > 0 &&
    field.boundary.coordinates[0].every(Array.isArray) &&
    Number.isFinite(field.areaM2) &&
    isOptionalString(field.plantedOn),
  scans: (scan) =>
    isOptionalString(scan.fieldId) &&
    CROPS.includes(scan.crop) &&
    PARTS.includes(scan.part) &&
    SCAN_STATUSES.includes(scan.status) &&
    Number.isFinite(scan.capturedAt) &&
    isOptionalNumber(scan.lat) &&
    isOptionalNumber(scan.lng) &&
    Array.isArray(scan.photos) &&
    scan.photos.length > 0 &&
    scan.photos.every(isValidPhoto) &&
    Array.isArray(scan.findings) &&
    scan.findings.every(isValidFinding),
  notes: (note) =>
    isString(note.fieldId) &&
    isOptionalString(note.scanId) &&
    isString(note.text) &&
    isOptionalString(note.dueOn) &&
    isOptionalNumber(note.lat) &&
    isOptionalNumber(note.lng) &&
    (note.status === 'open' || note.status === 'done'),
};

/** Returns whether `record` is a well-formed live record or tombstone of `collection`. */
export function isValidRecord(collection, record) {
  if (!isString(record?.id) || !Number.isFinite(record.updatedAt)) return false;
  return record.deletedAt === null
    ? VALIDATORS[collection](record)
    : Number.isFinite(record.deletedAt);
}

/** The result properties of a scan that is not `done`. */
export const EMPTY_SCAN_RESULT = {
  outcome: null,
  band: null,
  unclearReason: null,
  suggestedCrop: null,
  findings: [],
  guidance: null,
  engineVersion: null,
};

/** Returns the `updatedAt` of an edit to `record`. It exceeds the previous one whatever `now` is. */
export function getNextUpdatedAt(record, now) {
  return Math.max(now, record.updatedAt + 1);
}
