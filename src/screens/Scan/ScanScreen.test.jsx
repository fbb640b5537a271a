import { act, screen, userEvent } from '@testing-library/react-native';
import { BLOCKED_PERMISSION, createCaptureServices } from '../../../tests/support/captureServices';
import { buildFarm, buildField, buildScan } from '../../../tests/support/factories';
import { renderApp } from '../../../tests/support/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const farm = buildFarm();
const cocoaField = buildField({ farmId: farm.id, name: 'Old cocoa', crop: 'cocoa' });
const DRAFT = {
  scanId: 'draft-scan',
  fieldId: null,
  crop: 'tomato',
  part: 'fruit',
  photos: [{ id: 'photo-1', localUri: 'photo-1.jpg', takenAt: null, location: null }],
};

const getRadio = (name) => screen.getByRole('radio', { name });
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

function openScanTab({ params, scans = [], permission } = {}) {
  return renderApp({
    records: { farms: [farm], fields: [cocoaField], scans },
    services: createCaptureServices({ permission }),
    route: ['Tabs', { screen: 'Scan', params }],
  });
}

async function openScanTabWithDraft(options) {
  const app = await openScanTab(options);
  await act(() => app.store.actions.saveDraft('capture', DRAFT));
  return app;
}

test('selects the crop of the chosen field', async () => {
  await openScanTab();
  await press('Field, No field');
  await userEvent.press(getRadio(/Old cocoa/));
  expect(getRadio('Cocoa')).toBeChecked();
});

test('opens the camera for the field that another screen passed', async () => {
  await openScanTab({ params: { fieldId: cocoaField.id } });
  await userEvent.press(getRadio('Pod'));
  await press('Open camera');
  expect(navigationRef.getCurrentRoute().params).toEqual({
    fieldId: cocoaField.id,
    crop: 'cocoa',
    part: 'pod',
  });
});

test('drops a chosen field that is deleted', async () => {
  const { store } = await openScanTab({ params: { fieldId: cocoaField.id } });
  await act(() => store.actions.deleteField(cocoaField.id));
  await press('Open camera');
  expect(navigationRef.getCurrentRoute().params.fieldId).toBeNull();
});

test('starts on the crop of the newest scan', async () => {
  const scans = [buildScan({ crop: 'cassava', capturedAt: 2 }), buildScan({ capturedAt: 1 })];
  await openScanTab({ scans });
  expect(getRadio('Cassava')).toBeChecked();
});

test('warns before a photo of a part that no engine checks', async () => {
  await openScanTab();
  await userEvent.press(getRadio('Fruit'));
  expect(screen.getByText(/the camera cannot check this part/i)).toBeOnTheScreen();
});

test('opens Settings when the camera is denied', async () => {
  const { services } = await openScanTab({ permission: BLOCKED_PERMISSION });
  await press('Open Settings');
  expect(services.links.openSettings).toHaveBeenCalled();
});

test('offers a new prompt when the phone still allows one', async () => {
  await openScanTab({ permission: { ...BLOCKED_PERMISSION, canAskAgain: true } });
  await press('Allow camera');
  expect(screen.getByRole('button', { name: 'Open camera' })).toBeOnTheScreen();
});

test('submits a gallery photo when the camera is denied', async () => {
  const { store } = await openScanTab({ permission: BLOCKED_PERMISSION });
  await press('Choose from gallery');
  await press('Use this photo');
  await press('Submit');
  expect(store.getState().scans.size).toBe(1);
});

describe('with an unfinished capture', () => {
  test('continues it with its own crop and part', async () => {
    await openScanTabWithDraft();
    await press('Open camera');
    await press('Continue that scan');
    expect(screen.getByRole('heading', { name: 'Tomato fruit' })).toBeOnTheScreen();
  });

  test('discards it to start the chosen scan', async () => {
    const { store } = await openScanTabWithDraft();
    await press('Open camera');
    await press('Discard it and start again');

    expect(screen.getByRole('heading', { name: 'Maize leaf' })).toBeOnTheScreen();
    expect(store.getState().drafts).toEqual({});
  });

  test('ignores a stored draft that is malformed', async () => {
    const { store } = await openScanTab();
    await act(() => store.actions.saveDraft('capture', { ...DRAFT, photos: null }));
    expect(screen.queryByText('Unfinished scan')).toBeNull();
  });

  test('does not offer one that has already become a scan', async () => {
    await openScanTabWithDraft({ scans: [buildScan({ id: DRAFT.scanId })] });
    expect(screen.queryByText('Unfinished scan')).toBeNull();
  });
});
