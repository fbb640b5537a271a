import { Geodesic } from 'geographiclib-geodesic';
import { addWalkedPoint, createDrawing } from '../../src/utils/geometry/drawing';
import { createFixFilter } from '../../src/utils/geometry/fixFilter';
import { resolveOutline } from '../../src/utils/geometry/outline';
import { toPosition } from '../../src/utils/geometry/plane';

const OUTLIER_PROBABILITY = 0.015;
const STOP_PROBABILITY = 0.004;

/** Returns a seeded generator (mulberry32) of uniform and normal numbers. */
function createRandom(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  function getUniform(min = 0, max = 1) {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + ((max - min) * ((bits ^ (bits >>> 14)) >>> 0)) / 2 ** 32;
  }
  const getNormal = () =>
    Math.sqrt(-2 * Math.log(1 - getUniform())) * Math.cos(2 * Math.PI * getUniform());
  return { getUniform, getNormal };
}

/** Returns the `[x, y]` corners, in metres, of a convex or concave field of `areaM2`. */
function buildCorners({ getUniform }, areaM2, [minElongation, maxElongation]) {
  const cornerCount = Math.floor(getUniform(4, 9));
  const elongation = getUniform(minElongation, maxElongation);
  const corners = Array.from({ length: cornerCount }, (_, index) => {
    const angle = ((index + getUniform(0.2, 0.8)) / cornerCount) * 2 * Math.PI;
    const radius = getUniform(0.55, 1);
    return [elongation * radius * Math.cos(angle), radius * Math.sin(angle)];
  });
  const unscaledArea = corners.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = corners[(index + 1) % cornerCount];
    return sum + (x * nextY - y * nextX) / 2;
  }, 0);
  const scale = Math.sqrt(areaM2 / unscaledArea);
  const scaledCorners = corners.map(([x, y]) => [x * scale, y * scale]);
  return getUniform() < 0.5 ? scaledCorners : scaledCorners.reverse();
}

/** Returns the walker's true `[x, y]` each second: one lap with stops, and then the overshoot. */
function buildTrack({ getUniform }, corners, maxOvershootM) {
  const edges = corners.map(([x, y], index) => {
    const [nextX, nextY] = corners[(index + 1) % corners.length];
    return { x, y, dx: nextX - x, dy: nextY - y, lengthM: Math.hypot(nextX - x, nextY - y) };
  });
  const perimeterM = edges.reduce((sum, edge) => sum + edge.lengthM, 0);

  function locatePoint(distanceM) {
    let offsetM = distanceM;
    let index = 0;
    while (offsetM > edges[index].lengthM) {
      offsetM -= edges[index].lengthM;
      index = (index + 1) % edges.length;
    }
    const { x, y, dx, dy, lengthM } = edges[index];
    return [x + (dx * offsetM) / lengthM, y + (dy * offsetM) / lengthM];
  }

  const startM = getUniform() < 0.5 ? 0 : getUniform(0, perimeterM);
  const endM = startM + perimeterM + getUniform(0, maxOvershootM);
  const speedMPerS = getUniform(0.7, 1.5);
  const track = [];
  for (let distanceM = startM; distanceM < endM; distanceM += speedMPerS) {
    const durationS = getUniform() < STOP_PROBABILITY ? Math.round(getUniform(10, 90)) : 1;
    track.push(...Array(durationS).fill(locatePoint(distanceM)));
  }
  return track;
}

/**
 * Adds to `track` a Gauss-Markov drift whose horizontal RMS is `driftRmsM`, 1 m of white noise on
 * each axis, and bursts of 15 to 150 m outliers, of which half report a normal accuracy.
 */
function addNoise({ getUniform, getNormal }, track, driftRmsM) {
  const axisDeviationM = driftRmsM / Math.SQRT2;
  const retention = Math.exp(-1 / getUniform(10, 120));
  const stepDeviationM = axisDeviationM * Math.sqrt(1 - retention ** 2);
  let drift = [axisDeviationM * getNormal(), axisDeviationM * getNormal()];
  let burst = { endIndex: 0 };

  return track.map((point, index) => {
    drift = drift.map((value) => retention * value + stepDeviationM * getNormal());
    if (index >= burst.endIndex && getUniform() < OUTLIER_PROBABILITY) {
      const [angle, distanceM] = [getUniform(0, 2 * Math.PI), getUniform(15, 150)];
      burst = {
        endIndex: index + Math.floor(getUniform(1, 5)),
        offset: [distanceM * Math.cos(angle), distanceM * Math.sin(angle)],
        accuracyM: getUniform() < 0.5 ? distanceM : getUniform(4, 12),
      };
    }
    const { offset, accuracyM } =
      index < burst.endIndex ? burst : { offset: [0, 0], accuracyM: getUniform(4, 12) };
    const [x, y] = point.map((value, axis) => value + drift[axis] + offset[axis] + getNormal());
    return { x, y, accuracyM };
  });
}

/** Returns `{ fixes, areaM2 }`: the 1 Hz fixes of a walk round a random field, and its true area. */
export function simulateWalk(seed, options = {}) {
  const { driftRmsM = 5, areaRangeM2 = [5000, 50_000] } = options;
  const { elongationRange = [1, 3], maxOvershootM = 40 } = options;
  const random = createRandom(seed);
  const areaM2 = random.getUniform(...areaRangeM2);
  const track = buildTrack(random, buildCorners(random, areaM2, elongationRange), maxOvershootM);
  const [lat, lng] = [random.getUniform(-60, 60), random.getUniform(-180, 180)];
  const rotation = random.getUniform(0, 360);
  const fixes = addNoise(random, track, driftRmsM).map(({ x, y, accuracyM }, index) => {
    const azimuth = rotation + (Math.atan2(x, y) * 180) / Math.PI;
    const { lat2, lon2 } = Geodesic.WGS84.Direct(lat, lng, azimuth, Math.hypot(x, y));
    return { lat: lat2, lng: lon2, accuracyM, timestamp: index * 1000 };
  });
  return { fixes, areaM2 };
}

/** Returns the drawing that the editor records from `fixes`. */
export function recordWalk(fixes) {
  return fixes.filter(createFixFilter()).map(toPosition).reduce(addWalkedPoint, createDrawing([]));
}

/** Returns the share of `walkCount` walks that save, and the ascending area errors of those. */
export function evaluateWalks({ firstSeed, walkCount, ...options }) {
  const areaErrors = [];
  for (let seed = firstSeed; seed < firstSeed + walkCount; seed += 1) {
    const { fixes, areaM2 } = simulateWalk(seed, options);
    const outline = resolveOutline(recordWalk(fixes).points);
    if (outline.problem === null) areaErrors.push(Math.abs(outline.areaM2 / areaM2 - 1));
  }
  areaErrors.sort((first, second) => first - second);
  return { savedFraction: areaErrors.length / walkCount, areaErrors };
}
