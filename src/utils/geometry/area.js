import { Geodesic } from 'geographiclib-geodesic';

/** Returns the WGS 84 area inside an open or closed ring of `[lng, lat]`, in either winding. */
export function getAreaM2(positions) {
  if (positions.length < 3) return 0;
  const polygon = Geodesic.WGS84.Polygon(false);
  for (const [lng, lat] of positions) polygon.AddPoint(lat, lng);
  return Math.abs(polygon.Compute(false, true).area);
}
