import { randomUUID } from 'node:crypto';
import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { getFunctionUrl } from '../../dev/emulatorConfig';
import { createNoiseJpeg } from '../../dev/functions/createNoiseJpeg';
import { buildPhotoEntry, buildScanDocument, buildTombstone } from '../support/documents';
import { createEmulatorAdmin } from '../support/emulatorAdmin';
import { createMediaClient } from '../support/mediaClient';
import { waitUntil } from '../support/waitUntil';

// These tests go through the emulated trigger and the dev entry's engines.

const admin = createEmulatorAdmin();
let client, scanId, scanRef;

beforeEach(async () => {
  client = await createMediaClient();
  scanId = randomUUID();
  scanRef = doc(client.firestore, 'users', client.user.uid, 'scans', scanId);
});

afterEach(() => client.close());
afterAll(() => admin.close());

async function waitForScan(isExpected) {
  await waitUntil(async () => isExpected(await admin.readDocument(scanRef.path)));
  return admin.readDocument(scanRef.path);
}

/** Creates the scan, and resolves to its document once the server has answered. */
async function submitScan(remoteId, overrides) {
  const photos = [buildPhotoEntry(remoteId)];
  await setDoc(scanRef, buildScanDocument(client.user.uid, { id: scanId, photos, ...overrides }));
  return waitForScan((scan) => scan.status === 'done' || scan.analysisError);
}

function setFailAnalysis(failAnalysis) {
  return fetch(getFunctionUrl('devSettings'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ userId: client.user.uid, failAnalysis }),
  });
}

test("analyses an uploaded photo with the chosen crop's engine", async () => {
  const scan = await submitScan(await client.uploadPhoto({ scanId }), { crop: 'cassava' });
  expect(scan).toMatchObject({
    status: 'done',
    outcome: expect.stringMatching(/^(diseased|healthy|unclear)$/),
    engineVersion: expect.stringContaining('cassava'),
    guidance: expect.stringMatching(/\w/),
  });
});

test('answers a part without an engine with unsupported_part', async () => {
  const remoteId = await client.uploadPhoto({ scanId });
  const scan = await submitScan(remoteId, { crop: 'pepper', part: 'pod' });
  expect(scan).toMatchObject({ outcome: 'unclear', unclearReason: 'unsupported_part' });
});

test('reports missing_photo for a photo that is not stored', async () => {
  const scan = await submitScan(`${client.user.uid}:${scanId}:0`, { analysisRequestId: 'first' });
  expect(scan.analysisError).toEqual({ requestId: 'first', reason: 'missing_photo' });
});

test('reports invalid_image for a JPEG that ends early', async () => {
  const bytes = (await createNoiseJpeg()).subarray(0, 2000);
  const scan = await submitScan(await client.uploadPhoto({ scanId, bytes }));
  expect(scan.analysisError.reason).toBe('invalid_image');
});

test('reports analysis_error while the dev setting failAnalysis is on', async () => {
  await setFailAnalysis(true);
  const scan = await submitScan(await client.uploadPhoto({ scanId }));
  expect(scan.analysisError.reason).toBe('analysis_error');
});

test('analyses again for a new analysisRequestId', async () => {
  await submitScan(`${client.user.uid}:${scanId}:0`);
  const photos = [buildPhotoEntry(await client.uploadPhoto({ scanId }))];
  await updateDoc(scanRef, { photos, analysisRequestId: 'second', syncedAt: serverTimestamp() });
  const scan = await waitForScan(({ status }) => status !== 'analysing');
  expect(scan.status).toBe('done');
});

test('removes the photos of a scan that is deleted before its document exists', async () => {
  const listMedia = () => admin.listDescendants(`media/${client.user.uid}`);
  await client.uploadPhoto({ scanId });
  await setDoc(scanRef, buildTombstone({ id: scanId, updatedAt: 1 }));
  await waitUntil(async () => (await listMedia()).length === 0);
  expect(await listMedia()).toEqual([]);
});
