import { getAreaM2 } from './area';

function buildCell(west, south, east, north) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
}

// Expected values come from the closed formula for a WGS 84 graticule cell:
// b² Δλ / 2 × [sin φ / (1 − e² sin² φ) + atanh(e sin φ) / e] between the two latitudes.
describe.each([
  ['at the equator', buildCell(0, 0, 0.001, 0.001), 12_309.07],
  ['at 60° north', buildCell(10, 60, 10.001, 60.001), 6216.71],
  ['across the antimeridian', buildCell(179.9995, -16.801, -179.9995, -16.8), 11_796.9],
])('a cell of 0.001° %s', (_, ring, expectedM2) => {
  test('has its known area anticlockwise', () => {
    expect(getAreaM2(ring)).toBeCloseTo(expectedM2, 1);
  });

  test('has its known area clockwise', () => {
    expect(getAreaM2([...ring].reverse())).toBeCloseTo(expectedM2, 1);
  });
});

test('a closed ring has the area of the open ring', () => {
  const ring = buildCell(0, 0, 0.001, 0.001);
  expect(getAreaM2([...ring, ring[0]])).toBeCloseTo(12_309.07, 1);
});

test('measures again an edge whose end has changed', () => {
  const ring = buildCell(0, 0, 0.001, 0.001);
  getAreaM2(ring);
  expect(getAreaM2([ring[0], ring[2], ring[3]])).toBeCloseTo(12_309.07 / 2, 1);
});

test('two points have no area', () => {
  expect(
    getAreaM2([
      [0, 0],
      [1, 1],
    ]),
  ).toBe(0);
});
