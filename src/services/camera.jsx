import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Failure } from '../utils/failures';

// The photo is cropped and encoded again, so this first encoding loses as little as is practical.
const PICTURE_OPTIONS = { imageType: 'jpg', quality: 0.95, exif: false };

/**
 * The rear camera's preview, cover-cropped to `style`. It holds the camera while it is mounted.
 * After `onReady`, `ref.takePhoto()` resolves to the URI of a temporary file.
 */
function Preview({ ref, isTorchOn, onReady, onError, style }) {
  const viewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      try {
        return (await viewRef.current.takePictureAsync(PICTURE_OPTIONS)).uri;
      } catch (cause) {
        throw new Failure('invalid_image', 'takePictureAsync failed', { cause });
      }
    },
  }));

  // Without `ratio`, Android fills the view as iOS does; with it, Android letterboxes.
  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

/** The phone's camera. A permission is `{ granted, canAskAgain, status }`. */
export const camera = {
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
  Preview,
};
