import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createEmitter } from '../../dev/fakes/createEmitter';
import { createFakeAppState } from '../../dev/fakes/fakeAppState';
import { createFakeAuth } from '../../dev/fakes/fakeAuth';
import { createFakeDatabase } from '../../dev/fakes/fakeDatabase';
import { createFakeMediaStore } from '../../dev/fakes/fakeMediaStore';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createFakeWeather } from '../../dev/fakes/fakeWeather';
import { createMemoryPhotoFiles } from '../../dev/fakes/memoryPhotoFiles';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { App } from '../../src/App';
import { useSessionState } from '../../src/hooks/useSession';
import { navigationRef } from '../../src/navigation/navigationRef';
import { seedStorage } from './seedStorage';

const TAB_SWITCH_DELAY_MS = 50;

export const TEST_USER = { uid: 'user-1', email: 'farmer@example.com', displayName: 'Test Farmer' };

const GRANTED = { granted: true, canAskAgain: true, status: 'granted' };
const DENIED = { granted: false, canAskAgain: false, status: 'denied' };

/** Returns fakes for every service. The phone is signed in and offline, with location denied. */
export function createTestServices(overrides = {}) {
  const clock = overrides.clock ?? { now: () => Date.now() };
  const photoFiles = createMemoryPhotoFiles();
  const database = createFakeDatabase({ clock });
  const backButton = createEmitter();
  return {
    appState: createFakeAppState(),
    appVersion: '1.0.0',
    auth: createFakeAuth({ user: TEST_USER }),
    backButton: { subscribe: backButton.subscribe, press: backButton.emit },
    camera: { getPermission: async () => GRANTED, requestPermission: async () => GRANTED },
    clock,
    crashReporter: { captureError: jest.fn() },
    createDatabase: () => database,
    createId: randomUUID,
    createMediaStore: (userId) =>
      createFakeMediaStore({ photoFiles, storedFiles: createMemoryPhotoFiles(), clock, userId }),
    createPhotoFiles: () => photoFiles,
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    getDeviceLanguages: () => ['en'],
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    imageCache: { findUri: async () => null, clear: jest.fn() },
    keepAwake: { activate: jest.fn(async () => {}), deactivate: jest.fn(async () => {}) },
    links: { openSettings: jest.fn(async () => {}), openUrl: jest.fn(async () => {}) },
    location: { getPermission: async () => DENIED, requestPermission: async () => DENIED },
    MapView: (props) => <View testID="map" {...props} />,
    network: createFakeNetwork(false),
    sharing: { clearExports: jest.fn() },
    speech: { speak: jest.fn(), stop: jest.fn() },
    storage: createMemoryStorage(),
    weather: createFakeWeather({ clock }),
    ...overrides,
  };
}

/**
 * Renders the signed-in app over `records` (`{ farms, fields, scans, notes }`), with `services`
 * replacing some fakes, and opens `route` (`[name, params]`). Returns `{ services, store }`.
 */
export async function renderApp({ records = {}, services: overrides, route } = {}) {
  const services = createTestServices(overrides);
  await seedStorage(services.storage, TEST_USER.uid, records);

  const reportSession = jest.fn();
  function SessionProbe() {
    reportSession(useSessionState().session);
    return null;
  }
  render(
    <App services={services}>
      <SessionProbe />
    </App>,
  );
  await screen.findAllByRole('tab');
  if (route) await act(async () => navigationRef.navigate(...route));
  // The tab navigator updates its state on a short timer after it mounts or switches.
  await act(() => delay(TAB_SWITCH_DELAY_MS));
  return { services, store: reportSession.mock.lastCall[0].store };
}
