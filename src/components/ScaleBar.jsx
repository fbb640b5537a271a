import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { useFormatters } from '../hooks/useFormatters';
import { getScaleBar } from '../utils/geometry/viewport';
import { AppText } from './AppText';

const MAX_BAR_WIDTH = 72;

/** Shows a round distance at the scale of `camera`. */
export function ScaleBar({ camera, style }) {
  const { formatNumber } = useFormatters();
  const { distanceM, width } = getScaleBar(camera, MAX_BAR_WIDTH);
  const label =
    distanceM < 1000
      ? `${formatNumber(distanceM, distanceM < 1 ? 1 : 0)} m`
      : `${formatNumber(distanceM / 1000)} km`;
  return (
    <View style={[styles.scale, style]}>
      <AppText variant="caption" color={colors.onDark} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: spacing.sm,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.onDark },
});
