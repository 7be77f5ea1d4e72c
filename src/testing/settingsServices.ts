export function createSettingsServices() {
  const notificationListeners = new Set();
  const push = {
    permission: 'granted',
    /** The notification that launched the app. */
    launchNotification: null,
    getPermission: async () => push.permission,
    register: async () =>
      push.permission === 'granted' ? { platform: 'ios', token: 'device-token' } : null,
    unregister: jest.fn(async () => {}),
    onNotification(listener) {
      notificationListeners.add(listener);
      if (push.launchNotification) listener(push.launchNotification);
      return () => notificationListeners.delete(listener);
    },
    tapNotification: (path) => notificationListeners.forEach((listener) => listener({ path })),
    setVisiblePath() {},
    openSettings: jest.fn(async () => {}),
  };
  return {
    biometrics: { isAvailable: jest.fn(async () => true), authenticate: jest.fn(async () => true) },
    openAuthSession: jest.fn(async () => null),
    push,
    setSystemColorScheme: jest.fn(),
  };
}
