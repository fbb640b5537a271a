const path = require('node:path');

module.exports = {
  BACKBONE_PATH: path.join(__dirname, '..', '..', 'models', 'dinov2_vits14_int8.onnx'),
  BACKBONE_SHA256: '1d54e901bbe7039f14b61fb748d0118d4cb30cf3c04debe54e9d4a1829f76216',
};
