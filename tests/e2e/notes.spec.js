import { drawSquareField } from './support/fieldEditor';
import { expect, test } from './support/fixtures';
import { getScanRows, saveNote, seedScannedField, waitForBackup } from './support/recordSteps';
import { admin } from './support/seedAccount';

const RED = 'rgb(185, 28, 28)';
const NOTE_TEXT = 'Count plants with patches';

// At this instant each of the three zones is on a different date.
const NOW = '2027-03-10T10:30:00Z';
const TIME_ZONES = [
  { name: 'UTC', timezoneId: 'Africa/Accra', yesterday: '2027-03-09' },
  { name: 'UTC-11', timezoneId: 'Pacific/Pago_Pago', yesterday: '2027-03-08' },
  { name: 'UTC+14', timezoneId: 'Pacific/Kiritimati', yesterday: '2027-03-10' },
];

const getSectionHeadings = (app) => app.page.getByRole('heading', { name: /^(Open|Done)$/ });

async function openNewNote(app) {
  await app.signIn();
  await seedScannedField(app);
  await app.openTab('notes');
  await app.press('Write your first note');
}

for (const { name, timezoneId, yesterday } of TIME_ZONES) {
  test.describe(name, () => {
    test.use({ timezoneId });

    test('acceptance 9: a note due yesterday is red under Open, then moves to Done', async ({
      app,
      page,
    }) => {
      await page.clock.install({ time: NOW });
      await app.signIn();
      await seedScannedField(app);
      await app.openTab('history');
      await getScanRows(app).click();
      await app.press('Add scouting note');
      await page.getByRole('radiogroup', { name: 'Due date' }).getByRole('radio').last().click();
      await page.getByRole('dialog').getByLabel('Due date').fill(yesterday);
      await app.press('Use this date');
      await saveNote(app, NOTE_TEXT);
      await app.press('Back');
      await app.openTab('notes');

      await expect(getSectionHeadings(app)).toHaveText(['Open']);
      await expect(app.getText(NOTE_TEXT)).toHaveCSS('color', RED);
      await expect(app.getText('Due yesterday')).toBeVisible();

      await page.getByRole('checkbox', { name: NOTE_TEXT }).click();

      await expect(getSectionHeadings(app)).toHaveText(['Done']);
      await expect(app.getText(NOTE_TEXT)).not.toHaveCSS('color', RED);
    });
  });
}

test('a note due today turns overdue at midnight', async ({ app, page }) => {
  await page.clock.install({ time: '2027-03-10T23:30:00Z' });
  await openNewNote(app);
  await page.getByRole('radio', { name: 'Today' }).click();
  await saveNote(app, NOTE_TEXT);
  await expect(app.getText('Due today')).toBeVisible();

  await page.clock.fastForward('30:00');

  await expect(app.getText('Due yesterday')).toBeVisible();
});

test('the server accepts the longest note that the form accepts', async ({ app }) => {
  const text = 'é'.repeat(1000) + '🌽'.repeat(500);
  await openNewNote(app);
  await saveNote(app, text);
  await waitForBackup(app);

  const { docs } = await admin.firestore.collection(`users/${app.userId}/notes`).get();
  expect(docs.map((document) => document.get('text'))).toEqual([text]);
});

test('a user without a field creates one from the note form and keeps the text', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.openTab('notes');
  await app.press('Write your first note');
  await page.getByLabel('Your note').fill(NOTE_TEXT);
  await app.press('Field, Choose a field');
  await app.press('Add a field');
  await drawSquareField(app, { name: 'North maize', crop: 'maize', farmName: 'Hilltop farm' });
  await app.press('Save note');

  await expect(page.getByRole('button', { name: NOTE_TEXT })).toContainText(
    'North maize · Hilltop farm',
  );
});
