import fs from 'node:fs';
import { parseCsv } from '../support/parseCsv';
import { expect, test } from './support/fixtures';
import { saveNote, seedScannedField, signOut, waitForBackup } from './support/recordSteps';
import { admin } from './support/seedAccount';

/** On the export sheet, exports the table `title` and returns the rows of the downloaded file. */
async function downloadTable(app, title) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.page.getByRole('dialog').getByRole('button', { name: title }).click();
  return parseCsv(fs.readFileSync(await (await downloadPromise).path(), 'utf8'));
}

async function writeNoteOffline(app, text) {
  await app.setDevSettings({ isAirplaneMode: true });
  await app.openTab('notes');
  await app.press('Write your first note');
  await saveNote(app, text);
}

test('exports every table offline, with text and coordinates intact', async ({ app }) => {
  const text = '=SUM(1,2) "maïs" 🌽\n-second line';
  await app.signIn();
  const { farm, field, scan } = await seedScannedField(app);
  await writeNoteOffline(app, text);
  await app.openTab('settings');
  await app.press('Export your records');

  const names = { farm_name: 'Hilltop farm', field_name: 'North maize' };
  expect(await downloadTable(app, 'Farms')).toMatchObject([{ farm_id: farm.id }]);
  expect(await downloadTable(app, 'Fields')).toMatchObject([{ ...names, field_id: field.id }]);
  expect(await downloadTable(app, 'Notes')).toMatchObject([{ ...names, text }]);
  expect(await downloadTable(app, 'Scans and results')).toMatchObject([
    { ...names, scan_id: scan.id, finding_1_name: 'Leaf blight', longitude: '-1.3567' },
  ]);
});

test('a note that is unsent at sign-out is sent after the next sign-in', async ({ app }) => {
  await app.signIn();
  await seedScannedField(app);
  await writeNoteOffline(app, 'Written offline');
  await app.openTab('settings');
  await signOut(app);

  await app.setDevSettings({ isAirplaneMode: false });
  await app.signIn(app.login);
  await waitForBackup(app);

  const { docs } = await admin.firestore.collection(`users/${app.userId}/notes`).get();
  expect(docs.map((document) => document.get('text'))).toEqual(['Written offline']);
});

test('deleting the account erases its records and photos from the server and the phone', async ({
  app,
  page,
}) => {
  await app.signIn();
  await seedScannedField(app);
  await app.openTab('settings');

  await app.press('Delete account');
  await app.press('Delete everything');

  await app.getText('Your account was deleted').waitFor({ timeout: 60_000 });
  await expect(app.getButton(app.t('auth.signIn'))).toBeVisible();
  expect(await admin.firestore.doc(`users/${app.userId}`).listCollections()).toEqual([]);
  expect(await admin.firestore.doc(`media/${app.userId}`).listCollections()).toEqual([]);
  const storageKeys = await page.evaluate(() => Object.keys(localStorage));
  expect(storageKeys.filter((key) => key.includes(app.userId))).toEqual([]);
});

test('the chosen language survives a restart', async ({ app, page }) => {
  await app.signIn();
  await app.openTab('settings');
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page.getByRole('tab', { name: 'Réglages' })).toBeVisible();

  await app.restart();

  await expect(page.getByRole('tab', { name: 'Réglages' })).toBeVisible();
});
