import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { getCondition } from '../../functions/shared/catalog';
import { test } from '../e2e/support/fixtures';
import { loadPhoto } from '../e2e/support/photos';
import {
  addGalleryPhoto,
  aimCameraAt,
  chooseSubject,
  getPhotoSlot,
  pickGalleryPhoto,
  pressSubmit,
  submitScan,
  takePhoto,
  waitForPreview,
} from '../e2e/support/scanSteps';
import {
  buildDoneScan,
  buildFarm,
  buildField,
  buildFinding,
  buildNote,
  buildScan,
} from '../support/factories';

const LONG_FIELD_NAME = 'Lower terrace beside the old cocoa drying shed and the well';

const TRANSIENT_STATES = {
  'queued-online': { status: 'queued', isOnline: true },
  uploading: { status: 'uploading', isOnline: true },
  analysing: { status: 'analysing', isOnline: true },
  'analysing-offline': { status: 'analysing', isOnline: false },
  'daily-limit': { status: 'uploading', isOnline: true, failureReason: 'daily_limit' },
};

/** With sync stopped, puts the scan `scanId` in a state that otherwise ends before a screenshot. */
function holdScanState(app, scanId, state) {
  return app.page.evaluate(
    async ([id, { status, isOnline, failureReason = null }]) => {
      const { replica } = globalThis.leafscoutDev.session.store;
      replica.setSyncStatus({ isOnline });
      await replica.updateEntry('scans', id, (entry) => ({
        ...entry,
        record: { ...entry.record, status },
        item: { ...entry.item, failureReason },
      }));
    },
    [scanId, state],
  );
}

async function seedFarm(app) {
  const farm = buildFarm();
  const fields = [
    buildField({ farmId: farm.id }),
    buildField({ farmId: farm.id, name: LONG_FIELD_NAME, crop: 'cassava' }),
  ];
  await app.seed({ farms: [farm], fields });
  return fields;
}

async function buildPhotos(sampleNames) {
  const jpegs = await Promise.all(sampleNames.map(loadPhoto));
  const squares = await Promise.all(jpegs.map((jpeg) => sharp(jpeg).resize(900, 900).toBuffer()));
  return squares.map((jpeg) => ({ id: randomUUID(), width: 900, height: 900, jpeg }));
}

/** Returns findings for `conditionKeys`, of which the first has `band` and the others are low. */
function buildFindings(band, conditionKeys) {
  return conditionKeys.map((conditionKey, index) =>
    buildFinding({ conditionKey, rank: index + 1, band: index === 0 ? band : 'low' }),
  );
}

/** Seeds `scan`, captured now and showing the samples `sampleNames`, and opens its Result. */
async function openResult(app, scan, sampleNames) {
  const photos = sampleNames ? await buildPhotos(sampleNames) : scan.photos;
  await app.seed({ scans: [{ ...scan, photos, capturedAt: Date.now() }] });
  await app.navigate('Result', { scanId: scan.id });
  await app.page.locator('img[src*="remoteId"]').first().waitFor();
}

async function scrollTo(app, text) {
  await app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

const buildUnclearScan = (values) =>
  buildDoneScan({ outcome: 'unclear', band: null, findings: [], ...values });

test.slow();
test.beforeEach(({ app }) => app.signIn());

test('the Scan tab and the guide', async ({ app }) => {
  const { t } = app;
  await app.openTab('scan');
  await app.saveScreenshot('scan-no-field');
  await seedFarm(app);
  await app.press(`${t('scan.field')}, ${t('scan.noField')}`);
  await app.saveScreenshot('scan-field-picker');
  await app.getText('North maize').click();
  await app.saveScreenshot('scan-field');
  await chooseSubject(app, { crop: 'pepper', part: 'pod' });
  await app.saveScreenshot('scan-unsupported-part');

  await app.press(t('guide.titles.pepper'));
  await app.saveScreenshot('guide-list');
  await scrollTo(app, t('guide.undetected'));
  await app.saveScreenshot('guide-undetected');
  await app.getText(getCondition('pepper', 'anthracnose', app.language).name).click();
  await app.saveScreenshot('guide-condition');
  await scrollTo(app, t('guide.sections.sources'));
  await app.saveScreenshot('guide-condition-end');
  await app.navigate('Condition', { crop: 'cocoa', conditionKey: 'swollen_shoot_virus' });
  await scrollTo(app, t('guide.notifiable'));
  await app.saveScreenshot('guide-condition-notifiable');
});

test('the camera', async ({ app }) => {
  const { t } = app;
  await chooseSubject(app);
  await app.press(t('scan.openCamera'));
  await takePhoto(app);
  await app.saveScreenshot('camera-readme');
  await app.press(t('scan.camera.close'));
  await app.saveScreenshot('camera-discard');
  await app.setCameraPhoto(await loadPhoto('maize_leaf_blight'));
  await app.press(t('common.discard.confirm'));

  await app.press(t('scan.openCamera'));
  await waitForPreview(app);
  await app.saveScreenshot('camera-empty');
  await pickGalleryPhoto(app, await loadPhoto('maize_fall_armyworm'));
  await app.press(t('scan.position.zoomIn'));
  await app.saveScreenshot('camera-position');
  await app.press(t('scan.position.use'));
  await getPhotoSlot(app, 1).waitFor();
  await addGalleryPhoto(
    app,
    await sharp(await loadPhoto('maize_rust'))
      .blur(25)
      .toBuffer(),
    2,
  );
  await waitForPreview(app);
  await app.saveScreenshot('camera-warning');
  await getPhotoSlot(app, 2).click();
  await app.saveScreenshot('camera-photo-sheet');
  await app.press(t('scan.camera.retake'));
  await app.saveScreenshot('camera-retake');
  await app.press(t('common.cancel'));
  await takePhoto(app, 3);
  await app.page.getByRole('switch').click();
  await app.saveScreenshot('camera-full');

  await app.restart();
  await app.openTab('scan');
  await app.saveScreenshot('scan-draft');
  await app.press(t('scan.openCamera'));
  await app.saveScreenshot('scan-draft-conflict');
});

test('an unavailable camera', async ({ app }) => {
  await app.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('The camera is in use'));
  });
  await chooseSubject(app);
  await app.press(app.t('scan.openCamera'));
  await app.getText(app.t('scan.camera.errorTitle')).waitFor();
  await app.saveScreenshot('camera-error');

  await app.setDevSettings({ isCameraDenied: true });
  await app.restart();
  await app.openTab('scan');
  await app.saveScreenshot('scan-denied');
  await addGalleryPhoto(app, await loadPhoto('maize_rust'));
  await app.saveScreenshot('camera-denied');
});

test('a scan on its way', async ({ app }) => {
  const { t } = app;
  await app.setDevSettings({ isAirplaneMode: true, areUploadsFailing: true });
  await aimCameraAt(app, await loadPhoto('tomato_early_blight'));
  await submitScan(app, { crop: 'tomato', photoCount: 2 });
  await app.saveScreenshot('result-queued-offline');
  await app.setDevSettings({ isAirplaneMode: false });
  await app.getText(t('result.progress.retrying.title')).waitFor();
  await app.saveScreenshot('result-retrying');

  await app.press(t('common.back'));
  await app.setDevSettings({ isAirplaneMode: true });
  await aimCameraAt(app, await loadPhoto('maize_healthy'));
  await chooseSubject(app, { crop: 'maize', part: 'fruit' });
  await app.press(t('scan.openCamera'));
  await takePhoto(app);
  await pressSubmit(app);
  await app.saveScreenshot('result-queued-unsupported-part');

  await app.page.evaluate(() => globalThis.leafscoutDev.session.sync.stop());
  const scan = (await app.listRecords('scans')).find(({ crop }) => crop === 'tomato');
  await app.navigate('Result', { scanId: scan.id });
  for (const [name, state] of Object.entries(TRANSIENT_STATES)) {
    await holdScanState(app, scan.id, state);
    await app.saveScreenshot(`result-${name}`);
  }
});

test('a scan that the server holds', async ({ app }) => {
  const failedScan = buildScan({ status: 'failed', analysisRequestId: randomUUID() });
  await openResult(app, { ...failedScan, failureReason: 'analysis_error' }, ['maize_rust']);
  await app.saveScreenshot('result-failed');
  const unreadableScan = { ...failedScan, id: randomUUID(), failureReason: 'invalid_image' };
  await openResult(app, unreadableScan, ['maize_rust']);
  await app.saveScreenshot('result-failed-photo');

  await app.navigate('Result', { scanId: randomUUID() });
  await app.saveScreenshot('result-deleted');
});

test('a diseased result', async ({ app }) => {
  const { t } = app;
  const [field, longField] = await seedFarm(app);
  const findings = buildFindings('high', ['leaf_blight', 'grey_leaf_spot']);
  await openResult(app, buildDoneScan({ fieldId: field.id, findings }));
  await app.saveScreenshot('result-readme');

  const scan = buildDoneScan({ fieldId: field.id, findings });
  await app.seed({
    notes: [buildNote({ fieldId: field.id, scanId: scan.id, dueOn: '2027-01-05' })],
  });
  await openResult(app, scan, ['maize_leaf_blight', 'maize_rust']);
  await app.saveScreenshot('result-diseased');
  await app.press(t('result.enlargePhoto', { number: 1, total: 2 }));
  await app.saveScreenshot('result-photo');
  await app.press(t('common.close'));
  await app.getText(t('result.bands.high')).click();
  await app.saveScreenshot('result-bands');
  await app.press(t('common.close'));
  await app.getText(t('result.couldAlsoBe')).click();
  await scrollTo(app, t('result.readMore'));
  await app.saveScreenshot('result-alternative');
  await scrollTo(app, t('guide.sections.getHelp'));
  await app.saveScreenshot('result-guidance');
  await scrollTo(app, t('result.share.title'));
  await app.saveScreenshot('result-end');
  await app.getText(t('result.share.title')).click();
  await app.saveScreenshot('result-share');
  await app.press(t('common.close'));
  await app.press(t('result.saveToField'));
  await app.saveScreenshot('result-field-picker');
  await app.press(t('common.close'));
  await app.press(t('result.delete.button'));
  await app.saveScreenshot('result-delete');
  await app.press(t('common.cancel'));

  const notifiableScan = buildDoneScan({
    crop: 'cassava',
    fieldId: longField.id,
    band: 'medium',
    findings: buildFindings('medium', ['brown_streak', 'mosaic_virus', 'green_mite']),
  });
  await openResult(app, notifiableScan, ['cassava_brown_streak']);
  await app.saveScreenshot('result-long-text');
});

test('healthy and unclear results', async ({ app }) => {
  const healthyScan = buildDoneScan({
    crop: 'cocoa',
    part: 'pod',
    outcome: 'healthy',
    findings: [],
  });
  await openResult(app, healthyScan, ['cocoa_healthy']);
  await app.saveScreenshot('result-healthy');
  await app.getText(app.t('guide.undetected')).click();
  await scrollTo(app, app.t('guide.undetected'));
  await app.saveScreenshot('result-undetected');

  const unclearCases = [
    [
      'pepper_leaf_spot',
      {
        unclearReason: 'low_confidence',
        crop: 'pepper',
        findings: buildFindings('low', ['leaf_spot', 'leaf_curl']),
      },
    ],
    ['maize_healthy', { unclearReason: 'low_image_quality' }],
    ['cassava_mosaic_virus', { unclearReason: 'crop_mismatch', suggestedCrop: 'cassava' }],
    ['other_other_plant', { unclearReason: 'unsupported_subject' }],
    ['pepper_leaf_curl', { unclearReason: 'unsupported_part', crop: 'pepper', part: 'pod' }],
  ];
  for (const [sampleName, values] of unclearCases) {
    await openResult(app, buildUnclearScan(values), [sampleName]);
    await app.saveScreenshot(`result-${values.unclearReason.replaceAll('_', '-')}`);
  }
  await scrollTo(app, app.t('result.compareSigns'));
  await app.saveScreenshot('result-part-signs');
});
