const path = require('node:path');

const { PRODUCTION_MODEL } = require('../functions/src/engine');
const { fetchBackbone } = require('./fetchBackbone');

/**
 * Returns `{ loadBackbone, headsDirectory }` from the module at `modulePath`, or the production
 * model, with its backbone file in position, when `modulePath` is undefined.
 */
async function resolveModel(modulePath) {
  if (modulePath !== undefined) return require(path.resolve(modulePath));
  await fetchBackbone();
  return PRODUCTION_MODEL;
}

module.exports = { resolveModel };
