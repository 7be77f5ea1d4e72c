import { randomUUID } from 'node:crypto';

import { sendClientText, startConversation } from '../support/api';
import { expect, getText, openApp, test } from '../support/fixtures';

test('STOP cancels the scheduled message and disables the composer', async ({ page, advisor }) => {
  const conversation = await startConversation(advisor);
  await advisor.callApi('POST', `/conversations/${conversation.id}/messages`, {
    id: randomUUID(),
    body: 'See you tomorrow',
    scheduledFor: new Date(Date.now() + 3_600_000),
  });
  await openApp(page, advisor, `/conversations/${conversation.id}`);
  await expect(getText(page, /^Scheduled /)).toBeVisible();

  await sendClientText(advisor, 'STOP');

  await expect(getText(page, 'Canceled')).toBeVisible();
  await expect(getText(page, 'Contact opted out.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).not.toBeEditable();
});
