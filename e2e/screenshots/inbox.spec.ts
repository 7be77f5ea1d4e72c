import { callSimulator, CLIENT_PHONE, sendClientText, startConversation } from '../support/api';
import { createContact } from '../support/contacts';
import {
  expect,
  getButton,
  getMessageField,
  getText,
  longPress,
  openApp,
  sendMessage,
  swipeLeft,
  test,
} from '../support/fixtures';
import { captureScreen, captureSheet, LONG_NAME, LONG_TEXT, openSeededApp } from './capture';
import { disableLongTimers } from './timers';

async function startConversationWith(page, phone) {
  await getButton(page, 'New conversation').click();
  await page.getByRole('searchbox', { name: 'Name or number' }).fill(phone);
  await getButton(page, /^Text \(/).click();
  await expect(getText(page, 'No messages yet')).toBeVisible();
}

test('inbox', async ({ page, context }) => {
  await openSeededApp(page);
  await expect(getText(page, 'Margaret Okafor')).toBeVisible();
  await captureScreen(page, 'inbox');

  await longPress(getText(page, 'Margaret Okafor'));
  await captureSheet(page, 'inbox-menu');

  await swipeLeft(page, getButton(page, /Daniel Reyes/).first());
  await captureScreen(page, 'inbox-swipe');
  await getButton(page, 'Stop, block and delete').click();
  await captureSheet(page, 'inbox-stop-block-delete');

  await context.setOffline(true);
  await expect(getText(page, 'Offline').first()).toBeVisible();
  await captureScreen(page, 'inbox-offline');
});

test('inbox search', async ({ page }) => {
  await openSeededApp(page);
  await page.getByRole('searchbox').fill('Becker');
  await expect(getText(page, 'Margaret Okafor')).toBeHidden();
  await captureScreen(page, 'inbox-search');

  await longPress(getText(page, 'Linda and Tom Becker'));
  await getButton(page, 'Stop, block and delete').click();
  await page.getByRole('checkbox', { name: 'Tom Becker' }).click();
  await captureSheet(page, 'inbox-stop-block-delete-group');

  await page.getByRole('searchbox').fill('zeppelin');
  await expect(getText(page, /^No conversations match/)).toBeVisible();
  await captureScreen(page, 'inbox-no-results');
});

test('inbox with long names', async ({ page, advisor }) => {
  const phones = ['+12125550134', '+16465550119', '+19145550121'];
  await createContact(advisor, { name: LONG_NAME, phone: phones[0] });
  await createContact(advisor, { name: 'Bartholomew Oyelaran-Whitcombe', phone: phones[1] });
  const group = await startConversation(advisor, phones);
  const message = { id: crypto.randomUUID(), body: LONG_TEXT };
  await advisor.callApi('POST', `/conversations/${group.id}/messages`, message);
  await sendClientText(advisor, LONG_TEXT);
  await openApp(page, advisor);
  await expect(getText(page, LONG_NAME)).toBeVisible();
  await captureScreen(page, 'inbox-long-names');
});

test('empty inbox', async ({ page, advisor }) => {
  await openApp(page, advisor);
  await expect(getButton(page, 'Text a client')).toBeVisible();
  await captureScreen(page, 'inbox-empty');

  for (const [filter, title, name] of [
    ['Unread', 'You’re all caught up', 'inbox-empty-unread'],
    ['Scheduled', 'Nothing is scheduled', 'inbox-empty-scheduled'],
    ['Opted out', 'No one has opted out', 'inbox-empty-opted-out'],
  ]) {
    await page.getByRole('radio', { name: filter }).click();
    await expect(getText(page, title)).toBeVisible();
    await captureScreen(page, name);
  }
});

test('inbox with texts that have not arrived', async ({ page, context, advisor }) => {
  await callSimulator('PUT', '/carrier', { mode: 'reject' });
  await openApp(page, advisor);
  await startConversationWith(page, CLIENT_PHONE);
  await sendMessage(page, 'Your statement is ready.');
  await expect(getText(page, 'Failed')).toBeVisible();
  await getButton(page, 'Back').click();
  await startConversationWith(page, '+16465550119');
  await getMessageField(page).fill('Good to meet you at');
  await getButton(page, 'Back').click();
  await startConversationWith(page, '+19145550121');
  await context.setOffline(true);
  await sendMessage(page, 'I’ll be there at 2.');
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Waiting to send')).toBeVisible();
  await captureScreen(page, 'inbox-unsent');
});

test('inbox after Stop, block and delete', async ({ page, advisor }) => {
  await sendClientText(advisor, 'Buy leads now');
  await openApp(page, advisor);
  await longPress(getText(page, 'Buy leads now'));
  await getButton(page, 'Stop, block and delete').click();
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await disableLongTimers(page);
  await getButton(page, 'Stop, block and delete').click();
  await expect(getText(page, 'Stopped, blocked and deleted')).toBeVisible();
  await captureScreen(page, 'inbox-deleted-toast');
});

test('inbox while loading', async ({ page, advisor }) => {
  await page.route('**/conversations?*', () => {});
  await openApp(page, advisor);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'inbox-loading');
});

test('inbox that failed to load', async ({ page, advisor }) => {
  await page.route('**/conversations?*', (route) => route.abort());
  await openApp(page, advisor);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'inbox-error');
});
