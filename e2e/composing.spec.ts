import { randomUUID } from 'node:crypto';
import path from 'node:path';

import {
  callSimulator,
  CLIENT_PHONE,
  listCarrierTexts,
  sendClientText,
  startConversation,
} from './support/api';
import { createContact } from './support/contacts';
import {
  expect,
  getButton,
  getText,
  openApp,
  openNewConversation,
  sendMessage,
  test,
} from './support/fixtures';

const OTHER_PHONE = '+16465550119';

async function openScheduledMessage(page, advisor, fields = {}) {
  const { id } = await startConversation(advisor);
  await advisor.callApi('POST', `/conversations/${id}/messages`, {
    id: randomUUID(),
    body: 'First wording',
    scheduledFor: new Date(Date.now() + 3_600_000),
    ...fields,
  });
  await openApp(page, advisor, `/conversations/${id}`);
  await expect(getText(page, /^Scheduled /)).toBeVisible();
}

test('a group of a contact and a typed number exchanges texts', async ({ page, advisor }) => {
  await createContact(advisor, { name: 'Margaret Okafor', phone: CLIENT_PHONE });
  await openApp(page, advisor, '/conversations/new');
  await getButton(page, /New group/).click();
  await page.getByRole('checkbox', { name: /Margaret Okafor/ }).click();
  await page.getByRole('searchbox').fill('646 555 0119');
  await page.getByRole('checkbox', { name: 'Add (646) 555-0119' }).click();
  await getButton(page, 'Start group').click();

  await sendMessage(page, 'Hello both');
  await expect(getText(page, /^Delivered: .* and /)).toBeVisible();
  await callSimulator('POST', '/inbound-messages', {
    from: CLIENT_PHONE,
    to: advisor.businessNumber,
    groupNumbers: OTHER_PHONE,
    body: 'Hello back',
  });

  await expect(getText(page, 'Hello back')).toBeVisible();
  await expect(getText(page, 'Margaret Okafor')).toBeVisible();
});

test('a new template is sent with the client’s name', async ({ page, advisor }) => {
  await createContact(advisor, { name: 'Margaret Okafor', phone: CLIENT_PHONE });
  await openNewConversation(page, advisor);
  await getButton(page, 'Insert template').click();
  await getButton(page, 'New template').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Greeting');
  await page.getByRole('textbox', { name: 'Message' }).fill('Good morning,');
  await getButton(page, 'Insert first name').click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Send').click();

  await expect.poll(() => listCarrierTexts(advisor)).toEqual(['Good morning, Margaret']);
});

test('a photo reaches the carrier as MMS', async ({ page, advisor }) => {
  await openNewConversation(page, advisor);
  await getButton(page, 'Attach').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Photos').click();
  await (await fileChooser).setFiles(path.join(__dirname, '../assets/icon.png'));

  await getButton(page, 'Send').click();

  await expect(getText(page, 'Delivered')).toBeVisible();
  const messages = await callSimulator('GET', '/outbound-mms');
  expect(messages.find(({ from }) => from === advisor.businessNumber).fileNames).toHaveLength(1);
});

test('a scheduled message can be edited', async ({ page, advisor }) => {
  await openScheduledMessage(page, advisor);

  await getButton(page, 'Edit').click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill('Final wording');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(getText(page, 'Final wording')).toBeVisible();
});

test('a scheduled message can be canceled', async ({ page, advisor }) => {
  await openScheduledMessage(page, advisor);

  await getButton(page, 'Edit').click();
  await getButton(page, 'Cancel message').click();
  await getButton(page, 'Don’t send').click();

  await expect(getText(page, 'Canceled')).toBeVisible();
});

test('a reply cancels a follow-up', async ({ page, advisor }) => {
  await openScheduledMessage(page, advisor, { cancelsOnReply: true });

  await sendClientText(advisor, 'All signed');

  await expect(getText(page, 'The client replied first.')).toBeVisible();
});
