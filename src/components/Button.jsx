import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radius, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: colors.primary, text: colors.onDark },
  secondary: tones.success,
  neutral: tones.neutral,
  white: { background: colors.card, text: colors.primary },
  danger: { background: colors.danger, text: colors.onDark },
  link: { background: 'transparent', text: colors.primary },
  dangerLink: { background: 'transparent', text: colors.danger },
};

export function Button({ label, icon, variant = 'primary', isBusy, disabled, style, ...props }) {
  const { background, text } = VARIANTS[variant];
  const isLink = background === 'transparent';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isLink && styles.link, { backgroundColor: background }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={text} />}
      {icon && !isBusy && <Icon name={icon} color={text} />}
      <AppText variant="bodyStrong" color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
