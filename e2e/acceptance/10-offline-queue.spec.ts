import { callSimulator, listCarrierTexts } from '../support/api';
import { expect, getText, openNewConversation, sendMessage, test } from '../support/fixtures';

test('a text written offline is queued, and sent once on reconnect', async ({
  page,
  context,
  advisor,
}) => {
  await callSimulator('PUT', '/carrier', { mode: 'accept' });
  await openNewConversation(page, advisor);
  await expect(getText(page, 'No messages yet')).toBeVisible();

  await context.setOffline(true);
  await sendMessage(page, 'Sent from the plane');
  await expect(getText(page, 'Offline')).toBeVisible();
  await expect(getText(page, 'Queued')).toBeVisible();

  await context.setOffline(false);
  await expect(getText(page, 'Sent')).toBeVisible();
  expect(await listCarrierTexts(advisor)).toEqual(['Sent from the plane']);
});
