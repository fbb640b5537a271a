import { expect, test } from './support/fixtures';

test('a test login lands on Farms', async ({ app, page }) => {
  await app.press('Continue with Google');
  await page.getByRole('radio', { name: 'Test Farmer 1' }).click();
  await expect(page.getByRole('tab', { name: 'Farms', selected: true })).toBeVisible();
});

test('a signed-in user opens the app with Firebase unreachable', async ({ app, page }) => {
  await app.signIn();
  const appPort = new URL(page.url()).port;
  await page.route(
    (url) => url.port !== appPort,
    (route) => route.abort(),
  );

  await app.restart();

  await expect(app.getButton('Add your first farm')).toBeVisible();
});
