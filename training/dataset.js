const { getSubjectKey } = require('../functions/src/engine/subject');
const { readManifest } = require('./manifest');
const { DATASET_MANIFEST_PATH } = require('./paths');
const { computeSha256 } = require('./scriptSupport');

const OTHER_CROP = 'other';

function getSplit({ file, split }) {
  if (split !== 'external') return split;
  const firstHashByte = parseInt(computeSha256(file).slice(0, 2), 16);
  return firstHashByte % 2 === 0 ? 'externalCalibration' : 'externalReport';
}

/**
 * Returns the dataset's rows in `splits`, where `external` is halved into `externalCalibration`
 * and `externalReport`. `subject` is the row's class for the crop classifier.
 */
function readDataset(splits) {
  return readManifest(DATASET_MANIFEST_PATH)
    .map((row) => ({
      ...row,
      split: getSplit(row),
      subject: row.crop === OTHER_CROP ? row.condition : getSubjectKey(row.crop, row.part),
      isModelLabelled: row.label_origin === 'model',
    }))
    .filter((row) => splits.includes(row.split));
}

/** Returns `rows` in a fixed pseudo-random order. */
function shuffleRows(rows) {
  return rows
    .map((row) => ({ row, hash: computeSha256(row.file) }))
    .sort((first, second) => (first.hash < second.hash ? -1 : 1))
    .map(({ row }) => row);
}

module.exports = { OTHER_CROP, readDataset, shuffleRows };
