import { getApps, initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { emulators, PROJECT_ID } from '../../../dev/emulatorConfig';
import { createPhotoRepository } from '../../../functions/src/media/photoRepository';
import { drawLeafPhoto } from './photos';

process.env.METADATA_SERVER_DETECTION = 'none';
process.env.FIRESTORE_EMULATOR_HOST = `${emulators.firestore.host}:${emulators.firestore.port}`;

/** Returns the emulator's database, without the security rules. */
export function getAdminFirestore() {
  return getFirestore(getApps()[0] ?? initializeApp({ projectId: PROJECT_ID }));
}

/**
 * Writes records from tests/support/factories.js to the account `userId`, as another phone would
 * have. A scan's photo shows its `jpeg` buffer, by default the drawn leaf.
 */
export async function seedAccount(userId, { farms = [], fields = [], scans = [], notes = [] }) {
  const firestore = getAdminFirestore();
  const photoRepository = createPhotoRepository(firestore);
  const leafPhoto = await drawLeafPhoto();

  async function storePhotos(scan) {
    const photos = [];
    for (const { id, width, height, jpeg = leafPhoto } of scan.photos) {
      photos.push({
        id,
        width,
        height,
        remoteId: await photoRepository.save(userId, scan.id, jpeg),
      });
    }
    return { ...scan, userId, photos };
  }

  const documents = {
    farms: farms.map((farm) => ({ ...farm, userId })),
    fields: fields.map((field) => ({ ...field, boundary: JSON.stringify(field.boundary) })),
    scans: await Promise.all(scans.map(storePhotos)),
    notes,
  };
  const batch = firestore.batch();
  for (const [collection, records] of Object.entries(documents)) {
    for (const record of records) {
      const reference = firestore.doc(`users/${userId}/${collection}/${record.id}`);
      batch.set(reference, { ...record, syncedAt: FieldValue.serverTimestamp() });
    }
  }
  await batch.commit();
}
