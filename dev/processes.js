const { spawnSync } = require('node:child_process');
const path = require('node:path');
const which = require('which');
const { PROJECT_ID } = require('./emulatorConfig');

const ROOT_DIRECTORY = path.join(__dirname, '..');

const METRO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const EMULATOR_ENVIRONMENT = {
  // Stops the Admin SDK from probing the cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
  // Stops the CLI from asking the registry for newer versions.
  npm_config_offline: 'true',
  NO_UPDATE_NOTIFIER: '1',
  // The emulator forks one process, with its own backbone, for each concurrent request.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
};

const PREREQUISITES = {
  java: { commands: ['java'], description: 'Java 17 or later' },
  firebase: {
    commands: ['firebase'],
    description: 'the Firebase CLI (npm install -g firebase-tools@14)',
  },
  chromium: {
    commands: [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'],
    description: 'Chromium (or its path in CHROMIUM_PATH)',
  },
};

/** Returns the executable of the prerequisite `name`, or `undefined` when it is not on PATH. */
function findPrerequisite(name) {
  return PREREQUISITES[name].commands
    .filter(Boolean)
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
}

/** Names each missing prerequisite and exits when there is one. */
function requirePrerequisites(names) {
  const missingNames = names.filter((name) => !findPrerequisite(name));
  missingNames.forEach((name) => console.error(`Not on PATH: ${PREREQUISITES[name].description}`));
  if (missingNames.length > 0) process.exit(1);
}

/**
 * Runs the shell `command` with the emulators up and warm, and returns its exit code. The Firebase CLI stops
 * the emulators when the command ends or on Ctrl-C.
 */
function runWithEmulators(command, configFile = 'firebase.dev.json') {
  const options = ['--config', configFile, '--project', PROJECT_ID, '--log-verbosity', 'QUIET'];
  // Ctrl-C reaches the whole process group; this process stays until the CLI has cleaned up.
  process.on('SIGINT', () => {});
  const script = `node dev/functions/warmUp.js && ${command}`;
  const { status } = spawnSync('firebase', ['emulators:exec', ...options, script], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EMULATOR_ENVIRONMENT, ...METRO_ENVIRONMENT },
    stdio: 'inherit',
  });
  return status ?? 1;
}

module.exports = {
  METRO_ENVIRONMENT,
  ROOT_DIRECTORY,
  findPrerequisite,
  requirePrerequisites,
  runWithEmulators,
};
