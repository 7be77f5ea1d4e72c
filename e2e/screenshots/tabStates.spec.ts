import { expect, getButton, getText, openApp, test } from '../support/fixtures';
import { captureScreen, openSeededApp } from './capture';

const TABS = [
  { name: 'team', apiPath: '/chats', loadedText: 'client-service' },
  { name: 'calendar', apiPath: '/calendar/events', loadedText: '9 AM' },
  { name: 'calls', apiPath: '/calls', loadedText: 'Urgent' },
];

for (const { name, apiPath, loadedText } of TABS) {
  test(`${name} while loading, and after a failure`, async ({ page, advisor }) => {
    await advisor.callApi('PUT', '/calendar/connection', {
      url: 'https://calendar.example.com/alex.ics',
    });
    const isListRequest = ({ origin, pathname }) =>
      origin === process.env.E2E_API_URL && pathname === apiPath;
    // The request's timeout would end the loading state during the capture.
    await page.addInitScript(() => (AbortSignal.timeout = () => new AbortController().signal));
    await page.route(isListRequest, () => {});
    await openApp(page, advisor, `/${name}`);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    await page.route(isListRequest, (route) => route.abort());
    await page.reload();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });

  test(`${name} offline`, async ({ page }) => {
    await openSeededApp(page, `/${name}`);
    await expect(getText(page, loadedText)).toBeAttached();
    await page.context().setOffline(true);
    await expect(getText(page, 'Offline')).toBeVisible();
    await captureScreen(page, `${name}-offline`);
  });
}
