const { decideOutcome, scorePhoto } = require('../functions/src/engine/outcome');
const { CROPS } = require('../functions/shared/crops');
const { MAX_PHOTOS_PER_SCAN } = require('../functions/shared/limits');
const { OTHER_CROP } = require('./dataset');
const { computeSha256 } = require('./scriptSupport');

/** Groups rows of one condition, source and split into full scans, in a fixed shuffled order. */
function groupIntoScans(rows) {
  const groups = {};
  for (const row of rows) {
    const key = [row.subject, row.condition, row.source, row.split].join();
    (groups[key] ??= []).push({ row, hash: computeSha256(row.file) });
  }
  return Object.values(groups).flatMap((entries) => {
    entries.sort((first, second) => first.hash.localeCompare(second.hash));
    return Array.from({ length: Math.floor(entries.length / MAX_PHOTOS_PER_SCAN) }, (_, index) =>
      entries
        .slice(index * MAX_PHOTOS_PER_SCAN, (index + 1) * MAX_PHOTOS_PER_SCAN)
        .map((entry) => entry.row),
    );
  });
}

/**
 * Runs the production outcome rules on `rows`, which have `features` and `qualityIssue`.
 * Returns lists of scans, each a row with its `result`.
 */
function simulateScans({ cropClassifier, engines }, rows) {
  function runScan(photoRows, crop) {
    const { heads } = engines[crop];
    const head = heads[photoRows[0].part] ?? heads.leaf;
    const photos = photoRows.map((row) => scorePhoto({ head, cropClassifier }, row));
    return { ...photoRows[0], result: decideOutcome(head, photos) };
  }

  function runAsOtherCrops(row) {
    return CROPS.filter((crop) => crop !== row.crop).map((crop) => runScan([row], crop));
  }

  const cropRows = rows.filter((row) => row.crop !== OTHER_CROP);
  const groups = groupIntoScans(cropRows);
  return {
    onePhoto: cropRows.map((row) => runScan([row], row.crop)),
    threePhotos: groups.map((group) => runScan(group, group[0].crop)),
    threePhotosSingly: groups.flat().map((row) => runScan([row], row.crop)),
    wrongCrop: cropRows.flatMap(runAsOtherCrops),
    nonPlant: rows.filter((row) => row.subject === 'non_plant').flatMap(runAsOtherCrops),
    otherPlant: rows.filter((row) => row.subject === 'other_plant').flatMap(runAsOtherCrops),
  };
}

module.exports = { simulateScans };
