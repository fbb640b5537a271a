import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createDatabase } from '../../src/services/database';
import { createMediaStore } from '../../src/services/mediaStore';
import { loadPhoto } from '../e2e/support/photos';
import { createEmulatorClient } from './emulatorClient';
import { startTestPhone } from './testPhone';

/** Returns three different JPEGs of 1,600 px, the size that the camera screen produces. */
export async function loadScanPhotos() {
  const leaf = await loadPhoto('maize_leaf_blight');
  return Promise.all(
    [0, 90, 180].map((angle) =>
      sharp(leaf).rotate(angle).resize(1600, 1600).jpeg({ quality: 80 }).toBuffer(),
    ),
  );
}

/**
 * Starts the production store, sync runner and adapters against the emulators. Phones with the same
 * `subject` belong to one user. `wrapDatabase` can observe or disturb the database adapter.
 */
export async function startEmulatorPhone({
  subject,
  isOnline = true,
  wrapDatabase = (database) => database,
  ...options
} = {}) {
  const client = await createEmulatorClient({ subject });
  const { user, firestore, firebaseAuth, mediaBaseUrl: baseUrl } = client;
  const userId = user.uid;
  const phone = await startTestPhone({
    user,
    database: wrapDatabase(createDatabase({ firestore, userId, createId: randomUUID })),
    createMediaStore: (photoFiles) =>
      createMediaStore({ firebaseAuth, baseUrl, userId, photoFiles }),
    network: createFakeNetwork(isOnline),
    ...options,
  });

  async function close() {
    await phone.stop();
    await client.close();
  }

  return { ...phone, firestore, close };
}
