import { Failure } from '../../src/utils/failures';

const cachePromise = window.caches.open('leafscout-photos');
const objectUrls = new Map();

// `getUri` is synchronous, so every stored photo gets an object URL when the page loads.
const loadedCachePromise = cachePromise.then(async (cache) => {
  for (const request of await cache.keys()) {
    const blob = await (await cache.match(request)).blob();
    objectUrls.set(new URL(request.url).pathname, URL.createObjectURL(blob));
  }
  return cache;
});

/** Photo files in the browser's Cache Storage, which survives a reload as a phone's files do. */
export function createBrowserPhotoFiles(userId) {
  const directory = `/photos/${userId}/`;

  async function readBlob(name) {
    const response = await (await loadedCachePromise).match(directory + name);
    if (!response) throw new Failure('missing_photo', `Photo file not found: name=${name}`);
    return response.blob();
  }

  async function writeBlob(name, blob) {
    await (await loadedCachePromise).put(directory + name, new Response(blob));
    objectUrls.set(directory + name, URL.createObjectURL(blob));
  }

  async function remove(name) {
    await (await loadedCachePromise).delete(directory + name);
    objectUrls.delete(directory + name);
  }

  async function list() {
    await loadedCachePromise;
    return [...objectUrls.keys()]
      .filter((path) => path.startsWith(directory))
      .map((path) => path.slice(directory.length));
  }

  return {
    list,
    remove,
    removeTemporary: async (uri) => URL.revokeObjectURL(uri),
    moveIn: async (sourceUri, name) => writeBlob(name, await (await fetch(sourceUri)).blob()),
    copy: async (name, newName) => writeBlob(newName, await readBlob(name)),
    // A missing file gives a URI that fails to load, as it does on a phone.
    getUri: (name) => objectUrls.get(directory + name) ?? `data:image/jpeg,${name}`,
    readBytes: async (name) => new Uint8Array(await (await readBlob(name)).arrayBuffer()),
    clear: async () => Promise.all((await list()).map(remove)),
  };
}
