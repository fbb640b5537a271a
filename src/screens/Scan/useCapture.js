import { CommonActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { MAX_PHOTOS_PER_SCAN } from '../../../functions/shared/limits';
import { useCaptureDraft } from '../../hooks/useCaptureDraft';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { usePhotoStorage } from '../../hooks/usePhotoStorage';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { getGuideSquare, getViewportSquare } from '../../utils/framing';
import { getScanLocation, matchFix } from '../../utils/photoLocation';
import { getSubject } from '../../utils/scanSubject';
import { useLocationFix } from './useLocationFix';

/** Replaces the camera, and the result that opened it, so that Back skips a row of old scans. */
function showResult(navigation, scanId) {
  navigation.dispatch((state) => {
    const routes = state.routes
      .filter(({ name }) => name !== 'Camera' && name !== 'Result')
      .concat({ name: 'Result', params: { scanId } });
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}

/** The state and operations of the Camera screen. An unfinished capture takes priority over `params`. */
export function useCapture(params, { isCameraAllowed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, gallery, haptics, photoProcessor } = useServices();
  const { store, photoFiles } = useSession();
  const { storeSquare } = usePhotoStorage();
  const { draft, addPhoto, removePhoto, discardDraft } = useCaptureDraft();
  const { getLatestFix, refreshFix } = useLocationFix(isCameraAllowed);
  const [runTask, isBusy] = useExclusiveTask();
  const [subject] = useState(getSubject(draft ?? params));
  const [replacedPhotoId, setReplacedPhotoId] = useState(null);
  const [isSavingPhoto, setIsSavingPhoto] = useState(false);
  const [galleryPhoto, setGalleryPhoto] = useState(null);
  const isSubmitted = useRef(false);

  const photos = draft?.photos ?? [];
  const allowLeaving = useDiscardGuard(photos.length > 0, {
    title: t('scan.draft.discardTitle'),
    message: t('scan.draft.discardMessage'),
    cancelLabel: t('scan.draft.keep'),
    onDiscard: discardDraft,
  });

  /** Adds the square of the temporary file `uri` to the draft, and removes that file. */
  async function savePhoto(uri, getSquare, takenAt) {
    try {
      const photo = await storeSquare(uri, getSquare);
      const location = matchFix(getLatestFix(), takenAt);
      await addPhoto({ ...photo, takenAt, location }, { subject, replacedPhotoId });
      setReplacedPhotoId(null);
      const { qualityIssue } = photo;
      AccessibilityInfo.announceForAccessibility(
        t(qualityIssue ? `scan.camera.tips.${qualityIssue}` : 'scan.camera.photoSaved'),
      );
    } finally {
      await photoFiles.removeTemporary(uri);
    }
  }

  async function takePhoto(preview, layout) {
    haptics.playImpact();
    refreshFix();
    setIsSavingPhoto(true);
    try {
      const takenAt = clock.now();
      await savePhoto(await preview.takePhoto(), (size) => getGuideSquare(size, layout), takenAt);
    } finally {
      setIsSavingPhoto(false);
    }
  }

  async function pickGalleryPhoto() {
    const uri = await gallery.pickPhoto();
    if (!uri) return;
    try {
      setGalleryPhoto({ uri, size: await photoProcessor.readSize(uri) });
    } catch (error) {
      await photoFiles.removeTemporary(uri);
      throw error;
    }
  }

  async function confirmGalleryPhoto(viewport) {
    try {
      await savePhoto(galleryPhoto.uri, (size) => getViewportSquare(size, viewport), null);
    } finally {
      setGalleryPhoto(null);
    }
  }

  async function cancelGalleryPhoto() {
    setGalleryPhoto(null);
    await photoFiles.removeTemporary(galleryPhoto.uri);
  }

  async function submitScan() {
    if (isSubmitted.current) return;
    const location = getScanLocation(photos, getLatestFix());
    await store.actions.createScan({ id: draft.scanId, ...subject, ...location, photos });
    isSubmitted.current = true;
    haptics.playSuccess();
    allowLeaving();
    showResult(navigation, draft.scanId);
    await store.actions.clearDraft('capture');
  }

  const replacedIndex = photos.findIndex(({ id }) => id === replacedPhotoId);
  return {
    subject,
    photos,
    galleryPhoto,
    isBusy,
    isSavingPhoto,
    isRetaking: replacedIndex >= 0,
    /** The slot that the next photo fills. It equals MAX_PHOTOS_PER_SCAN when none is free. */
    targetIndex: replacedIndex >= 0 ? replacedIndex : photos.length,
    hasFreeSlot: replacedIndex >= 0 || photos.length < MAX_PHOTOS_PER_SCAN,
    startRetake: (photo) => setReplacedPhotoId(photo.id),
    cancelRetake: () => setReplacedPhotoId(null),
    takePhoto: (preview, layout) => runTask(() => takePhoto(preview, layout)),
    pickGalleryPhoto: () => runTask(pickGalleryPhoto),
    confirmGalleryPhoto: (viewport) => runTask(() => confirmGalleryPhoto(viewport)),
    cancelGalleryPhoto: () => runTask(cancelGalleryPhoto),
    removePhoto: (photo) => runTask(() => removePhoto(photo)),
    submitScan: () => runTask(submitScan),
  };
}
