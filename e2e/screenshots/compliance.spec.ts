import { expect, getButton, getText, test } from '../support/fixtures';
import { captureScreen, openSeededApp } from './capture';

test('review', async ({ page }) => {
  await openSeededApp(page, '/admin/review');
  await expect(getText(page, 'Jordan Park')).toBeVisible();
  await captureScreen(page, 'review-queue');

  await getText(page, 'Jordan Park').click();
  await expect(getButton(page, 'Approve')).toBeVisible();
  await captureScreen(page, 'review-message');
});

test('review terms', async ({ page }) => {
  await openSeededApp(page, '/admin/review-terms');
  await expect(getButton(page, 'Remove guarantee')).toBeVisible();
  await captureScreen(page, 'review-terms');
});

test('callback check', async ({ page }) => {
  await openSeededApp(page);
  await getText(page, 'Victor Ionescu').click();
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill('I guarantee a call');
  await expect(getText(page, 'Verify by phone')).toBeVisible();
  await captureScreen(page, 'callback-check');
});

test('exports', async ({ page }) => {
  await openSeededApp(page, '/admin/exports');
  await expect(getText(page, 'Ready')).toBeVisible();
  await captureScreen(page, 'exports');

  await getText(page, 'Ready').click();
  await expect(getButton(page, 'Save or share')).toBeVisible();
  await captureScreen(page, 'export');

  await getButton(page, 'Back').click();
  await getButton(page, 'New export').click();
  await expect(getButton(page, 'Create export')).toBeVisible();
  await captureScreen(page, 'export-new');
});

test('audit log', async ({ page }) => {
  await openSeededApp(page, '/admin/audit-log');
  await expect(page.getByText(/^Requested an export/)).toBeVisible();
  await captureScreen(page, 'audit-log');
});
