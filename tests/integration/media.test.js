import { doc, setDoc } from 'firebase/firestore';
import sharp from 'sharp';
import { createNoiseJpeg } from '../../dev/functions/createNoiseJpeg';
import { createSignature } from '../../functions/src/media/signature';
import { buildTombstone } from '../support/documents';
import { createEmulatorAdmin } from '../support/emulatorAdmin';
import { createMediaClient } from '../support/mediaClient';

const FIVE_MB = 5 * 1024 * 1024;
const TEN_MINUTES_MS = 600_000;

const admin = createEmulatorAdmin();
let owner, otherUser, mediaPath;

beforeEach(async () => {
  [owner, otherUser] = await Promise.all([createMediaClient(), createMediaClient()]);
  mediaPath = `media/${owner.user.uid}`;
});

afterEach(() => Promise.all([owner.close(), otherUser.close()]));
afterAll(() => admin.close());

/** Decoders ignore bytes after the end-of-image marker. */
async function createJpegOfSize(byteCount) {
  const jpeg = await createNoiseJpeg({ width: 1600, height: 1600, quality: 90 });
  return Buffer.concat([jpeg], byteCount);
}

async function sendRequest({ method, query, idToken, body }) {
  const headers = { 'Content-Type': 'image/jpeg', Authorization: `Bearer ${idToken ?? ''}` };
  const url = `${owner.mediaBaseUrl}?${new URLSearchParams(query)}`;
  return (await fetch(url, { method, headers, body })).status;
}

function setUploadCount(date, uploadCount) {
  const uploadCounts = { [date.toISOString().slice(0, 10)]: uploadCount };
  return admin.firestore.doc(mediaPath).set({ uploadCounts });
}

describe('upload', () => {
  test('stores a 5 MB photo unchanged', async () => {
    const bytes = await createJpegOfSize(FIVE_MB);
    const response = await fetch(
      await owner.mediaStore.signedUrl(await owner.uploadPhoto({ bytes })),
    );
    expect(Buffer.from(await response.arrayBuffer()).equals(bytes)).toBe(true);
  });

  test.each([
    ['a photo over 5 MB', () => createJpegOfSize(FIVE_MB + 1)],
    ['a photo over 1,600 px wide', () => createNoiseJpeg({ width: 1601, height: 8 })],
    ['a photo over 1,600 px high', () => createNoiseJpeg({ width: 8, height: 1601 })],
    [
      'a PNG',
      async () =>
        sharp(await createNoiseJpeg())
          .png()
          .toBuffer(),
    ],
    ['a truncated JPEG header', async () => (await createNoiseJpeg()).subarray(0, 20)],
    ['an empty file', () => new Uint8Array()],
  ])('refuses %s', async (description, createBytes) => {
    const upload = owner.uploadPhoto({ bytes: await createBytes() });
    await expect(upload).rejects.toMatchObject({ kind: 'invalid_image' });
  });

  describe('interrupted after its first chunk', () => {
    let photo, remoteId;

    beforeEach(async () => {
      photo = { scanId: 'scan-1', bytes: await createJpegOfSize(1_500_000) };
      remoteId = await owner.uploadPhoto(photo);
      await admin.firestore.doc(`${mediaPath}/photos/${remoteId}/chunks/1`).delete();
    });

    test('reads as a missing photo', async () => {
      const read = admin.photoRepository.read(owner.user.uid, remoteId);
      await expect(read).rejects.toMatchObject({ code: 'missing_photo' });
    });

    test('is completed by a retry', async () => {
      await owner.uploadPhoto(photo);
      const storedBytes = await admin.photoRepository.read(owner.user.uid, remoteId);
      expect(storedBytes.equals(photo.bytes)).toBe(true);
    });
  });

  test('stores no second copy for a retry', async () => {
    const photo = { scanId: 'scan-1', bytes: await createNoiseJpeg() };
    await owner.uploadPhoto(photo);
    await owner.uploadPhoto(photo);
    expect(await admin.readCollection(`${mediaPath}/photos`)).toHaveLength(1);
  });

  test("refuses a userId that differs from the token's", async () => {
    const status = await sendRequest({
      method: 'PUT',
      query: { userId: owner.user.uid, scanId: 'scan-1' },
      idToken: await otherUser.firebaseAuth.currentUser.getIdToken(),
      body: await createNoiseJpeg(),
    });
    expect(status).toBe(403);
  });

  test.each([undefined, 'not-a-token'])('refuses the ID token %s', async (idToken) => {
    const query = { userId: owner.user.uid, scanId: 'scan-1' };
    const body = await createNoiseJpeg();
    expect(await sendRequest({ method: 'PUT', query, idToken, body })).toBe(401);
  });

  test('refuses a malformed scanId', async () => {
    const status = await sendRequest({
      method: 'PUT',
      query: { userId: owner.user.uid, scanId: 'scan/1' },
      idToken: await owner.firebaseAuth.currentUser.getIdToken(),
      body: await createNoiseJpeg(),
    });
    expect(status).toBe(400);
  });

  test('keeps nothing when the scan was deleted during the upload', async () => {
    const scanRef = doc(owner.firestore, 'users', owner.user.uid, 'scans', 'scan-1');
    await setDoc(scanRef, buildTombstone({ id: 'scan-1', updatedAt: 1 }));
    const upload = owner.uploadPhoto({ scanId: 'scan-1' });
    await expect(upload).rejects.toMatchObject({ kind: 'permission_denied' });
    expect(await admin.listDescendants(mediaPath)).toEqual([]);
  });

  test('keeps nothing when the account is being deleted', async () => {
    await admin.firestore
      .doc(`accountDeletions/${owner.user.uid}`)
      .set({ requestedAt: new Date() });
    await expect(owner.uploadPhoto()).rejects.toMatchObject({ kind: 'permission_denied' });
    expect(await admin.listDescendants(mediaPath)).toEqual([]);
  });
});

describe('daily limit', () => {
  test('accepts the 600th photo of a day and refuses the 601st', async () => {
    await setUploadCount(new Date(), 599);
    await owner.uploadPhoto();
    await expect(owner.uploadPhoto()).rejects.toMatchObject({ kind: 'daily_limit' });
  });

  test('does not apply to a retry', async () => {
    const photo = { scanId: 'scan-1', bytes: await createNoiseJpeg() };
    await setUploadCount(new Date(), 599);
    const remoteId = await owner.uploadPhoto(photo);
    expect(await owner.uploadPhoto(photo)).toBe(remoteId);
  });

  test('starts again on the next day', async () => {
    await setUploadCount(new Date(Date.now() - 24 * 60 * 60 * 1000), 600);
    await owner.uploadPhoto();
    expect(Object.values((await admin.readDocument(mediaPath)).uploadCounts)).toEqual([1]);
  });
});

describe('a stored photo', () => {
  let remoteId;

  beforeEach(async () => {
    remoteId = await owner.uploadPhoto();
  });

  async function downloadWithChanges(changes) {
    const { searchParams } = new URL(await owner.mediaStore.signedUrl(remoteId));
    const query = { ...Object.fromEntries(searchParams), ...changes };
    return sendRequest({ method: 'GET', query });
  }

  async function downloadWithExpiry(expiresAt) {
    const secret = await admin.photoRepository.getSecret(owner.user.uid, remoteId);
    const signature = createSignature({ secret, remoteId, expiresAt });
    return downloadWithChanges({ expiresAt, signature });
  }

  test.each(['signedUrl', 'remove'])('refuses %s to another user', async (methodName) => {
    const operation = otherUser.mediaStore[methodName](remoteId);
    await expect(operation).rejects.toMatchObject({ kind: 'permission_denied' });
  });

  test.each(['POST', 'DELETE'])('refuses %s to a signed-out client', async (method) => {
    expect(await sendRequest({ method, query: { remoteId } })).toBe(401);
  });

  test('has a signed URL that lasts 10 minutes', async () => {
    const requestedAt = Date.now();
    const { searchParams } = new URL(await owner.mediaStore.signedUrl(remoteId));
    const signedAt = Number(searchParams.get('expiresAt')) - TEN_MINUTES_MS;
    expect(signedAt).toBeGreaterThanOrEqual(requestedAt);
    expect(signedAt).toBeLessThanOrEqual(Date.now());
  });

  test('is not stored by shared caches', async () => {
    const response = await fetch(await owner.mediaStore.signedUrl(remoteId));
    expect(response.headers.get('Cache-Control')).toMatch(/^private, max-age=\d+$/);
  });

  test('is served for a signature that has not expired', async () => {
    expect(await downloadWithExpiry(Date.now() + TEN_MINUTES_MS)).toBe(200);
  });

  test('is refused for an expired signature', async () => {
    expect(await downloadWithExpiry(Date.now() - 1)).toBe(403);
  });

  test.each([
    ['an extended expiry', { expiresAt: Date.UTC(2100, 0) }],
    ['an altered signature', { signature: '0'.repeat(64) }],
    ['an empty signature', { signature: '' }],
  ])('is refused for %s', async (description, changes) => {
    expect(await downloadWithChanges(changes)).toBe(403);
  });

  test('has a signature that is refused for another photo', async () => {
    expect(await downloadWithChanges({ remoteId: await otherUser.uploadPhoto() })).toBe(403);
  });

  test('leaves no chunk after its removal', async () => {
    await owner.mediaStore.remove(remoteId);
    expect(await admin.listDescendants(mediaPath)).toEqual([]);
  });
});
