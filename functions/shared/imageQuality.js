// Runs on the server and, under Hermes, on the phone: a few passes over a small thumbnail.
const QUALITY_THUMBNAIL_SIZE = 128;

// Luma thresholds, on a scale of 0 to 255.
const MIN_HIGHLIGHT_LUMA = 70;
const MAX_MEDIAN_LUMA = 220;
const MAX_SHADOW_LUMA = 145;
const MIN_LUMA_RANGE = 16;

const MIN_SHARPNESS = 0.24;
const COARSE_STEP = 3;
// Added to each squared coarse difference, so that noise in a smooth image is not read as detail.
const NOISE_ENERGY = 40;

function computeLuma({ data, width, height, channels }) {
  const luma = new Uint8Array(width * height);
  for (let index = 0, offset = 0; index < luma.length; index += 1, offset += channels) {
    luma[index] = (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8;
  }
  return luma;
}

/** Returns a function that maps a fraction from 0 to 1 to that quantile of `luma`. */
function createQuantileLookup(luma) {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < luma.length; index += 1) histogram[luma[index]] += 1;
  return (fraction) => {
    let level = 0;
    let pixelCount = histogram[0];
    while (pixelCount < fraction * luma.length) {
      level += 1;
      pixelCount += histogram[level];
    }
    return level;
  };
}

/**
 * Returns the ratio of fine to coarse second differences along the direction whose neighbouring
 * pixels are `stride` apart. Blur removes the fine ones first, and the ratio ignores contrast.
 * Squares weight the strongest edges, so a sharp leaf on a defocused background passes.
 */
function measureSharpness(luma, { width, height }, stride) {
  const coarseStride = COARSE_STEP * stride;
  let fineEnergy = 0;
  let coarseEnergy = 0;
  for (let row = COARSE_STEP; row < height - COARSE_STEP; row += 2) {
    const end = (row + 1) * width - COARSE_STEP;
    for (let index = row * width + COARSE_STEP; index < end; index += 1) {
      const centre = 2 * luma[index];
      const fine = centre - luma[index - stride] - luma[index + stride];
      const coarse = centre - luma[index - coarseStride] - luma[index + coarseStride];
      fineEnergy += fine * fine;
      coarseEnergy += coarse * coarse + NOISE_ENERGY;
    }
  }
  return Math.sqrt(fineEnergy / coarseEnergy);
}

/**
 * Assesses a photo's centre square, scaled to QUALITY_THUMBNAIL_SIZE px, given as interleaved
 * 8-bit RGB or RGBA. Returns 'dark', 'overexposed', 'blank' or 'blurred', or null when usable.
 */
function assessImageQuality(image) {
  const luma = computeLuma(image);
  const getQuantile = createQuantileLookup(luma);
  if (getQuantile(0.98) < MIN_HIGHLIGHT_LUMA) return 'dark';
  // The shadow condition lets a well-exposed leaf on white paper pass.
  if (getQuantile(0.5) > MAX_MEDIAN_LUMA && getQuantile(0.1) > MAX_SHADOW_LUMA)
    return 'overexposed';
  if (getQuantile(0.99) - getQuantile(0.01) < MIN_LUMA_RANGE) return 'blank';
  // Camera shake blurs one direction only, so the lower of the two counts.
  const sharpness = Math.min(
    measureSharpness(luma, image, 1),
    measureSharpness(luma, image, image.width),
  );
  return sharpness < MIN_SHARPNESS ? 'blurred' : null;
}

module.exports = { QUALITY_THUMBNAIL_SIZE, assessImageQuality };
