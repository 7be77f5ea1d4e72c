import { callSimulator, createFirm } from './support/api';
import { expect, getButton, getText, openApp, test } from './support/fixtures';

const WEDNESDAY_MORNING = '2027-01-13T14:40:00Z';
const WEDNESDAY_AFTERNOON = '2027-01-13T20:40:00Z';
const ALEX_URL = 'https://calendar.example.com/alex.ics';
const JORDAN_URL = 'https://calendar.example.com/jordan.ics';

async function addTeammate(page, name) {
  await getButton(page, 'Add teammate').click();
  await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Done').click();
}

test.beforeEach(async ({ page }) => {
  await callSimulator('PUT', '/clock', { time: WEDNESDAY_MORNING });
  await page.clock.install({ time: WEDNESDAY_MORNING });
});

test.afterEach(() => callSimulator('PUT', '/calendar-service', {}));

test('a connected calendar shows its events and their details', async ({ page, advisor }) => {
  await openApp(page, advisor, '/calendar');
  await getButton(page, 'Connect calendar').click();
  await page.getByLabel('Calendar link').fill(ALEX_URL);
  await getButton(page, 'Connect').click();
  await expect(getText(page, 'Connected')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, /^Becker annual review/).click();

  await expect(getText(page, '10:00 – 11:00 AM')).toBeVisible();
});

test('a teammate’s busy times appear live, without their titles', async ({ page }) => {
  const [alex, jordan] = await createFirm(['Alex Morgan', 'Jordan Park']);
  await alex.callApi('PUT', '/calendar/connection', { url: ALEX_URL });
  await openApp(page, alex, '/calendar');
  await addTeammate(page, 'Jordan Park');
  await expect(getText(page, 'No calendar is connected for Jordan.')).toBeVisible();

  await jordan.callApi('PUT', '/calendar/connection', { url: JORDAN_URL });

  await expect(getText(page, 'Both free at 11:00 AM')).toBeVisible();
  await expect(page.getByLabel('Jordan, Busy, Today, 9:00 – 10:30 AM')).toBeVisible();
  expect(await page.content()).not.toContain('Client onboarding');
});

test('another day opens at its morning, also in the afternoon', async ({ page, advisor }) => {
  await page.clock.setFixedTime(WEDNESDAY_AFTERNOON);
  await advisor.callApi('PUT', '/calendar/connection', { url: ALEX_URL });
  await openApp(page, advisor, '/calendar');
  await expect(getButton(page, /^Investment committee/)).toBeInViewport();

  await getButton(page, /^Thursday/).click();

  await expect(getButton(page, /^Morning huddle/)).toBeInViewport();
});

test('tapping the shared free time scrolls to it', async ({ page }) => {
  const [alex, jordan] = await createFirm(['Alex Morgan', 'Jordan Park']);
  await alex.callApi('PUT', '/calendar/connection', { url: ALEX_URL });
  await jordan.callApi('PUT', '/calendar/connection', { url: JORDAN_URL });
  await openApp(page, alex, '/calendar');
  await addTeammate(page, 'Jordan Park');
  await getText(page, '11 PM').scrollIntoViewIfNeeded();

  await getButton(page, 'Both free at 11:00 AM').click();

  await expect(getText(page, '11 AM')).toBeInViewport();
});

test('a failed sync is shown and keeps the events', async ({ page, advisor }) => {
  await advisor.callApi('PUT', '/calendar/connection', { url: ALEX_URL });
  await openApp(page, advisor, '/calendar');

  await callSimulator('PUT', '/calendar-service', { isDown: true });
  await advisor.callApi('POST', '/calendar/connection/refresh');

  await expect(getText(page, 'Sync failed')).toBeVisible();
  await expect(getText(page, 'Becker annual review')).toBeVisible();
});
