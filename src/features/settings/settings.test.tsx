import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { FakeServer } from '@/testing/FakeServer';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';
import { buildIncomingCall, FakeCallRoutes } from '@/testing/testCalls';
import { createTestServices } from '@/testing/testServices';

import { saveDeviceSettings } from './deviceSettings';

let server;
let services;

beforeEach(() => {
  server = new FakeServer();
  services = createTestServices(server);
});

const openApp = (path = '/') => renderApp(server, { services, path });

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

test('a slow save does not close a screen that was opened in the meantime', async () => {
  server.on('PATCH /me', () => new Promise((resolve) => setTimeout(resolve, 5000, server.user)));
  await openApp('/settings/profile');
  await pressButton('Save');

  act(() => services.push.tapNotification('/settings/devices'));
  await advanceTime(5000);

  expect(screen.getByRole('heading', { name: 'Signed-in devices' })).toBeVisible();
});
