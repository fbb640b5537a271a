import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getSubject } from '../utils/scanSubject';
import { useCaptureDraft } from './useCaptureDraft';
import { useExclusiveTask } from './useExclusiveTask';
import { useFormatters } from './useFormatters';
import { useOverlays } from './useOverlays';

/**
 * Returns a function that opens the camera for `{ fieldId, crop, part, startsWithGallery? }`. With
 * an unfinished capture, it first asks whether to continue that one or to discard it.
 */
export function useCameraLauncher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlays();
  const { getScanSubject } = useFormatters();
  const { draft, discardDraft } = useCaptureDraft();
  const [runTask] = useExclusiveTask();

  async function openCamera(params) {
    if (!draft) return navigation.navigate('Camera', params);

    const answer = await requestConfirmation({
      icon: 'images-outline',
      isDestructive: false,
      title: t('scan.draft.conflictTitle'),
      message: t('scan.draft.conflictMessage', {
        subject: getScanSubject(draft),
        count: draft.photos.length,
      }),
      confirmLabel: t('scan.draft.continueThat'),
      alternativeLabel: t('scan.draft.startNew'),
    });
    if (answer === 'alternative') {
      await discardDraft();
      navigation.navigate('Camera', params);
    } else if (answer) {
      navigation.navigate('Camera', getSubject(draft));
    }
  }

  return (params) => runTask(() => openCamera(params));
}
