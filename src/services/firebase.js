import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** Initialises the Firebase SDK. `options` are the project's web app settings. */
export function initialiseFirebase({ options, region, persistence }) {
  const app = initializeApp(options);
  return {
    firebaseAuth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, region),
  };
}
