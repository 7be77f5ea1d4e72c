import { callSimulator, sendClientText, signInMember } from '../support/api';
import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { captureScreen, openSeededApp } from './capture';

async function openAndCapture(page, buttonName, expectedText, screenshotName) {
  await getButton(page, buttonName).click();
  await expect(getText(page, expectedText)).toBeInViewport({ ratio: 1 });
  await captureScreen(page, screenshotName);
}

const goBack = (page) => getButton(page, 'Back').click();

test('more and settings', async ({ page }) => {
  await signInMember('alex@example.com');
  await openSeededApp(page, '/more');
  await expect(getText(page, 'Admin Settings')).toBeVisible();
  await captureScreen(page, 'more');
  await openAndCapture(page, /^Notifications/, 'Mentions', 'settings-notifications');
  await goBack(page);
  await openAndCapture(page, 'Settings', 'Profile', 'settings');
  await openAndCapture(page, 'Signed-in devices', 'This device', 'settings-devices');
  await goBack(page);
  await openAndCapture(page, /^Profile/, 'Time zone', 'settings-profile');
  await openAndCapture(page, /^Time zone/, 'Hawaii (Honolulu)', 'settings-timezone');
});

test('app lock', async ({ page }) => {
  await page.addInitScript(() =>
    localStorage.setItem('ledgerline.deviceSettings', '{"isAppLockOn":true}'),
  );
  await openSeededApp(page);
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await captureScreen(page, 'app-lock');
});

test('admin settings', async ({ page }) => {
  await openSeededApp(page, '/admin');
  await expect(getText(page, 'Harbor Point Wealth')).toBeVisible();
  await captureScreen(page, 'admin');
  await openAndCapture(page, /^Archiver/, 'Last success', 'admin-archiver');
  await openAndCapture(page, /^Connection/, 'SMTP server', 'admin-archiver-connection');
  await goBack(page);
  await goBack(page);
  await openAndCapture(page, /^Members/, 'Jordan Park', 'admin-members');
  await openAndCapture(page, /^Jordan Park/, 'Work email', 'admin-member');
  await openAndCapture(page, 'Deactivate', 'Sofia Alvarez', 'admin-member-successor');
});

test('alerts', async ({ page, advisor }) => {
  await page.addInitScript(() =>
    localStorage.setItem('ledgerline-dev.pushScript', '{"permission":"denied"}'),
  );
  await callSimulator('PUT', '/archiver', { isRefusing: true });
  await sendClientText(advisor, 'Can we move our review to Friday?');
  await callSimulator('PUT', '/clock', { time: new Date(Date.now() + 61 * 60_000) });
  await openApp(page, advisor);
  await expect(getButton(page, 'Check the archiver')).toBeVisible();
  await captureScreen(page, 'inbox-alerts');
  await openAndCapture(page, 'Check the archiver', 'Retry', 'admin-archiver-failing');
});
