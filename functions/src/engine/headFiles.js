const fs = require('node:fs');
const path = require('node:path');

const { CROPS } = require('../../shared/crops');

const CROP_CLASSIFIER_NAME = 'cropClassifier';

const ARRAY_TYPES = { Float32Array, Int8Array };

// A typed array is stored as one string: its type, a colon and its little-endian bytes in base64.
function encodeTypedArray(_key, value) {
  if (!ArrayBuffer.isView(value)) return value;
  const bytes = Buffer.from(value.buffer, value.byteOffset, value.byteLength);
  return `${value.constructor.name}:${bytes.toString('base64')}`;
}

function decodeTypedArray(_key, value) {
  if (typeof value !== 'string' || !value.includes(':')) return value;
  const [typeName, base64] = value.split(':');
  return new ARRAY_TYPES[typeName](new Uint8Array(Buffer.from(base64, 'base64')).buffer);
}

function serialiseHeadFile(content) {
  return `${JSON.stringify(content, encodeTypedArray, 1)}\n`;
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
    const content = JSON.parse(fs.readFileSync(filePath, 'utf8'), decodeTypedArray);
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
