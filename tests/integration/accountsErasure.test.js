import { randomUUID } from 'node:crypto';
import { createFunctions } from '../../functions/src/createFunctions';
import { createEmulatorAdmin } from '../support/emulatorAdmin';

const DAY_MS = 24 * 60 * 60 * 1000;

// A project of its own, because the purge visits every user.
const admin = createEmulatorAdmin({ projectId: 'demo-leafscout-accounts' });
const { auth, firestore, photoRepository } = admin;
const functions = createFunctions({ photoRepository, engines: null });
let userId;

const getDateBefore = (dayCount) => new Date(Date.now() - dayCount * DAY_MS);
const runPurge = () => functions.purgeExpiredData.run({});
const checkAccountExists = () => functions.checkAccountExists.run({ data: { userId } });
const listPhotoDocuments = () => admin.listDescendants(`media/${userId}`);

async function listUserDocuments() {
  const rootPaths = [`users/${userId}`, `media/${userId}`];
  const roots = await firestore.getAll(...rootPaths.map((path) => firestore.doc(path)));
  const descendants = await Promise.all(rootPaths.map(admin.listDescendants));
  return [...roots.filter((root) => root.exists).map(({ ref }) => ref.path), ...descendants.flat()];
}

function writeRecord(collectionId, id, values) {
  const record = { id, deletedAt: null, syncedAt: new Date(), ...values };
  return firestore.doc(`users/${userId}/${collectionId}/${id}`).set(record);
}

async function writeManyRecords(collectionId, recordCount, values) {
  const batchSize = 500;
  for (let start = 0; start < recordCount; start += batchSize) {
    const batch = firestore.batch();
    for (let index = start; index < Math.min(start + batchSize, recordCount); index += 1) {
      batch.set(firestore.doc(`users/${userId}/${collectionId}/record-${index}`), values);
    }
    await batch.commit();
  }
}

async function storePhoto(scanId, ageDays = 0) {
  const remoteId = await photoRepository.save(userId, scanId, Buffer.from('photo'));
  const unconfirmedSince = getDateBefore(ageDays).getTime();
  await firestore.doc(`media/${userId}/photos/${remoteId}`).update({ unconfirmedSince });
}

async function writeAccountData() {
  await firestore.doc(`users/${userId}`).set({ email: 'ama@example.com' });
  for (const collectionId of ['farms', 'fields', 'scans', 'findings', 'notes']) {
    await writeRecord(collectionId, 'record-1');
  }
  await storePhoto('record-1');
}

beforeEach(async () => {
  userId = (await auth.createUser({ uid: randomUUID() })).uid;
});

afterAll(() => admin.close());

describe('deleteAccount', () => {
  const deleteAccount = (uid = userId) => functions.deleteAccount.run({ auth: { uid } });

  test('erases every record and photo', async () => {
    await writeAccountData();
    await deleteAccount();
    expect(await listUserDocuments()).toEqual([]);
  });

  test('erases the Auth user', async () => {
    await deleteAccount();
    await expect(auth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('erases a user with 10,000 scans', async () => {
    await writeManyRecords('scans', 10_000, { deletedAt: null });
    await deleteAccount();
    expect(await listUserDocuments()).toEqual([]);
  }, 240_000);

  test("keeps another user's data", async () => {
    await writeAccountData();
    const documentPaths = await listUserDocuments();
    await deleteAccount((await auth.createUser({})).uid);
    expect(await listUserDocuments()).toEqual(documentPaths);
  });

  test('succeeds when repeated', async () => {
    await deleteAccount();
    await expect(deleteAccount()).resolves.toBeUndefined();
  });

  test('has recorded the request when the erasure is interrupted', async () => {
    const removeForUser = () => Promise.reject(new Error('Interrupted'));
    const interrupted = createFunctions({ photoRepository: { removeForUser }, engines: null });
    await expect(interrupted.deleteAccount.run({ auth: { uid: userId } })).rejects.toThrow();
    expect(await admin.readDocument(`accountDeletions/${userId}`)).toHaveProperty('requestedAt');
  });
});

describe('the purge of deletion requests', () => {
  const readRequest = () => admin.readDocument(`accountDeletions/${userId}`);
  const writeRequest = (ageDays) =>
    firestore.doc(`accountDeletions/${userId}`).set({ requestedAt: getDateBefore(ageDays) });

  test('completes an interrupted erasure after a day', async () => {
    await writeAccountData();
    await writeRequest(1.1);
    await runPurge();
    expect(await listUserDocuments()).toEqual([]);
    expect(await checkAccountExists()).toBe(false);
  });

  test("erases a second phone's late write", async () => {
    await auth.deleteUser(userId);
    await writeRequest(1.1);
    await writeRecord('notes', 'late-note');
    await runPurge();
    expect(await listUserDocuments()).toEqual([]);
  });

  test('keeps a request that is less than a day old', async () => {
    await auth.deleteUser(userId);
    await writeRequest(0.9);
    await runPurge();
    expect(await readRequest()).toBeDefined();
  });

  test('keeps the request in the run that deletes the Auth user', async () => {
    await writeRequest(1.1);
    await runPurge();
    expect(await readRequest()).toBeDefined();
  });

  test('removes the request once the Auth user was already gone', async () => {
    await auth.deleteUser(userId);
    await writeRequest(1.1);
    await runPurge();
    expect(await readRequest()).toBeUndefined();
  });
});

describe.each(['farms', 'fields', 'scans', 'notes'])('the purge of %s', (collectionId) => {
  async function purgeRecord({ deletedAt, ageDays }) {
    await writeRecord(collectionId, 'record-1', { deletedAt, syncedAt: getDateBefore(ageDays) });
    await runPurge();
    return admin.readCollection(`users/${userId}/${collectionId}`);
  }

  test('removes a tombstone synced 31 days ago, although its device clock was ahead', async () => {
    expect(await purgeRecord({ deletedAt: Date.UTC(2100, 0), ageDays: 31 })).toEqual([]);
  });

  test('keeps a tombstone synced 29 days ago, although its device clock was behind', async () => {
    expect(await purgeRecord({ deletedAt: 0, ageDays: 29 })).toHaveLength(1);
  });

  test('keeps an old live record', async () => {
    expect(await purgeRecord({ deletedAt: null, ageDays: 400 })).toHaveLength(1);
  });
});

describe('the purge', () => {
  test('removes more tombstones than fit in one page', async () => {
    await writeManyRecords('notes', 120, { deletedAt: 1, syncedAt: getDateBefore(31) });
    await runPurge();
    expect(await listUserDocuments()).toEqual([]);
  });

  test('removes findings that the trigger missed with their tombstone', async () => {
    await writeRecord('scans', 'scan-1', { deletedAt: 1, syncedAt: getDateBefore(31) });
    await writeRecord('findings', 'finding-1', { scanId: 'scan-1' });
    await runPurge();
    expect(await listUserDocuments()).toEqual([]);
  });

  test('removes a photo that has had no scan for 31 days', async () => {
    await storePhoto('scan-1', 31);
    await runPurge();
    expect(await listPhotoDocuments()).toEqual([]);
  });

  test('keeps a photo that has had no scan for 29 days', async () => {
    await storePhoto('scan-1', 29);
    await runPurge();
    expect(await listPhotoDocuments()).not.toEqual([]);
  });

  test('keeps the old photo of a live scan', async () => {
    await writeRecord('scans', 'scan-1');
    await storePhoto('scan-1', 400);
    await runPurge();
    expect(await photoRepository.read(userId, `${userId}:scan-1:0`)).toEqual(Buffer.from('photo'));
  });
});
