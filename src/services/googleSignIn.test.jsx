import { NativeModules, Platform } from 'react-native';

// Only the native module is replaced, so the library's own JavaScript runs.
const nativeModule = {
  getConstants: () => ({ SIGN_IN_CANCELLED: Platform.OS === 'ios' ? '-5' : '12501' }),
  configure: jest.fn(),
  playServicesAvailable: jest.fn(),
  signIn: jest.fn(),
  signOut: jest.fn(),
};
NativeModules.RNGoogleSignin = nativeModule;
const { createGoogleSignIn } = jest.requireActual('./googleSignIn');

const CLIENT_IDS = { webClientId: 'web-client', iosClientId: 'ios-client' };
let googleSignIn;

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.signIn.mockResolvedValue({ idToken: 'google-id-token' });
  googleSignIn = createGoogleSignIn(CLIENT_IDS);
});

test('configures both client ids', () => {
  expect(nativeModule.configure).toHaveBeenCalledWith(CLIENT_IDS);
});

test("resolves to the chosen account's ID token", async () => {
  expect(await googleSignIn.requestIdToken()).toBe('google-id-token');
});

test('resolves to null when the user cancels', async () => {
  nativeModule.signIn.mockRejectedValue({ code: nativeModule.getConstants().SIGN_IN_CANCELLED });
  expect(await googleSignIn.requestIdToken()).toBeNull();
});

test('rejects with any other native error', async () => {
  nativeModule.signIn.mockRejectedValue({ code: '10' });
  await expect(googleSignIn.requestIdToken()).rejects.toEqual({ code: '10' });
});

test('offers to update Play services on Android only', async () => {
  await googleSignIn.requestIdToken();
  const expectedCalls = Platform.OS === 'android' ? [[true]] : [];
  expect(nativeModule.playServicesAvailable.mock.calls).toEqual(expectedCalls);
});

test('signs out of the Google account', async () => {
  await googleSignIn.signOut();
  expect(nativeModule.signOut).toHaveBeenCalledTimes(1);
});
