const { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } = require('../../shared/limits');
const { RequestError } = require('../RequestError');

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

async function readDimensions(bytes) {
  // Loaded here, so that the functions that handle no image start without it.
  const sharp = require('sharp');
  try {
    return await sharp(bytes).metadata();
  } catch (cause) {
    throw new RequestError('invalid_image', 'JPEG header is corrupt', { cause });
  }
}

/** Rejects with `invalid_image` unless `bytes` is a JPEG within the size and dimension limits. */
async function validatePhoto(bytes) {
  // Checked first, so that no decoder of another format sees the input.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new RequestError('invalid_image', 'Request body is not a JPEG');
  }
  if (bytes.length > MAX_PHOTO_BYTES) {
    const message = `Photo exceeds ${MAX_PHOTO_BYTES} bytes: byteCount=${bytes.length}`;
    throw new RequestError('invalid_image', message);
  }
  const { width, height } = await readDimensions(bytes);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    const message = `Photo exceeds ${MAX_PHOTO_EDGE_PX} px: width=${width}, height=${height}`;
    throw new RequestError('invalid_image', message);
  }
}

module.exports = { validatePhoto };
