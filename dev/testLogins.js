import { createStore } from 'zustand/vanilla';

export const TEST_LOGINS = [
  { sub: 'test-farmer-1', email: 'farmer1@example.com', name: 'Test Farmer 1' },
  { sub: 'test-farmer-2', email: 'farmer2@example.com', name: 'Test Farmer 2' },
];

/** `resolveLogin` is set while the account chooser is open. It takes a login, or `null` to cancel. */
export const loginChooser = createStore(() => ({ resolveLogin: null }));

/** Stands in for Google sign-in. The Auth emulator accepts a JSON claim set as an ID token. */
export const testGoogleSignIn = {
  async requestIdToken() {
    const login = await new Promise((resolveLogin) => loginChooser.setState({ resolveLogin }));
    loginChooser.setState({ resolveLogin: null });
    return login && JSON.stringify(login);
  },
  async signOut() {},
};
