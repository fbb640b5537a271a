import { getStorageKey, getUserKeyPrefix } from './storageKeys';

/** Erases the records, drafts, cursors and photo files of `userId`. Stop sync first. */
export async function clearUserData({ userId, storage, photoFiles }) {
  // Cursors go first: one that outlived its records would make the next pull skip them.
  await storage.removeItem(getStorageKey(userId, 'sync', 'checkpoint'));
  const prefix = getUserKeyPrefix(userId);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length > 0) await storage.multiRemove(keys);
  await photoFiles.clear();
}
