import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radius, shadows } from '../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { color: colors.text, surface: null },
  primary: { color: colors.onDark, surface: { backgroundColor: colors.primary } },
  tinted: { color: colors.primary, surface: { backgroundColor: colors.tint } },
  overPhoto: { color: colors.onDark, surface: { backgroundColor: colors.scrim } },
  overMap: {
    color: colors.text,
    surface: { backgroundColor: colors.card, boxShadow: shadows.raised },
  },
};

export function IconButton({ icon, label, variant = 'plain', style, ...props }) {
  const { color, surface } = VARIANTS[variant];
  return (
    <Touchable aria-label={label} style={[styles.button, surface, style]} {...props}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
