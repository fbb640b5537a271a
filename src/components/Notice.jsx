import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A tinted message that stays on the screen. With `role="alert"` it is also announced. */
export function Notice({
  text,
  tone = 'info',
  icon = 'information-circle',
  maxFontSizeMultiplier = 2,
  style,
  ...viewProps
}) {
  const { background, text: color } = tones[tone];
  useAnnouncement(viewProps.role === 'alert' ? text : null);
  return (
    <View style={[styles.notice, { backgroundColor: background }, style]} {...viewProps}>
      <Icon name={icon} color={color} />
      <AppText
        variant="secondary"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
  text: { flex: 1, fontWeight: '500' },
});
