import { listCarrierTexts, sendClientText } from '../support/api';
import { createTemplate, setTestDayTime } from '../support/automations';
import {
  expect,
  getButton,
  getText,
  openApp,
  openNewConversation,
  test,
} from '../support/fixtures';

const REPLY = 'Our office is closed. We will reply tomorrow.';

test('with hours of 9 to 17, only the first evening text gets a reply', async ({
  page,
  advisor,
}) => {
  await createTemplate(advisor, 'Closed', REPLY);
  await openApp(page, advisor, '/automations');
  await getButton(page, /After-hours reply/).click();
  await expect(getText(page, 'Mon–Fri, 9–5')).toBeVisible();
  await getButton(page, /^Template/).click();
  await getButton(page, /^Closed/).click();
  await expect(getButton(page, /^Template Closed/)).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'On')).toBeVisible();

  await setTestDayTime(20);
  await sendClientText(advisor, 'Are you there?');
  await setTestDayTime(20, 30);
  await sendClientText(advisor, 'Hello again');

  await openNewConversation(page, advisor);
  await expect(getText(page, 'Hello again')).toBeVisible();
  await expect(getText(page, REPLY)).toHaveCount(1);
  await expect(getText(page, 'Auto reply')).toHaveCount(1);
  await expect.poll(() => listCarrierTexts(advisor)).toEqual([REPLY]);
});
