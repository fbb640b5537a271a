import {
  advanceTime,
  buildResult,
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

installFakeTimers();

beforeEach(async () => {
  backend = createFakeBackend();
  phone = await backend.startPhone();
});

async function submitScan({ photoCount = 1 } = {}) {
  const { id } = await phone.addScan({
    photos: Array.from({ length: photoCount }, () => phone.addPhoto()),
  });
  await advanceTime();
  return id;
}

const restoreAnalysis = () =>
  backend.analyseScan.mockImplementation(async (scan) => buildResult(scan));

describe('uploading', () => {
  test('shows the result without waiting for any timer', async () => {
    const id = await submitScan();

    expect(phone.getScan(id)).toMatchObject({ status: 'done', findings: [{ scanId: id }] });
  });

  test('keeps local file names off the server', async () => {
    const id = await submitScan();

    expect(JSON.stringify(backend.getDocument('scans', id))).not.toContain('localUri');
    expect(phone.getScan(id).photos[0].localUri).not.toBeNull();
  });

  test("uploads a scan's photos in parallel", async () => {
    holdCalls(phone.mediaStore.put);
    await submitScan({ photoCount: 3 });

    expect(phone.mediaStore.put).toHaveBeenCalledTimes(3);
  });

  test('uploads one photo at a time after a timeout', async () => {
    phone.mediaStore.put.mockImplementation(rejectWith('timeout'));
    await submitScan({ photoCount: 3 });
    phone.mediaStore.put.mockClear().mockImplementation(createPendingPromise);

    await advanceTime(30 * SECOND_MS);

    expect(phone.mediaStore.put).toHaveBeenCalledTimes(1);
  });

  test('uploads one photo at a time after an interrupted upload', async () => {
    phone.mediaStore.put.mockImplementation(createPendingPromise);
    await submitScan({ photoCount: 3 });
    await phone.setIsOnline(false);
    phone.mediaStore.put.mockClear();

    await phone.setIsOnline(true);

    expect(phone.mediaStore.put).toHaveBeenCalledTimes(1);
  });

  test('returns to parallel uploads after a fast one', async () => {
    phone.mediaStore.put.mockImplementationOnce(rejectWith('timeout'));
    await submitScan();
    await advanceTime(30 * SECOND_MS);
    phone.mediaStore.put.mockClear().mockImplementation(createPendingPromise);

    await submitScan({ photoCount: 3 });

    expect(phone.mediaStore.put).toHaveBeenCalledTimes(3);
  });

  test('stays uploading, and off the server, while a photo is not stored', async () => {
    phone.mediaStore.put.mockImplementationOnce(rejectWith('server_error'));
    const id = await submitScan({ photoCount: 3 });

    expect(phone.getScan(id).status).toBe('uploading');
    expect(backend.getDocument('scans', id)).toBeUndefined();
  });

  test('uploads again only the photo that failed', async () => {
    phone.mediaStore.put.mockImplementationOnce(rejectWith('server_error'));
    const id = await submitScan({ photoCount: 3 });
    await advanceTime(30 * SECOND_MS);

    expect(phone.mediaStore.put).toHaveBeenCalledTimes(4);
    expect(phone.getScan(id).status).toBe('done');
  });

  test('waits for the daily limit without using attempts', async () => {
    phone.mediaStore.put.mockImplementation(rejectWith('daily_limit'));
    const id = await submitScan();
    await advanceTime(DAY_MS);

    expect(phone.getItem(id)).toMatchObject({ attempts: 0, failureReason: 'daily_limit' });
  });

  test('analyses a backlog of 100 scans newest first, each once, on a slow server', async () => {
    await phone.setIsOnline(false);
    const ids = [];
    for (let index = 0; index < 100; index += 1) {
      ids.push(await submitScan());
      await advanceTime(SECOND_MS);
    }
    // One analysis at a time, 20 s each: the whole backlog takes far longer than the timeout.
    let lastAnalysis = Promise.resolve();
    backend.analyseScan.mockImplementation((scan) => {
      lastAnalysis = lastAnalysis.then(() => new Promise((resolve) => setTimeout(resolve, 20_000)));
      return lastAnalysis.then(() => buildResult(scan));
    });

    await phone.setIsOnline(true);
    await advanceTime(60 * MINUTE_MS);

    expect(backend.analyseScan.mock.calls.map(([scan]) => scan.id)).toEqual(ids.reverse());
    expect(phone.getState().queue.size).toBe(0);
  });
});

describe('failing analysis', () => {
  test('fails the scan after 5 errors, on the phone and on the server', async () => {
    backend.analyseScan.mockImplementation(rejectWith('analysis_error'));
    const id = await submitScan();
    await advanceTime(DAY_MS);

    const failure = { status: 'failed', failureReason: 'analysis_error' };
    expect(backend.analyseScan).toHaveBeenCalledTimes(5);
    expect(phone.getScan(id)).toMatchObject(failure);
    expect(backend.getDocument('scans', id)).toMatchObject(failure);
  });

  test('counts two minutes without an answer as one attempt', async () => {
    backend.analyseScan.mockImplementation(createPendingPromise);
    const id = await submitScan();

    await advanceTime(2 * MINUTE_MS - 1);
    expect(phone.getItem(id).attempts).toBe(0);
    await advanceTime(1);
    expect(phone.getItem(id).attempts).toBe(1);
  });

  test('does not count time offline towards the two minutes', async () => {
    backend.analyseScan.mockImplementation(createPendingPromise);
    const id = await submitScan();

    await phone.setIsOnline(false);
    await advanceTime(DAY_MS);
    await phone.setIsOnline(true);

    expect(phone.getItem(id).attempts).toBe(0);
  });

  test('uploads the photos again after a missing-photo error', async () => {
    backend.analyseScan.mockImplementationOnce(rejectWith('missing_photo'));
    const id = await submitScan();
    await backend.storedFiles.clear();

    await advanceTime(30 * SECOND_MS);

    expect(await backend.storedFiles.list()).toHaveLength(1);
    expect(phone.getScan(id).status).toBe('done');
  });

  test('takes a result that arrives after the scan has failed', async () => {
    const releaseAnalysis = holdCalls(backend.analyseScan);
    const id = await submitScan();
    await advanceTime(DAY_MS);
    expect(phone.getScan(id).status).toBe('failed');

    await releaseAnalysis();

    expect(phone.getScan(id).status).toBe('done');
  });

  test('lets another phone retry a failed scan', async () => {
    backend.analyseScan.mockImplementation(rejectWith('analysis_error'));
    const id = await submitScan();
    await advanceTime(DAY_MS);
    restoreAnalysis();
    const otherPhone = await backend.startPhone();

    await otherPhone.actions.retryScan(id);
    await advanceTime();

    expect(phone.getScan(id).status).toBe('done');
  });

  test('lets another phone time out and retry the request of a lost phone', async () => {
    backend.analyseScan.mockImplementationOnce(createPendingPromise);
    const id = await submitScan();
    await phone.stop();
    const otherPhone = await backend.startPhone();

    await advanceTime(2 * MINUTE_MS + 30 * SECOND_MS);

    expect(otherPhone.getScan(id).status).toBe('done');
  });
});

describe('user actions on a scan in progress', () => {
  test('deleting during the upload leaves a tombstone and starts no analysis', async () => {
    const releaseUploads = holdCalls(phone.mediaStore.put);
    const id = await submitScan();

    await phone.actions.deleteScan(id);
    await releaseUploads();

    expect(backend.getDocument('scans', id).deletedAt).not.toBeNull();
    expect(backend.analyseScan).not.toHaveBeenCalled();
    expect(phone.getState().queue.size).toBe(0);
  });

  test('a result does not bring back a scan that was deleted during analysis', async () => {
    const releaseAnalysis = holdCalls(backend.analyseScan);
    const id = await submitScan();
    const releaseWrites = holdCalls(phone.database.setDocument);
    await phone.actions.deleteScan(id);

    await releaseAnalysis();
    await releaseWrites();

    expect(phone.getScan(id)).toBeUndefined();
    expect(backend.getDocument('scans', id).deletedAt).not.toBeNull();
  });

  test('an unsent "Save to field" neither blocks the result nor is lost to it', async () => {
    const releaseAnalysis = holdCalls(backend.analyseScan);
    const id = await submitScan();
    const releaseEdit = holdCalls(phone.database.updateScan);
    await phone.actions.assignScanField(id, 'field-2');
    const expected = { status: 'done', fieldId: 'field-2' };

    await releaseAnalysis();
    expect(phone.getScan(id)).toMatchObject(expected);
    await releaseEdit();
    expect(backend.getDocument('scans', id)).toMatchObject(expected);
  });

  test('"Save to field" on a failed scan is sent, and starts no analysis', async () => {
    backend.analyseScan.mockImplementation(rejectWith('analysis_error'));
    const id = await submitScan();
    await advanceTime(DAY_MS);

    await phone.actions.assignScanField(id, 'field-2');
    await advanceTime(DAY_MS);

    expect(backend.getDocument('scans', id).fieldId).toBe('field-2');
    expect(backend.analyseScan).toHaveBeenCalledTimes(5);
    expect(phone.getItem(id)).toMatchObject({ status: 'failed', failureReason: 'analysis_error' });
  });
});
