import '@rnmapbox/maps/setup-jest';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import { render, screen, userEvent } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { AppRegistry, NativeModules } from 'react-native';
import createAppConfig from '../app.config';
import { BUILD_ENVIRONMENT } from './support/buildEnvironment';
import { buildFarm, buildField } from './support/factories';
import { TEST_USER } from './support/renderApp';
import { seedStorage } from './support/seedStorage';

// Every adapter is the production one. Only native modules and the crash SDK are replaced.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = {};
}
NativeModules.RNGoogleSignin = { getConstants: () => ({}), configure() {}, signOut() {} };
NativeModules.RNMBXModule.setAccessToken.mockResolvedValue('');

/** The value that Firebase Auth keeps in AsyncStorage for a signed-in user. */
const PERSISTED_AUTH_USER = {
  ...TEST_USER,
  emailVerified: true,
  isAnonymous: false,
  providerData: [],
  stsTokenManager: { refreshToken: 'refresh', accessToken: 'access', expirationTime: 0 },
};

// Firebase Auth leaves its request timeout running after a network error.
jest.useFakeTimers({ advanceTimers: true });

let Root;

beforeAll(async () => {
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  Object.assign(process.env, BUILD_ENVIRONMENT);
  Constants.expoConfig = createAppConfig();
  await AsyncStorage.setItem(
    `firebase:authUser:${BUILD_ENVIRONMENT.FIREBASE_API_KEY}:[DEFAULT]`,
    JSON.stringify(PERSISTED_AUTH_USER),
  );
  await seedStorage(AsyncStorage, TEST_USER.uid, {
    farms: [buildFarm({ id: 'farm-1' })],
    fields: [buildField({ farmId: 'farm-1' })],
  });

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  Root = registerComponent.mock.lastCall[1]();
});

beforeEach(async () => {
  render(<Root />);
  await screen.findByText('Hilltop farm');
});

afterEach(() => expect(Sentry.captureException).not.toHaveBeenCalled());

test('initialises Sentry at start-up', () => {
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: BUILD_ENVIRONMENT.SENTRY_DSN }),
  );
});

test("opens the persisted user's farm without a network", async () => {
  await userEvent.press(await screen.findByText('Hilltop farm'));
  expect(await screen.findByRole('button', { name: 'Add field' })).toBeOnTheScreen();
});

test.each(['History', 'Scan', 'Notes', 'Settings'])('renders the %s tab', async (name) => {
  await userEvent.press(await screen.findByRole('tab', { name }));
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});
