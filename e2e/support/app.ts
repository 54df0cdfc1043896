// Drives the app as a user does: by roles and visible labels.
import { test as baseTest, expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { API_PORT } from './addresses';
import { ApiUser, readEmailCode } from './api';

const SAFE_AREA_INSETS = { top: 44, bottom: 20 };

export class App {
  constructor(readonly page: Page) {}

  /** Opens the app, signed in as `user` if given. A reload keeps whatever the app stored since. */
  async open(user?: ApiUser) {
    await this.page.addInitScript(
      ({ apiPort, credentials }) => {
        if (localStorage.getItem('dev/apiPort')) return;
        localStorage.setItem('dev/apiPort', String(apiPort));
        if (credentials) localStorage.setItem('secure/credentials', credentials);
      },
      { apiPort: API_PORT, credentials: user && JSON.stringify(user) },
    );
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await this.page.goto('/');
  }

  /** Screens lower in the stack stay in the page, so every locator keeps to what is shown. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true }).last();
  }

  getSheet(title: string) {
    return this.page.getByRole('dialog', { name: title, exact: true }).last();
  }

  getToast() {
    return this.page.getByTestId('toast');
  }

  async tap(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async fill(label: string, text: string) {
    await this.getField(label).fill(text);
  }

  /** Taps a segment, or an option of an open sheet. */
  async select(name: string | RegExp) {
    await this.page.getByRole('radio', { name }).last().click();
  }

  /** Opens the picker of the field `label`, and chooses an option. */
  async choose(label: string, option: string) {
    await this.tap(new RegExp(`^${label}:`));
    const searchField = this.getSheet(label).getByRole('searchbox');
    await this.getSheet(label).getByRole('radio').first().waitFor();
    if (await searchField.isVisible()) await searchField.fill(option);
    await this.getSheet(label).getByRole('radio', { name: option }).first().click();
  }

  async chooseDate(label: string, date: string) {
    await this.tap(new RegExp(`^${label}:`));
    await this.page.locator('input[type=date]').fill(date);
    await this.tap('Done');
  }

  async toggle(label: string) {
    await this.page.getByRole('switch', { name: label }).click();
  }

  async answerDialog(label: string) {
    await this.page
      .getByRole('alertdialog')
      .getByRole('button', { name: label, exact: true })
      .click();
  }

  /** Taps Save, and waits until the form has closed. */
  async save() {
    await this.tap('Save');
    await expect(this.getButton('Save')).toBeHidden();
  }

  /** Taps a button that shares a file, and returns the file's text. */
  async download(name: string) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(name)]);
    return readFile(await download.path(), 'utf8');
  }

  async signInWithCode(email: string) {
    await this.fill('E-mail', email);
    await this.tap('Send me a code');
    await this.getField('Code').waitFor();
    await this.fill('Code', await readEmailCode(email));
    await this.tap('Sign in');
  }

  /** Returns every key and value that the app has stored, as one text. */
  readStorage() {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  /** Cuts off the API only: on a phone the app's own files are always available. */
  async goOffline() {
    await this.page.route(`**/localhost:${API_PORT}/**`, (route) => route.abort());
  }

  async goOnline() {
    await this.page.unroute(`**/localhost:${API_PORT}/**`);
  }
}

export const test = baseTest.extend<{
  app: App;
  user: ApiUser;
  openSecondDevice: (user?: ApiUser) => Promise<App>;
}>({
  app: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(new App(page));
    expect(errors).toEqual([]);
  },
  /** A new user with EUR as host and PHP as home currency, at 100 PHP for one EUR. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  user: async ({}, provide) => provide(await ApiUser.create()),
  openSecondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(async (user) => {
      const app = new App(await context.newPage());
      await app.open(user);
      return app;
    });
    await context.close();
  },
});

export { expect };
