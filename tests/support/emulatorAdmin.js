import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { emulators, PROJECT_ID } from '../../dev/emulatorConfig';
import { createPhotoRepository } from '../../functions/src/media/photoRepository';

/**
 * Initialises the default Admin app against the emulators; call it once per test file. The
 * emulated functions watch `PROJECT_ID` only, so writes to another `projectId` trigger nothing.
 */
export function createEmulatorAdmin({ projectId = PROJECT_ID } = {}) {
  Object.assign(process.env, {
    FIREBASE_AUTH_EMULATOR_HOST: `${emulators.auth.host}:${emulators.auth.port}`,
    FIRESTORE_EMULATOR_HOST: `${emulators.firestore.host}:${emulators.firestore.port}`,
    METADATA_SERVER_DETECTION: 'none',
  });
  const app = initializeApp({ projectId });
  const firestore = getFirestore(app);

  /** Resolves to the paths of all documents below `parentRef`, and of their missing parents. */
  async function listDescendants(parentRef) {
    const paths = [];
    for (const collectionRef of await parentRef.listCollections()) {
      for (const documentRef of await collectionRef.listDocuments()) {
        paths.push(documentRef.path, ...(await listDescendants(documentRef)));
      }
    }
    return paths;
  }

  return {
    auth: getAuth(app),
    firestore,
    photoRepository: createPhotoRepository(firestore),
    readDocument: async (documentPath) => (await firestore.doc(documentPath).get()).data(),
    readCollection: async (collectionPath) =>
      (await firestore.collection(collectionPath).get()).docs.map((snapshot) => snapshot.data()),
    listDescendants: (documentPath) => listDescendants(firestore.doc(documentPath)),
    close: () => deleteApp(app),
  };
}
