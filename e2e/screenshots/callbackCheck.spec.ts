import { callSimulator, CLIENT_PHONE, sendClientText } from '../support/api';
import { allowMicrophone, freezeClock } from '../support/calls';
import { createContact } from '../support/contacts';
import { expect, getButton, getMessageField, getText, openApp, test } from '../support/fixtures';
import { captureScreen, captureSheet, openSeededConversation } from './capture';

test('callback check', async ({ page }) => {
  await openSeededConversation(page, 'Victor Ionescu');
  await getMessageField(page).fill('I guarantee a call');
  await expect(getButton(page, 'Call to verify')).toBeVisible();
  await captureScreen(page, 'callback-check');
});

test('callback check after the call', async ({ page, advisor }) => {
  await createContact(advisor, { name: 'Margaret Okafor', phone: CLIENT_PHONE });
  await sendClientText(advisor, 'Please wire $40,000 today');
  await openApp(page, advisor);
  await getText(page, 'Margaret Okafor').click();
  await freezeClock();
  await allowMicrophone(page);
  await getButton(page, 'Call to verify').click();
  await expect(getText(page, 'Ringing…')).toBeVisible();
  const { items } = await advisor.callApi('GET', '/calls/live');
  await callSimulator('POST', '/calls/client-answers', { callId: items[0].id });
  await expect(getButton(page, 'Hold')).toBeEnabled();
  await getButton(page, 'End call').click();
  await expect(getButton(page, 'Client confirmed')).toBeVisible();
  await captureScreen(page, 'callback-check-called');

  await getButton(page, 'Dismiss').click();
  await captureSheet(page, 'callback-check-dismissal');
});
