import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { createI18n } from '../../../src/i18n';
import { drawLeafPhoto } from './photos';
import { seedAccount } from './seedAccount';

const SETTLE_DELAY_MS = 400;

/** Drives the dev entry in one browser page, as a user does and through `leafscoutDev`. */
export class AppDriver {
  static async open(options) {
    const app = new AppDriver(options);
    await app.setCameraPhoto(await drawLeafPhoto());
    await app.page.goto('/');
    await app.getButton(app.t('auth.signIn')).waitFor();
    await app.setDevSettings({ isMenuButtonHidden: true });
    return app;
  }

  constructor({ page, cameraFile, language }) {
    Object.assign(this, { page, cameraFile, language, t: createI18n(language).t, errors: [] });
    page.on('pageerror', (error) => this.errors.push(error.stack));
    page.on('console', (message) => {
      if (message.text().startsWith('Crash report:')) this.errors.push(message.text());
    });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Returns the visible elements with `text`. Screens below the current one stay in the page. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  press(name) {
    return this.getButton(name).click();
  }

  /** Opens the tab `name`: `farms`, `history`, `scan`, `notes` or `settings`. */
  openTab(name) {
    return this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`) }).click();
  }

  /** Signs in as `login`, by default a new user. Sets `login` and `userId`. */
  async signIn(login = { sub: randomUUID(), name: 'Test Farmer' }) {
    this.login = { email: `farmer-${login.sub.slice(0, 8)}@example.com`, ...login };
    await this.press(this.t('auth.signIn'));
    await this.getText('Test logins').waitFor();
    await this.page.evaluate(
      (value) => globalThis.leafscoutDev.loginChooser.getState().resolveLogin(value),
      this.login,
    );
    await this.page.waitForFunction(
      () => globalThis.leafscoutDev.session?.store.getState().sync.hasPulled,
    );
    this.userId = await this.page.evaluate(() => globalThis.leafscoutDev.session.user.uid);
  }

  /** Writes `{ farms, fields, scans, notes }` to the server, and waits until the app has them. */
  async seed(records) {
    await seedAccount(this.userId, records);
    const keys = Object.entries(records).flatMap(([entity, list]) =>
      list.map(({ id }) => [entity, id]),
    );
    await this.page.waitForFunction((expectedKeys) => {
      const state = globalThis.leafscoutDev.session.store.getState();
      return expectedKeys.every(([entity, id]) => state[entity].has(id));
    }, keys);
  }

  /** Returns the store's live records of `entity`. */
  listRecords(entity) {
    return this.page.evaluate(
      (name) => [...globalThis.leafscoutDev.session.store.getState()[name].values()],
      entity,
    );
  }

  navigate(routeName, params) {
    return this.page.evaluate(
      (args) => globalThis.leafscoutDev.navigationRef.navigate(...args),
      [routeName, params],
    );
  }

  /** Sets the switches of dev/devSettings.js. */
  setDevSettings(settings) {
    return this.page.evaluate(
      (values) => globalThis.leafscoutDev.devSettings.setState(values),
      settings,
    );
  }

  /** Sets the JPEG that the camera shows from the next time it opens. */
  async setCameraPhoto(jpeg) {
    // Chromium's fake camera reads baseline JPEG with even dimensions only.
    const frame = await sharp(jpeg).resize(1200, 1200).jpeg({ quality: 92 }).toBuffer();
    fs.writeFileSync(this.cameraFile, frame);
  }

  /** Simulates process death: stored data survives, memory does not. */
  async restart() {
    await this.page.reload();
    await this.page.waitForFunction(() => globalThis.leafscoutDev?.session);
  }

  /** Writes `<SCREENSHOT_DIRECTORY>/<language>/<name>.png`. */
  async saveScreenshot(name) {
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
    const directory = process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots';
    await this.page.screenshot({ path: path.join(directory, this.language, `${name}.png`) });
  }
}
