import { callSimulator } from '../support/api';
import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { captureScreen } from './capture';

test('sign in', async ({ page }) => {
  await openApp(page, null);
  await expect(page.getByLabel('Work email')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByLabel('Work email').fill('nobody@example.com');
  await getButton(page, 'Email me a code').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-unknown-email');

  await page.getByLabel('Work email').fill('alex@example.com');
  await getButton(page, 'Email me a code').click();
  await page.getByLabel('Six-digit code').fill('123');
  await expect(getText(page, 'Check your email')).toBeVisible();
  await captureScreen(page, 'sign-in-code');

  const [email] = await callSimulator('GET', '/emails?to=alex@example.com');
  await page.getByLabel('Six-digit code').fill(email.text.includes('000000') ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');
});

test('unreachable server', async ({ page, context }) => {
  await openApp(page, null);
  await page.getByLabel('Work email').fill('alex@example.com');
  await expect(getButton(page, 'Sign in with SSO')).toBeVisible();
  await context.setOffline(true);
  await getButton(page, 'Email me a code').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await getButton(page, 'Sign in with SSO').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page, 'sign-in-unreachable');
});

test('refused single sign-on', async ({ page }) => {
  await openApp(page, null);
  const popupOpening = page.waitForEvent('popup');
  await getButton(page, 'Sign in with SSO').click();
  const popup = await popupOpening;
  await popup.evaluate(() => opener.postMessage('ledgerline://sign-in?error=access_denied', '*'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-sso-refused');
});

test('session that the server ended', async ({ page, advisor }) => {
  await openApp(page, advisor);
  await expect(getButton(page, 'Text a client')).toBeVisible();
  await advisor.callApi('POST', '/auth/sign-out');
  await expect(getText(page, 'You were signed out')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});
