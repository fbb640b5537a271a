import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const GRANTED_PERMISSION = { granted: true, canAskAgain: true, status: 'granted' };
export const BLOCKED_PERMISSION = { granted: false, canAskAgain: false, status: 'denied' };
export const UNASKED_PERMISSION = { granted: false, canAskAgain: true, status: 'undetermined' };

const SOURCE_SIZE = { width: 3000, height: 4000 };

function FakePreview({ ref, onReady, ...props }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'cache://camera.jpg' }));
  useEffect(() => {
    onReady();
  }, [onReady]);
  return <View testID="camera-preview" {...props} />;
}

/**
 * Returns fakes of the camera, the gallery and the photo processor for `renderApp`. Successive
 * photos get the entries of `qualityIssues`.
 */
export function createCaptureServices({
  permission = GRANTED_PERMISSION,
  qualityIssues = [],
} = {}) {
  const remainingIssues = [...qualityIssues];
  return {
    camera: {
      getPermission: jest.fn(async () => permission),
      requestPermission: jest.fn(async () => GRANTED_PERMISSION),
      Preview: FakePreview,
    },
    gallery: { pickPhoto: jest.fn(async () => 'cache://gallery.jpg') },
    photoProcessor: {
      readSize: jest.fn(async () => SOURCE_SIZE),
      cropSquare: async (uri, getSquare) => ({
        size: getSquare(SOURCE_SIZE).size,
        qualityIssue: remainingIssues.shift() ?? null,
        photoUri: `${uri}#photo`,
        thumbnailUri: `${uri}#thumbnail`,
        qualitySampleUri: `${uri}#sample`,
      }),
    },
  };
}
