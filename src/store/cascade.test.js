import { openTestStore } from '../../tests/support/testPhone';

let phone;
let farm;
let field;
let scan;
let note;

beforeEach(async () => {
  phone = await openTestStore();
  farm = await phone.addFarm();
  field = await phone.addField(farm.id);
  scan = await phone.addScan({ fieldId: field.id });
  note = await phone.addNote(field.id, { scanId: scan.id });
});

const countRecords = ({ farms, fields, scans, notes }) =>
  farms.size + fields.size + scans.size + notes.size;

test('removes a farm with its fields, scans and notes in one state change', async () => {
  const recordCounts = [];
  phone.store.subscribe((state) => recordCounts.push(countRecords(state)));

  await phone.actions.deleteFarm(farm.id);

  expect(recordCounts).toEqual([0]);
});

test('queues a deletion for the farm and for each record in it', async () => {
  await phone.actions.deleteFarm(farm.id);

  const operations = [...phone.getState().queue.values()].map((item) => item.op);
  expect(operations).toEqual(['delete', 'delete', 'delete', 'delete']);
});

test('keeps the scans of other fields and those with no field', async () => {
  const otherField = await phone.addField(farm.id);
  const keptScans = [await phone.addScan({ fieldId: otherField.id }), await phone.addScan()];

  await phone.actions.deleteField(field.id);

  expect([...phone.getState().scans.values()]).toEqual(keptScans);
});

test("completes at start-up a cascade that stopped after the parent's tombstone", async () => {
  const { setItem } = phone.storage;
  const crashingSetItem = jest.fn().mockImplementationOnce(setItem).mockRejectedValue(new Error());
  phone.storage.setItem = crashingSetItem;
  await phone.actions.deleteFarm(farm.id);

  const restarted = await openTestStore({ storage: { ...phone.storage, setItem } });

  expect(countRecords(restarted.getState())).toBe(0);
});

test("keeps a deleted scan's notes and clears their link", async () => {
  await phone.actions.deleteScan(scan.id);

  expect(phone.getState().notes.get(note.id)).toEqual({ ...note, scanId: null });
});

test("removes a deleted scan's photos and thumbnails", async () => {
  await phone.actions.deleteScan(scan.id);

  expect(await phone.photoFiles.list()).toEqual([]);
});

test("erases a deleted note's text from storage", async () => {
  await phone.actions.deleteNote(note.id);

  expect([...phone.storage.entries.values()].join()).not.toContain(note.text);
});

test("sets a farm's centroid to the centre of its fields", () => {
  const { centroidLat, centroidLng } = phone.getState().farms.get(farm.id);

  expect(centroidLat).toBeCloseTo(7.38045, 6);
  expect(centroidLng).toBeCloseTo(-1.35955, 6);
});

test("clears a farm's centroid when its last field is deleted", async () => {
  await phone.actions.deleteField(field.id);

  expect(phone.getState().farms.get(farm.id)).toEqual(farm);
});
