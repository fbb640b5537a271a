import { Buffer } from 'node:buffer';
import { ImageManipulator } from 'expo-image-manipulator';
import { encode } from 'jpeg-js';
import { photoProcessor } from './photoProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const BLACK_JPEG = encode({ width: 128, height: 128, data: Buffer.alloc(128 * 128 * 4) }).data;

/** Installs a context that tracks its size, as the native one does. Returns what it recorded. */
function installContext(sourceSize) {
  const record = { widths: [], savedFiles: [], openObjectCount: 1 };
  let size = sourceSize;
  const release = () => (record.openObjectCount -= 1);

  function setSize({ width, height }) {
    size = { width, height };
    record.widths.push(width);
  }

  async function renderAsync() {
    const imageSize = size;
    record.openObjectCount += 1;
    async function saveAsync({ format, compress }) {
      record.savedFiles.push({ ...imageSize, format, compress });
      return { uri: `file:///${imageSize.width}.jpg`, base64: BLACK_JPEG.toString('base64') };
    }
    return { ...imageSize, saveAsync, release };
  }

  ImageManipulator.manipulate.mockReturnValue({
    crop: setSize,
    resize: setSize,
    renderAsync,
    release,
  });
  return record;
}

function cropSquare(size) {
  return photoProcessor.cropSquare('file:///source.jpg', () => ({ originX: 0, originY: 0, size }));
}

let record;
beforeEach(() => {
  record = installContext({ width: 6000, height: 8000 });
});

test('saves a large square at 1,600 px and JPEG quality 0.8', async () => {
  await cropSquare(3000);
  expect(record.savedFiles[0]).toEqual({
    width: 1600,
    height: 1600,
    format: 'jpeg',
    compress: 0.8,
  });
});

test('does not enlarge a small square', async () => {
  expect(await cropSquare(200)).toMatchObject({ size: 200, photoUri: 'file:///200.jpg' });
});

test('never shrinks by more than half in one step', async () => {
  await cropSquare(6000);
  expect(record.widths).toEqual([6000, 3000, 1600, 800, 400, 256, 128]);
});

test('assesses the quality without a global Buffer, as on Hermes', async () => {
  const bufferProperty = Object.getOwnPropertyDescriptor(globalThis, 'Buffer');
  delete globalThis.Buffer;
  try {
    expect((await cropSquare(1000)).qualityIssue).toBe('dark');
  } finally {
    Object.defineProperty(globalThis, 'Buffer', bufferProperty);
  }
});

test('releases every native image', async () => {
  await cropSquare(3000);
  expect(record.openObjectCount).toBe(0);
});

test('reports a file that cannot be decoded as an invalid image', async () => {
  const renderAsync = () => Promise.reject(new Error('Loading bitmap failed'));
  ImageManipulator.manipulate.mockReturnValue({ renderAsync, release() {} });
  await expect(photoProcessor.readSize('file:///a.txt')).rejects.toMatchObject({
    kind: 'invalid_image',
  });
});
