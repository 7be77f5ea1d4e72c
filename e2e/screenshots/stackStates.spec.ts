import { createContact } from '../support/contacts';
import { expect, getButton, openApp, test } from '../support/fixtures';
import { captureScreen } from './capture';

const ID = '00000000-0000-4000-8000-000000000000';
const PATHS_BY_NAME = {
  conversation: `/conversations/${ID}`,
  contacts: '/contacts',
  contact: `/contacts/${ID}`,
  templates: '/templates',
  automations: '/automations',
  chat: `/chats/${ID}`,
  channels: '/chats/channels',
  'call-detail': `/calls/${ID}`,
  'settings-calendar': '/settings/calendar',
  'settings-devices': '/settings/devices',
  'settings-hours': '/settings/hours',
  'admin-members': '/admin/members',
  'admin-archive': '/admin/archive',
  'admin-crm': '/admin/crm',
  'admin-receptionist': '/admin/receptionist',
  review: '/admin/review',
  'review-terms': '/admin/review-terms',
  exports: '/admin/exports',
  'audit-log': '/admin/audit-log',
};

/** Every request but the one for the signed-in user, which decides the screens that may open. */
function isScreenRequest({ origin, pathname }) {
  return origin === process.env.E2E_API_URL && pathname !== '/me';
}

for (const [name, path] of Object.entries(PATHS_BY_NAME)) {
  test(`${name} while loading, and after a failure`, async ({ page, advisor }) => {
    // The request's timeout would end the loading state during the capture.
    await page.addInitScript(() => (AbortSignal.timeout = () => new AbortController().signal));
    await page.route(isScreenRequest, () => {});
    await openApp(page, advisor, path);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
    await captureScreen(page, `loading-${name}`);

    await page.route(isScreenRequest, (route) => route.abort());
    await page.reload();
    await expect(getButton(page, 'Retry').last()).toBeVisible();
    await captureScreen(page, `failed-${name}`);
  });
}

test('next page that failed to load', async ({ page, advisor }) => {
  const items = [await createContact(advisor, { name: 'Margaret Okafor', phone: '+12125550134' })];
  await page.route(`${process.env.E2E_API_URL}/contacts?*`, (route) =>
    route.request().url().includes('cursor=')
      ? route.abort()
      : route.fulfill({ json: { items, nextCursor: 'next' } }),
  );
  await openApp(page, advisor, '/contacts');
  await expect(getButton(page, 'Couldn’t load more. Retry')).toBeVisible();
  await captureScreen(page, 'failed-next-page');
});
