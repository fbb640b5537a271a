import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, spacing } from '../constants/theme';
import { EmptyState } from './EmptyState';

export function ErrorScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="construct-outline"
          tone="warning"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, padding: spacing.lg },
});
