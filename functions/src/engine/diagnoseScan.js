const { CROPS, getAnalysedPart, getPartsForCrop } = require('../../shared/crops');
const { MAX_PHOTOS_PER_SCAN } = require('../../shared/limits');
const { embedViews, poolViews } = require('./features');
const { assessSquareQuality, decodeSquare } = require('./image');
const { buildUnclearResult, decideOutcome, scorePhoto } = require('./outcome');

function validateScan({ crop, part, photos }) {
  if (!CROPS.includes(crop)) {
    throw new Error(`crop is "${crop}"; expected one of ${CROPS.join(', ')}.`);
  }
  const parts = getPartsForCrop(crop);
  if (!parts.includes(part)) {
    throw new Error(`part is "${part}"; expected one of ${parts.join(', ')} for ${crop}.`);
  }
  if (photos.length < 1 || photos.length > MAX_PHOTOS_PER_SCAN) {
    throw new Error(`photos has ${photos.length} items; expected 1 to ${MAX_PHOTOS_PER_SCAN}.`);
  }
}

async function decodePhoto(encodedImage) {
  const square = await decodeSquare(encodedImage);
  return { square, qualityIssue: await assessSquareQuality(square) };
}

/** Diagnoses one scan with a loaded backbone and the heads that `readHeads` returns. */
async function diagnoseScan({ backbone, cropClassifier, engines }, { crop, part, photos }) {
  validateScan({ crop, part, photos });
  const decodedPhotos = await Promise.all(photos.map(decodePhoto));
  const { version, heads } = engines[crop];
  const engineVersion = `${crop}/${backbone.name}/${version}`;

  const analysedPart = getAnalysedPart(crop, part);
  if (analysedPart === null) {
    const result = buildUnclearResult({ unclearReason: 'unsupported_part', probabilities: {} });
    return { ...result, engineVersion };
  }

  // Unusable photos cannot change the outcome; one is embedded only to fill `probabilities`.
  const usablePhotos = decodedPhotos.filter((photo) => photo.qualityIssue === null);
  const head = heads[analysedPart];
  const scoredPhotos = [];
  for (const { square, qualityIssue } of usablePhotos.length ? usablePhotos : [decodedPhotos[0]]) {
    const features = poolViews(await embedViews(backbone, square, analysedPart));
    scoredPhotos.push(scorePhoto({ head, cropClassifier }, { ...features, qualityIssue }));
  }
  return { ...decideOutcome(head, scoredPhotos), engineVersion };
}

module.exports = { diagnoseScan };
