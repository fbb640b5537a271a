const { CROPS } = require('../../shared/crops');
const { rankClasses } = require('./classifier');

// The crop classifier's classes are `<crop>/<part>`, `other_plant` and `non_plant`.
const MIN_CROP_PROBABILITY = 0.2;
const MIN_SUGGESTION_PROBABILITY = 0.5;
const MIN_PART_SHARE = 0.02;

function getSubjectKey(crop, part) {
  return `${crop}/${part}`;
}

/** Sums the crop classifier's probabilities over each crop's parts. */
function sumOverParts(subjectProbabilities) {
  const sums = {};
  for (const [key, probability] of Object.entries(subjectProbabilities)) {
    const [subject] = key.split('/');
    sums[subject] = (sums[subject] ?? 0) + probability;
  }
  return sums;
}

/**
 * Returns null when a photo shows `part` of `crop`, and `{ unclearReason, suggestedCrop }`
 * otherwise.
 */
function findSubjectMismatch({ crop, part }, subjectProbabilities) {
  const probabilities = sumOverParts(subjectProbabilities);
  if (probabilities[crop] >= MIN_CROP_PROBABILITY) {
    const partShare = subjectProbabilities[getSubjectKey(crop, part)] / probabilities[crop];
    // A leaf head's answer for a pod or fruit, or the reverse, has no measured precision.
    return partShare < MIN_PART_SHARE
      ? { unclearReason: 'low_confidence', suggestedCrop: null }
      : null;
  }
  const [subject] = rankClasses(probabilities).filter((key) => key !== crop);
  return CROPS.includes(subject) && probabilities[subject] >= MIN_SUGGESTION_PROBABILITY
    ? { unclearReason: 'crop_mismatch', suggestedCrop: subject }
    : { unclearReason: 'unsupported_subject', suggestedCrop: null };
}

module.exports = { findSubjectMismatch, getSubjectKey };
