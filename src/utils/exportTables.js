import { getTreatmentWarning } from '../../functions/shared/catalog';
import { MAX_FINDINGS } from '../../functions/shared/limits';
import { formatCsv } from './csv';
import { toDateString } from './dates';
import { compareByName } from './text';

// Excel breaks a row at a cell of more than 32,767 characters.
const MAX_CELL_LENGTH = 32_000;

const toIsoString = (time) => new Date(time).toISOString();

// A set of columns maps each header to the function that returns a record's cell.
const POSITION_COLUMNS = { latitude: (record) => record.lat, longitude: (record) => record.lng };
const TIMESTAMP_COLUMNS = {
  created_at: (record) => toIsoString(record.createdAt),
  updated_at: (record) => toIsoString(record.updatedAt),
};

/** Returns the columns that name and identify the field and farm of a scan or a note. */
function getParentColumns({ farms, fields }) {
  const getField = (record) => fields.get(record.fieldId);
  return {
    nameColumns: {
      farm_name: (record) => farms.get(getField(record)?.farmId)?.name,
      field_name: (record) => getField(record)?.name,
    },
    idColumns: {
      field_id: (record) => record.fieldId,
      farm_id: (record) => getField(record)?.farmId,
    },
  };
}

function getFindingColumns() {
  const columns = {};
  for (let index = 0; index < MAX_FINDINGS; index += 1) {
    const prefix = `finding_${index + 1}`;
    columns[`${prefix}_name`] = (scan) => scan.findings[index]?.conditionName;
    columns[`${prefix}_confidence`] = (scan) => scan.findings[index]?.band;
    columns[`${prefix}_signs`] = (scan) => scan.findings[index]?.signs;
    columns[`${prefix}_key`] = (scan) => scan.findings[index]?.conditionKey;
  }
  return columns;
}

function toWkt({ coordinates: [ring] }) {
  return `POLYGON((${ring.map(([lng, lat]) => `${lng} ${lat}`).join(',')}))`;
}

/** Returns `boundary_wkt`, and as many continuation columns as the longest boundary needs. */
function getBoundaryColumns(fields) {
  const texts = new Map(fields.map((field) => [field, toWkt(field.boundary)]));
  const maxLength = Math.max(1, ...[...texts.values()].map((text) => text.length));
  const columns = {};
  for (let index = 0; index * MAX_CELL_LENGTH < maxLength; index += 1) {
    const header = index === 0 ? 'boundary_wkt' : `boundary_wkt_${index + 1}`;
    const start = index * MAX_CELL_LENGTH;
    columns[header] = (field) => texts.get(field).slice(start, start + MAX_CELL_LENGTH);
  }
  return columns;
}

function describeFarms({ farms }) {
  return {
    records: [...farms.values()].sort(compareByName),
    columns: {
      farm_name: (farm) => farm.name,
      region: (farm) => farm.region,
      unit: (farm) => farm.unit,
      latitude: (farm) => farm.centroidLat,
      longitude: (farm) => farm.centroidLng,
      ...TIMESTAMP_COLUMNS,
      farm_id: (farm) => farm.id,
    },
  };
}

function describeFields({ farms, fields }) {
  const records = [...fields.values()].sort(compareByName);
  return {
    records,
    columns: {
      farm_name: (field) => farms.get(field.farmId)?.name,
      field_name: (field) => field.name,
      crop: (field) => field.crop,
      area_m2: (field) => field.areaM2,
      planted_on: (field) => field.plantedOn,
      ...TIMESTAMP_COLUMNS,
      field_id: (field) => field.id,
      farm_id: (field) => field.farmId,
      ...getBoundaryColumns(records),
    },
  };
}

function describeScans(state) {
  const { nameColumns, idColumns } = getParentColumns(state);
  const treatmentWarning = getTreatmentWarning('en');
  return {
    records: [...state.scans.values()].sort((first, next) => first.capturedAt - next.capturedAt),
    columns: {
      date: (scan) => toDateString(scan.capturedAt),
      ...nameColumns,
      crop: (scan) => scan.crop,
      part: (scan) => scan.part,
      status: (scan) => scan.status,
      outcome: (scan) => scan.outcome,
      confidence: (scan) => scan.band,
      ...getFindingColumns(),
      guidance: (scan) => scan.guidance,
      treatment_warning: (scan) => scan.guidance && treatmentWarning,
      unclear_reason: (scan) => scan.unclearReason,
      suggested_crop: (scan) => scan.suggestedCrop,
      failure_reason: (scan) => scan.failureReason,
      ...POSITION_COLUMNS,
      photo_count: (scan) => scan.photos.length,
      engine_version: (scan) => scan.engineVersion,
      captured_at: (scan) => toIsoString(scan.capturedAt),
      updated_at: TIMESTAMP_COLUMNS.updated_at,
      scan_id: (scan) => scan.id,
      ...idColumns,
    },
  };
}

function describeNotes(state) {
  const { nameColumns, idColumns } = getParentColumns(state);
  return {
    records: [...state.notes.values()].sort((first, next) => first.createdAt - next.createdAt),
    columns: {
      date: (note) => toDateString(note.createdAt),
      ...nameColumns,
      text: (note) => note.text,
      status: (note) => note.status,
      due_on: (note) => note.dueOn,
      ...POSITION_COLUMNS,
      ...TIMESTAMP_COLUMNS,
      note_id: (note) => note.id,
      scan_id: (note) => note.scanId,
      ...idColumns,
    },
  };
}

const TABLES = {
  farms: describeFarms,
  fields: describeFields,
  scans: describeScans,
  notes: describeNotes,
};

/** Returns the CSV text of `collection` in the store's `state`. docs/export.md lists the columns. */
export function exportTable(state, collection) {
  const { records, columns } = TABLES[collection](state);
  const cellGetters = Object.values(columns);
  const rows = records.map((record) => cellGetters.map((getCell) => getCell(record)));
  return formatCsv(Object.keys(columns), rows);
}
