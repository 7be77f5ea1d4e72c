import { randomUUID } from 'node:crypto';

import { callSimulator, CLIENT_PHONE, createFirm } from '../support/api';
import {
  answerCall,
  connectCall,
  dialNumber,
  freezeClock,
  ringMember,
  verifyCellNumber,
} from '../support/calls';
import { createContact } from '../support/contacts';
import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { captureScreen, captureSheet, LONG_NAME } from './capture';
import { disableLongTimers } from './timers';

test('incoming and active call', async ({ page, advisor }) => {
  await createContact(advisor, { name: 'Priya Nair', phone: CLIENT_PHONE });
  await openApp(page, advisor, '/calls');
  await ringMember(advisor);
  await expect(getButton(page, 'Answer')).toBeVisible();
  await captureScreen(page, 'call-incoming');

  await answerCall(page);
  await getButton(page, 'Record').click();
  await captureScreen(page, 'call-record-disclosure');
  await getButton(page, 'Start recording').click();
  await expect(getText(page, 'Recording')).toBeVisible();
  await expect(getButton(page, 'Start recording')).toBeHidden();
  await captureScreen(page, 'call-active');

  await getButton(page, 'Move to cell').click();
  await captureSheet(page, 'call-cell-unverified');
  await getButton(page, 'Transfer').click();
  await captureSheet(page, 'call-transfer-empty');
  await getButton(page, 'Keypad').click();
  await getButton(page, '1').click();
  await captureScreen(page, 'call-keypad');
  await getButton(page, 'Minimize call').click();
  await captureScreen(page, 'call-return-bar');

  await getButton(page, 'Dialer').click();
  await disableLongTimers(page);
  await getButton(page, /Priya Nair.*555-0134/).click();
  await expect(getText(page, 'End your current call first.')).toBeVisible();
  await captureScreen(page, 'dialer-during-call');
});

test('outgoing call with a long name', async ({ page, advisor }) => {
  await createContact(advisor, { name: LONG_NAME, phone: CLIENT_PHONE });
  await openApp(page, advisor, '/dialer');
  const callId = await dialNumber(page, advisor);
  await captureScreen(page, 'call-ringing');

  await callSimulator('POST', '/calls/client-answers', { callId });
  await getButton(page, 'Mute').click();
  await getButton(page, 'Hold').click();
  await expect(getButton(page, 'Resume')).toBeEnabled();
  await captureScreen(page, 'call-hold');

  await disableLongTimers(page);
  await getButton(page, 'End call').click();
  await expect(getText(page, 'Call ended')).toBeVisible();
  await captureScreen(page, 'call-ended');
});

test('move to cell', async ({ page, advisor }) => {
  await verifyCellNumber(advisor);
  await openApp(page, advisor, '/dialer');
  const callId = await connectCall(page, advisor);
  await getButton(page, 'Move to cell').click();
  await expect(getText(page, 'Ringing your cell…')).toBeVisible();
  await captureScreen(page, 'call-cell-ringing');

  await disableLongTimers(page);
  await callSimulator('POST', '/calls/cell-answers', { callId });
  await expect(getText(page, 'Moved to your cell')).toBeVisible();
  await captureScreen(page, 'call-moved-to-cell');
});

test('transfer', async ({ page }) => {
  const names = ['Alex Morgan', 'Sam Rivera', 'Casey Lindqvist', 'Jordan Park'];
  const [advisor, awayTeammate, busyTeammate, teammate] = await createFirm(names);
  await awayTeammate.callApi('PATCH', '/me', { chosenPresence: 'away' });
  await busyTeammate.callApi('PATCH', '/me', { chosenPresence: 'busy' });
  await createContact(advisor, { name: 'Margaret Okafor', phone: CLIENT_PHONE });
  await openApp(page, advisor, '/dialer');
  const callId = await connectCall(page, advisor);

  await getButton(page, 'Transfer').click();
  await expect(getButton(page, /Sam Rivera/)).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'call-transfer-teammates');
  await getButton(page, /Jordan Park/).click();
  await captureScreen(page, 'call-transfer-kinds');
  await getButton(page, /Warm transfer/).click();
  await expect(getButton(page, /Warm transfer/)).toBeHidden();
  await captureScreen(page, 'call-transfer-ringing');
  await teammate.callApi('POST', `/calls/${callId}/answer`, { offerSdp: 'v=0' });
  await expect(getButton(page, 'Complete transfer')).toBeVisible();
  await captureScreen(page, 'call-transfer-consulting');

  await disableLongTimers(page);
  await getButton(page, 'Complete transfer').click();
  await expect(getText(page, 'Transferred to Jordan Park')).toBeVisible();
  await captureScreen(page, 'call-transferred');
});

test('transfer from a teammate', async ({ page }) => {
  const [advisor, teammate] = await createFirm(['Alex Morgan', 'Jordan Park']);
  await createContact(teammate, { name: 'Margaret Okafor', phone: CLIENT_PHONE });
  await openApp(page, advisor, '/calls');
  await freezeClock();
  const callId = randomUUID();
  await teammate.callApi('POST', '/calls', { id: callId, phone: CLIENT_PHONE, offerSdp: 'v=0' });
  await callSimulator('POST', '/calls/client-answers', { callId });
  await teammate.callApi('PUT', `/calls/${callId}/record`, { isOn: true });
  const transfer = { teammateId: advisor.id, kind: 'warm' };
  await teammate.callApi('POST', `/calls/${callId}/transfer`, transfer);
  await expect(getButton(page, 'Answer')).toBeVisible();
  await captureScreen(page, 'call-transfer-incoming');

  await answerCall(page);
  await expect(getText(page, 'Talking with Jordan Park')).toBeVisible();
  await captureScreen(page, 'call-transfer-receiving');
});

test('busy line', async ({ page, advisor }) => {
  await openApp(page, advisor, '/dialer');
  const callId = await dialNumber(page, advisor);
  await callSimulator('POST', '/calls/client-is-busy', { callId });
  await expect(getButton(page, 'Call again')).toBeVisible();
  await captureScreen(page, 'call-busy');
});
