const { computeDotProduct } = require('../functions/src/engine/classifier');

const HISTORY_LENGTH = 8;
const MAX_ITERATIONS = 150;
const RELATIVE_TOLERANCE = 1e-5;
const MIN_STEP_SIZE = 1e-6;

/** Adds `scale` times `source` to `target`, in place. */
function addScaled(target, source, scale) {
  for (let index = 0; index < target.length; index += 1) target[index] += scale * source[index];
  return target;
}

/** L-BFGS two-loop recursion: the inverse Hessian estimate applied to `gradient`. */
function computeDirection(gradient, history) {
  const direction = gradient.slice();
  const alphas = [];
  for (let index = history.length - 1; index >= 0; index -= 1) {
    const { step, change, curvature } = history[index];
    alphas[index] = computeDotProduct(step, direction) / curvature;
    addScaled(direction, change, -alphas[index]);
  }
  const latest = history.at(-1);
  const scale = latest
    ? latest.curvature / computeDotProduct(latest.change, latest.change)
    : 1 / Math.sqrt(computeDotProduct(gradient, gradient));
  const scaled = direction.map((value) => value * scale);
  history.forEach(({ step, change, curvature }, index) => {
    addScaled(scaled, step, alphas[index] - computeDotProduct(change, scaled) / curvature);
  });
  return scaled;
}

function searchLine(objective, current, direction) {
  for (let stepSize = 1; stepSize > MIN_STEP_SIZE; stepSize /= 2) {
    const point = addScaled(current.point.slice(), direction, -stepSize);
    const candidate = { point, ...objective(point) };
    if (candidate.loss < current.loss) return candidate;
  }
  return current;
}

/**
 * Minimises a strictly convex `objective(point) -> { loss, gradient }` by L-BFGS from the origin.
 * It uses no randomness, so equal inputs give equal results.
 */
function minimise(objective, dimension) {
  const origin = new Float32Array(dimension);
  let current = { point: origin, ...objective(origin) };
  let history = [];
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration += 1) {
    const next = searchLine(objective, current, computeDirection(current.gradient, history));
    if (current.loss - next.loss <= RELATIVE_TOLERANCE * current.loss) return next.point;
    const step = addScaled(next.point.slice(), current.point, -1);
    const change = addScaled(next.gradient.slice(), current.gradient, -1);
    const curvature = computeDotProduct(step, change);
    history = [...history, { step, change, curvature }].slice(-HISTORY_LENGTH);
    current = next;
  }
  return current.point;
}

module.exports = { addScaled, minimise };
