import { createFirm } from './support/api';
import { allowMicrophone, freezeClock } from './support/calls';
import { createChat, sendChatMessage } from './support/chats';
import {
  test as base,
  expect,
  getButton,
  getText,
  longPress,
  openApp,
  sendMessage,
} from './support/fixtures';
import { attachFile } from './support/media';

const test = base.extend({
  members: async ({}, use) => use(await createFirm(['Alex Morgan', 'Jordan Park'])),

  /** A second browser, with storage of its own. */
  jordanPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});

test('two browsers exchange direct messages', async ({ page, jordanPage, members }) => {
  await openApp(page, members[0], '/team');
  await openApp(jordanPage, members[1], '/team');
  await expect(getText(jordanPage, 'No team chats')).toBeVisible();

  await getButton(page, /^Message Jordan Park/).click();
  await sendMessage(page, 'Can you take the 11:30?');
  await expect(jordanPage.getByRole('tab', { name: 'Team, 1 new' })).toBeVisible();
  await getText(jordanPage, 'Can you take the 11:30?').click();
  await sendMessage(jordanPage, 'Yes, on it.');

  await expect(getText(page, 'Yes, on it.')).toBeVisible();
  await getButton(jordanPage, 'Back').click();
  await expect(jordanPage.getByRole('tab', { name: 'Team', exact: true })).toBeVisible();
});

test('two browsers exchange thread replies', async ({ page, jordanPage, members }) => {
  const chat = await createChat(members[0], 'channel', 'client-service', [members[1]]);
  await sendChatMessage(members[0], chat, 'Did the transfer clear?');
  await openApp(page, members[0], `/chats/${chat.id}`);
  await openApp(jordanPage, members[1], `/chats/${chat.id}`);

  await longPress(getText(jordanPage, 'Did the transfer clear?'));
  await getButton(jordanPage, 'Reply in thread').click();
  await expect(getText(jordanPage, 'No replies yet')).toBeVisible();
  await sendMessage(jordanPage, 'This morning.');
  await getButton(page, /^1 reply/).click();
  await expect(getText(page, 'This morning.')).toBeVisible();
  await sendMessage(page, 'Thanks!');

  await expect(getText(jordanPage, 'Thanks!')).toBeVisible();
});

test('a file reaches a teammate', async ({ page, jordanPage, members }) => {
  const chat = await createChat(members[0], 'dm', null, [members[1]]);
  await openApp(page, members[0], `/chats/${chat.id}`);
  await openApp(jordanPage, members[1], `/chats/${chat.id}`);
  const buffer = Buffer.from('%PDF-1.4\n%%EOF\n');

  await attachFile(page, 'File', { name: 'Trust.pdf', mimeType: 'application/pdf', buffer });
  await getButton(page, 'Send').click();

  await expect(getText(jordanPage, 'Trust.pdf')).toBeVisible();
});

test('a teammate’s card calls them', async ({ page, jordanPage, members }) => {
  await openApp(page, members[0], '/team');
  await openApp(jordanPage, members[1], '/team');
  await expect(getText(jordanPage, 'No team chats')).toBeVisible();

  await freezeClock();
  await allowMicrophone(page);
  await getButton(page, 'Call Jordan Park').click();

  await expect(getButton(jordanPage, 'Answer')).toBeVisible();
});

test('a change of presence reaches another browser', async ({ page, jordanPage, members }) => {
  await openApp(page, members[0], '/team');
  await openApp(jordanPage, members[1], '/team');
  await expect(getText(page, 'Available')).toBeVisible();

  await getButton(jordanPage, 'Your status: Available').click();
  await jordanPage.getByRole('radio', { name: /^Away/ }).click();

  await expect(getText(page, 'Away')).toBeVisible();
});

test('a removed member loses the open chat at once', async ({ page, jordanPage, members }) => {
  await openApp(page, members[0], '/chats/new-group');
  await openApp(jordanPage, members[1], '/team');
  await page.getByRole('textbox', { name: 'Name' }).fill('Okafor estate plan');
  await page.getByRole('checkbox', { name: /Jordan Park/ }).click();
  await getButton(page, 'Create group').click();
  await getText(jordanPage, 'Okafor estate plan').click();

  await getButton(page, 'Chat details').click();
  await getButton(page, /Jordan Park/).click();
  await getButton(page, 'Remove from group').click();
  await getButton(page, 'Remove').click();

  await expect(getText(jordanPage, 'You’re not in this chat')).toBeVisible();
});

test('a channel can be found, joined and left', async ({ page, members }) => {
  await createChat(members[1], 'channel', 'operations');
  await openApp(page, members[0], '/team');
  await getButton(page, 'New chat').click();
  await getButton(page, 'Browse channels').click();

  await getButton(page, /operations/).click();
  await getButton(page, 'Chat details').click();
  await getButton(page, 'Leave channel').click();
  await getButton(page, 'Leave').click();

  await expect(getText(page, 'No team chats')).toBeVisible();
});
