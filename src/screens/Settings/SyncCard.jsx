import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { colors, spacing } from '../../constants/theme';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormatters } from '../../hooks/useFormatters';
import { useOverlays } from '../../hooks/useOverlays';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useUserStore } from '../../hooks/useUserStore';
import { countPending } from '../../store/pending';
import { getSyncState, listFailedItems } from '../../store/selectors/syncStatus';
import { FailedItems } from './FailedItems';

const SYNC_STATE_STYLES = {
  offline: { icon: 'cloud-offline', tone: 'info' },
  syncing: { icon: 'sync', tone: 'info' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  waiting: { icon: 'cloud-upload', tone: 'info' },
  unchecked: { icon: 'cloud', tone: 'neutral' },
  synced: { icon: 'cloud-done', tone: 'success' },
};

function Fact({ label, value }) {
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.fact}>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="secondaryStrong">{value}</AppText>
    </View>
  );
}

export function SyncCard() {
  const { t } = useTranslation();
  const { store, sync } = useSession();
  const { formatDayAndTime, formatNumber } = useFormatters();
  const { showToast } = useOverlays();
  const showError = useErrorToast();
  const today = useToday();
  const state = useUserStore((currentState) => currentState);

  const pending = countPending(state);
  const syncState = getSyncState(state.sync, pending);
  const failedItems = listFailedItems(state);
  const { lastSyncedAt } = state.sync;

  async function syncNow() {
    try {
      await store.actions.retryFailedItems();
      await sync.syncNow();
      showToast(
        store.getState().sync.isOnline
          ? { message: t('settings.sync.started'), icon: 'sync' }
          : { message: t('settings.sync.stillOffline'), icon: 'cloud-offline' },
      );
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <IconTile size={40} {...SYNC_STATE_STYLES[syncState]} />
        <AppText
          role="heading"
          variant="bodyStrong"
          accessibilityLiveRegion="polite"
          style={styles.statusText}
        >
          {t(`settings.sync.states.${syncState}`)}
        </AppText>
      </View>
      <View style={styles.facts}>
        <Fact
          label={t('settings.sync.lastSync')}
          value={lastSyncedAt ? formatDayAndTime(lastSyncedAt, today) : t('settings.sync.never')}
        />
        <Fact
          label={t('settings.sync.pendingUploads')}
          value={formatNumber(pending.scanCount + pending.otherCount)}
        />
      </View>
      {failedItems.length > 0 && <FailedItems items={failedItems} />}
      <Button
        variant="secondary"
        icon="sync"
        label={t('settings.sync.syncNow')}
        onPress={syncNow}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusText: { flex: 1 },
  facts: { gap: 6, paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
