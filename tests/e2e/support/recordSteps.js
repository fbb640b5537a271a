import { expect } from '@playwright/test';
import { buildDoneScan, buildFarm, buildField } from '../../support/factories';

// The first scan of a run also waits for the function to start and to load the backbone.
export const ANALYSIS_TIMEOUT_MS = 90_000;

/** Returns History's rows, each of which shows a time. */
export function getScanRows(app) {
  return app.page.getByRole('button', { name: /\d[:h]\d\d/ });
}

/** Gives the signed-in user one farm with one field and one done scan, and returns them. */
export async function seedScannedField(app) {
  const farm = buildFarm();
  const field = buildField({ farmId: farm.id });
  const scan = buildDoneScan({ fieldId: field.id, lat: 7.3812, lng: -1.3567 });
  await app.seed({ farms: [farm], fields: [field], scans: [scan] });
  return { farm, field, scan };
}

/** On the note form, enters `text` and saves. */
export async function saveNote(app, text) {
  await app.page.getByLabel(app.t('notes.form.text')).fill(text);
  await app.press(app.t('notes.form.save'));
  await expect(app.getButton(app.t('notes.form.save'))).toBeHidden();
}

/** Opens Settings, and waits until it says that nothing is left to send. */
export async function waitForBackup(app) {
  await app.openTab('settings');
  await expect(app.getText(app.t('settings.sync.states.synced'))).toBeVisible({
    timeout: ANALYSIS_TIMEOUT_MS,
  });
}

/** On Settings, signs out and confirms. */
export async function signOut(app) {
  const name = app.t('settings.signOut.action');
  await app.press(name);
  await app.page.getByRole('alertdialog').getByRole('button', { name }).click();
  await expect(app.getButton(app.t('auth.signIn'))).toBeVisible();
}
