import { expect, test } from './support/fixtures';
import { ANALYSIS_TIMEOUT_MS, getScanRows, signOut, waitForBackup } from './support/recordSteps';
import { submitScan } from './support/scanSteps';

const RESULT_TEXT = /confidence|No disease seen|No clear result/;
const BACK_OFF_SECONDS = [30, 60, 120, 240];

async function submitScanAndOpenHistory(app) {
  await submitScan(app);
  await app.press('Back');
  await app.openTab('history');
}

/** Waits until the only queued scan has failed `attemptCount` times and no request is in flight. */
function waitForFailedAttempts(app, attemptCount) {
  const getAttemptCount = () =>
    app.page.evaluate(() => {
      const { queue, sync } = globalThis.leafscoutDev.session.store.getState();
      return sync.isSyncing ? null : [...queue.values()][0].attempts;
    });
  return expect.poll(getAttemptCount, { timeout: ANALYSIS_TIMEOUT_MS }).toBe(attemptCount);
}

test('acceptance 6: a scan taken in airplane mode is queued, then done after reconnecting', async ({
  app,
}) => {
  await app.signIn();
  await app.setDevSettings({ isAirplaneMode: true });
  await submitScanAndOpenHistory(app);
  await expect(getScanRows(app)).toContainText('Queued');

  await app.setDevSettings({ isAirplaneMode: false });

  await expect(getScanRows(app)).toContainText(RESULT_TEXT, { timeout: ANALYSIS_TIMEOUT_MS });
  expect(await app.listRecords('scans')).toMatchObject([{ status: 'done' }]);
});

test('acceptance 7: a scan fails after 5 attempts, and Retry queues it again', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.setDevSettings({ isAnalysisFailing: true });
  const failureSwitchResponse = page.waitForResponse('**/devSettings', {
    timeout: ANALYSIS_TIMEOUT_MS,
  });
  await app.signIn();
  await failureSwitchResponse;
  await submitScanAndOpenHistory(app);

  for (const [index, seconds] of BACK_OFF_SECONDS.entries()) {
    await waitForFailedAttempts(app, index + 1);
    await expect(getScanRows(app)).not.toContainText('Failed');
    await page.clock.fastForward(seconds * 1000);
  }
  await expect(getScanRows(app)).toContainText('Failed', { timeout: ANALYSIS_TIMEOUT_MS });

  // Online, the scan would leave `queued` before History could show it.
  await app.setDevSettings({ isAirplaneMode: true });
  await getScanRows(app).click();
  await app.press('Retry');
  await app.press('Back');
  await expect(getScanRows(app)).toContainText('Queued');
});

test('acceptance 11: farms, scans and photos appear on a second phone', async ({
  app,
  secondApp,
}) => {
  await app.signIn();
  await app.navigate('FarmForm');
  await app.page.getByLabel(app.t('farms.form.name')).fill('Hilltop farm');
  await app.press(app.t('farms.form.save'));
  await submitScanAndOpenHistory(app);
  await expect(getScanRows(app)).toContainText(RESULT_TEXT, { timeout: ANALYSIS_TIMEOUT_MS });
  const rowText = await getScanRows(app).textContent();
  await waitForBackup(app);
  await signOut(app);

  await secondApp.signIn(app.login);

  await expect(secondApp.getText('Hilltop farm')).toBeVisible();
  await secondApp.openTab('history');
  await expect(getScanRows(secondApp)).toHaveText(rowText);
  const [{ photos }] = await secondApp.listRecords('scans');
  await expect(getScanRows(secondApp).locator('img')).toHaveJSProperty(
    'naturalWidth',
    photos[0].width,
  );
});
