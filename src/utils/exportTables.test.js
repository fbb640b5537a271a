import {
  buildDoneScan,
  buildFarm,
  buildField,
  buildFinding,
  buildNote,
  buildScan,
} from '../../tests/support/factories';
import { parseCsv } from '../../tests/support/parseCsv';
import { exportTable } from './exportTables';

const CREATED_AT = '2027-01-04T09:30:00.000Z';
const LOCAL_EVENING = new Date(2027, 0, 9, 23, 30);

const farm = buildFarm({ id: 'farm-1', name: '=Ferme "Awa", Côte d’Ivoire' });
const field = buildField({ id: 'field-1', name: '-Maïs nord' });
const PARENT_CELLS = {
  farm_name: farm.name,
  field_name: field.name,
  farm_id: 'farm-1',
  field_id: 'field-1',
};

function exportRows(collection, records) {
  const lists = { farms: [farm], fields: [field], scans: [], notes: [], [collection]: records };
  const toEntry = ([name, list]) => [name, new Map(list.map((record) => [record.id, record]))];
  return parseCsv(exportTable(Object.fromEntries(Object.entries(lists).map(toEntry)), collection));
}

test('exports a farm', () => {
  const values = { region: '@Ejura', unit: 'acre', centroidLat: -7.5, centroidLng: -1.25 };
  expect(exportRows('farms', [{ ...farm, ...values }])).toEqual([
    {
      farm_name: farm.name,
      region: '@Ejura',
      unit: 'acre',
      latitude: '-7.5',
      longitude: '-1.25',
      created_at: CREATED_AT,
      updated_at: CREATED_AT,
      farm_id: 'farm-1',
    },
  ]);
});

test('exports a field with its boundary', () => {
  expect(exportRows('fields', [{ ...field, plantedOn: '2026-11-02' }])).toEqual([
    {
      ...PARENT_CELLS,
      crop: 'maize',
      area_m2: '9890',
      planted_on: '2026-11-02',
      created_at: CREATED_AT,
      updated_at: CREATED_AT,
      boundary_wkt: 'POLYGON((-1.36 7.38,-1.3591 7.38,-1.3591 7.3809,-1.36 7.3809,-1.36 7.38))',
    },
  ]);
});

test("continues a boundary that exceeds Excel's cell limit in further columns", () => {
  const ring = Array.from({ length: 2000 }, () => [-1.3591234567, 7.3809123456]);
  const boundary = { type: 'Polygon', coordinates: [ring] };
  const [row] = exportRows('fields', [{ ...field, boundary }]);

  expect(row.boundary_wkt.length).toBeLessThanOrEqual(32_767);
  expect(row.boundary_wkt + row.boundary_wkt_2).toBe(
    `POLYGON((${Array(2000).fill('-1.3591234567 7.3809123456').join(',')}))`,
  );
});

test('exports a scan with its findings', () => {
  const scan = buildDoneScan({
    id: 'scan-1',
    fieldId: 'field-1',
    capturedAt: LOCAL_EVENING.getTime(),
    lat: 7.38,
    lng: -1.36,
    findings: [
      buildFinding({ signs: 'Long patches\nLower leaves first' }),
      buildFinding({ conditionKey: 'rust', conditionName: 'Rust', band: 'low', signs: 'Pustules' }),
    ],
  });
  expect(exportRows('scans', [scan])).toEqual([
    {
      ...PARENT_CELLS,
      date: '2027-01-09',
      crop: 'maize',
      part: 'leaf',
      status: 'done',
      outcome: 'diseased',
      confidence: 'high',
      finding_1_name: 'Leaf blight',
      finding_1_confidence: 'high',
      finding_1_signs: 'Long patches\nLower leaves first',
      finding_1_key: 'leaf_blight',
      finding_2_name: 'Rust',
      finding_2_confidence: 'low',
      finding_2_signs: 'Pustules',
      finding_2_key: 'rust',
      finding_3_name: '',
      finding_3_confidence: '',
      finding_3_signs: '',
      finding_3_key: '',
      guidance: 'Check 20 plants across the field.',
      treatment_warning: 'Confirm with local agronomy advice before chemical or costly treatment',
      unclear_reason: '',
      suggested_crop: '',
      failure_reason: '',
      latitude: '7.38',
      longitude: '-1.36',
      photo_count: '1',
      engine_version: 'maize/test',
      captured_at: LOCAL_EVENING.toISOString(),
      updated_at: CREATED_AT,
      scan_id: 'scan-1',
    },
  ]);
});

test('leaves the names empty for a scan without a field', () => {
  expect(exportRows('scans', [buildScan()])).toMatchObject([{ farm_name: '', field_name: '' }]);
});

test('exports scans oldest first', () => {
  const scans = [2, 1].map((capturedAt) => buildScan({ id: `at-${capturedAt}`, capturedAt }));
  expect(exportRows('scans', scans).map((row) => row.scan_id)).toEqual(['at-1', 'at-2']);
});

test('exports a note', () => {
  const text = '+3 plants, "très" tachés 🌽\r\n=à revoir';
  const note = buildNote({
    id: 'note-1',
    scanId: 'scan-1',
    text,
    dueOn: '2027-01-18',
    lat: -0.5,
    lng: 0,
    createdAt: LOCAL_EVENING.getTime(),
  });
  expect(exportRows('notes', [note])).toEqual([
    {
      ...PARENT_CELLS,
      date: '2027-01-09',
      text,
      status: 'open',
      due_on: '2027-01-18',
      latitude: '-0.5',
      longitude: '0',
      created_at: LOCAL_EVENING.toISOString(),
      updated_at: CREATED_AT,
      note_id: 'note-1',
      scan_id: 'scan-1',
    },
  ]);
});
