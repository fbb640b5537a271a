import { createEmitter } from './createEmitter';

/** A network service that `setIsOnline` connects and disconnects. */
export function createFakeNetwork(isInitiallyOnline = true) {
  const { subscribe, emit } = createEmitter();
  let isOnline = isInitiallyOnline;
  return {
    subscribe,
    getIsOnline: async () => isOnline,
    setIsOnline(value) {
      isOnline = value;
      emit(value);
    },
  };
}
