import { randomUUID } from 'node:crypto';

import { createFirm } from '../support/api';
import { createChat, sendChatMessage } from '../support/chats';
import {
  expect,
  getButton,
  getMessageField,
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
  await getMessageField(page).fill('One more thing');
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Waiting to send')).toBeVisible();
  await captureScreen(page, 'team-unsent');
});

test('new chat, and deleting a message', async ({ page }) => {
  const [advisor, teammate] = await createFirm(['Alex Morgan', 'Jordan Park']);
  const chat = await createChat(advisor, 'channel', 'operations', [teammate]);
  await openApp(page, advisor, `/chats/${chat.id}`);
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await captureScreen(page, 'team-chat-empty');

  await sendChatMessage(advisor, chat, 'Wrong channel');
  await longPress(getText(page, 'Wrong channel'));
  await captureScreen(page, 'team-own-message-menu');
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Delete message')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'team-message-delete');
  await getButton(page, 'Delete message').click();

  const root = await sendChatMessage(teammate, chat, 'Who covers the phones on Friday?');
  await longPress(getText(page, root.body));
  await getButton(page, 'Reply in thread').click();
  await expect(getText(page, 'No replies yet')).toBeVisible();
  await getMessageField(page).fill('I can take');
  await captureScreen(page, 'team-thread-empty');
  await getButton(page, 'Back').click();
  await sendChatMessage(teammate, chat, 'Only the morning is open.', root.id);
  await expect(getButton(page, 'Jordan replied in a thread')).toBeVisible();
  await captureScreen(page, 'team-chat-new-reply');
});

test('direct message with a deactivated teammate', async ({ page }) => {
  const [advisor, teammate] = await createFirm(['Alex Morgan', 'Jordan Park']);
  const chat = await createChat(advisor, 'dm', null, [teammate]);
  await sendChatMessage(teammate, chat, 'My handover notes are in the CRM.');
  const deactivation = { successorId: advisor.id };
  await advisor.callApi('POST', `/admin/members/${teammate.id}/deactivate`, deactivation);
  await openApp(page, advisor, `/chats/${chat.id}`);
  await expect(getText(page, 'My handover notes are in the CRM.')).toBeVisible();
  await captureScreen(page, 'team-chat-deactivated');
  await getButton(page, 'Chat details').click();
  await captureScreen(page, 'team-direct-details');
});

test('team thread', async ({ page }) => {
  await openClientServiceChannel(page);
  await getButton(page, /^2 replies/).click();
  await expect(getText(page, 'Does that affect the Becker transfer?')).toBeVisible();
  await getMessageField(page).pressSequentially('Thanks @r');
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
  await captureScreen(page, 'team-member-menu');
  await getButton(page, 'Remove from group').click();
  await expect(getButton(page, 'Remove')).toBeVisible();
  await captureSheet(page, 'team-member-remove');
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
  await page.getByRole('searchbox').fill('tax');
  await expect(getText(page, 'No matching channels')).toBeVisible();
  await captureScreen(page, 'team-channels-no-match');
});
