import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const SessionManagerContext = createContext(null);
export const SessionContext = createContext(null);

/** Returns `{ signIn, signOut, deleteAccount }`, and the manager's zustand `store`. */
export function useSessionManager() {
  return useContext(SessionManagerContext);
}

/** Returns `{ status, session }`. `status` is `loading`, `signedOut`, `signedIn` or `failed`. */
export function useSessionState() {
  return useStore(useSessionManager().store);
}

/** Returns the signed-in user's `{ user, store, sync, mediaStore, photoFiles }`. */
export function useSession() {
  return useContext(SessionContext);
}
