import { createFakeMediaStore } from '../../dev/fakes/fakeMediaStore';
import { createMemoryPhotoFiles } from '../../dev/fakes/memoryPhotoFiles';
import { createNoiseJpeg } from '../../dev/functions/createNoiseJpeg';
import { createMediaClient } from '../support/mediaClient';

async function setUpProductionStore() {
  async function download(url) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`Download refused: status=${response.status}`);
    return response.arrayBuffer();
  }
  return { ...(await createMediaClient()), download };
}

function setUpFakeStore() {
  const photoFiles = createMemoryPhotoFiles();
  const storedFiles = createMemoryPhotoFiles();
  const mediaStore = createFakeMediaStore({ photoFiles, storedFiles, clock: Date });
  return { mediaStore, photoFiles, download: mediaStore.download, close() {} };
}

describe.each([
  ['production', setUpProductionStore],
  ['fake', setUpFakeStore],
])('the %s MediaStore', (name, setUpStore) => {
  let mediaStore, photoFiles, download, close;

  beforeEach(async () => {
    ({ mediaStore, photoFiles, download, close } = await setUpStore());
    for (const localUri of ['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg']) {
      await photoFiles.writeBytes(localUri, await createNoiseJpeg());
    }
  });

  afterEach(() => close());

  async function readStoredPhoto(remoteId) {
    return Buffer.from(await download(await mediaStore.signedUrl(remoteId)));
  }

  function putAll(localUris) {
    return Promise.all(localUris.map((localUri) => mediaStore.put('scan-1', localUri)));
  }

  test('serves the uploaded bytes through a signed URL', async () => {
    const remoteId = await mediaStore.put('scan-1', 'a.jpg');
    expect(await readStoredPhoto(remoteId)).toEqual(await photoFiles.readBytes('a.jpg'));
  });

  test('returns the same remoteId for a repeated put', async () => {
    const remoteId = await mediaStore.put('scan-1', 'a.jpg');
    expect(await mediaStore.put('scan-1', 'a.jpg')).toBe(remoteId);
  });

  test('returns one remoteId for concurrent puts of one photo', async () => {
    expect(new Set(await putAll(['a.jpg', 'a.jpg', 'a.jpg'])).size).toBe(1);
  });

  test('keeps concurrently uploaded photos apart', async () => {
    const localUris = ['a.jpg', 'b.jpg', 'c.jpg'];
    const storedPhotos = await Promise.all((await putAll(localUris)).map(readStoredPhoto));
    expect(storedPhotos).toEqual(await Promise.all(localUris.map(photoFiles.readBytes)));
  });

  test('refuses a fourth photo for a scan', async () => {
    await putAll(['a.jpg', 'b.jpg', 'c.jpg']);
    await expect(putAll(['d.jpg'])).rejects.toMatchObject({ kind: 'invalid_image' });
  });

  test('accepts a repeated put for a scan that has three photos', async () => {
    const remoteIds = await putAll(['a.jpg', 'b.jpg', 'c.jpg']);
    expect(await mediaStore.put('scan-1', 'c.jpg')).toBe(remoteIds[2]);
  });

  test('rejects a put of a missing local file', async () => {
    await expect(putAll(['absent.jpg'])).rejects.toMatchObject({ kind: 'missing_photo' });
  });

  test('signs no URL for a removed photo', async () => {
    const remoteId = await mediaStore.put('scan-1', 'a.jpg');
    await mediaStore.remove(remoteId);
    await expect(mediaStore.signedUrl(remoteId)).rejects.toMatchObject({ kind: 'missing_photo' });
  });

  test('refuses an earlier signed URL of a removed photo', async () => {
    const remoteId = await mediaStore.put('scan-1', 'a.jpg');
    const url = await mediaStore.signedUrl(remoteId);
    await mediaStore.remove(remoteId);
    await expect(download(url)).rejects.toThrow();
  });

  test('accepts a repeated remove', async () => {
    const remoteId = await mediaStore.put('scan-1', 'a.jpg');
    await mediaStore.remove(remoteId);
    await expect(mediaStore.remove(remoteId)).resolves.toBeUndefined();
  });

  test("keeps another scan's copy of a removed photo", async () => {
    const keptId = await mediaStore.put('scan-2', 'a.jpg');
    await mediaStore.remove(await mediaStore.put('scan-1', 'a.jpg'));
    expect(await readStoredPhoto(keptId)).toEqual(await photoFiles.readBytes('a.jpg'));
  });
});
