// `npm run dev`: the emulators and Metro with the dev entry. `--lan` opens both to a phone.
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const firebaseConfig = require('../firebase.dev.json');
const { fetchBackbone } = require('../training/fetchBackbone');
const { METRO_PORT } = require('./emulatorConfig');
const { requirePrerequisites, ROOT_DIRECTORY, runWithEmulators } = require('./processes');

const LAN_CONFIG_FILE = 'firebase.lan.json';

/** Writes a copy of firebase.dev.json that listens on every interface, and returns its name. */
function writeLanConfig() {
  const config = JSON.stringify(firebaseConfig).replaceAll('127.0.0.1', '0.0.0.0');
  fs.writeFileSync(path.join(ROOT_DIRECTORY, LAN_CONFIG_FILE), config);
  return LAN_CONFIG_FILE;
}

function printInstructions(isLan) {
  const phoneInstruction = isLan
    ? 'scan the QR code below with a Leafscout dev build on the same Wi-Fi'
    : 'run `npm run dev -- --lan`, then scan its QR code with a Leafscout dev build';
  console.log(`
Starting the emulators, then Metro. Once Metro is waiting:
  Browser preview: open http://localhost:${METRO_PORT} in a phone-sized window
  Phone: ${phoneInstruction}
Sign in with a test login. The tab at the right edge opens the dev menu. Ctrl-C stops everything.
`);
}

async function main() {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  requirePrerequisites(['java', 'firebase']);
  await fetchBackbone().catch((error) => {
    console.warn(`${error.message}\nScans use the fake backbone, which is far less accurate.`);
  });
  printInstructions(isLan);

  const metroCommand = `npx expo start dev --dev-client --port ${METRO_PORT} --host ${isLan ? 'lan' : 'localhost'}`;
  process.exitCode = runWithEmulators(metroCommand, isLan ? writeLanConfig() : undefined);
}

main();
