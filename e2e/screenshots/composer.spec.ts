import {
  expect,
  getButton,
  getMessageField,
  getText,
  openApp,
  openNewConversation,
  test,
} from '../support/fixtures';
import { captureScreen, captureSheet, openSeededApp, openSeededConversation } from './capture';
import { disableLongTimers } from './timers';

test('templates', async ({ page }) => {
  await openSeededApp(page, '/templates');
  await expect(getText(page, 'Team templates')).toBeVisible();
  await captureScreen(page, 'templates');

  await getButton(page, /^Annual review/).click();
  await expect(getText(page, 'Edit template')).toBeVisible();
  await captureScreen(page, 'template-editor');

  await getButton(page, 'Delete template').click();
  await captureSheet(page, 'template-delete');

  await disableLongTimers(page);
  await getMessageField(page).fill('Hi {first_name}');
  await getButton(page, 'Send to contacts').click();
  await captureScreen(page, 'template-unsaved-toast');
});

test('deleted template', async ({ page, advisor }) => {
  await openApp(page, advisor, `/templates/${crypto.randomUUID()}`);
  await expect(getText(page, 'This template was deleted')).toBeVisible();
  await captureScreen(page, 'template-deleted');
});

test('first template', async ({ page, advisor }) => {
  await openApp(page, advisor, '/templates');
  await expect(getText(page, 'No templates yet')).toBeVisible();
  await captureScreen(page, 'templates-empty');

  await getButton(page, 'Write a template').click();
  await getMessageField(page).fill('Hi {firstname}');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Give the template a name.')).toBeVisible();
  await captureScreen(page, 'template-errors');

  await getButton(page, 'Back').click();
  await captureSheet(page, 'discard-changes');
});

test('team template as a member', async ({ page }) => {
  await openSeededApp(page, '/templates', 'jordan@example.com');
  await getButton(page, /Chat approved/)
    .first()
    .click();
  await expect(getText(page, 'Only admins can edit team templates.')).toBeVisible();
  await captureScreen(page, 'template-read-only');
});

test('composer', async ({ page }) => {
  await openSeededConversation(page, 'Margaret Okafor');
  await getButton(page, 'Insert template').click();
  await expect(getText(page, 'Your templates')).toBeVisible();
  await captureSheet(page, 'composer-templates');

  await getButton(page, 'Attach').click();
  await captureSheet(page, 'composer-attach');

  await getMessageField(page).fill('/');
  await captureScreen(page, 'composer-suggestions');

  await getMessageField(page).fill('Did the forms arrive?');
  await getButton(page, 'Schedule message').click();
  await captureSheet(page, 'composer-schedule');

  await getButton(page, 'Edit').click();
  await expect(getButton(page, 'Cancel message')).toBeVisible();
  await captureScreen(page, 'scheduled-message');

  await getButton(page, 'Cancel message').click();
  await captureSheet(page, 'scheduled-message-cancel');
});

test('scheduling offline, at a time that has passed', async ({ page, context, advisor }) => {
  await openNewConversation(page, advisor);
  await getMessageField(page).fill('Did the forms arrive?');
  await context.setOffline(true);
  await getButton(page, 'Schedule message').click();
  const dateButton = getButton(page, /^Send at: .*\d$/);
  await dateButton.click();
  await page.getByLabel('Send at, date').fill('2026-01-05');
  await dateButton.click();
  await getButton(page, 'Schedule').click();
  await captureSheet(page, 'composer-schedule-offline');
});

test('variables without a value', async ({ page, advisor }) => {
  await openNewConversation(page, advisor);
  await getMessageField(page).fill('Hi {first_name}, pick a time: {booking_link}');
  await captureScreen(page, 'composer-missing-variables');

  await getButton(page, 'Insert meeting link').click();
  await captureSheet(page, 'composer-booking-link');

  await getButton(page, 'Insert template').click();
  await expect(getText(page, 'No templates yet')).toBeVisible();
  await captureSheet(page, 'composer-templates-empty');
});

test('meeting link', async ({ page }) => {
  await openSeededApp(page, '/settings/booking-link');
  await expect(getButton(page, 'Remove link')).toBeVisible();
  await captureScreen(page, 'booking-link');

  await getButton(page, 'Remove link').click();
  await captureSheet(page, 'booking-link-remove');
});
