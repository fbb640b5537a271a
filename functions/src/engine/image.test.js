const sharp = require('sharp');

const { buildPlainPhoto, buildSpottedPhoto, editPhoto } = require('../../../tests/support/images');
const { assessImageQuality } = require('../../shared/imageQuality');
const { assessSquareQuality, decodeSquare } = require('./image');

const SQUARE_BYTE_COUNT = 308 * 308 * 3;

let photo;

beforeAll(async () => {
  photo = await buildSpottedPhoto();
});

async function assessPhoto(encodedImage) {
  return assessSquareQuality(await decodeSquare(encodedImage));
}

function computeMeanDifference(first, second) {
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
  );
}

describe('decodeSquare', () => {
  test.each([
    ['a greyscale JPEG', (image) => image.toColourspace('b-w').jpeg()],
    ['a CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg()],
    ['a PNG with alpha', (image) => image.ensureAlpha(0.5).png()],
    ['a 16-bit PNG', (image) => image.toColourspace('rgb16').png()],
    ['a one-pixel WebP', (image) => image.resize(1, 1).webp()],
  ])('decodes %s to 308 px of 8-bit RGB', async (_name, encode) => {
    const encodedImage = await encode(sharp(photo).resize(400)).toBuffer();

    expect((await decodeSquare(encodedImage)).length).toBe(SQUARE_BYTE_COUNT);
  });

  test('ignores what lies outside the centre square', async () => {
    const addMargins = (background) =>
      editPhoto(photo, (image) => image.extend({ left: 400, right: 400, background }));
    const photos = await Promise.all(['red', 'blue'].map(addMargins));

    const squares = await Promise.all(photos.map(decodeSquare));

    expect(computeMeanDifference(...squares)).toBe(0);
  });

  test('applies the EXIF orientation', async () => {
    const sideways = await editPhoto(photo, (image) =>
      image.rotate(-90).withMetadata({ orientation: 6 }),
    );

    const squares = await Promise.all([photo, sideways].map(decodeSquare));

    expect(computeMeanDifference(...squares)).toBeLessThan(2);
  });

  test.each([
    ['an empty buffer', () => Buffer.alloc(0)],
    ['text', () => Buffer.from('not an image')],
    ['a truncated JPEG', () => photo.subarray(0, photo.length / 2)],
  ])('rejects %s as invalid_image', async (_name, buildInput) => {
    await expect(decodeSquare(buildInput())).rejects.toMatchObject({ code: 'invalid_image' });
  });

  test('rejects an oversized image from its header', async () => {
    const jpeg = await buildPlainPhoto('green', { width: 16, height: 16 });
    const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(10_000, frameOffset + 5);
    jpeg.writeUInt16BE(10_000, frameOffset + 7);

    await expect(decodeSquare(jpeg)).rejects.toMatchObject({
      code: 'invalid_image',
      message: expect.stringContaining('pixel limit'),
    });
  });
});

describe('quality of a 1,600 px photo', () => {
  const shakeKernel = {
    width: 61,
    height: 3,
    kernel: [0, 1, 0].flatMap((value) => Array(61).fill(value)),
  };

  test.each([
    [null, 'unedited', (image) => image],
    [null, 'slightly soft', (image) => image.blur(2)],
    [null, 'in shade', (image) => image.linear(0.6, 0)],
    ['dark', 'at a fifth of its brightness', (image) => image.linear(0.2, 0)],
    ['overexposed', 'washed out', (image) => image.linear(2, 110)],
    ['blurred', 'out of focus', (image) => image.blur(12)],
    ['blurred', 'far out of focus', (image) => image.blur(30)],
    ['blurred', 'shaken sideways', (image) => image.convolve(shakeKernel)],
  ])('is %s when %s', async (expected, _name, edit) => {
    expect(await assessPhoto(await editPhoto(photo, edit))).toBe(expected);
  });

  test('is blank for one flat colour', async () => {
    expect(await assessPhoto(await buildPlainPhoto('#5a8a4a'))).toBe('blank');
  });

  test('is usable for a leaf on white paper', async () => {
    const onPaper = await editPhoto(photo, (image) =>
      image
        .resize(700, 700)
        .extend({ top: 250, bottom: 250, left: 250, right: 250, background: 'white' }),
    );

    expect(await assessPhoto(onPaper)).toBeNull();
  });

  test('is usable for a sharp subject on a defocused background', async () => {
    const subject = await editPhoto(photo, (image) =>
      image.extract({ left: 0, top: 0, width: 600, height: 600 }),
    );
    const portrait = await editPhoto(photo, (image) =>
      image.blur(25).composite([{ input: subject }]),
    );

    expect(await assessPhoto(portrait)).toBeNull();
  });

  test.each([
    [null, 1],
    ['dark', 0.2],
  ])('is %s from the RGBA thumbnail of a phone at gain %d', async (expected, gain) => {
    const { data, info } = await sharp(photo)
      .resize(128, 128)
      .linear(gain, 0)
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });

    expect(assessImageQuality({ data, ...info })).toBe(expected);
  });
});
