import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { createPhotoFiles } from './photoFiles';

const BYTES = Uint8Array.of(0xff, 0xd8, 0xff);
let photoFiles;
let cacheUri;

beforeEach(async () => {
  photoFiles = createPhotoFiles(randomUUID());
  const cacheFile = new File(Paths.cache, `${randomUUID()}.jpg`);
  cacheFile.write(BYTES);
  cacheUri = cacheFile.uri;
  await photoFiles.moveIn(cacheUri, 'a.jpg');
});

test('moves a photo out of the cache', () => {
  expect(new File(cacheUri).exists).toBe(false);
});

test('gives the URI of the file in the document directory', async () => {
  const uri = photoFiles.getUri('a.jpg');
  expect(uri.startsWith(Paths.document.uri)).toBe(true);
  expect(await new File(uri).bytes()).toEqual(BYTES);
});

test('copies a photo under a new name', async () => {
  await photoFiles.copy('a.jpg', 'b.jpg');
  expect((await photoFiles.list()).sort()).toEqual(['a.jpg', 'b.jpg']);
});

test('reports a removed photo as missing', async () => {
  await photoFiles.remove('a.jpg');
  await expect(photoFiles.readBytes('a.jpg')).rejects.toMatchObject({ kind: 'missing_photo' });
});

test("clearing another user's photos keeps this user's", async () => {
  await createPhotoFiles('other-user').clear();
  expect(await photoFiles.readBytes('a.jpg')).toEqual(BYTES);
});

test('lists nothing after clearing', async () => {
  await photoFiles.clear();
  expect(await photoFiles.list()).toEqual([]);
});
