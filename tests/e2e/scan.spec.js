import sharp from 'sharp';
import { getTreatmentWarning } from '../../functions/shared/catalog';
import { buildDoneScan, buildFarm, buildField } from '../support/factories';
import { expect, test } from './support/fixtures';
import { drawLeafPhoto, hasSamples, loadPhoto } from './support/photos';
import {
  addGalleryPhoto,
  aimCameraAt,
  chooseSubject,
  getPhotoSlot,
  getRadio,
  pickGalleryPhoto,
  pressSubmit,
  submitScan,
  takePhoto,
  waitForPreview,
} from './support/scanSteps';

// The first scan of a run also waits for the function to start and to load the backbone.
const ANALYSIS_TIMEOUT_MS = 90_000;

function getBanner(app) {
  return app.getText(getTreatmentWarning('en'));
}

function waitForResult(app) {
  return app.getButton('Read aloud').waitFor({ timeout: ANALYSIS_TIMEOUT_MS });
}

async function openCamera(app) {
  await chooseSubject(app);
  await app.press('Open camera');
}

/** Returns the JPEG file of the first photo of the capture draft. */
async function readDraftPhoto(app) {
  const bytes = await app.page.evaluate(async () => {
    const { store, photoFiles } = globalThis.leafscoutDev.session;
    return [...(await photoFiles.readBytes(store.getState().drafts.capture.photos[0].localUri))];
  });
  return Buffer.from(bytes);
}

/** Returns the mean absolute difference of two images, from 0 to 255, at a small common size. */
async function measureDifference(firstImage, secondImage) {
  const [first, second] = await Promise.all(
    [firstImage, secondImage].map((image) => image.resize(32, 32).removeAlpha().raw().toBuffer()),
  );
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
  );
}

/** Returns a JPEG of 2 x 1 squares of `size` px: red on the left and blue on the right. */
function drawTwoColourPhoto(size) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${2 * size}" height="${size}">
    <rect width="50%" height="100%" fill="red"/><rect x="50%" width="50%" height="100%" fill="blue"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg();
}

test.beforeEach(({ app }) => app.signIn());

test('acceptance 4: Scan explains a denied camera and offers Settings', async ({ app }) => {
  await app.setDevSettings({ isCameraDenied: true });
  await app.openTab('scan');

  await expect(app.page.getByText('Leafscout needs the camera')).toBeInViewport();
  await expect(app.getButton('Open Settings')).toBeInViewport();
});

test('acceptance 5: a leaf photo in a maize field gives a result under the banner', async ({
  app,
}) => {
  const farm = buildFarm();
  const field = buildField({ farmId: farm.id });
  await app.seed({ farms: [farm], fields: [field] });
  await aimCameraAt(app, await drawLeafPhoto());

  await app.openTab('scan');
  await app.press('Field, No field');
  await app.page.getByRole('radio', { name: /North maize/ }).click();
  await app.press('Open camera');
  await takePhoto(app);
  await pressSubmit(app);
  await waitForResult(app);

  const [scan] = await app.listRecords('scans');
  expect(scan).toMatchObject({ fieldId: field.id, crop: 'maize', status: 'done' });
  const expectedTitles = {
    diseased: scan.findings[0]?.conditionName,
    healthy: 'Healthy',
    unclear: 'No clear result',
  };
  const expectedTagCount = scan.outcome === 'healthy' ? 1 : scan.findings.length;
  await expect(app.getText(expectedTitles[scan.outcome])).toBeInViewport();
  await expect(app.page.getByText(/^(High|Medium|Low) confidence$/)).toHaveCount(expectedTagCount);
  expect(scan.findings.length).toBeLessThanOrEqual(3);
  await expect(getBanner(app)).toBeInViewport({ ratio: 1 });
});

test('acceptance 8: pod is not offered for cabbage', async ({ app }) => {
  await chooseSubject(app, { crop: 'cocoa', part: 'pod' });
  await getRadio(app, 'Cabbage').click();

  const parts = app.page.getByRole('radiogroup', { name: 'Part' }).getByRole('radio');
  await expect(parts).toHaveText(['Leaf', 'Fruit']);
});

test('names the condition of a sample photo taken through the camera', async ({ app }) => {
  test.skip(!hasSamples, 'DATA_DIRECTORY has no samples');
  await aimCameraAt(app, await loadPhoto('maize_fall_armyworm'));

  await submitScan(app, { crop: 'maize', part: 'leaf' });
  await waitForResult(app);

  await expect(
    app.page.getByRole('heading', { name: 'Fall armyworm', exact: true }),
  ).toBeInViewport();
  await expect(getBanner(app)).toBeInViewport({ ratio: 1 });
});

test('stores the square that the framing guide shows', async ({ app }) => {
  await openCamera(app);
  await waitForPreview(app);
  const cornerMarks = app.page.locator('path[stroke="#FFFFFF"][fill="none"]');
  const clip = await cornerMarks.evaluate((path) => path.getBoundingClientRect().toJSON());
  const guidePixels = await app.page.screenshot({ clip, style: 'svg { display: none }' });
  await takePhoto(app);

  // A desktop browser mirrors its preview.
  const difference = await measureDifference(
    sharp(guidePixels).flop(),
    sharp(await readDraftPhoto(app)),
  );
  expect(difference).toBeLessThan(4);
});

test('stores the square to which the user drags a gallery photo', async ({ app }) => {
  await openCamera(app);
  await pickGalleryPhoto(app, await drawTwoColourPhoto(600).toBuffer());
  await app.getButton('Use this photo').waitFor();
  await app.page.mouse.move(40, 370);
  await app.page.mouse.down();
  await app.page.mouse.move(380, 370, { steps: 10 });
  await app.page.mouse.up();
  await app.press('Use this photo');
  await getPhotoSlot(app, 1).waitFor();

  const [red, , blue] = (await sharp(await readDraftPhoto(app)).stats()).channels;
  expect(red.mean).toBeGreaterThan(245);
  expect(blue.mean).toBeLessThan(10);
});

test('stores a large rotated gallery photo upright, at 1,600 px and without EXIF', async ({
  app,
}) => {
  // Orientation 6 turns the left half, which is red, to the top.
  const jpeg = await drawTwoColourPhoto(1700).withMetadata({ orientation: 6 }).toBuffer();
  await openCamera(app);
  await addGalleryPhoto(app, jpeg);

  const photo = sharp(await readDraftPhoto(app));
  const { format, width, height, exif } = await photo.metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1600, height: 1600 });
  const [topRightRed] = await photo
    .extract({ left: 1500, top: 100, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(topRightRed).toBeGreaterThan(245);
});

test('warns about a blurred photo while offline', async ({ app }) => {
  await app.setDevSettings({ isAirplaneMode: true });
  await aimCameraAt(
    app,
    await sharp(await drawLeafPhoto())
      .blur(30)
      .toBuffer(),
  );
  await openCamera(app);
  await takePhoto(app);

  await expect(app.getText('Photo 1 looks blurry. Tap it to retake')).toBeVisible();
  await expect(app.getButton('Submit')).toBeEnabled();
});

test('resumes a capture after the app was killed', async ({ app }) => {
  await chooseSubject(app, { crop: 'tomato', part: 'fruit' });
  await app.press('Open camera');
  await takePhoto(app);

  await app.restart();
  await app.openTab('scan');
  await app.press('Continue');
  await takePhoto(app, 2);
  await pressSubmit(app);

  expect(await app.listRecords('scans')).toMatchObject([
    { crop: 'tomato', part: 'fruit', photos: [{}, {}] },
  ]);
});

test('rescans photos that are only on the server as the suggested crop', async ({ app }) => {
  const scan = buildDoneScan({
    crop: 'tomato',
    outcome: 'unclear',
    band: null,
    unclearReason: 'crop_mismatch',
    suggestedCrop: 'maize',
    findings: [],
  });
  await app.seed({ scans: [scan] });
  await app.navigate('Result', { scanId: scan.id });

  await app.press('Check as maize');
  await expect(app.page.getByText(/^Maize leaf ·/)).toBeVisible();
  await waitForResult(app);

  expect(await app.listRecords('scans')).toContainEqual(
    expect.objectContaining({ crop: 'maize', status: 'done' }),
  );
});
