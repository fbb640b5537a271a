// Fails when a production bundle in dist/ is too large or contains development code.
const assert = require('node:assert');
const fs = require('node:fs');
const path = require('node:path');

const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_STRINGS = ['leafscoutDev', 'demo-leafscout', 'test-farmer', 'Dev menu'];

const outputDirectory = path.join(__dirname, '..', 'dist');
const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json')));

for (const platform of ['android', 'ios']) {
  const bundle = fs.readFileSync(path.join(outputDirectory, fileMetadata[platform].bundle));
  console.log(`${platform}: ${bundle.length} bytes of bytecode`);
  assert(bundle.length <= MAX_BUNDLE_BYTES, `${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
  for (const text of DEVELOPMENT_STRINGS) {
    assert(!bundle.includes(text), `${platform} bundle contains the development string "${text}"`);
  }
}
