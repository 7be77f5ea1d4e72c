import type { PushNotification, PushPermission, PushService } from '@/services/push';

export interface PushScript {
  permission?: PushPermission;
  /** Notifications that the user taps, one every `intervalMs`. The first one launched the app. */
  notifications?: PushNotification[];
  intervalMs?: number;
}

/** Plays `script` instead of contacting Apple or Google. */
export function createFakePushService(script: PushScript = {}): PushService {
  const { notifications = [], intervalMs = 3000 } = script;
  const pendingNotifications = [...notifications];
  const token = `fake-${Date.now()}`;
  let permission = script.permission ?? 'granted';
  return {
    getPermission: async () => permission,
    async register() {
      if (permission === 'undetermined') permission = 'granted';
      return permission === 'granted' ? { platform: 'ios', token } : null;
    },
    async unregister() {},
    onNotification(listener) {
      function emitNextNotification(): void {
        const notification = pendingNotifications.shift();
        if (notification) listener(notification);
      }
      emitNextNotification();
      const timer = setInterval(emitNextNotification, intervalMs);
      return () => clearInterval(timer);
    },
    setVisiblePath() {},
    async openSettings() {
      permission = 'granted';
    },
  };
}
