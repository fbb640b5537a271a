import { Directory, File, Paths } from 'expo-file-system';
import { Failure } from '../utils/failures';

function deleteFile(file) {
  if (file.exists) file.delete();
}

/** The photo files of `userId`, addressed by name inside a subdirectory of the documents. */
export function createPhotoFiles(userId) {
  const directory = new Directory(Paths.document, 'photos', userId);

  function getExistingFile(name) {
    const file = new File(directory, name);
    if (!file.exists) throw new Failure('missing_photo', `Photo file not found: name=${name}`);
    return file;
  }

  async function writeFile(name, write) {
    try {
      directory.create({ intermediates: true, idempotent: true });
      await write(new File(directory, name));
    } catch (cause) {
      throw new Failure('storage_full', `Could not write photo file: name=${name}`, { cause });
    }
  }

  return {
    moveIn: (sourceUri, name) => writeFile(name, (target) => new File(sourceUri).move(target)),
    async copy(name, newName) {
      const source = getExistingFile(name);
      await writeFile(newName, (target) => source.copy(target));
    },
    getUri: (name) => Paths.join(directory, name),
    readBytes: async (name) => getExistingFile(name).bytes(),
    remove: async (name) => deleteFile(new File(directory, name)),
    /** Removes a cache file of the camera, the gallery or the photo processor. */
    removeTemporary: async (uri) => deleteFile(new File(uri)),
    list: async () => (directory.exists ? directory.list().map((file) => file.name) : []),
    async clear() {
      if (directory.exists) directory.delete();
    },
  };
}
