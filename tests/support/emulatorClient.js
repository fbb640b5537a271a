import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  GoogleAuthProvider,
  initializeAuth,
  signInWithCredential,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, terminate } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { emulators, getFunctionUrl, PROJECT_ID } from '../../dev/emulatorConfig';

/** Returns the JSON that the Auth emulator accepts as the Google ID token of `subject`. */
export function buildGoogleIdToken(subject) {
  return JSON.stringify({ sub: subject, email: `${subject}@example.com`, name: 'Test Farmer' });
}

/** Returns a new Firebase client that is connected to the emulators and signed out. */
export function createSignedOutClient({ authPort = emulators.auth.port } = {}) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const firebaseAuth = initializeAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  const authUrl = `http://${emulators.auth.host}:${authPort}`;
  connectAuthEmulator(firebaseAuth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(firestore, emulators.firestore.host, emulators.firestore.port);
  connectFunctionsEmulator(functions, emulators.functions.host, emulators.functions.port);

  async function close() {
    await terminate(firestore);
    await deleteApp(app);
  }

  return { firebaseAuth, firestore, functions, mediaBaseUrl: getFunctionUrl('media'), close };
}

/** Returns a new signed-in client. Clients with the same `subject` are one user's two phones. */
export async function createEmulatorClient({ subject = randomUUID() } = {}) {
  const client = createSignedOutClient();
  const credential = GoogleAuthProvider.credential(buildGoogleIdToken(subject));
  const { user } = await signInWithCredential(client.firebaseAuth, credential);
  return { ...client, user: { uid: user.uid, email: user.email, displayName: user.displayName } };
}
