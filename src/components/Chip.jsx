import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radius, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** One option of a short list. Pass `role="button"` for a chip that opens a sheet. */
export function Chip({ label, isSelected, leading, trailing, role = 'radio', style, ...props }) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? Boolean(isSelected) : undefined}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {leading}
      <AppText
        numberOfLines={1}
        color={isSelected ? tones.success.text : colors.text}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </AppText>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + 2,
    borderWidth: 1.5,
    borderColor: colors.divider,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  label: { flexShrink: 1, fontWeight: '500' },
  selectedLabel: { fontWeight: '700' },
});
