import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { camera } from './camera';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      return <View testID="camera-view" {...props} />;
    },
  };
});

function renderPreview(props) {
  const ref = createRef();
  render(<camera.Preview ref={ref} {...props} />);
  return ref;
}

test('takes a JPEG without EXIF and resolves to its URI', async () => {
  mockTakePicture.mockResolvedValue({ uri: 'file:///cache/photo.jpg' });
  expect(await renderPreview().current.takePhoto()).toBe('file:///cache/photo.jpg');
  expect(mockTakePicture).toHaveBeenCalledWith(
    expect.objectContaining({ imageType: 'jpg', exif: false }),
  );
});

test('reports a failed capture as an invalid image', async () => {
  mockTakePicture.mockRejectedValue(new Error('Camera unmounted during taking photo process'));
  await expect(renderPreview().current.takePhoto()).rejects.toMatchObject({
    kind: 'invalid_image',
  });
});

test('passes the torch state to the camera', () => {
  renderPreview({ isTorchOn: true });
  expect(screen.getByTestId('camera-view')).toHaveProp('enableTorch', true);
});
