import * as Notifications from 'expo-notifications';

import { createPushService } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'apns-token' }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

const buildNotification = (path) => ({ request: { content: { data: { path } } } });

function launchFromNotification(path) {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: buildNotification(path),
  });
  createPushService().onNotification(listener);
  return listener;
}

test('registering asks for permission and returns the device token', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'undetermined',
    canAskAgain: true,
  });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await createPushService().register()).toEqual({ platform: 'ios', token: 'apns-token' });
});

test('Android, which reports denied before it has asked, is asked once per launch', async () => {
  const refusal = { status: 'denied', granted: false, canAskAgain: true };
  Notifications.getPermissionsAsync.mockResolvedValue(refusal);
  Notifications.requestPermissionsAsync.mockResolvedValue(refusal);
  const push = createPushService();

  await push.register();
  await push.register();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a user who refused for good is not asked again', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  await createPushService().register();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the notification that launched the app reaches the listener', () => {
  expect(launchFromNotification('/calls/1')).toHaveBeenCalledWith({ path: '/calls/1' });
});

test.each(['https://example.com', '//example.com', 7])('the path %p is ignored', (path) => {
  expect(launchFromNotification(path)).not.toHaveBeenCalled();
});

test('a notification about the visible screen shows no banner', async () => {
  createPushService().setVisiblePath('/calls/1');
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  const behavior = await handleNotification(buildNotification('/calls/1'));

  expect(behavior.shouldShowBanner).toBe(false);
});
