import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../constants/theme';
import { OfflineBar } from './OfflineBar';
import { ScreenHeader } from './ScreenHeader';

/** The padding of a screen's content. Its bottom clears the tab bar's raised Scan button. */
export const CONTENT_PADDING = {
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xl + spacing.sm,
};

/** The bar that is pinned below a screen's content. */
export function ScreenFooter({ bottomInset, children }) {
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{children}</View>
  );
}

/**
 * Owns the safe area, the no-signal bar, the header, scrolling and the keyboard. `footer` is pinned
 * below the content. A screen with its own list sets `isScrollable={false}` and gives the list
 * `CONTENT_PADDING`. The remaining props go to `ScreenHeader`.
 */
export function Screen({ isScrollable = true, scrollRef, footer, children, ...headerProps }) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <OfflineBar />
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? (
        <ScreenFooter bottomInset={bottomInset}>{footer}</ScreenFooter>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { ...CONTENT_PADDING, flexGrow: 1, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});
