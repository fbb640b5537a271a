const path = require('node:path');

const { readHeads } = require('./headFiles');

// sharp and onnxruntime-node are required on first use: every function's instance loads this
// module, and only `analyseScan` should pay for them.
const PRODUCTION_MODEL = {
  loadBackbone: (options) => require('./backbone').loadBackbone(options),
  headsDirectory: path.join(__dirname, 'heads'),
};

/**
 * Creates the six crop engines. `loadBackbone()` resolves to `{ name, embedView(view) }`, and
 * `headsDirectory` holds heads trained on that backbone. Both load once, on the first diagnosis.
 */
function createEngines({ loadBackbone, headsDirectory }) {
  let modelPromise = null;

  async function loadModel() {
    const backbone = await loadBackbone();
    return { backbone, ...readHeads(headsDirectory, backbone.name) };
  }

  /**
   * Resolves `{ crop, part, photos: Buffer[] }` to `{ outcome, band, unclearReason, suggestedCrop,
   * findings, probabilities, engineVersion }`. Rejects with `code: 'invalid_image'` when a photo
   * is corrupt or oversized.
   */
  async function diagnose(scan) {
    modelPromise ??= loadModel().catch((error) => {
      modelPromise = null;
      throw error;
    });
    return require('./diagnoseScan').diagnoseScan(await modelPromise, scan);
  }

  return { diagnose };
}

function createProductionEngines() {
  return createEngines(PRODUCTION_MODEL);
}

module.exports = { PRODUCTION_MODEL, createEngines, createProductionEngines };
