import { isCompleteShape, isFull } from '../../utils/geometry/drawing';

// Below this zoom a pixel covers about 10 m or more, too coarse to place a corner.
const MIN_DRAWING_ZOOM = 13;

/** Returns whether a tap should zoom in on the user's land instead of placing the first point. */
export function isFindingLand(points, zoom) {
  return points.length === 0 && zoom < MIN_DRAWING_ZOOM;
}

function getWalkMessage(points, walkStatus) {
  if (walkStatus === 'recording') return { key: 'walk.recording' };
  if (walkStatus === 'interrupted') {
    return { key: 'walk.interrupted', tone: 'warning', icon: 'pause-circle' };
  }
  if (isCompleteShape(points)) return { key: 'hints.walkReplacesShape' };
  if (points.length === 0) return { key: 'hints.startWalk' };
  return { key: 'walk.paused', tone: 'info', icon: 'pause-circle' };
}

/** Returns `{ key, tone?, icon? }` of the one message that matters most now, or `null`. */
export function getMapMessage({ problem, points, mode, walkStatus, zoom }) {
  if (problem) return { key: `problems.${problem}`, tone: 'danger', icon: 'alert-circle' };
  if (isFull(points)) return { key: 'problems.full', tone: 'warning', icon: 'alert-circle' };
  if (mode === 'walk') return getWalkMessage(points, walkStatus);
  if (isFindingLand(points, zoom)) return { key: 'hints.findLand' };
  if (isCompleteShape(points)) return { key: 'hints.adjustShape' };
  return points.length < 3 ? { key: 'hints.tapCorners' } : null;
}
