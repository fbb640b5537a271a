import { waitFor } from '@testing-library/react-native';
import { createFakeAuth } from '../../dev/fakes/fakeAuth';
import { buildFarm } from '../../tests/support/factories';
import { createTestServices, TEST_USER } from '../../tests/support/renderApp';
import { seedStorage } from '../../tests/support/seedStorage';
import { Failure } from '../utils/failures';
import { createSessionManager } from './createSessionManager';

const OTHER_USER = { uid: 'user-2', email: 'other@example.com', displayName: 'Other Farmer' };
const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

async function waitForUser(manager, user) {
  await waitFor(() => expect(manager.store.getState().session?.user).toEqual(user));
  return manager.store.getState().session;
}

function startManager(services) {
  const manager = createSessionManager(services);
  stopFunctions.push(manager.start());
  return manager;
}

/** Signs in offline, with one synced farm and, when `hasUnsentFarm`, one that is still queued. */
async function startSignedIn({ hasUnsentFarm = false } = {}) {
  const services = createTestServices();
  await seedStorage(services.storage, TEST_USER.uid, { farms: [buildFarm()] });
  const manager = startManager(services);
  const { store } = await waitForUser(manager, TEST_USER);
  if (hasUnsentFarm) await store.actions.saveFarm({ name: 'Unsent', region: null, unit: 'ha' });
  return { services, manager };
}

test('opens the last user before Firebase Auth has answered', async () => {
  const { services } = await startSignedIn();
  const silentAuth = { ...createFakeAuth(), subscribe: () => () => {} };

  const session = await waitForUser(startManager({ ...services, auth: silentAuth }), TEST_USER);

  expect(session.store.getState().farms.size).toBe(1);
});

test('sign-out with nothing pending leaves no data on the phone', async () => {
  const { services, manager } = await startSignedIn();
  await manager.signOut();
  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('sign-out clears the image cache and the exports', async () => {
  const { services, manager } = await startSignedIn();
  await manager.signOut();
  expect(services.imageCache.clear).toHaveBeenCalled();
  expect(services.sharing.clearExports).toHaveBeenCalled();
});

test('unsent records return at the next sign-in', async () => {
  const { manager } = await startSignedIn({ hasUnsentFarm: true });
  await manager.signOut();
  await manager.signIn();
  const { store } = await waitForUser(manager, TEST_USER);
  expect(store.getState().queue.size).toBe(1);
});

test("another user sees none of the previous user's unsent records", async () => {
  const { services, manager } = await startSignedIn({ hasUnsentFarm: true });
  await manager.signOut();
  services.auth.setUser(OTHER_USER);
  const { store } = await waitForUser(manager, OTHER_USER);
  expect(store.getState().farms.size).toBe(0);
});

test('deleting the account erases unsent records too', async () => {
  const { services, manager } = await startSignedIn({ hasUnsentFarm: true });
  await manager.deleteAccount();
  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('a failed account deletion keeps the session open', async () => {
  const { services, manager } = await startSignedIn();
  services.auth.deleteAccount = () => Promise.reject(new Failure('no_connection', 'Offline'));
  await expect(manager.deleteAccount()).rejects.toMatchObject({ kind: 'no_connection' });
  expect(manager.store.getState().status).toBe('signedIn');
});

test('erases unsent records of an account that another phone deleted', async () => {
  const { services } = await startSignedIn({ hasUnsentFarm: true });
  services.auth.checkAccountExists = async () => false;
  services.auth.setUser(null);
  await waitFor(() => expect(services.storage.entries.size).toBe(0));
});

test('keeps unsent records when only the sign-in has expired', async () => {
  const { services, manager } = await startSignedIn({ hasUnsentFarm: true });
  services.auth.setUser(null);
  services.auth.setUser(TEST_USER);
  await waitFor(() => expect(services.imageCache.clear).toHaveBeenCalled());
  const { store } = await waitForUser(manager, TEST_USER);
  expect(store.getState().queue.size).toBe(1);
});

test('reports a store that cannot be opened as failed', async () => {
  const services = createTestServices();
  services.storage.getAllKeys = () => Promise.reject(new Error('Database is locked'));
  const manager = startManager(services);
  await waitFor(() => expect(manager.store.getState().status).toBe('failed'));
});
