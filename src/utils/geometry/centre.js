/** Returns `longitude` wrapped into the range [-180, 180). */
export function wrapLongitude(longitude) {
  return longitude - 360 * Math.floor((longitude + 180) / 360);
}

/**
 * Returns the bounding box of `positions` (`[lng, lat]`). Longitudes are unwrapped around the first
 * position, so `east` or `west` exceeds ±180 when the box crosses the antimeridian.
 */
export function getBounds(positions) {
  const [originLng, originLat] = positions[0];
  const bounds = { west: originLng, east: originLng, south: originLat, north: originLat };
  for (const [lng, lat] of positions) {
    const unwrappedLng = originLng + wrapLongitude(lng - originLng);
    bounds.west = Math.min(bounds.west, unwrappedLng);
    bounds.east = Math.max(bounds.east, unwrappedLng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** Returns the centre of the bounding box of GeoJSON polygons, or `null` for an empty list. */
export function getBoundariesCentre(boundaries) {
  if (boundaries.length === 0) return null;
  const { west, east, south, north } = getBounds(
    boundaries.flatMap((boundary) => boundary.coordinates[0]),
  );
  return { lat: (south + north) / 2, lng: wrapLongitude((west + east) / 2) };
}
