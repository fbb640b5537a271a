const { extractViews } = require('./image');

/** Returns the embedding of each view of a decoded square, the whole view first. */
async function embedViews(backbone, square) {
  const viewEmbeddings = [];
  for (const view of await extractViews(square)) {
    viewEmbeddings.push(await backbone.embedView(view));
  }
  return viewEmbeddings;
}

/** Returns a photo's feature vector: the whole view's embedding, then the quarters' mean. */
function poolViews([whole, ...quarters]) {
  const features = new Float32Array(2 * whole.length);
  features.set(whole);
  for (const quarter of quarters) {
    for (let index = 0; index < whole.length; index += 1) {
      features[whole.length + index] += quarter[index] / quarters.length;
    }
  }
  return features;
}

module.exports = { embedViews, poolViews };
