import { expect, test } from '@playwright/test';

const BUILD_TIMEOUT_MS = 600_000;

// The other tests use an optimised bundle, from which the other platform's imports are removed.
for (const platform of ['web', 'android']) {
  test(`the dev entry bundles for ${platform} in development mode`, async ({ request }) => {
    test.setTimeout(BUILD_TIMEOUT_MS);
    const response = await request.get('/index.bundle', {
      params: { platform, dev: true },
      timeout: BUILD_TIMEOUT_MS,
    });
    await expect(response).toBeOK();
  });
}
