import { createTemplate } from '../support/automations';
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

test('team hours', async ({ page }) => {
  await openSeededApp(page, '/admin/hours');
  await getButton(page, /^Monday/).click();
  await getButton(page, 'Add hours').click();
  await expect(getButton(page, 'Done')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'hours-day');

  await getButton(page, 'Done').click();
  await expect(getButton(page, /^Monday.*6:00 PM/)).toBeVisible();
  await captureScreen(page, 'hours-team');
});

test('own hours', async ({ page, advisor }) => {
  await openApp(page, advisor, '/settings/hours');
  await expect(getText(page, 'Team hours')).toBeVisible();
  await captureScreen(page, 'hours-own');
});
