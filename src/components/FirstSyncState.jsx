import { useTranslation } from 'react-i18next';
import { useUserStore } from '../hooks/useUserStore';
import { EmptyState } from './EmptyState';

/** Shows a loading state in place of an empty list's `children` during a phone's first pull. */
export function FirstSyncState({ children }) {
  const { t } = useTranslation();
  const isLoading = useUserStore(
    ({ sync }) => sync.isOnline && sync.isSyncing && !sync.hasPulled && sync.lastSyncedAt === null,
  );
  if (!isLoading) return children;
  return (
    <EmptyState
      icon="cloud-download-outline"
      tone="info"
      title={t('common.firstSync.title')}
      message={t('common.firstSync.message')}
    />
  );
}
