import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildErrorResponse, FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';
import { buildIncomingCall, FakeCallRoutes } from '@/testing/testCalls';
import { createTestServices } from '@/testing/testServices';

import { saveDeviceSettings } from './deviceSettings';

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

describe('notifications', () => {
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

  test('a sign-out that cannot reach the server stops notifications on the phone', async () => {
    await openApp('/settings');
    server.isReachable = false;

    await pressButton('Sign out');

    expect(services.push.unregister).toHaveBeenCalled();
  });
});

describe('app lock', () => {
  async function changeAppState(state) {
    const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
    act(() => listeners.forEach(([, listener]) => listener(state)));
    await advanceTime(0);
  }

  beforeEach(async () => {
    AppState.currentState = 'active';
    AppState.addEventListener.mockClear();
    await saveDeviceSettings({ isAppLockOn: true });
  });

  test('a failed check keeps the Inbox hidden', async () => {
    services.biometrics.authenticate.mockResolvedValue(false);

    await openApp();

    expect(screen.queryByRole('heading', { name: 'Inbox' })).toBeNull();
  });

  test('a passed check shows the Inbox', async () => {
    await openApp();

    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeVisible();
  });

  test('a call can be answered while the app is locked', async () => {
    const callRoutes = new FakeCallRoutes(server);
    services.biometrics.authenticate.mockResolvedValue(false);
    await openApp();
    act(() => void callRoutes.changeCall(buildIncomingCall()));

    await pressButton('Answer');

    expect(server.listRequests('POST /calls/:id/answer')).toHaveLength(1);
  });

  test.each([
    [10, false],
    [60, true],
  ])('after %d s in the background, isLocked=%p', async (seconds, isLocked) => {
    await openApp();
    services.biometrics.authenticate.mockResolvedValue(false);

    await changeAppState('background');
    await advanceTime(seconds * 1000);
    await changeAppState('active');

    expect(screen.queryByText('Ledgerline is locked') !== null).toBe(isLocked);
  });
});

test('the chosen appearance survives a restart', async () => {
  await openApp('/settings');
  await pressButton(/^Appearance/);
  await pressButton('Dark', 'radio');
  screen.unmount();
  services.setSystemColorScheme.mockClear();

  await openApp();

  expect(services.setSystemColorScheme).toHaveBeenLastCalledWith('dark');
});

test('an open admin screen closes when the user is demoted', async () => {
  server.user.role = 'admin';
  await openApp('/admin/members');
  await screen.findByRole('heading', { name: 'Members' });

  act(() => server.publish({ type: 'user.updated', user: { ...server.user, role: 'member' } }));

  expect(await screen.findByText('For admins only')).toBeVisible();
});

test('a member’s app never asks for the archive’s health', async () => {
  server.on('GET /admin/archive/health', () => ({ overdueCount: 3 }));

  await openApp();

  expect(server.listRequests('GET /admin/archive/health')).toEqual([]);
});
