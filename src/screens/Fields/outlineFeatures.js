import { colors } from '../../constants/theme';
import {
  buildDotFeature,
  buildFillFeature,
  buildLineFeature,
} from '../../utils/geometry/mapFeatures';

const MAX_LARGE_DOT_COUNT = 24;

const FILL_PAINT = { fillColor: colors.mapFill, fillOpacity: 0.35 };
const LINE_PAINT = { strokeColor: colors.onDark, strokeWidth: 3 };

function buildDotPaint(fillColor, radius, strokeWidth) {
  return { fillColor, radius, strokeWidth, fillOpacity: 1, strokeColor: colors.onDark };
}

const LARGE_DOT_PAINT = buildDotPaint(colors.accent, 9, 3);
const SMALL_DOT_PAINT = buildDotPaint(colors.accent, 2.5, 1.5);
const CROSSING_PAINT = { ...buildDotPaint(colors.mapError, 14, 3), fillOpacity: 0.85 };
const POSITION_PAINT = buildDotPaint(colors.mapPosition, 7, 3);
const POSITION_HALO_PAINT = { ...buildDotPaint(colors.mapPosition, 22, 0), fillOpacity: 0.3 };

/** Returns the features of an outline's area and edges. */
export function buildShapeFeatures({ vertices }) {
  const positions = vertices.map((vertex) => vertex.position);
  const closedRing = [...positions, positions[0]];
  return [
    ...(positions.length >= 3 ? [buildFillFeature(closedRing, FILL_PAINT)] : []),
    ...(positions.length >= 2 ? [buildLineFeature(closedRing, LINE_PAINT)] : []),
  ];
}

/** Returns the features of an editable outline: its shape, its points and any crossings. */
export function buildOutlineFeatures(points, { vertices, crossings }) {
  const isDense = vertices.length > MAX_LARGE_DOT_COUNT;
  function buildVertexFeature({ position, pointIndex }) {
    const source = points[pointIndex]?.source;
    const isLarge = source === 'tap' || (source === 'shape' && !isDense);
    return buildDotFeature(position, isLarge ? LARGE_DOT_PAINT : SMALL_DOT_PAINT);
  }
  return [
    ...buildShapeFeatures({ vertices }),
    ...vertices.map(buildVertexFeature),
    ...crossings.map((position) => buildDotFeature(position, CROSSING_PAINT)),
  ];
}

/** Returns the features of a walk in progress: the open track, its start, and the area so far. */
export function buildTrackFeatures(points, { vertices }) {
  const track = points.map((point) => point.position);
  const ring = vertices.map((vertex) => vertex.position);
  return [
    ...(ring.length >= 3 ? [buildFillFeature([...ring, ring[0]], FILL_PAINT)] : []),
    ...(track.length >= 2 ? [buildLineFeature(track, LINE_PAINT)] : []),
    ...track.slice(0, 1).map((position) => buildDotFeature(position, LARGE_DOT_PAINT)),
  ];
}

/** Returns the features that mark the phone's `position`, which may be `null`. */
export function buildPositionFeatures(position) {
  if (!position) return [];
  return [POSITION_HALO_PAINT, POSITION_PAINT].map((paint) => buildDotFeature(position, paint));
}
