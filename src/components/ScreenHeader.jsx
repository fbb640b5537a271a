import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A tab's large title, or with `onBack` the compact title of a pushed screen. */
export function ScreenHeader({ title, subtitle, onBack, action }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, onBack && styles.compactHeader]}>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={onBack ? 'section' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={onBack ? 1 : 2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  compactHeader: { gap: 0, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  titles: { flex: 1 },
});
