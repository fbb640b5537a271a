import { createEmitter } from './createEmitter';

/** An auth service that starts as `user` (or signed out), and signs in as `nextUser`. */
export function createFakeAuth({ user = null, nextUser = user } = {}) {
  const { subscribe, emit } = createEmitter();
  let currentUser = user;

  function setUser(value) {
    currentUser = value;
    emit(value);
  }

  return {
    setUser,
    subscribe(listener) {
      listener(currentUser);
      return subscribe(listener);
    },
    async signIn() {
      setUser(nextUser);
      return 'signed_in';
    },
    signOut: async () => setUser(null),
    deleteAccount: async () => setUser(null),
    checkAccountExists: async () => true,
  };
}
