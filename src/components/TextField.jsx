import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radius, spacing, typography } from '../constants/theme';
import { FormField } from './FormField';

/** A labelled text input. `isLabelHidden` leaves the label to screen readers. */
export function TextField({ label, isLabelHidden, error, hint, style, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={isLabelHidden ? null : label} error={error} hint={hint} style={style}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
        {...inputProps}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    padding: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 128, maxHeight: 240, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
