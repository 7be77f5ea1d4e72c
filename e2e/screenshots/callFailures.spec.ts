import { advanceClock, callSimulator, CLIENT_PHONE, createFirm } from '../support/api';
import { allowMicrophone, connectCall, freezeClock, verifyCellNumber } from '../support/calls';
import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { fetchSummary, makeRecordedCall, waitForSummaryStatus } from '../support/summaries';
import { captureScreen } from './capture';
import { disableLongTimers } from './timers';

test.afterEach(() => callSimulator('PUT', '/model-servers', {}));

test('reconnecting call', async ({ page, advisor }) => {
  await openApp(page, advisor, '/dialer');
  const callId = await connectCall(page, advisor);
  await page.route(`**/calls/${callId}/**`, () => {});
  await callSimulator('POST', '/calls/app-loses-connection', { callId });
  await expect(getText(page, 'Reconnecting…')).toBeVisible();
  await captureScreen(page, 'call-reconnecting');
});

test('call that outlived the app', async ({ page, advisor }) => {
  await openApp(page, advisor, '/dialer');
  const callId = await connectCall(page, advisor);
  await openApp(page, advisor, '/calls');
  await callSimulator('POST', '/calls/app-loses-connection', { callId });
  await expect(getText(page, 'Call interrupted')).toBeVisible();
  await captureScreen(page, 'call-interrupted-bar');

  await getButton(page, /^Return to call/).click();
  await expect(getButton(page, 'Rejoin')).toBeVisible();
  await captureScreen(page, 'call-interrupted');
});

test('call that could not be placed', async ({ page, advisor }) => {
  await openApp(page, advisor, '/dialer');
  await allowMicrophone(page);
  await page.route(`${process.env.E2E_API_URL}/calls`, (route) => route.abort());
  await page.getByRole('textbox', { name: 'Phone number' }).fill(CLIENT_PHONE);
  await getButton(page, 'Call').click();
  await expect(getText(page, 'Call failed')).toBeVisible();
  await captureScreen(page, 'call-failed');
});

test('recording that could not be loaded', async ({ page, advisor }) => {
  const callId = await makeRecordedCall(advisor);
  await page.route(`${process.env.E2E_API_URL}/calls/${callId}/*`, (route) => route.abort());
  await openApp(page, advisor, `/calls/${callId}`);
  await expect(getText(page, 'Couldn’t load the recording')).toBeVisible();
  await captureScreen(page, 'call-detail-error');
});

for (const [recordingStatus, label] of [
  ['processing', 'Preparing the recording…'],
  ['empty', 'No audio was recorded'],
]) {
  test(`recording that is ${recordingStatus}`, async ({ page, advisor }) => {
    const callId = await makeRecordedCall(advisor);
    await waitForSummaryStatus(advisor, callId, 'draft');
    const call = await advisor.callApi('GET', `/calls/${callId}`);
    await page.route(`${process.env.E2E_API_URL}/calls/${callId}`, (route) =>
      route.fulfill({ json: { ...call, recordingStatus } }),
    );
    await openApp(page, advisor, `/calls/${callId}`);
    await expect(getText(page, label)).toBeVisible();
    await captureScreen(page, `call-recording-${recordingStatus}`);
  });
}

test('summary without a language model', async ({ page, advisor }) => {
  const callId = await makeRecordedCall(advisor);
  await waitForSummaryStatus(advisor, callId, 'draft');
  const summary = { ...(await fetchSummary(advisor, callId)), status: 'not_connected' };
  await page.route(`${process.env.E2E_API_URL}/calls/${callId}/summary`, (route) =>
    route.fulfill({ json: { summary } }),
  );
  await openApp(page, advisor, `/calls/${callId}`);
  await expect(page.getByText(/connected a service for summaries/)).toBeVisible();
  await captureScreen(page, 'summary-not-connected');
});

test('cell that did not answer', async ({ page, advisor }) => {
  await verifyCellNumber(advisor);
  await openApp(page, advisor, '/dialer');
  await connectCall(page, advisor);
  await getButton(page, 'Move to cell').click();
  await expect(getText(page, 'Ringing your cell…')).toBeVisible();
  await disableLongTimers(page);
  await advanceClock(1);
  await expect(page.getByText('Your cell didn’t answer')).toBeVisible();
  await captureScreen(page, 'call-cell-failed');
});

test('declined transfer', async ({ page }) => {
  const [advisor, teammate] = await createFirm(['Alex Morgan', 'Jordan Park']);
  await openApp(page, advisor, '/dialer');
  const callId = await connectCall(page, advisor);
  await getButton(page, 'Transfer').click();
  await getButton(page, /Jordan Park/).click();
  await getButton(page, /Warm transfer/).click();
  await expect(getButton(page, /^Cancel/)).toBeVisible();
  await disableLongTimers(page);
  await teammate.callApi('POST', `/calls/${callId}/decline`);
  await expect(page.getByText('Jordan Park didn’t take the call')).toBeVisible();
  await captureScreen(page, 'call-transfer-declined');
});

test('call that could not be transcribed', async ({ page, advisor }) => {
  await callSimulator('PUT', '/model-servers', { isTranscriptionFailing: true });
  await freezeClock();
  await openApp(page, advisor, `/calls/${await makeRecordedCall(advisor)}`);
  await expect(page.getByRole('progressbar', { name: /^Transcribing/ })).toBeVisible();
  await captureScreen(page, 'transcript-generating');

  // Each jump passes the delay before the next attempt.
  await expect(async () => {
    await advanceClock(2);
    expect(await page.getByText(/couldn’t be transcribed/).count()).toBeGreaterThan(0);
  }).toPass();
  await captureScreen(page, 'transcript-failed');
});

test('discarded summary', async ({ page, advisor }) => {
  const callId = await makeRecordedCall(advisor);
  await waitForSummaryStatus(advisor, callId, 'draft');
  await openApp(page, advisor, `/calls/${callId}`);
  await getButton(page, 'Discard').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Discard/ })
    .click();
  await expect(page.getByText(/^You discarded this summary/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'summary-discarded');
});
