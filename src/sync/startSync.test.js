import {
  advanceTime,
  createFakeBackend,
  DAY_MS,
  holdCalls,
  installFakeTimers,
  MINUTE_MS,
  createPendingPromise,
  rejectWith,
  SECOND_MS,
} from '../../tests/support/fakeBackend';

let backend;
let phone;
let onAccessDenied;

installFakeTimers();

beforeEach(async () => {
  backend = createFakeBackend();
  onAccessDenied = jest.fn();
  phone = await backend.startPhone({ onAccessDenied });
});

const countCalls = (service) =>
  Object.values(service).reduce((count, method) => count + method.mock.calls.length, 0);

/** Makes every database call hang. Returns the function that ends this. */
function dropAllTraffic() {
  const names = Object.keys(phone.database).filter((name) => name !== 'subscribe');
  names.forEach((name) => phone.database[name].mockImplementation(createPendingPromise));
  return () =>
    names.forEach((name) => phone.database[name].mockImplementation(backend.database[name]));
}

describe('connectivity', () => {
  test('uses no attempts while offline', async () => {
    await phone.setIsOnline(false);
    const { id } = await phone.addScan();
    await advanceTime(DAY_MS);

    expect(phone.getScan(id).status).toBe('queued');
    expect(phone.getItem(id).attempts).toBe(0);
  });

  test('uses no attempt for an upload that breaks just before the offline event', async () => {
    phone.network.getIsOnline = async () => false;
    phone.mediaStore.put.mockImplementation(rejectWith('no_connection'));
    const { id } = await phone.addScan();
    await advanceTime();

    expect(phone.getItem(id).attempts).toBe(0);
  });

  test('finds the network by polling when its event is missed and work is pending', async () => {
    await phone.setIsOnline(false);
    await phone.addFarm();
    phone.network.getIsOnline = async () => true;

    await advanceTime(15 * SECOND_MS);

    expect(phone.getState().queue.size).toBe(0);
  });

  test('finds the network on foreground when its event is missed', async () => {
    await phone.setIsOnline(false);
    phone.network.getIsOnline = async () => true;

    phone.appState.setIsActive(true);
    await advanceTime();

    expect(phone.getState().sync.isOnline).toBe(true);
  });

  test('reports no signal on a link that claims to be online but carries nothing', async () => {
    dropAllTraffic();
    await phone.addFarm();
    await advanceTime(MINUTE_MS);

    expect(phone.getState().sync.isOnline).toBe(false);
  });

  test('sends everything, with no event or user action, once such a link carries again', async () => {
    const restoreTraffic = dropAllTraffic();
    await phone.addFarm();
    await phone.addScan();
    await advanceTime(DAY_MS);

    restoreTraffic();
    await advanceTime(2 * MINUTE_MS);

    expect(phone.getState().queue.size).toBe(0);
  });

  test.each([
    ['reconnection', () => phone.setIsOnline(false).then(() => phone.setIsOnline(true))],
    ['foreground', () => phone.appState.setIsActive(true)],
  ])('retries on %s a scan that failed for lack of a connection', async (_, triggerRetry) => {
    phone.mediaStore.setFailure('no_connection');
    const { id } = await phone.addScan();
    await advanceTime(DAY_MS);
    expect(phone.getScan(id).status).toBe('failed');
    phone.mediaStore.setFailure(null);

    await triggerRetry();
    await advanceTime();

    expect(phone.getScan(id).status).toBe('done');
  });

  test('leaves a scan that failed for another reason to the user', async () => {
    backend.analyseScan.mockImplementation(rejectWith('invalid_image'));
    const { id } = await phone.addScan();
    await advanceTime(DAY_MS);

    phone.appState.setIsActive(true);
    await advanceTime();

    expect(phone.getScan(id).status).toBe('failed');
  });

  test("resets the SDK's streams when the network returns, but not on each retry", async () => {
    await phone.setIsOnline(false);
    phone.database.reconnect.mockClear();
    phone.database.ensureUser.mockImplementation(rejectWith('no_connection'));

    await phone.setIsOnline(true);
    await advanceTime(10 * MINUTE_MS);

    expect(phone.database.reconnect).toHaveBeenCalledTimes(1);
  });

  test('listens again after a listener fails', async () => {
    const [, , , failListener] = phone.database.subscribe.mock.calls[0];
    await rejectWith('server_error')().catch(failListener);
    await advanceTime(30 * SECOND_MS);

    const farm = await (await backend.startPhone()).addFarm();
    await advanceTime();

    expect(phone.getState().farms.has(farm.id)).toBe(true);
  });

  test.each(['permission_denied', 'unauthenticated'])('reports %s to the session', async (kind) => {
    phone.database.setDocument.mockImplementation(rejectWith(kind));
    await phone.addFarm();
    await advanceTime();

    expect(onAccessDenied).toHaveBeenCalledTimes(1);
  });

  test('records the time of the last sync across a restart', async () => {
    await advanceTime(DAY_MS);
    await phone.addFarm();
    await advanceTime();

    const restarted = await backend.startPhone({ storage: phone.storage, isOnline: false });

    expect(restarted.getState().sync).toMatchObject({ lastSyncedAt: Date.now(), hasPulled: true });
  });
});

test('makes no remote call and no local write while idle', async () => {
  await phone.addScan();
  await advanceTime();
  const callCount = countCalls(phone.database);
  const setItem = jest.spyOn(phone.storage, 'setItem');

  await phone.setIsOnline(true);
  await advanceTime(DAY_MS);

  expect(countCalls(phone.database)).toBe(callCount);
  expect(setItem).not.toHaveBeenCalled();
});

describe('signing out in the middle of an upload', () => {
  let releaseUploads;
  let scan;

  beforeEach(async () => {
    releaseUploads = holdCalls(phone.mediaStore.put);
    scan = await phone.addScan();
    await advanceTime();
    await phone.stop();
  });

  test('writes nothing afterwards, even when the upload completes', async () => {
    const setItem = jest.spyOn(phone.storage, 'setItem');
    await releaseUploads();
    await advanceTime(DAY_MS);

    expect(setItem).not.toHaveBeenCalled();
    expect(phone.database.setDocument).not.toHaveBeenCalled();
  });

  test('leaves no timer running', () => {
    expect(jest.getTimerCount()).toBe(0);
  });

  test("neither shows nor sends the scan in the next user's session", async () => {
    const nextUser = await createFakeBackend().startPhone({
      user: { uid: 'user-2' },
      storage: phone.storage,
    });
    await releaseUploads();
    await advanceTime(DAY_MS);

    expect(nextUser.getState().scans.size).toBe(0);
    expect(nextUser.mediaStore.put).not.toHaveBeenCalled();
    expect(nextUser.database.setDocument).not.toHaveBeenCalled();
  });

  test('finishes the scan when its owner signs in again', async () => {
    await releaseUploads();
    const owner = await backend.startPhone({
      storage: phone.storage,
      photoFiles: phone.photoFiles,
    });

    expect(owner.getScan(scan.id).status).toBe('done');
    expect(await backend.storedFiles.list()).toHaveLength(1);
  });
});
