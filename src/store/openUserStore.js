import { DELETION_STEPS } from './cascade';
import { createActions } from './createActions';
import { createReplica } from './createReplica';
import { loadUserData } from './loadUserData';

/**
 * Loads the local data of `userId` into a zustand store. Screens read its state and call
 * `store.actions`; `store.replica` is for sync alone.
 */
export async function openUserStore({ userId, storage, photoFiles, clock, createId }) {
  const data = await loadUserData({ userId, storage });
  const replica = createReplica({ userId, storage, photoFiles, clock, data });
  // Completes a cascade that the death of the process interrupted.
  await replica.runCascade(DELETION_STEPS);
  const actions = createActions({ replica, userId, clock, createId });
  return { ...replica.store, actions, replica };
}
