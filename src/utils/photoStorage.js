import { getPhotoName, getThumbnailName } from './photoNames';

/** Returns the operations on a photo and its thumbnail, which are always stored as a pair. */
export function createPhotoStorage({ photoFiles, photoProcessor, createId }) {
  return {
    /**
     * Stores the square `getSquare({ width, height })` of the image at `sourceUri` as a new photo.
     * Resolves to `{ id, localUri, width, height, qualityIssue }`.
     */
    async storeSquare(sourceUri, getSquare) {
      const { photoUri, thumbnailUri, qualitySampleUri, size, qualityIssue } =
        await photoProcessor.cropSquare(sourceUri, getSquare);
      const id = createId();
      await photoFiles.removeTemporary(qualitySampleUri);
      await photoFiles.moveIn(photoUri, getPhotoName(id));
      await photoFiles.moveIn(thumbnailUri, getThumbnailName(id));
      return { id, localUri: getPhotoName(id), width: size, height: size, qualityIssue };
    },

    /** Copies a local `photo`, so that deleting its scan leaves the copy's scan intact. */
    async copyPhoto(photo) {
      const id = createId();
      await photoFiles.copy(photo.localUri, getPhotoName(id));
      await photoFiles.copy(getThumbnailName(photo.id), getThumbnailName(id));
      return { id, localUri: getPhotoName(id), width: photo.width, height: photo.height };
    },

    async removePhotos(photos) {
      const names = photos.flatMap(({ id }) => [getPhotoName(id), getThumbnailName(id)]);
      await Promise.all(names.map((name) => photoFiles.remove(name)));
    },
  };
}
