const sharp = require('sharp');

const { QUALITY_THUMBNAIL_SIZE, assessImageQuality } = require('../../shared/imageQuality');

// No image is processed twice, so libvips' operation cache would only retain memory.
sharp.cache(false);

const CHANNEL_COUNT = 3;
const SQUARE_SIZE = 308;
const VIEW_SIZE = SQUARE_SIZE / 2;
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

/** Scales a decoded square to `size` px and returns `{ data, width, height, channels }`. */
async function scaleSquare(square, size) {
  const data = await openSquare(square).resize(size, size).raw().toBuffer();
  return { data, width: size, height: size, channels: CHANNEL_COUNT };
}

/** Returns the quality issue of a decoded square, or null. */
async function assessSquareQuality(square) {
  return assessImageQuality(await scaleSquare(square, QUALITY_THUMBNAIL_SIZE));
}

function extractQuarter(square, left, top) {
  const region = { left, top, width: VIEW_SIZE, height: VIEW_SIZE };
  return openSquare(square).extract(region).raw().toBuffer();
}

/** Returns five RGB views of VIEW_SIZE px: the whole square, then its four quarters. */
async function extractViews(square) {
  const whole = await scaleSquare(square, VIEW_SIZE);
  const quarters = await Promise.all(
    [0, VIEW_SIZE].flatMap((top) =>
      [0, VIEW_SIZE].map((left) => extractQuarter(square, left, top)),
    ),
  );
  return [whole.data, ...quarters];
}

module.exports = { CHANNEL_COUNT, VIEW_SIZE, assessSquareQuality, decodeSquare, extractViews };
