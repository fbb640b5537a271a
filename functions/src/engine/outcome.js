const { MAX_FINDINGS } = require('../../shared/limits');
const { HEALTHY, getBand } = require('./bands');
const { computeSoftmax, predictProbabilities, rankClasses } = require('./classifier');
const { findSubjectMismatch } = require('./subject');

const MIN_ALTERNATIVE_PROBABILITY = 0.02;
// Bounds how strongly one photo can vote against a class.
const PROBABILITY_FLOOR = 0.001;

function buildUnclearResult({ unclearReason, suggestedCrop = null, findings = [], probabilities }) {
  return { outcome: 'unclear', band: null, unclearReason, suggestedCrop, findings, probabilities };
}

/** Returns the normalised geometric mean of several `{ [class]: probability }` objects. */
function combineProbabilities(distributions) {
  if (distributions.length === 1) return distributions[0];
  const classes = Object.keys(distributions[0]);
  const meanLogs = classes.map((key) => {
    const logs = distributions.map((entry) => Math.log(Math.max(entry[key], PROBABILITY_FLOOR)));
    return logs.reduce((sum, value) => sum + value) / logs.length;
  });
  const combined = computeSoftmax(meanLogs);
  return Object.fromEntries(classes.map((key, index) => [key, combined[index]]));
}

function combinePhotos(photos) {
  return combineProbabilities(photos.map((photo) => photo.probabilities));
}

function getTopClass(head, probabilities) {
  const [key] = rankClasses(probabilities);
  return { key, band: getBand(head, key, probabilities[key]) };
}

/** Bands are measured for the top class only, so every alternative is 'low'. */
function listFindings(probabilities, topBand) {
  return rankClasses(probabilities)
    .filter((key) => key !== HEALTHY)
    .filter((key, index) => index === 0 || probabilities[key] >= MIN_ALTERNATIVE_PROBABILITY)
    .slice(0, MAX_FINDINGS)
    .map((conditionKey, index) => ({
      rank: index + 1,
      conditionKey,
      band: index === 0 ? topBand : 'low',
    }));
}

/** Healthy leaves are no evidence against a condition that another leaf shows. */
function selectEvidence(head, photos) {
  const topClasses = photos.map((photo) => getTopClass(head, photo.probabilities));
  const hasCondition = topClasses.some(({ key, band }) => key !== HEALTHY && band !== 'low');
  return hasCondition ? photos.filter((_, index) => topClasses[index].key !== HEALTHY) : photos;
}

/** Returns the top class of the photos' combined `probabilities`, with the band that they support. */
function getCombinedTopClass(head, photos, probabilities) {
  const { key, band } = getTopClass(head, probabilities);
  const agreeingBands = photos
    .map((photo) => getTopClass(head, photo.probabilities))
    .filter((topClass) => topClass.key === key)
    .map((topClass) => topClass.band);
  // Photos that each show a different condition can still have `healthy` as their mean's top class.
  if (key === HEALTHY && agreeingBands.length === 0) return { key, band: 'low' };
  // Agreement between uncertain photos is not the evidence on which 'high' was calibrated.
  if (band === 'high' && !agreeingBands.includes('high')) return { key, band: 'medium' };
  return { key, band };
}

function classifyCondition(head, photos) {
  const evidence = selectEvidence(head, photos);
  const probabilities = combinePhotos(evidence);
  const { key, band } = getCombinedTopClass(head, evidence, probabilities);
  if (band === 'low') {
    const findings = listFindings(probabilities, 'low');
    return buildUnclearResult({ unclearReason: 'low_confidence', findings, probabilities });
  }
  return {
    outcome: key === HEALTHY ? 'healthy' : 'diseased',
    band,
    unclearReason: null,
    suggestedCrop: null,
    findings: key === HEALTHY ? [] : listFindings(probabilities, band),
    probabilities,
  };
}

/** Returns what `decideOutcome` needs to know about one photo. */
function scorePhoto(
  { head, cropClassifier },
  { conditionFeatures, subjectFeatures, qualityIssue },
) {
  return {
    qualityIssue,
    probabilities: predictProbabilities(head, conditionFeatures),
    subjectProbabilities: predictProbabilities(cropClassifier, subjectFeatures),
  };
}

/**
 * Decides a scan's result from its scored photos. Photos of low quality are ignored, and so are
 * photos of another subject unless they are the majority.
 */
function decideOutcome(head, photos) {
  const usablePhotos = photos.filter((photo) => photo.qualityIssue === null);
  if (usablePhotos.length === 0) {
    const probabilities = combinePhotos(photos);
    return buildUnclearResult({ unclearReason: 'low_image_quality', probabilities });
  }
  const mismatches = usablePhotos.map((photo) =>
    findSubjectMismatch(head, photo.subjectProbabilities),
  );
  const matchingPhotos = usablePhotos.filter((_, index) => mismatches[index] === null);
  if (matchingPhotos.length < usablePhotos.length / 2) {
    const mismatch = mismatches.find((entry) => entry?.suggestedCrop) ?? mismatches.find(Boolean);
    return buildUnclearResult({ ...mismatch, probabilities: combinePhotos(usablePhotos) });
  }
  return classifyCondition(head, matchingPhotos);
}

module.exports = { buildUnclearResult, decideOutcome, scorePhoto };
