import { sendClientText, startConversation } from '../support/api';
import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { captureScreen, openSeededApp } from './capture';

const getMessageField = (page) => page.getByRole('textbox', { name: 'Message', exact: true });

async function openSeededConversation(page, search, title = search) {
  await openSeededApp(page);
  await page.getByRole('searchbox').fill(search);
  await getText(page, title).click();
  await expect(getText(page, 'Archived').last()).toBeVisible();
}

test('templates', async ({ page }) => {
  await openSeededApp(page, '/templates');
  await expect(getText(page, 'Team templates')).toBeVisible();
  await captureScreen(page, 'templates');

  await getButton(page, /^Annual review/).click();
  await expect(getText(page, 'Edit template')).toBeVisible();
  await captureScreen(page, 'template-editor');
});

test('composer', async ({ page }) => {
  await openSeededConversation(page, 'Margaret Okafor');
  await getButton(page, 'Insert template').click();
  await expect(getText(page, 'Your templates')).toBeInViewport();
  await captureScreen(page, 'composer-templates');
  await getButton(page, 'Close').click();

  await getMessageField(page).fill('/');
  await captureScreen(page, 'composer-suggestions');

  await getMessageField(page).fill('Did the forms arrive?');
  await getButton(page, 'Schedule message').click();
  await expect(getButton(page, 'Schedule')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'composer-schedule');
  await getButton(page, 'Close').click();

  await getButton(page, 'Edit').click();
  await expect(getButton(page, 'Cancel message')).toBeVisible();
  await captureScreen(page, 'scheduled-message');
});

test('variables without a value', async ({ page, advisor }) => {
  await openApp(page, advisor, `/conversations/${(await startConversation(advisor)).id}`);
  await getMessageField(page).fill('Hi {first_name}, pick a time: {booking_link}');
  await captureScreen(page, 'composer-missing-variables');
});

test('meeting link', async ({ page }) => {
  await openSeededApp(page, '/settings/booking-link');
  await expect(getButton(page, 'Remove link')).toBeVisible();
  await captureScreen(page, 'booking-link');
});

test('new group', async ({ page }) => {
  await openSeededApp(page, '/conversations/new');
  await expect(getText(page, 'Daniel Reyes')).toBeVisible();
  await captureScreen(page, 'new-conversation');

  await getButton(page, /New group/).click();
  await page.getByRole('checkbox', { name: /Daniel Reyes/ }).click();
  await page.getByRole('checkbox', { name: /Helen Brandt/ }).click();
  await captureScreen(page, 'new-group');
});

test('group', async ({ page }) => {
  await openSeededConversation(page, 'Linda', 'Linda and Tom Becker');
  await captureScreen(page, 'conversation-group');
});

test('group with an opted-out participant', async ({ page, advisor }) => {
  const group = await startConversation(advisor, ['+12125550134', '+16465550119', '+19145550121']);
  await sendClientText(advisor, 'STOP');
  await openApp(page, advisor, `/conversations/${group.id}`);
  await expect(getText(page, 'Contact opted out.')).toBeVisible();
  await captureScreen(page, 'conversation-group-opted-out');
});

for (const [contactName, name] of [
  ['Samuel Adeyemi', 'conversation-chat-network'],
  ['Grace Lindqvist', 'conversation-window-closed'],
  ['Helen Brandt', 'conversation-photo'],
  ['Priya Nair', 'conversation-audio'],
]) {
  test(name, async ({ page }) => {
    await openSeededConversation(page, contactName);
    await captureScreen(page, name);
  });
}
