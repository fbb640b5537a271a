const fs = require('node:fs');

const { createEngines, createProductionEngines } = require('../../functions/src/engine');
const { BACKBONE_PATH } = require('../../functions/src/engine/backboneFile');
const fakeModel = require('./fakeBackbone');

/** Returns the production engines, or those of the fake backbone when the real file is absent. */
function createDevEngines() {
  if (fs.existsSync(BACKBONE_PATH)) return createProductionEngines();
  console.warn(
    'The DINOv2 backbone is absent, so scans use the fake histogram backbone and are mostly ' +
      'unclear. Run `npm run backbone` to fetch it.',
  );
  return createEngines(fakeModel);
}

module.exports = { createDevEngines };
