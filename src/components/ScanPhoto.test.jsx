import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { buildDoneScan } from '../../tests/support/factories';
import { renderApp } from '../../tests/support/renderApp';

const SIGNED_URL = 'https://media.invalid/photo?signature=1';
const PHOTO = { id: 'photo-1', localUri: null, remoteId: 'remote-1', width: 1600, height: 1600 };

const getImageProps = () => screen.UNSAFE_getByType(Image).props;

async function renderResult({ isOnline, cachedUri = null }) {
  const scan = buildDoneScan({ photos: [PHOTO] });
  await renderApp({
    records: { scans: [scan] },
    route: ['Result', { scanId: scan.id }],
    services: {
      network: createFakeNetwork(isOnline),
      imageCache: { findUri: async () => cachedUri },
      createMediaStore: () => ({ signedUrl: async () => SIGNED_URL }),
    },
  });
}

test('loads a photo that is not on the phone through a signed URL', async () => {
  await renderResult({ isOnline: true });
  expect(getImageProps().source).toEqual({ uri: SIGNED_URL, cacheKey: 'remote-1' });
});

test('shows the cached copy of a stored photo offline', async () => {
  await renderResult({ isOnline: false, cachedUri: 'file:///cache/remote-1' });
  expect(getImageProps().source).toEqual({ uri: 'file:///cache/remote-1' });
});

test('falls back to the thumbnail when the download fails', async () => {
  await renderResult({ isOnline: true });
  act(() => getImageProps().onError());
  expect(getImageProps().source).toEqual({ uri: 'memory://photo-1.thumbnail.jpg' });
});
