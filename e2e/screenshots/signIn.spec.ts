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
