import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut as signOutOfFirebase,
} from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { toAuthFailure } from './authFailure';

// Equal to the timeout of the `deleteAccount` function.
const DELETE_ACCOUNT_TIMEOUT_MS = 540_000;

function toUser({ uid, email, displayName }) {
  return { uid, email, displayName };
}

/** Sign-in and account operations. Those that use the network reject with a `Failure`. */
export function createAuth({ firebaseAuth, functions, googleSignIn }) {
  async function callFunction(name, data, options) {
    try {
      return (await httpsCallable(functions, name, options)(data)).data;
    } catch (error) {
      throw toAuthFailure(name, error);
    }
  }

  /** Calls `listener(user | null)` once the persisted session is loaded, and on each change. */
  function subscribe(listener) {
    return onAuthStateChanged(firebaseAuth, (user) => listener(user && toUser(user)));
  }

  /** Resolves to `'signed_in'` or `'cancelled'`. */
  async function signIn() {
    try {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken === null) return 'cancelled';
      await signInWithCredential(firebaseAuth, GoogleAuthProvider.credential(idToken));
      return 'signed_in';
    } catch (error) {
      throw toAuthFailure('signIn', error);
    }
  }

  async function signOut() {
    await signOutOfFirebase(firebaseAuth);
    await googleSignIn.signOut();
  }

  /** Erases the account on the server, then signs out. */
  async function deleteAccount() {
    await callFunction('deleteAccount', null, { timeout: DELETE_ACCOUNT_TIMEOUT_MS });
    await signOut();
  }

  /**
   * Resolves to whether the account `userId` exists, also after sign-out. It asks our own function,
   * because the Auth SDK reports a deleted user and a revoked session with the same error.
   */
  function checkAccountExists(userId = firebaseAuth.currentUser?.uid) {
    return callFunction('checkAccountExists', { userId });
  }

  return { subscribe, signIn, signOut, deleteAccount, checkAccountExists };
}
