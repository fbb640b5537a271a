const { HEALTHY } = require('../functions/src/engine/bands');
const { rankClasses } = require('../functions/src/engine/classifier');

// A scan here is a dataset row with its diagnosis as `result`. A rate is { hitCount, count }.

function measureRate(items, isHit) {
  return { hitCount: items.filter(isHit).length, count: items.length };
}

function isInTopClasses({ condition, result }, classCount) {
  return rankClasses(result.probabilities).slice(0, classCount).includes(condition);
}

function isAnswerCorrect({ condition, result }) {
  return condition === (result.outcome === 'healthy' ? HEALTHY : result.findings[0]?.conditionKey);
}

function filterByBand(scans, band) {
  return scans.filter(({ result }) => result.band === band);
}

function measureTopAccuracy(scans, classCount) {
  return measureRate(scans, (scan) => isInTopClasses(scan, classCount));
}

function measureBandPrecision(scans, band) {
  return measureRate(filterByBand(scans, band), isAnswerCorrect);
}

function measureBandShare(scans, band) {
  return measureRate(scans, ({ result }) => result.band === band);
}

function measureAnsweredShare(scans) {
  return measureRate(scans, ({ result }) => result.outcome !== 'unclear');
}

function measureFalseHealthyRate(scans) {
  const diseasedScans = scans.filter(({ condition }) => condition !== HEALTHY);
  return measureRate(diseasedScans, ({ result }) => result.outcome === 'healthy');
}

/** How often a low-band finding at `rank` names the photo's condition. */
function measureLowFindingPrecision(scans, rank) {
  return measureRate(
    scans.filter(({ result }) => result.findings[rank - 1]?.band === 'low'),
    ({ condition, result }) => result.findings[rank - 1].conditionKey === condition,
  );
}

module.exports = {
  measureAnsweredShare,
  measureBandPrecision,
  measureBandShare,
  measureFalseHealthyRate,
  measureLowFindingPrecision,
  measureRate,
  measureTopAccuracy,
};
