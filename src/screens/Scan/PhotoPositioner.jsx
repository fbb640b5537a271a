import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PhotoChrome } from '../../components/PhotoChrome';
import { ZoomablePhoto } from '../../components/ZoomablePhoto';
import { colors, spacing } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { CENTRED_VIEWPORT, moveViewport } from '../../utils/framing';
import { FramingGuide } from './FramingGuide';

const ZOOM_STEP = Math.SQRT2;

/** Lets the user choose the square of a gallery `photo`, `{ uri, size }`, that is analysed. */
export function PhotoPositioner({ photo, guide, isBusy, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { backButton } = useServices();
  const viewport = useSharedValue(CENTRED_VIEWPORT);

  useEffect(() => backButton.subscribe(onCancel), [backButton, onCancel]);

  function renderZoomButton(icon, label, scale) {
    return (
      <IconButton
        variant="overPhoto"
        icon={icon}
        label={label}
        onPress={() => viewport.set(moveViewport(viewport.get(), photo.size, { scale }))}
        style={styles.zoomButton}
      />
    );
  }

  return (
    <>
      <ZoomablePhoto photoSize={photo.size} frame={guide} viewport={viewport}>
        <Image source={{ uri: photo.uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      </ZoomablePhoto>
      <FramingGuide guide={guide} hint={t('scan.position.hint')} />
      <PhotoChrome
        closeLabel={t('common.cancel')}
        onClose={onCancel}
        title={t('scan.position.title')}
      >
        <View style={styles.zoomButtons}>
          {renderZoomButton('remove', t('scan.position.zoomOut'), 1 / ZOOM_STEP)}
          {renderZoomButton('add', t('scan.position.zoomIn'), ZOOM_STEP)}
        </View>
        <Button
          icon="checkmark"
          label={t('scan.position.use')}
          isBusy={isBusy}
          onPress={() => onConfirm(viewport.get())}
        />
      </PhotoChrome>
    </>
  );
}

const styles = StyleSheet.create({
  zoomButtons: { flexDirection: 'row', alignSelf: 'center', gap: spacing.xl, marginBottom: 28 },
  zoomButton: { backgroundColor: colors.onDarkFaint },
});
