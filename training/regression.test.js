const fs = require('node:fs');

const sharp = require('sharp');

const { createEngines } = require('../functions/src/engine');
const { rankClasses } = require('../functions/src/engine/classifier');
const { editPhoto } = require('../tests/support/images');
const { OTHER_CROP, readDataset, shuffleRows } = require('./dataset');
const { readManifest } = require('./manifest');
const { measureAnsweredShare, measureTopAccuracy } = require('./measures');
const { resolveModel } = require('./model');
const { DATASET_MANIFEST_PATH, DATA_BACKBONE_PATH, SAMPLES_MANIFEST_PATH } = require('./paths');

const SAMPLE_SIZE = 60;
const TIMEOUT_MS = 300_000;

const hasData = [DATASET_MANIFEST_PATH, DATA_BACKBONE_PATH, SAMPLES_MANIFEST_PATH].every(
  fs.existsSync,
);

jest.setTimeout(TIMEOUT_MS);

(hasData ? describe : describe.skip)('the committed heads on the real backbone', () => {
  let engines;
  let samples;

  beforeAll(async () => {
    engines = createEngines(await resolveModel());
    samples = readManifest(SAMPLES_MANIFEST_PATH).map((row) => ({
      ...row,
      photo: fs.readFileSync(row.filePath),
    }));
  });

  const getPhoto = (name) => samples.find(({ file }) => file === `${name}.jpg`).photo;
  const diagnoseMaize = (...photos) => engines.diagnose({ crop: 'maize', part: 'leaf', photos });

  async function getTopClass({ crop, part }, photo) {
    const { probabilities } = await engines.diagnose({ crop, part, photos: [photo] });
    return rankClasses(probabilities)[0];
  }

  // Each bound lies about two standard errors of 60 photos below the figure on the whole split.
  describe(`for a fixed sample of ${SAMPLE_SIZE} test photos`, () => {
    const scans = [];

    beforeAll(async () => {
      const rows = readDataset(['test']).filter(
        (row) => row.crop !== OTHER_CROP && !row.isModelLabelled,
      );
      for (const row of shuffleRows(rows).slice(0, SAMPLE_SIZE)) {
        const result = await engines.diagnose({ ...row, photos: [fs.readFileSync(row.filePath)] });
        scans.push({ ...row, result });
      }
    });

    test('rank the condition first for at least 41', () => {
      expect(measureTopAccuracy(scans, 1).hitCount).toBeGreaterThanOrEqual(41);
    });

    test('rank the condition in the first three for at least 55', () => {
      expect(measureTopAccuracy(scans, 3).hitCount).toBeGreaterThanOrEqual(55);
    });

    test('answer at least 34', () => {
      expect(measureAnsweredShare(scans).hitCount).toBeGreaterThanOrEqual(34);
    });
  });

  test('agree between full and training size for at least 13 of the 14 crop samples', async () => {
    const agreements = [];
    for (const sample of samples.filter(({ crop }) => crop !== OTHER_CROP)) {
      const smallCopy = await sharp(sample.photo).resize(308, 308).avif({ effort: 0 }).toBuffer();
      agreements.push(
        (await getTopClass(sample, sample.photo)) === (await getTopClass(sample, smallCopy)),
      );
    }

    expect(agreements.filter(Boolean).length).toBeGreaterThanOrEqual(13);
  });

  test.each(['other_non_plant', 'other_other_plant'])(
    'answer unsupported_subject for %s',
    async (name) => {
      expect((await diagnoseMaize(getPhoto(name))).unclearReason).toBe('unsupported_subject');
    },
  );

  test('suggest cassava for a cassava leaf scanned as maize', async () => {
    expect(await diagnoseMaize(getPhoto('cassava_mosaic_virus'))).toMatchObject({
      unclearReason: 'crop_mismatch',
      suggestedCrop: 'cassava',
    });
  });

  test('name fall armyworm despite a blurred photo and a healthy leaf', async () => {
    const blurredPhoto = await editPhoto(getPhoto('maize_rust'), (image) => image.blur(12));

    const result = await diagnoseMaize(
      blurredPhoto,
      getPhoto('maize_healthy'),
      getPhoto('maize_fall_armyworm'),
    );

    expect(result.outcome).toBe('diseased');
    expect(result.findings[0].conditionKey).toBe('fall_armyworm');
  });
});
