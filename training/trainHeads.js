const { predictProbabilities, rankClasses } = require('../functions/src/engine/classifier');
const { findSubjectMismatch } = require('../functions/src/engine/subject');
const { fitThresholds, scaleTemperature, tightenHealthyThreshold } = require('./calibration');
const { OTHER_CROP } = require('./dataset');
const { fitClassifier } = require('./fitClassifier');

// With fewer held-out photos than these, a head or class has too little evidence for 'high'.
const MIN_HEAD_CALIBRATION_PHOTOS = 100;
const MIN_CLASS_CALIBRATION_PHOTOS = 5;
// The kernel's cost is cubic in its photo count, so the crop classifier's takes every sixth crop photo.
const CROP_SUPPORT_STRIDE = 6;

const toSubjectExample = (row) => ({ features: row.subjectFeatures, label: row.subject });
const toConditionExample = (row) => ({ features: row.conditionFeatures, label: row.condition });

function trainCropClassifier({ trainingRows, calibrationRows }) {
  console.error('Fitting the crop classifier');
  const isSupport = (_example, index) =>
    trainingRows[index].crop === OTHER_CROP || index % CROP_SUPPORT_STRIDE === 0;
  const classifier = fitClassifier(trainingRows.map(toSubjectExample), isSupport);
  return scaleTemperature(classifier, calibrationRows.map(toSubjectExample));
}

function trainHead(trainingRows, calibrationRows) {
  const [{ subject, crop, part }] = trainingRows;
  console.error(`Fitting ${subject}`);
  const classifier = scaleTemperature(
    fitClassifier(trainingRows.map(toConditionExample)),
    calibrationRows.map(toConditionExample),
  );
  const mediumOnlyClasses = classifier.classes.filter(
    (key) =>
      calibrationRows.length < MIN_HEAD_CALIBRATION_PHOTOS ||
      calibrationRows.filter((row) => row.condition === key).length < MIN_CLASS_CALIBRATION_PHOTOS,
  );
  return { crop, part, mediumOnlyClasses, ...classifier };
}

/** Returns the top prediction for each row that the crop check would let through to `head`. */
function listPredictions({ head, cropClassifier }, rows) {
  return rows
    .filter(
      (row) =>
        !findSubjectMismatch(head, predictProbabilities(cropClassifier, row.subjectFeatures)),
    )
    .map(({ conditionFeatures, condition }) => {
      const probabilities = predictProbabilities(head, conditionFeatures);
      const [predicted] = rankClasses(probabilities);
      return {
        predicted,
        label: condition,
        probability: probabilities[predicted],
        isMediumOnly: head.mediumOnlyClasses.includes(predicted),
      };
    });
}

/** Returns `{ cropClassifier, heads }`, fitted on `trainingRows` and calibrated on the others. */
function trainHeads({ trainingRows, calibrationRows }) {
  const cropClassifier = trainCropClassifier({ trainingRows, calibrationRows });
  const cropRows = trainingRows.filter((row) => row.crop !== OTHER_CROP);
  const results = [...new Set(cropRows.map((row) => row.subject))].map((subject) => {
    const isOfSubject = (row) => row.subject === subject;
    const heldOutRows = calibrationRows.filter(isOfSubject);
    const head = trainHead(trainingRows.filter(isOfSubject), heldOutRows);
    return { head, predictions: listPredictions({ head, cropClassifier }, heldOutRows) };
  });
  // One head's held-out photos are too few to locate a 95% precision, so the heads share thresholds.
  const thresholds = fitThresholds(results.flatMap((result) => result.predictions));
  const heads = results.map(({ head, predictions }) => ({
    thresholds: tightenHealthyThreshold(thresholds, predictions),
    ...head,
  }));
  return { cropClassifier, heads };
}

module.exports = { trainHeads };
