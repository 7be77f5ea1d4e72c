import {
  advanceClock,
  callSimulator,
  CLIENT_PHONE,
  listCarrierTexts,
  sendClientText,
  startConversation,
} from '../support/api';
import { createContact } from '../support/contacts';
import {
  expect,
  getButton,
  getMessageField,
  getText,
  longPress,
  openApp,
  openNewConversation,
  sendMessage,
  test,
} from '../support/fixtures';
import {
  captureScreen,
  captureSheet,
  LONG_NAME,
  LONG_TEXT,
  openSeededApp,
  openSeededConversation,
} from './capture';

const SERVER_ERROR = { status: 500, json: { message: 'Something went wrong. Try again.' } };

async function scheduleMessage(page, text) {
  await getMessageField(page).fill(text);
  await getButton(page, 'Schedule message').click();
  await getButton(page, 'Schedule').click();
}

test('conversation', async ({ page, context }) => {
  await openSeededConversation(page, 'Margaret Okafor');
  await captureScreen(page, 'conversation');

  await longPress(getText(page, /^See you at 2/));
  await captureSheet(page, 'conversation-message-menu');

  await context.setOffline(true);
  await sendMessage(page, 'Yes please, and last year’s return.');
  await expect(getText(page, 'Queued')).toBeVisible();
  await captureScreen(page, 'conversation-offline');
});

test('empty conversation, then a failed text', async ({ page, advisor }) => {
  await callSimulator('PUT', '/carrier', { mode: 'reject' });
  await openNewConversation(page, advisor);
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await captureScreen(page, 'conversation-empty');

  await sendMessage(page, 'Your statement is ready.');
  await expect(getText(page, 'Failed')).toBeVisible();
  await captureScreen(page, 'conversation-failed');

  await getMessageField(page).fill(LONG_TEXT.repeat(7));
  await captureScreen(page, 'composer-too-long');
});

test('text that the carrier never confirmed', async ({ page, advisor }) => {
  await callSimulator('PUT', '/carrier', { mode: 'time_out' });
  await openNewConversation(page, advisor);
  await sendMessage(page, 'Your statement is ready.');
  await expect.poll(() => listCarrierTexts(advisor)).toHaveLength(1);
  await advanceClock(6);
  await expect(getText(page, 'Not confirmed')).toBeVisible();
  await captureScreen(page, 'conversation-not-confirmed');
});

test('texts that the server refused or a STOP canceled', async ({ page, advisor }) => {
  await openNewConversation(page, advisor);
  await scheduleMessage(page, 'A reminder about Thursday at 2.');
  await expect(getText(page, /^Scheduled /)).toBeVisible();
  await sendClientText(advisor, 'STOP');
  await sendClientText(advisor, 'START');
  await page.route('**/messages', (route) => route.fulfill(SERVER_ERROR));
  await sendMessage(page, 'Welcome back!');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'conversation-not-sent');
});

test('scheduled message that is canceled while open', async ({ page, advisor }) => {
  await openNewConversation(page, advisor);
  await scheduleMessage(page, 'A reminder about Thursday at 2.');
  await getButton(page, 'Edit').click();
  await sendClientText(advisor, 'STOP');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await captureScreen(page, 'scheduled-message-canceled');
});

test('older messages', async ({ page, advisor }) => {
  for (let index = 1; index <= 40; index += 1) await sendClientText(advisor, `Question ${index}`);
  await openNewConversation(page, advisor);
  await getText(page, 'Question 40').hover();
  await page.mouse.wheel(0, -900);
  await expect(getButton(page, 'Jump to latest')).toBeVisible();
  await captureScreen(page, 'conversation-scrolled');
});

test('blocked contact', async ({ page, advisor }) => {
  const { id, participantContactIds } = await startConversation(advisor);
  await advisor.callApi('POST', `/contacts/${participantContactIds[0]}/block`);
  await openApp(page, advisor, `/conversations/${id}`);
  await expect(getText(page, 'Contact is blocked.')).toBeVisible();
  await captureScreen(page, 'conversation-blocked');
});

test('group that is too large to text', async ({ page, advisor }) => {
  await callSimulator('POST', '/inbound-messages', {
    from: CLIENT_PHONE,
    to: advisor.businessNumber,
    groupNumbers: Array.from({ length: 11 }, (_, index) => `+164655501${10 + index}`).join(),
    body: 'The reunion is on June 12!',
  });
  await openApp(page, advisor);
  await getText(page, 'The reunion is on June 12!').click();
  await expect(getText(page, 'This group is too large to text')).toBeVisible();
  await captureScreen(page, 'conversation-large-group');
});

test('conversation while loading', async ({ page, advisor }) => {
  await page.route('**/messages*', () => {});
  await openNewConversation(page, advisor);
  await expect(getMessageField(page)).toBeVisible();
  await captureScreen(page, 'conversation-loading');
});

test('conversation that does not exist', async ({ page, advisor }) => {
  await openApp(page, advisor, `/conversations/${crypto.randomUUID()}`);
  await expect(getText(page, 'Not available')).toBeVisible();
  await captureScreen(page, 'conversation-missing');
});

test('long name and messages', async ({ page, advisor }) => {
  await createContact(advisor, { name: LONG_NAME, phone: CLIENT_PHONE });
  await sendClientText(advisor, LONG_TEXT);
  await openNewConversation(page, advisor);
  await getMessageField(page).fill(LONG_TEXT);
  await captureScreen(page, 'conversation-long');
});

test('new conversation and group', async ({ page }) => {
  await openSeededApp(page, '/conversations/new');
  await expect(getText(page, 'Daniel Reyes')).toBeVisible();
  await captureScreen(page, 'new-conversation');

  await page.getByRole('searchbox').first().fill('Samuel');
  await getButton(page, /^Samuel Adeyemi \(/).click();
  await captureSheet(page, 'new-conversation-channel');

  await getButton(page, 'Clear search').click();
  await getButton(page, /New group/).click();
  await page.getByRole('checkbox', { name: /Daniel Reyes/ }).click();
  await page.getByRole('checkbox', { name: /Helen Brandt/ }).click();
  await captureScreen(page, 'new-group');
});

test('new conversation without contacts', async ({ page, advisor }) => {
  await openApp(page, advisor, '/conversations/new');
  await expect(getText(page, 'No contacts yet')).toBeVisible();
  await captureScreen(page, 'new-conversation-empty');

  await page.getByRole('searchbox').fill(CLIENT_PHONE);
  await captureScreen(page, 'new-conversation-number');
});

test('group', async ({ page }) => {
  await openSeededConversation(page, 'Linda', 'Linda and Tom Becker');
  await captureScreen(page, 'conversation-group');

  await getButton(page, 'Contact details').click();
  await captureSheet(page, 'conversation-participants');
});

test('group with an opted-out participant', async ({ page, advisor }) => {
  const group = await startConversation(advisor, [CLIENT_PHONE, '+16465550119', '+19145550121']);
  await sendClientText(advisor, 'STOP');
  await openApp(page, advisor, `/conversations/${group.id}`);
  await expect(getText(page, 'Contact opted out.')).toBeVisible();
  await captureScreen(page, 'conversation-group-opted-out');
});

test('closed 24-hour window', async ({ page }) => {
  await openSeededConversation(page, 'Grace Lindqvist');
  await captureScreen(page, 'conversation-window-closed');

  await getButton(page, /approved template/).click();
  await getButton(page, /Chat approved/)
    .first()
    .click();
  await expect(getButton(page, 'Send now')).toBeVisible();
  await captureSheet(page, 'conversation-approved-template');
});

test('approved template with a missing variable', async ({ page, advisor }) => {
  await advisor.callApi('POST', '/templates', {
    id: crypto.randomUUID(),
    name: 'Annual review',
    body: 'Hi {first_name}, it’s time for your annual review. Pick a slot: {booking_link}',
    scope: 'team',
    approvedName: 'annual_review',
  });
  const details = { name: 'Margaret Okafor', phone: CLIENT_PHONE, chatNetworkId: CLIENT_PHONE };
  const contact = await createContact(advisor, details);
  await openApp(page, advisor, `/contacts/${contact.id}`);
  await getButton(page, 'Chat').click();
  await getButton(page, /approved template/).click();
  await getButton(page, /^Annual review/).click();
  await expect(getButton(page, 'Add your meeting link')).toBeVisible();
  await captureSheet(page, 'conversation-approved-template-missing-variable');
});

for (const [contactName, name] of [
  ['Walter Hughes', 'conversation-opted-out'],
  ['Samuel Adeyemi', 'conversation-chat-network'],
  ['Helen Brandt', 'conversation-photo'],
  ['Priya Nair', 'conversation-audio'],
]) {
  test(name, async ({ page }) => {
    await openSeededConversation(page, contactName);
    await captureScreen(page, name);
  });
}
