const FORMAT_VERSION = 1;

/** Returns the prefix of every storage key of `userId`, in any format version. */
export function getUserKeyPrefix(userId) {
  return `users/${userId}/`;
}

/** Returns the prefix of the keys that this version of the app reads and writes. */
export function getVersionKeyPrefix(userId) {
  return `${getUserKeyPrefix(userId)}v${FORMAT_VERSION}/`;
}

/** Returns a storage key. `group` is a collection name, 'drafts' or 'sync'. */
export function getStorageKey(userId, group, name) {
  return `${getVersionKeyPrefix(userId)}${group}/${name}`;
}
