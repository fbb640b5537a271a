const { fitLogisticRegression } = require('./logisticRegression');

const examples = [
  [-1, 0, 3],
  [-1, 1, 1],
  [1, 0, 1],
  [1, 1, 9],
].map(([value, classIndex, weight]) => ({ features: Float32Array.of(value), classIndex, weight }));

function computeOdds({ weights, biases }, value) {
  return Math.exp((weights[1][0] - weights[0][0]) * value + biases[1] - biases[0]);
}

// Without a penalty, the maximum-likelihood odds are the ratio of the example weights.
test.each([
  [-1, 1 / 3],
  [1, 9],
])('recovers the weighted odds at the feature value %d', (value, expectedOdds) => {
  const model = fitLogisticRegression(examples, { classCount: 2, penalty: 1e-6 });

  expect(computeOdds(model, value) / expectedOdds).toBeCloseTo(1, 1);
});

test('tends to even odds under a large penalty', () => {
  const model = fitLogisticRegression(examples, { classCount: 2, penalty: 1e4 });

  expect(computeOdds(model, 1)).toBeCloseTo(1, 2);
});
