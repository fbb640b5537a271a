import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { colors, radius, spacing } from '../../constants/theme';

const SHUTTER_SIZE = 76;
// Above this scale the shutter leaves the centre, so that the label of Submit stays on one line.
const MAX_CENTRED_FONT_SCALE = 1.15;

/** The gallery button, the shutter and Submit. During a retake, Cancel replaces Submit. */
export function CameraControls({ capture, isCameraReady, onShutter }) {
  const { t } = useTranslation();
  const { photos, hasFreeSlot, isBusy, isRetaking } = capture;
  const { fontScale } = useWindowDimensions();
  const canAddPhoto = hasFreeSlot && !isBusy;

  return (
    <View style={styles.row}>
      <View style={fontScale <= MAX_CENTRED_FONT_SCALE && styles.gallerySide}>
        <IconButton
          variant="overPhoto"
          icon="images-outline"
          label={t('scan.chooseFromGallery')}
          disabled={!canAddPhoto}
          onPress={capture.pickGalleryPhoto}
          style={styles.gallery}
        />
      </View>
      <Touchable
        aria-label={t('scan.camera.shutter')}
        disabled={!canAddPhoto || !isCameraReady}
        onPress={onShutter}
        style={styles.shutter}
      >
        <View style={styles.shutterDisc} />
      </Touchable>
      <View style={styles.submitSide}>
        {isRetaking ? (
          <Button
            variant="neutral"
            label={t('common.cancel')}
            onPress={capture.cancelRetake}
            style={styles.submit}
          />
        ) : (
          <Button
            label={t('scan.camera.submit')}
            disabled={photos.length === 0 || isBusy}
            onPress={capture.submitScan}
            style={styles.submit}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  gallerySide: { flex: 1, alignItems: 'center' },
  gallery: { backgroundColor: colors.onDarkFaint },
  submitSide: { flex: 1 },
  submit: { paddingHorizontal: spacing.sm },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.onDark,
    borderRadius: radius.pill,
  },
  shutterDisc: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.onDark },
});
