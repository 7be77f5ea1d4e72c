import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';
import { createTestServices } from '@/testing/testServices';

let server;
let services;

beforeEach(() => {
  server = new FakeServer();
  server.on('PUT /me/push-token', () => undefined);
  server.on('GET /me/notification-preferences', () => ({
    mutedKinds: [],
    showsMessageText: false,
  }));
  services = createTestServices(server);
});

const openApp = (path = '/') => renderApp(server, { services, path });

test('the device token is registered', async () => {
  await openApp();

  expect(server.listRequests('PUT /me/push-token').map(({ body }) => body)).toContainEqual({
    type: 'alert',
    platform: 'ios',
    token: 'device-token',
  });
});

test('a tap opens its screen', async () => {
  await openApp();

  act(() => services.push.tapNotification('/settings'));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('the tap that launched the app opens its screen', async () => {
  services.push.launchNotification = { path: '/settings' };

  await openApp();

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('denied permission shows a reminder that opens the phone’s settings', async () => {
  services.push.permission = 'denied';
  await openApp();

  await pressButton('Open settings');

  expect(services.push.openSettings).toHaveBeenCalled();
});

test('a switch returns to its saved state when the save fails', async () => {
  server.on('PUT /me/notification-preferences', () => buildErrorResponse(503, 'Try again.'));
  await openApp('/settings/notifications');

  fireEvent(await screen.findByLabelText('Mentions'), 'valueChange', false);
  await advanceTime(100);

  // The native switch's state is `value` on iOS and `on` on Android.
  const { value, on } = screen.getByLabelText('Mentions').props;
  expect(value ?? on).toBe(true);
});
