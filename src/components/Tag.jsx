import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A pill in one of the theme's `tones`. `leading` replaces `icon` with any element. */
export function Tag({ label, tone = 'neutral', icon, leading, style }) {
  const { background, text } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: background }, style]}>
      {icon ? <Icon name={icon} size={14} color={text} /> : leading}
      <AppText variant="tag" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
