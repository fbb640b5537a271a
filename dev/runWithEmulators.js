// Runs the shell command in its first argument against the emulators, for tests and benchmarks.
const fs = require('node:fs');
const { fetchBackbone } = require('../training/fetchBackbone');
const { DATA_BACKBONE_PATH } = require('../training/paths');
const { requirePrerequisites, runWithEmulators } = require('./processes');

// Metro then watches no files, downloads no debugger and does not advertise itself on the network.
const UNATTENDED_ENVIRONMENT = { CI: 'true', EXPO_UNSTABLE_HEADLESS: '1' };

async function main() {
  requirePrerequisites(['java', 'firebase', 'chromium']);
  // Tests never download, so the backbone is fetched only when that is a local copy.
  if (fs.existsSync(DATA_BACKBONE_PATH)) await fetchBackbone();
  Object.assign(process.env, UNATTENDED_ENVIRONMENT);
  process.exitCode = runWithEmulators(process.argv.slice(2).join(' '));
}

main();
