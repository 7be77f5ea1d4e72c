import { signInMember } from '../support/api';
import { verifyCellNumber } from '../support/calls';
import {
  expect,
  getButton,
  getText,
  openApp,
  openNewConversation,
  sendMessage,
  test,
} from '../support/fixtures';
import { captureScreen, captureSheet, LONG_NAME, openSeededApp } from './capture';

test('more and settings', async ({ page }) => {
  await openSeededApp(page, '/more');
  await expect(getText(page, 'Admin Settings')).toBeVisible();
  await captureScreen(page, 'more');
  await getButton(page, /^Alex Morgan/).click();
  await captureSheet(page, 'more-status');
  await getButton(page, 'Settings').click();
  await expect(getText(page, 'Connected')).toBeVisible();
  await captureScreen(page, 'settings');
  await getButton(page, /^Appearance/).click();
  await captureSheet(page, 'settings-appearance');
  await getButton(page, 'Sign out').click();
  await captureSheet(page, 'settings-sign-out');
  await captureScreen(page, 'settings-end');
  await getButton(page, /^Profile/).click();
  await expect(getText(page, 'Time zone')).toBeVisible();
  await captureScreen(page, 'settings-profile');
  await getButton(page, /^Time zone/).click();
  await expect(getText(page, 'Hawaii (Honolulu)')).toBeVisible();
  await captureSheet(page, 'settings-timezone');
  await page.getByRole('textbox', { name: 'Name' }).fill('Alexandra');
  await getButton(page, 'Back').click();
  await captureSheet(page, 'discard-changes');
});

test('denied notifications and a long name', async ({ page, advisor }) => {
  await page.addInitScript(() =>
    localStorage.setItem('ledgerline-dev.pushScript', '{"permission":"denied"}'),
  );
  await advisor.callApi('PATCH', '/me', { name: LONG_NAME });
  await openApp(page, advisor, '/more');
  await expect(getText(page, LONG_NAME)).toBeVisible();
  await captureScreen(page, 'more-long');
  await getButton(page, /^Notifications/).click();
  await expect(getText(page, 'Mentions')).toBeVisible();
  await captureScreen(page, 'settings-notifications');
});

test('devices', async ({ page, advisor }) => {
  await signInMember(advisor.email);
  await openApp(page, advisor, '/settings/devices');
  await expect(getText(page, 'This device')).toBeVisible();
  await captureScreen(page, 'settings-devices');
  await getButton(page, /Sign out/).click();
  await captureSheet(page, 'settings-device-sign-out');
});

test('cell number', async ({ page, advisor }) => {
  await verifyCellNumber(advisor);
  await openApp(page, advisor, '/settings/cell-number');
  await expect(getText(page, 'Verified')).toBeVisible();
  await captureScreen(page, 'cell-number');
  await getButton(page, 'Change number').click();
  await getButton(page, 'Send code').click();
  await captureScreen(page, 'cell-number-form');
  await page.getByRole('textbox', { name: 'Cell number' }).fill('917 555 0142');
  await getButton(page, 'Send code').click();
  await expect(getButton(page, 'Send a new code')).toBeVisible();
  await captureScreen(page, 'cell-number-code');
});

test('overlapping hours, with the time picker open', async ({ page, advisor }) => {
  await openApp(page, advisor, '/admin/hours');
  await getButton(page, /^Monday/).click();
  await getButton(page, 'Add hours').click();
  await getButton(page, 'Opens: 6:00 PM').click();
  await page.getByLabel('Opens, time').fill('16:00');
  await expect(getText(page, 'These hours overlap.')).toBeVisible();
  await captureScreen(page, 'hours-overlap');
});

test('signing out with an unsent message', async ({ page, context, advisor }) => {
  await openNewConversation(page, advisor);
  await expect(getButton(page, 'Send')).toBeVisible();
  await context.setOffline(true);
  await sendMessage(page, 'See you Thursday');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, 'Sign out').click();
  await captureSheet(page, 'settings-sign-out-unsent');
});

test('app lock', async ({ page }) => {
  await page.addInitScript(() =>
    localStorage.setItem('ledgerline.deviceSettings', '{"isAppLockOn":true}'),
  );
  await openSeededApp(page);
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await captureScreen(page, 'app-lock');
});
