import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { PhotoChrome } from '../../components/PhotoChrome';
import { ScanPhoto } from '../../components/ScanPhoto';
import { ZoomablePhoto } from '../../components/ZoomablePhoto';
import { colors, spacing } from '../../constants/theme';
import { CENTRED_VIEWPORT } from '../../utils/framing';

/** The photo `index` of `scan` on the full screen, where it can be pinched and dragged. */
export function PhotoViewer({ scan, index, onChangeIndex, onClose }) {
  const { t } = useTranslation();
  const { width, height } = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const viewport = useSharedValue(CENTRED_VIEWPORT);
  const { photos, crop } = scan;
  const photo = photos[index];
  const title = t('result.photo', { number: index + 1, total: photos.length });

  function renderStepButton(icon, label, targetIndex) {
    return (
      <IconButton
        variant="overPhoto"
        icon={icon}
        label={label}
        disabled={!photos[targetIndex]}
        onPress={() => {
          viewport.set(CENTRED_VIEWPORT);
          onChangeIndex(targetIndex);
        }}
        style={styles.stepButton}
      />
    );
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <ZoomablePhoto
          photoSize={{ width: photo.width, height: photo.height }}
          frame={{ left: 0, top: (height - width) / 2, width }}
          viewport={viewport}
        >
          <ScanPhoto photo={photo} crop={crop} label={title} style={StyleSheet.absoluteFill} />
        </ZoomablePhoto>
        <PhotoChrome closeLabel={t('common.close')} onClose={onClose} title={title}>
          {photos.length > 1 && (
            <View style={styles.stepButtons}>
              {renderStepButton('chevron-back', t('result.previousPhoto'), index - 1)}
              {renderStepButton('chevron-forward', t('result.nextPhoto'), index + 1)}
            </View>
          )}
        </PhotoChrome>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.dark },
  stepButtons: { flexDirection: 'row', alignSelf: 'center', gap: spacing.xl },
  stepButton: { backgroundColor: colors.onDarkFaint },
});
