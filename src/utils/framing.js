// A square is `{ originX, originY, size }` in the pixels of an upright photo. A viewport is
// `{ zoom, x, y }`: `zoom` 1 fits the photo's short edge to a square frame, and `x` and `y` are the
// offset of the photo's centre from the frame's, as fractions of the frame's side.

const MAX_ZOOM = 4;
export const CENTRED_VIEWPORT = { zoom: 1, x: 0, y: 0 };

const GUIDE_SIDE_MARGIN = 32;
// The heights of the top bar with the hint, and of the warning, the photo slots and the shutter.
const SPACE_ABOVE_GUIDE = 108;
const SPACE_BELOW_GUIDE = 216;
const MIN_GUIDE_SIZE = 120;

function clamp(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/**
 * Returns the rectangles of the framing guide and of a preview that covers the screen. They share
 * their centre, so the guide marks the photo's centre however the phone is held.
 */
export function getCameraLayout({ width, height }, insets) {
  const areaTop = insets.top + SPACE_ABOVE_GUIDE;
  const areaHeight = height - insets.bottom - SPACE_BELOW_GUIDE - areaTop;
  const size = Math.max(Math.min(width - 2 * GUIDE_SIDE_MARGIN, areaHeight), MIN_GUIDE_SIZE);
  const centreY = areaTop + areaHeight / 2;
  const previewHeight = 2 * Math.max(centreY, height - centreY);
  return {
    guide: { left: (width - size) / 2, top: centreY - size / 2, width: size, height: size },
    preview: { left: 0, top: centreY - previewHeight / 2, width, height: previewHeight },
  };
}

/** Returns the square of a photo of `{ width, height }` that `viewport` shows. */
export function getViewportSquare({ width, height }, { zoom, x, y }) {
  const size = Math.round(Math.min(width, height) / zoom);
  const getOrigin = (length, offset) =>
    clamp(Math.round((length - size) / 2 - offset * size), 0, length - size);
  return { originX: getOrigin(width, x), originY: getOrigin(height, y), size };
}

/**
 * Returns the square of a camera photo that the guide of `layout` framed. The preview is
 * cover-cropped. A phone held sideways rotates the photo but not the screen, so long edges are
 * compared with long edges.
 */
export function getGuideSquare(photoSize, { guide, preview }) {
  const getEdges = ({ width, height }) => [Math.min(width, height), Math.max(width, height)];
  const [photoShortEdge, photoLongEdge] = getEdges(photoSize);
  const [previewShortEdge, previewLongEdge] = getEdges(preview);
  const scale = Math.max(previewShortEdge / photoShortEdge, previewLongEdge / photoLongEdge);
  const zoom = (photoShortEdge * scale) / guide.width;
  return getViewportSquare(photoSize, { ...CENTRED_VIEWPORT, zoom });
}

/** Returns `viewport` zoomed by `scale` and moved by `moveX` and `moveY`, with the frame covered. */
export function moveViewport(viewport, { width, height }, { scale = 1, moveX = 0, moveY = 0 }) {
  'worklet';
  const zoom = clamp(viewport.zoom * scale, 1, MAX_ZOOM);
  const shortEdge = Math.min(width, height);
  const maxX = ((width / shortEdge) * zoom - 1) / 2;
  const maxY = ((height / shortEdge) * zoom - 1) / 2;
  return {
    zoom,
    x: clamp((viewport.x * zoom) / viewport.zoom + moveX, -maxX, maxX),
    y: clamp((viewport.y * zoom) / viewport.zoom + moveY, -maxY, maxY),
  };
}
