import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';
import { assessImageQuality, QUALITY_THUMBNAIL_SIZE } from '../../functions/shared/imageQuality';
import { MAX_PHOTO_EDGE_PX, PHOTO_JPEG_QUALITY } from '../../functions/shared/limits';
import { Failure } from '../utils/failures';

const THUMBNAIL_SIZE = 2 * QUALITY_THUMBNAIL_SIZE;
const PHOTO_OPTIONS = { format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY };
// Compression artefacts would be measured as sharpness.
const QUALITY_SAMPLE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.95, base64: true };

/** Resolves to `operation(context, { width, height })` for the upright image at `uri`. */
async function withImage(uri, operation) {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync().catch((cause) => {
      throw new Failure('invalid_image', 'Could not decode the source image', { cause });
    });
    const size = { width: image.width, height: image.height };
    image.release();
    return await operation(context, size);
  } finally {
    context.release();
  }
}

/** Halves first, because Android's bilinear scaling aliases at a ratio above 2. */
function resizeSquare(context, currentSize, targetSize) {
  for (let size = currentSize; size !== targetSize;) {
    size = Math.max(Math.ceil(size / 2), targetSize);
    context.resize({ width: size, height: size });
  }
}

/** Encodes the current pixels of `context`, and no metadata, to a temporary file. */
async function saveJpeg(context, options) {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync(options);
  } catch (cause) {
    throw new Failure('storage_full', 'Could not write the processed image', { cause });
  } finally {
    image.release();
  }
}

function assessJpegQuality(base64) {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  // `useTArray` avoids `Buffer`, which Hermes lacks.
  const image = decode(bytes, { useTArray: true, formatAsRGBA: false });
  return assessImageQuality({ ...image, channels: 3 });
}

export const photoProcessor = {
  /** Resolves to `{ width, height }` of the upright image at `uri`. */
  readSize: (uri) => withImage(uri, (_, size) => size),

  /**
   * Crops the local or remote image at `uri` to `getSquare({ width, height })`. Resolves to the
   * photo's `size` and `qualityIssue`, and to three temporary files that the caller owns.
   */
  cropSquare: (uri, getSquare) =>
    withImage(uri, async (context, sourceSize) => {
      const { originX, originY, size: squareSize } = getSquare(sourceSize);
      const size = Math.min(squareSize, MAX_PHOTO_EDGE_PX);
      context.crop({ originX, originY, width: squareSize, height: squareSize });
      resizeSquare(context, squareSize, size);
      const photo = await saveJpeg(context, PHOTO_OPTIONS);
      resizeSquare(context, size, THUMBNAIL_SIZE);
      const thumbnail = await saveJpeg(context, PHOTO_OPTIONS);
      resizeSquare(context, THUMBNAIL_SIZE, QUALITY_THUMBNAIL_SIZE);
      const qualitySample = await saveJpeg(context, QUALITY_SAMPLE_OPTIONS);
      return {
        size,
        qualityIssue: assessJpegQuality(qualitySample.base64),
        photoUri: photo.uri,
        thumbnailUri: thumbnail.uri,
        qualitySampleUri: qualitySample.uri,
      };
    }),
};
