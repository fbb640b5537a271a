const { createEngines } = require('../../functions/src/engine');
const fakeModel = require('./fakeBackbone');

function createDevEngines() {
  return createEngines(fakeModel);
}

module.exports = { createDevEngines };
