const { predictProbabilities } = require('../functions/src/engine/linearModel');
const { fitLogisticRegression } = require('./logisticRegression');

function buildExample(value, label, weight) {
  return { features: Float32Array.of(value, 7), label, weight };
}

// Without a penalty, the maximum-likelihood probabilities are the weighted frequencies.
const examples = [
  buildExample(100, 'rust', 3),
  buildExample(100, 'healthy', 1),
  buildExample(104, 'rust', 1),
  buildExample(104, 'healthy', 9),
];

test.each([
  [100, 0.75],
  [104, 0.1],
])('recovers the weighted class frequency at the raw feature value %d', (value, expected) => {
  const model = fitLogisticRegression(examples, 1e-6);

  expect(predictProbabilities(model, Float32Array.of(value, 7)).rust).toBeCloseTo(expected, 2);
});

test('tends to equal probabilities under a large penalty', () => {
  const model = fitLogisticRegression(examples, 1e4);

  expect(predictProbabilities(model, Float32Array.of(104, 7)).rust).toBeCloseTo(0.5, 2);
});

test('gives an identical model on a second run', () => {
  expect(fitLogisticRegression(examples, 0.1)).toEqual(fitLogisticRegression(examples, 0.1));
});
