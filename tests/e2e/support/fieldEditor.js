import { expect } from '@playwright/test';

export function getEditorMap(app) {
  return app.page.getByRole('group', { name: app.t('fields.map'), exact: true });
}

/** Taps each `[x, y]`, in pixels from the top left corner of the editor's map. */
export async function tapMap(app, points) {
  for (const [x, y] of points) await getEditorMap(app).click({ position: { x, y } });
}

/** Draws a square of `areaText` around the phone's position in the open editor. */
export async function drawSquare(app, areaText) {
  await app.press(app.t('fields.square.action'));
  await app.page.getByLabel(app.t('fields.square.area.ha')).fill(areaText);
  await app.press(app.t('fields.square.submit'));
  await expect(app.getText(app.t('fields.pointCount', { count: 4 }))).toBeVisible();
}

/** Fills in the editor's form. `farmName` is for a user who has no farm yet. */
export async function fillFieldForm(app, { name, crop, farmName }) {
  const nextButton = app.getButton(app.t('fields.next'));
  if (await nextButton.isVisible()) await nextButton.click();
  await app.page.getByLabel(app.t('fields.form.name'), { exact: true }).fill(name);
  if (farmName) await app.page.getByLabel(app.t('fields.form.farmName')).fill(farmName);
  if (crop) await app.page.getByRole('radio', { name: app.t(`common.crops.${crop}`) }).click();
}

/** Draws and saves a 1 ha field in the open editor. `details` is that of `fillFieldForm`. */
export async function drawSquareField(app, details) {
  await drawSquare(app, '1');
  await fillFieldForm(app, details);
  await app.press(app.t('fields.save'));
  await expect(getEditorMap(app)).toBeHidden();
}

/**
 * Replaces the page's position watcher with one that `reportFixes` drives. Chromium's own override
 * drops positions that are set in quick succession.
 */
export function installPositionWatcher(app) {
  return app.page.evaluate(() => {
    globalThis.navigator.geolocation.watchPosition = (listener) => {
      globalThis.reportPosition = listener;
      return 1;
    };
  });
}

export function selectWalkMode(app) {
  return app.page.getByRole('radio', { name: app.t('fields.modes.walk') }).click();
}

/** Reports each fix (`{ lat, lng, accuracyM, timestamp }`) to the walk's position watcher. */
export async function reportFixes(app, fixes) {
  await app.page.waitForFunction(() => globalThis.reportPosition);
  await app.page.evaluate(async (pageFixes) => {
    for (const { lat, lng, accuracyM, timestamp } of pageFixes) {
      const coords = { latitude: lat, longitude: lng, accuracy: accuracyM };
      globalThis.reportPosition({ coords, timestamp });
      await new Promise((resolve) => setTimeout(resolve));
    }
  }, fixes);
}
