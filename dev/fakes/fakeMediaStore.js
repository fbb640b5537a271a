import { MAX_PHOTOS_PER_SCAN, SIGNED_URL_LIFETIME_MS } from '../../functions/shared/limits';
import { Failure } from '../../src/utils/failures';

function isSameBytes(first, second) {
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

/**
 * A MediaStore that copies photos from `photoFiles` to the directory `storedFiles`.
 * `setFailure(kind)` makes every operation reject with that Failure kind until `setFailure(null)`.
 */
export function createFakeMediaStore({ photoFiles, storedFiles, clock, userId = 'user-1' }) {
  let failureKind = null;
  let previousPut = Promise.resolve();

  function throwRequestedFailure() {
    if (failureKind) throw new Failure(failureKind, `Failure on demand: kind=${failureKind}`);
  }

  // A file name cannot contain the `:` of a `remoteId` on every file system.
  const getFileName = (remoteId) => `${remoteId.replaceAll(':', '.')}.jpg`;

  async function storePhoto(scanId, localUri) {
    const bytes = await photoFiles.readBytes(localUri);
    throwRequestedFailure();
    const storedNames = await storedFiles.list();
    const unusedIds = [];
    for (let photoIndex = 0; photoIndex < MAX_PHOTOS_PER_SCAN; photoIndex += 1) {
      const remoteId = `${userId}:${scanId}:${photoIndex}`;
      const name = getFileName(remoteId);
      if (!storedNames.includes(name)) unusedIds.push(remoteId);
      else if (isSameBytes(await storedFiles.readBytes(name), bytes)) return remoteId;
    }
    if (unusedIds.length === 0) {
      throw new Failure('invalid_image', `Scan has no unused photo index: scanId=${scanId}`);
    }
    await storedFiles.writeBytes(getFileName(unusedIds[0]), bytes);
    return unusedIds[0];
  }

  return {
    put(scanId, localUri) {
      // Serialised, so that concurrent calls do not select the same photo index.
      const result = previousPut.then(() => storePhoto(scanId, localUri));
      previousPut = result.catch(() => {});
      return result;
    },

    async signedUrl(remoteId) {
      throwRequestedFailure();
      const name = getFileName(remoteId);
      await storedFiles.readBytes(name);
      return `${storedFiles.getUri(name)}?expiresAt=${clock.now() + SIGNED_URL_LIFETIME_MS}`;
    },

    async remove(remoteId) {
      throwRequestedFailure();
      await storedFiles.remove(getFileName(remoteId));
    },

    /** Resolves to the bytes behind a URL from `signedUrl`, as an HTTP GET does in production. */
    async download(url) {
      const [, name, expiresAt] = /([^/]+)\?expiresAt=(-?\d+)$/.exec(url);
      if (clock.now() >= Number(expiresAt)) {
        throw new Failure('permission_denied', `URL has expired: expiresAt=${expiresAt}`);
      }
      return storedFiles.readBytes(name);
    },

    setFailure(kind) {
      failureKind = kind;
    },
  };
}
