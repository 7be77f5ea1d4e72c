import {
  expect,
  getButton,
  getText,
  openApp,
  sendMessage,
  swipeLeft,
  test,
} from '../support/fixtures';
import { captureScreen, openSeededApp } from './capture';

test('inbox', async ({ page }) => {
  await openSeededApp(page);
  await expect(getText(page, 'Margaret Okafor')).toBeVisible();
  await captureScreen(page, 'inbox');

  await swipeLeft(page, getButton(page, /Daniel Reyes/).first());
  await getButton(page, 'Stop, block and delete').click();
  await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'inbox-stop-block-delete');
});

test('empty inbox', async ({ page, advisor }) => {
  await openApp(page, advisor);
  await expect(getButton(page, 'Text a client')).toBeVisible();
  await captureScreen(page, 'inbox-empty');
});

test('inbox that failed to load', async ({ page, advisor }) => {
  await page.route('**/conversations?*', (route) => route.abort());
  await openApp(page, advisor);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'inbox-error');
});

test('conversation', async ({ page, context }) => {
  await openSeededApp(page);
  await getText(page, 'Margaret Okafor').click();
  await expect(getText(page, 'Good morning!')).toBeVisible();
  await captureScreen(page, 'conversation');

  await context.setOffline(true);
  await sendMessage(page, 'Yes please, and last year’s return.');
  await expect(getText(page, 'Queued')).toBeVisible();
  await captureScreen(page, 'conversation-offline');
});

test('conversation with an opted-out contact', async ({ page }) => {
  await openSeededApp(page);
  await page.getByRole('radio', { name: 'Opted out' }).click();
  await getText(page, 'Walter Hughes').click();
  await expect(getText(page, 'Delivered')).toBeVisible();
  await captureScreen(page, 'conversation-opted-out');
});
