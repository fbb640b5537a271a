import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  createFakeLocation,
  FARM,
  HECTARE_CORNERS,
  openEditor,
  pressButton,
  selectOption,
  submitField,
} from '../../../tests/support/editorDriver';
import { buildFarm, buildField } from '../../../tests/support/factories';
import { getMapProps, layOutMap, tapCorners } from '../../../tests/support/mapDriver';
import { createTestServices, renderApp } from '../../../tests/support/renderApp';
import { buildFix, toTestPosition } from '../../../tests/support/testPlane';
import { navigationRef } from '../../navigation/navigationRef';
import { getDistanceM } from '../../utils/geometry/plane';

const field = buildField({ farmId: FARM.id });
const buildDeniedServices = () => ({ location: createTestServices().location });
const getCameraDistanceM = (point) =>
  getDistanceM(getMapProps().camera.centre, toTestPosition(point));

describe('tapping corners', () => {
  test('shows the live area', async () => {
    await openEditor();
    await tapCorners(HECTARE_CORNERS.slice(0, 3));
    expect(screen.getByText('0.50 ha')).toBeOnTheScreen();
  });

  test('saves the field with a closed boundary', async () => {
    const { listFields } = await openEditor();
    await tapCorners(HECTARE_CORNERS);
    await submitField();
    await screen.findByText('Field saved');
    expect(listFields()).toMatchObject([
      {
        farmId: FARM.id,
        name: 'North maize',
        crop: 'maize',
        areaM2: expect.closeTo(10_000, 0),
        boundary: { coordinates: [[...HECTARE_CORNERS, [0, 0]].map(toTestPosition)] },
      },
    ]);
  });

  test.each([
    [
      /at least 3 points/,
      [
        [0, 0],
        [50, 0],
      ],
    ],
    [
      /crosses itself/,
      [
        [0, 0],
        [90, 90],
        [90, 0],
        [0, 90],
      ],
    ],
    [
      /at least 10 m²/,
      [
        [0, 0],
        [3, 0],
        [3, 3],
      ],
    ],
    [
      /at most 10,000 ha/,
      [
        [0, 0],
        [20_000, 0],
        [0, 20_000],
      ],
    ],
  ])('refuses to save, saying %s', async (expectedMessage, corners) => {
    const { listFields } = await openEditor();
    await tapCorners(corners);
    await submitField();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listFields()).toEqual([]);
  });

  test('asks for a name and a crop', async () => {
    await openEditor();
    await tapCorners(HECTARE_CORNERS);
    await pressButton('Save field');
    expect(await screen.findByText('Give this field a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the crop.')).toBeOnTheScreen();
  });

  test('undoes a clear', async () => {
    await openEditor();
    await tapCorners(HECTARE_CORNERS);
    await pressButton('Clear the outline');
    await pressButton('Undo last step');
    expect(screen.getByText('4 points')).toBeOnTheScreen();
  });

  test('moves a dragged point', async () => {
    await openEditor();
    await tapCorners([
      [0, 0],
      [50, 0],
      [0, 50],
    ]);
    const handle = screen.getByLabelText('Point 2');
    // At zoom 17 and this latitude, 40 pixels are 23.7 m.
    fireEvent(handle, 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0 } });
    fireEvent(handle, 'responderMove', { nativeEvent: { pageX: 40, pageY: 0 } });
    await act(async () => fireEvent(handle, 'responderRelease'));
    expect(screen.getByText('0.18 ha')).toBeOnTheScreen();
  });

  test('keeps the outline when the phone is full', async () => {
    const { services } = await openEditor();
    await tapCorners(HECTARE_CORNERS);
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await submitField();
    await screen.findByText(/your phone is full/);
    expect(screen.getByText('4 points')).toBeOnTheScreen();
  });
});

describe('the first view', () => {
  test("shows the farm's other fields with location denied", async () => {
    await openEditor({ records: { fields: [field] }, services: buildDeniedServices() });
    expect(getCameraDistanceM([50, 50])).toBeLessThan(100);
  });

  test('shows the last known position on a farm without fields', async () => {
    const location = createFakeLocation({
      getLastKnownPosition: async () => buildFix([9000, 0], 0),
    });
    await openEditor({ services: { location } });
    expect(getCameraDistanceM([9000, 0])).toBeLessThan(100);
  });

  test('with nothing known, taps zoom in until a corner can be placed', async () => {
    await openEditor({ services: buildDeniedServices() });
    await tapCorners(Array(5).fill([0, 0]));
    expect(getMapProps().camera.zoom).toBeGreaterThan(13);
    expect(screen.getByText('1 point')).toBeOnTheScreen();
  });
});

describe('square around me', () => {
  async function requestSquare(areaText) {
    await pressButton('Square around me');
    await userEvent.paste(screen.getByLabelText(/Field size in/), areaText);
    await pressButton('Draw the square');
  }

  test("draws the typed area, with a decimal comma, in the farm's unit", async () => {
    await openEditor({ records: { farms: [{ ...FARM, unit: 'acre' }] } });
    await requestSquare('2,5');
    expect(screen.getByText('2.50 acres')).toBeOnTheScreen();
  });

  test('can be saved at exactly the minimum area', async () => {
    await openEditor();
    await requestSquare('0.001');
    await submitField();
    expect(await screen.findByText('Field saved')).toBeOnTheScreen();
  });

  test.each([
    ['big', /Type a number/],
    ['0', /at least 10 m²/],
  ])('refuses "%s"', async (text, expected) => {
    await openEditor();
    await requestSquare(text);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test.each([
    ['location is off', () => Promise.reject(new Error('Disabled')), /Turn on location/],
    ['the fix is approximate', async () => buildFix([0, 0], 0, 2000), /too weak/],
  ])('draws nothing when %s', async (_, getCurrentPosition, expectedMessage) => {
    await openEditor({ services: { location: createFakeLocation({ getCurrentPosition }) } });
    await requestSquare('1');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('offers the settings when location is denied', async () => {
    const { services } = await openEditor({ services: buildDeniedServices() });
    await pressButton('Square around me');
    await pressButton('Open Settings');
    expect(services.links.openSettings).toHaveBeenCalled();
  });
});

describe('a field without a given farm', () => {
  test('names a first farm', async () => {
    const { store, listFields } = await openEditor({ params: {}, records: { farms: [] } });
    await tapCorners(HECTARE_CORNERS);
    await userEvent.paste(screen.getByLabelText('Name of your farm'), 'River plot');
    await submitField();
    await screen.findByText('Field saved');
    expect(store.getState().farms.get(listFields()[0].farmId).name).toBe('River plot');
  });

  test('is saved to the farm that the user chooses', async () => {
    const riverFarm = buildFarm({ name: 'River plot' });
    const { listFields } = await openEditor({ params: {}, records: { farms: [FARM, riverFarm] } });
    await tapCorners(HECTARE_CORNERS);
    await pressButton('Farm, Choose a farm');
    await selectOption(/River plot/);
    await submitField();
    await screen.findByText('Field saved');
    expect(listFields()[0].farmId).toBe(riverFarm.id);
  });

  test('returns to the note form, which selects it', async () => {
    await renderApp({
      records: { farms: [FARM] },
      services: { location: createFakeLocation() },
      route: ['NoteForm', {}],
    });
    await act(async () => navigationRef.navigate('FieldEditor', { returnTo: 'NoteForm' }));
    await layOutMap('Field map');
    await tapCorners(HECTARE_CORNERS);
    await submitField();
    expect(await screen.findByText('North maize · Hilltop farm')).toBeOnTheScreen();
  });

  test('is not lost when its farm is deleted elsewhere', async () => {
    const { store, listFields } = await openEditor({
      params: { fieldId: field.id },
      records: { fields: [field] },
    });
    await act(() => store.actions.deleteFarm(FARM.id));
    await userEvent.paste(screen.getByLabelText('Name of your farm'), 'River plot');
    await pressButton('Save field');
    await screen.findByText('Field saved');
    expect(listFields()).toMatchObject([{ name: field.name, boundary: field.boundary }]);
  });
});

describe('on a short screen', () => {
  const originalWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } }));
  afterEach(() => act(() => Dimensions.set({ window: originalWindow })));

  test('the form follows a valid outline', async () => {
    await openEditor();
    await tapCorners(HECTARE_CORNERS);
    expect(screen.queryByLabelText('Field name')).toBeNull();
    await pressButton('Next');
    expect(screen.getByLabelText('Field name')).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  test('is restored from Farms after process death', async () => {
    const { services } = await openEditor();
    await tapCorners(HECTARE_CORNERS);
    screen.unmount();
    await renderApp({ services: { storage: services.storage } });
    await pressButton(/Unfinished field/);
    await layOutMap('Field map');
    expect(screen.getByText('1.00 ha')).toBeOnTheScreen();
  });

  test('is removed by a save', async () => {
    const { store } = await openEditor();
    await tapCorners(HECTARE_CORNERS);
    await submitField();
    await screen.findByText('Field saved');
    expect(store.getState().drafts).toEqual({});
  });

  test('is removed once the user confirms discarding it', async () => {
    const { store } = await openEditor();
    await tapCorners(HECTARE_CORNERS);
    await pressButton('Close');
    await pressButton('Discard');
    expect(store.getState().drafts).toEqual({});
  });

  test('is not needed to close an unchanged field', async () => {
    await openEditor({ params: { fieldId: field.id }, records: { fields: [field] } });
    await pressButton('Close');
    expect(navigationRef.getCurrentRoute().name).toBe('FarmList');
  });
});
