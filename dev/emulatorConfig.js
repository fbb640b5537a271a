const { emulators } = require('../firebase.dev.json');

const PROJECT_ID = 'demo-leafscout';
const REGION = 'us-central1';

/** Returns the address of the emulated HTTPS function `name`, as seen from a client of `host`. */
function getFunctionUrl(name, host = emulators.functions.host) {
  return `http://${host}:${emulators.functions.port}/${PROJECT_ID}/${REGION}/${name}`;
}

module.exports = { PROJECT_ID, REGION, METRO_PORT: 8081, emulators, getFunctionUrl };
