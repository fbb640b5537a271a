import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { colors, spacing } from '../../constants/theme';

export function LoadingScreen() {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <Logo size={96} />
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
