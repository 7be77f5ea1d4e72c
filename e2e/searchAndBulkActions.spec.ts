import { randomUUID } from 'node:crypto';

import {
  CLIENT_LABEL,
  CLIENT_PHONE,
  createFirm,
  listCarrierTexts,
  sendClientText,
  startConversation,
} from './support/api';
import { createTemplate } from './support/automations';
import { createChat, sendChatMessage } from './support/chats';
import { createContact } from './support/contacts';
import { expect, getButton, getText, longPress, openApp, test } from './support/fixtures';
import { makeRecordedCall, waitForSummaryStatus } from './support/summaries';

const CLIENTS = [
  { name: 'Margaret Okafor', phone: CLIENT_PHONE },
  { name: 'Daniel Reyes', phone: '+16465550119' },
  { name: 'Walter Hughes', phone: '+16465550120' },
];

async function addClientsWithTexts(advisor) {
  for (const client of CLIENTS) {
    await createContact(advisor, client);
    await sendClientText(advisor, 'Hello', client.phone);
  }
}

async function selectConversations(page, [firstClient, ...otherClients]) {
  await longPress(getButton(page, new RegExp(firstClient.name)));
  await getButton(page, 'Select').click();
  for (const { name } of otherClients) await page.getByRole('checkbox', { name }).click();
}

async function openBulkSend(page, advisor, body) {
  await createContact(advisor, CLIENTS[0]);
  const { id } = await createTemplate(advisor, 'Greeting', body);
  const query = new URLSearchParams({ templateId: id, phones: CLIENT_PHONE });
  await openApp(page, advisor, `/bulk-send?${query}`);
}

async function expectHighlight(page, text) {
  await expect(page.getByTestId('highlight')).toContainText(text);
  await expect(page.getByTestId('highlight')).toBeInViewport({ ratio: 1 });
}

async function fetchUnreadCount(advisor) {
  return (await advisor.callApi('GET', '/conversations/unread-count')).unreadCount;
}

test('a search from the Inbox opens an old text in its conversation', async ({ page, advisor }) => {
  for (let index = 0; index < 110; index += 1)
    await sendClientText(advisor, index === 30 ? 'About the Roth conversion' : `Text ${index}`);
  await openApp(page, advisor);

  await page.getByRole('searchbox').fill('roth');
  await getButton(page, /Search everything/).click();
  await getButton(page, /About the Roth conversion/).click();

  await expectHighlight(page, 'About the Roth conversion');
  await expect(getText(page, 'Text 29')).toBeInViewport();
});

test('a search from the Team tab opens a reply in its thread', async ({ page }) => {
  const [alex, jordan] = await createFirm(['Alex Morgan', 'Jordan Park']);
  const chat = await createChat(alex, 'group', 'Planning', [jordan]);
  const root = await sendChatMessage(alex, chat, 'Who has the forms?');
  await sendChatMessage(jordan, chat, 'José has them', root.id);
  await openApp(page, alex, '/team');

  await getButton(page, /^Search/).click();
  await page.getByRole('searchbox', { name: 'Search everything' }).fill('jose');
  await getButton(page, /Jordan Park in Planning/).click();

  await expectHighlight(page, 'José has them');
});

test('a transcript opens at the line that matched', async ({ page, advisor }) => {
  await waitForSummaryStatus(advisor, await makeRecordedCall(advisor), 'draft');
  await openApp(page, advisor, '/search?text=friday');

  await getButton(page, /by Friday/).click();

  await expectHighlight(page, 'I will send a conversion estimate by Friday.');
});

test('a conversation without a reply stays marked unread until opened', async ({
  page,
  advisor,
}) => {
  const { id } = await startConversation(advisor);
  await advisor.callApi('POST', `/conversations/${id}/messages`, { id: randomUUID(), body: 'Hi' });
  await openApp(page, advisor);

  await longPress(getText(page, CLIENT_LABEL));
  await getButton(page, 'Mark unread').click();
  await expect(getButton(page, /555-0134/)).toContainText('Unread');
  await getText(page, CLIENT_LABEL).click();

  await expect.poll(() => fetchUnreadCount(advisor)).toBe(0);
});

test('selected conversations are marked read together', async ({ page, advisor }) => {
  await addClientsWithTexts(advisor);
  await openApp(page, advisor);

  await selectConversations(page, CLIENTS.slice(0, 2));
  await getButton(page, 'Mark read').click();

  await expect(getButton(page, /Daniel Reyes/)).not.toContainText('Unread');
  await expect.poll(() => fetchUnreadCount(advisor)).toBe(1);
});

test('a template goes to the selection, except to who opted out', async ({ page, advisor }) => {
  await addClientsWithTexts(advisor);
  await sendClientText(advisor, 'STOP', CLIENTS[2].phone);
  await createTemplate(advisor, 'Greeting', 'Hi {first_name}');
  await openApp(page, advisor);

  await selectConversations(page, CLIENTS);
  await getButton(page, 'Send template').click();
  await getButton(page, /Greeting/).click();
  await expect(getText(page, 'Skipped · 1')).toBeVisible();
  await getButton(page, 'Send 2 texts').click();

  await expect
    .poll(async () => (await listCarrierTexts(advisor)).filter((body) => /^Hi /.test(body)).sort())
    .toEqual(['Hi Daniel', 'Hi Margaret']);
});

test('a template is scheduled from its own screen', async ({ page, advisor }) => {
  await addClientsWithTexts(advisor);
  const template = await createTemplate(advisor, 'Greeting', 'Hi {first_name}');
  await openApp(page, advisor, `/templates/${template.id}`);

  await getButton(page, 'Send to contacts').click();
  await page.getByRole('checkbox', { name: 'Daniel Reyes' }).click();
  await getButton(page, 'Preview texts').click();
  await getButton(page, 'Schedule').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Schedule', exact: true }).click();

  await expect(getButton(page, 'Send to contacts')).toBeVisible();
  expect((await advisor.callApi('GET', '/conversations?filter=scheduled')).items).toHaveLength(1);
});

test('a bulk send points out a listed term', async ({ page, advisor }) => {
  await openBulkSend(page, advisor, 'I guarantee it, {first_name}');

  await expect(getText(page, 'Texts with “guarantee” go to compliance review.')).toBeVisible();
});

test('Back from the recipients returns to the bulk send’s preview', async ({ page, advisor }) => {
  await openBulkSend(page, advisor, 'Hi {first_name}');
  await getButton(page, /^Recipients/).click();

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Send 1 text')).toBeVisible();
});
