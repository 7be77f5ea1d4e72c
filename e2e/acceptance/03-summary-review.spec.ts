import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { connectCrm, fetchSummary, listCrmNotes, makeRecordedCall } from '../support/summaries';

const EDITED_TEXT = 'Margaret retires in July. Send the estimate by Friday.';

test('an edited draft is shared to the CRM as a note', async ({ page, advisor }) => {
  await connectCrm(advisor);
  const callId = await makeRecordedCall(advisor);
  await openApp(page, advisor, '/calls');
  await getButton(page, /Summary draft/).click();
  await expect(getText(page, 'Draft')).toBeVisible();

  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Summary' }).fill(EDITED_TEXT);
  await getButton(page, 'Save draft').click();
  await getButton(page, 'Approve & Share').click();
  await getButton(page, 'Share to CRM').click();

  await expect(getText(page, 'Shared')).toBeVisible();
  expect((await fetchSummary(advisor, callId)).status).toBe('shared');
  expect(await listCrmNotes(advisor)).toEqual([EDITED_TEXT]);
});
