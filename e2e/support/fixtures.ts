import { test as base, expect } from '@playwright/test';

import { callSimulator, createFirm, startConversation } from './api';

// Chromium logs these for requests that a test makes fail on purpose.
const EXPECTED_CONSOLE_ERROR = /Failed to load resource|WebSocket connection/;

/** Opens `path` with a phone's safe areas, signed in as `member` unless that is null. */
export async function openApp(page, member, path = '/') {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  const session = member && JSON.stringify({ token: member.token, userId: member.id });
  await page.addInitScript(
    ([apiUrl, storedSession]) => {
      if (localStorage.getItem('ledgerline-dev.apiUrl')) return;
      localStorage.setItem('ledgerline-dev.apiUrl', apiUrl);
      if (storedSession) localStorage.setItem('ledgerline.session', storedSession);
    },
    [process.env.E2E_API_URL, session],
  );
  await page.goto(process.env.E2E_APP_URL + path);
}

export async function openNewConversation(page, member) {
  await openApp(page, member, `/conversations/${(await startConversation(member)).id}`);
}

/** Matches visible text only, since screens beneath the current one stay mounted. */
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export function getMessageField(page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function sendMessage(page, text) {
  await getMessageField(page).fill(text);
  await getButton(page, 'Send').click();
}

/** Presses `locator` until its menu opens. */
export async function longPress(locator) {
  const page = locator.page();
  await locator.hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
}

export async function swipeLeft(page, locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 220, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

export const test = base.extend({
  /** The admin of a new, empty firm. */
  advisor: async ({}, use) => {
    const [advisor] = await createFirm(['Alex Morgan']);
    await use(advisor);
  },

  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      const isUnexpected =
        message.type() === 'error' && !EXPECTED_CONSOLE_ERROR.test(message.text());
      if (isUnexpected) errors.push(message.text());
    });
    await use(page);
    await callSimulator('PUT', '/clock', {});
    await callSimulator('PUT', '/carrier', { mode: 'deliver' });
    await callSimulator('PUT', '/archiver', {});
    expect(errors).toEqual([]);
  },
});

export { expect };
