import { expect } from '@playwright/test';
import { createInstance } from 'i18next';

import { signInThroughApi } from './apiUser';
import { translationLoaders } from '../../locales/translationLoaders';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Drives the browser preview. Its locators skip the screens that lie under the current one. */
export class AppDriver {
  constructor(page, server, { language, theme }) {
    this.page = page;
    this.server = server;
    this.exposedElements = page.locator(':visible:not([aria-hidden="true"] *)');
    this.preferences = { language, theme };
    const i18n = createInstance();
    i18n.init({
      lng: language,
      resources: { [language]: { translation: translationLoaders[language]() } },
      interpolation: { escapeValue: false },
    });
    this.t = i18n.t;
  }

  /** Starts or restarts the app with whatever the browser has stored. */
  async launch() {
    await this.page.goto(`/?apiPort=${this.server.port}`);
  }

  /** Starts the app with nothing stored but preferences and, if given, a session. */
  async launchWithState(preferences, session = null) {
    await this.page.goto('/metadata.json');
    await this.page.evaluate(
      (entries) => {
        localStorage.clear();
        Object.entries(entries).forEach(([key, value]) =>
          localStorage.setItem(key, JSON.stringify(value)),
        );
      },
      {
        preferences: { version: 1, data: { ...this.preferences, ...preferences } },
        previewSession: session,
      },
    );
    await this.launch();
  }

  /** Starts the app on Home, signed in as a test login whose profile is complete. */
  async launchAs(login) {
    const { id, token } = await signInThroughApi(this.server, login);
    await this.launchWithState({ onboardingDone: true }, { userId: id, token });
    await expect(this.getByRole('tab', this.t('common.tabs.home'))).toBeVisible();
  }

  /** Signs in from the sign-in screen. */
  async signIn(login) {
    await this.pressButton(this.t('onboarding.signInWithGoogle'));
    await this.fillField('Another login', login);
    await this.pressButton('Use this login');
  }

  /** A string matches the whole accessible name. */
  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text) {
    return this.page.getByText(text, { exact: true }).and(this.exposedElements);
  }

  getByLabel(label) {
    return this.page.getByLabel(label, { exact: true }).and(this.exposedElements);
  }

  /** Pauses after the press, because the app ignores the second tap of a double tap. */
  async press(locator) {
    await locator.click();
    await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }

  pressButton(name) {
    return this.press(this.getByRole('button', name));
  }

  /** Presses the footer's last button, whose label may hold a localized amount. */
  pressSubmitButton() {
    return this.press(this.page.getByRole('button').last());
  }

  pressSheetButton(name) {
    return this.press(this.page.getByRole('dialog').getByRole('button', { name, exact: true }));
  }

  /** Presses the first row, card or chip that shows text. */
  pressText(text) {
    return this.page
      .locator('[role=button], [role=radio], [role=checkbox]')
      .and(this.exposedElements)
      .filter({ hasText: text })
      .first()
      .click();
  }

  fillField(label, text) {
    return this.getByRole('textbox', label).fill(text);
  }

  selectOption(label, value) {
    return this.getByRole('combobox', label).selectOption(value);
  }

  /** @param {'home' | 'programs' | 'give' | 'activity' | 'admin' | 'settings'} tab */
  openTab(tab) {
    return this.getByRole('tab', this.t(`common.tabs.${tab}`)).click();
  }

  goBack() {
    return this.pressButton(this.t('common.back'));
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  readOutbox() {
    return this.page.evaluate(() =>
      Object.entries(localStorage).flatMap(([key, text]) =>
        key.endsWith(':outbox') ? JSON.parse(text).data : [],
      ),
    );
  }

  /** Waits until the outbox is empty, which means that every op is committed and synced. */
  async waitUntilSynced() {
    await expect.poll(() => this.readOutbox()).toEqual([]);
  }
}
