import { randomUUID } from 'node:crypto';

import { createFirm } from '../support/api';
import { createChat, sendChatMessage } from '../support/chats';
import {
  expect,
  getButton,
  getText,
  longPress,
  openApp,
  sendMessage,
  test,
} from '../support/fixtures';
import { captureScreen, captureSheet, LONG_NAME, LONG_TEXT, openSeededApp } from './capture';

async function openClientServiceChannel(page) {
  await openSeededApp(page, '/team');
  await getText(page, 'client-service').click();
  await expect(getText(page, 'Booked, and her parking is validated.')).toBeVisible();
}

test('team', async ({ page }) => {
  await openSeededApp(page, '/team');
  await expect(getText(page, 'client-service')).toBeVisible();
  await captureScreen(page, 'team');
  await getButton(page, /^Your status/).click();
  await captureSheet(page, 'team-presence');
  await longPress(getText(page, 'client-service'));
  await captureSheet(page, 'team-chat-menu');
  await getButton(page, 'New chat').click();
  await captureSheet(page, 'team-new-menu');
});

test('team without chats', async ({ page, advisor }) => {
  await openApp(page, advisor, '/team');
  await expect(getText(page, 'No team chats')).toBeVisible();
  await captureScreen(page, 'team-empty');
  await openApp(page, advisor, `/chats/${randomUUID()}`);
  await expect(getText(page, 'You’re not in this chat')).toBeVisible();
  await captureScreen(page, 'team-chat-unavailable');
});

test('team chat', async ({ page }) => {
  await openClientServiceChannel(page);
  await captureScreen(page, 'team-chat');
  await longPress(getText(page, 'Booked, and her parking is validated.'));
  await captureSheet(page, 'team-message-menu');
});

test('long names and messages', async ({ page }) => {
  const [advisor, teammate] = await createFirm(['Alex Morgan', 'Jordan Park']);
  await teammate.callApi('PATCH', '/me', { name: LONG_NAME });
  await createChat(advisor, 'group', `Estate plan of the family of ${LONG_NAME}`, [teammate]);
  await sendChatMessage(teammate, await createChat(advisor, 'dm', null, [teammate]), LONG_TEXT);
  await openApp(page, advisor, '/team');
  await expect(getText(page, '1 new')).toBeVisible();
  await captureScreen(page, 'team-long');

  await getText(page, '1 new').click();
  await expect(getButton(page, 'Chat details')).toBeVisible();
  await sendMessage(page, 'I will run both.');
  await expect(getText(page, 'You')).toBeVisible();
  await longPress(getText(page, 'I will run both.'));
  await getButton(page, 'Edit').click();
  await expect(getButton(page, 'Cancel editing')).toBeVisible();
  await captureScreen(page, 'team-message-edit');

  await getButton(page, 'Cancel editing').click();
  await page.context().setOffline(true);
  await sendMessage(page, 'Expect them by noon.');
  await captureScreen(page, 'team-chat-offline');
});

test('team thread', async ({ page }) => {
  await openClientServiceChannel(page);
  await getButton(page, /^2 replies/).click();
  await expect(getText(page, 'Does that affect the Becker transfer?')).toBeVisible();
  await page.getByRole('textbox', { name: 'Message', exact: true }).pressSequentially('Thanks @r');
  await expect(getButton(page, 'Mention Renee Dubois')).toBeVisible();
  await captureScreen(page, 'team-thread');
});

test('chat details', async ({ page }) => {
  await openSeededApp(page, '/team');
  await getText(page, 'Okafor estate plan').click();
  await getButton(page, 'Chat details').click();
  await expect(getButton(page, 'Add members')).toBeVisible();
  await captureScreen(page, 'team-chat-details');
  await getButton(page, 'Rename').click();
  await captureSheet(page, 'team-rename');
  await getButton(page, /^Marcus Chen/).click();
  await captureSheet(page, 'team-member-menu');
  await getButton(page, 'Leave group').click();
  await captureSheet(page, 'team-leave');
  await getButton(page, 'Add members').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'team-add-members');
});

test('new chats', async ({ page }) => {
  await openSeededApp(page, '/chats/new-message');
  await expect(getText(page, 'Jordan Park')).toBeVisible();
  await captureScreen(page, 'team-new-message');
  await openSeededApp(page, '/chats/new-group');
  await getButton(page, 'Create group').click();
  await expect(getText(page, 'Add at least one teammate.')).toBeVisible();
  await captureScreen(page, 'team-new-group');
  await openSeededApp(page, '/chats/new-channel');
  await page.getByRole('checkbox', { name: /Jordan Park/ }).click();
  await captureScreen(page, 'team-new-channel');
});

test('channels', async ({ page }) => {
  await openSeededApp(page, '/chats/channels');
  await expect(getText(page, 'operations')).toBeVisible();
  await captureScreen(page, 'team-channels');
});
