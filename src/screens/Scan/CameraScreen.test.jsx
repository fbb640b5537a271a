import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  BLOCKED_PERMISSION,
  createCaptureServices,
  GRANTED_PERMISSION,
  UNASKED_PERMISSION,
} from '../../../tests/support/captureServices';
import { renderApp } from '../../../tests/support/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import { Failure } from '../../utils/failures';

const QUEUED_TITLE = 'Queued – will analyse when online';
const STORAGE_FULL_MESSAGE = /your phone is full/;

const getButton = (name) => screen.getByRole('button', { name });
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const listScans = (store) => [...store.getState().scans.values()];
const listDraftPhotoIds = (store) => store.getState().drafts.capture.photos.map(({ id }) => id);

function openCamera({ location, ...captureOptions } = {}) {
  return renderApp({
    services: { ...createCaptureServices(captureOptions), ...(location && { location }) },
    route: ['Camera', { fieldId: null, crop: 'maize', part: 'leaf' }],
  });
}

async function takePhotos(photoCount) {
  for (let index = 0; index < photoCount; index += 1) await press('Take photo');
}

function createLocation(getCurrentPosition) {
  return { getPermission: async () => GRANTED_PERMISSION, getCurrentPosition };
}

const getFreshFix = async () => ({ lat: 7.38, lng: -1.36, timestamp: Date.now() });

describe('photos', () => {
  test('disables Submit until there is a photo', async () => {
    await openCamera();
    expect(getButton('Submit')).toBeDisabled();
  });

  test('asks for a different leaf after the first photo', async () => {
    await openCamera();
    await takePhotos(1);
    expect(screen.getByText('Add a different leaf for a surer result')).toBeOnTheScreen();
  });

  test('takes no fourth photo', async () => {
    const { store } = await openCamera();
    await takePhotos(4);
    expect(listDraftPhotoIds(store)).toHaveLength(3);
  });

  test('a retake replaces the photo in its slot and removes the old files', async () => {
    const { store, services } = await openCamera();
    await takePhotos(3);
    const [firstId, secondId, thirdId] = listDraftPhotoIds(store);
    await press('Photo 2');
    await press('Retake');
    await takePhotos(1);

    expect(listDraftPhotoIds(store)).toEqual([
      firstId,
      expect.not.stringMatching(secondId),
      thirdId,
    ]);
    expect(await services.createPhotoFiles().list()).not.toContain(`${secondId}.jpg`);
  });

  test('removing the only photo leaves no draft and no file', async () => {
    const { store, services } = await openCamera();
    await takePhotos(1);
    await press('Photo 1');
    await press('Remove');

    expect(store.getState().drafts).toEqual({});
    expect(await services.createPhotoFiles().list()).toEqual([]);
  });

  test('names the photo that is too dark', async () => {
    await openCamera({ qualityIssues: [null, 'dark'] });
    await takePhotos(2);
    expect(screen.getByText('Photo 2 looks too dark. Tap it to retake')).toBeOnTheScreen();
  });

  test('reports a photo that a full phone cannot keep, and leaves no file', async () => {
    const { services } = await openCamera();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));
    await takePhotos(1);

    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(await services.createPhotoFiles().list()).toEqual([]);
  });

  test('reports a gallery file that is not an image', async () => {
    const { services } = await openCamera();
    services.photoProcessor.readSize.mockRejectedValue(new Failure('invalid_image', 'corrupt'));
    await press('Choose from gallery');
    expect(screen.getByText(/A photo could not be read/)).toBeOnTheScreen();
  });

  test('zooming a gallery photo twice halves its square', async () => {
    const { store } = await openCamera();
    await press('Choose from gallery');
    await press('Zoom in');
    await press('Zoom in');
    await press('Use this photo');
    expect(store.getState().drafts.capture.photos[0].width).toBe(1500);
  });
});

describe('Submit', () => {
  test('queues the scan and shows its Result', async () => {
    const { store } = await openCamera();
    await takePhotos(2);
    await press('Submit');

    expect(screen.getByText(QUEUED_TITLE)).toBeOnTheScreen();
    expect(listScans(store)).toMatchObject([{ crop: 'maize', status: 'queued', photos: [{}, {}] }]);
    expect(store.getState().drafts).toEqual({});
  });

  test('creates one scan and one Result on a double tap', async () => {
    const { store } = await openCamera();
    await takePhotos(1);
    const submitButton = getButton('Submit');
    await act(async () => {
      fireEvent.press(submitButton);
      fireEvent.press(submitButton);
    });

    expect(listScans(store)).toHaveLength(1);
    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Result']);
  });

  test('keeps the photos when the phone is full', async () => {
    const { services } = await openCamera();
    await takePhotos(1);
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));
    await press('Submit');

    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(getButton('Photo 1')).toBeOnTheScreen();
  });

  test('leaves only the newest Result behind after "Scan another"', async () => {
    const { store } = await openCamera();
    await takePhotos(1);
    await press('Submit');
    await press('Scan another');
    await takePhotos(1);
    await press('Submit');

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'Result', params: { scanId: listScans(store)[1].id } },
    ]);
  });
});

describe('location', () => {
  test('is attached to a camera scan', async () => {
    const { store } = await openCamera({ location: createLocation(getFreshFix) });
    await takePhotos(1);
    await press('Submit');
    expect(listScans(store)).toMatchObject([{ lat: 7.38, lng: -1.36 }]);
  });

  test('does not delay the shutter or Submit', async () => {
    const { store } = await openCamera({ location: createLocation(() => new Promise(() => {})) });
    await takePhotos(1);
    await press('Submit');
    expect(listScans(store)).toMatchObject([{ lat: null, lng: null }]);
  });

  test('is absent from a scan of gallery photos', async () => {
    const { store } = await openCamera({ location: createLocation(getFreshFix) });
    await press('Choose from gallery');
    await press('Use this photo');
    await press('Submit');
    expect(listScans(store)).toMatchObject([{ lat: null, lng: null }]);
  });
});

describe('the camera', () => {
  test('is released in the background and returns on foreground', async () => {
    const { services } = await openCamera();
    await act(async () => services.appState.setIsActive(false));
    expect(screen.queryByTestId('camera-preview')).toBeNull();

    await act(async () => services.appState.setIsActive(true));
    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('is released under another screen', async () => {
    await openCamera();
    await act(async () => navigationRef.navigate('Guide', { crop: 'maize' }));
    expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
  });

  test('turns the torch on', async () => {
    await openCamera();
    await userEvent.press(screen.getByRole('switch', { name: 'Torch' }));
    expect(screen.getByTestId('camera-preview')).toHaveProp('isTorchOn', true);
  });

  test('starts after one permission prompt', async () => {
    const { services } = await openCamera({ permission: UNASKED_PERMISSION });
    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
    expect(services.camera.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('starts once the user returns from allowing it in Settings', async () => {
    const { services } = await openCamera({ permission: BLOCKED_PERMISSION });
    await press('Open Settings');
    await act(async () => services.appState.setIsActive(false));
    services.camera.getPermission.mockResolvedValue(GRANTED_PERMISSION);
    await act(async () => services.appState.setIsActive(true));

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('can be started again after it failed', async () => {
    await openCamera();
    await act(async () => screen.getByTestId('camera-preview').props.onError());
    await press('Try again');
    expect(getButton('Take photo')).toBeEnabled();
  });
});

describe('closing with a photo', () => {
  test('keeps it when the user declines', async () => {
    await openCamera();
    await takePhotos(1);
    await press('Close camera');
    await press('Keep photos');
    expect(getButton('Photo 1')).toBeOnTheScreen();
  });

  test('removes the draft and its files when the user confirms', async () => {
    const { store, services } = await openCamera();
    await takePhotos(1);
    await press('Close camera');
    await press('Discard');

    expect(store.getState().drafts).toEqual({});
    expect(await services.createPhotoFiles().list()).toEqual([]);
  });
});
