import { Geodesic } from 'geographiclib-geodesic';

// Solving all 500 geodesics of a long outline takes more than a frame, and an edit changes two.
const edgesByStart = new WeakMap();

/** Returns the signed area between the equator and the geodesic from `start` to `end`. */
function getEdgeAreaM2(start, end) {
  const cachedEdge = edgesByStart.get(start);
  if (cachedEdge?.end === end) return cachedEdge.areaM2;
  const areaM2 = Geodesic.WGS84.Inverse(start[1], start[0], end[1], end[0], Geodesic.AREA).S12;
  edgesByStart.set(start, { end, areaM2 });
  return areaM2;
}

/**
 * Returns the WGS 84 area inside an open or closed ring of `[lng, lat]`, in either winding. The ring
 * must not enclose a pole, and its positions must not be mutated.
 */
export function getAreaM2(positions) {
  if (positions.length < 3) return 0;
  const signedAreaM2 = positions.reduce(
    (sum, position, index) =>
      sum + getEdgeAreaM2(position, positions[(index + 1) % positions.length]),
    0,
  );
  return Math.abs(signedAreaM2);
}
