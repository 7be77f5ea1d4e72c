import { callSimulator } from '../support/api';
import { ringMember, waitForRecordingMode } from '../support/calls';
import { expect, getButton, getText, openApp, test } from '../support/fixtures';

const REASON = 'I need to confirm the withdrawal date for my closing.';

test('the receptionist answers after 20 s and leaves a card', async ({ page, advisor }) => {
  await openApp(page, advisor, '/calls');
  await expect(getText(page, 'No calls yet')).toBeVisible();
  const callId = await ringMember(advisor);
  await expect(getButton(page, 'Answer')).toBeVisible();
  const fetchCall = () => advisor.callApi('GET', `/calls/${callId}`);

  // One more millisecond, because `Date` drops the server's microseconds.
  const time = new Date(Date.parse((await fetchCall()).startedAt) + 20_001);
  await callSimulator('PUT', '/clock', { time, isFrozen: true });
  await expect.poll(fetchCall).toMatchObject({ state: 'receptionist' });
  await waitForRecordingMode(callId, 'receptionist');
  for (const text of ['My name is Helen Brandt.', REASON, '212-555-0174', 'It’s urgent.'])
    await callSimulator('POST', '/calls/speech', { callId, text });

  await expect(getText(page, REASON)).toBeVisible({ timeout: 120_000 });
  await expect(
    getButton(page, /Urgent.*Helen Brandt.*Call back on \(212\) 555-0174/),
  ).toBeVisible();
});
