import { test as base, expect } from '@playwright/test';
import { create } from 'axios';

import { API_URL } from '../playwright.config';
import { PASSWORD, ServerFixtures } from '../test/serverFixtures';

export { expect };

export const server = new ServerFixtures(create({ baseURL: API_URL, proxy: false }));

class Phone {
  constructor(page) {
    this.page = page;
  }

  /** Ignores the tabs and stacked screens that are mounted but hidden. */
  getText(text) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':visible:not([aria-hidden=true] *)'))
      .first();
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  expectText(text) {
    return expect(this.getText(text)).toBeVisible();
  }

  async tapButtons(...names) {
    for (const name of names) await this.getButton(name).first().click();
  }

  tapCheckbox(name) {
    return this.page.getByRole('checkbox', { name }).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  async fillFields(valuesByLabel) {
    for (const [name, value] of Object.entries(valuesByLabel)) {
      await this.page.getByRole('textbox', { name, exact: true }).fill(value);
    }
  }

  tapDevButtons(...names) {
    return this.tapButtons('Dev panel', ...names, 'Close dev panel');
  }

  async chooseFile(buttonName, file) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tapButtons(buttonName);
    await (await chooser).setFiles(file);
  }

  async signIn(user, password = PASSWORD) {
    await this.fillFields({ Email: user.email, Password: password });
    await this.tapButtons('Sign in');
    await expect(this.getText('Sign in to BackBy')).toBeHidden();
  }

  /** Cuts the API but not the app's own files, so that the page can reload. */
  blockApi() {
    return this.page.route(`${API_URL}/v1/**`, (route) => route.abort());
  }

  unblockApi() {
    return this.page.unrouteAll();
  }
}

export const test = base.extend({
  /** Opens the app in a new browser profile, signed in if `user` is given. Page errors fail the test. */
  async openPhone({ browser }, provide) {
    const pages = [];
    const errors = [];
    await provide(async (user, path = '/') => {
      const page = await browser.newPage();
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.message));
      await page.goto(path);
      const phone = new Phone(page);
      if (user) await phone.signIn(user);
      return phone;
    });
    await Promise.all(pages.map((page) => page.close()));
    expect(errors).toEqual([]);
  },
});
