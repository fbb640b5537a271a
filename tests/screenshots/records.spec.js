import { expect, test } from '../e2e/support/fixtures';
import { drawLeafPhoto } from '../e2e/support/photos';
import { getScanRows } from '../e2e/support/recordSteps';
import {
  buildAccount,
  buildFailedScans,
  buildLongTextAccount,
  buildMaizeAccount,
} from './recordsData';

const getRow = (app, text) => app.page.getByRole('button', { name: text }).first();
const chooseOption = (app, name) => app.page.getByRole('radio', { name }).first().click();

/** Waits until `photoCount` photos have loaded on the page. */
function waitForPhotos(app, photoCount) {
  return app.page.waitForFunction(
    (count) => [...document.images].filter((image) => image.naturalWidth > 0).length >= count,
    photoCount,
  );
}

/** Waits for the photo of every rendered History row. */
async function waitForRowPhotos(app) {
  const rows = getScanRows(app);
  await rows.first().waitFor();
  await waitForPhotos(app, await rows.count());
}

/** Waits for the one linked scan's photo, which the small phone's note card leaves out. */
function waitForNotePhoto(app) {
  return waitForPhotos(app, app.language === 'en' ? 1 : 0);
}

async function saveSheetScreenshot(app, opener, name) {
  await opener.click();
  await app.saveScreenshot(name);
  await app.press(app.t('common.close'));
}

function setSyncStatus(app, status) {
  return app.page.evaluate(
    (values) => globalThis.leafscoutDev.session.store.replica.setSyncStatus(values),
    status,
  );
}

/** Queues a scan of the drawn leaf, without the camera screen. */
async function queueScan(app, field) {
  const uri = `data:image/jpeg;base64,${(await drawLeafPhoto()).toString('base64')}`;
  await app.page.evaluate(
    async ([sourceUri, { id: fieldId, crop }]) => {
      const { store, photoFiles } = globalThis.leafscoutDev.session;
      const id = crypto.randomUUID();
      const photos = [{ id, localUri: `${id}.jpg`, width: 1200, height: 1200 }];
      await photoFiles.moveIn(sourceUri, photos[0].localUri);
      await store.actions.createScan({ id, fieldId, crop, part: 'leaf', photos });
    },
    [uri, field],
  );
}

test('History', async ({ app }) => {
  const { t } = app;
  const getChip = (name) => getRow(app, new RegExp(`^${t(`history.filters.${name}.name`)}(,|$)`));
  await app.signIn();
  await app.openTab('history');
  await app.saveScreenshot('history-empty');
  await setSyncStatus(app, { isSyncing: true, hasPulled: false, lastSyncedAt: null });
  await app.saveScreenshot('history-loading');
  await setSyncStatus(app, { isSyncing: false, hasPulled: true });

  const account = await buildAccount();
  await app.seed(account);
  await waitForRowPhotos(app);
  await app.saveScreenshot('history-full');
  for (const name of ['farmId', 'fieldId', 'crop', 'status', 'outcome']) {
    await saveSheetScreenshot(app, getChip(name), `history-filter-${name.replace('Id', '')}`);
  }
  await getChip('farmId').evaluate((chip) =>
    chip.scrollIntoView({ inline: 'end', block: 'nearest' }),
  );
  await getChip('fieldId').click();
  await chooseOption(app, 'North maize');
  await waitForRowPhotos(app);
  await app.saveScreenshot('history-filtered');
  await getChip('crop').click();
  await chooseOption(app, t('common.crops.cocoa'));
  await app.saveScreenshot('history-no-matches');
  await app.press(t('history.noMatches.action'));

  await app.seed(buildLongTextAccount());
  await app.seed({ scans: await buildFailedScans(account.fields[1], ['analysis_error']) });
  await waitForRowPhotos(app);
  await app.saveScreenshot('history-long-text-failed');
  await app.setDevSettings({ isAirplaneMode: true });
  await queueScan(app, account.fields[0]);
  await app.saveScreenshot('history-offline');
});

test('History for the README', async ({ app }) => {
  test.skip(app.language !== 'en', 'The README is in English');
  await app.signIn();
  await app.seed(buildMaizeAccount());
  await app.openTab('history');
  await waitForRowPhotos(app);
  await app.saveScreenshot('history-readme');
});

test('Notes', async ({ app }) => {
  const { t } = app;
  await app.signIn();
  await app.openTab('notes');
  await app.saveScreenshot('notes-empty');

  const account = await buildAccount();
  await app.seed(account);
  await waitForNotePhoto(app);
  await app.saveScreenshot('notes-full');
  await app.page.getByRole('checkbox', { name: account.notes[1].text }).click();
  await app.getButton(t('common.undo')).waitFor();
  await app.saveScreenshot('notes-undo');
  await app.press(t('common.undo'));

  await getRow(app, account.notes[0].text).click();
  await waitForPhotos(app, 1);
  await app.saveScreenshot('note-form-edit');
  await app.press(t('notes.delete.action'));
  await app.saveScreenshot('note-form-delete');
  await app.press(t('common.cancel'));
  await app.page.evaluate(
    (noteId) => globalThis.leafscoutDev.session.store.actions.deleteNote(noteId),
    account.notes[0].id,
  );
  await app.saveScreenshot('note-form-deleted-elsewhere');
  await app.press(t('common.back'));

  await app.seed(buildLongTextAccount());
  await waitForNotePhoto(app);
  await app.setDevSettings({ isAirplaneMode: true });
  await app.saveScreenshot('notes-long-text-offline');
});

test('Note form', async ({ app }) => {
  const { t } = app;
  const textInput = app.page.getByLabel(t('notes.form.text'));
  await app.signIn();
  await app.navigate('NoteForm');
  await app.saveScreenshot('note-form-new');
  await app.press(t('notes.form.save'));
  await app.saveScreenshot('note-form-errors');
  await saveSheetScreenshot(app, getRow(app, t('common.chooseField')), 'note-form-no-fields');
  await saveSheetScreenshot(app, getRow(app, t('notes.scan.label')), 'note-form-no-scans');

  await app.seed(await buildAccount());
  await saveSheetScreenshot(app, getRow(app, t('common.chooseField')), 'note-form-fields');
  await getRow(app, t('notes.scan.label')).click();
  await waitForPhotos(app, 5);
  await app.saveScreenshot('note-form-scans');
  await app.page.getByRole('dialog').getByRole('radio').nth(1).click();
  const otherDateChip = app.page.getByRole('radio', { name: t('notes.due.pick') });
  await saveSheetScreenshot(app, otherDateChip, 'note-form-date');
  await textInput.fill('Count the spotted plants in every row. '.repeat(54));
  await app.saveScreenshot('note-form-too-long');
  await textInput.fill('Count the spotted plants in every row');

  await app.setDevSettings({ isLocationDenied: true });
  await app.press(t('notes.location.add'));
  await app.getButton(t('common.openSettings')).scrollIntoViewIfNeeded();
  await app.saveScreenshot('note-form-location-denied');
  await app.setDevSettings({ isLocationDenied: false });
  await app.press(t('notes.location.add'));
  await app.getButton(t('notes.location.remove')).scrollIntoViewIfNeeded();
  await app.saveScreenshot('note-form-location');

  await app.press(t('common.back'));
  await app.saveScreenshot('note-form-discard');
  await app.press(t('common.discard.cancel'));
  await app.setDevSettings({ isStorageFull: true });
  await app.press(t('notes.form.save'));
  await app.saveScreenshot('note-form-save-failed');
});

test('Settings', async ({ app }) => {
  const { t } = app;
  await app.signIn();
  await app.openTab('settings');
  await expect(app.getText(t('settings.sync.states.synced'))).toBeVisible();
  await app.saveScreenshot('settings-synced');
  await saveSheetScreenshot(
    app,
    app.getButton(t('settings.export.title')),
    'settings-export-empty',
  );
  const account = await buildAccount();
  await app.seed(account);
  await saveSheetScreenshot(app, app.getButton(t('settings.export.title')), 'settings-export');
  await app.press(t('settings.about.title'));
  await app.saveScreenshot('settings-about');
  await app.getText('Tanzania maize imagery').scrollIntoViewIfNeeded();
  await app.saveScreenshot('settings-about-photos');
  await app.press(t('common.close'));
  await app.getButton(t('settings.deleteAccount.action')).scrollIntoViewIfNeeded();
  await app.saveScreenshot('settings-bottom');
  await app.press(t('settings.signOut.action'));
  await app.saveScreenshot('settings-sign-out');
  await app.press(t('common.cancel'));

  const reasons = ['analysis_error', 'invalid_image', 'server_error', 'missing_photo'];
  await app.seed({ scans: await buildFailedScans(account.fields[1], reasons) });
  await app.getText(app.login.email).scrollIntoViewIfNeeded();
  await app.saveScreenshot('settings-failed');
  const showAllButton = app.getButton(t('settings.sync.showAll', { count: reasons.length }));
  await saveSheetScreenshot(app, showAllButton, 'settings-failed-all');

  await app.setDevSettings({ isAirplaneMode: true });
  await queueScan(app, account.fields[0]);
  await app.getText(app.login.email).scrollIntoViewIfNeeded();
  await app.saveScreenshot('settings-offline');
  await app.press(t('settings.signOut.action'));
  await app.saveScreenshot('settings-sign-out-pending');
  await app.press(t('common.cancel'));
  await app.press(t('settings.deleteAccount.action'));
  await app.saveScreenshot('settings-delete-offline');
});

test('Account deletion', async ({ app }) => {
  const { t } = app;
  await app.signIn();
  await app.openTab('settings');
  // An unanswered request keeps the progress on the screen.
  await app.page.route('**/deleteAccount', () => {});
  await app.press(t('settings.deleteAccount.action'));
  await app.saveScreenshot('settings-delete');
  await app.press(t('settings.deleteAccount.confirm'));
  await app.saveScreenshot('settings-deleting');
});
