import { useNavigation } from '@react-navigation/native';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { usePhotoStorage } from '../../hooks/usePhotoStorage';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { CENTRED_VIEWPORT, getViewportSquare } from '../../utils/framing';
import { getClosestPart } from '../../utils/scanSubject';

/**
 * Returns `[rescan, isRescanning]`. `rescan()` submits the photos of `scan` as a new scan of its
 * `suggestedCrop`, downloading those that are only on the server, and opens that scan.
 */
export function useRescan(scan) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { store, mediaStore } = useSession();
  const { copyPhoto, storeSquare, removePhotos } = usePhotoStorage();
  const [runTask, isRescanning] = useExclusiveTask();

  async function duplicatePhoto(photo) {
    if (photo.localUri) return copyPhoto(photo);
    const url = await mediaStore.signedUrl(photo.remoteId);
    return storeSquare(url, (size) => getViewportSquare(size, CENTRED_VIEWPORT));
  }

  async function rescan() {
    const { fieldId, lat, lng, suggestedCrop: crop } = scan;
    const part = getClosestPart(crop, scan.part);
    const id = createId();
    const photos = [];
    try {
      for (const photo of scan.photos) photos.push(await duplicatePhoto(photo));
      await store.actions.createScan({ id, fieldId, crop, part, lat, lng, photos });
    } catch (error) {
      await removePhotos(photos);
      throw error;
    }
    // The user may have left during a slow download.
    if (navigation.isFocused()) navigation.setParams({ scanId: id });
  }

  return [() => runTask(rescan), isRescanning];
}
