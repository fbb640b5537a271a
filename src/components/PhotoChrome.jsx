import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MIN_TOUCH_SIZE, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * The controls over a full-screen photo or preview, inside the safe area: a top bar, `centre`, and
 * `children` at the bottom. Touches elsewhere reach the photo.
 */
export function PhotoChrome({
  closeLabel,
  onClose,
  title,
  titleElement,
  action,
  centre,
  children,
}) {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: insets.bottom + spacing.lg,
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.chrome, padding]}>
      <View style={styles.topBar}>
        <IconButton variant="overPhoto" icon="close" label={closeLabel} onPress={onClose} />
        <View style={styles.title}>
          {titleElement ?? (
            <AppText
              role="heading"
              variant="section"
              color={colors.onDark}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </AppText>
          )}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      <View style={styles.centre}>{centre}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chrome: { gap: spacing.md, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  topBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, alignItems: 'center' },
  action: { width: MIN_TOUCH_SIZE },
  centre: { flex: 1, pointerEvents: 'box-none' },
});
