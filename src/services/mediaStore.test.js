import { createMemoryPhotoFiles } from '../../dev/fakes/memoryPhotoFiles';
import { createMediaStore } from './mediaStore';

// tests/integration covers this store against the `media` function. These tests cover the
// network and session faults that the emulators cannot produce.

const BASE_URL = 'http://192.168.1.20:5001/demo-leafscout/us-central1/media';
let firebaseAuth, mediaStore;

function respondWith(status, body) {
  fetch.mockResolvedValue({ status, text: async () => body });
}

/** Starts an upload that never receives a response. `getKind()` is its failure kind so far. */
function startStalledUpload() {
  fetch.mockImplementation(
    (url, { signal }) =>
      new Promise((resolve, reject) =>
        signal.addEventListener('abort', () => reject(signal.reason)),
      ),
  );
  let kind = null;
  mediaStore.put('scan-1', 'a.jpg').catch((error) => (kind = error.kind));
  return { getKind: () => kind };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch');
  respondWith(200, '{"remoteId":"user-1:scan-1:0"}');
  firebaseAuth = {
    authStateReady: async () => {},
    currentUser: { uid: 'user-1', getIdToken: async () => 'id-token' },
  };
  const photoFiles = createMemoryPhotoFiles(new Map([['a.jpg', new Uint8Array(400_000)]]));
  mediaStore = createMediaStore({ firebaseAuth, baseUrl: BASE_URL, userId: 'user-1', photoFiles });
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('builds a signed URL on the address that the phone uses', async () => {
  respondWith(200, '{"remoteId":"a:b:0","expiresAt":5,"signature":"ff"}');
  const url = await mediaStore.signedUrl('a:b:0');
  expect(url).toBe(`${BASE_URL}?remoteId=a%3Ab%3A0&expiresAt=5&signature=ff`);
});

test('waits for the persisted session at start-up', async () => {
  const user = firebaseAuth.currentUser;
  firebaseAuth.currentUser = null;
  firebaseAuth.authStateReady = async () => {
    firebaseAuth.currentUser = await user;
  };
  expect(await mediaStore.put('scan-1', 'a.jpg')).toBe('user-1:scan-1:0');
});

test.each([
  ['after sign-out', null],
  ['after another user signs in', { uid: 'user-2', getIdToken: async () => 'other-token' }],
])('sends nothing %s', async (description, currentUser) => {
  firebaseAuth.currentUser = currentUser;
  await expect(mediaStore.put('scan-1', 'a.jpg')).rejects.toMatchObject({
    kind: 'unauthenticated',
  });
  expect(fetch).not.toHaveBeenCalled();
});

test('reports no_connection when the ID token cannot be refreshed', async () => {
  firebaseAuth.currentUser.getIdToken = () =>
    Promise.reject({ code: 'auth/network-request-failed' });
  await expect(mediaStore.put('scan-1', 'a.jpg')).rejects.toMatchObject({ kind: 'no_connection' });
});

test('reports no_connection when the request fails', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await expect(mediaStore.put('scan-1', 'a.jpg')).rejects.toMatchObject({ kind: 'no_connection' });
});

test.each([
  ["a captive portal's page", 200, '<html>Buy data</html>'],
  ["the platform's own rate limit", 429, 'Rate exceeded.'],
  ['an unknown error code', 400, '{"code":"invalid_request"}'],
])('reports server_error for %s', async (description, status, body) => {
  respondWith(status, body);
  await expect(mediaStore.put('scan-1', 'a.jpg')).rejects.toMatchObject({ kind: 'server_error' });
});

test('allows 400 kB the 134 s that it needs at 24 kbit/s', async () => {
  const upload = startStalledUpload();
  await jest.advanceTimersByTimeAsync(134_000);
  expect(upload.getKind()).toBeNull();
});

test('aborts a stalled upload of 400 kB within 3 minutes', async () => {
  const upload = startStalledUpload();
  await jest.advanceTimersByTimeAsync(180_000);
  expect(upload.getKind()).toBe('timeout');
});
