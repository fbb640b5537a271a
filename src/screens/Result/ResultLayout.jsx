import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { ScreenFooter } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { TreatmentBanner } from '../../components/TreatmentBanner';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { PhotoPager } from './PhotoPager';

const PHOTO_HEIGHT = 236;
const COMPACT_PHOTO_HEIGHT = 168;
const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.sm;

/**
 * The frame of Result: the photos scroll away under a bar that then turns solid, and the treatment
 * banner is pinned with `pinnedActions`.
 */
export function ResultLayout({ scan, onBack, onDelete, onScanAnother, pinnedActions, children }) {
  const { t } = useTranslation();
  const { getScanTitle } = useFormatters();
  const insets = useSafeAreaInsets();
  const photoHeight = useIsCompact() ? COMPACT_PHOTO_HEIGHT : PHOTO_HEIGHT;
  const [isBarSolid, setIsBarSolid] = useState(false);
  const buttonVariant = isBarSolid ? 'plain' : 'overPhoto';

  return (
    <View style={styles.screen}>
      {!isBarSolid && <LightStatusBar />}
      <View
        style={[styles.bar, isBarSolid && styles.solidBar, { paddingTop: insets.top + spacing.sm }]}
      >
        <IconButton
          variant={buttonVariant}
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack}
        />
        {isBarSolid ? (
          <>
            <AppText
              variant="bodyStrong"
              numberOfLines={2}
              maxFontSizeMultiplier={1.2}
              style={styles.barTitle}
            >
              {getScanTitle(scan)}
            </AppText>
            <IconButton
              icon="camera-outline"
              label={t('result.scanAnother')}
              onPress={onScanAnother}
            />
          </>
        ) : (
          <Touchable
            aria-label={t('result.scanAnother')}
            onPress={onScanAnother}
            style={styles.scanAnother}
          >
            <Icon name="camera-outline" size={22} color={colors.onDark} />
            <AppText variant="secondaryStrong" color={colors.onDark} maxFontSizeMultiplier={1.2}>
              {t('result.scanAnother')}
            </AppText>
          </Touchable>
        )}
        <IconButton
          variant={buttonVariant}
          icon="trash-outline"
          label={t('result.delete.button')}
          onPress={onDelete}
        />
      </View>
      <ScrollView
        // Otherwise it takes the first tap on an option after a search in the field picker.
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsBarSolid(nativeEvent.contentOffset.y > photoHeight - radius.hero - BAR_HEIGHT)
        }
      >
        <PhotoPager scan={scan} height={insets.top + photoHeight} />
        <View style={styles.content}>{children}</View>
      </ScrollView>
      <ScreenFooter bottomInset={insets.bottom}>
        <TreatmentBanner />
        {pinnedActions}
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  solidBar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
    pointerEvents: 'auto',
  },
  barTitle: { flex: 1 },
  scanAnother: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginLeft: 'auto',
    marginRight: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  content: {
    gap: spacing.md,
    marginTop: -radius.hero,
    padding: spacing.lg,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.page,
  },
});
