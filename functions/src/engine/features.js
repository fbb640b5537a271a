const { STANDARD_VIEW_COUNT, extractViews } = require('./image');

/** Returns the embedding of each view of a decoded square that shows `part`. */
async function embedViews(backbone, square, part) {
  const viewEmbeddings = [];
  for (const view of await extractViews(square, part)) {
    viewEmbeddings.push(await backbone.embedView(view));
  }
  return viewEmbeddings;
}

function computeMeanVector(vectors) {
  return vectors[0].map(
    (_, index) => vectors.reduce((sum, vector) => sum + vector[index], 0) / vectors.length,
  );
}

/**
 * Returns a photo's `subjectFeatures`, for the crop classifier, and `conditionFeatures`, for the
 * head. Both are the mean of the standard views, but centre views replace them for the head.
 */
function poolViews(viewEmbeddings) {
  const subjectFeatures = computeMeanVector(viewEmbeddings.slice(0, STANDARD_VIEW_COUNT));
  const centreEmbeddings = viewEmbeddings.slice(STANDARD_VIEW_COUNT);
  const conditionFeatures =
    centreEmbeddings.length > 0 ? computeMeanVector(centreEmbeddings) : subjectFeatures;
  return { subjectFeatures, conditionFeatures };
}

module.exports = { computeMeanVector, embedViews, poolViews };
