import { wrapLongitude } from './centre';

// GeoJSON features for the map service, each with its paint values in `properties`.

function buildFeature(type, coordinates, properties) {
  return { type: 'Feature', geometry: { type, coordinates }, properties };
}

/** Lets longitudes exceed ±180, so that an edge across the antimeridian does not span the world. */
function unwrapPositions(positions) {
  const [originLng] = positions[0];
  return positions.map(([lng, lat]) => [originLng + wrapLongitude(lng - originLng), lat]);
}

/** `paint` is `{ fillColor, fillOpacity }`. */
export function buildFillFeature(closedRing, paint) {
  return buildFeature('Polygon', [unwrapPositions(closedRing)], paint);
}

/** `paint` is `{ strokeColor, strokeWidth }`. */
export function buildLineFeature(positions, paint) {
  return buildFeature('LineString', unwrapPositions(positions), paint);
}

/** `paint` is `{ radius, fillColor, fillOpacity, strokeColor, strokeWidth }`, in pixels. */
export function buildDotFeature(position, paint) {
  return buildFeature('Point', position, paint);
}
