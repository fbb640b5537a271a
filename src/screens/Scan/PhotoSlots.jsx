import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_PHOTOS_PER_SCAN } from '../../../functions/shared/limits';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ScanPhoto } from '../../components/ScanPhoto';
import { Touchable } from '../../components/Touchable';
import { colors, radius, spacing, tones } from '../../constants/theme';

const SLOT_SIZE = 58;
const SLOT_INDEXES = Array.from({ length: MAX_PHOTOS_PER_SCAN }, (_, index) => index);

function QualityWarning({ photos }) {
  const { t } = useTranslation();
  const index = photos.findIndex((photo) => photo.qualityIssue);
  if (index < 0) return null;
  return (
    <View style={styles.warning}>
      <Icon name="alert-circle" size={16} color={tones.warning.text} />
      <AppText
        variant="tag"
        color={tones.warning.text}
        maxFontSizeMultiplier={1.3}
        style={styles.warningText}
      >
        {t(`scan.camera.warnings.${photos[index].qualityIssue}`, { number: index + 1 })}
      </AppText>
    </View>
  );
}

/** The photos of `capture` and its free slots, under the warning about the first poor photo. */
export function PhotoSlots({ capture, onOpenPhoto }) {
  const { t } = useTranslation();
  const { photos, subject, targetIndex, isRetaking, isSavingPhoto } = capture;

  function renderSlot(index) {
    const photo = photos[index];
    const isTarget = index === targetIndex;
    if (isTarget && isSavingPhoto) {
      return (
        <View key={index} style={styles.slot}>
          <ActivityIndicator aria-label={t('scan.camera.saving')} color={colors.onDark} />
        </View>
      );
    }
    if (!photo) {
      return (
        <View key={index} aria-hidden style={[styles.slot, styles.freeSlot]}>
          <AppText variant="bodyStrong" color={colors.onDark} allowFontScaling={false}>
            {index + 1}
          </AppText>
        </View>
      );
    }
    return (
      <Touchable
        key={index}
        aria-label={t('scan.photoNumber', { number: index + 1 })}
        onPress={() => onOpenPhoto(photo)}
        style={[styles.slot, photo.qualityIssue && styles.poorSlot]}
      >
        <ScanPhoto isThumbnail photo={photo} crop={subject.crop} style={styles.photo} />
        {isTarget && (
          <View style={[styles.photo, styles.retakeCover]}>
            <Icon name="refresh" size={24} color={colors.onDark} />
          </View>
        )}
        {photo.qualityIssue && !isTarget && (
          <View style={styles.badge}>
            <Icon name="alert" size={14} color={colors.dark} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.container}>
      {!isRetaking && <QualityWarning photos={photos} />}
      <View style={styles.slots}>{SLOT_INDEXES.map(renderSlot)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md },
  slots: { flexDirection: 'row', gap: spacing.md },
  slot: {
    width: SLOT_SIZE,
    height: SLOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onDark,
    borderRadius: radius.button,
  },
  freeSlot: { borderStyle: 'dashed', borderWidth: 1.5, backgroundColor: colors.photoShade },
  poorSlot: { borderColor: colors.warningBorder },
  photo: { position: 'absolute', inset: 0, borderRadius: radius.input },
  retakeCover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.warningBorder,
  },
  warning: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: tones.warning.background,
  },
  warningText: { flexShrink: 1 },
});
