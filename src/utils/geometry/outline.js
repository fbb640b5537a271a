import {
  MAX_FIELD_AREA_M2,
  MIN_BOUNDARY_POINTS,
  MIN_FIELD_AREA_M2,
} from '../../../functions/shared/limits';
import { getAreaM2 } from './area';
import { createPlane } from './plane';
import { removeLoops } from './removeLoops';
import { trimOvershoot } from './trimOvershoot';

/** Returns why a field cannot have `areaM2`, or `null`. */
export function findAreaProblem(areaM2) {
  if (areaM2 < MIN_FIELD_AREA_M2) return 'too_small';
  return areaM2 > MAX_FIELD_AREA_M2 ? 'too_large' : null;
}

/**
 * Derives the field's outline from the editor's `points` (`{ position, source }`), repairing what
 * walked points add by GPS error. Returns:
 * - `vertices`: `{ position, pointIndex }`, without `pointIndex` where a loop was cut off
 * - `crossings`: the positions at which the outline still crosses itself
 * - `areaM2`
 * - `problem`: `null`, 'too_few_points', 'self_crossing', 'too_small' or 'too_large'
 */
export function resolveOutline(points) {
  if (points.length < MIN_BOUNDARY_POINTS) {
    const vertices = points.map(({ position }, pointIndex) => ({ position, pointIndex }));
    return { vertices, crossings: [], areaM2: 0, problem: 'too_few_points' };
  }

  const plane = createPlane(points[0].position);
  const ring = points.map(({ position, source }, pointIndex) => {
    const { x, y } = plane.project(position);
    return { x, y, position, pointIndex, isWalked: source === 'walk' };
  });
  const repairedRing = removeLoops(trimOvershoot(ring));
  const vertices = repairedRing.vertices.map((vertex) =>
    vertex.position ? vertex : { position: plane.unproject(vertex) },
  );
  const crossings = repairedRing.crossings.map(plane.unproject);
  // Rounding keeps a square of exactly the minimum area from measuring just below it.
  const areaM2 = Number(getAreaM2(vertices.map((vertex) => vertex.position)).toFixed(2));
  const problem = crossings.length > 0 ? 'self_crossing' : findAreaProblem(areaM2);
  return { vertices, crossings, areaM2, problem };
}
