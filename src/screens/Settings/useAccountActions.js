import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useOverlays } from '../../hooks/useOverlays';
import { useSession, useSessionManager } from '../../hooks/useSession';
import { countPending } from '../../store/pending';

const PENDING_COUNT_NAMES = ['scanCount', 'otherCount', 'failedCount', 'draftCount'];

/** Sign-out and account deletion, each behind a confirmation. `onExport` opens the export. */
export function useAccountActions({ onExport }) {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { store } = useSession();
  const { requestConfirmation, showToast } = useOverlays();
  const showError = useErrorToast();
  const [isDeleting, setIsDeleting] = useState(false);

  function describePending() {
    const pending = countPending(store.getState());
    if (pending.total === 0) return t('settings.signOut.nothingPending');
    const lines = PENDING_COUNT_NAMES.filter((name) => pending[name] > 0).map(
      (name) => `• ${t(`settings.signOut.${name}`, { count: pending[name] })}`,
    );
    return t('settings.signOut.pending', { items: lines.join('\n') });
  }

  async function signOut() {
    const isConfirmed = await requestConfirmation({
      icon: 'log-out-outline',
      isDestructive: false,
      title: t('settings.signOut.title'),
      message: describePending(),
      confirmLabel: t('settings.signOut.action'),
    });
    if (isConfirmed) await sessionManager.signOut().catch(showError);
  }

  async function deleteAccount() {
    if (!store.getState().sync.isOnline) {
      showToast({ isError: true, message: t('settings.deleteAccount.needsSignal') });
      return;
    }
    const answer = await requestConfirmation({
      title: t('settings.deleteAccount.title'),
      message: t('settings.deleteAccount.message'),
      confirmLabel: t('settings.deleteAccount.confirm'),
      alternativeLabel: t('settings.deleteAccount.exportFirst'),
    });
    if (answer === 'alternative') onExport();
    if (answer !== true) return;

    setIsDeleting(true);
    try {
      await sessionManager.deleteAccount();
      showToast({ message: t('settings.deleteAccount.done') });
    } catch (error) {
      setIsDeleting(false);
      showError(error);
    }
  }

  return { signOut, deleteAccount, isDeleting };
}
