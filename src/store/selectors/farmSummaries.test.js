import {
  buildDoneScan,
  buildFarm,
  buildField,
  buildNote,
  buildScan,
} from '../../../tests/support/factories';
import { countFieldContents, listLocatedScans, summariseFarms } from './farmSummaries';

const TODAY = '2027-01-10';
const farm = buildFarm();
const maize = buildField({ farmId: farm.id });
const tomato = buildField({ farmId: farm.id, crop: 'tomato' });

const toMap = (records) => new Map(records.map((record) => [record.id, record]));

function buildState({ farms = [farm], fields = [tomato, maize], scans = [], notes = [] }) {
  return { farms: toMap(farms), fields: toMap(fields), scans: toMap(scans), notes: toMap(notes) };
}

const summariseFarm = (records) => summariseFarms(buildState(records), TODAY)[0];

test('sorts farms by name', () => {
  const farms = ['Plot 10', 'étang', 'Plot 2'].map((name) => buildFarm({ name }));
  const names = summariseFarms(buildState({ farms }), TODAY).map((summary) => summary.farm.name);
  expect(names).toEqual(['étang', 'Plot 2', 'Plot 10']);
});

test('lists each crop once', () => {
  const fields = [tomato, maize, buildField({ farmId: farm.id })];
  expect(summariseFarm({ fields }).crops).toEqual(['maize', 'tomato']);
});

test("dates the last scan from the farm's own fields", () => {
  const scans = [
    buildScan({ fieldId: maize.id, capturedAt: 1 }),
    buildScan({ fieldId: tomato.id, capturedAt: 2 }),
    buildScan({ fieldId: null, capturedAt: 3 }),
  ];
  expect(summariseFarm({ scans }).lastScanAt).toBe(2);
});

test('a healthy field does not hide the problem of another', () => {
  const scans = [
    buildDoneScan({ fieldId: maize.id, capturedAt: 1 }),
    buildDoneScan({ fieldId: tomato.id, capturedAt: 2, outcome: 'healthy' }),
  ];
  expect(summariseFarm({ scans }).headlineScan.outcome).toBe('diseased');
});

test('a healthy scan replaces an earlier problem of the same field', () => {
  const scans = [
    buildDoneScan({ fieldId: maize.id, capturedAt: 1 }),
    buildDoneScan({ fieldId: maize.id, capturedAt: 2, outcome: 'healthy' }),
  ];
  expect(summariseFarm({ scans }).headlineScan.outcome).toBe('healthy');
});

test('counts only open notes that were due before today', () => {
  const notes = [
    buildNote({ fieldId: maize.id, dueOn: '2027-01-09' }),
    buildNote({ fieldId: maize.id, dueOn: '2027-01-09', status: 'done' }),
    buildNote({ fieldId: maize.id, dueOn: TODAY }),
  ];
  expect(summariseFarm({ notes }).overdueCount).toBe(1);
});

test('counts the scans and notes of the given fields', () => {
  const scans = [maize, maize, tomato].map((field) => buildScan({ fieldId: field.id }));
  const state = buildState({ scans, notes: [buildNote({ fieldId: maize.id })] });
  expect(countFieldContents(state, [maize])).toEqual({ scanCount: 2, noteCount: 1 });
});

test('lists the newest finished scans that have a location', () => {
  const located = { fieldId: maize.id, lat: 7.38, lng: -1.36 };
  const scans = toMap([
    ...[1, 2, 3].map((capturedAt) => buildDoneScan({ ...located, capturedAt })),
    buildDoneScan({ fieldId: maize.id, capturedAt: 4 }),
    buildScan({ ...located, capturedAt: 5 }),
  ]);
  expect(listLocatedScans(scans, [maize], 2).map((scan) => scan.capturedAt)).toEqual([3, 2]);
});
