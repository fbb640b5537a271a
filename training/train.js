const { parseArgs } = require('node:util');

const { CROPS } = require('../functions/shared/crops');
const {
  CROP_CLASSIFIER_NAME,
  getHeadFilePath,
  serialiseHeadFile,
} = require('../functions/src/engine/headFiles');
const { readDataset } = require('./dataset');
const { addFeatures } = require('./embeddingCache');
const { resolveModel } = require('./model');
const { computeSha256, runMain, writeFileAtomically } = require('./scriptSupport');
const { trainHeads } = require('./trainHeads');

const VERSION_LENGTH = 8;

function writeHeads({ headsDirectory, backboneName, cropClassifier, heads }) {
  function writeHeadFile(name, content) {
    const text = serialiseHeadFile({ backboneName, ...content });
    writeFileAtomically(getHeadFilePath(headsDirectory, name), text);
  }
  writeHeadFile(CROP_CLASSIFIER_NAME, cropClassifier);
  for (const crop of CROPS) {
    const cropHeads = heads.filter((head) => head.crop === crop);
    const contentHash = computeSha256(serialiseHeadFile({ cropHeads, cropClassifier }));
    writeHeadFile(crop, {
      version: contentHash.slice(0, VERSION_LENGTH),
      heads: Object.fromEntries(cropHeads.map((head) => [head.part, head])),
    });
  }
}

runMain(async () => {
  const { model: modulePath } = parseArgs({ options: { model: { type: 'string' } } }).values;
  const { loadBackbone, headsDirectory } = await resolveModel(modulePath);
  const { name: backboneName } = await loadBackbone();
  const rows = await addFeatures(readDataset(['train', 'validation', 'externalCalibration']), {
    modulePath,
    backboneName,
  });
  const trained = trainHeads({
    trainingRows: rows.filter((row) => row.split === 'train'),
    calibrationRows: rows.filter((row) => row.split !== 'train' && !row.isModelLabelled),
  });
  writeHeads({ headsDirectory, backboneName, ...trained });
  console.error(`Wrote the heads to ${headsDirectory}`);
});
