// A farmer walks about 100 m in this time, so a fix from further apart may be in another field.
const MAX_FIX_AGE_MS = 2 * 60_000;

/** Returns `{ lat, lng }` of `fix` when it is close in time to `takenAt`, else `null`. */
export function matchFix(fix, takenAt) {
  if (!fix || takenAt === null) return null;
  const isFresh = Math.abs(fix.timestamp - takenAt) <= MAX_FIX_AGE_MS;
  return isFresh ? { lat: fix.lat, lng: fix.lng } : null;
}

/**
 * Returns `{ lat, lng }` of a scan from its draft `photos`. `latestFix` serves a photo that was
 * taken before the first fix arrived. A gallery photo has no `takenAt`, and so no location.
 */
export function getScanLocation(photos, latestFix) {
  const locations = photos.map((photo) => photo.location ?? matchFix(latestFix, photo.takenAt));
  return locations.find(Boolean) ?? { lat: null, lng: null };
}
