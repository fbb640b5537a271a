const { defineConfig } = require('@playwright/test');
const { METRO_PORT } = require('./dev/emulatorConfig');
const { METRO_ENVIRONMENT } = require('./dev/processes');

const baseURL = `http://localhost:${METRO_PORT}`;
const LARGE_PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, locale: 'fr-FR' };

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  outputDir: `test-results/${process.env.TEST_RUN_NAME ?? 'default'}`,
  globalSetup: require.resolve('./tests/e2e/support/buildBundle'),
  use: {
    baseURL,
    actionTimeout: 20_000,
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: 7.3812, longitude: -1.3567, accuracy: 5 },
    timezoneId: 'Africa/Accra',
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', use: LARGE_PHONE },
    { name: 'en', testDir: 'tests/screenshots', use: { ...LARGE_PHONE, deviceScaleFactor: 2 } },
    { name: 'fr', testDir: 'tests/screenshots', use: { ...SMALL_PHONE, deviceScaleFactor: 2 } },
    { name: 'bench', testDir: 'benchmarks', testMatch: '*.spec.js', use: LARGE_PHONE },
  ],
  webServer: {
    command: `npx expo start dev --dev-client --no-dev --localhost --port ${METRO_PORT}`,
    url: baseURL,
    env: METRO_ENVIRONMENT,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
