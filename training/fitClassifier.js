const { quantiseDirection, standardise } = require('../functions/src/engine/classifier');
const { computeMeanVector } = require('../functions/src/engine/features');
const { fitKernelRidge } = require('./kernelRidge');
const { fitLogisticRegression } = require('./logisticRegression');

// Chosen on `validation` and the calibration half of `external`.
const LOGISTIC_PENALTY = 0.1;
const KERNEL_PENALTY = 0.2;
const KERNEL_LOGIT_SCALE = 6;
const CLASS_BALANCE_EXPONENT = 0.5;

const VARIANCE_FLOOR = 1e-9;

/** Returns the means and scales that give the features zero mean and a total variance of 1. */
function fitStandardisation(vectors) {
  const means = computeMeanVector(vectors);
  const variances = computeMeanVector(
    vectors.map((vector) => vector.map((value, index) => (value - means[index]) ** 2)),
  );
  const scales = variances.map((value) => 1 / Math.sqrt((value + VARIANCE_FLOOR) * means.length));
  return { means, scales };
}

function countByClass(examples) {
  const counts = [];
  for (const { classIndex } of examples) counts[classIndex] = (counts[classIndex] ?? 0) + 1;
  return counts;
}

/** Adds weights with a mean of 1 that partly offset the class imbalance. */
function addWeights(examples) {
  const classWeights = countByClass(examples).map((count) => count ** -CLASS_BALANCE_EXPONENT);
  const total = examples.reduce((sum, { classIndex }) => sum + classWeights[classIndex], 0);
  return examples.map((example) => ({
    ...example,
    weight: (classWeights[example.classIndex] * examples.length) / total,
  }));
}

/**
 * Fits a classifier (see classifier.js) to `{ features, label }` examples. Those for which
 * `isSupport(example, index)` holds are stored, and fit the kernel term.
 */
function fitClassifier(rawExamples, isSupport = () => true) {
  const classes = [...new Set(rawExamples.map((example) => example.label))].sort();
  const standardisation = fitStandardisation(rawExamples.map((example) => example.features));
  const examples = rawExamples.map(({ features, label }) => ({
    label,
    features: standardise(standardisation, features),
    classIndex: classes.indexOf(label),
  }));
  const classCount = classes.length;
  const linear = fitLogisticRegression(addWeights(examples), {
    classCount,
    penalty: LOGISTIC_PENALTY,
  });
  const supportExamples = addWeights(examples.filter(isSupport)).map((example) => ({
    ...example,
    direction: quantiseDirection(example.features),
  }));
  const coefficients = fitKernelRidge(supportExamples, { classCount, penalty: KERNEL_PENALTY });
  return {
    classes,
    logitScale: 1,
    ...standardisation,
    ...linear,
    coefficients: coefficients.map((vector) => vector.map((value) => value * KERNEL_LOGIT_SCALE)),
    supportVectors: supportExamples.map((example) => example.direction),
  };
}

module.exports = { fitClassifier };
