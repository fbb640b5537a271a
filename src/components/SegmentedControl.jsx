import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radius, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  onPage: { track: colors.divider, thumb: colors.card, selectedText: tones.success.text },
  overMap: { track: colors.card, thumb: colors.primary, selectedText: colors.onDark },
};

/** Selects one of two or three `options`, each `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange, variant = 'onPage', style }) {
  const { track, thumb, selectedText } = VARIANTS[variant];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: track }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: track },
              isSelected && { backgroundColor: thumb },
            ]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? selectedText : colors.textMuted}
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.button },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: spacing.xs,
    borderRadius: radius.button,
  },
  label: { textAlign: 'center' },
});
