import { randomUUID } from 'node:crypto';
import { disableNetwork } from 'firebase/firestore';

import { getFunctionUrl } from '../../dev/emulatorConfig';
import { clearUserData } from '../../src/store/clearUserData';
import { countPending } from '../../src/store/pending';
import { loadScanPhotos, startEmulatorPhone } from '../support/emulatorPhone';

let photoBytes;
let phones = [];

beforeAll(async () => {
  photoBytes = await loadScanPhotos();
});

afterEach(async () => {
  await Promise.all(phones.map((phone) => phone.close()));
  const errors = phones.flatMap((phone) => phone.errors);
  phones = [];
  expect(errors).toEqual([]);
});

async function startPhone(options) {
  const phone = await startEmulatorPhone(options);
  phones.push(phone);
  return phone;
}

async function startTwoPhones() {
  const subject = randomUUID();
  return [await startPhone({ subject }), await startPhone({ subject })];
}

const submitScan = (phone, values) =>
  phone.addScan({ photos: photoBytes.map((bytes) => phone.addPhoto(bytes)), ...values });

const waitForEmptyQueue = (phone) => phone.waitForState(({ queue }) => queue.size === 0);

const waitForStatus = (phone, id, status) =>
  phone.waitForState(({ scans }) => scans.get(id)?.status === status);

function recordStatuses(phone, id) {
  const statuses = [phone.getScan(id).status];
  phone.store.subscribe(() => {
    const { status } = phone.getScan(id);
    if (status !== statuses.at(-1)) statuses.push(status);
  });
  return statuses;
}

async function setAnalysisFailure(phone, failAnalysis) {
  const response = await fetch(getFunctionUrl('devSettings'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ userId: phone.user.uid, failAnalysis }),
  });
  expect(response.status).toBe(200);
}

test('acceptance 6: a scan taken in airplane mode is queued, and done after reconnecting', async () => {
  const phone = await startPhone({ isOnline: false });
  const { id } = await submitScan(phone);
  const statuses = recordStatuses(phone, id);
  expect(countPending(phone.getState()).scanCount).toBe(1);

  phone.network.setIsOnline(true);
  await waitForEmptyQueue(phone);

  expect(statuses).toEqual(['queued', 'uploading', 'analysing', 'done']);
  expect(['diseased', 'healthy', 'unclear']).toContain(phone.getScan(id).outcome);
});

test('acceptance 7: a scan fails after 5 failed analyses, and Retry returns it to queued', async () => {
  const phone = await startPhone();
  await setAnalysisFailure(phone, true);
  const { id } = await submitScan(phone);

  for (const attempts of [1, 2, 3, 4]) {
    await phone.waitForState(({ queue }) => queue.get(id).attempts === attempts);
    expect(phone.getScan(id).status).toBe('analysing');
    // Skips the back-off, which the unit tests check under fake timers.
    await phone.syncNow();
  }
  await phone.waitForState(({ queue }) => queue.get(id).status === 'failed');
  const failure = { status: 'failed', failureReason: 'analysis_error' };
  expect(phone.getScan(id)).toMatchObject(failure);
  expect(await phone.database.fetchDocument('scans', id)).toMatchObject(failure);

  await setAnalysisFailure(phone, false);
  const statuses = recordStatuses(phone, id);
  await phone.actions.retryScan(id);
  await waitForEmptyQueue(phone);
  expect(statuses).toEqual(['failed', 'queued', 'analysing', 'done']);
});

test('acceptance 11: a second device shows the farms, scans and photos after signing in', async () => {
  const subject = randomUUID();
  const first = await startPhone({ subject });
  const field = await first.addField((await first.addFarm()).id);
  const { id } = await submitScan(first, { fieldId: field.id, lat: 7.38, lng: -1.36 });
  await first.addNote(field.id, { scanId: id });
  const expected = await waitForEmptyQueue(first);
  await first.stop();
  await clearUserData({ ...first, userId: first.user.uid });

  const second = await startPhone({ subject });
  const state = await second.waitForState(({ sync }) => sync.hasPulled);

  expect(state.farms).toEqual(expected.farms);
  expect(state.fields).toEqual(expected.fields);
  expect(state.notes).toEqual(expected.notes);
  const expectedScan = expected.scans.get(id);
  const photos = expectedScan.photos.map((photo) => ({ ...photo, localUri: null }));
  expect([...state.scans.values()]).toEqual([{ ...expectedScan, photos }]);
  for (const [index, { remoteId }] of second.getScan(id).photos.entries()) {
    const response = await fetch(await second.mediaStore.signedUrl(remoteId));
    expect(Buffer.from(await response.arrayBuffer()).equals(photoBytes[index])).toBe(true);
  }
});

test('keeps the newer of two offline edits on both phones', async () => {
  const [first, second] = await startTwoPhones();
  const farm = await first.addFarm();
  await second.waitForState(({ farms }) => farms.has(farm.id));
  second.network.setIsOnline(false);
  await second.actions.saveFarm({ ...farm, name: 'Older name' });
  first.clock.now = () => Date.now() + 1000;
  await first.actions.saveFarm({ ...farm, name: 'Newer name' });
  await waitForEmptyQueue(first);

  second.network.setIsOnline(true);
  await waitForEmptyQueue(second);

  expect(second.getState().farms.get(farm.id).name).toBe('Newer name');
  expect((await second.database.fetchDocument('farms', farm.id)).name).toBe('Newer name');
});

test('deletes a farm with its contents on the other phone, except a scan that was moved out', async () => {
  const [first, second] = await startTwoPhones();
  const farm = await first.addFarm();
  const field = await first.addField(farm.id);
  const otherField = await first.addField((await first.addFarm()).id);
  const deletedScan = await submitScan(first, { fieldId: field.id });
  const movedScan = await submitScan(first, { fieldId: field.id });
  await first.addNote(field.id);
  await waitForEmptyQueue(first);
  await waitForStatus(second, movedScan.id, 'done');

  first.network.setIsOnline(false);
  await first.actions.assignScanField(movedScan.id, otherField.id);
  await first.actions.deleteFarm(farm.id);
  first.network.setIsOnline(true);
  await waitForEmptyQueue(first);
  await second.waitForState(({ fields }) => !fields.has(field.id));
  const state = await waitForEmptyQueue(second);

  expect([...state.scans.keys()]).toEqual([movedScan.id]);
  expect(state.notes.size).toBe(0);
  expect(Object.keys(await first.database.fetchDocument('scans', deletedScan.id)).sort()).toEqual([
    'deletedAt',
    'id',
    'syncedAt',
    'updatedAt',
  ]);
});

test('keeps both the result and the field when the scan is saved to a field during analysis', async () => {
  const phone = await startPhone();
  const field = await phone.addField((await phone.addFarm()).id);
  const { id } = await submitScan(phone);
  await waitForStatus(phone, id, 'analysing');

  await phone.actions.assignScanField(id, field.id);
  await waitForEmptyQueue(phone);

  const expected = { status: 'done', fieldId: field.id };
  expect(phone.getScan(id)).toMatchObject(expected);
  expect(await phone.database.fetchDocument('scans', id)).toMatchObject(expected);
});

test('finishes an item whose write the SDK delivers after the connection returns', async () => {
  const phone = await startPhone();
  await phone.waitForState(({ sync }) => sync.hasPulled && !sync.isSyncing);
  await disableNetwork(phone.firestore);
  const farm = await phone.addFarm();
  await phone.waitForState(({ sync }) => sync.isSyncing);

  phone.network.setIsOnline(false);
  phone.network.setIsOnline(true);
  await waitForEmptyQueue(phone);

  expect(await phone.database.fetchDocument('farms', farm.id)).toMatchObject(farm);
});

test('marks a record that the rules refuse as failed, and sends the others', async () => {
  const phone = await startPhone();
  const refusedFarm = await phone.addFarm({ name: 'x'.repeat(61) });
  await phone.addFarm();

  await phone.waitForState(
    ({ queue }) => queue.size === 1 && queue.get(refusedFarm.id)?.status === 'failed',
  );

  expect(phone.getItem(refusedFarm.id).failureReason).toBe('permission_denied');
});
