import { launchImageLibraryAsync } from 'expo-image-picker';
import { gallery } from './gallery';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

test('resolves to the URI of the chosen photo', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.jpg' }],
  });
  expect(await gallery.pickPhoto()).toBe('file:///a.jpg');
});

test('resolves to null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await gallery.pickPhoto()).toBeNull();
});

test('reports a photo that the picker cannot load as an invalid image', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));
  await expect(gallery.pickPhoto()).rejects.toMatchObject({ kind: 'invalid_image' });
});
