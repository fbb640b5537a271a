import { evaluateWalks } from '../../../tests/support/simulateWalk';
import { buildPoints, interpolatePath, toTestPosition } from '../../../tests/support/testPlane';
import { resolveOutline } from './outline';
import { getDistanceM } from './plane';

const buildSquare = (sideM) => [
  [0, 0],
  [sideM, 0],
  [sideM, sideM],
  [0, sideM],
];
const resolveWalk = (corners) => resolveOutline(buildPoints(interpolatePath(corners, 5), 'walk'));

describe('tapped points', () => {
  test('a square of 100 m is a valid hectare', () => {
    expect(resolveOutline(buildPoints(buildSquare(100)))).toMatchObject({
      problem: null,
      areaM2: expect.closeTo(10_000, 0),
    });
  });

  test.each([
    [
      'two points',
      [
        [0, 0],
        [50, 0],
      ],
      'too_few_points',
    ],
    [
      'three points on a line',
      [
        [0, 0],
        [20, 0],
        [50, 0],
      ],
      'too_small',
    ],
    ['9.6 m²', buildSquare(3.1), 'too_small'],
    ['10.2 m²', buildSquare(3.2), null],
    ['9,800 ha', buildSquare(9900), null],
    ['10,200 ha', buildSquare(10_100), 'too_large'],
    [
      'a concave outline',
      [
        [0, 0],
        [90, 0],
        [90, 90],
        [45, 20],
        [0, 90],
      ],
      null,
    ],
  ])('the problem of %s is as specified', (_, corners, expectedProblem) => {
    expect(resolveOutline(buildPoints(corners)).problem).toBe(expectedProblem);
  });

  test('locates the crossing of a bow tie', () => {
    const { problem, crossings } = resolveOutline(
      buildPoints([
        [0, 0],
        [100, 100],
        [100, 0],
        [0, 100],
      ]),
    );
    expect(problem).toBe('self_crossing');
    expect(getDistanceM(crossings[0], toTestPosition([50, 50]))).toBeLessThan(0.01);
  });

  test('leaves a small loop for the user to correct', () => {
    const corners = [
      [0, 0],
      [104, 0],
      [100, -4],
      [100, 100],
      [0, 100],
    ];
    expect(resolveOutline(buildPoints(corners)).problem).toBe('self_crossing');
  });

  test('a square across the antimeridian does not cross itself', () => {
    const positions = [
      [179.9995, 0],
      [-179.9995, 0],
      [-179.9995, 0.001],
      [179.9995, 0.001],
    ];
    const points = positions.map((position) => ({ position, source: 'tap' }));
    expect(resolveOutline(points).problem).toBeNull();
  });
});

describe('walked points', () => {
  test.each([
    [
      'a jitter loop at a corner',
      [
        [0, 0],
        [107, 0],
        [100, -7],
        [100, 100],
        [0, 100],
        [0, 0],
      ],
    ],
    [
      'a loop at the start',
      [
        [-7, 0],
        [100, 0],
        [100, 100],
        [0, 100],
        [0, -12],
      ],
    ],
    [
      'an overshoot round a corner',
      [
        [80, 0],
        [100, 0],
        [100, 100],
        [0, 100],
        [0, 0],
        [98, 1],
        [98, 70],
      ],
    ],
    ['two full laps', [...buildSquare(100), [0, 1], [99, 1], [99, 99], [1, 99], [0, -5]]],
    ['a second lap', [...buildSquare(100), [0, 0], [99, 1], [99, 99], [1, 99], [1, 20]]],
  ])('repairs a hectare with %s', (_, corners) => {
    const { problem, areaM2 } = resolveWalk(corners);
    expect(problem).toBeNull();
    expect(Math.abs(areaM2 - 10_000)).toBeLessThan(50);
  });

  test('keeps both halves of a strip whose sides swap', () => {
    const { problem, areaM2 } = resolveWalk([
      [0, 0],
      [303, 12],
      [303, 0],
      [0, 12],
      [0, 0],
    ]);
    expect(problem).toBeNull();
    expect(areaM2).toBeGreaterThan(1800);
  });

  test('refuses a wide figure of eight', () => {
    expect(
      resolveWalk([
        [0, 0],
        [202, 202],
        [202, 0],
        [0, 202],
        [0, 0],
      ]).problem,
    ).toBe('self_crossing');
  });

  test('keeps a tapped corner that follows the walk', () => {
    const walkedPoints = buildPoints(
      interpolatePath(
        [
          [0, 0],
          [100, 0],
          [100, 105],
        ],
        5,
      ),
      'walk',
    );
    const { areaM2 } = resolveOutline([...walkedPoints, ...buildPoints([[0, 100]])]);
    expect(areaM2).toBeCloseTo(10_000, 0);
  });

  test('a repaired outline is valid when it is opened again as a saved shape', () => {
    const { vertices } = resolveWalk([
      [-7, 0],
      [107, 0],
      [100, -7],
      [100, 100],
      [0, 100],
      [0, -12],
    ]);
    const points = vertices.map(({ position }) => ({ position, source: 'shape' }));
    expect(resolveOutline(points).problem).toBeNull();
  });
});

describe('200 simulated walks round 0.5 to 5 ha, with 5 m of drift, outliers and overshoot', () => {
  let result;
  beforeAll(() => {
    result = evaluateWalks({ firstSeed: 1, walkCount: 200 });
  });

  test('at least 99% can be saved', () => {
    expect(result.savedFraction).toBeGreaterThanOrEqual(0.99);
  });

  test('the median area error is under 3%', () => {
    expect(result.areaErrors[Math.floor(result.areaErrors.length / 2)]).toBeLessThan(0.03);
  });
});
