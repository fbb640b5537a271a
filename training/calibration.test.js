const { predictProbabilities } = require('../functions/src/engine/classifier');
const { fitThresholds, scaleTemperature, tightenHealthyThreshold } = require('./calibration');

/** Returns 100 predictions of 'rust' at `probability`, of which `correctCount` are correct. */
function buildPredictions(probability, correctCount, overrides) {
  return Array.from({ length: 100 }, (_, index) => ({
    predicted: 'rust',
    label: index < correctCount ? 'rust' : 'blight',
    probability,
    isMediumOnly: false,
    ...overrides,
  }));
}

test('scales an overconfident classifier to its observed accuracy', () => {
  const features = Float32Array.of(1);
  const classifier = {
    classes: ['blight', 'rust'],
    logitScale: 1,
    means: [0],
    scales: [1],
    weights: [[0], [4]],
    biases: [0, 0],
    supportVectors: [],
    coefficients: [[], []],
  };
  const examples = ['rust', 'rust', 'rust', 'blight'].map((label) => ({ features, label }));

  const { rust } = predictProbabilities(scaleTemperature(classifier, examples), features);

  expect(rust).toBeCloseTo(0.75, 1);
});

test('sets each threshold where its own band is precise enough', () => {
  const thresholds = fitThresholds([
    ...buildPredictions(0.95, 99),
    ...buildPredictions(0.7, 80),
    ...buildPredictions(0.5, 40),
  ]);

  expect(thresholds).toMatchObject({ high: 0.95, medium: 0.7 });
});

test('leaves high unreachable when no predictions are precise enough', () => {
  expect(fitThresholds(buildPredictions(0.99, 80)).high).toBeGreaterThan(1);
});

test('takes no evidence for high from medium-only classes', () => {
  expect(fitThresholds(buildPredictions(0.99, 100, { isMediumOnly: true })).high).toBeGreaterThan(
    1,
  );
});

test('raises the healthy threshold above frequent false-healthy predictions', () => {
  const thresholds = fitThresholds([
    ...buildPredictions(0.7, 80),
    ...buildPredictions(0.85, 100, { predicted: 'healthy' }),
  ]);

  expect(thresholds.healthy).toBeGreaterThan(0.85);
});

test('gives a head with its own false-healthy predictions a higher healthy threshold', () => {
  const shared = { high: 0.9, medium: 0.6, healthy: 0.7 };

  const { healthy } = tightenHealthyThreshold(
    shared,
    buildPredictions(0.95, 100, { predicted: 'healthy' }),
  );

  expect(healthy).toBeGreaterThan(0.95);
});
