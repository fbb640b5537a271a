const fs = require('node:fs');
const path = require('node:path');

const { CROPS } = require('../../shared/crops');

const CROP_CLASSIFIER_NAME = 'cropClassifier';

// Weight vectors are stored as base64 of little-endian float32.
function encodeWeights(key, value) {
  if (key !== 'weights') return value;
  return value.map((vector) => Buffer.from(vector.buffer).toString('base64'));
}

function decodeWeights(key, value) {
  if (key !== 'weights') return value;
  return value.map((text) => new Float32Array(new Uint8Array(Buffer.from(text, 'base64')).buffer));
}

function serialiseHeadFile(content) {
  return `${JSON.stringify(content, encodeWeights, 2)}\n`;
}

function getHeadFilePath(headsDirectory, name) {
  return path.join(headsDirectory, `${name}.json`);
}

/**
 * Reads `{ cropClassifier, engines: { [crop]: { version, heads: { [part]: head } } } }`.
 * Throws when a file was trained on a backbone other than `backboneName`.
 */
function readHeads(headsDirectory, backboneName) {
  function readHeadFile(name) {
    const filePath = getHeadFilePath(headsDirectory, name);
    const content = JSON.parse(fs.readFileSync(filePath, 'utf8'), decodeWeights);
    if (content.backboneName !== backboneName) {
      throw new Error(`${filePath} needs backbone ${content.backboneName}, not ${backboneName}.`);
    }
    return content;
  }
  return {
    cropClassifier: readHeadFile(CROP_CLASSIFIER_NAME),
    engines: Object.fromEntries(CROPS.map((crop) => [crop, readHeadFile(crop)])),
  };
}

module.exports = { CROP_CLASSIFIER_NAME, getHeadFilePath, readHeads, serialiseHeadFile };
