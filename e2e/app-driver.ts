import { expect } from '@playwright/test';
import { PIN } from '../server/test/api-client';

/** Operates the app as a clerk does: by the roles, labels and text that are on the screen. */
export function createAppDriver(page) {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getField = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
  const getText = (text) => page.getByText(text).filter({ visible: true }).first();
  const getOption = (name) => page.getByRole('radio', { name, exact: true });
  const expectScreen = (name) =>
    expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

  async function tapButtons(...names) {
    for (const name of names) await getButton(name).click();
  }

  async function fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) await getField(label).fill(value);
  }

  async function submitSignIn(terminalId, pin = PIN) {
    await fillFields({ 'Terminal ID': terminalId, PIN: pin });
    await tapButtons('Sign in');
  }

  async function enterTopUp({ phone = '222 123 4567', repeatedPhone = phone, amount = '20' } = {}) {
    await tapButtons('Top-up');
    await getOption('Aura').click();
    await fillFields({ 'Phone number': phone, 'Repeat the number': repeatedPhone, Amount: amount });
    await tapButtons('Continue');
  }

  async function sendSale(pin = PIN) {
    await fillFields({ PIN: pin });
    await tapButtons('Send');
  }

  return {
    getButton,
    getField,
    getText,
    getOption,
    tapButtons,
    fillFields,
    submitSignIn,
    enterTopUp,
    sendSale,
    expectScreen,
    selectOption: (name) => getOption(name).click(),
    expectText: (text) => expect(getText(text)).toBeVisible(),
    expectHome: () => expect(getButton('Day close')).toBeVisible(),
    expectStatus: (status) => expect(page.getByRole('status')).toHaveText(status),
    /** Expects `value` in the same row as `label`. */
    expectDetail: (label, value) =>
      expect(
        page.getByText(label, { exact: true }).filter({ visible: true }).locator('..'),
      ).toContainText(value),

    async sellTopUp(topUp) {
      await enterTopUp(topUp);
      await sendSale();
    },

    /** Kills the app and opens it again. What it stored on the phone stays. */
    restartApp: () => page.goto('/'),
    setDeviceFlag: (name) =>
      page.evaluate((key) => localStorage.setItem(key, 'true'), `device.${name}`),
    readStorage: () => page.evaluate(() => JSON.stringify(localStorage)),
  };
}
