import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MIN_TOUCH_SIZE, radius, shadows, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;

/** A short message at the top of the screen, clear of the keyboard and the treatment banner. */
export function Toast({ toast, onDismiss }) {
  const insets = useSafeAreaInsets();
  const { message, icon = 'checkmark-circle', isError, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.action || toast.isError;
    const timer = setTimeout(onDismiss, isLong ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[styles.toast, isError && styles.error, { top: insets.top + spacing.sm }]}
    >
      <View style={styles.message}>
        <Icon name={isError ? 'alert-circle' : icon} color={colors.onDark} />
        <AppText color={colors.onDark} style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <AppText variant="bodyStrong" color={colors.tint}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.dark,
    boxShadow: shadows.raised,
    // Taps outside the action reach the header buttons underneath.
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: colors.danger },
  message: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
