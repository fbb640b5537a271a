import { buildPoints, toTestPosition } from '../../../tests/support/testPlane';
import {
  addTappedPoint,
  addWalkedPoint,
  canUndo,
  createDrawing,
  replacePoints,
  undoStep,
} from './drawing';

const SQUARE = [
  [0, 0],
  [100, 0],
  [100, 100],
  [0, 100],
];

test('appends a tapped point', () => {
  const drawing = addTappedPoint(createDrawing(buildPoints(SQUARE)), toTestPosition([50, -10]));
  expect(drawing.points[4].position).toEqual(toTestPosition([50, -10]));
});

test('inserts a tapped point into the nearest edge of a complete shape', () => {
  const shape = createDrawing(buildPoints(SQUARE, 'shape'));
  const drawing = addTappedPoint(shape, toTestPosition([50, -10]));
  expect(drawing.points[1].position).toEqual(toTestPosition([50, -10]));
});

test.each([
  ['last', [0, 100]],
  ['first', [0, 0]],
])('ignores a tap on the %s point', (_, corner) => {
  const drawing = createDrawing(buildPoints(SQUARE));
  expect(addTappedPoint(drawing, toTestPosition(corner))).toBe(drawing);
});

test('keeps walked points 5 m apart', () => {
  const positions = [0, 2, 4, 6, 8, 12].map((x) => toTestPosition([x, 0]));
  const { points } = positions.reduce(addWalkedPoint, createDrawing([]));
  expect(points).toEqual(
    buildPoints(
      [
        [0, 0],
        [6, 0],
        [12, 0],
      ],
      'walk',
    ),
  );
});

test('a walk replaces a complete shape, which undo restores', () => {
  const shape = createDrawing(buildPoints(SQUARE, 'shape'));
  const drawing = addWalkedPoint(shape, toTestPosition([5, 5]));
  expect(drawing.points).toHaveLength(1);
  expect(undoStep(drawing).points).toBe(shape.points);
});

test.each([
  ['tapped', addTappedPoint],
  ['walked', addWalkedPoint],
])('adds no %s point beyond 2,000', (_, addPoint) => {
  const drawing = createDrawing(buildPoints(Array.from({ length: 2000 }, (__, x) => [x, 0])));
  expect(addPoint(drawing, toTestPosition([0, 50])).points).toHaveLength(2000);
});

test('undo restores cleared points', () => {
  const drawing = createDrawing(buildPoints(SQUARE));
  expect(undoStep(replacePoints(drawing, [])).points).toBe(drawing.points);
});

test('undo removes the last point of a restored draft', () => {
  expect(undoStep(createDrawing(buildPoints(SQUARE, 'walk'))).points).toHaveLength(3);
});

test('an unchanged saved shape has nothing to undo', () => {
  expect(canUndo(createDrawing(buildPoints(SQUARE, 'shape')))).toBe(false);
});
