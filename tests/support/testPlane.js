import { createPlane } from '../../src/utils/geometry/plane';

const plane = createPlane([-1.36, 7.38]);

/** Returns the `[lng, lat]` that is `x` metres east and `y` metres north of a point in Ghana. */
export function toTestPosition([x, y]) {
  return plane.unproject({ x, y });
}

/** Returns editor points from `source` at the `[x, y]` metres of `corners`. */
export function buildPoints(corners, source = 'tap') {
  return corners.map((corner) => ({ position: toTestPosition(corner), source }));
}

/** Returns the `[x, y]` of each step of about `stepM` along `corners`, without the last corner. */
export function interpolatePath(corners, stepM) {
  return corners.slice(1).flatMap(([endX, endY], index) => {
    const [x, y] = corners[index];
    const stepCount = Math.round(Math.hypot(endX - x, endY - y) / stepM);
    return Array.from({ length: stepCount }, (_, step) => [
      x + ((endX - x) * step) / stepCount,
      y + ((endY - y) * step) / stepCount,
    ]);
  });
}

/** Returns the fix at the `[x, y]` metres of `point`, `second` seconds into a walk. */
export function buildFix(point, second, accuracyM = 4) {
  const [lng, lat] = toTestPosition(point);
  return { lat, lng, accuracyM, timestamp: second * 1000 };
}
