import { Geodesic } from 'geographiclib-geodesic';
import { wrapLongitude } from './centre';

const { a: EQUATORIAL_RADIUS_M, f: FLATTENING } = Geodesic.WGS84;
const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);
const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * Returns the conversions between `[lng, lat]` and `{ x, y }`, the metres east and north of `origin`.
 * They use the ellipsoid's scale at `origin`, which holds over the size of a farm.
 */
export function createPlane([originLng, originLat]) {
  const latitude = originLat * RADIANS_PER_DEGREE;
  const curvatureTerm = 1 - ECCENTRICITY_SQUARED * Math.sin(latitude) ** 2;
  const normalRadiusM = EQUATORIAL_RADIUS_M / Math.sqrt(curvatureTerm);
  const meridianRadiusM = (normalRadiusM * (1 - ECCENTRICITY_SQUARED)) / curvatureTerm;
  const metresPerLng = normalRadiusM * Math.cos(latitude) * RADIANS_PER_DEGREE;
  const metresPerLat = meridianRadiusM * RADIANS_PER_DEGREE;
  return {
    project: (position) => ({
      x: wrapLongitude(position[0] - originLng) * metresPerLng,
      y: (position[1] - originLat) * metresPerLat,
    }),
    unproject: ({ x, y }) => [
      wrapLongitude(originLng + x / metresPerLng),
      originLat + y / metresPerLat,
    ],
  };
}

/** Returns the distance between two `{ x, y }` points. */
export function getPlaneDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the distance between two nearby `[lng, lat]` positions. */
export function getDistanceM(first, second) {
  const { x, y } = createPlane(first).project(second);
  return Math.hypot(x, y);
}

export function toPosition({ lat, lng }) {
  return [lng, lat];
}
