import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { buildField } from '../../tests/support/factories';
import { openTestStore } from '../../tests/support/testPhone';
import { clearUserData } from './clearUserData';
import { countPending } from './pending';

const OTHER_USER = { uid: 'user-10' };

let phone;

beforeEach(async () => {
  phone = await openTestStore();
});

const restart = (options) =>
  openTestStore({ storage: phone.storage, photoFiles: phone.photoFiles, ...options });

function fillStorage() {
  phone.storage.setItem = () => Promise.reject(new Error('database or disk is full'));
}

describe('persistence', () => {
  test('restores records, queue items and drafts after a restart', async () => {
    const field = await phone.addField((await phone.addFarm()).id);
    await phone.addNote(field.id, { scanId: (await phone.addScan()).id });
    await phone.actions.saveDraft('boundary', { points: [[1, 2]] });

    expect((await restart()).getState()).toEqual(phone.getState());
  });

  test('writes a note and its queue item with one key', async () => {
    const setItem = jest.spyOn(phone.storage, 'setItem');
    const { id } = await phone.addNote('field-1');

    expect(setItem).toHaveBeenCalledTimes(1);
    const [key, text] = setItem.mock.calls[0];
    expect(key).toBe(`users/user-1/v1/notes/${id}`);
    expect(JSON.parse(text)).toMatchObject({ record: { id }, item: { entityId: id } });
  });

  test.each([
    ['truncated JSON', '{"record":{"id'],
    ['a record of the wrong shape', '{"record":{"id":"bad","updatedAt":1,"deletedAt":null}}'],
    ['null', 'null'],
  ])('loads the other records when one value is %s', async (_, text) => {
    const farm = await phone.addFarm();
    await phone.storage.setItem('users/user-1/v1/farms/bad', text);

    expect([...(await restart()).getState().farms.values()]).toEqual([farm]);
  });

  test("shows nothing of another user's data", async () => {
    await phone.addScan();
    await phone.actions.saveDraft('boundary', {});

    const { scans, queue, drafts } = (await restart({ user: OTHER_USER })).getState();

    expect([scans.size, queue.size, drafts]).toEqual([0, 0, {}]);
  });

  test('forgets a cleared draft', async () => {
    await phone.actions.saveDraft('boundary', {});
    await phone.actions.clearDraft('boundary');

    expect((await restart()).getState().drafts).toEqual({});
  });

  test('drops a capture draft whose scan was created before the process died', async () => {
    await phone.actions.saveDraft('capture', { scanId: 'scan-1', photos: [] });
    await phone.addScan({ id: 'scan-1' });

    expect((await restart()).getState().drafts).toEqual({});
  });
});

describe('full storage', () => {
  test('rejects a save and leaves the state unchanged', async () => {
    const state = phone.getState();
    fillStorage();

    await expect(phone.addFarm()).rejects.toMatchObject({ kind: 'storage_full' });
    expect(phone.getState()).toBe(state);
  });

  test('keeps a scan and its photos when its deletion cannot be stored', async () => {
    const scan = await phone.addScan();
    fillStorage();

    await expect(phone.actions.deleteScan(scan.id)).rejects.toMatchObject({ kind: 'storage_full' });
    expect(phone.getScan(scan.id)).toBe(scan);
    expect(await phone.photoFiles.list()).toContain(scan.photos[0].localUri);
  });

  test('saves again once there is space', async () => {
    jest.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
    await phone.addFarm().catch(() => {});

    const farm = await phone.addFarm();

    expect([...phone.getState().farms.values()]).toEqual([farm]);
  });
});

describe('edits', () => {
  test('gives an edit a later updatedAt when the clock has moved back', async () => {
    const farm = await phone.addFarm();
    phone.clock.now = () => 1000;

    const editedFarm = await phone.actions.saveFarm({ ...farm, name: 'New name' });

    expect(editedFarm.updatedAt).toBe(farm.updatedAt + 1);
  });

  test('keeps one queue item for a record that is edited twice', async () => {
    const note = await phone.addNote('field-1');
    await phone.actions.setNoteStatus(note.id, 'done');

    expect([...phone.getState().queue.keys()]).toEqual([note.id]);
  });

  test('applies both of two concurrent edits', async () => {
    const note = await phone.addNote('field-1');
    await Promise.all([
      phone.actions.setNoteStatus(note.id, 'done'),
      phone.actions.saveNote({ ...note, text: 'New text' }),
    ]);

    expect(phone.getState().notes.get(note.id)).toMatchObject({ status: 'done', text: 'New text' });
  });

  test('keeps the identity of unchanged records and collections', async () => {
    await phone.addFarm();
    const scan = await phone.addScan();
    const { farms } = phone.getState();

    await phone.addScan();

    expect(phone.getState().farms).toBe(farms);
    expect(phone.getScan(scan.id)).toBe(scan);
  });

  test('returns the existing scan when it is created twice', async () => {
    const scan = await phone.addScan({ id: 'scan-1' });
    expect(await phone.addScan({ id: 'scan-1', crop: 'cocoa' })).toBe(scan);
  });

  test('saves a scan without a field when its field was deleted during the capture', async () => {
    const field = await phone.addField('farm-1');
    await phone.actions.deleteField(field.id);

    expect((await phone.addScan({ fieldId: field.id })).fieldId).toBeNull();
  });

  test('rejects an edit of a deleted record', async () => {
    const farm = await phone.addFarm();
    await phone.actions.deleteFarm(farm.id);

    await expect(phone.actions.saveFarm(farm)).rejects.toThrow('Record not found');
  });

  test('rejects a note for a deleted field', async () => {
    const field = await phone.addField('farm-1');
    await phone.actions.deleteField(field.id);

    await expect(phone.addNote(field.id)).rejects.toThrow('Record is deleted');
  });

  test('rejects a record that could not be loaded again', async () => {
    const field = buildField({ boundary: null });
    await expect(phone.actions.saveField(field)).rejects.toThrow('Invalid record');
  });
});

test('countPending counts scans, other changes and drafts separately', async () => {
  await phone.addFarm();
  await phone.addScan();
  await phone.addScan();
  await phone.actions.saveDraft('boundary', {});

  expect(countPending(phone.getState())).toEqual({
    scanCount: 2,
    otherCount: 1,
    failedCount: 0,
    draftCount: 1,
    total: 4,
  });
});

test("clearUserData erases one user's keys and photos, and no other's", async () => {
  const storage = createMemoryStorage();
  const [owner, other] = [
    await openTestStore({ storage }),
    await openTestStore({ storage, user: OTHER_USER }),
  ];
  await owner.addScan();
  const farm = await other.addFarm();

  await clearUserData({ userId: 'user-1', storage, photoFiles: owner.photoFiles });

  expect(await storage.getAllKeys()).toEqual([`users/user-10/v1/farms/${farm.id}`]);
  expect(await owner.photoFiles.list()).toEqual([]);
});
