import { Text } from 'react-native';
import { colors, typography } from '../constants/theme';

const SECONDARY_VARIANTS = ['secondary', 'caption'];

/** Text in one of the theme's `typography` variants. */
export function AppText({ variant = 'body', color, style, ...textProps }) {
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: color ?? defaultColor }, style]}
      {...textProps}
    />
  );
}
