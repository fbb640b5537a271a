// A linear model is { classes: string[], weights: Float32Array[], biases: number[] }, with one
// weight vector and one bias for each class.

function computeDotProduct(first, second) {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) sum += first[index] * second[index];
  return sum;
}

function computeLogits({ weights, biases }, features) {
  if (features.length !== weights[0].length) {
    throw new Error(`Expected ${weights[0].length} features, got ${features.length}.`);
  }
  return weights.map((classWeights, index) => {
    return computeDotProduct(classWeights, features) + biases[index];
  });
}

function computeSoftmax(logits) {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value);
  return exponentials.map((value) => value / total);
}

/** Returns `{ [class]: probability }` for one feature vector. */
function predictProbabilities(model, features) {
  const probabilities = computeSoftmax(computeLogits(model, features));
  return Object.fromEntries(model.classes.map((key, index) => [key, probabilities[index]]));
}

/** Returns the keys of `{ [class]: probability }`, the most probable first. */
function rankClasses(probabilities) {
  return Object.keys(probabilities).sort(
    (first, second) => probabilities[second] - probabilities[first],
  );
}

module.exports = {
  computeDotProduct,
  computeLogits,
  computeSoftmax,
  predictProbabilities,
  rankClasses,
};
