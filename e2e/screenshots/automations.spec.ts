import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { captureScreen, openSeededApp } from './capture';

test('automations', async ({ page }) => {
  await openSeededApp(page, '/automations');
  await expect(getText(page, 'Your automations')).toBeVisible();
  await captureScreen(page, 'automations');

  await getButton(page, /^Check-in/).click();
  await expect(getText(page, 'Next recipients')).toBeVisible();
  await captureScreen(page, 'automation-check-in');

  await getButton(page, 'Delete automation').scrollIntoViewIfNeeded();
  await captureScreen(page, 'automation-recipients');

  await getButton(page, 'Back').click();
  await getButton(page, /^After-hours reply/).click();
  await expect(getText(page, 'Mon–Fri, 9–5')).toBeVisible();
  await captureScreen(page, 'automation-reply');
});

test('no automations', async ({ page, advisor }) => {
  await openApp(page, advisor, '/automations');
  await expect(getText(page, 'No automations')).toBeVisible();
  await captureScreen(page, 'automations-empty');
});

test('team hours', async ({ page }) => {
  await openSeededApp(page, '/admin/hours');
  await getButton(page, /^Monday/).click();
  await getButton(page, 'Add hours').click();
  await expect(getButton(page, 'Done')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'hours-day');

  await getButton(page, 'Done').click();
  await expect(getButton(page, /^Monday.*6:00 PM/)).toBeVisible();
  await captureScreen(page, 'hours-team');
});

test('own hours', async ({ page, advisor }) => {
  await openApp(page, advisor, '/settings/hours');
  await expect(getText(page, 'Team hours')).toBeVisible();
  await captureScreen(page, 'hours-own');
});
