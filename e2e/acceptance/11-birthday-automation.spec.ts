import { format } from 'date-fns/format';

import { CLIENT_PHONE, listCarrierTexts, sendClientText } from '../support/api';
import { createTemplate, setTestDayTime, TEST_DAY } from '../support/automations';
import { createContact } from '../support/contacts';
import { expect, getButton, getText, openApp, test } from '../support/fixtures';

const OPTED_OUT_PHONE = '+12035550187';

test('a birthday text goes out at the send time, except to an opted-out contact', async ({
  page,
  advisor,
}) => {
  await setTestDayTime(8);
  const birthday = format(TEST_DAY, "'1960'-MM-dd");
  await createContact(advisor, { name: 'Margaret Okafor', phone: CLIENT_PHONE, birthday });
  await createContact(advisor, { name: 'Walter Hughes', phone: OPTED_OUT_PHONE, birthday });
  await createTemplate(advisor, 'Wishes', 'Happy birthday, {first_name}!');
  await openApp(page, advisor, '/automations/birthday');
  await getButton(page, /^Template/).click();
  await getButton(page, /^Wishes/).click();
  await getButton(page, /^Send time/).click();
  await page.getByLabel('Send time, time').fill('10:30');
  await expect(getText(page, '2 recipients in all.')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  const getRule = async () => (await advisor.callApi('GET', '/automations')).items[0];
  const savedRule = await getRule();
  await sendClientText(advisor, 'STOP', OPTED_OUT_PHONE);
  expect(await listCarrierTexts(advisor)).toEqual([]);

  await setTestDayTime(10, 30);

  // The rule's version increases when its run has finished.
  await expect.poll(async () => (await getRule()).version).toBeGreaterThan(savedRule.version);
  await expect.poll(() => listCarrierTexts(advisor)).toEqual(['Happy birthday, Margaret!']);
  await expect(getButton(page, /Walter Hughes/)).not.toContainText('Happy birthday');
  await getButton(page, /Margaret Okafor/).click();
  await expect(getText(page, 'Automation')).toBeVisible();
});
