import '@rnmapbox/maps/setup-jest';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Text } from 'react-native';
import { buildDotFeature } from '../../utils/geometry/mapFeatures';
import { createMapView } from './createMapView';

const { RNMBXModule, RNMBXCameraModule } = NativeModules;
const CAMERA = { centre: [-1.36, 7.38], zoom: 17 };
const DOT = buildDotFeature([-1.36, 7.38], { radius: 9 });

// The library's set-up leaves this event type out, and `setAccessToken` without its promise.
Object.assign(RNMBXModule.EventTypes, { CameraChanged: 'CameraChanged' });
RNMBXModule.setAccessToken.mockResolvedValue('pk.test');

const getNativeView = (type) => screen.UNSAFE_getByType(type);

/** Renders the real library's components down to the props of its native views. */
async function renderMap(overrides) {
  const MapView = createMapView({ accessToken: 'pk.test' });
  const props = {
    camera: CAMERA,
    featureGroups: { outline: [DOT] },
    markers: [],
    bottomInset: 22,
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  render(<MapView {...props} />);
  await act(async () =>
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } }),
  );
  return { props, updateProps: (changes) => screen.rerender(<MapView {...props} {...changes} />) };
}

test('sets the access token', async () => {
  await renderMap();
  expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
});

test('turns telemetry off', async () => {
  await renderMap();
  expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('keeps the logo and the attribution above the bottom inset', async () => {
  await renderMap();
  expect(getNativeView('RNMBXMapView').props).toMatchObject({
    logoEnabled: true,
    attributionEnabled: true,
    logoPosition: { bottom: 30 },
    attributionPosition: { bottom: 30 },
  });
});

test('uses a style that loads without a network', async () => {
  await renderMap();
  const style = JSON.parse(getNativeView('RNMBXMapView').props.styleURL);
  expect(style.sources).toEqual({});
  expect(style.layers.map((layer) => layer.type)).toEqual(['background']);
});

test('adds the satellite imagery as a source of its own', async () => {
  await renderMap();
  expect(getNativeView('RNMBXRasterSource').props.url).toBe('mapbox://mapbox.satellite');
});

test('passes a feature group as a GeoJSON source', async () => {
  await renderMap();
  expect(JSON.parse(getNativeView('RNMBXShapeSource').props.shape).features).toEqual([DOT]);
});

test('anchors a marker at its position', async () => {
  await renderMap({ markers: [{ id: 'a', position: [-1.36, 7.38], element: <Text>Maize</Text> }] });
  expect(getNativeView('RNMBXMarkerView').props.coordinate).toEqual([-1.36, 7.38]);
});

test('opens at the camera', async () => {
  await renderMap();
  const { defaultStop } = getNativeView('RNMBXCamera').props;
  expect(JSON.parse(defaultStop.centerCoordinate).geometry.coordinates).toEqual(CAMERA.centre);
  expect(defaultStop.zoom).toBe(17);
});

test('moves to a new camera', async () => {
  const { updateProps } = await renderMap();
  updateProps({ camera: { ...CAMERA, zoom: 15 } });
  expect(RNMBXCameraModule.updateCameraStop.mock.lastCall[1]).toMatchObject({ zoom: 15 });
});

test('reports the position of a tap', async () => {
  const { props } = await renderMap();
  const payload = JSON.stringify({ geometry: { type: 'Point', coordinates: [-1.361, 7.381] } });
  getNativeView('RNMBXMapView').props.onPress({ nativeEvent: { payload } });
  expect(props.onPress).toHaveBeenCalledWith([-1.361, 7.381]);
});

test('reports a camera change, and that a gesture made it', async () => {
  const { props } = await renderMap();
  const payload = { properties: { center: [2, 6], zoom: 12 }, gestures: { isGestureActive: true } };
  getNativeView('RNMBXMapView').props.onCameraChanged({ nativeEvent: { payload } });
  expect(props.onCameraChange).toHaveBeenCalledWith({ centre: [2, 6], zoom: 12 }, true);
});
