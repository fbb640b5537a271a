const path = require('node:path');

const COLOUR_BIN_COUNT = 64;
const TEXTURE_BIN_COUNT = 16;
const TEXTURE_MARGIN = 4;

/** Returns histograms of 2-bit RGB colours and of 4-neighbour local binary patterns in green. */
function embedView(view) {
  const pixelCount = view.length / 3;
  const rowLength = 3 * Math.sqrt(pixelCount);
  const counts = new Float32Array(COLOUR_BIN_COUNT + TEXTURE_BIN_COUNT);
  for (let offset = rowLength; offset < view.length - rowLength; offset += 3) {
    counts[((view[offset] >> 6) << 4) | ((view[offset + 1] >> 6) << 2) | (view[offset + 2] >> 6)] +=
      1;
    const green = offset + 1;
    const threshold = view[green] + TEXTURE_MARGIN;
    const pattern =
      (view[green - 3] > threshold ? 1 : 0) +
      (view[green + 3] > threshold ? 2 : 0) +
      (view[green - rowLength] > threshold ? 4 : 0) +
      (view[green + rowLength] > threshold ? 8 : 0);
    counts[COLOUR_BIN_COUNT + pattern] += 1;
  }
  return counts.map((count) => Math.sqrt(count / pixelCount));
}

// Stands in for DINOv2 where its file cannot be had, and is the baseline of `npm run evaluate`.
module.exports = {
  loadBackbone: async () => ({ name: 'fake-histograms', embedView }),
  headsDirectory: path.join(__dirname, 'heads'),
};
