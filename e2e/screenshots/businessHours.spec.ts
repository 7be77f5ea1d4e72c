import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { captureScreen, openSeededApp } from './capture';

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
