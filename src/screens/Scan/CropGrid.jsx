import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CROPS } from '../../../functions/shared/crops';
import { AppText } from '../../components/AppText';
import { CropIcon } from '../../components/CropIcon';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, radius, shadows, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';

// Above this font scale, a crop's name needs the width of two columns to a row.
const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

export function CropGrid({ value, onChange }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%';

  return (
    <View role="radiogroup" aria-label={t('scan.crop')} style={styles.grid}>
      {CROPS.map((crop) => (
        <Touchable
          key={crop}
          role="radio"
          aria-label={t(`common.crops.${crop}`)}
          aria-checked={crop === value}
          onPress={() => onChange(crop)}
          style={[
            styles.tile,
            { flexBasis, paddingVertical: isCompact ? spacing.xs : spacing.md },
            crop === value && styles.selectedTile,
          ]}
        >
          <CropIcon crop={crop} size={isCompact ? 34 : 56} />
          <AppText variant="bodyStrong">{t(`common.crops.${crop}`)}</AppText>
          {crop === value && (
            <Icon name="checkmark-circle" color={colors.primary} style={styles.checkmark} />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm + 2 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    borderWidth: 2,
    borderColor: colors.cardBorder,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.tintLight },
  checkmark: { position: 'absolute', top: 6, right: 6 },
});
