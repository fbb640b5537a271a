const sharp = require('sharp');

const { QUALITY_THUMBNAIL_SIZE, assessImageQuality } = require('../../shared/imageQuality');

// No image is processed twice, so libvips' operation cache would only retain memory.
sharp.cache(false);

const CHANNEL_COUNT = 3;
const SQUARE_SIZE = 308;
const VIEW_SIZE = SQUARE_SIZE / 2;
// The whole square, and its four quarters at twice the resolution.
const STANDARD_REGIONS = [
  { left: 0, top: 0, size: SQUARE_SIZE },
  ...[0, VIEW_SIZE].flatMap((top) =>
    [0, VIEW_SIZE].map((left) => ({ left, top, size: VIEW_SIZE })),
  ),
];
const STANDARD_VIEW_COUNT = STANDARD_REGIONS.length;
// A pod hangs in the middle, where the quarters cut it in four: the central 50% and 75%.
const CENTRE_REGIONS = [77, 38].map((margin) => ({
  left: margin,
  top: margin,
  size: SQUARE_SIZE - 2 * margin,
}));
// Admits a 50-megapixel camera file. The check reads the header only, before any decoding.
const MAX_INPUT_PIXELS = 52_000_000;

/**
 * Decodes an encoded image to its upright centre square: SQUARE_SIZE px of 8-bit RGB.
 * Rejects with `code: 'invalid_image'` when it is corrupt or exceeds MAX_INPUT_PIXELS.
 */
async function decodeSquare(encodedImage) {
  try {
    return await sharp(encodedImage, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
      .resize(SQUARE_SIZE, SQUARE_SIZE)
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer();
  } catch (cause) {
    const error = new Error(`Cannot decode the image: ${cause.message}`, { cause });
    throw Object.assign(error, { code: 'invalid_image' });
  }
}

function openSquare(square) {
  const raw = { width: SQUARE_SIZE, height: SQUARE_SIZE, channels: CHANNEL_COUNT };
  return sharp(square, { raw });
}

/** Returns the quality issue of a decoded square, or null. */
async function assessSquareQuality(square) {
  const { data, info } = await openSquare(square)
    .resize(QUALITY_THUMBNAIL_SIZE, QUALITY_THUMBNAIL_SIZE)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return assessImageQuality({ data, ...info });
}

/** Returns RGB views of VIEW_SIZE px: the standard ones, then the centre ones for a pod. */
function extractViews(square, part) {
  const regions = part === 'pod' ? [...STANDARD_REGIONS, ...CENTRE_REGIONS] : STANDARD_REGIONS;
  return Promise.all(
    regions.map(({ left, top, size }) =>
      openSquare(square)
        .extract({ left, top, width: size, height: size })
        .resize(VIEW_SIZE, VIEW_SIZE)
        .raw()
        .toBuffer(),
    ),
  );
}

module.exports = {
  CHANNEL_COUNT,
  STANDARD_VIEW_COUNT,
  VIEW_SIZE,
  assessSquareQuality,
  decodeSquare,
  extractViews,
};
