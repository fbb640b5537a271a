const { predictProbabilities, rankClasses } = require('../functions/src/engine/linearModel');
const { fitThresholds, scaleTemperature } = require('./calibration');
const { OTHER_CROP } = require('./dataset');
const { fitLogisticRegression } = require('./logisticRegression');

const HEAD_PENALTY = 0.1;
const CROP_CLASSIFIER_PENALTY = 0.1;
const MIN_CALIBRATION_PHOTOS = 5;
// Cabbage's photos are few, partly model-labelled and partly of other brassicas.
const MEDIUM_ONLY_CROPS = ['cabbage'];

function toExamples(rows, labelColumn) {
  const counts = {};
  for (const row of rows) counts[row[labelColumn]] = (counts[row[labelColumn]] ?? 0) + 1;
  const weights = rows.map((row) => counts[row[labelColumn]] ** -0.5);
  const meanWeight = weights.reduce((sum, weight) => sum + weight, 0) / rows.length;
  return rows.map((row, index) => ({
    features: row.features,
    label: row[labelColumn],
    weight: weights[index] / meanWeight,
  }));
}

function fitCalibratedModel({ trainingRows, calibrationRows }, labelColumn, penalty) {
  const model = fitLogisticRegression(toExamples(trainingRows, labelColumn), penalty);
  return scaleTemperature(model, toExamples(calibrationRows, labelColumn));
}

function trainHead(subject, data) {
  console.error(`Fitting ${subject}`);
  const trainingRows = data.trainingRows.filter((row) => row.subject === subject);
  const calibrationRows = data.calibrationRows.filter((row) => row.subject === subject);
  const [{ crop, part }] = trainingRows;
  const model = fitCalibratedModel({ trainingRows, calibrationRows }, 'condition', HEAD_PENALTY);
  const mediumOnlyClasses = model.classes.filter(
    (key) =>
      MEDIUM_ONLY_CROPS.includes(crop) ||
      calibrationRows.filter((row) => row.condition === key).length < MIN_CALIBRATION_PHOTOS,
  );
  const predictions = calibrationRows.map(({ features, condition }) => {
    const probabilities = predictProbabilities(model, features);
    const [predicted] = rankClasses(probabilities);
    return {
      predicted,
      label: condition,
      probability: probabilities[predicted],
      isMediumOnly: mediumOnlyClasses.includes(predicted),
    };
  });
  return { head: { crop, part, mediumOnlyClasses, ...model }, predictions };
}

/** Returns `{ cropClassifier, heads }`, fitted on `trainingRows` and calibrated on the others. */
function trainHeads(data) {
  const cropRows = data.trainingRows.filter((row) => row.crop !== OTHER_CROP);
  const subjects = [...new Set(cropRows.map((row) => row.subject))];
  const results = subjects.map((subject) => trainHead(subject, data));
  const thresholds = fitThresholds(results.flatMap((result) => result.predictions));
  console.error('Fitting the crop classifier');
  const cropClassifier = fitCalibratedModel(data, 'subject', CROP_CLASSIFIER_PENALTY);
  return {
    cropClassifier,
    heads: results.map(({ head }) => ({ thresholds, minCropProbability: 0.3, ...head })),
  };
}

module.exports = { trainHeads };
