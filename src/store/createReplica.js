import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '../utils/createSerialQueue';
import { Failure } from '../utils/failures';
import { getPhotoName, getThumbnailName } from '../utils/photoNames';
import { isDeleted, isLive } from './entries';
import { COLLECTIONS } from './records';
import { getStorageKey } from './storageKeys';

/** Sets `key` of `state[name]` in `patch`, copying the map on its first change. */
function patchMap(patch, state, name, key, value) {
  if ((patch[name] ?? state[name]).get(key) === value) return;
  patch[name] ??= new Map(state[name]);
  if (value === undefined) patch[name].delete(key);
  else patch[name].set(key, value);
}

/** Returns the part of the zustand `state` that `changes` replace. */
function getStatePatch(state, changes) {
  const patch = {};
  for (const { collection, entry } of changes) {
    const { id } = entry.record;
    patchMap(patch, state, collection, id, isLive(entry) ? entry.record : undefined);
    patchMap(patch, state, 'queue', id, entry.item ?? undefined);
  }
  return patch;
}

function createInitialState({ entries, drafts, checkpoint }) {
  const { lastSyncedAt } = checkpoint;
  const state = {
    queue: new Map(),
    drafts,
    sync: { isOnline: true, isSyncing: false, lastSyncedAt, hasPulled: lastSyncedAt !== null },
  };
  for (const collection of COLLECTIONS) {
    state[collection] = new Map();
    entries[collection].forEach((entry, id) => {
      if (isLive(entry)) state[collection].set(id, entry.record);
      if (entry.item) state.queue.set(id, entry.item);
    });
  }
  return state;
}

/**
 * Creates the local copy of one user's data from `data`, the result of `loadUserData`. It is the
 * only writer of storage and of the zustand `store`. Writes run one at a time, and each reaches
 * storage before it reaches the store.
 */
export function createReplica({ userId, storage, photoFiles, clock, data }) {
  const { entries } = data;
  const store = createStore(() => createInitialState(data));
  let { checkpoint } = data;
  const { runTask: runExclusively, waitForTasks: waitForWrites } = createSerialQueue();

  /** Stores `value` as JSON, or removes the key when `value` is undefined. */
  async function writeValue(group, name, value) {
    const key = getStorageKey(userId, group, name);
    try {
      if (value === undefined) await storage.removeItem(key);
      else await storage.setItem(key, JSON.stringify(value));
    } catch (cause) {
      throw new Failure('storage_full', `Storage write failed: group=${group}`, { cause });
    }
  }

  function writeChanges(changes) {
    return Promise.allSettled(
      changes.map(({ collection, entry }) => writeValue(collection, entry.record.id, entry)),
    );
  }

  /** Applies `changes` to `entries`, and returns the photos of the scans that they delete. */
  function applyChanges(changes) {
    return changes.flatMap(({ collection, entry }) => {
      const previousEntry = entries[collection].get(entry.record.id);
      entries[collection].set(entry.record.id, entry);
      return isDeleted(entry) ? (previousEntry?.record.photos ?? []) : [];
    });
  }

  // A file that cannot be removed now is an orphan, which the clean-up at start-up removes.
  function removePhotoFiles(photos) {
    const names = photos.flatMap(({ id }) => [getPhotoName(id), getThumbnailName(id)]);
    return Promise.allSettled(names.map((name) => photoFiles.remove(name)));
  }

  async function commitChanges(changes, cascadeSteps) {
    const results = await writeChanges(changes);
    const writtenChanges = changes.filter((_, index) => results[index].status === 'fulfilled');
    let deletedPhotos = applyChanges(writtenChanges);
    let derivedChanges = [];
    for (const getStepChanges of cascadeSteps) {
      const stepChanges = getStepChanges(entries, clock.now());
      deletedPhotos = deletedPhotos.concat(applyChanges(stepChanges));
      derivedChanges = derivedChanges.concat(stepChanges);
    }

    const patch = getStatePatch(store.getState(), writtenChanges.concat(derivedChanges));
    if (Object.keys(patch).length > 0) store.setState(patch);

    // A derived change that fails to persist is derived again, so it does not fail the commit.
    await writeChanges(derivedChanges);
    await removePhotoFiles(deletedPhotos);
    const failedResult = results.find((result) => result.status === 'rejected');
    if (failedResult) throw failedResult.reason;
  }

  /**
   * Commits the changes, `{ collection, entry }`, that `getChanges()` returns once earlier writes
   * have finished, then runs `cascadeSteps` if there were any. Subscribers are notified once.
   */
  function commit(getChanges, cascadeSteps = []) {
    return runExclusively(() => {
      const changes = getChanges().filter(
        ({ collection, entry }) => entry !== entries[collection].get(entry.record.id),
      );
      return changes.length > 0 ? commitChanges(changes, cascadeSteps) : undefined;
    });
  }

  function runCascade(cascadeSteps) {
    return runExclusively(() => commitChanges([], cascadeSteps));
  }

  /** Replaces one entry with `update(entry)`, which may return undefined to change nothing. */
  async function updateEntry(collection, id, update, cascadeSteps) {
    await commit(() => {
      const entry = update(entries[collection].get(id));
      return entry ? [{ collection, entry }] : [];
    }, cascadeSteps);
    return entries[collection].get(id);
  }

  /** Replaces each entry that has a queue item with `update(collection, entry)`. */
  function updateQueuedEntries(update) {
    return commit(() =>
      [...store.getState().queue.values()].map(({ entity, entityId }) => ({
        collection: entity,
        entry: update(entity, entries[entity].get(entityId)),
      })),
    );
  }

  /** Removes the sent tombstones for which `isExpired(entry)` is true. */
  function removeTombstones(isExpired) {
    return runExclusively(async () => {
      for (const collection of COLLECTIONS) {
        for (const [id, entry] of entries[collection]) {
          if (isLive(entry) || entry.item || !isExpired(entry)) continue;
          await writeValue(collection, id, undefined);
          entries[collection].delete(id);
        }
      }
    });
  }

  /** Stores the draft `name`, or removes it when `value` is undefined. */
  function writeDraft(name, value) {
    return runExclusively(async () => {
      await writeValue('drafts', name, value);
      const drafts = { ...store.getState().drafts, [name]: value };
      if (value === undefined) delete drafts[name];
      store.setState({ drafts });
    });
  }

  function updateCheckpoint(changes) {
    return runExclusively(async () => {
      const nextCheckpoint = { ...checkpoint, ...changes };
      await writeValue('sync', 'checkpoint', nextCheckpoint);
      checkpoint = nextCheckpoint;
    });
  }

  /** Updates `state.sync`, in memory only. */
  function setSyncStatus(changes) {
    const { sync } = store.getState();
    const hasChanged = Object.keys(changes).some((name) => sync[name] !== changes[name]);
    if (hasChanged) store.setState({ sync: { ...sync, ...changes } });
  }

  return {
    store,
    entries,
    unreadableRecords: data.unreadableRecords,
    commit,
    runCascade,
    updateEntry,
    updateQueuedEntries,
    removeTombstones,
    writeDraft,
    getCheckpoint: () => checkpoint,
    updateCheckpoint,
    setSyncStatus,
    waitForWrites,
  };
}
