import { randomUUID } from 'node:crypto';

import { callSimulator, CLIENT_PHONE } from '../support/api';
import { createContact } from '../support/contacts';
import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { captureScreen, captureSheet, LONG_NAME, LONG_TEXT, openSeededApp } from './capture';

test('review', async ({ page }) => {
  await openSeededApp(page, '/admin/review');
  await expect(getText(page, 'Jordan Park')).toBeVisible();
  await captureScreen(page, 'review-queue');

  await getText(page, 'Jordan Park').click();
  await expect(getButton(page, 'Approve')).toBeVisible();
  await captureScreen(page, 'review-message');
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Escalated' }).click();
  await page.getByText(/never approved/).click();
  await expect(getText(page, 'Review history')).toBeVisible();
  await captureScreen(page, 'review-escalated');
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Approved' }).click();
  await page.getByText(/^Treasuries/).click();
  await expect(getText(page, 'Review history')).toBeVisible();
  await captureScreen(page, 'review-approved');
});

test('message for another admin to review', async ({ page }) => {
  await openSeededApp(page, '/admin/review', 'sofia@example.com');
  await getButton(page, /misled me/).click();
  await expect(getText(page, 'Another admin reviews this one')).toBeVisible();
  await captureScreen(page, 'review-own-message');
});

test('own message with a photo and a long text', async ({ page, advisor }) => {
  await createContact(advisor, { name: LONG_NAME, phone: CLIENT_PHONE });
  await callSimulator('POST', '/inbound-messages', {
    from: CLIENT_PHONE,
    to: advisor.businessNumber,
    body: `Can you guarantee this? ${LONG_TEXT}`,
    hasPhoto: true,
  });
  await openApp(page, advisor, '/admin/review');
  await getText(page, LONG_NAME).click();
  await expect(getButton(page, 'View photo').locator('img')).toBeVisible();
  await captureScreen(page, 'review-attachment');
});

test('empty lists', async ({ page, advisor }) => {
  for (const [path, emptyTitle] of [
    ['review', 'Nothing to review'],
    ['exports', 'No exports yet'],
    ['audit-log', 'Nothing logged yet'],
  ]) {
    await openApp(page, advisor, `/admin/${path}`);
    await expect(getText(page, emptyTitle)).toBeVisible();
    await captureScreen(page, `${path}-empty`);
  }
});

test('review terms', async ({ page }) => {
  await openSeededApp(page, '/admin/review-terms');
  await expect(getButton(page, 'Remove guarantee')).toBeVisible();
  await captureScreen(page, 'review-terms');
  await getButton(page, 'Remove guarantee').click();
  await captureSheet(page, 'review-term-remove');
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
  await getButton(page, /^Advisor/).click();
  await captureSheet(page, 'export-advisor');
  await getButton(page, /^Client/).click();
  await page.getByRole('textbox', { name: 'Name or number' }).fill('becker');
  await expect(getButton(page, /^Tom Becker/)).toBeVisible();
  await captureSheet(page, 'export-client');
});

test('export without a file', async ({ page, advisor }) => {
  const request = { id: randomUUID(), startDate: '2026-01-01', endDate: '2026-12-31' };
  const created = await advisor.callApi('POST', '/admin/exports', request);
  // The server passes through these states too quickly, or only after days.
  for (const status of ['building', 'failed', 'expired']) {
    const json = { ...created, status, recordCount: 12_480, writtenCount: 4500 };
    await page.route(`${process.env.E2E_API_URL}/admin/exports/${request.id}`, (route) =>
      route.fulfill({ json }),
    );
    await openApp(page, advisor, `/admin/exports/${request.id}`);
    await expect(getText(page, 'Covers')).toBeVisible();
    await captureScreen(page, `export-${status}`);
  }
});

test('audit log', async ({ page }) => {
  await openSeededApp(page, '/admin/audit-log');
  await expect(page.getByText(/^Requested an export/)).toBeVisible();
  await captureScreen(page, 'audit-log');
});
