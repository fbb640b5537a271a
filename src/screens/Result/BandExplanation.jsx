import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ConfidenceTag } from '../../components/ConfidenceTag';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../constants/theme';

const BANDS = ['high', 'medium', 'low'];

/** Says in plain words what `band` means, and opens a sheet that compares the three bands. */
export function BandExplanation({ band }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const meaning = t(`result.bands.${band}`);

  return (
    <>
      <Touchable
        aria-label={`${meaning} ${t('result.bands.title')}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        <AppText variant="secondary" color={colors.textMuted} style={styles.meaning}>
          {meaning}
        </AppText>
        <Icon name="help-circle-outline" size={24} color={colors.primary} style={styles.icon} />
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t('result.bands.title')} onClose={() => setIsSheetOpen(false)}>
          <AppText color={colors.textMuted}>{t('result.bands.intro')}</AppText>
          {BANDS.map((name) => (
            <View key={name} style={styles.band}>
              <ConfidenceTag band={name} />
              <AppText>{t(`result.bands.${name}`)}</AppText>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.xs,
  },
  meaning: { flex: 1 },
  icon: { marginHorizontal: spacing.md },
  band: { gap: 6, paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
});
