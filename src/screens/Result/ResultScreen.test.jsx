import { act, screen, userEvent } from '@testing-library/react-native';
import { createCaptureServices } from '../../../tests/support/captureServices';
import {
  buildDoneScan,
  buildFarm,
  buildField,
  buildFinding,
  buildNote,
  buildScan,
} from '../../../tests/support/factories';
import { renderApp } from '../../../tests/support/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const BANNER = 'Confirm with local agronomy advice before chemical or costly treatment';
const NOW = new Date(2027, 0, 10, 12).getTime();

const farm = buildFarm();
const northField = buildField({ farmId: farm.id });
const southField = buildField({ farmId: farm.id, name: 'South maize' });

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const listSpokenLines = (services) => services.speech.speak.mock.calls.map(([line]) => line);

function buildUnclearScan(unclearReason, values) {
  return buildDoneScan({ outcome: 'unclear', band: null, findings: [], unclearReason, ...values });
}

function openResult(scan, { notes = [] } = {}) {
  return renderApp({
    records: { farms: [farm], fields: [northField, southField], scans: [scan], notes },
    services: {
      ...createCaptureServices(),
      clock: { now: () => NOW },
      sharing: { shareText: jest.fn(async () => {}), sharePhoto: jest.fn(async () => {}) },
    },
    route: ['Result', { scanId: scan.id }],
  });
}

test.each([
  ['Queued – will analyse when online', buildScan()],
  ['This scan was not checked', buildScan({ status: 'failed', failureReason: 'analysis_error' })],
  ['Leaf blight', buildDoneScan()],
  [/^None of the problems we check for/, buildDoneScan({ outcome: 'healthy', findings: [] })],
  ['The signs are not clear enough', buildUnclearScan('low_confidence')],
  ['The photos are too dark, bright or blurry', buildUnclearScan('low_image_quality')],
  ['This looks like another crop', buildUnclearScan('crop_mismatch')],
  ['We could not recognise this crop', buildUnclearScan('unsupported_subject')],
  ['Not a part that we can check', buildUnclearScan('unsupported_part', { part: 'fruit' })],
])('shows "%s" with the treatment banner', async (heading, scan) => {
  await openResult(scan);
  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

describe('a diseased scan', () => {
  test('expands an alternative to how it differs from the top condition', async () => {
    const alternative = buildFinding({ conditionKey: 'grey_leaf_spot', band: 'low', rank: 2 });
    await openResult(buildDoneScan({ findings: [buildFinding(), alternative] }));
    await press(/Could also be/);
    expect(screen.getByText(/^How to tell: Grey leaf spot/)).toBeOnTheScreen();
  });

  test('shows the stored text of a condition that this version does not know', async () => {
    const finding = buildFinding({
      conditionKey: 'new',
      conditionName: 'Tar spot',
      signs: 'Black dots',
    });
    await openResult(buildDoneScan({ findings: [finding], guidance: 'Rotate\nBury stalks' }));
    expect(screen.getAllByText(/^(Tar spot|Black dots|Rotate|Bury stalks)$/)).toHaveLength(4);
  });

  test('asks the user to report a notifiable condition', async () => {
    await openResult(
      buildDoneScan({ findings: [buildFinding({ conditionKey: 'lethal_necrosis' })] }),
    );
    expect(screen.getByText(/^If the signs match, report it/)).toBeOnTheScreen();
  });

  test('links to a problem that the camera cannot detect', async () => {
    await openResult(buildDoneScan());
    await press(/The camera cannot detect/);
    await press(/Ear rot/);
    expect(navigationRef.getCurrentRoute().params).toEqual({
      crop: 'maize',
      conditionKey: 'ear_rot',
    });
  });
});

describe('an unfinished scan', () => {
  test('lists the signs of an unsupported part while it is still queued', async () => {
    await openResult(buildScan({ part: 'fruit' }));
    expect(screen.getByText('Compare these signs')).toBeOnTheScreen();
    expect(screen.getByText(/Ear rot/)).toBeOnTheScreen();
  });

  test('says when the next attempt is due', async () => {
    const scan = buildScan();
    const { store } = await openResult(scan);
    await act(async () => {
      await store.replica.updateEntry('scans', scan.id, (entry) => ({
        ...entry,
        item: { ...entry.item, attempts: 3, nextTryAt: NOW + 120_000, failureReason: 'timeout' },
      }));
      store.replica.setSyncStatus({ isOnline: true });
    });
    expect(screen.getByText('Next try in 2 minutes')).toBeOnTheScreen();
  });

  test('returns to queued on Retry', async () => {
    const scan = buildScan({ status: 'failed', failureReason: 'server_error' });
    const { store } = await openResult(scan);
    await press('Retry');
    expect(store.getState().scans.get(scan.id).status).toBe('queued');
  });
});

describe('an unclear scan', () => {
  test('reopens the camera with its field, crop and part', async () => {
    const subject = { fieldId: northField.id, crop: 'cocoa', part: 'pod' };
    await openResult(buildUnclearScan('low_confidence', subject));
    await press('Retake photos');
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Camera', params: subject });
  });

  test('is rescanned as the suggested crop from copies of its photos', async () => {
    const scan = buildUnclearScan('crop_mismatch', {
      crop: 'cocoa',
      part: 'pod',
      suggestedCrop: 'tomato',
    });
    const { store, services } = await openResult(scan);
    const { files } = services.createPhotoFiles();
    files.set(scan.photos[0].localUri, 'photo bytes');
    files.set(`${scan.photos[0].id}.thumbnail.jpg`, 'thumbnail bytes');
    await press('Check as tomato');
    await act(() => store.actions.deleteScan(scan.id));

    const rescan = store.getState().scans.get(navigationRef.getCurrentRoute().params.scanId);
    expect(rescan).toMatchObject({ crop: 'tomato', part: 'fruit', status: 'queued' });
    expect(files.get(rescan.photos[0].localUri)).toBe('photo bytes');
  });
});

describe('reading aloud', () => {
  test('starts with the result and ends with the banner', async () => {
    const { services } = await openResult(buildDoneScan());
    await press('Read aloud');
    expect(listSpokenLines(services).at(0)).toBe('Leaf blight (High confidence)');
    expect(listSpokenLines(services).at(-1)).toBe(BANNER);
  });

  test('stops when the user leaves', async () => {
    const { services } = await openResult(buildDoneScan());
    await press('Read aloud');
    await press(/Maize problems guide/);
    expect(services.speech.stop).toHaveBeenCalled();
  });

  test('is offered again after the last line', async () => {
    const { services } = await openResult(buildDoneScan());
    await press('Read aloud');
    await act(async () => services.speech.speak.mock.lastCall[1].onEnd());
    expect(screen.getByRole('button', { name: 'Read aloud' })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('"Save to field" moves a saved scan', async () => {
    const scan = buildDoneScan({ fieldId: northField.id });
    const { store } = await openResult(scan);
    await press('Save to field');
    await userEvent.press(screen.getByRole('radio', { name: /South maize/ }));
    expect(store.getState().scans.get(scan.id).fieldId).toBe(southField.id);
  });

  test('"Save to field" uses a field that was created on the way', async () => {
    const scan = buildDoneScan();
    const { store } = await openResult(scan);
    await act(async () => navigationRef.setParams({ createdFieldId: southField.id }));
    expect(store.getState().scans.get(scan.id).fieldId).toBe(southField.id);
  });

  test('"Add scouting note" suggests a date a week ahead for a healthy plant', async () => {
    const scan = buildDoneScan({ fieldId: northField.id, outcome: 'healthy', findings: [] });
    await openResult(scan);
    await press('Add scouting note');
    expect(navigationRef.getCurrentRoute().params).toEqual({
      scanId: scan.id,
      fieldId: northField.id,
      dueOn: '2027-01-17',
    });
  });

  test("lists the scan's own notes only", async () => {
    const scan = buildDoneScan();
    const notes = [
      buildNote({ fieldId: northField.id, scanId: scan.id, text: 'Linked note' }),
      buildNote({ fieldId: northField.id, text: 'Other note' }),
    ];
    await openResult(scan, { notes });
    expect(screen.getByText('Linked note')).toBeOnTheScreen();
    expect(screen.queryByText('Other note')).toBeNull();
  });

  test('shares a summary without the coordinates', async () => {
    const scan = buildDoneScan({ fieldId: northField.id, capturedAt: NOW, lat: 7.38, lng: -1.36 });
    const { services } = await openResult(scan);
    await press(/Share with an adviser/);
    await press(/^Summary/);

    expect(services.sharing.shareText.mock.lastCall[0].split('\n')).toEqual([
      'Leafscout scan',
      'Date: 10 Jan 2027 12:00',
      'Crop: Maize leaf',
      'Field: North maize · Hilltop farm',
      'Result: Leaf blight (High confidence)',
      '',
      BANNER,
    ]);
  });

  test('shares a photo', async () => {
    const scan = buildDoneScan();
    const { services } = await openResult(scan);
    await press(/Share with an adviser/);
    await press('Photo 1');
    expect(services.sharing.sharePhoto).toHaveBeenCalledWith(`memory://${scan.photos[0].localUri}`);
  });

  test('enlarges a photo on a tap', async () => {
    await openResult(buildDoneScan());
    await press('Enlarge photo 1 of 1');
    expect(screen.getByRole('heading', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('deletes the scan after confirmation and goes back', async () => {
    const { store } = await openResult(buildDoneScan());
    await press('Delete scan');
    await press('Delete');
    expect(store.getState().scans.size).toBe(0);
    expect(navigationRef.getCurrentRoute().name).toBe('FarmList');
  });

  test('says so when the scan is deleted elsewhere', async () => {
    const scan = buildDoneScan();
    const { store } = await openResult(scan);
    await act(() => store.actions.deleteScan(scan.id));
    expect(screen.getByText('This scan was deleted')).toBeOnTheScreen();
  });
});

test('the scroll view passes taps to its sheets while the keyboard is open', async () => {
  await openResult(buildDoneScan());
  let ancestor = await screen.findByRole('heading', { name: 'Leaf blight' });
  while (ancestor.type !== 'RCTScrollView') ancestor = ancestor.parent;
  expect(ancestor.props.keyboardShouldPersistTaps).toBe('handled');
});
