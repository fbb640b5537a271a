import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, radius, spacing } from '../../constants/theme';

/** Covers the app while the account is being deleted. Android's back button does not close it. */
export function DeletionProgress() {
  const { t } = useTranslation();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={() => {}}>
      <View style={styles.backdrop}>
        <View accessible role="alert" aria-busy style={styles.dialog}>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <AppText variant="headline" style={styles.text}>
            {t('settings.deleteAccount.progressTitle')}
          </AppText>
          <AppText color={colors.textMuted} style={styles.text}>
            {t('settings.deleteAccount.progressMessage')}
          </AppText>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.hero,
    backgroundColor: colors.card,
  },
  text: { textAlign: 'center' },
});
