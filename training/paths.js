const path = require('node:path');

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');
const DATA_DIRECTORY = path.resolve(
  REPOSITORY_DIRECTORY,
  process.env.DATA_DIRECTORY ?? '../shared',
);

module.exports = {
  CACHE_DIRECTORY: path.join(REPOSITORY_DIRECTORY, '.cache'),
  DATA_BACKBONE_PATH: path.join(DATA_DIRECTORY, 'models', 'dinov2_vits14_int8.onnx'),
  DATASET_MANIFEST_PATH: path.join(DATA_DIRECTORY, 'dataset', 'manifest.tsv'),
  SAMPLES_MANIFEST_PATH: path.join(DATA_DIRECTORY, 'samples', 'manifest.tsv'),
};
