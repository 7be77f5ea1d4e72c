import { expect, getButton, getText, longPress, openApp, test } from '../support/fixtures';
import { captureScreen, openSeededApp } from './capture';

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
  await expect(getText(page, /^You show as On call/)).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'team-presence');
});

test('team without chats', async ({ page, advisor }) => {
  await openApp(page, advisor, '/team');
  await expect(getText(page, 'No team chats')).toBeVisible();
  await captureScreen(page, 'team-empty');
});

test('team chat', async ({ page }) => {
  await openClientServiceChannel(page);
  await captureScreen(page, 'team-chat');

  await longPress(getText(page, 'Booked, and her parking is validated.'));
  await expect(getText(page, 'Copy')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'team-message-menu');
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
  await openClientServiceChannel(page);
  await getButton(page, 'Chat details').click();
  await expect(getButton(page, 'Add members')).toBeVisible();
  await captureScreen(page, 'team-chat-details');
});

test('new group', async ({ page }) => {
  await openSeededApp(page, '/chats/new-group');
  await page.getByRole('checkbox', { name: /Jordan Park/ }).click();
  await captureScreen(page, 'team-new-group');
});

test('channels', async ({ page }) => {
  await openSeededApp(page, '/chats/channels');
  await expect(getText(page, 'operations')).toBeVisible();
  await captureScreen(page, 'team-channels');
});
