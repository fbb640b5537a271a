import { randomUUID } from 'node:crypto';
import { disableNetwork, doc, getDoc, setLogLevel } from 'firebase/firestore';

import { createFakeDatabase } from '../../dev/fakes/fakeDatabase';
import { createDatabase } from '../../src/services/database';
import { buildScanDocument } from '../support/documents';
import { createEmulatorClient } from '../support/emulatorClient';
import { buildFarm, buildField } from '../support/factories';

const DENIED = { kind: 'permission_denied' };

// The SDK logs a warning for each write that these tests expect it to refuse.
setLogLevel('error');

let client;
let userId;

beforeEach(async () => {
  client = await createEmulatorClient();
  userId = client.user.uid;
});

afterEach(() => client.close());

const createFirestoreDatabase = (ownerId = userId) =>
  createDatabase({ firestore: client.firestore, userId: ownerId, createId: randomUUID });

const buildTombstone = ({ id }) => ({ id, updatedAt: 1, deletedAt: 1 });

describe.each([
  ['Firestore', () => createFirestoreDatabase()],
  ['the fake', () => createFakeDatabase()],
])('the database contract, on %s', (_, createSubject) => {
  let database;

  beforeEach(() => {
    database = createSubject();
  });

  async function addFarm() {
    const farm = buildFarm({ userId });
    await database.setDocument('farms', farm);
    return farm;
  }

  async function addScan() {
    const { syncedAt, ...scan } = buildScanDocument(userId);
    await database.setDocument('scans', scan);
    return scan;
  }

  test('returns a stored record with the time of the server', async () => {
    const serverTime = await database.ensureUser(client.user);
    const field = buildField();
    await database.setDocument('fields', field);

    const { syncedAt, ...record } = await database.fetchDocument('fields', field.id);

    expect(record).toEqual(field);
    expect(syncedAt).toBeGreaterThanOrEqual(serverTime);
  });

  test('returns null for a missing document', async () => {
    expect(await database.fetchDocument('farms', 'missing')).toBeNull();
  });

  test('refuses a record that is not newer than the stored one', async () => {
    const farm = await addFarm();
    await expect(database.setDocument('farms', { ...farm, name: 'Tie' })).rejects.toMatchObject(
      DENIED,
    );
  });

  test('accepts a tombstone that is older than the stored record', async () => {
    const farm = await addFarm();
    await database.setDocument('farms', buildTombstone(farm));
    expect(await database.fetchDocument('farms', farm.id)).toEqual({
      ...buildTombstone(farm),
      syncedAt: expect.any(Number),
    });
  });

  test('refuses a newer record over a tombstone', async () => {
    const farm = await addFarm();
    await database.setDocument('farms', buildTombstone(farm));
    await expect(database.setDocument('farms', farm)).rejects.toMatchObject(DENIED);
  });

  test('merges an edit into a scan without changing its status', async () => {
    const scan = await addScan();
    await database.updateScan(scan.id, { fieldId: 'field-2', updatedAt: scan.updatedAt + 1 });
    expect(await database.fetchDocument('scans', scan.id)).toMatchObject({
      fieldId: 'field-2',
      status: 'analysing',
    });
  });

  test('refuses a late duplicate of the first write of an edited scan', async () => {
    const scan = await addScan();
    await database.updateScan(scan.id, { fieldId: 'field-2', updatedAt: scan.updatedAt + 1 });
    await expect(database.setDocument('scans', scan)).rejects.toMatchObject(DENIED);
  });

  test('refuses a repeated analysis request for a failed scan', async () => {
    const { id, status, failureReason, analysisRequestId } = await addScan();
    await database.updateScan(id, { status: 'failed', failureReason: 'timeout' });
    await expect(
      database.updateScan(id, { status, failureReason, analysisRequestId }),
    ).rejects.toMatchObject(DENIED);
  });

  test('refuses a merge into a missing scan', async () => {
    await expect(
      database.updateScan('missing', { fieldId: null, updatedAt: 1 }),
    ).rejects.toMatchObject(DENIED);
  });

  test('pages through every document once, in the order of syncedAt', async () => {
    const farms = await Promise.all(Array.from({ length: 5 }, addFarm));
    const documents = [];
    let pageToken = null;
    do {
      const page = await database.fetchPage('farms', { since: 0, pageToken, pageSize: 2 });
      documents.push(...page.documents);
      pageToken = page.nextPageToken;
    } while (pageToken !== null);

    expect(documents.map(({ id }) => id).sort()).toEqual(farms.map(({ id }) => id).sort());
    const times = documents.map(({ syncedAt }) => syncedAt);
    expect(times).toEqual([...times].sort((first, second) => first - second));
  });

  test('leaves out documents synced before `since`', async () => {
    const { syncedAt } = await database.fetchDocument('farms', (await addFarm()).id);
    const options = { since: syncedAt + 1, pageToken: null, pageSize: 2 };
    expect(await database.fetchPage('farms', options)).toEqual({
      documents: [],
      nextPageToken: null,
    });
  });

  test('delivers a write to a listener with the time of the server', async () => {
    const delivery = new Promise((resolve, reject) => {
      database.subscribe('farms', 0, resolve, reject);
    });
    const farm = await addFarm();
    expect(await delivery).toEqual([{ ...farm, syncedAt: expect.any(Number) }]);
  });
});

describe('the Firestore adapter', () => {
  test("creates the user's document once", async () => {
    const database = createFirestoreDatabase();
    const readUser = async () => (await getDoc(doc(client.firestore, 'users', userId))).data();
    await database.ensureUser(client.user);
    const { syncedAt, ...profile } = await readUser();

    await database.ensureUser(client.user);

    expect(profile).toMatchObject({ providerSubject: userId, email: client.user.email });
    expect(await readUser()).toMatchObject(profile);
  });

  test('rejects a read while offline instead of answering from the cache', async () => {
    const database = createFirestoreDatabase();
    await disableNetwork(client.firestore);
    await expect(
      database.fetchPage('farms', { since: 0, pageToken: null, pageSize: 2 }),
    ).rejects.toMatchObject({ kind: 'no_connection' });
  });

  test('delivers a write that was made offline after reconnect', async () => {
    const database = createFirestoreDatabase();
    const farm = buildFarm({ userId });
    await disableNetwork(client.firestore);
    const write = database.setDocument('farms', farm);

    await database.reconnect();
    await write;

    expect(await database.fetchDocument('farms', farm.id)).toMatchObject(farm);
  });

  test("reports a listener on another user's data as permission_denied", async () => {
    const error = await new Promise((resolve) => {
      createFirestoreDatabase('another-user').subscribe('farms', 0, () => {}, resolve);
    });
    expect(error).toMatchObject(DENIED);
  });
});
