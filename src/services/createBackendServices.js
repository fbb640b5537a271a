import { createAuth } from './auth';
import { createDatabase } from './database';
import { createMediaStore } from './mediaStore';

/** Returns the services that talk to Firebase. `mediaUrl` is the `media` function's address. */
export function createBackendServices({ firebase, mediaUrl, googleSignIn, createId }) {
  const { firebaseAuth, firestore, functions } = firebase;
  return {
    auth: createAuth({ firebaseAuth, functions, googleSignIn }),
    createDatabase: (userId) => createDatabase({ firestore, userId, createId }),
    createMediaStore: (userId, photoFiles) =>
      createMediaStore({ firebaseAuth, baseUrl: mediaUrl, userId, photoFiles }),
  };
}
