const fs = require('node:fs');
const path = require('node:path');

const { BACKBONE_PATH, BACKBONE_SHA256 } = require('../functions/src/engine/backboneFile');
const { DATA_BACKBONE_PATH } = require('./paths');
const { computeSha256, runMain, writeFileAtomically } = require('./scriptSupport');

const DEFAULT_BACKBONE_URL =
  'https://raw.githubusercontent.com/mehtaaarush/uav-gps-free-localization/e107246ecc8282c13238d673c873cc224f24ff67/docs/model/dinov2_vits14_int8.onnx';
const DOWNLOAD_TIMEOUT_MS = 120_000;

async function downloadBackbone(url) {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  } catch (cause) {
    throw new Error(
      `Cannot download the backbone from ${url} (${cause.message}). ` +
        'Set BACKBONE_URL to a mirror, or DATA_DIRECTORY to a directory that has it in models/.',
      { cause },
    );
  }
}

/**
 * Ensures that `outputPath` holds the file with `expectedSha256`: copied from `sourcePath` when
 * that exists, and downloaded from `url` otherwise.
 */
async function fetchBackbone({
  outputPath = BACKBONE_PATH,
  sourcePath = DATA_BACKBONE_PATH,
  url = process.env.BACKBONE_URL ?? DEFAULT_BACKBONE_URL,
  expectedSha256 = BACKBONE_SHA256,
} = {}) {
  if (fs.existsSync(outputPath)) {
    if (computeSha256(fs.readFileSync(outputPath)) === expectedSha256) return;
    fs.rmSync(outputPath);
  }
  const isLocal = fs.existsSync(sourcePath);
  const bytes = isLocal ? fs.readFileSync(sourcePath) : await downloadBackbone(url);
  const actualSha256 = computeSha256(bytes);
  if (actualSha256 !== expectedSha256) {
    const origin = isLocal ? sourcePath : url;
    throw new Error(`${origin} has SHA-256 ${actualSha256}; expected ${expectedSha256}.`);
  }
  writeFileAtomically(outputPath, bytes);
}

if (require.main === module) {
  runMain(async () => {
    await fetchBackbone();
    console.error(`Backbone verified: ${path.relative(process.cwd(), BACKBONE_PATH)}`);
  });
}

module.exports = { fetchBackbone };
