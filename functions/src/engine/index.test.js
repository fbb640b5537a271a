const { execFileSync } = require('node:child_process');

const fakeModel = require('../../../dev/functions/fakeBackbone');
const { buildPlainPhoto, buildSpottedPhoto } = require('../../../tests/support/images');
const { PRODUCTION_MODEL, createEngines } = require('.');

const engines = createEngines(fakeModel);
let scan;

beforeAll(async () => {
  scan = { crop: 'maize', part: 'leaf', photos: [await buildSpottedPhoto()] };
});

test('loads neither sharp nor onnxruntime before the first diagnosis', () => {
  const script = `require('.').createProductionEngines();
    console.log(Object.keys(require.cache).join())`;

  const loadedModules = execFileSync(process.execPath, ['-e', script], { cwd: __dirname });

  expect(String(loadedModules)).not.toMatch(/node_modules.(sharp|onnxruntime)/);
});

test('loads the backbone once for concurrent and later scans', async () => {
  const loadBackbone = jest.fn(fakeModel.loadBackbone);
  const { diagnose } = createEngines({ ...fakeModel, loadBackbone });

  await Promise.all([diagnose(scan), diagnose(scan)]);
  await diagnose(scan);

  expect(loadBackbone).toHaveBeenCalledTimes(1);
});

test('loads the backbone again after a failed load', async () => {
  const loadBackbone = jest.fn(fakeModel.loadBackbone).mockRejectedValueOnce(new Error('EIO'));
  const { diagnose } = createEngines({ ...fakeModel, loadBackbone });
  await expect(diagnose(scan)).rejects.toThrow('EIO');

  await expect(diagnose(scan)).resolves.toHaveProperty('outcome');
});

test('refuses heads that were trained on another backbone', async () => {
  const { headsDirectory } = PRODUCTION_MODEL;

  await expect(createEngines({ ...fakeModel, headsDirectory }).diagnose(scan)).rejects.toThrow(
    /needs backbone dinov2/,
  );
});

test('names the crop, backbone and head in engineVersion', async () => {
  expect((await engines.diagnose(scan)).engineVersion).toMatch(/^maize\/fake-histograms\/\w{8}$/);
});

test.each([
  ['maize', 'fruit'],
  ['cassava', 'fruit'],
  ['pepper', 'pod'],
  ['pepper', 'fruit'],
])('answers unsupported_part for %s %s', async (crop, part) => {
  expect(await engines.diagnose({ ...scan, crop, part })).toMatchObject({
    outcome: 'unclear',
    unclearReason: 'unsupported_part',
    findings: [],
  });
});

test.each([
  ['cocoa', 'pod'],
  ['cabbage', 'leaf'],
])('analyses %s fruit with the %s head', async (crop, part) => {
  expect(await engines.diagnose({ ...scan, crop, part: 'fruit' })).toEqual(
    await engines.diagnose({ ...scan, crop, part }),
  );
});

test('gives every class a probability for a photo of low quality', async () => {
  const photos = [await buildPlainPhoto('black')];

  const result = await engines.diagnose({ crop: 'cocoa', part: 'leaf', photos });

  expect(result.unclearReason).toBe('low_image_quality');
  expect(Object.keys(result.probabilities)).toEqual(['healthy', 'swollen_shoot_virus']);
});

test('gives the same result with and without an extra dark photo', async () => {
  const photos = [await buildPlainPhoto('black'), ...scan.photos];

  expect(await engines.diagnose({ ...scan, photos })).toEqual(await engines.diagnose(scan));
});

test('rejects a scan with a corrupt photo as invalid_image', async () => {
  const photos = [...scan.photos, Buffer.from('corrupt')];

  await expect(engines.diagnose({ ...scan, photos })).rejects.toMatchObject({
    code: 'invalid_image',
  });
});

test.each([
  [{ crop: 'rice' }, 'crop is "rice"'],
  [{ part: 'pod' }, 'part is "pod"'],
  [{ photos: [] }, 'photos has 0 items'],
])('rejects the input %j', async (overrides, expectedMessage) => {
  await expect(engines.diagnose({ ...scan, ...overrides })).rejects.toThrow(expectedMessage);
});
