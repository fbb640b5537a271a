import { createPhotoStorage } from '../utils/photoStorage';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** Returns `{ storeSquare, copyPhoto, removePhotos }` for the signed-in user's photos. */
export function usePhotoStorage() {
  const { photoProcessor, createId } = useServices();
  const { photoFiles } = useSession();
  return createPhotoStorage({ photoFiles, photoProcessor, createId });
}
