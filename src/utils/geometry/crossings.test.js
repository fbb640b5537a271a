import * as fc from 'fast-check';
import { findCrossings } from './crossings';

const getSide = (start, end, point) =>
  Math.sign((end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x));

/** Compares every pair of non-adjacent edges by orientation tests. */
function listCrossingPairs(vertices) {
  const edges = vertices.map((start, index) => [start, vertices[(index + 1) % vertices.length]]);
  const isSplitByEdge = (edge, [start, end]) => getSide(...edge, start) !== getSide(...edge, end);
  return edges.flatMap((first, firstIndex) =>
    edges.flatMap((second, secondIndex) => {
      const gap = secondIndex - firstIndex;
      const isCandidate = gap > 1 && gap < edges.length - 1;
      const doCross = isCandidate && isSplitByEdge(first, second) && isSplitByEdge(second, first);
      return doCross ? [`${firstIndex}-${secondIndex}`] : [];
    }),
  );
}

test('finds the same crossings as a comparison of every pair of edges', () => {
  const coordinate = fc.integer({ min: -1000, max: 1000 });
  const ring = fc.uniqueArray(fc.record({ x: coordinate, y: coordinate }), {
    minLength: 3,
    maxLength: 25,
    selector: ({ x, y }) => `${x},${y}`,
  });
  fc.assert(
    fc.property(ring, (vertices) => {
      const pairs = findCrossings(vertices).map((item) => `${item.firstIndex}-${item.secondIndex}`);
      expect(pairs.sort()).toEqual(listCrossingPairs(vertices).sort());
    }),
    { seed: 5 },
  );
});

test('a vertex on another edge counts as a crossing', () => {
  const vertices = [
    [0, 0],
    [10, 0],
    [10, 10],
    [5, 0],
    [0, 10],
  ].map(([x, y]) => ({ x, y }));
  expect(findCrossings(vertices)[0]).toMatchObject({ x: 5, y: 0 });
});
