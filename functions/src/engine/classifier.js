// A classifier adds the logits of a logistic regression (`weights`, `biases`) and of a kernel
// ridge regression (`supportVectors`, `coefficients`) over features standardised by `means` and
// `scales`. `logitScale` is its inverse temperature. Per-class arrays follow `classes`.

const KERNEL_SHARPNESS = 2;
// The length of a quantised direction. Components beyond 127, a quarter of it, are clipped.
const DIRECTION_LENGTH = 500;
const MAX_INT8 = 127;

function computeDotProduct(first, second) {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) sum += first[index] * second[index];
  return sum;
}

function standardise({ means, scales }, features) {
  if (features.length !== means.length) {
    throw new Error(`Expected ${means.length} features, got ${features.length}.`);
  }
  return features.map((value, index) => (value - means[index]) * scales[index]);
}

/** Returns the direction of `vector` in 8 bits a component, which keeps the head files small. */
function quantiseDirection(vector) {
  const scale = DIRECTION_LENGTH / Math.sqrt(computeDotProduct(vector, vector));
  return Int8Array.from(vector, (value) =>
    Math.max(-MAX_INT8, Math.min(MAX_INT8, Math.round(value * scale))),
  );
}

/** The exponential cosine kernel of two quantised directions. */
function computeKernel(first, second) {
  // Not computeDotProduct: a call site that sees two typed array kinds runs several times slower.
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) sum += first[index] * second[index];
  return Math.exp(KERNEL_SHARPNESS * (sum / DIRECTION_LENGTH ** 2 - 1));
}

function computeLogits(classifier, features) {
  const { weights, biases, supportVectors, coefficients, logitScale } = classifier;
  const standardised = standardise(classifier, features);
  const direction = quantiseDirection(standardised);
  const similarities = Float32Array.from(supportVectors, (vector) =>
    computeKernel(vector, direction),
  );
  return weights.map((classWeights, index) => {
    const linearLogit = computeDotProduct(classWeights, standardised) + biases[index];
    return logitScale * (linearLogit + computeDotProduct(coefficients[index], similarities));
  });
}

function computeSoftmax(logits) {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value);
  return exponentials.map((value) => value / total);
}

/** Returns `{ [class]: probability }` for one feature vector. */
function predictProbabilities(classifier, features) {
  const probabilities = computeSoftmax(computeLogits(classifier, features));
  return Object.fromEntries(classifier.classes.map((key, index) => [key, probabilities[index]]));
}

/** Returns the keys of `{ [class]: probability }`, the most probable first. */
function rankClasses(probabilities) {
  return Object.keys(probabilities).sort(
    (first, second) => probabilities[second] - probabilities[first],
  );
}

module.exports = {
  computeDotProduct,
  computeKernel,
  computeLogits,
  computeSoftmax,
  predictProbabilities,
  quantiseDirection,
  rankClasses,
  standardise,
};
