import { createFakeMediaStore } from './fakeMediaStore';
import { createMemoryPhotoFiles } from './memoryPhotoFiles';

// tests/integration/mediaContract.test.js covers what the fake shares with the production store.

const BYTES = Uint8Array.of(1, 2, 3);
let now, mediaStore;

beforeEach(() => {
  now = 0;
  mediaStore = createFakeMediaStore({
    photoFiles: createMemoryPhotoFiles(new Map([['a.jpg', BYTES]])),
    storedFiles: createMemoryPhotoFiles(),
    clock: { now: () => now },
  });
});

async function downloadAfter(delayMs) {
  const url = await mediaStore.signedUrl(await mediaStore.put('scan-1', 'a.jpg'));
  now += delayMs;
  return mediaStore.download(url);
}

test('serves a URL that is less than 10 minutes old', async () => {
  expect(await downloadAfter(599_999)).toEqual(BYTES);
});

test('refuses a URL that is 10 minutes old', async () => {
  await expect(downloadAfter(600_000)).rejects.toMatchObject({ kind: 'permission_denied' });
});

test.each(['put', 'signedUrl', 'remove'])('fails %s on demand', async (methodName) => {
  mediaStore.setFailure('timeout');
  await expect(mediaStore[methodName]('id', 'a.jpg')).rejects.toMatchObject({ kind: 'timeout' });
});

test('works again once the failure is cleared', async () => {
  mediaStore.setFailure('timeout');
  await mediaStore.put('scan-1', 'a.jpg').catch(() => {});
  mediaStore.setFailure(null);
  expect(await downloadAfter(0)).toEqual(BYTES);
});
