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
