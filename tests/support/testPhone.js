import { randomUUID } from 'node:crypto';

import { createFakeAppState } from '../../dev/fakes/fakeAppState';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createMemoryPhotoFiles } from '../../dev/fakes/memoryPhotoFiles';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { openUserStore } from '../../src/store/openUserStore';
import { startSync } from '../../src/sync/startSync';
import { getPhotoName, getThumbnailName } from '../../src/utils/photoNames';
import { buildFarm, buildField, buildNote } from './factories';

const DEFAULT_USER = { uid: 'user-1', email: 'ama@example.com', displayName: 'Ama' };

/** Opens the real store on in-memory storage, with shortcuts that save records through it. */
export async function openTestStore({
  user = DEFAULT_USER,
  storage = createMemoryStorage(),
  photoFiles = createMemoryPhotoFiles(),
  clock = { now: () => Date.now() },
  createId = randomUUID,
} = {}) {
  const store = await openUserStore({ userId: user.uid, storage, photoFiles, clock, createId });
  const { actions, getState } = store;

  /** Writes a photo and its thumbnail, as the camera screen does. */
  function addPhoto(bytes) {
    const id = createId();
    photoFiles.files.set(getPhotoName(id), bytes ?? new TextEncoder().encode(id));
    photoFiles.files.set(getThumbnailName(id), new Uint8Array(1));
    return { id, localUri: getPhotoName(id), width: 1600, height: 1600 };
  }

  /** Resolves once `isReached(state)` is true. */
  function waitForState(isReached) {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(checkState);
      function checkState() {
        if (!isReached(getState())) return;
        unsubscribe();
        resolve(getState());
      }
      checkState();
    });
  }

  return {
    store,
    actions,
    getState,
    user,
    storage,
    photoFiles,
    clock,
    createId,
    addPhoto,
    waitForState,
    getScan: (id) => getState().scans.get(id),
    getItem: (id) => getState().queue.get(id),
    addFarm: (values) => actions.saveFarm(buildFarm({ id: createId(), ...values })),
    addField: (farmId, values) =>
      actions.saveField(buildField({ id: createId(), farmId, ...values })),
    addNote: (fieldId, values) =>
      actions.saveNote(buildNote({ id: createId(), fieldId, ...values })),
    addScan: ({ photos = [addPhoto()], ...values } = {}) =>
      actions.createScan({ id: createId(), crop: 'maize', part: 'leaf', photos, ...values }),
  };
}

/**
 * Opens a test store and starts the real sync runner on it. `createMediaStore(photoFiles)` returns
 * its media store. `errors` collects what sync reports as unexpected.
 */
export async function startTestPhone({
  database,
  createMediaStore,
  network = createFakeNetwork(),
  onAccessDenied = () => {},
  ...storeOptions
}) {
  const phone = { ...(await openTestStore(storeOptions)), database, network, errors: [] };
  phone.appState = createFakeAppState();
  phone.mediaStore = createMediaStore(phone.photoFiles);
  const onError = (error) => phone.errors.push(error);
  return { ...phone, ...startSync({ ...phone, onError, onAccessDenied }) };
}
