const { computeDotProduct, computeSoftmax } = require('../functions/src/engine/classifier');
const { addScaled, minimise } = require('./minimise');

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
    const probabilities = computeSoftmax(
      model.weights.map(
        (vector, index) => computeDotProduct(vector, features) + model.biases[index],
      ),
    );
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
 * Fits a multinomial logistic regression with an L2 `penalty` to `{ features, classIndex, weight }`
 * examples. Returns `{ weights, biases }`, with one entry of each per class.
 */
function fitLogisticRegression(examples, { classCount, penalty }) {
  const parameters = minimise(
    (point) => computeLoss(point, { examples, classCount, penalty }),
    classCount * (examples[0].features.length + 1),
  );
  return viewAsModel(parameters, classCount);
}

module.exports = { fitLogisticRegression };
