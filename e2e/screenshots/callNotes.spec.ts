import { advanceClock, callSimulator } from '../support/api';
import { ringMember, waitForRecordingMode } from '../support/calls';
import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import {
  connectCrm,
  fetchSummary,
  makeRecordedCall,
  waitForSummaryStatus,
} from '../support/summaries';
import { captureScreen, captureSheet, openSeededApp } from './capture';
import { disableLongTimers } from './timers';

test.afterEach(async () => {
  await callSimulator('PUT', '/model-servers', {});
  await callSimulator('PUT', '/crm/behavior', {});
});

test('draft summary', async ({ page }) => {
  await openSeededApp(page, '/calls');
  await page.getByRole('radio', { name: 'To review' }).click();
  await getButton(page, /Summary draft/).click();
  await expect(getText(page, 'Draft')).toBeVisible();
  await getButton(page, 'Discard').click();
  await captureSheet(page, 'summary-discard');

  await getButton(page, 'Approve & Share').click();
  await page.getByRole('checkbox', { name: /Text to client/ }).click();
  await captureSheet(page, 'summary-share');

  await getButton(page, 'Edit').click();
  await captureScreen(page, 'summary-edit');
  await page.getByRole('textbox', { name: 'Summary' }).clear();
  await getButton(page, 'Save draft').click();
  await captureScreen(page, 'summary-edit-invalid');
  await getButton(page, 'Cancel').click();
  await captureSheet(page, 'summary-edit-discard');
});

test('shared summary and transcript', async ({ page }) => {
  await openSeededApp(page, '/calls');
  await getButton(page, /Shared to CRM/).click();
  await getButton(page, /reduce risk/).click();
  await getButton(page, 'Pause').click();
  await expect(getButton(page, /current line.*reduce risk/)).toBeVisible();
  await captureScreen(page, 'summary-shared');
  await getButton(page, 'Share elsewhere').click();
  await captureSheet(page, 'summary-share-elsewhere');
});

test('note that the CRM refused', async ({ page, advisor }) => {
  await connectCrm(advisor);
  const callId = await makeRecordedCall(advisor);
  await waitForSummaryStatus(advisor, callId, 'draft');
  await callSimulator('PUT', '/crm/behavior', { isRejectingWrites: true });
  await openApp(page, advisor, `/calls/${callId}`);
  await getButton(page, 'Approve & Share').click();
  await getButton(page, 'Share to CRM').click();
  await expect(getButton(page, 'Retry CRM note')).toBeVisible();
  await captureScreen(page, 'summary-not-shared');
});

test('summary that could not be written', async ({ page, advisor }) => {
  await callSimulator('PUT', '/model-servers', { isLanguageModelFailing: true });
  const callId = await makeRecordedCall(advisor);
  await waitForSummaryStatus(advisor, callId, 'generating');
  await callSimulator('PUT', '/clock', { isFrozen: true });
  await openApp(page, advisor, `/calls/${callId}`);
  await expect(page.getByRole('progressbar', { name: /^Writing a draft/ })).toBeVisible();
  await captureScreen(page, 'summary-generating');

  // Each jump passes the delay before the next attempt.
  await expect(async () => {
    await advanceClock(20);
    expect((await fetchSummary(advisor, callId)).status).toBe('failed');
  }).toPass();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'summary-failed');
});

test('receptionist messages', async ({ page }) => {
  await openSeededApp(page, '/calls');
  await expect(getText(page, 'Urgent')).toBeVisible();

  await page.getByRole('radio', { name: 'Messages' }).click();
  await expect(getText(page, 'Handled')).toBeVisible();
  await captureScreen(page, 'receptionist-messages');

  await getButton(page, /Helen Brandt/).click();
  await expect(getButton(page, /^Receptionist, 0:00/)).toBeVisible();
  await captureScreen(page, 'receptionist-detail');
});

test('callers who left no message', async ({ page, advisor }) => {
  for (const phone of ['+12125550171', '+12125550172', '+12125550173']) {
    const callId = await ringMember(advisor, phone);
    await advisor.callApi('POST', `/calls/${callId}/decline`);
    await waitForRecordingMode(callId, 'receptionist');
    await callSimulator('POST', '/calls/client-hangs-up', { callId });
  }
  await openApp(page, advisor, '/calls');
  await expect(getText(page, 'Hung up without leaving a message.')).toHaveCount(2);
  await expect(getButton(page, 'See more messages')).toBeAttached();
  await captureScreen(page, 'receptionist-hung-up');

  await disableLongTimers(page);
  await getButton(page, 'Mark handled').first().click();
  await expect(page.getByText(/^Marked handled/)).toBeVisible();
  await captureScreen(page, 'receptionist-handled');
});

test('receptionist settings without model servers', async ({ page, advisor }) => {
  const settings = await advisor.callApi('GET', '/admin/receptionist');
  const json = { ...settings, isSpeechConnected: false, isTranscriptionConnected: false };
  await page.route(`${process.env.E2E_API_URL}/admin/receptionist`, (route) =>
    route.fulfill({ json }),
  );
  await openApp(page, advisor, '/admin/receptionist');
  await page.getByRole('textbox', { name: 'Greeting' }).fill('Hello {first_name}');
  await getButton(page, 'Save').click();
  await expect(page.getByText(/can go in braces/)).toBeVisible();
  await captureScreen(page, 'admin-receptionist-not-connected');
});

test('receptionist settings', async ({ page, advisor }) => {
  await openApp(page, advisor, '/admin/receptionist');
  await expect(getButton(page, 'Preview')).toBeAttached();
  await captureScreen(page, 'admin-receptionist');

  await getButton(page, 'Options for question 2').click();
  await captureSheet(page, 'admin-receptionist-menu');
  await getButton(page, 'Preview').click();
  await expect(getButton(page, /^Listen/)).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'admin-receptionist-preview');
});

test('CRM connection', async ({ page, advisor }) => {
  await openApp(page, advisor, '/admin/crm');
  await page.getByRole('textbox', { name: 'Address' }).fill('https://crm.example.com/firm');
  await page.getByLabel('API key').fill('wrong-key');
  await getButton(page, 'Test connection').click();
  await expect(getText(page, 'The CRM didn’t accept the API key.')).toBeVisible();
  await captureScreen(page, 'admin-crm-refused');

  await page.getByLabel('API key').fill('test-key');
  await getButton(page, 'Connect').click();
  await expect(getText(page, 'Connected')).toBeVisible();
  await captureScreen(page, 'admin-crm');
});
