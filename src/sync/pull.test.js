import { buildFarm, buildNote } from '../../tests/support/factories';
import {
  advanceTime,
  createFakeBackend,
  DAY_MS,
  holdCalls,
  installFakeTimers,
  MINUTE_MS,
  rejectWith,
  SECOND_MS,
} from '../../tests/support/fakeBackend';

let backend;
let first;
let second;
let farm;
let field;
let scan;

installFakeTimers();

beforeEach(async () => {
  backend = createFakeBackend();
  first = await backend.startPhone();
  second = await backend.startPhone();
  farm = await first.addFarm();
  field = await first.addField(farm.id);
  scan = await first.addScan({ fieldId: field.id });
  await advanceTime(5 * MINUTE_MS);
});

// Faster than advancing the timers, which would run every network poll.
const skipDays = (dayCount) => jest.setSystemTime(Date.now() + dayCount * DAY_MS);

const getFarmName = (phone) => phone.getState().farms.get(farm.id)?.name;

async function renameFarm(phone, name) {
  await phone.actions.saveFarm({ ...farm, name });
  await advanceTime(SECOND_MS);
}

function addServerNotes(noteCount) {
  for (let index = 0; index < noteCount; index += 1) backend.storeDocument('notes', buildNote());
}

async function restartPhone(phone) {
  await phone.stop();
  return backend.startPhone({ storage: phone.storage, photoFiles: phone.photoFiles });
}

describe('conflicts', () => {
  test('keeps a newer local edit over a pulled one', async () => {
    await second.setIsOnline(false);
    await renameFarm(first, 'Older');
    await renameFarm(second, 'Newer');

    await second.setIsOnline(true);

    expect([getFarmName(first), getFarmName(second)]).toEqual(['Newer', 'Newer']);
  });

  test("receives Monday's offline edit when it is pushed on Friday", async () => {
    await first.setIsOnline(false);
    await renameFarm(first, 'Monday');
    skipDays(4);
    second = await restartPhone(second);
    await second.setIsOnline(false);

    await first.setIsOnline(true);
    await second.setIsOnline(true);

    expect(getFarmName(second)).toBe('Monday');
  });

  test('lets a deletion win over a newer edit', async () => {
    await second.setIsOnline(false);
    await first.actions.deleteFarm(farm.id);
    await advanceTime(SECOND_MS);
    await renameFarm(second, 'Newer');

    await second.setIsOnline(true);

    expect([getFarmName(first), getFarmName(second)]).toEqual([undefined, undefined]);
  });

  test('keeps an offline rename when another phone later adds a field to the farm', async () => {
    await second.setIsOnline(false);
    await renameFarm(second, 'Renamed');
    const boundary = { type: 'Polygon', coordinates: [[[0, 8]]] };
    await first.addField(farm.id, { boundary });
    await advanceTime();

    await second.setIsOnline(true);

    expect(getFarmName(first)).toBe('Renamed');
    expect(second.getState().farms).toEqual(first.getState().farms);
  });
});

describe('deleting a field', () => {
  test('deletes a scan that another phone added to it while offline', async () => {
    await second.setIsOnline(false);
    await second.addScan({ fieldId: field.id });
    await first.actions.deleteField(field.id);
    await advanceTime();

    await second.setIsOnline(true);

    expect(second.getState().scans.size).toBe(0);
  });

  test('keeps a scan that another phone had moved out of it', async () => {
    await first.setIsOnline(false);
    await second.actions.assignScanField(scan.id, 'field-2');
    await first.actions.deleteField(field.id);
    await advanceTime();

    await first.setIsOnline(true);

    expect(first.getScan(scan.id).fieldId).toBe('field-2');
    expect(second.getScan(scan.id).fieldId).toBe('field-2');
  });

  test('keeps a scan whose move is delayed on its way to the server', async () => {
    first.database.updateScan.mockImplementationOnce(rejectWith('server_error'));
    await first.actions.assignScanField(scan.id, 'field-2');
    await first.actions.deleteField(field.id);

    await advanceTime(MINUTE_MS);

    expect(second.getState().fields.size).toBe(0);
    expect(second.getScan(scan.id).fieldId).toBe('field-2');
  });
});

describe('pulling', () => {
  test('completes before the first push after reconnecting', async () => {
    await second.setIsOnline(false);
    await renameFarm(second, 'Renamed');
    const releasePages = holdCalls(second.database.fetchPage);

    await second.setIsOnline(true);
    expect(second.database.setDocument).not.toHaveBeenCalled();
    await releasePages();
    expect(second.database.setDocument).toHaveBeenCalledTimes(1);
  });

  test('starts 60 s before the stored cursor after a restart', async () => {
    second = await restartPhone(second);
    const pulledAt = Date.now();
    await advanceTime(DAY_MS);

    second = await restartPhone(second);

    const [, { since }] = second.database.fetchPage.mock.calls[0];
    expect(since).toBe(pulledAt - 60 * SECOND_MS);
  });

  test('updates the state once for each page of 200 records', async () => {
    await second.setIsOnline(false);
    addServerNotes(1000);
    const noteCounts = new Set();
    second.store.subscribe(({ notes }) => noteCounts.add(notes.size));

    await second.setIsOnline(true);

    expect([...noteCounts]).toEqual([0, 200, 400, 600, 800, 1000]);
  });

  test('pulls again the records that could not be stored', async () => {
    await second.setIsOnline(false);
    addServerNotes(1);
    await advanceTime(DAY_MS);
    const { setItem } = second.storage;
    second.storage.setItem = (key, text) =>
      key.includes('/notes/') ? Promise.reject(new Error('disk is full')) : setItem(key, text);
    await second.setIsOnline(true);

    second.storage.setItem = setItem;
    await advanceTime(MINUTE_MS);

    expect(second.getState().notes.size).toBe(1);
  });

  test('reports an invalid document and applies the others', async () => {
    backend.storeDocument('farms', buildFarm({ unit: 'furlong' }));
    backend.storeDocument('farms', buildFarm());
    await advanceTime();

    expect(second.getState().farms.size).toBe(2);
    expect(second.errors[0].message).toContain('Invalid document');
  });

  test('fetches again a record whose stored value is unreadable', async () => {
    second = await restartPhone(second);
    await second.storage.setItem(`users/user-1/v1/farms/${farm.id}`, '{');

    second = await restartPhone(second);

    expect(getFarmName(second)).toBe(farm.name);
  });
});

describe('40 days offline', () => {
  async function reconnectAfterPurge() {
    skipDays(40);
    backend.purgeTombstones();
    await second.setIsOnline(true);
  }

  beforeEach(() => second.setIsOnline(false));

  test('deletes the records whose tombstones were purged meanwhile', async () => {
    await first.actions.deleteField(field.id);
    await reconnectAfterPurge();

    const { farms, fields, scans } = second.getState();
    expect([farms.size, fields.size, scans.size]).toEqual([1, 0, 0]);
  });

  test('does not bring a purged record back through an offline edit', async () => {
    await first.actions.deleteFarm(farm.id);
    await renameFarm(second, 'Edited offline');
    await reconnectAfterPurge();

    expect(backend.getDocument('farms', farm.id)).toBeUndefined();
  });

  test('sends everything that was created offline', async () => {
    const offlineScan = await second.addScan({ fieldId: field.id });
    const note = await second.addNote(field.id);
    await reconnectAfterPurge();

    expect(first.getScan(offlineScan.id).status).toBe('done');
    expect(first.getState().notes.get(note.id)).toEqual(note);
  });

  test("measures the 30 days by the server's clock", async () => {
    const frozenTime = Date.now();
    second.clock.now = () => frozenTime;
    await first.actions.deleteScan(scan.id);
    await reconnectAfterPurge();

    expect(second.getScan(scan.id)).toBeUndefined();
  });

  test('deletes nothing when the full pull is interrupted and continued', async () => {
    second.database.fetchPage
      .mockImplementationOnce(backend.database.fetchPage)
      .mockImplementationOnce(rejectWith('no_connection'));
    await reconnectAfterPurge();
    await advanceTime(MINUTE_MS);

    const { farms, fields, scans, sync } = second.getState();
    expect([farms.size, fields.size, scans.size, sync.isOnline]).toEqual([1, 1, 1, true]);
  });

  test('removes local tombstones once the server has purged them', async () => {
    await first.actions.deleteScan(scan.id);
    await reconnectAfterPurge();

    await restartPhone(first);

    expect(first.storage.entries.has(`users/user-1/v1/scans/${scan.id}`)).toBe(false);
  });
});
