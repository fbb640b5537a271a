import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { LightStatusBar } from '../../components/LightStatusBar';
import { colors } from '../../constants/theme';
import { getCameraLayout } from '../../utils/framing';
import { PhotoPositioner } from './PhotoPositioner';
import { useCameraPermission } from './useCameraPermission';
import { useCapture } from './useCapture';
import { Viewfinder } from './Viewfinder';

export function CameraScreen({ navigation, route }) {
  const layout = getCameraLayout(useSafeAreaFrame(), useSafeAreaInsets());
  const [permission, requestPermission] = useCameraPermission();
  const capture = useCapture(route.params, { isCameraAllowed: Boolean(permission?.granted) });
  const [hasPrompted, setHasPrompted] = useState(false);

  const shouldPrompt = permission?.status === 'undetermined' && !hasPrompted;
  useEffect(() => {
    if (shouldPrompt) requestPermission().then(() => setHasPrompted(true));
  }, [shouldPrompt, requestPermission]);

  const { startsWithGallery } = route.params;
  const pickGalleryPhoto = useEffectEvent(capture.pickGalleryPhoto);
  useEffect(() => {
    if (startsWithGallery) pickGalleryPhoto();
  }, [startsWithGallery]);

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      {capture.galleryPhoto ? (
        <PhotoPositioner
          photo={capture.galleryPhoto}
          guide={layout.guide}
          isBusy={capture.isBusy}
          onConfirm={capture.confirmGalleryPhoto}
          onCancel={capture.cancelGalleryPhoto}
        />
      ) : (
        <Viewfinder
          capture={capture}
          layout={layout}
          permission={shouldPrompt ? null : permission}
          onRequestPermission={requestPermission}
          onClose={() => navigation.goBack()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.dark },
});
