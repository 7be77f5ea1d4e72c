import { sendClientText } from '../support/api';
import { createTemplate, setTestDayTime } from '../support/automations';
import { createContact } from '../support/contacts';
import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { captureScreen, captureSheet, openSeededApp } from './capture';

test('automations', async ({ page }) => {
  await openSeededApp(page, '/automations');
  await expect(getText(page, 'Your automations')).toBeVisible();
  await captureScreen(page, 'automations');

  await getButton(page, /^Check-in/).click();
  await expect(getText(page, 'Next recipients')).toBeVisible();
  await captureScreen(page, 'automation-check-in');

  await getButton(page, 'Delete automation').scrollIntoViewIfNeeded();
  await captureScreen(page, 'automation-recipients');

  await getButton(page, 'Delete automation').click();
  await captureSheet(page, 'automation-delete');

  await getButton(page, 'Back').click();
  await getButton(page, /^After-hours reply/).click();
  await expect(getText(page, 'Mon–Fri, 9–5')).toBeVisible();
  await captureScreen(page, 'automation-reply');
});

test('no automations', async ({ page, advisor }) => {
  await openApp(page, advisor, '/automations');
  await expect(getText(page, 'No automations')).toBeVisible();
  await captureScreen(page, 'automations-empty');

  await getButton(page, /^Birthday/).click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Choose a template.')).toBeVisible();
  await captureScreen(page, 'automation-new');
});

test('automation that texts many clients on one day', async ({ page, advisor }) => {
  await createTemplate(advisor, 'Hello', 'Hi {first_name}, how are you?');
  for (let index = 10; index < 40; index += 1)
    await createContact(advisor, { name: `Client ${index}`, phone: `+121255501${index}` });
  await openApp(page, advisor, '/automations/check_in');
  await getButton(page, /^Template/).click();
  await getButton(page, /^Hello/).click();
  await getText(page, '30 recipients in all.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'automation-large-run');
});

test('automation that skipped a contact', async ({ page, advisor }) => {
  const template = await createTemplate(advisor, 'Closed', 'Hi {first_name}, we’re closed.');
  await setTestDayTime(20);
  await advisor.callApi('POST', '/automations', {
    id: crypto.randomUUID(),
    type: 'business_hours_reply',
    templateId: template.id,
    sendTime: '09:00',
    enabled: true,
  });
  await sendClientText(advisor, 'Are you in?');
  await openApp(page, advisor, '/automations');
  await expect(getText(page, '1 skipped')).toBeVisible();
  await captureScreen(page, 'automations-skipped');

  await getButton(page, /^After-hours reply/).click();
  await getText(page, 'No first name').scrollIntoViewIfNeeded();
  await captureScreen(page, 'automation-skipped');
});
