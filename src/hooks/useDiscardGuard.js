import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from './useErrorToast';
import { useOverlays } from './useOverlays';

/**
 * Asks before the screen closes while `hasChanges` is true, and awaits `onDiscard` on a yes. Returns
 * `allowLeaving`, to be called after a save and before navigating away.
 */
export function useDiscardGuard(hasChanges, { title, message, cancelLabel, onDiscard } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlays();
  const showError = useErrorToast();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLeavingAllowed.current) {
      const isConfirmed = await requestConfirmation({
        title: title ?? t('common.discard.title'),
        message: message ?? t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: cancelLabel ?? t('common.discard.cancel'),
      });
      if (!isConfirmed) return;
      await onDiscard?.()?.catch(showError);
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
