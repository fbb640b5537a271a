const { HEALTHY } = require('../functions/src/engine/bands');
const { computeLogits, computeSoftmax } = require('../functions/src/engine/classifier');

// Each is stricter than the promised figure (94%, 72%, 2%), to allow for sampling error.
const HIGH_PRECISION = 0.965;
const MEDIUM_PRECISION = 0.78;
const MAX_FALSE_HEALTHY_RATE = 0.012;

const MIN_BAND_SIZE = 30;
// A threshold that no probability reaches.
const UNREACHABLE = 2;
const LOGIT_SCALES = Array.from({ length: 80 }, (_, index) => 0.05 * 1.05 ** index);

/** Temperature scaling: returns `classifier` with the logit scale that minimises the log loss. */
function scaleTemperature(classifier, examples) {
  const logits = examples.map((example) => computeLogits(classifier, example.features));
  const losses = LOGIT_SCALES.map((scale) =>
    examples.reduce((loss, { label }, index) => {
      const probabilities = computeSoftmax(logits[index].map((logit) => logit * scale));
      return loss - Math.log(probabilities[classifier.classes.indexOf(label)]);
    }, 0),
  );
  return { ...classifier, logitScale: LOGIT_SCALES[losses.indexOf(Math.min(...losses))] };
}

function sortByProbability(predictions) {
  return [...predictions].sort((first, second) => second.probability - first.probability);
}

/** Returns the lowest threshold at which the predictions at or above it reach `precision`. */
function findPrecisionThreshold(predictions, precision) {
  let threshold = UNREACHABLE;
  let correctCount = 0;
  const sorted = sortByProbability(predictions);
  sorted.forEach(({ predicted, label, probability }, index) => {
    if (predicted === label) correctCount += 1;
    // A threshold admits all predictions of equal probability.
    if (sorted[index + 1]?.probability === probability) return;
    const count = index + 1;
    if (count >= MIN_BAND_SIZE && correctCount / count >= precision) threshold = probability;
  });
  return threshold;
}

/** Returns the threshold that admits at most MAX_FALSE_HEALTHY_RATE of the diseased photos. */
function findHealthyThreshold(predictions) {
  const diseased = predictions.filter(({ label }) => label !== HEALTHY);
  const misses = sortByProbability(diseased.filter(({ predicted }) => predicted === HEALTHY));
  const firstExcessMiss = misses[Math.floor(MAX_FALSE_HEALTHY_RATE * diseased.length)];
  return firstExcessMiss ? firstExcessMiss.probability + Number.EPSILON : 0;
}

/**
 * Fits `{ high, medium, healthy }` to held-out top predictions of the form
 * `{ predicted, label, probability, isMediumOnly }`.
 */
function fitThresholds(predictions) {
  const minHealthy = findHealthyThreshold(predictions);
  const admitted = predictions.filter(
    ({ predicted, probability }) => predicted !== HEALTHY || probability >= minHealthy,
  );
  const high = findPrecisionThreshold(
    admitted.filter(({ isMediumOnly }) => !isMediumOnly),
    HIGH_PRECISION,
  );
  const belowHigh = admitted.filter((entry) => entry.isMediumOnly || entry.probability < high);
  const medium = Math.min(high, findPrecisionThreshold(belowHigh, MEDIUM_PRECISION));
  return { high, medium, healthy: Math.max(minHealthy, medium) };
}

/** Raises the shared `healthy` threshold for a head whose own predictions need a higher one. */
function tightenHealthyThreshold(thresholds, headPredictions) {
  return {
    ...thresholds,
    healthy: Math.max(thresholds.healthy, findHealthyThreshold(headPredictions)),
  };
}

module.exports = { fitThresholds, tightenHealthyThreshold, scaleTemperature };
