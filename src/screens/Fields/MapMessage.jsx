import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { colors, radius, shadows, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** A line of text over the map: a quiet hint, or with `tone` a notice. Taps pass through it. */
export function MapMessage({ text, tone, icon, top }) {
  // The notice announces its own text.
  useAnnouncement(tone ? null : text);
  return (
    <View style={[styles.container, { top }]}>
      {tone ? (
        <Notice
          role="alert"
          text={text}
          tone={tone}
          icon={icon}
          maxFontSizeMultiplier={1.4}
          style={styles.notice}
        />
      ) : (
        <View style={styles.hint}>
          <AppText
            variant="secondary"
            color={colors.onDark}
            maxFontSizeMultiplier={1.4}
            style={styles.hintText}
          >
            {text}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'none' },
  notice: { boxShadow: shadows.raised },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.button,
    backgroundColor: colors.mapHint,
  },
  hintText: { textAlign: 'center', fontWeight: '500' },
});
