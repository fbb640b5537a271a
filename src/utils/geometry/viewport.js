import { getBounds, wrapLongitude } from './centre';

// Web Mercator as Mapbox uses it, without rotation or pitch. A camera is `{ centre, zoom }`, and a
// viewport is a camera with the map's `width` and `height` in density-independent pixels.

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 21;

const MAX_FITTED_ZOOM = 20;
const WORLD_SIZE_AT_ZOOM_0 = 512;
const EQUATOR_LENGTH_M = 40_075_016.686;
const SCALE_BAR_STEPS = [5, 2, 1];

const getWorldSize = (zoom) => WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
const toWorldY = (lat) => -Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
const toLatitude = (worldY) => (Math.atan(Math.sinh(-worldY * 2 * Math.PI)) * 180) / Math.PI;

export function clampZoom(zoom) {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

/** Returns the width in pixels of `span` degrees of longitude. */
export function getLongitudeSpanWidth(span, zoom) {
  return (span / 360) * getWorldSize(zoom);
}

/** Returns the `{ x, y }` of `position`, from the top left corner of the viewport. */
export function toScreenPoint({ centre, zoom, width, height }, position) {
  return {
    x: width / 2 + getLongitudeSpanWidth(wrapLongitude(position[0] - centre[0]), zoom),
    y: height / 2 + (toWorldY(position[1]) - toWorldY(centre[1])) * getWorldSize(zoom),
  };
}

export function toMapPosition({ centre, zoom, width, height }, { x, y }) {
  const worldSize = getWorldSize(zoom);
  return [
    wrapLongitude(centre[0] + ((x - width / 2) / worldSize) * 360),
    toLatitude(toWorldY(centre[1]) + (y - height / 2) / worldSize),
  ];
}

export function isInViewport({ width, height }, { x, y }) {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

/** Returns the camera that shows `positions` inside `padding` (`{ top, right, bottom, left }`). */
export function fitCamera(positions, { width, height }, padding, maxZoom = MAX_FITTED_ZOOM) {
  const { west, east, south, north } = getBounds(positions);
  const innerWidth = Math.max(1, width - padding.left - padding.right);
  // An open keyboard can leave the map less height than its padding.
  const innerHeight = Math.max(height / 4, height - padding.top - padding.bottom);
  const worldSize = Math.min(
    innerWidth / ((east - west) / 360),
    innerHeight / (toWorldY(south) - toWorldY(north)),
  );
  const zoom = clampZoom(Math.min(maxZoom, Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0)));
  const boundsCentre = [(west + east) / 2, toLatitude((toWorldY(south) + toWorldY(north)) / 2)];
  const centre = toMapPosition(
    { centre: boundsCentre, zoom, width: 0, height: 0 },
    { x: (padding.right - padding.left) / 2, y: (padding.bottom - padding.top) / 2 },
  );
  return { centre, zoom };
}

export function getMetresPerPixel({ centre, zoom }) {
  return (EQUATOR_LENGTH_M * Math.cos((centre[1] * Math.PI) / 180)) / getWorldSize(zoom);
}

/** Returns `{ distanceM, width }` of the longest round distance that fits in `maxWidth` pixels. */
export function getScaleBar(camera, maxWidth) {
  const metresPerPixel = getMetresPerPixel(camera);
  const maxDistanceM = maxWidth * metresPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const step = SCALE_BAR_STEPS.find((factor) => factor * magnitude <= maxDistanceM) ?? 1;
  return { distanceM: step * magnitude, width: (step * magnitude) / metresPerPixel };
}
