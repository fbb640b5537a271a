import { Failure } from '../../src/utils/failures';

/** In-memory photo files. `files` maps a file name to its bytes; tests fill it directly. */
export function createMemoryPhotoFiles(files = new Map()) {
  async function readBytes(name) {
    if (!files.has(name)) throw new Failure('missing_photo', `Photo file not found: name=${name}`);
    return files.get(name);
  }

  return {
    files,
    readBytes,
    moveIn: async (sourceUri, name) => void files.set(name, new TextEncoder().encode(sourceUri)),
    writeBytes: async (name, bytes) => void files.set(name, bytes),
    copy: async (name, newName) => void files.set(newName, await readBytes(name)),
    getUri: (name) => `memory://${name}`,
    remove: async (name) => void files.delete(name),
    removeTemporary: async () => {},
    list: async () => [...files.keys()],
    clear: async () => files.clear(),
  };
}
