const {
  computeDotProduct,
  computeLogits,
  computeSoftmax,
} = require('../functions/src/engine/linearModel');
const { addScaled, minimise } = require('./minimise');

const VARIANCE_FLOOR = 1e-6;

/** Returns the means and scales that give the features zero mean and a total variance of 1. */
function fitStandardisation(vectors) {
  const dimension = vectors[0].length;
  const means = new Float32Array(dimension);
  const variances = new Float32Array(dimension);
  for (const vector of vectors) addScaled(means, vector, 1 / vectors.length);
  for (const vector of vectors) {
    for (let index = 0; index < dimension; index += 1) {
      variances[index] += (vector[index] - means[index]) ** 2 / vectors.length;
    }
  }
  const scales = variances.map((value) => 1 / Math.sqrt((value + VARIANCE_FLOOR) * dimension));
  return { means, scales };
}

/** Views a flat parameter vector as a linear model: every class's weights, then the biases. */
function viewAsModel(parameters, classCount) {
  const dimension = parameters.length / classCount - 1;
  return {
    weights: Array.from({ length: classCount }, (_, index) =>
      parameters.subarray(index * dimension, (index + 1) * dimension),
    ),
    biases: parameters.subarray(classCount * dimension),
  };
}

function computeLoss(parameters, { examples, classCount, penalty }) {
  const model = viewAsModel(parameters, classCount);
  const gradient = parameters.map((value) => penalty * value);
  const gradientModel = viewAsModel(gradient, classCount);
  let loss = (penalty / 2) * computeDotProduct(parameters, parameters);
  for (const { features, classIndex, weight } of examples) {
    const probabilities = computeSoftmax(computeLogits(model, features));
    loss -= weight * Math.log(probabilities[classIndex]);
    probabilities.forEach((probability, index) => {
      const residual = weight * (probability - (index === classIndex ? 1 : 0));
      addScaled(gradientModel.weights[index], features, residual);
      gradientModel.biases[index] += residual;
    });
  }
  return { loss, gradient };
}

/**
 * Fits a multinomial logistic regression with an L2 `penalty` to `{ features, label, weight }`
 * examples. The returned linear model takes raw features: the standardisation is folded into it.
 */
function fitLogisticRegression(examples, penalty) {
  const classes = [...new Set(examples.map((example) => example.label))].sort();
  const { means, scales } = fitStandardisation(examples.map((example) => example.features));
  const problem = {
    penalty,
    classCount: classes.length,
    examples: examples.map(({ features, label, weight }) => ({
      features: features.map((value, index) => (value - means[index]) * scales[index]),
      classIndex: classes.indexOf(label),
      weight,
    })),
  };
  const parameterCount = classes.length * (means.length + 1);
  const parameters = minimise((point) => computeLoss(point, problem), parameterCount);
  const fitted = viewAsModel(parameters, classes.length);
  const weights = fitted.weights.map((vector) =>
    vector.map((value, index) => value * scales[index]),
  );
  const biases = weights.map(
    (vector, index) => fitted.biases[index] - computeDotProduct(vector, means),
  );
  return { classes, weights, biases };
}

module.exports = { fitLogisticRegression };
