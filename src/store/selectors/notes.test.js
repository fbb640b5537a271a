import { buildNote, buildScan } from '../../../tests/support/factories';
import { groupNotes, listLinkableScans } from './notes';

const toMap = (records) => new Map(records.map((record) => [record.id, record]));

test('separates open notes from done ones', () => {
  const [open, done] = [buildNote(), buildNote({ status: 'done' })];
  expect(groupNotes(toMap([done, open]))).toEqual({ open: [open], done: [done] });
});

test('sorts notes by due date, with undated notes last', () => {
  const notes = [null, '2027-02-01', '2026-12-31'].map((dueOn) => buildNote({ dueOn }));
  const dueDates = groupNotes(toMap(notes)).open.map((note) => note.dueOn);
  expect(dueDates).toEqual(['2026-12-31', '2027-02-01', null]);
});

test('puts the newer of two notes with one due date first', () => {
  const [older, newer] = [buildNote({ createdAt: 1 }), buildNote({ createdAt: 2 })];
  expect(groupNotes(toMap([older, newer])).open).toEqual([newer, older]);
});

test.each([
  [{ fieldId: null, scanId: null }, ['in-south', 'unsaved', 'in-north']],
  [{ fieldId: 'north', scanId: null }, ['unsaved', 'in-north']],
  [{ fieldId: 'north', scanId: 'in-south' }, ['in-south', 'unsaved', 'in-north']],
])('a note with %j can link %j', (note, expectedIds) => {
  const scans = toMap([
    buildScan({ id: 'in-north', fieldId: 'north', capturedAt: 1 }),
    buildScan({ id: 'unsaved', capturedAt: 2 }),
    buildScan({ id: 'in-south', fieldId: 'south', capturedAt: 3 }),
  ]);
  expect(listLinkableScans(scans, note).map((scan) => scan.id)).toEqual(expectedIds);
});
