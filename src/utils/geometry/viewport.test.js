import { buildLineFeature } from './mapFeatures';
import {
  fitCamera,
  getMetresPerPixel,
  getScaleBar,
  toMapPosition,
  toScreenPoint,
} from './viewport';

const SIZE = { width: 400, height: 600 };
const PADDING = { top: 100, right: 80, bottom: 20, left: 20 };

test.each([
  [0, 0.597],
  [60, 0.299],
])("at zoom 17 and latitude %d, a pixel covers Mapbox's published %d m", (lat, expectedM) => {
  expect(getMetresPerPixel({ centre: [0, lat], zoom: 17 })).toBeCloseTo(expectedM, 3);
});

test('converts a screen point to a position and back', () => {
  const viewport = { centre: [179.9999, 45], zoom: 17, ...SIZE };
  expect(toScreenPoint(viewport, toMapPosition(viewport, { x: 390, y: 25 }))).toEqual({
    x: expect.closeTo(390, 3),
    y: expect.closeTo(25, 3),
  });
});

test.each([
  [
    'in Ghana',
    [
      [-1.36, 7.38],
      [-1.35, 7.38],
    ],
  ],
  [
    'across the antimeridian',
    [
      [179.995, -16.8],
      [-179.995, -16.8],
    ],
  ],
])('fits an east-west line %s to the padded area', (_, positions) => {
  const viewport = { ...fitCamera(positions, SIZE, PADDING), ...SIZE };
  expect(positions.map((position) => toScreenPoint(viewport, position))).toEqual([
    { x: expect.closeTo(20), y: expect.closeTo(340) },
    { x: expect.closeTo(320), y: expect.closeTo(340) },
  ]);
});

test('stays at the scale of a field when the map is shorter than its padding', () => {
  const positions = [
    [-1.36, 7.38],
    [-1.36, 7.381],
  ];
  expect(fitCamera(positions, { width: 400, height: 110 }, PADDING).zoom).toBeGreaterThan(14);
});

test('fits a single position at maxZoom', () => {
  expect(fitCamera([[-1.36, 7.38]], SIZE, PADDING, 17).zoom).toBe(17);
});

test('the scale bar shows the longest round distance that fits', () => {
  expect(getScaleBar({ centre: [0, 0], zoom: 17 }, 100)).toEqual({
    distanceM: 50,
    width: expect.closeTo(83.7, 1),
  });
});

test('a line across the antimeridian takes the short way', () => {
  const { geometry } = buildLineFeature(
    [
      [179, 0],
      [-179, 0],
    ],
    {},
  );
  expect(geometry.coordinates).toEqual([
    [179, 0],
    [181, 0],
  ]);
});
