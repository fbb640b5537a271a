const { InferenceSession, Tensor } = require('onnxruntime-node');

const { BACKBONE_PATH } = require('./backboneFile');
const { CHANNEL_COUNT, VIEW_SIZE } = require('./image');

// Heads and the embedding cache are keyed by this name: change it whenever the embedding changes.
const BACKBONE_NAME = 'dinov2-s14';
const CHANNEL_MEANS = [0.485, 0.456, 0.406];
const CHANNEL_DEVIATIONS = [0.229, 0.224, 0.225];

function toInputTensor(view) {
  const pixelCount = VIEW_SIZE * VIEW_SIZE;
  const planes = new Float32Array(CHANNEL_COUNT * pixelCount);
  for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
    for (let index = 0; index < pixelCount; index += 1) {
      planes[channel * pixelCount + index] =
        (view[index * CHANNEL_COUNT + channel] / 255 - CHANNEL_MEANS[channel]) /
        CHANNEL_DEVIATIONS[channel];
    }
  }
  return new Tensor('float32', planes, [1, CHANNEL_COUNT, VIEW_SIZE, VIEW_SIZE]);
}

/** Loads DINOv2. A `threadCount` of 0 lets onnxruntime use every core. */
async function loadBackbone({ threadCount = 0 } = {}) {
  const session = await InferenceSession.create(BACKBONE_PATH, {
    intraOpNumThreads: threadCount,
    // Idle threads otherwise busy-wait, which triples a scan's time when cores are shared.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });

  // One view a run: the model quantises activations by the range of the whole batch, so a
  // batched view's embedding would depend on its neighbours.
  async function embedView(view) {
    const { embedding } = await session.run({ image: toInputTensor(view) });
    return embedding.data;
  }

  return { name: BACKBONE_NAME, embedView };
}

module.exports = { loadBackbone };
