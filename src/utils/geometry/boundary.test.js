import { toTestPosition } from '../../../tests/support/testPlane';
import { getAreaM2 } from './area';
import { buildSquare, isInsideBoundary, toBoundary } from './boundary';

test.each([[[0, 0]], [[10, 60]], [[180, -16.8]]])('a square around %j has its area', (centre) => {
  expect(getAreaM2(buildSquare(centre, 15_000))).toBeCloseTo(15_000, 1);
});

test('closes the ring of a boundary', () => {
  expect(
    toBoundary([
      [0, 0],
      [1, 0],
      [1, 1],
    ]),
  ).toEqual({
    type: 'Polygon',
    coordinates: [
      [
        [0, 0],
        [1, 0],
        [1, 1],
        [0, 0],
      ],
    ],
  });
});

test.each([
  [[10, 30], true],
  [[45, 60], false],
  [[-10, 30], false],
])('whether %j is inside a concave field is %s', (point, expected) => {
  const boundary = toBoundary(
    [
      [0, 0],
      [90, 0],
      [90, 90],
      [45, 20],
      [0, 90],
    ].map(toTestPosition),
  );
  expect(isInsideBoundary(toTestPosition(point), boundary)).toBe(expected);
});
