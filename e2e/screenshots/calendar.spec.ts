import { callSimulator } from '../support/api';
import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { captureScreen, captureSheet, openSeededApp } from './capture';
import { disableLongTimers } from './timers';

test.afterEach(() => callSimulator('PUT', '/calendar-service', {}));

test('calendar', async ({ page }) => {
  const wednesdayMorning = new Date();
  wednesdayMorning.setUTCDate(wednesdayMorning.getUTCDate() + 3 - wednesdayMorning.getUTCDay());
  wednesdayMorning.setUTCHours(14, 42);
  await page.clock.install({ time: wednesdayMorning });
  await openSeededApp(page, '/calendar');
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(getButton(page, /^Becker annual review/)).toBeVisible();
  await captureScreen(page, 'calendar-week');

  await getButton(page, 'Add teammate').click();
  await page.getByRole('checkbox', { name: 'Jordan Park' }).click();
  await captureScreen(page, 'calendar-teammates');
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Done')).toBeHidden();
  await captureScreen(page, 'calendar-week-teammate');

  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(getText(page, /^Both free/)).toBeVisible();
  await captureScreen(page, 'calendar-day');

  await getButton(page, /^Investment committee/).click();
  await expect(getText(page, /^To change this event/)).toBeInViewport({ ratio: 1 });
  await captureSheet(page, 'calendar-event');

  await getButton(page, 'Add teammate').click();
  for (const name of ['Marcus Chen', 'Renee Dubois', 'Sofia Alvarez'])
    await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Done')).toBeHidden();
  await captureScreen(page, 'calendar-day-teammates');
});

test('calendar that is not connected, and then fails to sync', async ({ page, advisor }) => {
  await openApp(page, advisor, '/calendar');
  await expect(getText(page, 'No calendar connected')).toBeVisible();
  await captureScreen(page, 'calendar-empty');
  await getButton(page, 'Connect calendar').click();
  await getButton(page, 'Connect').click();
  await captureScreen(page, 'calendar-connect');
  await getButton(page, 'Back').click();

  const url = 'https://calendar.example.com/alex.ics';
  await advisor.callApi('PUT', '/calendar/connection', { url });
  await callSimulator('PUT', '/calendar-service', { isDown: true });
  await advisor.callApi('POST', '/calendar/connection/refresh');
  await getButton(page, /^Friday/).click();
  await expect(getText(page, 'Sync failed')).toBeVisible();
  await captureScreen(page, 'calendar-sync-failed');

  await getButton(page, 'Check connection').click();
  await expect(getButton(page, 'Sync now')).toBeVisible();
  await captureScreen(page, 'calendar-settings');
  await getButton(page, 'Disconnect calendar').click();
  await captureSheet(page, 'calendar-disconnect');

  await callSimulator('PUT', '/calendar-service', {});
  await disableLongTimers(page);
  await getButton(page, 'Sync now').click();
  await expect(getText(page, 'Calendar is up to date')).toBeVisible();
  await captureScreen(page, 'calendar-synced');
});
