import { callSimulator } from '../support/api';
import { expect, getText, openApp, test } from '../support/fixtures';
import {
  connectCrm,
  DRAFT_TEXT,
  fetchSummary,
  listCrmNotes,
  makeRecordedCall,
} from '../support/summaries';

test('closing the app on a draft shares nothing', async ({ page, advisor }) => {
  await connectCrm(advisor);
  const earlierRecordCount = (await callSimulator('GET', '/archived-records')).length;
  const callId = await makeRecordedCall(advisor);
  await openApp(page, advisor, `/calls/${callId}`);
  await expect(getText(page, 'Draft')).toBeVisible();
  await expect(page.getByText(DRAFT_TEXT)).toBeVisible();

  await page.close();

  // Once both queues are empty, anything that had been shared would have arrived.
  await expect
    .poll(() => advisor.callApi('GET', '/admin/archive/health'))
    .toMatchObject({ pendingCount: 0 });
  expect((await advisor.callApi('GET', '/admin/crm')).connection.pendingNoteCount).toBe(0);
  const records = (await callSimulator('GET', '/archived-records')).slice(earlierRecordCount);
  expect(records.map(({ recordType }) => recordType)).toContain('call_transcript');
  expect(JSON.stringify(records)).not.toContain(DRAFT_TEXT);
  expect(await listCrmNotes(advisor)).toEqual([]);
  expect(await fetchSummary(advisor, callId)).toMatchObject({ status: 'draft', sharedTo: [] });
});
