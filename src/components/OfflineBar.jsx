import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { spacing, tones } from '../constants/theme';
import { useUserStore } from '../hooks/useUserStore';
import { countPending } from '../store/pending';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The no-signal bar, with the number of scans and changes that wait for a connection. */
export function OfflineBar() {
  const { t } = useTranslation();
  const pending = useUserStore(
    useShallow((state) => (state.sync.isOnline ? null : countPending(state))),
  );
  if (!pending) return null;

  const { scanCount, otherCount } = pending;
  const parts = [t('common.noSignal')];
  if (otherCount > 0) parts.push(t('common.itemsWaiting', { count: scanCount + otherCount }));
  else if (scanCount > 0) parts.push(t('common.scansWaiting', { count: scanCount }));

  return (
    <View style={styles.bar}>
      <Icon name="cloud-offline" size={18} color={tones.info.text} />
      <AppText
        variant="secondary"
        color={tones.info.text}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {parts.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: tones.info.background,
  },
  text: { flexShrink: 1, fontWeight: '500' },
});
