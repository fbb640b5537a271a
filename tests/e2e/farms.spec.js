import { buildDoneScan, buildFarm, buildField, buildNote } from '../support/factories';
import { simulateWalk } from '../support/simulateWalk';
import {
  drawSquare,
  fillFieldForm,
  getEditorMap,
  installPositionWatcher,
  reportFixes,
  selectWalkMode,
  tapMap,
} from './support/fieldEditor';
import { expect, test } from './support/fixtures';

// The editor opens at zoom 17, where a pixel covers 0.59 m at the test latitude.
const PIXELS_PER_100_M = 169;

const openCard = (app, name) => app.page.getByRole('button', { name }).click();

async function openEditorOnNewFarm(app) {
  await app.press('Add your first farm');
  await app.page.getByLabel('Farm name').fill('Hilltop farm');
  await app.press('Save farm');
  await openCard(app, 'Hilltop farm');
  await app.press('Map your first field');
  await expect(app.getText('Tap each corner of your field in turn')).toBeVisible();
}

async function dragMouse(app, [startX, startY], [endX, endY]) {
  await app.page.mouse.move(startX, startY);
  await app.page.mouse.down();
  await app.page.mouse.move(endX, endY, { steps: 4 });
  await app.page.mouse.up();
}

function tapHectare(app) {
  const [left, top] = [80, 200];
  const [right, bottom] = [left + PIXELS_PER_100_M, top + PIXELS_PER_100_M];
  return tapMap(app, [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ]);
}

test.beforeEach(({ app }) => app.signIn());

test('acceptance 1: a new user sees "Add your first farm"', async ({ app }) => {
  await expect(app.getButton('Add your first farm')).toBeVisible();
});

test('acceptance 2: a square of about 100 m by 100 m is saved as 1.00 ha', async ({ app }) => {
  await openEditorOnNewFarm(app);
  await tapHectare(app);
  await fillFieldForm(app, { name: 'North maize', crop: 'maize' });
  await app.press('Save field');
  await expect(app.getText('Maize · 1.00 ha')).toBeVisible();
});

test('acceptance 3: saving two points is refused, asking for at least 3', async ({ app }) => {
  await openEditorOnNewFarm(app);
  await tapMap(app, [
    [80, 200],
    [250, 200],
  ]);
  await fillFieldForm(app, { name: 'North maize', crop: 'maize' });
  await app.press('Save field');
  await expect(app.getText('Place at least 3 points to outline the field.')).toBeVisible();
  expect(await app.listRecords('fields')).toEqual([]);
});

test('acceptance 10: a deleted farm takes its fields, scans and notes from every list', async ({
  app,
}) => {
  const farms = [buildFarm(), buildFarm({ name: 'River plot' })];
  const fields = [
    buildField({ farmId: farms[0].id, name: 'Deleted east' }),
    buildField({ farmId: farms[0].id, name: 'Deleted west' }),
    buildField({ farmId: farms[1].id, name: 'Kept field' }),
  ];
  const scans = fields.map((field) => buildDoneScan({ fieldId: field.id }));
  const notes = fields.map((field) =>
    buildNote({ fieldId: field.id, text: `Check ${field.name}` }),
  );
  await app.seed({ farms, fields, scans, notes });
  const findCards = (name) => app.page.getByRole('button', { name });
  await app.openTab('history');
  await expect(findCards('Leaf blight')).toHaveCount(3);
  await app.openTab('notes');
  await expect(findCards(/^Check /)).toHaveCount(3);

  await app.openTab('farms');
  await openCard(app, 'Hilltop farm');
  await app.press('Edit farm');
  await app.press('Delete farm');
  await expect(app.page.getByRole('alertdialog')).toContainText('2 fields, 2 scans and 2 notes');
  await app.press('Delete');

  await expect(findCards('River plot')).toBeVisible();
  await expect(findCards('Hilltop farm')).toHaveCount(0);
  await app.openTab('history');
  await expect(findCards('Leaf blight')).toHaveCount(1);
  await app.openTab('notes');
  await expect(findCards(/^Check /)).toHaveText([/Check Kept field/]);
  await app.openTab('scan');
  await openCard(app, /^Field,/);
  await expect(app.page.getByRole('dialog').getByRole('radio')).toHaveText([
    /No field/,
    /Kept field/,
  ]);
});

test('dragging a corner changes the area, and dragging the map does not', async ({ app }) => {
  await openEditorOnNewFarm(app);
  await tapHectare(app);
  await dragMouse(app, [160, 450], [160, 480]);
  await expect(app.getText('1.00 ha')).toBeVisible();
  await dragMouse(app, [80, 230], [80, 230 - PIXELS_PER_100_M / 2]);
  await expect(app.getText(/^1\.2[45]\sha$/)).toBeVisible();
});

test('a field that is mapped offline survives a restart', async ({ app }) => {
  await app.setDevSettings({ isAirplaneMode: true });
  await openEditorOnNewFarm(app);
  await drawSquare(app, '1,5');
  await fillFieldForm(app, { name: 'Old cocoa', crop: 'cocoa' });
  await app.press('Save field');
  await expect(getEditorMap(app)).toBeHidden();
  await app.restart();
  await expect(app.getText('1 farm · 1.50 ha')).toBeVisible();
});

test('a noisy walk that is interrupted by process death is saved and synced', async ({ app }) => {
  const { fixes, areaM2 } = simulateWalk(1, { areaRangeM2: [5000, 5000] });
  const halfCount = Math.floor(fixes.length / 2);
  await openEditorOnNewFarm(app);
  await installPositionWatcher(app);
  await selectWalkMode(app);
  await app.press('Start walking');
  await reportFixes(app, fixes.slice(0, halfCount));

  await app.restart();
  await installPositionWatcher(app);
  await openCard(app, 'Unfinished field');
  await app.press('Resume');
  await reportFixes(app, fixes.slice(halfCount));
  await app.press('Finish');
  await fillFieldForm(app, { name: 'Walked field', crop: 'cassava' });
  await app.press('Save field');

  await expect(getEditorMap(app)).toBeHidden();
  await app.page.waitForFunction(
    () => globalThis.leafscoutDev.session.store.getState().queue.size === 0,
  );
  const [field] = await app.listRecords('fields');
  expect(Math.abs(field.areaM2 / areaM2 - 1)).toBeLessThan(0.1);
});
