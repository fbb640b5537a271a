import { MAX_BOUNDARY_POINTS } from '../../../functions/shared/limits';
import { getDistanceM } from './plane';

// A drawing is `{ points, history }`, and a point is `{ position, source }`. `source` is 'tap',
// 'walk' or 'shape', the last for a corner of a complete shape: a saved boundary or a square.

const MIN_WALK_SPACING_M = 5;
const MIN_TAP_SPACING_M = 0.1;
const MAX_HISTORY_LENGTH = 100;

export function createDrawing(points) {
  return { points, history: [] };
}

export function toShapePoints(positions) {
  return positions.map((position) => ({ position, source: 'shape' }));
}

export function isCompleteShape(points) {
  return points[0]?.source === 'shape';
}

export function isFull(points) {
  return points.length >= MAX_BOUNDARY_POINTS;
}

/** Replaces the points of `drawing`, as one step that can be undone. */
export function replacePoints(drawing, points) {
  return { points, history: [...drawing.history, drawing.points].slice(-MAX_HISTORY_LENGTH) };
}

/** Returns the index at which inserting `position` lengthens the ring least. */
function findInsertionIndex(points, position) {
  const detoursM = points.map(({ position: start }, index) => {
    const end = points[(index + 1) % points.length].position;
    return getDistanceM(start, position) + getDistanceM(position, end) - getDistanceM(start, end);
  });
  return detoursM.indexOf(Math.min(...detoursM)) + 1;
}

function isNear(point, position, spacingM) {
  return point !== undefined && getDistanceM(point.position, position) < spacingM;
}

/** Appends `position`, or inserts it into the nearest edge of a complete shape. */
export function addTappedPoint(drawing, position) {
  const { points } = drawing;
  const index = isCompleteShape(points) ? findInsertionIndex(points, position) : points.length;
  const neighbours = [points[index - 1], points[index % points.length]];
  if (isFull(points) || neighbours.some((point) => isNear(point, position, MIN_TAP_SPACING_M))) {
    return drawing;
  }
  const point = { position, source: 'tap' };
  return replacePoints(drawing, [...points.slice(0, index), point, ...points.slice(index)]);
}

/** Appends `position` once it is far enough from the last point. It replaces a complete shape. */
export function addWalkedPoint(drawing, position) {
  const points = isCompleteShape(drawing.points) ? [] : drawing.points;
  if (isFull(points) || isNear(points[points.length - 1], position, MIN_WALK_SPACING_M)) {
    return drawing;
  }
  return replacePoints(drawing, [...points, { position, source: 'walk' }]);
}

/** Returns `points` with the point at `pointIndex` at `position`. */
export function movePoint(points, { pointIndex, position }) {
  return points.map((point, index) => (index === pointIndex ? { ...point, position } : point));
}

export function canUndo({ points, history }) {
  return history.length > 0 || (points.length > 0 && !isCompleteShape(points));
}

/** Reverts the last step. Beyond the history, as in a restored draft, it removes the last point. */
export function undoStep(drawing) {
  const { points, history } = drawing;
  if (!canUndo(drawing)) return drawing;
  return {
    points: history[history.length - 1] ?? points.slice(0, -1),
    history: history.slice(0, -1),
  };
}
