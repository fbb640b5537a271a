import { buildDoneScan, buildField, buildScan } from '../../../tests/support/factories';
import { filterEntries, indexScans, listScansByDay, sortScans } from './history';

const toMap = (records) => new Map(records.map((record) => [record.id, record]));
const listIds = (scans) => scans.map((scan) => scan.id);

test('sorts scans newest first', () => {
  const scans = [2, 3, 1].map((capturedAt) => buildScan({ id: `at-${capturedAt}`, capturedAt }));
  expect(listIds(sortScans(toMap(scans)))).toEqual(['at-3', 'at-2', 'at-1']);
});

describe('filterEntries', () => {
  const fields = toMap([
    buildField({ id: 'north', farmId: 'hilltop' }),
    buildField({ id: 'beds', farmId: 'hilltop' }),
    buildField({ id: 'bank', farmId: 'river' }),
  ]);
  const scans = [
    buildDoneScan({ id: 'north-diseased', fieldId: 'north' }),
    buildDoneScan({ id: 'beds-healthy', fieldId: 'beds', crop: 'tomato', outcome: 'healthy' }),
    buildScan({ id: 'bank-queued', fieldId: 'bank' }),
    buildScan({ id: 'no-field', crop: 'tomato', status: 'failed' }),
  ];

  test.each([
    [{}, ['north-diseased', 'beds-healthy', 'bank-queued', 'no-field']],
    [{ farmId: 'hilltop' }, ['north-diseased', 'beds-healthy']],
    [{ fieldId: 'bank' }, ['bank-queued']],
    [{ crop: 'tomato' }, ['beds-healthy', 'no-field']],
    [{ status: 'failed' }, ['no-field']],
    [{ outcome: 'healthy' }, ['beds-healthy']],
    [{ farmId: 'hilltop', crop: 'maize', status: 'done' }, ['north-diseased']],
    [{ farmId: 'river', outcome: 'diseased' }, []],
  ])('with %j, keeps %j', (filters, expectedIds) => {
    const matches = filterEntries(indexScans(toMap(scans), fields), filters);
    expect(matches.map(({ scan }) => scan.id)).toEqual(expectedIds);
  });
});

test('starts a new day at local midnight', () => {
  const midnight = new Date(2027, 0, 10).getTime();
  const scans = [midnight + 1, midnight, midnight - 1].map((capturedAt) =>
    buildScan({ capturedAt }),
  );
  expect(listScansByDay(indexScans(toMap(scans), new Map()))).toEqual([
    '2027-01-10',
    scans[0],
    scans[1],
    '2027-01-09',
    scans[2],
  ]);
});
