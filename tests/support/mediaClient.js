import { randomUUID } from 'node:crypto';
import { createMemoryPhotoFiles } from '../../dev/fakes/memoryPhotoFiles';
import { createNoiseJpeg } from '../../dev/functions/createNoiseJpeg';
import { createMediaStore } from '../../src/services/mediaStore';
import { createEmulatorClient } from './emulatorClient';

/** Returns a signed-in emulator client with the production `mediaStore` and its `photoFiles`. */
export async function createMediaClient(options) {
  const client = await createEmulatorClient(options);
  const photoFiles = createMemoryPhotoFiles();
  const mediaStore = createMediaStore({
    firebaseAuth: client.firebaseAuth,
    baseUrl: client.mediaBaseUrl,
    userId: client.user.uid,
    photoFiles,
  });

  /** Uploads `bytes`, by default a new JPEG, and resolves to the `remoteId`. */
  async function uploadPhoto({ scanId = randomUUID(), bytes } = {}) {
    const localUri = `${randomUUID()}.jpg`;
    await photoFiles.writeBytes(localUri, bytes ?? (await createNoiseJpeg()));
    return mediaStore.put(scanId, localUri);
  }

  return { ...client, photoFiles, mediaStore, uploadPhoto };
}
