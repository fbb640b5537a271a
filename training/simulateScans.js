const { decideOutcome, scorePhoto } = require('../functions/src/engine/outcome');
const { CROPS } = require('../functions/shared/crops');
const { MAX_PHOTOS_PER_SCAN } = require('../functions/shared/limits');
const { OTHER_CROP, shuffleRows } = require('./dataset');

/** Groups rows of one condition, source and split into full scans, in a fixed shuffled order. */
function groupIntoScans(rows) {
  const groups = {};
  for (const row of shuffleRows(rows)) {
    (groups[[row.subject, row.condition, row.source, row.split].join()] ??= []).push(row);
  }
  return Object.values(groups).flatMap((group) =>
    Array.from({ length: Math.floor(group.length / MAX_PHOTOS_PER_SCAN) }, (_, index) =>
      group.slice(index * MAX_PHOTOS_PER_SCAN, (index + 1) * MAX_PHOTOS_PER_SCAN),
    ),
  );
}

/**
 * Runs the production outcome rules on `rows`, which have features and a `qualityIssue`.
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

  /** The worst case for a rejection: the user chose a crop as which the photo is answered. */
  function runAsLikeliestCrop(row) {
    const scans = runAsOtherCrops(row);
    return scans.find(({ result }) => result.outcome !== 'unclear') ?? scans[0];
  }

  const otherPlantRows = rows.filter((row) => row.subject === 'other_plant');
  const cropRows = rows.filter((row) => row.crop !== OTHER_CROP);
  const groups = groupIntoScans(cropRows);
  return {
    onePhoto: cropRows.map((row) => runScan([row], row.crop)),
    threePhotos: groups.map((group) => runScan(group, group[0].crop)),
    threePhotosSingly: groups.flat().map((row) => runScan([row], row.crop)),
    wrongCrop: cropRows.flatMap(runAsOtherCrops),
    nonPlant: rows.filter((row) => row.subject === 'non_plant').flatMap(runAsOtherCrops),
    otherPlant: otherPlantRows.flatMap(runAsOtherCrops),
    otherPlantWorstCase: otherPlantRows.map(runAsLikeliestCrop),
  };
}

module.exports = { simulateScans };
