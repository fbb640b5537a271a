import { FieldValue } from 'firebase-admin/firestore';
import { createEmulatorAdmin } from '../../support/emulatorAdmin';
import { drawLeafPhoto } from './photos';

/** The emulators' data, without the security rules. */
export const admin = createEmulatorAdmin();

/**
 * Writes records from tests/support/factories.js to the account `userId`, as another phone would
 * have. A scan's photo shows its `jpeg` buffer, by default the drawn leaf.
 */
export async function seedAccount(userId, { farms = [], fields = [], scans = [], notes = [] }) {
  const { firestore, photoRepository } = admin;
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
