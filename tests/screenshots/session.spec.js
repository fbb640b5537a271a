import { test } from '../e2e/support/fixtures';

test('sign-in', async ({ app, page }) => {
  const { t } = app;
  await app.saveScreenshot('sign-in');

  await app.press(t('auth.signIn'));
  await app.press(t('common.close'));
  await app.getText(t('auth.cancelled')).waitFor();
  await app.saveScreenshot('sign-in-cancelled');

  await app.getText(t('auth.cancelled')).waitFor({ state: 'hidden' });
  await app.setDevSettings({ isAirplaneMode: true, isMenuButtonHidden: false });
  await app.press(t('auth.signIn'));
  await page.getByRole('alert').waitFor();
  await app.saveScreenshot('sign-in-unreachable');

  await app.press('Dev menu');
  await app.saveScreenshot('dev-menu');
});

test('loading and error screens', async ({ app, page }) => {
  const setStatus = (status) =>
    page.evaluate(
      (value) => globalThis.leafscoutDev.sessionManager.store.setState({ status: value }),
      status,
    );

  await setStatus('loading');
  await app.saveScreenshot('app-loading');
  await setStatus('failed');
  await app.saveScreenshot('app-error');
});
