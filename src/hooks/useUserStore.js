import { useStore } from 'zustand';
import { useSession } from './useSession';

/** Subscribes to `selector(state)` of the signed-in user's store. */
export function useUserStore(selector) {
  return useStore(useSession().store, selector);
}

/** Returns the actions of the signed-in user's store. */
export function useActions() {
  return useSession().store.actions;
}
