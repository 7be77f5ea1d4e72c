import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { PushService } from '../push';

/** The server addresses this channel. */
const ANDROID_CHANNEL_ID = 'default';

export function createPushService(): PushService {
  let visiblePath: string | undefined;
  let hasRequestedPermission = false;

  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isShown = getPath(notification) !== visiblePath;
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => (await Notifications.getPermissionsAsync()).status,

    async register() {
      // Android asks for permission only once a channel exists. iOS ignores this call.
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: 'Messages and calls',
        importance: Notifications.AndroidImportance.HIGH,
      });
      let permission = await Notifications.getPermissionsAsync();
      // Not by `status`, which Android reports as denied before the user has ever been asked.
      if (!permission.granted && permission.canAskAgain && !hasRequestedPermission) {
        hasRequestedPermission = true;
        permission = await Notifications.requestPermissionsAsync();
      }
      if (!permission.granted) return null;
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return { platform: type === 'ios' ? 'ios' : 'android', token: data };
    },

    unregister: () => Notifications.unregisterForNotificationsAsync(),

    onNotification(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber would open the same notification again.
        Notifications.clearLastNotificationResponse();
        const path = getPath(notification);
        if (path) listener({ path });
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },

    setVisiblePath(path) {
      visiblePath = path;
    },

    openSettings: () => Linking.openSettings(),
  };
}

/** Returns only a route inside the app, because the router would also open a URL. */
function getPath(notification: Notifications.Notification): string | null {
  const path = notification.request.content.data?.path;
  return typeof path === 'string' && /^\/\w/.test(path) ? path : null;
}
