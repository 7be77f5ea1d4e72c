import { randomUUID } from 'node:crypto';

import { callSimulator, CLIENT_PHONE } from '../support/api';
import { verifyCellNumber } from '../support/calls';
import { createContact } from '../support/contacts';
import { expect, getButton, getText, longPress, openApp, test } from '../support/fixtures';
import { captureScreen, captureSheet, LONG_NAME, openSeededApp } from './capture';
import { disableLongTimers } from './timers';

test('call history and detail', async ({ page }) => {
  await openSeededApp(page, '/calls');
  await expect(getText(page, 'Urgent')).toBeVisible();
  const row = getButton(page, /Margaret Okafor/).first();
  await expect(row).toBeVisible();
  await captureScreen(page, 'calls');
  await longPress(row);
  await captureSheet(page, 'calls-menu');
  await row.click();
  await expect(getButton(page, /^Play/)).toBeVisible();
  await captureScreen(page, 'call-detail');
});

test('call detail offline', async ({ page }) => {
  await openSeededApp(page, '/calls');
  const row = getButton(page, /Summary draft/);
  await expect(row).toBeVisible();
  await page.context().setOffline(true);
  await expect(getText(page, 'Offline')).toBeVisible();
  await row.click();
  await expect(getText(page, 'The recording needs a connection')).toBeVisible();
  await captureScreen(page, 'call-detail-offline');
});

test('empty call history', async ({ page, advisor }) => {
  await openApp(page, advisor, '/calls');
  await expect(getText(page, 'No calls yet')).toBeVisible();
  await captureScreen(page, 'calls-empty');
  await page.getByRole('radio', { name: 'Messages' }).click();
  await expect(getText(page, 'No messages')).toBeVisible();
  await captureScreen(page, 'receptionist-empty');
  await page.getByRole('radio', { name: 'To review' }).click();
  await expect(getText(page, 'No summaries to review')).toBeVisible();
  await captureScreen(page, 'calls-filter-empty');
});

test('unrecorded call with a long name', async ({ page, advisor }) => {
  await createContact(advisor, { name: LONG_NAME, phone: CLIENT_PHONE });
  const callId = randomUUID();
  await advisor.callApi('POST', '/calls', { id: callId, phone: CLIENT_PHONE, offerSdp: 'v=0' });
  await callSimulator('POST', '/calls/client-answers', { callId });
  await callSimulator('POST', '/calls/client-hangs-up', { callId });
  await openApp(page, advisor, `/calls/${callId}`);
  await expect(getText(page, 'Region')).toBeVisible();
  await captureScreen(page, 'call-detail-unrecorded');
});

test('dialer', async ({ page }) => {
  await openSeededApp(page, '/dialer');
  for (const digit of '212555') await getButton(page, digit).click();
  await expect(getText(page, 'Margaret Okafor')).toBeAttached();
  await captureScreen(page, 'dialer');
  await getButton(page, 'Call').click();
  await captureScreen(page, 'dialer-incomplete');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('911');
  await captureScreen(page, 'dialer-emergency');
  await getButton(page, 'Search by name').click();
  await page.getByRole('searchbox').fill('becker');
  await expect(getText(page, 'Helen Brandt')).toBeHidden();
  await expect(getText(page, 'Tom Becker')).toBeVisible();
  await captureScreen(page, 'dialer-search');
  await getText(page, 'Tom Becker').click();
  await captureSheet(page, 'dialer-microphone-denied');
});

test('call in a conversation', async ({ page }) => {
  await openSeededApp(page);
  await getText(page, 'Margaret Okafor').click();
  await expect(getButton(page, /^Call: Outgoing/)).toBeAttached();
  await captureScreen(page, 'conversation-call');
});

test('removing the cell number', async ({ page, advisor }) => {
  await verifyCellNumber(advisor);
  await openApp(page, advisor, '/settings/cell-number');
  await getButton(page, 'Remove number').click();
  await captureSheet(page, 'cell-number-remove');

  await getButton(page, 'Remove number').click();
  await disableLongTimers(page);
  await getButton(page, 'Remove').click();
  await expect(getText(page, 'Cell number removed')).toBeVisible();
  await captureScreen(page, 'cell-number-removed');
});
