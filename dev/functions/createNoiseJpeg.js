const { randomBytes } = require('node:crypto');
const sharp = require('sharp');

/** Resolves to a JPEG of random pixels: unique on each call, and accepted by the quality check. */
function createNoiseJpeg({ width = 160, height = 120, quality = 80 } = {}) {
  const channels = 3;
  return sharp(randomBytes(width * height * channels), { raw: { width, height, channels } })
    .jpeg({ quality })
    .toBuffer();
}

module.exports = { createNoiseJpeg };
