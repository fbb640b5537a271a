const { TestEnvironment } = require('jest-environment-node');

// onnxruntime-node checks tensors with `instanceof`, and its native output arrays belong to the
// outer realm. The test realm therefore shares that realm's constructor.
module.exports = class NodeEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.Float32Array = Float32Array;
  }
};
