import { buildDemoField, DEMO_FARMS } from '../../dev/demoData';
import { addDays, toDateString } from '../../src/utils/dates';
import { getBoundariesCentre } from '../../src/utils/geometry/centre';
import {
  drawSquare,
  fillFieldForm,
  getEditorMap,
  installPositionWatcher,
  reportFixes,
  selectWalkMode,
  tapMap,
} from '../e2e/support/fieldEditor';
import { expect, test } from '../e2e/support/fixtures';
import { buildDoneScan, buildFarm, buildField, buildNote } from '../support/factories';
import { buildFix, interpolatePath } from '../support/testPlane';

const DAY_MS = 24 * 60 * 60 * 1000;
const KEYBOARD_HEIGHT = 260;
const LONG_NAME = 'Coopérative agricole des femmes de Yamoussoukro-Nord, lot 12';
const HEALTHY = { outcome: 'healthy', findings: [] };

function buildDemoRecords() {
  const records = { farms: [], fields: [] };
  for (const { origin, fields, ...values } of DEMO_FARMS.slice(0, 2)) {
    const farm = buildFarm(values);
    records.farms.push(farm);
    records.fields.push(
      ...fields.map((field) => buildField({ farmId: farm.id, ...buildDemoField(field, origin) })),
    );
  }
  const [maize, tomato, , cocoa] = records.fields;
  function buildFieldScan(field, ageDays, values) {
    const { lat, lng } = getBoundariesCentre([field.boundary]);
    const capturedAt = Date.now() - ageDays * DAY_MS;
    const location = { lat: lat + 0.00028, lng: lng + 0.0002 };
    return buildDoneScan({
      fieldId: field.id,
      crop: field.crop,
      capturedAt,
      ...location,
      ...values,
    });
  }
  return {
    ...records,
    scans: [
      buildFieldScan(maize, 0),
      buildFieldScan(tomato, 2, HEALTHY),
      buildFieldScan(cocoa, 6, HEALTHY),
    ],
    notes: [buildNote({ fieldId: maize.id, dueOn: addDays(toDateString(Date.now()), -1) })],
  };
}

/** Returns a fix for each second of a slightly wavering walk along `corners`, in metres. */
function buildWalkFixes(corners) {
  return interpolatePath(corners, 2).map(([x, y], second) =>
    buildFix([x + Math.sin(second / 4), y + Math.cos(second / 5)], second),
  );
}

/** Taps `[x, y]` fractions of the editor's map. */
async function tapFractions(app, fractions) {
  const { width, height } = await getEditorMap(app).boundingBox();
  await tapMap(
    app,
    fractions.map(([x, y]) => [x * width, y * height]),
  );
}

/** Takes a screenshot in the space that a phone's keyboard leaves. */
async function saveKeyboardScreenshot(app, name) {
  const size = app.page.viewportSize();
  await app.page.setViewportSize({ ...size, height: size.height - KEYBOARD_HEIGHT });
  await app.saveScreenshot(name);
  await app.page.setViewportSize(size);
}

const openCard = (app, name) => app.page.getByRole('button', { name }).first().click();
const waitForNoToast = (app, key) => expect(app.getText(app.t(key))).toBeHidden();

async function submitOutline(app) {
  const name = new RegExp(`^(${app.t('fields.next')}|${app.t('fields.save')})$`);
  await app.page.getByRole('button', { name }).click();
}

async function openEditorOnNewFarm(app) {
  const farm = buildFarm();
  await app.seed({ farms: [farm] });
  await app.navigate('FieldEditor', { farmId: farm.id });
}

test.beforeEach(({ app }) => app.signIn());

test('first farm', async ({ app }) => {
  await app.saveScreenshot('farms-empty');
  await app.press(app.t('farms.empty.action'));
  await app.saveScreenshot('farm-form-new');
  await app.press(app.t('farms.form.save'));
  await saveKeyboardScreenshot(app, 'farm-form-invalid-keyboard');
  await app.page.getByLabel(app.t('farms.form.name')).fill(LONG_NAME);
  await app.page.getByLabel(app.t('farms.form.region')).fill(LONG_NAME);
  await app.press(app.t('farms.form.save'));
  await app.saveScreenshot('farms-long-text');
  await waitForNoToast(app, 'farms.form.saved');
  await openCard(app, LONG_NAME);
  await app.saveScreenshot('farm-detail-empty');

  await app.press(app.t('farms.detail.empty.action'));
  await drawSquare(app, '0,004');
  await fillFieldForm(app, { name: LONG_NAME, crop: 'cocoa' });
  await app.setDevSettings({ isStorageFull: true });
  await app.press(app.t('fields.save'));
  await app.saveScreenshot('field-editor-save-failed');
  await app.setDevSettings({ isStorageFull: false });
  await app.press(app.t('fields.save'));
  await app.getText(app.t('fields.saved')).waitFor();
  await waitForNoToast(app, 'fields.saved');
  await app.getText(app.t('farms.noScans')).scrollIntoViewIfNeeded();
  await app.saveScreenshot('farm-detail-long-text');
});

test('farms with fields', async ({ app }) => {
  const records = buildDemoRecords();
  await app.seed(records);
  await app.saveScreenshot('farms-list');
  await openCard(app, 'Hilltop farm');
  await app.saveScreenshot('farm-detail');
  await openCard(app, 'North maize');
  await app.saveScreenshot('farm-detail-field-sheet');
  await app.press(app.t('farms.deleteField.action'));
  await app.saveScreenshot('farm-detail-delete-field');
  await app.press(app.t('farms.deleteField.alternative'));
  await app.saveScreenshot('field-editor-existing');
  await app.press(app.t('common.close'));
  await app.getText(app.t('common.outcomes.healthy')).scrollIntoViewIfNeeded();
  await app.saveScreenshot('farm-detail-fields');

  await app.setDevSettings({ isAirplaneMode: true });
  await app.saveScreenshot('farm-detail-offline');
  await app.press(app.t('farms.detail.addField'));
  await app.saveScreenshot('field-editor-offline');
  await app.press(app.t('common.close'));
  await app.setDevSettings({ isAirplaneMode: false });

  await app.press(app.t('farms.form.editTitle'));
  await app.saveScreenshot('farm-form-edit');
  await app.press(app.t('farms.deleteFarm.action'));
  await app.saveScreenshot('farm-form-delete');
  await app.press(app.t('common.cancel'));
  await app.page.evaluate(
    (id) => globalThis.leafscoutDev.session.store.actions.deleteFarm(id),
    records.farms[0].id,
  );
  await app.saveScreenshot('farm-deleted-elsewhere');
});

test('tapping corners', async ({ app }) => {
  await openEditorOnNewFarm(app);
  await app.getText(app.t('fields.hints.tapCorners')).waitFor();
  await app.saveScreenshot('field-editor-empty');
  await tapFractions(app, [
    [0.2, 0.36],
    [0.72, 0.28],
  ]);
  await submitOutline(app);
  await app.saveScreenshot('field-editor-too-few-points');
  await tapFractions(app, [
    [0.22, 0.72],
    [0.7, 0.66],
  ]);
  await submitOutline(app);
  await app.saveScreenshot('field-editor-crossing');
  await app.press(app.t('fields.clear'));
  await tapFractions(app, [
    [0.2, 0.33],
    [0.66, 0.25],
    [0.77, 0.6],
    [0.52, 0.79],
    [0.23, 0.69],
  ]);
  await app.saveScreenshot('field-editor-outline');
  await fillFieldForm(app, { name: '' });
  await app.press(app.t('fields.save'));
  await app.saveScreenshot('field-editor-invalid');
  await fillFieldForm(app, { name: 'North maize', crop: 'maize' });
  await app.saveScreenshot('field-editor-drawn');
  await app.page.getByLabel(app.t('fields.form.name'), { exact: true }).focus();
  await saveKeyboardScreenshot(app, 'field-editor-keyboard');
  await app.press(app.t('fields.form.addPlantingDate'));
  await app.saveScreenshot('field-editor-date');
  await app.press(app.t('common.useDate'));
  await app.press(app.t('common.close'));
  await app.saveScreenshot('field-editor-discard');
});

test('walking the boundary', async ({ app }) => {
  await openEditorOnNewFarm(app);
  await installPositionWatcher(app);
  await selectWalkMode(app);
  await app.saveScreenshot('field-editor-walk-searching');
  await reportFixes(app, [{ lat: 7.3812, lng: -1.3567, accuracyM: 45 }]);
  await app.saveScreenshot('field-editor-walk-weak-gps');
  await app.press(app.t('fields.walk.start'));
  await reportFixes(
    app,
    buildWalkFixes([
      [0, 0],
      [95, 12],
      [110, 100],
      [40, 125],
      [-12, 80],
    ]),
  );
  await app.saveScreenshot('field-editor-walk-recording');
  await app.press(app.t('fields.walk.pause'));
  await app.saveScreenshot('field-editor-walk-paused');
  await app.press(app.t('fields.walk.resume'));
  await app.page.evaluate(() => {
    Object.defineProperty(globalThis.document, 'visibilityState', { value: 'hidden' });
    globalThis.document.dispatchEvent(new Event('visibilitychange'));
  });
  await app.saveScreenshot('field-editor-walk-interrupted');
  await app.restart();
  await app.saveScreenshot('farms-unfinished-field');
  await openCard(app, app.t('farms.draft.title'));
  await app.press(app.t('fields.walk.finish'));
  await app.saveScreenshot('field-editor-walk-finished');
});

test('a field without a farm or a position', async ({ app }) => {
  await app.setDevSettings({ isLocationDenied: true });
  await app.navigate('FieldEditor', { crop: 'cabbage' });
  await app.saveScreenshot('field-editor-find-land');
  await selectWalkMode(app);
  await app.saveScreenshot('field-editor-location-denied');
  await app.press(app.t('fields.location.tapInstead'));
  await app.setDevSettings({ isLocationDenied: false });

  await app.press(app.t('fields.square.action'));
  await app.press(app.t('fields.square.submit'));
  await saveKeyboardScreenshot(app, 'field-editor-square-keyboard');
  await app.page.getByLabel(app.t('fields.square.area.ha')).fill('1,5');
  await app.saveScreenshot('field-editor-square');
  await app.press(app.t('fields.square.submit'));
  await app.getText(app.t('fields.hints.adjustShape')).waitFor();
  await fillFieldForm(app, { name: 'Cabbage rows' });
  await app.saveScreenshot('field-editor-first-farm');
  await app.seed({ farms: buildDemoRecords().farms });
  await app.press(app.t('fields.save'));
  await app.saveScreenshot('field-editor-farm-required');
  await openCard(app, app.t('fields.form.chooseFarm'));
  await app.saveScreenshot('field-editor-farm-sheet');
});
