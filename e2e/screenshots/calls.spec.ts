import { callSimulator, createFirm } from '../support/api';
import { answerCall, connectCall, dialNumber, ringMember } from '../support/calls';
import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { captureScreen, openSeededApp } from './capture';

test('call history and detail', async ({ page }) => {
  await openSeededApp(page, '/calls');
  await expect(getText(page, 'Kenji Watanabe')).toBeAttached();
  await captureScreen(page, 'calls');

  await getButton(page, /Margaret Okafor/)
    .first()
    .click();
  await expect(getButton(page, /^Play/)).toBeVisible();
  await captureScreen(page, 'call-detail');
});

test('empty call history', async ({ page, advisor }) => {
  await openApp(page, advisor, '/calls');
  await expect(getText(page, 'No calls yet')).toBeVisible();
  await captureScreen(page, 'calls-empty');
});

test('dialer', async ({ page }) => {
  await openSeededApp(page, '/dialer');
  for (const digit of '212555') await getButton(page, digit).click();
  await expect(getText(page, 'Margaret Okafor')).toBeAttached();
  await captureScreen(page, 'dialer');
});

test('incoming and active call', async ({ page }) => {
  const alex = await openSeededApp(page, '/calls');
  const { items } = await alex.callApi('GET', '/contacts?search=Priya');
  const callId = await ringMember(alex, items[0].phone);
  await expect(getButton(page, 'Answer')).toBeVisible();
  await captureScreen(page, 'call-incoming');

  await answerCall(page);
  await getButton(page, 'Record').click();
  await expect(getButton(page, 'Start recording')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'call-record-disclosure');

  await getButton(page, 'Start recording').click();
  await expect(getText(page, 'Recording')).toBeVisible();
  await expect(getButton(page, 'Start recording')).toBeHidden();
  await captureScreen(page, 'call-active');

  await getButton(page, 'Keypad').click();
  await getButton(page, '1').click();
  await captureScreen(page, 'call-keypad');

  await getButton(page, 'Minimize call').click();
  await captureScreen(page, 'call-return-bar');
  await callSimulator('POST', '/calls/client-hangs-up', { callId });
});

test('transfer', async ({ page }) => {
  const names = ['Alex Morgan', 'Sam Rivera', 'Casey Lindqvist', 'Jordan Park'];
  const [advisor, awayTeammate, busyTeammate] = await createFirm(names);
  await awayTeammate.callApi('PATCH', '/me', { chosenPresence: 'away' });
  await busyTeammate.callApi('PATCH', '/me', { chosenPresence: 'busy' });
  await openApp(page, advisor, '/dialer');
  await connectCall(page, advisor);
  await getButton(page, 'Transfer').click();
  await expect(getButton(page, /Sam Rivera/)).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'call-transfer-teammates');

  await getButton(page, /Jordan Park/).click();
  await captureScreen(page, 'call-transfer-kinds');

  await getButton(page, /Warm transfer/).click();
  await expect(getButton(page, /Warm transfer/)).toBeHidden();
  await captureScreen(page, 'call-transfer-ringing');
});

test('call in a conversation', async ({ page }) => {
  await openSeededApp(page);
  await getText(page, 'Margaret Okafor').click();
  await expect(getButton(page, /^Call: Outgoing/)).toBeAttached();
  await captureScreen(page, 'conversation-call');
});

test('busy line', async ({ page, advisor }) => {
  await openApp(page, advisor, '/dialer');
  const callId = await dialNumber(page, advisor);
  await callSimulator('POST', '/calls/client-is-busy', { callId });
  await expect(getButton(page, 'Call again')).toBeVisible();
  await captureScreen(page, 'call-busy');
});

test('cell number', async ({ page }) => {
  await openSeededApp(page, '/settings/cell-number');
  await expect(getText(page, 'Verified')).toBeVisible();
  await captureScreen(page, 'cell-number');

  await getButton(page, 'Change number').click();
  await page.getByRole('textbox', { name: 'Cell number' }).fill('917 555 0142');
  await getButton(page, 'Send code').click();
  await expect(getButton(page, 'Send a new code')).toBeVisible();
  await captureScreen(page, 'cell-number-code');
});
