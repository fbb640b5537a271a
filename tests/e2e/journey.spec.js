import { drawSquareField } from './support/fieldEditor';
import { expect, test } from './support/fixtures';
import { getScanRows, saveNote, waitForBackup } from './support/recordSteps';
import { submitScan } from './support/scanSteps';

test("a new farmer's offline work survives a restart and reaches a second phone", async ({
  app,
  secondApp,
}) => {
  test.slow();
  await app.signIn();

  await test.step('scan before having a farm, and map a field for the scan', async () => {
    await submitScan(app, { crop: 'maize' });
    await app.press('Save to field');
    await app.press('Add a field');
    await drawSquareField(app, { name: 'North maize', farmName: 'Hilltop farm' });
    await app.press('Back');
  });

  await test.step('offline: map a second field, scan and write a note', async () => {
    await app.setDevSettings({ isAirplaneMode: true });
    await submitScan(app, { crop: 'tomato', photoCount: 2 });
    await app.press('Save to field');
    await app.press('Add a field');
    await drawSquareField(app, { name: 'Tomato beds' });
    await app.press('Add scouting note');
    await saveNote(app, 'Check the lower leaves');
  });

  await test.step('restart, then reconnect', async () => {
    await app.restart();
    await expect(app.getText('No signal · 3 items waiting')).toBeVisible();
    await app.setDevSettings({ isAirplaneMode: false });
    await waitForBackup(app);
  });

  await secondApp.signIn(app.login);
  await expect(secondApp.page.getByText('2 fields')).toBeVisible();
  await secondApp.openTab('history');
  await expect(getScanRows(secondApp)).toContainText(['Tomato beds', 'North maize']);
  await secondApp.openTab('notes');
  await expect(secondApp.getText('Check the lower leaves')).toBeVisible();
});
