import { selectCaptureDraft } from '../store/selectors/captureDraft';
import { usePhotoStorage } from './usePhotoStorage';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useUserStore } from './useUserStore';

/**
 * Returns the persisted capture, `{ scanId, fieldId, crop, part, photos }` or `undefined`, and its
 * operations. A draft exists only while it has a photo. It is written before a file is removed, so
 * it never names a missing file.
 */
export function useCaptureDraft() {
  const { createId } = useServices();
  const { store } = useSession();
  const { removePhotos } = usePhotoStorage();
  const draft = useUserStore(selectCaptureDraft);
  const { saveDraft, clearDraft } = store.actions;
  const getDraft = () => selectCaptureDraft(store.getState());

  /** Appends `photo`, or puts it in place of `replacedPhotoId`. `subject` starts a new draft. */
  async function addPhoto(photo, { subject: { fieldId, crop, part }, replacedPhotoId }) {
    const currentDraft = getDraft() ?? { scanId: createId(), fieldId, crop, part, photos: [] };
    const replacedPhoto = currentDraft.photos.find(({ id }) => id === replacedPhotoId);
    const photos = replacedPhoto
      ? currentDraft.photos.map((other) => (other === replacedPhoto ? photo : other))
      : [...currentDraft.photos, photo];
    try {
      await saveDraft('capture', { ...currentDraft, photos });
    } catch (error) {
      await removePhotos([photo]);
      throw error;
    }
    if (replacedPhoto) await removePhotos([replacedPhoto]);
  }

  async function removePhoto(photo) {
    const currentDraft = getDraft();
    const photos = currentDraft.photos.filter(({ id }) => id !== photo.id);
    if (photos.length > 0) await saveDraft('capture', { ...currentDraft, photos });
    else await clearDraft('capture');
    await removePhotos([photo]);
  }

  async function discardDraft() {
    const photos = getDraft()?.photos ?? [];
    await clearDraft('capture');
    await removePhotos(photos);
  }

  return { draft, addPhoto, removePhoto, discardDraft };
}
