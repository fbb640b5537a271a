import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Tag } from '../../components/Tag';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { useAreaFormat } from '../../hooks/useAreaFormat';

/**
 * The live area, which is `null` while the outline crosses itself, and the number of points. Until
 * there is a point it offers `onSquare`, if given. The row keeps one height, so the map stays still.
 */
export function AreaRow({ areaM2, unit, pointCount, onSquare, onClear }) {
  const { t } = useTranslation();
  const { value, suffix } = useAreaFormat(unit).getAreaParts(areaM2 ?? 0);

  return (
    <View style={styles.row}>
      <AppText variant="title" maxFontSizeMultiplier={1.4} style={styles.area}>
        {areaM2 === null ? '–' : value}{' '}
        <AppText variant="section" color={colors.textSecondary} maxFontSizeMultiplier={1.4}>
          {suffix}
        </AppText>
      </AppText>
      {pointCount === 0 && onSquare && (
        <Chip
          role="button"
          label={t('fields.square.action')}
          leading={<Icon name="square-outline" size={18} color={colors.primary} />}
          onPress={onSquare}
          style={styles.squareButton}
        />
      )}
      {pointCount > 0 && (
        <>
          <Tag label={t('fields.pointCount', { count: pointCount })} style={styles.tag} />
          {onClear && (
            <IconButton
              icon="trash-outline"
              label={t('fields.clear')}
              onPress={onClear}
              style={styles.clearButton}
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  area: { flexGrow: 1, flexShrink: 1, minWidth: 84 },
  squareButton: { flexShrink: 1, paddingHorizontal: spacing.md },
  tag: { alignSelf: 'center' },
  clearButton: { marginRight: -spacing.sm },
});
