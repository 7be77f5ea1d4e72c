import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { format } from 'date-fns/format';
import { startOfMinute } from 'date-fns/startOfMinute';

import { callSimulator, listCarrierTexts, startConversation } from '../support/api';
import { expect, getButton, getText, openNewConversation, test } from '../support/fixtures';

/** Schedules a text through the composer's pickers, and returns the chosen time. */
async function scheduleText(page, advisor, minutesAhead) {
  await openNewConversation(page, advisor);
  await page.getByRole('textbox', { name: 'Message' }).fill('See you soon');
  await getButton(page, 'Schedule message').click();
  const sendTime = startOfMinute(addMinutes(new Date(), minutesAhead));
  const timeZone = await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone);
  const localTime = new Date(sendTime.toLocaleString('en-US', { timeZone }));
  await getButton(page, /^Send at: .*, \d{4}$/).click();
  await page.getByLabel('Send at, date').fill(format(localTime, 'yyyy-MM-dd'));
  await getButton(page, /^Send at: .*M$/).click();
  await page.getByLabel('Send at, time').fill(format(localTime, 'HH:mm'));
  await getButton(page, 'Schedule').click();
  return sendTime;
}

test('a time 1 minute ahead is rejected', async ({ page, advisor }) => {
  await scheduleText(page, advisor, 1);

  await expect(getText(page, 'Choose a time at least 2 minutes from now.')).toBeVisible();
});

test('a message scheduled 10 minutes ahead is sent at that time', async ({ page, advisor }) => {
  const sendTime = await scheduleText(page, advisor, 10);
  await expect(getText(page, /^Scheduled /)).toBeVisible();
  expect(await listCarrierTexts(advisor)).toEqual([]);

  await callSimulator('PUT', '/clock', { time: addSeconds(sendTime, -1) });

  await expect(getText(page, 'Delivered')).toBeVisible();
  expect(await listCarrierTexts(advisor)).toEqual(['See you soon']);
  const conversation = await startConversation(advisor);
  const { items } = await advisor.callApi('GET', `/conversations/${conversation.id}/messages`);
  const delayMs = Date.parse(items[0].occurredAt) - sendTime.getTime();
  expect(delayMs).toBeGreaterThanOrEqual(0);
  expect(delayMs).toBeLessThan(5000);
});
