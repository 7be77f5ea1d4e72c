import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { captureScreen, LONG_NAME } from './capture';
import { disableLongTimers } from './timers';

// A page of its own, because the fixture's page fails a test that logs an error.
test('crash', async ({ context, advisor }) => {
  const page = await context.newPage();
  const malformedPage = { items: [{ id: 'conversation-1' }], nextCursor: null };
  await page.route(
    ({ origin, pathname }) => origin === process.env.E2E_API_URL && pathname === '/conversations',
    (route) => route.fulfill({ json: malformedPage }),
  );
  await openApp(page, advisor);
  await expect(getText(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'app-crash');
});

test('unknown link', async ({ page, advisor }) => {
  await openApp(page, advisor, '/unknown');
  await expect(getButton(page, 'Go to Inbox')).toBeVisible();
  await captureScreen(page, 'app-not-found');
});

test('toasts', async ({ page, context, advisor }) => {
  await openApp(page, advisor, '/settings');
  await getButton(page, /^Profile/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await disableLongTimers(page);
  await context.setOffline(true);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('status')).toContainText('Can’t reach');
  await captureScreen(page, 'toast-error');

  await context.setOffline(false);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Profile saved')).toBeVisible();
  await captureScreen(page, 'toast-success');
});

test('screen without data', async ({ page, context, advisor }) => {
  await openApp(page, advisor, '/admin/exports/00000000-0000-4000-8000-000000000000');
  await expect(getText(page, 'Not available')).toBeVisible();
  await captureScreen(page, 'app-not-available');

  await openApp(page, advisor, '/settings');
  await expect(getButton(page, 'Signed-in devices')).toBeVisible();
  await context.setOffline(true);
  await getButton(page, 'Signed-in devices').click();
  await expect(getText(page, 'Not saved on this phone')).toBeVisible();
  await captureScreen(page, 'app-not-cached');
});
